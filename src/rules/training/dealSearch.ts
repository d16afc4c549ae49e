import { holds, type DealPlan, type LineShares } from './dealPlan';

/** Where one side stands, part of the way through a deal. */
interface Hand {
  /** Places left in the line being dealt. */
  room: number;
  /** Extras still to come from later lines. */
  owed: number;
  /** Rating still to come. */
  need: number;
}

/** The side of each player, in the order of the turns. */
export type Deal = number[];

/** Asked with the turn's line already open. */
export type IsHopeless = (turn: number, hands: readonly Hand[]) => boolean;

interface SearchOptions {
  isWanted?(deal: Deal): boolean;
  /** Gives up after this many steps, which proves nothing. */
  mostSteps?: number;
  /** A dearer test for a dead end, asked only once the search is in trouble. */
  isHopeless?: IsHopeless;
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

/** How much of a side's shortfall a line tries to make up. The rest keeps the line itself even. */
const CATCH_UP = 0.45;
/** A search that has taken more steps than this is backing up a lot. */
const STEPS_TO_TROUBLE = 60;

const hasRoom = ({ room }: Hand): boolean => room > 0;

function takeExtra(side: Side, extras: number): void {
  side.room += extras;
  side.owed -= extras;
}

/** A side packs into 17 bits, so three fit in a number. */
const SPAN = 2 ** 17;
/** Room to sort a number for each side. */
const sorted = new Int32Array(4);

/** One number for where the sides stand, whichever is which. The highest follows from the rest. */
function standing(sides: readonly Side[]): number {
  sorted.fill(0);
  for (let at = 0; at < sides.length; at++) {
    const side = sides[at]!;
    sorted[at] = (side.need << 9) | (side.room << 3) | side.owed;
  }
  sorted.sort();
  return (sorted[0]! * SPAN + sorted[1]!) * SPAN + sorted[2]!;
}

/** False if some of the sides are owed more extras than the later lines hold for them. */
function canPayExtras(sides: readonly Side[], { laterExtras }: LineShares): boolean {
  sorted.fill(0);
  for (let at = 0; at < sides.length; at++) sorted[at] = sides[at]!.owed;
  sorted.sort();
  for (let at = 0, owed = 0; at < laterExtras.length; at++)
    if ((owed += sorted[sorted.length - 1 - at]!) > laterExtras[at]!) return false;
  return true;
}

/** At `n`, every way to choose n of four places, those that favour the earlier ones first. */
// prettier-ignore
const CHOICES = [
  [[]],
  [[0], [1], [2], [3]],
  [[0, 1], [0, 2], [1, 2], [0, 3], [1, 3], [2, 3]],
  [[0, 1, 2], [0, 1, 3], [0, 2, 3], [1, 2, 3]],
];

/**
 * Deals one player at a time to the side that is furthest behind, and backs up when that fails. Two
 * things keep it short: no side is left needing a total that it could not draw, and no dead end is
 * entered twice.
 */
export function searchOf({ turns, totals }: DealPlan, random: () => number): Search {
  const deadEnds: Set<number>[] = [];

  return (hands, { isWanted, mostSteps = Infinity, isHopeless } = {}) => {
    const sides = hands.map(({ room, owed, need }, at): Side => ({
      at,
      room,
      owed,
      need,
      waitsFor: 0,
      behind: 0,
    }));
    const deal: Deal = [];
    /** What each side would ideally be left needing after this line, give or take a common amount. */
    let aims: number[] = [];
    let steps = 0;
    /** Deals that were not wanted. They say nothing against a standing that led to them. */
    let unwanted = 0;

    function visit(turn: number): boolean {
      const next = turns[turn];
      if (!next) {
        if (!isWanted || isWanted(deal)) return true;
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
      const lastAims = aims;
      aims = sides.map(({ need }) => need - CATCH_UP * need - random());
      for (const side of sides) side.room = line.each;
      const takers = sides
        .filter(({ owed }) => owed > 0)
        .sort((one, other) => other.need - aims[other.at]! - (one.need - aims[one.at]!));
      for (const larger of CHOICES[line.extras]!) {
        if (larger.some((place) => place >= takers.length)) break;
        for (const place of larger) takeExtra(takers[place]!, 1);
        if (canPayExtras(sides, line) && give(turn)) return true;
        for (const place of larger) takeExtra(takers[place]!, -1);
      }
      for (const side of sides) side.room = 0;
      aims = lastAims;
      return false;
    }

    function canPass({ waitsFor, room, owed, need }: Side, turn: number): boolean {
      return holds(totals(waitsFor > turn ? waitsFor : turn + 1, room, owed), need);
    }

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
          side.behind = side.need - (aims[at] ?? 0) - side.room * meanLeft;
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
          deal[turn] = side.at;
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
