import type { Player } from '../../types';
import { groupedBy, shuffled, sumOf } from '../../utils';
import { lineOf } from '../positions';
import { planDeal } from './dealPlan';
import { searchOf, type Deal } from './dealSearch';
import { evenLines, lineGap, type Part, type Parts } from './evenLines';
import { hopelessTest } from './hopeless';
import { quotasWithGap, type Quota } from './quotas';

type IsWanted = (sides: string[][]) => boolean;

/** Makes a fresh split with the smallest gap. Null if no such split is wanted. */
export type Draw = (isWanted?: IsWanted) => string[][] | null;

/** A split that meets these quotas, or null. With no limit on its steps, null means there is none. */
type Dealer = (quotas: Quota[], isWanted?: IsWanted, mostSteps?: number) => Parts | null;

/** A line, as bunches of players of one rating, best first. A bunch's players are interchangeable. */
type Bunches = Player[][];

/** The split is exact up to this many players. Beyond it, some are always dealt without a search. */
const MOST_SEARCHED = 64;
/** The quick search gives up after this many steps. */
const QUICK_STEPS = 100;
/** Up to this many players, three or four sides leave so little slack that a second deal pays. */
const MOST_DEALT_TWICE = 32;

const ratingOf = ({ rating }: Player): number => rating;

const lineGapsOf = (parts: Parts): number => sumOf(parts, (line) => lineGap(line));

function sidesOf(parts: Parts, count: number): string[][] {
  const sides = Array.from({ length: count }, (): string[] => []);
  for (const line of parts)
    line.forEach(({ players }, side) => players.forEach(({ id }) => sides[side]!.push(id)));
  return sides;
}

/** Searches over at most `kept` of each bunch. The rest go round the sides in whole rounds. */
function dealerOf(lines: Bunches[], count: number, random: () => number, kept: number): Dealer {
  /** How many of a bunch each side is given. */
  const roundsOf = ({ length }: Player[]): number =>
    length > kept ? Math.ceil((length - kept) / count) : 0;
  // What every side is sure of: its rounds, and its share of each line that is searched.
  let sureRating = 0;
  let surePlaces = 0;
  const searched = lines.map((line) => {
    const ratings: number[] = [];
    for (const bunch of line) {
      const { rating } = bunch[0]!;
      const rounds = roundsOf(bunch);
      sureRating += rounds * rating;
      surePlaces += rounds;
      for (let at = rounds * count; at < bunch.length; at++) ratings.push(rating);
    }
    surePlaces += Math.floor(ratings.length / count);
    return ratings;
  });
  const plan = planDeal(searched, count);
  const search = searchOf(plan, random);
  const isHopeless = hopelessTest(plan.turns, count);

  function partsOf(deal: Deal, quotas: Quota[]): Parts {
    let turn = 0;
    return lines.map((line) => {
      const parts = quotas.map((): Part => ({ players: [], total: 0 }));
      for (const bunch of line) {
        const inRounds = roundsOf(bunch) * count;
        for (let at = 0; at < bunch.length; at++) {
          const part = parts[at < inRounds ? at % count : deal[turn++]!]!;
          part.players.push(bunch[at]!);
          part.total += bunch[at]!.rating;
        }
      }
      return parts;
    });
  }

  return (quotas, isWanted, mostSteps) => {
    const hands = quotas.map(({ size, total }) => ({
      room: 0,
      owed: size - surePlaces,
      need: total - sureRating,
    }));
    const deal = search(hands, {
      mostSteps,
      isWanted: isWanted && ((found) => isWanted(sidesOf(partsOf(found, quotas), count))),
      isHopeless: mostSteps ? undefined : isHopeless,
    });
    return deal && partsOf(deal, quotas);
  };
}

/** Lines whose ratings are out of step with the other lines' go first, so a dead end shows early. */
function oddestFirst(lines: Bunches[]): Bunches[] {
  const meanOver = (line: Bunches, value: (rating: number) => number): number =>
    sumOf(line, (bunch) => bunch.length * value(bunch[0]!.rating)) /
    sumOf(line, ({ length }) => length);
  const inStep = (rating: number, step: number): number =>
    sumOf(lines, (line) => meanOver(line, (other) => Number((other - rating) % step === 0)));
  // Odd against even is by far the commonest way for a gap to be out of reach.
  const scarcity = (rating: number): number =>
    20 / inStep(rating, 2) + 1 / inStep(rating, 3) + 1 / inStep(rating, 4);
  return lines
    .map((line) => ({ line, oddness: meanOver(line, scarcity) }))
    .sort((one, other) => other.oddness - one.oddness)
    .map(({ line }) => line);
}

/** The most of each bunch that can be searched over. */
function mostKept(bunches: Bunches, count: number): number {
  const sizes = bunches.map(({ length }) => length);
  let kept = MOST_SEARCHED;
  while (kept > count && sumOf(sizes, (size) => Math.min(size, kept)) > MOST_SEARCHED) kept--;
  return kept;
}

/**
 * Splits with the sizes and every line within one, and the smallest rating gap that those allow.
 * Gaps are tried from nought up. A quick search over a few of each bunch nearly always meets the
 * first that is possible, and a gap is passed over only once the full search has ruled it out.
 */
export function fairDraws(present: readonly Player[], count: number, random: () => number): Draw {
  // Short lines leave little choice, so they go first and the long ones make up the difference.
  const lines = [...groupedBy(shuffled(present, random), lineOf).values()]
    .sort((one, other) => one.length - other.length)
    .map((line) =>
      [...groupedBy(line, ratingOf).values()].sort(
        (one, other) => other[0]!.rating - one[0]!.rating,
      ),
    );
  const bunches = lines.flat();
  const sums = {
    players: present.length,
    total: sumOf(bunches, (bunch) => bunch.length * ratingOf(bunch[0]!)),
    ratings: [...new Set(bunches.map((bunch) => ratingOf(bunch[0]!)))],
  };
  const quick = dealerOf(lines, count, random, count + 1);
  let full: Dealer | undefined;
  let gap = 0;
  let choices = quotasWithGap(gap, sums, count);

  function anyFair(isWanted?: IsWanted): Parts | null {
    let isPossible = false;
    const noting =
      isWanted &&
      ((sides: string[][]): boolean => {
        isPossible = true;
        return isWanted(sides);
      });
    for (; ; choices = quotasWithGap(++gap, sums, count)) {
      for (const quotas of choices) {
        const split = quick(quotas, noting, QUICK_STEPS);
        if (split) return split;
      }
      for (const quotas of choices) {
        full ??= dealerOf(oddestFirst(lines), count, random, mostKept(bunches, count));
        const split = full(quotas, noting);
        if (split) return split;
      }
      if (isPossible) return null;
    }
  }

  return (isWanted) => {
    let best = anyFair(isWanted);
    if (!best) return null;
    const asDealt = isWanted && sidesOf(best, count);
    evenLines(best, count);
    const dealsTwice = count > 2 && present.length <= MOST_DEALT_TWICE;
    const second = dealsTwice && quick(choices[0]!, undefined, QUICK_STEPS);
    if (second) {
      evenLines(second, count);
      if (lineGapsOf(second) < lineGapsOf(best)) best = second;
    }
    const sides = sidesOf(best, count);
    return asDealt && !isWanted(sides) ? asDealt : sides;
  };
}
