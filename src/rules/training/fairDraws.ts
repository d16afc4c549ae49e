import type { Player } from '../../types';
import { groupedBy, shuffled, sumOf } from '../../utils';
import { lineOf } from '../positions';
import { planDeal, type Turn } from './dealPlan';
import { searchOf, type Search, type SearchOptions } from './dealSearch';
import { quotasWithGap, type Quota } from './quotas';

type IsWanted = (sides: string[][]) => boolean;

/** Makes a fresh split with the smallest gap. Null if no such split is wanted. */
export type Draw = (isWanted?: IsWanted) => string[][] | null;

interface Limits extends Pick<SearchOptions, 'toBeat' | 'mostSteps'> {
  isWanted?: IsWanted;
}

interface Split {
  sides: string[][];
  lineGaps: number;
}

/** Sides that meet these quotas, or null. */
type Dealer = (quotas: Quota[], limits: Limits) => Split | null;

/** A line, as bunches of players of one rating, best first. A bunch's players are interchangeable. */
type Bunches = Player[][];

/** The split is exact up to this many players. Beyond it, some are always dealt without a search. */
const MOST_SEARCHED = 64;
/** The quick search gives up after this many steps. */
const QUICK_STEPS = 100;
/** For each side after the first, the players' worth of dealing that is spent on evening the lines. */
const EVENING_EFFORT = 26;

const ratingOf = ({ rating }: Player): number => rating;

/**
 * Spots when the players left could not fill the hands even if lines did not matter. That is mostly
 * for want of a rare rating, which shows at once when the rarest are dealt first.
 */
function pooledTest(turns: readonly Turn[], count: number): SearchOptions['isHopeless'] {
  const pools: Search[] = [];
  const poolFrom = (turn: number): Search => {
    const rarestFirst = [...groupedBy(turns.slice(turn), ({ rating }) => rating).values()]
      .sort((one, other) => one.length - other.length)
      .flatMap((alike) => alike.map(({ rating }) => rating));
    return searchOf(planDeal([rarestFirst], count), () => 0);
  };
  return (turn, hands) =>
    !(pools[turn] ??= poolFrom(turn))(
      hands.map(({ room, owed, need }) => ({
        room: room + owed + turns[turn]!.laterPlaces,
        owed: 0,
        need,
      })),
    );
}

/** Searches over at most `kept` of each bunch. The rest go round the sides in whole rounds. */
function dealerOf(lines: Bunches[], count: number, random: () => number, kept: number): Dealer {
  const rounds: string[] = [];
  const ids: string[] = [];
  let [givenRating, surePlaces] = [0, 0];
  const searched = lines.map((line) => {
    const ratings: number[] = [];
    for (const bunch of line) {
      const { rating } = bunch[0]!;
      const each = bunch.length > kept ? Math.ceil((bunch.length - kept) / count) : 0;
      givenRating += each * rating;
      for (let at = 0; at < bunch.length; at++) {
        if (at < each * count) rounds.push(bunch[at]!.id);
        else {
          ids.push(bunch[at]!.id);
          ratings.push(rating);
        }
      }
    }
    surePlaces += Math.floor(ratings.length / count);
    return ratings;
  });
  const plan = planDeal(searched, count);
  const search = searchOf(plan, random);
  const isHopeless = pooledTest(plan.turns, count);

  function sidesOf(takers: number[]): string[][] {
    const sides = Array.from({ length: count }, (): string[] => []);
    takers.forEach((side, at) => sides[side]!.push(ids[at]!));
    rounds.forEach((id, at) => sides[at % count]!.push(id));
    return sides;
  }

  return (quotas, { isWanted, toBeat, mostSteps }) => {
    const hands = quotas.map(({ size, total }) => ({
      room: 0,
      owed: size - rounds.length / count - surePlaces,
      need: total - givenRating,
    }));
    const deal = search(hands, {
      toBeat,
      mostSteps,
      isWanted: isWanted && ((takers) => isWanted(sidesOf(takers))),
      isHopeless: mostSteps ? undefined : isHopeless,
    });
    return deal && { sides: sidesOf(deal.takers), lineGaps: deal.lineGaps };
  };
}

/** Lines whose ratings are out of step with the other lines' go first, so a dead end shows early. */
function oddestFirst(lines: Bunches[]): Bunches[] {
  const meanOver = (line: Bunches, value: (rating: number) => number): number =>
    sumOf(line, (bunch) => bunch.length * value(bunch[0]!.rating)) /
    sumOf(line, ({ length }) => length);
  const inStep = (rating: number, step: number): number =>
    sumOf(lines, (line) => meanOver(line, (other) => Number((other - rating) % step === 0)));
  return lines
    .map((line) => ({
      line,
      oddness: meanOver(line, (rating) => sumOf([2, 3, 4], (step) => 1 / inStep(rating, step))),
    }))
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

  function anyFair(isWanted?: IsWanted): Split | null {
    let isPossible = false;
    const noting =
      isWanted &&
      ((sides: string[][]): boolean => {
        isPossible = true;
        return isWanted(sides);
      });
    for (; ; choices = quotasWithGap(++gap, sums, count)) {
      for (const quotas of choices) {
        const split = quick(quotas, { isWanted: noting, mostSteps: QUICK_STEPS });
        if (split) return split;
      }
      for (const quotas of choices) {
        full ??= dealerOf(oddestFirst(lines), count, random, mostKept(bunches, count));
        const split = full(quotas, { isWanted: noting });
        if (split) return split;
      }
      if (isPossible) return null;
    }
  }

  return (isWanted) => {
    let best = anyFair(isWanted);
    if (!best) return null;
    // Fresh deals at the same gap may have evener lines. Small squads gain most, and cost least.
    const tries = Math.floor((EVENING_EFFORT * (count - 1)) / present.length);
    for (let done = 0; done < Math.min(tries, 2 * count - 3) && best.lineGaps > gap; done++) {
      const limits: Limits = {
        isWanted,
        toBeat: best.lineGaps,
        mostSteps: present.length + 4 * count,
      };
      best = quick(choices[(done + 1) % choices.length]!, limits) ?? best;
    }
    return best.sides;
  };
}
