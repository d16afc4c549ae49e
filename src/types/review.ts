import * as v from 'valibot';
import { idSchema, isKeyed, MAX_NAME, momentSchema, requiredText } from './fields';
import { SCALE } from './player';

export const MAX_SKILLS = 12;

const isScore = (value: unknown): boolean => (SCALE as readonly unknown[]).includes(value);

const scoresSchema = v.custom<Record<string, Record<string, number>>>(
  (input) => isKeyed(input, (row) => isKeyed(row, isScore)),
  'must be whole numbers from 1 to 5',
);

const namesSchema = v.custom<Record<string, string>>(
  (input) => isKeyed(input, (name) => typeof name === 'string'),
  'must be names',
);

export const reviewTitleSchema = requiredText(MAX_NAME, 'Enter a title');

export const skillSchema = v.pipe(
  requiredText(30, 'Enter a skill'),
  v.notValue('__proto__', 'Choose another name'),
);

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
  scores: scoresSchema,
  reportText: v.nullable(v.string('must be text')),
  /** By player id: the names as they stood when the review was marked final. */
  finalNames: v.optional(namesSchema),
});

export type Review = v.InferOutput<typeof reviewSchema>;
