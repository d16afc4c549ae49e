import { groupedBy, sumOf } from '../../utils';
import { planDeal, type Turn } from './dealPlan';
import { searchOf, type IsHopeless, type Search } from './dealSearch';

/**
 * Spots when the players left could not fill the hands even if lines did not matter. That is mostly
 * for want of a rare rating, which shows at once when the rarest are dealt first.
 */
function pooledTest(turns: readonly Turn[], count: number): IsHopeless {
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

/** Every way to give each of the sides a 0 or a 1. */
const flagsFor = (count: number): number[][] =>
  Array.from({ length: 2 ** count }, (_, bits) =>
    Array.from({ length: count }, (__, side) => (bits >> side) & 1),
  );

/** An outcome has four bits for each side: its extras, and below them whether its total is odd. */
const outcomeOf = (extras: number[], odd: number[]): number =>
  sumOf(extras, (each, side) => (2 * each + (odd[side]! & 1)) << (4 * side));

/** Whether this many odd ratings can go into these places so that just the flagged sides are odd. */
function canBeOdd(flags: number[], places: number[], oddRatings: number): boolean {
  let fewest = 0;
  let most = 0;
  for (let side = 0; side < flags.length; side++) {
    const [flag, room] = [flags[side]!, places[side]!];
    if (flag > room) return false;
    fewest += flag;
    most += room - ((room - flag) & 1);
  }
  return oddRatings >= fewest && oddRatings <= most && (oddRatings - fewest) % 2 === 0;
}

/** Spots when the players left could not fill the hands even if only odd and even mattered. */
function parityTest(turns: readonly Turn[], count: number): IsHopeless {
  const allFlags = flagsFor(count);
  const noFlags = allFlags[0]!;
  const known = new Map([[turns.length, new Set([0])]]);

  /** The odd ratings from this turn to the end of its line, and the outcomes of the later lines. */
  function restFrom(turn: number): { oddRatings: number; later: Set<number> } {
    let end = turn;
    let oddRatings = 0;
    do oddRatings += turns[end++]!.rating & 1;
    while (end < turns.length && !turns[end]!.opens);
    return { oddRatings, later: known.get(end) ?? outcomesFrom(end) };
  }

  function outcomesFrom(start: number): Set<number> {
    const line = turns[start]!.opens!;
    const { oddRatings, later } = restFrom(start);
    const outcomes = new Set<number>();
    for (const extras of allFlags) {
      if (sumOf(extras, (extra) => extra) !== line.extras) continue;
      const places = extras.map((extra) => line.each + extra);
      for (const flags of allFlags) {
        if (!canBeOdd(flags, places, oddRatings)) continue;
        const [added, flipped] = [outcomeOf(extras, noFlags), outcomeOf(noFlags, flags)];
        later.forEach((outcome) => outcomes.add((outcome ^ flipped) + added));
      }
    }
    known.set(start, outcomes);
    return outcomes;
  }

  return (turn, hands) => {
    const { oddRatings, later } = restFrom(turn);
    const places = hands.map(({ room }) => room);
    const wanted = outcomeOf(
      hands.map(({ owed }) => owed),
      hands.map(({ need }) => need),
    );
    return !allFlags.some(
      (flags) =>
        canBeOdd(flags, places, oddRatings) && later.has(wanted ^ outcomeOf(noFlags, flags)),
    );
  };
}

/** Tries two easier problems. Where either has no answer, neither has the deal. */
export function hopelessTest(turns: readonly Turn[], count: number): IsHopeless {
  let tests: IsHopeless[] | undefined;
  return (turn, hands) =>
    (tests ??= [parityTest(turns, count), pooledTest(turns, count)]).some((test) =>
      test(turn, hands),
    );
}
