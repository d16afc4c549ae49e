import type { Lineup, Player, Slot } from '../../types';
import { byId } from '../../utils';
import { placesIn } from '../pitch';
import { fitsPlace } from '../positions';
import { pickable, REASONS } from './picks';

const reasonFor = (player: Player, slot: Slot, { slots }: Lineup): number =>
  REASONS.findIndex((suits) => suits(player, slot, slots));

/** Everyone who could come into a place, those left out by hand too, in auto-fill's order. */
export const candidatesFor = (slot: Slot, lineup: Lineup, players: readonly Player[]): Player[] =>
  pickable({ ...lineup, leftOut: [] }, players)
    .map((player) => ({ player, reason: reasonFor(player, slot, lineup) }))
    .sort((one, other) => one.reason - other.reason)
    .map(({ player }) => player);

/** Somebody comes in. If that is not at the gap itself, a starter has moved across to it. */
export interface HoleFill {
  across: Player | null;
  comingIn: Player;
  at: Slot;
}

/**
 * The best answer to a gap, in one move or two: the fewest players out of position, then the
 * soundest guess, then the highest rated to come in. The keeper is never moved out of goal.
 */
export function bestFillFor(
  gap: Slot,
  lineup: Lineup,
  players: readonly Player[],
): HoleFill | null {
  const { slots } = lineup;
  const spare = pickable(lineup, players);
  const squad = byId(players);
  let best: { fill: HoleFill; cost: number } | null = null;

  for (const at of [gap, ...placesIn(slots).filter((slot) => slots[slot] && slot !== 'GK')]) {
    const across = at === gap ? null : squad.get(slots[at]!);
    if (across === undefined || (across && !fitsPlace(across, gap, slots))) continue;
    const mended = across && !fitsPlace(across, at, slots) ? 1 : 0;
    for (const comingIn of spare) {
      const reason = reasonFor(comingIn, at, lineup);
      // An outfielder in goal costs more than any other guess.
      const guesses = (reason === 0 ? 0 : at === 'GK' ? 2 : 1) - mended;
      const cost = guesses * 100 + reason * 10 - comingIn.rating;
      if (!best || cost < best.cost) best = { fill: { across, comingIn, at }, cost };
    }
  }
  return best?.fill ?? null;
}
