import type { Player } from '../../types';

/** One side's players from one line. */
export interface Part {
  players: Player[];
  total: number;
}

/** A split as a list of lines, each with a part for every side. */
export type Parts = Part[][];

/** Players of one line changing places between two sides, as the first of them sees it. */
interface Exchange {
  line: Part[];
  /** The ratings of the player who goes and of the one who comes, or 0 for nobody. Null is everyone. */
  ratings: [goes: number, comes: number] | null;
  extraPlayers: number;
  extraRating: number;
  /** How much it narrows the line's own gap. */
  gain: number;
}

/** The gap in a line, if the first of two sides were given some of the other's rating. */
export function lineGap(line: Part[], one = 0, other = 0, extraRating = 0): number {
  let most = -Infinity;
  let least = Infinity;
  for (let side = 0; side < line.length; side++) {
    const total =
      line[side]!.total + (side === one ? extraRating : side === other ? -extraRating : 0);
    if (total > most) most = total;
    if (total < least) least = total;
  }
  return most - least;
}

/** Adds one exchange of each effect that leaves the line within one. */
function listExchanges(line: Part[], one: number, other: number, found: Exchange[]): void {
  const ours = line[one]!.players;
  const theirs = line[other]!.players;
  const odd = theirs.length - ours.length;
  const gap = lineGap(line);
  const add = (ratings: Exchange['ratings'], extraPlayers: number, extraRating: number): void => {
    const gain = gap - lineGap(line, one, other, extraRating);
    found.push({ line, ratings, extraPlayers, extraRating, gain });
  };
  add(null, odd, line[other]!.total - line[one]!.total);

  // A bit for each effect that is listed. Swapping like for like has none.
  let listed = 1 << 8;
  for (let at = odd > 0 ? -1 : 0; at < ours.length; at++) {
    const goes = at < 0 ? 0 : ours[at]!.rating;
    for (let place = odd < 0 ? -1 : 0; place < theirs.length; place++) {
      const comes = place < 0 ? 0 : theirs[place]!.rating;
      const isSwap = at >= 0 && place >= 0;
      const effect = 1 << ((isSwap ? 8 : 24) + comes - goes);
      if (listed & effect) continue;
      listed |= effect;
      add([goes, comes], isSwap ? 0 : odd, comes - goes);
    }
  }
}

function carryOut({ line, ratings }: Exchange, one: number, other: number): void {
  const [ours, theirs] = [line[one]!, line[other]!];
  if (!ratings) {
    [line[one], line[other]] = [theirs, ours];
    return;
  }
  const send = (from: Part, to: Part, rating: number): void => {
    const at = from.players.findIndex((player) => player.rating === rating);
    if (at < 0) return;
    to.players.push(...from.players.splice(at, 1));
    from.total -= rating;
    to.total += rating;
  };
  send(ours, theirs, ratings[0]);
  send(theirs, ours, ratings[1]);
}

/** Makes the best exchange in one line, or pair of them in two. False if none would gain anything. */
function improve(parts: Parts, one: number, other: number): boolean {
  if (!parts.some((line) => Math.abs(line[one]!.total - line[other]!.total) > 1)) return false;
  const exchanges: Exchange[] = [];
  let playersBehind = 0;
  let ratingBehind = 0;
  for (const line of parts) {
    listExchanges(line, one, other, exchanges);
    playersBehind += line[other]!.players.length - line[one]!.players.length;
    ratingBehind += line[other]!.total - line[one]!.total;
  }
  // The two sides keep their sizes and totals, or else take each other's.
  const isFair = (players: number, rating: number): boolean =>
    (rating === 0 || rating === ratingBehind) && (players === 0 || players === playersBehind);

  let best: Exchange[] = [];
  let bestGain = 0;
  for (const first of exchanges) {
    if (first.gain <= 0) continue;
    if (first.gain > bestGain && isFair(first.extraPlayers, first.extraRating))
      [best, bestGain] = [[first], first.gain];
    for (let at = 0; at < exchanges.length; at++) {
      const second = exchanges[at]!;
      if (
        first.gain + second.gain > bestGain &&
        second.line !== first.line &&
        isFair(first.extraPlayers + second.extraPlayers, first.extraRating + second.extraRating)
      )
        [best, bestGain] = [[first, second], first.gain + second.gain];
    }
  }
  for (const exchange of best) carryOut(exchange, one, other);
  return bestGain > 0;
}

/** Narrows the lines' own gaps, in place, and leaves the split as fair in every other way. */
export function evenLines(parts: Parts, count: number): void {
  const pairs = (count * (count - 1)) / 2;
  // Round the pairs of sides, until a whole round finds nothing.
  for (let one = 0, other = 1, idle = 0; idle < pairs;) {
    idle = improve(parts, one, other) ? 0 : idle + 1;
    if (++other < count) continue;
    one = (one + 1) % (count - 1);
    other = one + 1;
  }
}
