import type { Player, SessionDetails, TrainingSession } from '../../types';
import { sumOf, withIds, without } from '../../utils';
import { keepsGoal, lineOf, LINES, type Line } from '../positions';
import { byName } from '../squad';
import { playersMoved, splitSides } from './split';

export type SplitDetails = Pick<SessionDetails, 'sides' | 'standInKeepers'>;

export const sideName = (side: number): string => `Team ${'ABCD'[side]}`;

export const isSplit = ({ sides }: Pick<SessionDetails, 'sides'>): boolean => sides.length > 0;

export const sideTotal = (ids: readonly string[], players: readonly Player[]): number =>
  sumOf(withIds(players, ids), ({ rating }) => rating);

/** A stand-in counts as a keeper, and no longer in their own line. */
export const lineAtTraining = (player: Player, standIns: readonly string[]): Line =>
  standIns.includes(player.id) ? 'keepers' : lineOf(player);

/** A side from the goal out. Within a line it is alphabetical, so the order gives no rating away. */
export function linedOut(
  { sides, standInKeepers }: SplitDetails,
  side: number,
  players: readonly Player[],
): Player[] {
  const rank = (player: Player): number => LINES.indexOf(lineAtTraining(player, standInKeepers));
  return withIds(players, sides[side] ?? []).sort(
    (one, other) => rank(one) - rank(other) || byName(one, other),
  );
}

/**
 * Sets the sides, and with them who is present. A stand-in stands down only when their side has
 * another keeper and every side could have one without them.
 */
export function withSides(
  session: TrainingSession,
  sides: string[][],
  players: readonly Player[],
): TrainingSession {
  const present = sides.flat();
  const real = withIds(players, present)
    .filter(keepsGoal)
    .map(({ id }) => id);
  let standInKeepers = session.standInKeepers.filter(
    (id) => present.includes(id) && !real.includes(id),
  );
  for (const id of standInKeepers) {
    const others = [...real, ...without(standInKeepers, id)];
    const isCovered = sides.some(
      (side) => side.includes(id) && others.some((one) => side.includes(one)),
    );
    if (isCovered && others.length >= sides.length) standInKeepers = without(standInKeepers, id);
  }
  return { ...session, present, sides: present.length > 0 ? sides : [], standInKeepers };
}

export interface Crossing {
  playerId: string;
  to: number;
}

export const afterMoves = (sides: string[][], moves: readonly Crossing[]): string[][] =>
  moves.reduce(
    (sofar, { playerId, to }) =>
      sofar.map((side, at) => [...without(side, playerId), ...(at === to ? [playerId] : [])]),
    sides,
  );

/** Puts a player in a side's goal in place of any other stand-in there. Null leaves it with none. */
export function withStandIn(
  session: TrainingSession,
  side: number,
  playerId: string | null,
  players: readonly Player[],
): TrainingSession {
  const others = session.standInKeepers.filter((id) => !session.sides[side]?.includes(id));
  const standInKeepers = playerId === null ? others : [...others, playerId];
  return withSides({ ...session, standInKeepers }, session.sides, players);
}

/** The session freshly split, or null if no other draw is as fair as the sides that it has. */
export function withNewDraw(
  session: TrainingSession,
  count: number,
  players: readonly Player[],
  random: () => number,
): TrainingSession | null {
  const here = withIds(players, session.present);
  const emptyGoals = Math.max(0, count - here.filter(keepsGoal).length);
  const standInKeepers = session.standInKeepers.slice(0, emptyGoals);
  const sides = splitSides(
    here.map((player) =>
      standInKeepers.includes(player.id) ? { ...player, isKeeper: true } : player,
    ),
    random,
    { count, previous: session.sides },
  );
  const isSame = session.sides.length === count && playersMoved(sides, session.sides) === 0;
  return isSame ? null : { ...session, sides, standInKeepers };
}
