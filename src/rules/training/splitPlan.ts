import type { Player, Sides } from '../../types';
import { groupedBy, shuffled, sumOf } from '../../utils';
import { lineOf } from '../positions';

/** Players of one line and one rating. They are interchangeable, so only their count matters. */
interface Bunch {
  ids: string[];
  rating: number;
  /** +1 holds a lone player on Team A and -1 on Team B. */
  pin: number;
}

/** One way to deal some bunches, as Team A's lead over Team B. */
interface Deal {
  extraPlayers: number;
  extraRating: number;
  /** The lines' own rating gaps, plus a little chance to settle ties. */
  cost: number;
  /** What it was made from: two smaller deals, or one bunch. */
  parts?: [Deal, Deal];
  bunch?: Bunch;
}

/**
 * No bunch need lean further than this. Dealt alternately, the five lines leave a gap of 25 at
 * most. Any best split is at most 22 swaps from there, once swaps that cancel out are dropped,
 * and a swap changes a bunch's lead by two.
 */
const FURTHEST_LEAN = 48;

/**
 * Every result of taking one deal from each menu that leaves the sides within one player, each
 * by its cheapest route. This evens a line from its bunches, and then the sides from their lines.
 */
function combine(menus: Deal[][]): Deal[] {
  const reach = menus.map((menu) => Math.max(...menu.map((deal) => Math.abs(deal.extraPlayers))));
  let slack = 1 + sumOf(reach, (players) => players);
  let reached: Deal[] = [{ extraPlayers: 0, extraRating: 0, cost: 0 }];
  menus.forEach((menu, at) => {
    slack -= reach[at]!;
    const cheapest = new Map<number, Deal>();
    for (const before of reached) {
      for (const deal of menu) {
        const extraPlayers = before.extraPlayers + deal.extraPlayers;
        if (extraPlayers > slack || extraPlayers < -slack) continue;
        const extraRating = before.extraRating + deal.extraRating;
        const cost = before.cost + deal.cost;
        const key = extraRating * 1024 + extraPlayers;
        const rival = cheapest.get(key);
        if (rival && rival.cost <= cost) continue;
        cheapest.set(key, { extraPlayers, extraRating, cost, parts: [before, deal] });
      }
    }
    reached = [...cheapest.values()];
  });
  return reached;
}

function dealsOf(bunch: Bunch, lean: number, random: () => number): Deal[] {
  const size = bunch.ids.length;
  const most = Math.min(size, lean - ((size + lean) % 2));
  const deals: Deal[] = [];
  for (let lead = -most; lead <= most; lead += 2) {
    if (bunch.pin && lead !== bunch.pin) continue;
    deals.push({
      extraPlayers: lead,
      extraRating: lead * bunch.rating,
      cost: random() / 64,
      bunch,
    });
  }
  return deals;
}

function bestDeal(lines: Bunch[][], lean: number, random: () => number): Deal | undefined {
  const menus = lines.map((bunches) => {
    const deals = combine(bunches.map((bunch) => dealsOf(bunch, lean, random)));
    for (const deal of deals) deal.cost += Math.abs(deal.extraRating);
    return deals;
  });
  const rank = (deal: Deal): number => Math.abs(deal.extraRating) * 1024 + deal.cost;
  return combine(menus).reduce<Deal | undefined>(
    (best, deal) => (best && rank(best) <= rank(deal) ? best : deal),
    undefined,
  );
}

function handOut({ parts, bunch, extraPlayers }: Deal, sides: Sides, random: () => number): void {
  parts?.forEach((part) => handOut(part, sides, random));
  if (!bunch) return;
  const forTeamA = (bunch.ids.length + extraPlayers) / 2;
  shuffled(bunch.ids, random).forEach((id, at) =>
    sides[at < forTeamA ? 'teamA' : 'teamB'].push(id),
  );
}

const commonFactor = (one: number, other: number): number =>
  other === 0 ? one : commonFactor(other, one % other);

/** A gap that no split can beat. Swaps change the gap only in steps of twice the ratings' factor. */
function gapFloor(present: readonly Player[]): number {
  const base = present[0]?.rating ?? 0;
  const step =
    2 * present.reduce((all, { rating }) => commonFactor(all, Math.abs(rating - base)), 0);
  const anyGap = Math.abs(
    sumOf(present, ({ rating }) => rating) - 2 * base * (present.length >> 1),
  );
  return step === 0 ? anyGap : Math.min(anyGap % step, step - (anyGap % step));
}

export interface Draw {
  sides: Sides;
  gap: number;
}

/**
 * A random split with every line and both sizes within one, and the smallest rating gap that
 * allows. Pins hold players on a side, and null means that they leave no such split.
 */
export function drawSides(
  present: readonly Player[],
  random: () => number,
  pins?: Map<string, number>,
): Draw | null {
  const lines = [...groupedBy(present, lineOf).values()].map((line) =>
    [...groupedBy(line, ({ id, rating }) => (pins?.has(id) ? id : rating)).values()].map(
      (alike): Bunch => ({
        ids: alike.map(({ id }) => id),
        rating: alike[0]!.rating,
        pin: pins?.get(alike[0]!.id) ?? 0,
      }),
    ),
  );
  const enough = Math.min(FURTHEST_LEAN, Math.max(...lines.flat().map(({ ids }) => ids.length)));
  const floor = gapFloor(present);

  // Bunches dealt almost evenly nearly always reach the floor. Only otherwise is more searched.
  for (let lean = 2; ; lean *= 2) {
    const deal = bestDeal(lines, lean, random);
    const gap = deal ? Math.abs(deal.extraRating) : Infinity;
    if (gap > floor && lean < enough) continue;
    if (!deal) return null;
    const sides: Sides = { teamA: [], teamB: [] };
    handOut(deal, sides, random);
    return { sides, gap };
  }
}
