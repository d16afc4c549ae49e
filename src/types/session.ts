import * as v from 'valibot';
import { daySchema, idListSchema, idSchema } from './fields';

export const SIDE_COUNTS = [2, 3, 4] as const;
export const FEWEST_SIDES = SIDE_COUNTS[0];

export const sessionSchema = v.object({
  id: idSchema,
  teamId: idSchema,
  date: daySchema,
  present: idListSchema,
  /** Empty until the session is split. */
  sides: v.pipe(
    v.array(idListSchema, 'must be a list'),
    v.check(
      ({ length }) => length === 0 || SIDE_COUNTS.some((count) => count === length),
      'must be two, three or four lists',
    ),
  ),
  standInKeepers: v.optional(idListSchema, () => []),
});

export type TrainingSession = v.InferOutput<typeof sessionSchema>;
export type SessionDetails = Omit<TrainingSession, 'id' | 'teamId'>;
