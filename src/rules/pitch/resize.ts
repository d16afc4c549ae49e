import { SLOTS, type Lineup, type Player, type Slot, type Slots } from '../../types';
import { byId, withIds } from '../../utils';
import { fitsPlace, lineOfSlot } from '../positions';
import { byRating } from '../squad';
import { benchLimit, emptySlotsFor, unlessEmpty } from './lineup';
import { placesIn, sizeOf, usualPlaces } from './shapes';
import { withThreeUpKept } from './threeUp';

/** Takes the "?" from anyone who fits her place, now that her positions or the shape have changed. */
export function withGuessesCleared(lineup: Lineup, players: readonly Player[]): Lineup {
  const guessed = lineup.guessed.filter((slot) => {
    const player = byId(players).get(lineup.slots[slot] ?? '');
    return player && !fitsPlace(player, slot, lineup.slots);
  });
  return guessed.length < lineup.guessed.length ? { ...lineup, guessed } : lineup;
}

/** Those who go from a bench that is too long are the last that auto-fill would have named. */
function withBenchOf(lineup: Lineup, most: number, players: readonly Player[]): Lineup {
  const staying = withIds(players, lineup.subs).sort(byRating).slice(0, Math.max(0, most));
  return { ...lineup, subs: lineup.subs.filter((id) => staying.some((sub) => sub.id === id)) };
}

/** How many subs the manager wants. */
const subsWanted = (lineup: Lineup): number =>
  lineup.panelSize === undefined
    ? benchLimit(lineup)
    : Math.max(0, lineup.panelSize - sizeOf(lineup));

/** Sets how many to name, starters included. Any subs over that become not selected. */
export function withPanelSize(
  lineup: Lineup,
  panelSize: number | undefined,
  players: readonly Player[],
): Lineup {
  const sized = { ...lineup, panelSize };
  return lineup.play ? sized : withBenchOf(sized, subsWanted(sized), players);
}

/**
 * The team in the usual shape for a size. Starters whose places go take any new ones, in their own
 * line if they can, and the rest go to the bench.
 */
export function withSize(lineup: Lineup, size: number, players: readonly Player[]): Lineup {
  if (lineup.play || size === sizeOf(lineup)) return lineup;
  const places = usualPlaces(size);
  const slots: Slots = emptySlotsFor(places);
  for (const slot of places) slots[slot] = lineup.slots[slot] ?? null;
  const lost = new Set(
    placesIn(lineup.slots).filter((slot) => lineup.slots[slot] && !places.includes(slot)),
  );
  const opened = places.filter((slot) => !(slot in lineup.slots));
  const suits: ((from: Slot, to: Slot) => boolean)[] = [
    (from, to) => withIds(players, [lineup.slots[from]!]).some((one) => fitsPlace(one, to, slots)),
    (from, to) => lineOfSlot(from) === lineOfSlot(to),
    () => true,
  ];
  for (const suit of suits) {
    for (const to of opened) {
      const from = !slots[to] && [...lost].find((one) => suit(one, to));
      if (!from) continue;
      slots[to] = lineup.slots[from] ?? null;
      lost.delete(from);
    }
  }

  const autoPlaced = SLOTS.filter(
    (slot) => slots[slot] && (opened.includes(slot) || lineup.autoPlaced?.includes(slot)),
  );
  const resized: Lineup = {
    ...lineup,
    slots,
    autoPlaced: unlessEmpty(autoPlaced),
    guessed: places.filter((slot) => autoPlaced.includes(slot) || lineup.guessed.includes(slot)),
  };
  const benched = [...lost].map((slot) => lineup.slots[slot]!);
  // The subs of a larger side must leave room in the panel for its new places.
  const room = size > sizeOf(lineup) ? subsWanted(resized) : benchLimit(resized);
  const { subs } = withBenchOf(resized, room - benched.length, players);
  return withThreeUpKept(
    lineup,
    withGuessesCleared({ ...resized, subs: [...subs, ...benched] }, players),
  );
}
