import * as v from 'valibot';
import { idListSchema, idSchema, isKeyed, MAX_NAME, momentSchema, requiredText } from './fields';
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

const pointsSchema = v.custom<Record<string, number>>(
  (input) => isKeyed(input, Number.isInteger) && Object.keys(input as object).length > 0,
  'must be whole numbers',
);

export const reviewTitleSchema = requiredText(MAX_NAME, 'Enter a title');

/** Points gained since an earlier review, over the players and skills that are in both. */
const comparisonSchema = v.object({
  title: reviewTitleSchema,
  bySkill: pointsSchema,
  byPlayer: pointsSchema,
});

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
  /** The players whose 3s the manager has said are meant. */
  confirmed: v.optional(idListSchema),
  /** By skill: what it is matched by in other reviews, where that is not its own name. */
  skillKeys: v.optional(namesSchema),
  /** Written down when the review is marked final, so that it outlasts the earlier review. */
  comparison: v.optional(comparisonSchema),
});

export type Review = v.InferOutput<typeof reviewSchema>;
export type Comparison = v.InferOutput<typeof comparisonSchema>;
