import type { Player, Sides } from '../../types';
import { drawSides, type Draw } from './splitPlan';

const DRAWS_TO_TRY = 6;

const changingBibs = (sides: Sides, previous: Sides): number => {
  const wasA = new Set(previous.teamA);
  const wasB = new Set(previous.teamB);
  return (
    sides.teamA.filter((id) => wasB.has(id)).length +
    sides.teamB.filter((id) => wasA.has(id)).length
  );
};

const relabelled = ({ teamA, teamB }: Sides): Sides => ({ teamA: teamB, teamB: teamA });

/** How many players changed side. The same teams with the labels swapped moved nobody. */
export const playersMoved = (sides: Sides, previous: Sides): number =>
  Math.min(changingBibs(sides, previous), changingBibs(relabelled(sides), previous));

/** Any other split parts some player from the first, or joins them to it. This tries each. */
function anyOtherDraw(present: readonly Player[], random: () => number, draw: Draw): Sides | null {
  const [anchor, ...teamMates] = draw.sides.teamA;
  if (anchor === undefined) return null;
  for (const id of [...teamMates, ...draw.sides.teamB]) {
    const pins = new Map([[anchor, 1]]).set(id, teamMates.includes(id) ? -1 : 1);
    const other = drawSides(present, random, pins);
    if (other?.gap === draw.gap) return other.sides;
  }
  return null;
}

/**
 * Two sides with keepers, sizes and every line within one, and the smallest rating gap that those
 * allow. Given the previous sides it makes a different draw, unless no other is as fair.
 */
export function splitSides(
  present: readonly Player[],
  random: () => number,
  previous?: Sides,
): Sides {
  // Without pins there is always a draw.
  const fresh = (): Draw => drawSides(present, random)!;
  let best = fresh();
  if (!previous) return best.sides;

  let moved = playersMoved(best.sides, previous);
  for (let tries = 1; tries < DRAWS_TO_TRY && moved < present.length / 4; tries++) {
    const draw = fresh();
    const count = playersMoved(draw.sides, previous);
    if (count > moved) [best, moved] = [draw, count];
  }
  const sides = moved > 0 ? best.sides : (anyOtherDraw(present, random, best) ?? best.sides);
  return changingBibs(sides, previous) > playersMoved(sides, previous) ? relabelled(sides) : sides;
}
