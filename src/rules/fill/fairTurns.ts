import type { Lineup, Player } from '../../types';
import { withIds } from '../../utils';
import { placesIn, startersOf, withThreeUpKept } from '../pitch';
import { keepsGoal } from '../positions';
import { pickable, playsOutfield, vacated, withPicks } from './picks';
import { seat, weightsFor } from './seating';

/**
 * Picks the whole side afresh from those who have had the least: the keeper with the lowest share
 * in goal, and the outfield players with the lowest shares around her. Ties go to fewer guesses,
 * then to rating. `shares` is by player id, and a player without one has had nothing.
 */
export function fairTurns(
  lineup: Lineup,
  players: readonly Player[],
  shares: Readonly<Record<string, number>>,
): Lineup {
  const places = placesIn(lineup.slots);
  const open = vacated(lineup, places);
  const pool = pickable(open, players);
  const shareOf = ({ id }: Player): number => (Object.hasOwn(shares, id) ? shares[id]! : 0);
  const mostFirst = [...new Set(pool.map(shareOf))].sort((one, other) => other - one);
  const keepersTurn = Math.min(...pool.filter(keepsGoal).map(shareOf));
  const aims = weightsFor({
    keeper: 1,
    playsOutfield: 1,
    due: mostFirst.length,
    fits: 1,
    rating: 5,
    inLine: 1,
  });

  const picks = seat(places, pool, lineup.slots, (player) => {
    const inGoal =
      aims.keeper * +(keepsGoal(player) && shareOf(player) === keepersTurn) + aims.playsOutfield;
    const outfield = aims.playsOutfield * +playsOutfield(player);
    const anywhere = aims.due * mostFirst.indexOf(shareOf(player)) + aims.rating * player.rating;
    return (slot, fits, inLine) =>
      (slot === 'GK' ? inGoal : outfield) + anywhere + aims.fits * fits + aims.inLine * inLine;
  });

  // Those who are rested stay named, ahead of anyone who was not.
  const rested = withIds(pool, startersOf(lineup));
  const fair = withPicks(open, picks, [...new Set([...rested, ...pool])]);
  // Best fit would trade the turns away for ratings, so it is given no places to work on.
  return withThreeUpKept(lineup, { ...fair, autoPlaced: undefined });
}
