import type { Player, TrainingSession } from '../../types';
import { withIds } from '../../utils';
import { LINES, lineOf } from '../positions';
import { isSplit, withSides } from './sides';
import {
  enter,
  NO_WEIGHT,
  tallyOf,
  totalsIn,
  unfairness,
  weightOf,
  type Tally,
  type Weight,
} from './tally';

/** Enough to try every placing of six latecomers on four sides. A busload gets the best found. */
const MOST_STEPS = 1400;

/** The side for each latecomer that leaves the fairest split. */
function fairestPlaces(tally: Tally, weights: Weight[]): number[] {
  const toCome = [NO_WEIGHT];
  for (const weight of [...weights].reverse())
    toCome.unshift(weight.map((part, row) => part + toCome[0]![row]!));
  let best = { rank: Infinity, places: [] as number[] };
  let steps = 0;

  function place(places: number[]): void {
    const weight = weights[places.length];
    if (!weight) {
      best = { rank: unfairness(tally), places };
      return;
    }
    steps++;
    const options = totalsIn(tally).map((total, side) => {
      enter(tally, weight, side);
      const hope = unfairness(tally, toCome[places.length + 1]);
      enter(tally, weight, side, -1);
      return { side, hope, total };
    });
    options.sort((one, other) => one.hope - other.hope || one.total - other.total);
    for (const { side, hope } of options) {
      if (hope >= best.rank || (steps > MOST_STEPS && best.rank < Infinity)) return;
      enter(tally, weight, side);
      place([...places, side]);
      enter(tally, weight, side, -1);
    }
  }

  place([]);
  return best.places;
}

/**
 * Sets who is present. Once split, leavers come off, and the latecomers are placed together, as
 * fairly as can be done without moving anyone else.
 */
export function withAttendance(
  session: TrainingSession,
  present: string[],
  players: readonly Player[],
): TrainingSession {
  if (!isSplit(session)) return { ...session, present };
  const unplaced = new Set(present);
  const sides = session.sides.map((side) => side.filter((id) => unplaced.delete(id)));
  const latecomers = withIds(players, [...unplaced]).sort(
    (one, other) =>
      LINES.indexOf(lineOf(one)) - LINES.indexOf(lineOf(other)) || other.rating - one.rating,
  );
  fairestPlaces(
    tallyOf({ ...session, sides }, players),
    latecomers.map((player) => weightOf(player, [])),
  ).forEach((side, at) => sides[side]!.push(latecomers[at]!.id));
  return withSides(session, sides, players);
}
