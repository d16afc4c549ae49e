import { lineupSchema, type Lineup, type Match, type Player } from '../../types';
import { isSameJson, revised } from '../../utils';
import { inOrderOfPlay } from '../matchOrder';
import { hasLeft, isAvailable } from '../squad';
import { forgetPlayer, withdrawPlayer } from './moves';
import { withGuessesCleared } from './resize';

const LINEUP_FIELDS = Object.keys(lineupSchema.entries) as (keyof Lineup)[];

/** A match with a new lineup, or the same match if the rule changed nothing. */
export function withLineup(match: Match, lineup: Lineup, now: Date): Match {
  if (lineup === match) return match;
  const changed = LINEUP_FIELDS.filter((field) => !isSameJson(match[field], lineup[field]));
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

/** The open match, and those still to come, which the day's games before the open one are not. */
function matchesAhead(matches: readonly Match[], { today, openMatchId }: When): Set<Match> {
  const played = inOrderOfPlay(matches);
  const openAt = played.findLastIndex(({ id }) => id === openMatchId);
  const isAhead = (match: Match, at: number): boolean =>
    match.date >= today && !match.play && !(at < openAt && match.date === played[openAt]?.date);
  return new Set(played.filter((match, at) => at === openAt || isAhead(match, at)));
}

const withoutAbsent = (lineup: Lineup, player: Player): Lineup =>
  (hasLeft(player) && !lineup.play ? forgetPlayer : withdrawPlayer)(lineup, player.id);

/** The matches once these players have been edited. `players` is the whole squad, as edited. */
export function matchesAfterEdit(
  matches: Match[],
  edited: readonly Player[],
  players: readonly Player[],
  when: When,
): Match[] {
  const gone = edited.filter((player) => !isAvailable(player));
  const ahead = gone.length > 0 ? matchesAhead(matches, when) : undefined;
  return revised(matches, (match) => {
    const rest = ahead?.has(match) ? gone.reduce<Lineup>(withoutAbsent, match) : match;
    const isGuess = match.guessed.some((slot) => edited.some(({ id }) => id === match.slots[slot]));
    return withLineup(match, isGuess ? withGuessesCleared(rest, players) : rest, when.now);
  });
}

/** The matches with no trace of a deleted player. */
export const matchesAfterDelete = (matches: Match[], playerId: string, now: Date): Match[] =>
  revised(matches, (match) => {
    const rest = withLineup(match, forgetPlayer(match, playerId), now);
    const { beforeMove } = rest;
    if (!beforeMove) return rest;
    const lineup = forgetPlayer(beforeMove.lineup, playerId);
    return { ...rest, beforeMove: { ...beforeMove, lineup } };
  });
