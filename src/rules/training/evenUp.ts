import type { Player } from '../../types';
import { groupedBy, withIds } from '../../utils';
import { lineAtTraining, sideName, type Crossing, type SplitDetails } from './sides';
import {
  CLOSE_GAP,
  enter,
  faultsOf,
  keepersIn,
  tallyOf,
  totalsIn,
  unfairness,
  weightOf,
  type Weight,
} from './tally';

function oddOneOut(totals: number[]): string {
  const strongest = totals.indexOf(Math.max(...totals));
  if (totals.length === 2) return `${sideName(strongest)} is stronger`;
  if (strongest === totals.lastIndexOf(totals[strongest]!))
    return `${sideName(strongest)} is strongest`;
  return `${sideName(totals.indexOf(Math.min(...totals)))} is weaker`;
}

/** "Even", "Close" or what is uneven, and the totals that it rests on. */
export function verdict(
  split: SplitDetails,
  players: readonly Player[],
): { words: string; totals: number[] } {
  const tally = tallyOf(split, players);
  const { keepers, sizes, lines, gap } = faultsOf(tally);
  const totals = totalsIn(tally);
  const means = totals.map((total, side) => total / split.sides[side]!.length);
  const words = [
    keepers > 0 && 'Uneven keepers',
    sizes > 0 && 'Uneven numbers',
    lines > 0 && 'Uneven lines',
    gap === 0 && 'Even',
    gap <= CLOSE_GAP && 'Close',
    // Children who are all rated alike have no stronger side to be told of.
    new Set(means).size === 1 && 'Even, but for an extra player',
  ].find(Boolean);
  return { words: words || oddOneOut(totals), totals };
}

interface Mover {
  playerId: string;
  from: number;
  weight: Weight;
  isInGoal: boolean;
}

/** The one move or swap that best evens the sides, and empties no goal. None if nothing would help. */
export function bestEvener(split: SplitDetails, players: readonly Player[]): Crossing[] {
  const tally = tallyOf(split, players);
  let best = { rank: unfairness(tally), fuss: 0, moves: [] as Crossing[] };
  const { gap, ...counts } = faultsOf(tally);
  // A gap of one means that the total does not divide evenly.
  if (gap <= 1 && Object.values(counts).every((count) => count === 0)) return [];

  // Players who weigh the same are interchangeable. The earliest on a side stands for them, so the
  // offer is not simply to take back the move just made when another would do.
  const movers = split.sides.flatMap((ids, from) => {
    const all = withIds(players, ids).map((player): Mover => ({
      playerId: player.id,
      from,
      weight: weightOf(player, split.standInKeepers),
      isInGoal: lineAtTraining(player, split.standInKeepers) === 'keepers',
    }));
    return [...groupedBy(all, ({ weight }) => weight.join()).values()].map(([first]) => first!);
  });

  function shift({ weight, from }: Mover, to: number, times: number): void {
    enter(tally, weight, from, -times);
    enter(tally, weight, to, times);
  }

  function consider(...crossings: [Mover, number][]): void {
    const leavingGoal = crossings.filter(([mover]) => mover.isInGoal);
    if (leavingGoal.some(([{ from }]) => keepersIn(tally)[from] === 0)) return;
    const [rank, fuss] = [unfairness(tally), crossings.length + leavingGoal.length];
    if (rank > best.rank || (rank === best.rank && fuss >= best.fuss)) return;
    best = { rank, fuss, moves: crossings.map(([{ playerId }, to]) => ({ playerId, to })) };
  }

  for (const one of movers) {
    split.sides.forEach((_, to) => {
      if (to === one.from) return;
      shift(one, to, 1);
      consider([one, to]);
      for (const other of movers) {
        if (other.from !== to || to < one.from) continue;
        shift(other, one.from, 1);
        consider([one, to], [other, one.from]);
        shift(other, one.from, -1);
      }
      shift(one, to, -1);
    });
  }
  return best.moves;
}
