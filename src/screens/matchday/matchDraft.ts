import * as v from 'valibot';
import { rememberedSize, sizeOf } from '../../rules';
import type { MatchDetails } from '../../store';
import { fixtureSchema, FULL_SIDE, type Match } from '../../types';
import { tidy } from '../../utils';

/** Match Setup's fields as they are typed. */
export type MatchDraft = MatchDetails & { size: number; ground: string; note: string };

export const matchDetailsSchema = v.object({ ...fixtureSchema.entries, size: v.number() });

export const blankDraft = (matches: readonly Match[], today: string): MatchDraft => ({
  opponent: '',
  date: today,
  competition: '',
  venue: 'home',
  size: rememberedSize(matches),
  ground: '',
  note: '',
});

export function draftOf(match: Match): MatchDraft {
  const { opponent, date, competition, venue, time, ground = '', note = '' } = match;
  return { opponent, date, competition, venue, size: sizeOf(match), time, ground, note };
}

/** A ground or note that is left blank is not stored. */
export const detailsOf = (draft: MatchDraft): MatchDetails => ({
  ...draft,
  opponent: tidy(draft.opponent),
  competition: tidy(draft.competition),
  ground: tidy(draft.ground) || undefined,
  note: tidy(draft.note) || undefined,
});

export const usesExtras = (match: Match | undefined): boolean =>
  match !== undefined &&
  (sizeOf(match) < FULL_SIDE || Boolean(match.time || match.ground || match.note));
