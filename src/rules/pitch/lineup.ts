import { BENCH_SIZE, SLOTS, type Lineup, type Match, type Player, type Slot } from '../../types';
import { byId, toggled, without } from '../../utils';
import { byNumber, isAvailable } from '../squad';
import { usualPlaces } from './shapes';

/** Where a player is, or can be put. A bench index past the last sub is the end of the bench. */
export type Place =
  { kind: 'slot'; slot: Slot } | { kind: 'bench'; index: number } | { kind: 'unselected' };

export const END_OF_BENCH: Place = { kind: 'bench', index: BENCH_SIZE };

export function emptyLineup(size?: number): Lineup {
  const slots = Object.fromEntries(usualPlaces(size).map((slot) => [slot, null]));
  return { slots, guessed: [], subs: [], threeUp: [], leftOut: [] };
}

export const startersOf = (lineup: Lineup): string[] =>
  SLOTS.flatMap((slot) => lineup.slots[slot] ?? []);

export const slotOf = (lineup: Lineup, id: string): Slot | undefined =>
  SLOTS.find((slot) => lineup.slots[slot] === id);

export function placeOf(lineup: Lineup, id: string): Place {
  const slot = slotOf(lineup, id);
  if (slot) return { kind: 'slot', slot };
  const index = lineup.subs.indexOf(id);
  return index < 0 ? { kind: 'unselected' } : { kind: 'bench', index };
}

export const isNamed = (lineup: Lineup, id: string): boolean =>
  placeOf(lineup, id).kind !== 'unselected';

export const startsOutfield = (lineup: Lineup, id: string): boolean =>
  (slotOf(lineup, id) ?? 'GK') !== 'GK';

/** Everyone who is neither in a slot nor on the bench. */
export function restOfSquad(
  lineup: Lineup,
  players: readonly Player[],
): { unselected: Player[]; unavailable: Player[] } {
  const named = new Set([...startersOf(lineup), ...lineup.subs]);
  const rest = players.filter(({ id }) => !named.has(id)).sort(byNumber);
  return {
    unselected: rest.filter(isAvailable),
    unavailable: rest.filter((player) => !isAvailable(player)),
  };
}

export const threeUpTicks = (lineup: Lineup): string[] => lineup.threeUpDraft ?? lineup.threeUp;

/** `threeUp` holds three or none, so one or two ticks are kept apart from it. */
export const withThreeUpTicks = (lineup: Lineup, ticked: string[]): Lineup => ({
  ...lineup,
  threeUp: ticked.length === 3 ? ticked : [],
  threeUpDraft: ticked.length === 1 || ticked.length === 2 ? ticked : undefined,
});

const withValidThreeUp = (lineup: Lineup): Lineup =>
  withThreeUpTicks(
    lineup,
    threeUpTicks(lineup).filter((id) => startsOutfield(lineup, id)),
  );

/** Sets who is in a place, or with null empties it. Whoever was there is simply overwritten. */
function put(lineup: Lineup, place: Place, id: string | null): Lineup {
  const entering = id === null ? [] : [id];
  switch (place.kind) {
    case 'slot':
      return {
        ...lineup,
        slots: { ...lineup.slots, [place.slot]: id },
        guessed: without(lineup.guessed, place.slot),
      };
    case 'bench': {
      const subs = [...lineup.subs];
      subs.splice(place.index, 1, ...entering);
      return { ...lineup, subs };
    }
    case 'unselected':
      return { ...lineup, leftOut: [...lineup.leftOut, ...entering] };
  }
}

function occupantOf(lineup: Lineup, place: Place): string | null {
  if (place.kind === 'slot') return lineup.slots[place.slot] ?? null;
  return place.kind === 'bench' ? (lineup.subs[place.index] ?? null) : null;
}

/** Moves a player. Anyone already in that place goes to where the player came from. */
export function movePlayer(lineup: Lineup, id: string, to: Place): Lineup {
  const from = placeOf(lineup, id);
  const displaced = occupantOf(lineup, to);
  const staysPut = displaced === id || (from.kind === 'unselected' && to.kind === 'unselected');
  const noRoom =
    to.kind === 'bench' && !displaced && from.kind !== 'bench' && lineup.subs.length >= BENCH_SIZE;
  if (staysPut || noRoom) return lineup;
  const freed = { ...lineup, leftOut: without(lineup.leftOut, id) };
  return withValidThreeUp(put(put(freed, to, id), from, displaced));
}

/** Takes a player out of the slots, the bench and three-up, and leaves the gap. */
export const withdrawPlayer = (lineup: Lineup, id: string): Lineup =>
  isNamed(lineup, id) ? withValidThreeUp(put(lineup, placeOf(lineup, id), null)) : lineup;

/** Leaves no trace of a deleted player. */
export function forgetPlayer(lineup: Lineup, id: string): Lineup {
  const rest = withdrawPlayer(lineup, id);
  return rest.leftOut.includes(id) ? { ...rest, leftOut: without(rest.leftOut, id) } : rest;
}

export function withdrawUnavailable(lineup: Lineup, players: readonly Player[]): Lineup {
  const squad = byId(players);
  return [...startersOf(lineup), ...lineup.subs]
    .filter((id) => squad.get(id)?.status !== 'available')
    .reduce(withdrawPlayer, lineup);
}

export const acceptGuess = (lineup: Lineup, slot: Slot): Lineup =>
  lineup.guessed.includes(slot) ? { ...lineup, guessed: without(lineup.guessed, slot) } : lineup;

/** An earlier team for a new match, with gaps where players are no longer available. */
export const carryOver = (earlier: Lineup, players: readonly Player[]): Lineup => {
  const { slots, guessed, subs, threeUp } = earlier;
  return withdrawUnavailable({ slots, guessed, subs, threeUp, leftOut: [] }, players);
};

/** The latest match up to a day that has a team named. */
export const lastTeamNamed = (matches: readonly Match[], day: string): Match | undefined =>
  matches.reduce<Match | undefined>(
    (latest, match) =>
      match.date <= day &&
      match.date >= (latest?.date ?? '') &&
      SLOTS.some((slot) => match.slots[slot])
        ? match
        : latest,
    undefined,
  );

/** The three-up ticks after a tap on a player, or why the tap is refused. */
export function tickThreeUp(
  lineup: Lineup,
  ticked: readonly string[],
  id: string,
): { ticked: string[] } | { refused: string } {
  if (!startsOutfield(lineup, id)) return { refused: 'Only outfield starters can stay up' };
  const next = toggled(ticked, id);
  return next.length > 3
    ? { refused: 'Only three can stay up. Untick one first.' }
    : { ticked: next };
}
