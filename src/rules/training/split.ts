import { FEWEST_SIDES, type Player } from '../../types';
import { shuffled, sumOf } from '../../utils';
import { keepsGoal } from '../positions';
import { fairDraws } from './fairDraws';

const DRAWS_TO_TRY = 4;

type Sides = readonly (readonly string[])[];

/** The order of the rows that puts the largest sum on the diagonal, and that sum. */
function bestOrder(scores: number[][], taken: number[] = []): { order: number[]; sum: number } {
  let best = { order: taken, sum: taken.length < scores.length ? -1 : 0 };
  scores.forEach((row, at) => {
    if (taken.includes(at)) return;
    const rest = bestOrder(scores, [...taken, at]);
    const sum = rest.sum + (row[taken.length] ?? 0);
    if (sum > best.sum) best = { order: rest.order, sum };
  });
  return best;
}

/** For each side, how many of its players were on each of the previous sides. */
const overlaps = (sides: Sides, previous: Sides): number[][] =>
  sides.map((side) => previous.map((was) => side.filter((id) => was.includes(id)).length));

/** How many players changed side. The same teams under other names moved nobody. */
export const playersMoved = (sides: Sides, previous: Sides): number =>
  sumOf(sides, ({ length }) => length) - bestOrder(overlaps(sides, previous)).sum;

/** Orders the sides so that each goal that was filled stays filled, and then fewest change bibs. */
function inOldBibs(sides: string[][], previous: Sides, present: readonly Player[]): string[][] {
  const keepers = present.filter(keepsGoal);
  const hasKeeper = (side: readonly string[]): boolean =>
    keepers.some(({ id }) => side.includes(id));
  const scores = overlaps(sides, previous).map((row, at) =>
    row.map((stay, was) =>
      hasKeeper(sides[at]!) && hasKeeper(previous[was]!) ? stay + present.length : stay,
    ),
  );
  return bestOrder(scores).order.map((at) => sides[at]!);
}

/**
 * Two, three or four sides with keepers, sizes and every line within one, and the smallest rating
 * gap that those allow. Given the previous sides it makes a different draw, unless no other is as
 * fair.
 */
export function splitSides(
  present: Player[],
  random: () => number,
  { count = FEWEST_SIDES, previous = [] }: { count?: number; previous?: string[][] } = {},
): string[][] {
  const draw = fairDraws(present, count, random);
  // With every split wanted there is always one.
  let best = draw()!;
  if (previous.length === 0) return shuffled(best, random);

  let moved = playersMoved(best, previous);
  for (let tries = 1; tries < DRAWS_TO_TRY && moved < present.length / 4; tries++) {
    const other = draw((sides) => playersMoved(sides, previous) > 0);
    if (!other) break;
    const otherMoved = playersMoved(other, previous);
    if (otherMoved > moved) [best, moved] = [other, otherMoved];
  }
  return inOldBibs(best, previous, present);
}
