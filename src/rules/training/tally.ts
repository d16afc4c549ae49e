import type { Player } from '../../types';
import { withIds } from '../../utils';
import { keepsGoal, LINES } from '../positions';
import { lineAtTraining, type SplitDetails } from './sides';

/** Rows of what should be level, with a column for each side. The lines come first, as in `LINES`. */
export type Tally = number[][];

const KEEPERS = LINES.indexOf('keepers');
const REAL_KEEPERS = LINES.length;
const SIZES = REAL_KEEPERS + 1;
const TOTALS = SIZES + 1;

/** What a player adds to each row of their side's column. */
export type Weight = number[];

export function weightOf(player: Player, standIns: readonly string[]): Weight {
  const own = lineAtTraining(player, standIns);
  return [
    ...LINES.map((line) => Number(line === own)),
    Number(keepsGoal(player)),
    1,
    player.rating,
  ];
}

export const NO_WEIGHT: Weight = new Array<number>(TOTALS + 1).fill(0);

/** Adds a player to a side, or with -1 takes them off. The tally is changed in place. */
export function enter(tally: Tally, weight: Weight, side: number, times = 1): void {
  for (let row = 0; row < weight.length; row++) tally[row]![side]! += times * weight[row]!;
}

export function tallyOf(
  { sides, standInKeepers }: SplitDetails,
  players: readonly Player[],
): Tally {
  const tally = NO_WEIGHT.map(() => sides.map(() => 0));
  sides.forEach((ids, side) => {
    for (const player of withIds(players, ids))
      enter(tally, weightOf(player, standInKeepers), side);
  });
  return tally;
}

export const totalsIn = (tally: Tally): number[] => tally[TOTALS]!;

export const keepersIn = (tally: Tally): number[] => tally[KEEPERS]!;

/** The fewest that would have to change side to bring a row within one, with some still to come. */
function outOfPlace(row: number[], toCome: number): number {
  let sum = toCome;
  for (let side = 0; side < row.length; side++) sum += row[side]!;
  const [least, most] = [Math.floor(sum / row.length), Math.ceil(sum / row.length)];
  let over = 0;
  let under = -toCome;
  for (let side = 0; side < row.length; side++) {
    const count = row[side]!;
    if (count > most) over += count - most;
    else if (count < least) under += least - count;
  }
  return over > under ? over : under;
}

export interface Faults {
  keepers: number;
  sizes: number;
  lines: number;
  gap: number;
}

/** What is wrong with a split. With players still to come, it is the best that could be hoped for. */
export function faultsOf(tally: Tally, toCome = NO_WEIGHT): Faults {
  const inRow = (row: number): number => outOfPlace(tally[row]!, toCome[row]!);
  let lines = 0;
  for (let row = KEEPERS + 1; row < LINES.length; row++) lines += inRow(row);
  const totals = totalsIn(tally);
  const mean = totals.reduce((sum, total) => sum + total, toCome[TOTALS]!) / totals.length;
  const lowest = Math.min(Math.min(...totals) + toCome[TOTALS]!, Math.floor(mean));
  return {
    keepers: inRow(KEEPERS) + inRow(REAL_KEEPERS),
    sizes: inRow(SIZES),
    lines,
    gap: Math.max(Math.ceil(mean), ...totals) - lowest,
  };
}

/** A gap up to this is close enough. */
export const CLOSE_GAP = 2;

/** The faults as one number, the worst first. Less is fairer. */
export function unfairness(tally: Tally, toCome = NO_WEIGHT): number {
  const { keepers, sizes, lines, gap } = faultsOf(tally, toCome);
  // With two strong sides and two weak, a swap can help without narrowing the gap.
  const surplus = gap > CLOSE_GAP ? outOfPlace(totalsIn(tally), toCome[TOTALS]!) : 0;
  return (((keepers * 512 + sizes) * 512 + lines) * 2048 + gap) * 2048 + surplus;
}
