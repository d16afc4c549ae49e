import { lineupSchema, type Lineup, type Match, type Player } from '../../types';
import { revised } from '../../utils';
import { isAvailable } from '../squad';
import { forgetPlayer, withdrawPlayer } from './lineup';

const LINEUP_FIELDS = Object.keys(lineupSchema.entries) as (keyof Lineup)[];

/** A match with a new lineup, or the same match if the rule changed nothing. */
export function withLineup(match: Match, lineup: Lineup, now: Date): Match {
  const changed = LINEUP_FIELDS.filter(
    (field) =>
      match[field] !== lineup[field] &&
      JSON.stringify(match[field]) !== JSON.stringify(lineup[field]),
  );
  if (changed.length === 0) return match;
  const changes = Object.fromEntries(changed.map((field) => [field, lineup[field]]));
  return { ...match, ...changes, updatedAt: now.toISOString() };
}

export interface When {
  now: Date;
  today: string;
  /** The match on whose pitch the change was made. */
  openMatchId?: string;
}

/** The matches once these players have been edited. `players` is the whole squad, as edited. */
export function matchesAfterEdit(
  matches: Match[],
  edited: readonly Player[],
  _players: readonly Player[],
  { now, today, openMatchId }: When,
): Match[] {
  const gone = edited.filter((player) => !isAvailable(player)).map(({ id }) => id);
  return revised(matches, (match) =>
    gone.length > 0 && (match.date >= today || match.id === openMatchId)
      ? withLineup(match, gone.reduce<Lineup>(withdrawPlayer, match), now)
      : match,
  );
}

/** The matches with no trace of a deleted player. */
export const matchesAfterDelete = (matches: Match[], playerId: string, now: Date): Match[] =>
  revised(matches, (match) => withLineup(match, forgetPlayer(match, playerId), now));
