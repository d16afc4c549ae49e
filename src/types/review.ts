import * as v from 'valibot';
import { idSchema, isId, MAX_NAME, momentSchema, requiredText, wholeNumber } from './fields';

export const MAX_SKILLS = 12;

/** valibot's `record` drops the keys `constructor` and `prototype`, and a skill may be either. */
const keyed = <Value>(
  schema: v.GenericSchema<Value>,
  message: string,
): v.GenericSchema<Record<string, Value>> =>
  v.custom<Record<string, Value>>(
    (input) =>
      typeof input === 'object' &&
      input !== null &&
      !Array.isArray(input) &&
      Object.entries(input).every(([key, value]) => isId(key) && v.is(schema, value)),
    message,
  );

export const reviewTitleSchema = requiredText(MAX_NAME, 'Enter a title');

export const skillSchema = v.pipe(
  requiredText(30, 'Enter a skill'),
  v.notValue('__proto__', 'Choose another name'),
);

const BAD_SCORE = 'must be whole numbers from 1 to 5';

export const reviewSchema = v.object({
  id: idSchema,
  teamId: idSchema,
  title: reviewTitleSchema,
  createdAt: momentSchema,
  status: v.picklist(['draft', 'final'], 'must be draft or final'),
  skills: v.pipe(
    v.array(skillSchema),
    v.minLength(1, 'needs at least one skill'),
    v.maxLength(MAX_SKILLS, `holds ${MAX_SKILLS} at most`),
    v.check((skills) => new Set(skills).size === skills.length, 'lists a skill twice'),
  ),
  /** By player id, then skill. A missing score is the midpoint. */
  scores: keyed(keyed(wholeNumber(1, 5), BAD_SCORE), BAD_SCORE),
  reportText: v.nullable(v.string('must be text')),
  /** By player id: the names as they stood when the review was marked final. */
  finalNames: v.optional(keyed(v.string(), 'must be names')),
});

export type Review = v.InferOutput<typeof reviewSchema>;
