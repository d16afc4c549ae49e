import * as v from 'valibot';
import { daySchema, idListSchema, idSchema } from './fields';

export const SIDE_KEYS = ['teamA', 'teamB'] as const;

/** Both sides are empty until the session is split. */
export const sessionSchema = v.object({
  id: idSchema,
  teamId: idSchema,
  date: daySchema,
  present: idListSchema,
  teamA: idListSchema,
  teamB: idListSchema,
  standInKeepers: v.optional(idListSchema, () => []),
});

export type TrainingSession = v.InferOutput<typeof sessionSchema>;
export type SessionDetails = Omit<TrainingSession, 'id' | 'teamId'>;
export type SideKey = (typeof SIDE_KEYS)[number];
export type Sides = Pick<TrainingSession, SideKey>;
