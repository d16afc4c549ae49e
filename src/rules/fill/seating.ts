import { FULL_SIDE, type Player, type Slot, type Slots } from '../../types';
import { lineOfSlot, placesThatFit, POSITION_FACTS, positionOf } from '../positions';
import { bestAssignment } from './assignment';
import type { Picks } from './picks';

/**
 * Turns aims, most important first and each with the most that one place can score in it, into
 * weights under which no gain in later aims makes up for a loss in an earlier one.
 */
export function weightsFor<Aim extends string>(aims: Record<Aim, number>): Record<Aim, number> {
  const weights = { ...aims };
  let weight = 1;
  for (const aim of (Object.keys(aims) as Aim[]).reverse()) {
    weights[aim] = weight;
    weight *= aims[aim] * FULL_SIDE + 1;
  }
  return weights;
}

/** How a player suits a place: 1 or 0 for each. */
export type Merit = (slot: Slot, fits: number, inLine: number) => number;

/** A first-choice position settles ties, and then the order of the places, so that gaps come last. */
const LAST_AIMS = weightsFor({ merit: 1, firstChoice: 1, earlyPlace: FULL_SIDE - 1 });

/** Fills as many of the places as the pool can, for the greatest total merit. */
export function seat(
  places: readonly Slot[],
  pool: readonly Player[],
  slots: Slots,
  meritOf: (player: Player) => Merit,
): Picks {
  const lines = places.map(lineOfSlot);
  const positions = places.map(positionOf);
  const byPlayer = pool.map((player) => {
    const merit = meritOf(player);
    const fitting = placesThatFit(player, slots);
    const ownLines = player.positions.map((position) => POSITION_FACTS[position].line);
    return places.map(
      (slot, at) =>
        LAST_AIMS.merit * merit(slot, +fitting.includes(slot), +ownLines.includes(lines[at]!)) +
        LAST_AIMS.firstChoice * +(player.positions[0] === positions[at]) +
        (FULL_SIDE - 1 - at),
    );
  });
  if (pool.length < places.length)
    return new Map(bestAssignment(byPlayer).map((place, at) => [places[place]!, pool[at]!]));
  const byPlace = places.map((_, at) => byPlayer.map((merits) => merits[at]!));
  return new Map(bestAssignment(byPlace).map((player, at) => [places[at]!, pool[player]!]));
}
