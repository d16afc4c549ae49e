import {
  SIDE_KEYS,
  type Player,
  type SessionDetails,
  type SideKey,
  type Sides,
  type TrainingSession,
} from '../../types';
import { groupedBy, sumOf, withIds, without } from '../../utils';
import { keepsGoal, lineOf, LINES, type Line } from '../positions';
import { byName } from '../squad';

export const SIDE_NAMES: Record<SideKey, string> = { teamA: 'Team A', teamB: 'Team B' };

export const isSplit = (sides: Sides): boolean => sides.teamA.length + sides.teamB.length > 0;

export const otherSide = (side: SideKey): SideKey => (side === 'teamA' ? 'teamB' : 'teamA');

export const sideOf = (sides: Sides, id: string): SideKey =>
  sides.teamA.includes(id) ? 'teamA' : 'teamB';

export const sideTotal = (ids: readonly string[], players: readonly Player[]): number =>
  sumOf(withIds(players, ids), ({ rating }) => rating);

/** Team A's lead over Team B: in each line, in the order of `LINES`, and then in rating. */
type Lead = number[];

const leadWith = (lead: Lead, player: Player, times: number): Lead => {
  const next = [...lead];
  next[LINES.indexOf(lineOf(player))]! += times;
  next[LINES.length]! += times * player.rating;
  return next;
};

const leadOf = (sides: Sides, players: readonly Player[]): Lead =>
  SIDE_KEYS.reduce(
    (lead, side) =>
      withIds(players, sides[side]).reduce(
        (sofar, player) => leadWith(sofar, player, side === 'teamA' ? 1 : -1),
        lead,
      ),
    new Array<number>(LINES.length + 1).fill(0),
  );

/** What is wrong with a split, worst first: keepers, sizes, lines, then the rating gap. */
function faultsOf(lead: Lead): [number, number, number, number] {
  const beyondOne = (count: number): number => Math.max(0, Math.abs(count) - 1);
  const counts = lead.slice(0, LINES.length);
  const [keepers = 0, ...outfield] = counts;
  return [
    beyondOne(keepers),
    beyondOne(sumOf(counts, (count) => count)),
    sumOf(outfield, beyondOne),
    Math.abs(lead[LINES.length]!),
  ];
}

const unfairness = (lead: Lead): number =>
  faultsOf(lead).reduce((rank, fault) => rank * 4096 + fault, 0);

/** "Even: 34 v 34", or what is uneven. */
export function verdict(sides: Sides, players: readonly Player[]): string {
  const [keepers, sizes, lines, gap] = faultsOf(leadOf(sides, players));
  const [a, b] = [sideTotal(sides.teamA, players), sideTotal(sides.teamB, players)];
  const words = [
    keepers > 0 && 'Uneven keepers',
    sizes > 0 && 'Uneven numbers',
    lines > 0 && 'Uneven lines',
    gap === 0 && 'Even',
    gap <= 2 && 'Close',
  ].find(Boolean);
  return `${words || `${SIDE_NAMES[a > b ? 'teamA' : 'teamB']} is stronger`}: ${a} v ${b}`;
}

/** The one or two players whose crossing over best evens the sides. Empty if none would help. */
export function bestEvener(sides: Sides, players: readonly Player[]): Player[] {
  // Players of one line and rating are interchangeable. The earliest on a side stands for them,
  // so the offer is not simply to take back the move just made when another would do.
  const oneOfEach = (ids: string[]): (Player | null)[] => [
    null,
    ...[...groupedBy(withIds(players, ids), (one) => lineOf(one) + one.rating).values()].map(
      (alike) => alike[0]!,
    ),
  ];
  const lead = leadOf(sides, players);
  // Crossing over changes the gap by an even number, so a gap of one cannot be bettered.
  if (unfairness(lead) <= 1) return [];
  const fromB = oneOfEach(sides.teamB);
  let best = { rank: unfairness(lead) * 4, crossing: [] as Player[] };
  for (const a of oneOfEach(sides.teamA)) {
    const afterA = a ? leadWith(lead, a, -2) : lead;
    for (const b of fromB) {
      const crossing = [a, b].filter((player) => player !== null);
      const rank = unfairness(b ? leadWith(afterA, b, 2) : afterA) * 4 + crossing.length;
      if (rank < best.rank) best = { rank, crossing };
    }
  }
  return best.crossing;
}

/** Sets the sides. A stand-in stays only while their side has no other keeper. */
export function withSides(
  session: TrainingSession,
  sides: Sides,
  players: readonly Player[],
): TrainingSession {
  const standInKeepers = SIDE_KEYS.flatMap((side) =>
    withIds(players, sides[side]).some(keepsGoal)
      ? []
      : (sides[side].find((id) => session.standInKeepers.includes(id)) ?? []),
  );
  return { ...session, teamA: sides.teamA, teamB: sides.teamB, standInKeepers };
}

export function moveAcross(sides: Sides, id: string): Sides {
  const from = sideOf(sides, id);
  const to = otherSide(from);
  return { ...sides, [from]: without(sides[from], id), [to]: [...sides[to], id] };
}

/** Sets who is present. Once split, each latecomer joins the side that needs them. */
export function withAttendance(
  session: TrainingSession,
  present: string[],
  players: readonly Player[],
): TrainingSession {
  if (!isSplit(session)) return { ...session, present };
  const here = new Set(present);
  const sides: Sides = {
    teamA: session.teamA.filter((id) => here.delete(id)),
    teamB: session.teamB.filter((id) => here.delete(id)),
  };
  let lead = leadOf(sides, players);
  for (const latecomer of withIds(players, [...here])) {
    const [toA, toB] = [leadWith(lead, latecomer, 1), leadWith(lead, latecomer, -1)];
    const joinsA = unfairness(toA) <= unfairness(toB);
    sides[joinsA ? 'teamA' : 'teamB'].push(latecomer.id);
    lead = joinsA ? toA : toB;
  }
  return withSides({ ...session, present }, sides, players);
}

export interface LineGroup {
  line: Line;
  players: Player[];
}

/** A side by line, keeper first. Names are alphabetical, so their order gives no rating away. */
export function linesOfSide(
  session: SessionDetails,
  side: SideKey,
  players: readonly Player[],
): LineGroup[] {
  const groups = groupedBy(withIds(players, session[side]).sort(byName), (player) =>
    session.standInKeepers.includes(player.id) ? 'keepers' : lineOf(player),
  );
  return LINES.map((line) => ({ line, players: groups.get(line) ?? [] }));
}
