/** How a line divides: every side gets `each` players, and `extras` sides get one more. */
export interface LineShares {
  each: number;
  extras: number;
  /** At `n`, the most extras that the later lines can give to n + 1 sides between them. */
  laterExtras: number[];
}

/** The next player to be dealt. Only their rating and their line matter to the search. */
export interface Turn {
  rating: number;
  /** How many players of the same line and rating follow. */
  alike: number;
  /** The mean rating of those still to be dealt from this line. */
  meanLeft: number;
  /** The places that every side is sure of in the later lines. */
  laterPlaces: number;
  /** Set for the first player of a line. */
  opens: LineShares | undefined;
}

export interface DealPlan {
  turns: Turn[];
  /**
   * The totals that one side could draw from this turn on, if the others were no concern, as the
   * bits of one number. It has `room` places left in the line being dealt, and is `owed` extras.
   */
  totals(turn: number, room: number, owed: number): bigint;
}

export const holds = (totals: bigint, total: number): boolean =>
  total >= 0 && ((totals >> BigInt(total)) & 1n) === 1n;

function turnsOf(lines: readonly number[][], count: number): Turn[] {
  const turns: Turn[] = [];
  let laterPlaces = 0;
  let laterExtras = [0, 0, 0];
  for (const line of [...lines].reverse()) {
    const each = Math.floor(line.length / count);
    const extras = line.length % count;
    let total = 0;
    for (let dealt = 0; dealt < line.length; dealt++) {
      const rating = line[line.length - 1 - dealt]!;
      const alike = line[line.length - dealt] === rating ? turns[turns.length - 1]!.alike + 1 : 0;
      turns.push({ rating, alike, meanLeft: total / (dealt || 1), laterPlaces, opens: undefined });
      total += rating;
    }
    turns.at(-1)!.opens = { each, extras, laterExtras };
    laterPlaces += each;
    laterExtras = laterExtras.map((most, at) => most + Math.min(at + 1, extras));
  }
  return turns.reverse();
}

/** The order in which these lines' ratings are dealt, and what a side can make of them. */
export function planDeal(lines: readonly number[][], count: number): DealPlan {
  const turns = turnsOf(lines, count);
  const [owedSpan, turnSpan] = [lines.length + 1, turns.length + 1];
  const roomSpan = 1 + Math.max(0, ...lines.map(({ length }) => length));
  const known = new Array<bigint>(roomSpan * owedSpan * turnSpan);

  /** Adding a player to every total at once is one shift. */
  const takingOrLeaving = (turn: number, room: number, owed: number): bigint =>
    room === 0
      ? totals(turn + 1, 0, owed)
      : totals(turn + 1, room, owed) |
        (totals(turn + 1, room - 1, owed) << BigInt(turns[turn]!.rating));

  function work(turn: number, room: number, owed: number): bigint {
    const next = turns[turn];
    if (!next) return room + owed === 0 ? 1n : 0n;
    if (!next.opens) return takingOrLeaving(turn, room, owed);
    if (room > 0) return 0n;
    const { each, extras } = next.opens;
    const plain = takingOrLeaving(turn, each, owed);
    return extras > 0 && owed > 0 ? plain | takingOrLeaving(turn, each + 1, owed - 1) : plain;
  }

  function totals(turn: number, room: number, owed: number): bigint {
    return (known[(room * owedSpan + owed) * turnSpan + turn] ??= work(turn, room, owed));
  }

  return { turns, totals };
}
