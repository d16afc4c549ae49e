import * as v from 'valibot';
import { daySchema, idSchema, MAX_NAME, optionalText, requiredText, wholeNumber } from './fields';
import { POSITIONS } from './position';

export const STATUSES = ['available', 'injured', 'out'] as const;

/** Ratings and review scores share one scale. */
export const SCALE = [1, 2, 3, 4, 5] as const;
export const MIDPOINT = 3;

const squadNumberSchema = wholeNumber(1, 99);

export const playerDetailsSchema = v.object({
  nameEn: requiredText(MAX_NAME, "Enter the player's name"),
  nameGa: v.nullable(optionalText(MAX_NAME)),
  number: v.nullable(squadNumberSchema),
  positions: v.array(v.picklist(POSITIONS, 'is not a position')),
  isKeeper: v.boolean('must be true or false'),
  status: v.picklist(STATUSES, 'must be available, injured or out'),
  rating: v.optional(wholeNumber(1, 5), MIDPOINT),
  notes: optionalText(2000),
});

export const playerSchema = v.object({
  id: idSchema,
  teamId: idSchema,
  ...playerDetailsSchema.entries,
  /** The day that she was added. Players from format version 1 have none. */
  joinedOn: v.optional(daySchema),
  /** Set while she has left the panel. She stays in the records of the past. */
  leftOn: v.optional(daySchema),
});

export type Player = v.InferOutput<typeof playerSchema>;
export type PlayerDetails = v.InferOutput<typeof playerDetailsSchema>;
export type PlayerChanges = Partial<Omit<Player, 'id' | 'teamId'>>;
export type Status = Player['status'];
