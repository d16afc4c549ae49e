import type { Player } from '../../types';
import { sumOf } from '../../utils';
import type { PlayerCounts, Season, SeasonCounts } from '../season';
import { byName, hasLeft } from './squad';

export interface SeasonRow extends PlayerCounts {
  player: Player;
  /** Marks someone who is owed a game. */
  hasFewGames: boolean;
}

export interface TableOrder {
  column: keyof PlayerCounts | 'name';
  descending: boolean;
}

const gamesOf = ({ started, cameOn }: PlayerCounts): number => started + cameOn;

/** Whether she was still on the panel at the season's end, or is now. */
const sawOut = (player: Player, { until }: Season): boolean =>
  until === null
    ? !hasLeft(player)
    : (player.joinedOn ?? '') < until && (player.leftOn ?? until) >= until;

/**
 * A row for everyone who took part in the season or saw it out. Of the latter, those with the
 * fewest games are marked, and anyone with under half the average: one long injury must not hide
 * the rest. Nobody is marked while all are level.
 */
export function seasonRows(
  players: readonly Player[],
  season: Season,
  { byPlayer }: SeasonCounts,
): SeasonRow[] {
  const games = players
    .filter((player) => sawOut(player, season))
    .map(({ id }) => gamesOf(byPlayer.get(id)!));
  const fewest = Math.min(...games);
  const average = sumOf(games, (count) => count) / games.length;
  return players.flatMap((player) => {
    const counts = byPlayer.get(player.id)!;
    const played = gamesOf(counts);
    const stayed = sawOut(player, season);
    const hasFewGames = stayed && played < average && (played === fewest || played < average / 2);
    return stayed || Object.values(counts).some(Boolean) ? { ...counts, player, hasFewGames } : [];
  });
}

/** Ties go to the fewest games, then by name. */
export function inTableOrder(
  rows: readonly SeasonRow[],
  { column, descending }: TableOrder,
): SeasonRow[] {
  return [...rows].sort(
    (one, other) =>
      (descending ? -1 : 1) *
        (column === 'name' ? byName(one.player, other.player) : one[column] - other[column]) ||
      gamesOf(one) - gamesOf(other) ||
      byName(one.player, other.player),
  );
}
