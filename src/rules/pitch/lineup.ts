import { MOST_NAMED, SLOTS, type Lineup, type Player, type Slot, type Slots } from '../../types';
import { byNumber, isAvailable, panelOf } from '../squad';
import { sizeOf, usualPlaces } from './shapes';

/** Where a player is, or can be put. A bench index past the last sub is the end of the bench. */
export type Place =
  { kind: 'slot'; slot: Slot } | { kind: 'bench'; index: number } | { kind: 'unselected' };

export const END_OF_BENCH: Place = { kind: 'bench', index: MOST_NAMED };

export const emptySlotsFor = (places: readonly Slot[]): Slots =>
  Object.fromEntries(places.map((slot) => [slot, null]));

export const emptyLineup = (size?: number): Lineup => ({
  slots: emptySlotsFor(usualPlaces(size)),
  guessed: [],
  subs: [],
  threeUp: [],
  leftOut: [],
});

/** An optional list is stored only while it holds something. */
export const unlessEmpty = <Item>(items: Item[] | undefined): Item[] | undefined =>
  items?.length ? items : undefined;

export const playersIn = (slots: Slots): string[] =>
  SLOTS.map((slot) => slots[slot]).filter((id) => typeof id === 'string');

export const slotIn = (slots: Slots, id: string): Slot | undefined =>
  SLOTS.find((slot) => slots[slot] === id);

export const isOutfieldIn = (slots: Slots, id: string): boolean =>
  (slotIn(slots, id) ?? 'GK') !== 'GK';

export const startersOf = (lineup: Lineup): string[] => playersIn(lineup.slots);

/** Where a player starts. */
export const slotOf = (lineup: Lineup, id: string): Slot | undefined => slotIn(lineup.slots, id);

/** Who is on the pitch now: the starting team, until the throw-in. */
export const fieldOf = (lineup: Lineup): Slots => lineup.play?.field ?? lineup.slots;

/** Who is named and not on the pitch now. */
export function benchOf(lineup: Lineup): string[] {
  if (!lineup.play) return lineup.subs;
  const playing = playersIn(lineup.play.field);
  return [...lineup.subs, ...startersOf(lineup)].filter((id) => !playing.includes(id));
}

/** Where a player is now. */
export function placeOf(lineup: Lineup, id: string): Place {
  const slot = slotIn(fieldOf(lineup), id);
  if (slot) return { kind: 'slot', slot };
  const index = benchOf(lineup).indexOf(id);
  return index < 0 ? { kind: 'unselected' } : { kind: 'bench', index };
}

export function occupantOf(lineup: Lineup, place: Place): string | null {
  if (place.kind === 'slot') return fieldOf(lineup)[place.slot] ?? null;
  return place.kind === 'bench' ? (benchOf(lineup)[place.index] ?? null) : null;
}

export const isNamed = (lineup: Lineup, id: string): boolean =>
  slotOf(lineup, id) !== undefined || lineup.subs.includes(id);

export const isAway = (lineup: Lineup, id: string): boolean => lineup.away?.includes(id) ?? false;

/** True for one who started or came on in a match that was thrown in. That is a record. */
export const hasPlayed = (lineup: Lineup, id: string): boolean =>
  lineup.play !== undefined &&
  (slotOf(lineup, id) !== undefined || lineup.play.substitutions.some(([on]) => on === id));

/** Available, and able to make this match. */
export const canPlay = (lineup: Lineup, player: Player): boolean =>
  isAvailable(player) && !isAway(lineup, player.id);

/** Whether the manager may move her. One who is in an earlier team may be, whatever befell her since. */
export const canMove = (lineup: Lineup, player: Player): boolean =>
  canPlay(lineup, player) ||
  (lineup.play ? slotIn(lineup.play.field, player.id) !== undefined : isNamed(lineup, player.id));

/** The most subs that a side of this size can have. */
export const benchLimit = (lineup: Lineup): number => MOST_NAMED - sizeOf(lineup);

export const isBenchFull = (lineup: Lineup): boolean => lineup.subs.length >= benchLimit(lineup);

/** Everyone in the panel who is neither in a slot nor on the bench. */
export function restOfSquad(
  lineup: Lineup,
  players: readonly Player[],
): { unselected: Player[]; unavailable: Player[] } {
  const named = new Set([...startersOf(lineup), ...lineup.subs]);
  const rest = panelOf(players)
    .filter(({ id }) => !named.has(id))
    .sort(byNumber);
  return {
    unselected: rest.filter((player) => canPlay(lineup, player)),
    unavailable: rest.filter((player) => !canPlay(lineup, player)),
  };
}
