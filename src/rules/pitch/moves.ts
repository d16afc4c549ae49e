import type { Lineup, Player, Slot, Slots } from '../../types';
import { byId, without } from '../../utils';
import { isAvailable } from '../squad';
import {
  END_OF_BENCH,
  hasPlayed,
  isAway,
  isBenchFull,
  occupantOf,
  placeOf,
  slotIn,
  startersOf,
  unlessEmpty,
  type Place,
} from './lineup';
import { moveInPlay } from './play';
import { startingTicks, withThreeUpTicks, withThreeUpKept } from './threeUp';

const unlisted = <Item>(items: Item[] | undefined, item: Item): Item[] | undefined =>
  unlessEmpty(items && without(items, item));

/** A place that the manager has touched is no guess, and Best fit leaves it alone. */
const touched = (lineup: Lineup, slot: Slot): Lineup => ({
  ...lineup,
  guessed: without(lineup.guessed, slot),
  autoPlaced: unlisted(lineup.autoPlaced, slot),
});

export const acceptGuesses = (lineup: Lineup, slots: readonly Slot[]): Lineup =>
  slots.filter((slot) => lineup.guessed.includes(slot)).reduce(touched, lineup);

/** Sets who is in a place, or with null empties it. Whoever was there is simply overwritten. */
function put(lineup: Lineup, place: Place, id: string | null): Lineup {
  const entering = id === null ? [] : [id];
  switch (place.kind) {
    case 'slot':
      return { ...touched(lineup, place.slot), slots: { ...lineup.slots, [place.slot]: id } };
    case 'bench': {
      const subs = [...lineup.subs];
      subs.splice(place.index, 1, ...entering);
      return { ...lineup, subs };
    }
    case 'unselected':
      return { ...lineup, leftOut: [...lineup.leftOut, ...entering] };
  }
}

/** Moves an outfield starter, and her place with her, to a place that was not in use. */
function movePlace(lineup: Lineup, id: string, from: Place, to: Slot): Lineup {
  if (from.kind !== 'slot' || from.slot === 'GK') return lineup;
  const slots: Slots = { ...lineup.slots, [to]: id };
  delete slots[from.slot];
  return { ...touched(lineup, from.slot), slots };
}

function moveInTeam(lineup: Lineup, id: string, to: Place): Lineup {
  const from = placeOf(lineup, id);
  if (to.kind === 'slot' && !(to.slot in lineup.slots)) return movePlace(lineup, id, from, to.slot);
  const displaced = occupantOf(lineup, to);
  const staysPut = from.kind === 'unselected' && to.kind === 'unselected';
  const noRoom = to.kind === 'bench' && !displaced && from.kind !== 'bench' && isBenchFull(lineup);
  if (staysPut || noRoom) return lineup;
  const freed = { ...lineup, leftOut: without(lineup.leftOut, id) };
  const moved = put(put(freed, to, id), from, displaced);
  const benched = moved.subs.filter(
    (sub) => !lineup.subs.includes(sub) || lineup.benchedByHand?.includes(sub),
  );
  return { ...moved, benchedByHand: unlessEmpty(benched) };
}

/**
 * Moves a player. Anyone already in that place goes to where the player came from. After the
 * throw-in, a move on or off the field is a substitution.
 */
export function movePlayer(lineup: Lineup, id: string, to: Place): Lineup {
  if (occupantOf(lineup, to) === id || isAway(lineup, id)) return lineup;
  const moved = lineup.play ? moveInPlay(lineup, lineup.play, id, to) : moveInTeam(lineup, id, to);
  return moved === lineup ? lineup : withThreeUpKept(lineup, moved);
}

/** Takes a player out of the team and leaves the gap. After the throw-in, only off the field. */
export function withdrawPlayer(lineup: Lineup, id: string): Lineup {
  const place = placeOf(lineup, id);
  if (lineup.play) return place.kind === 'slot' ? movePlayer(lineup, id, END_OF_BENCH) : lineup;
  if (place.kind !== 'unselected') return withThreeUpKept(lineup, put(lineup, place, null));
  // A match that she could not play is not one for which she was passed over.
  return lineup.leftOut.includes(id) ? { ...lineup, leftOut: without(lineup.leftOut, id) } : lineup;
}

/** Withdraws everyone named who is not available. A team that was thrown in is a record, and stays. */
export function withdrawUnavailable(lineup: Lineup, players: readonly Player[]): Lineup {
  if (lineup.play) return lineup;
  const squad = byId(players);
  return [...startersOf(lineup), ...lineup.subs]
    .filter((id) => !squad.has(id) || !isAvailable(squad.get(id)!))
    .reduce(withdrawPlayer, lineup);
}

/** Says whether a player can't make this match. One who has played in it was not away. */
export function withAway(lineup: Lineup, id: string, away: boolean): Lineup {
  if (away === isAway(lineup, id) || hasPlayed(lineup, id)) return lineup;
  if (!away) return { ...lineup, away: unlisted(lineup.away, id) };
  const rest = withdrawPlayer(lineup, id);
  return {
    ...rest,
    subs: without(rest.subs, id),
    leftOut: without(rest.leftOut, id),
    away: [...(lineup.away ?? []), id],
  };
}

/** Leaves no trace of a player. */
export function forgetPlayer(lineup: Lineup, id: string): Lineup {
  const { play, ...rest } = withdrawPlayer(lineup, id);
  const started = slotIn(rest.slots, id);
  const kept = Object.entries(rest.jerseys ?? {}).filter(([wearer]) => wearer !== id);
  return {
    ...withThreeUpTicks(rest, without(startingTicks(rest), id)),
    slots: started ? { ...rest.slots, [started]: null } : rest.slots,
    subs: without(rest.subs, id),
    leftOut: without(rest.leftOut, id),
    away: unlisted(rest.away, id),
    benchedByHand: unlisted(rest.benchedByHand, id),
    captain: rest.captain === id ? undefined : rest.captain,
    jerseys: kept.length > 0 ? Object.fromEntries(kept) : undefined,
    play: play && {
      ...play,
      substitutions: play.substitutions
        .filter(([on]) => on !== id)
        .map(([on, off]) => [on, off === id ? null : off]),
    },
  };
}
