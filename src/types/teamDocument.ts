import * as v from 'valibot';
import { matchSchema } from './match';
import { playerSchema } from './player';
import { reviewSchema } from './review';
import { sessionSchema } from './session';
import type { Team } from './team';

/** The version of both the stored documents and the backup file. */
export const DATA_VERSION = 2;

export const RECORD_KINDS = ['players', 'matches', 'sessions', 'reviews'] as const;

export const RECORD_SCHEMAS = {
  players: playerSchema,
  matches: matchSchema,
  sessions: sessionSchema,
  reviews: reviewSchema,
};

export const recordsSchema = v.object({
  players: v.array(playerSchema, 'must be a list'),
  matches: v.array(matchSchema, 'must be a list'),
  sessions: v.array(sessionSchema, 'must be a list'),
  reviews: v.array(reviewSchema, 'must be a list'),
});

export type Records = v.InferOutput<typeof recordsSchema>;
export type RecordKind = (typeof RECORD_KINDS)[number];

/** A team and everything that belongs to it. */
export interface TeamDocument extends Records {
  team: Team;
}

export type RecordOf<Kind extends RecordKind> = TeamDocument[Kind][number];
