import { spread } from './spread';
import { holds, type DealPlan, type LineShares } from './dealPlan';

/** Where one side stands, part of the way through a deal. */
export interface Hand {
  /** Places left in the line being dealt. */
  room: number;
  /** Extras still to come from later lines. */
  owed: number;
  /** Rating still to come. */
  need: number;
}

export interface Deal {
  /** The side of each player, in the order of the turns. */
  takers: number[];
  /** The lines' own rating gaps, summed. */
  lineGaps: number;
}

export interface SearchOptions {
  isWanted?(takers: number[]): boolean;
  /** Looks only for a deal with smaller line gaps than these, and may miss one. */
  toBeat?: number;
  /** Gives up after this many steps, which proves nothing. */
  mostSteps?: number;
  /** A dearer test for a dead end, asked only once the search is in trouble. */
  isHopeless?(turn: number, hands: readonly Hand[]): boolean;
}

/** A deal that gives every hand what it needs, with every line level. Null if there is none. */
export type Search = (hands: readonly Hand[], options?: SearchOptions) => Deal | null;

interface Side extends Hand {
  at: number;
  /** It takes nobody before this turn. */
  waitsFor: number;
  /** How far short of its aim an average draw would leave it. */
  behind: number;
}

/** How things stood when the line being dealt was opened. */
interface LineStart {
  needs: number[];
  /** The earlier lines' gaps. */
  gaps: number;
  /** Each side is dealt toward its aim, as evenly as the line allows. This only steers the search. */
  aims: number[];
}

/** How much of a side's shortfall a line tries to make up. The rest keeps the line itself even. */
const CATCH_UP = 0.45;
const STEPS_TO_TROUBLE = 60;

const hasRoom = ({ room }: Hand): boolean => room > 0;

function takeExtra(side: Side, extras: number): void {
  side.room += extras;
  side.owed -= extras;
}

/** One number for where the sides stand, whichever is which. The highest follows from the rest. */
function standing(sides: readonly Side[]): number {
  const each = new Int32Array(sides.length);
  for (const { at, room, owed, need } of sides) each[at] = (need << 9) | (room << 3) | owed;
  each.sort();
  let key = 0;
  for (let at = 0; at < each.length - 1; at++) key = key * 2 ** 17 + each[at]!;
  return key;
}

/** False if some of the sides are owed more extras than the later lines hold for them. */
function canPayExtras(sides: readonly Side[], { laterExtras }: LineShares): boolean {
  let owed = 0;
  return sides
    .map((side) => side.owed)
    .sort((one, other) => other - one)
    .every((extras, at) => (owed += extras) <= (laterExtras[at] ?? Infinity));
}

/** Every way to choose some of these, those that favour the earlier ones first. */
const choices = <Item>(items: readonly Item[], size: number): Item[][] =>
  size === 0
    ? [[]]
    : items.flatMap((item, at) =>
        choices(items.slice(at + 1), size - 1).map((rest) => [item, ...rest]),
      );

/**
 * Deals one player at a time to the side that is furthest behind, and backs up when that fails. Two
 * things keep it short: no side is left needing a total that it could not draw, and no dead end is
 * entered twice.
 */
export function searchOf({ turns, totals }: DealPlan, random: () => number): Search {
  const provenDeadEnds: Set<number>[] = [];

  return (hands, { isWanted, toBeat = Infinity, mostSteps = Infinity, isHopeless } = {}) => {
    const sides = hands.map(({ room, owed, need }, at): Side => ({
      at,
      room,
      owed,
      need,
      waitsFor: 0,
      behind: 0,
    }));
    const deadEnds = toBeat === Infinity ? provenDeadEnds : [];
    const deal: Deal = { takers: [], lineGaps: 0 };
    let lineStart: LineStart = { needs: hands.map(({ need }) => need), gaps: 0, aims: [] };
    let steps = 0;
    /** Deals that were not wanted. They say nothing against a standing that led to them. */
    let unwanted = 0;

    function visit(turn: number): boolean {
      const next = turns[turn];
      if (!next) {
        if (!isWanted || isWanted(deal.takers)) return true;
        unwanted++;
        return false;
      }
      if (++steps > mostSteps || deadEnds[turn]?.has(standing(sides))) return false;
      const unwantedBefore = unwanted;
      if (next.opens && !sides.some(hasRoom) ? openLine(turn, next.opens) : give(turn)) return true;
      if (unwanted === unwantedBefore && steps <= mostSteps)
        (deadEnds[turn] ??= new Set()).add(standing(sides));
      return false;
    }

    function openLine(turn: number, line: LineShares): boolean {
      const lastLine = lineStart;
      const needs = sides.map(({ need }) => need);
      const gaps = lastLine.gaps + spread(needs.map((need, at) => lastLine.needs[at]! - need));
      // The lines to come must have gaps enough to cover what the sides still differ by.
      deal.lineGaps = gaps + spread(needs);
      if (deal.lineGaps >= toBeat) return false;
      const aims = needs.map(
        (need) => need - CATCH_UP * (need - line.share - line.laterShare) - random(),
      );
      lineStart = { needs, gaps, aims };
      for (const side of sides) side.room = line.each;
      const takers = sides
        .filter(({ owed }) => owed > 0)
        .sort((one, other) => other.need - aims[other.at]! - (one.need - aims[one.at]!));
      for (const larger of choices(takers, line.extras)) {
        for (const side of larger) takeExtra(side, 1);
        if (canPayExtras(sides, line) && give(turn)) return true;
        for (const side of larger) takeExtra(side, -1);
      }
      for (const side of sides) side.room = 0;
      lineStart = lastLine;
      return false;
    }

    const canPass = (side: Side, turn: number): boolean =>
      holds(
        totals(side.waitsFor > turn ? side.waitsFor : turn + 1, side.room, side.owed),
        side.need,
      );

    /** The sides that might take this player, the furthest behind first. */
    function takersAt(turn: number): Side[] {
      const { meanLeft } = turns[turn]!;
      const takers: Side[] = [];
      let forced: Side | undefined;
      for (let at = 0; at < sides.length; at++) {
        const side = sides[at]!;
        const canTake = side.room > 0 && side.waitsFor <= turn;
        // A side that could not do without this player must have them.
        if (!canPass(side, turn)) {
          if (forced || !canTake) return [];
          forced = side;
        } else if (canTake) {
          side.behind = side.need - (lineStart.aims[at] ?? 0) - side.room * meanLeft;
          let place = takers.length;
          for (; place > 0 && takers[place - 1]!.behind < side.behind; place--)
            takers[place] = takers[place - 1]!;
          takers[place] = side;
        }
      }
      return forced ? [forced] : takers;
    }

    function give(turn: number): boolean {
      const { rating, alike } = turns[turn]!;
      const takers = takersAt(turn);
      for (let at = 0, tries = 0; at < takers.length && steps <= mostSteps; at++) {
        const side = takers[at]!;
        const unwantedBefore = unwanted;
        if (holds(totals(turn + 1, side.room - 1, side.owed), side.need - rating)) {
          if (++tries === 2 && steps > STEPS_TO_TROUBLE && isHopeless?.(turn, sides)) break;
          deal.takers[turn] = side.at;
          side.room--;
          side.need -= rating;
          if (visit(turn + 1)) return true;
          side.room++;
          side.need += rating;
        }
        if (unwanted > unwantedBefore) continue;
        // If this player is no good to the side, then neither is another just like them.
        side.waitsFor = turn + 1 + alike;
        if (!canPass(side, turn)) break;
      }
      for (const side of takers) side.waitsFor = 0;
      return false;
    }

    return visit(0) ? deal : null;
  };
}
