import * as v from 'valibot';
import {
  daySchema,
  idListSchema,
  idSchema,
  MAX_NAME,
  momentSchema,
  optionalText,
  requiredText,
} from './fields';
import { SLOTS } from './position';

export const BENCH_SIZE = 15;

export const fixtureSchema = v.object({
  opponent: requiredText(MAX_NAME, 'Enter the opponent'),
  date: daySchema,
  competition: optionalText(MAX_NAME),
  venue: v.picklist(['home', 'away'], 'must be home or away'),
});

const lineupSchema = v.object({
  slots: v.object(v.entriesFromList(SLOTS, v.nullable(idSchema))),
  guessed: v.array(v.picklist(SLOTS, 'is not a place on the pitch')),
  subs: v.pipe(idListSchema, v.maxLength(BENCH_SIZE, `holds ${BENCH_SIZE} at most`)),
  threeUp: v.pipe(
    idListSchema,
    v.check((ids) => ids.length === 0 || ids.length === 3, 'must name three players or none'),
  ),
  leftOut: v.optional(idListSchema, () => []),
});

export const matchSchema = v.object({
  id: idSchema,
  teamId: idSchema,
  ...fixtureSchema.entries,
  ...lineupSchema.entries,
  updatedAt: momentSchema,
});

export type Match = v.InferOutput<typeof matchSchema>;
export type Fixture = v.InferOutput<typeof fixtureSchema>;
export type Lineup = v.InferOutput<typeof lineupSchema>;
