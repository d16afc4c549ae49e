import { BENCH_SIZE, SLOTS, type Lineup, type Player, type Slot } from '../../types';
import { listed, sumOf, withIds } from '../../utils';
import { startersOf } from '../pitch';
import { keepsGoal, POSITION_FACTS, positionOf, preferredPositions, prefers } from '../positions';
import { byNumber, byRating, isAvailable } from '../squad';

type Picks = Map<Slot, Player>;
type Suits = (player: Player, slot: Slot) => boolean;

const playsThatLine: Suits = (player, slot) =>
  player.positions.some(
    (position) => POSITION_FACTS[position].line === POSITION_FACTS[positionOf(slot)].line,
  );

/** Nobody wants the sub keeper at midfield. */
const playsOutfield: Suits = (player) =>
  !keepsGoal(player) || player.positions.some((position) => position !== 'GK');

/** From the best reason to pick a player for a slot to the worst. */
const RULES: Suits[] = [prefers, playsThatLine, playsOutfield, () => true];

const emptySlots = (lineup: Lineup): Slot[] => SLOTS.filter((slot) => !lineup.slots[slot]);

/** Who may be picked, highest rated first. */
function pickable(lineup: Lineup, players: readonly Player[]): Player[] {
  const passedOver = new Set([...startersOf(lineup), ...lineup.leftOut]);
  return players
    .filter((player) => isAvailable(player) && !passedOver.has(player.id))
    .sort(byRating);
}

/** New subs are the highest rated, but listed so that their order gives no rating away. */
function benchFrom(subs: string[], spare: Set<Player>): string[] {
  const joining = [...spare]
    .filter(({ id }) => !subs.includes(id))
    .slice(0, BENCH_SIZE - subs.length)
    .sort(
      (one, other) => Number(keepsGoal(other)) - Number(keepsGoal(one)) || byNumber(one, other),
    );
  return [...subs, ...joining.map(({ id }) => id)];
}

/** Runs each rule over all the slots that are still empty, then fills the bench. */
function complete(lineup: Lineup, pool: Player[], picks: Picks): Lineup {
  const spare = new Set(pool);
  picks.forEach((player) => spare.delete(player));
  const open = emptySlots(lineup);
  for (const suits of RULES) {
    for (const slot of open) {
      const player = !picks.has(slot) && pool.find((one) => spare.has(one) && suits(one, slot));
      if (!player) continue;
      picks.set(slot, player);
      spare.delete(player);
    }
  }
  const slots = { ...lineup.slots };
  picks.forEach((player, slot) => (slots[slot] = player.id));
  const guessed = SLOTS.filter((slot) => {
    const player = picks.get(slot);
    return player ? !prefers(player, slot) : lineup.guessed.includes(slot);
  });
  const starting = new Set(Object.values(slots));
  const subs = benchFrom(
    lineup.subs.filter((id) => !starting.has(id)),
    spare,
  );
  return { ...lineup, slots, guessed, subs };
}

/** Fills the empty slots and the bench by the plain rules. It never moves a starter. */
export const autoFill = (lineup: Lineup, players: readonly Player[]): Lineup =>
  complete(lineup, pickable(lineup, players), new Map());

/**
 * Fills the same slots with the fewest guesses, and the highest ratings in their own positions.
 * Players are seated best first, each shuffling earlier ones among their own positions to make
 * room. The sets of players that can be seated together form a matroid, so that order is optimal.
 */
export function bestFit(lineup: Lineup, players: readonly Player[]): Lineup {
  const pool = pickable(lineup, players);
  const open = emptySlots(lineup);
  const picks: Picks = new Map();

  const seat = (player: Player, tried: Set<Slot>): boolean => {
    // Goal comes first, since it is the worst place for a guess.
    const wishes = [...(keepsGoal(player) ? ['GK'] : []), ...player.positions].flatMap((position) =>
      open.filter((slot) => positionOf(slot) === position),
    );
    const slot =
      wishes.find((wish) => !picks.has(wish)) ??
      wishes.find((wish) => !tried.has(wish) && seat(picks.get(wish)!, tried.add(wish)));
    if (slot) picks.set(slot, player);
    return slot !== undefined;
  };

  for (const player of pool) if (picks.size < open.length) seat(player, new Set());
  return complete(lineup, pool, picks);
}

export interface BetterFit {
  lineup: Lineup;
  fewerGuesses: number;
}

/** The best fit for a lineup, if it beats what auto-fill made of it. */
export function betterFit(
  before: Lineup,
  filled: Lineup,
  players: readonly Player[],
): BetterFit | null {
  const lineup = bestFit(before, players);
  const inPosition = ({ slots, guessed }: Lineup): number => {
    const ids = SLOTS.flatMap((slot) => (guessed.includes(slot) ? [] : (slots[slot] ?? [])));
    return sumOf(withIds(players, ids), ({ rating }) => rating);
  };
  const fewerGuesses = filled.guessed.length - lineup.guessed.length;
  return fewerGuesses > 0 || inPosition(lineup) > inPosition(filled)
    ? { lineup, fewerGuesses }
    : null;
}

/** Everyone who could come into a slot, in the order that auto-fill would choose them. */
export function candidatesFor(slot: Slot, lineup: Lineup, players: readonly Player[]): Player[] {
  const rank = (player: Player): number => RULES.findIndex((suits) => suits(player, slot));
  return pickable({ ...lineup, leftOut: [] }, players).sort(
    (one, other) => rank(one) - rank(other),
  );
}

/** "Usually plays wing back". The side is named only where it is all that differs from the slot. */
export function usualPlace(player: Player, slot?: Slot): string {
  const here = slot && !prefers(player, slot) ? POSITION_FACTS[positionOf(slot)].role : null;
  const roles = preferredPositions(player).map((position) => {
    const { role, en } = POSITION_FACTS[position];
    return role === here ? en.toLowerCase() : role;
  });
  return roles.length === 0
    ? 'Has no preferred position'
    : `Usually plays ${listed([...new Set(roles)].slice(0, 2), 'or')}`;
}
