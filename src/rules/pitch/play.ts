import type { Lineup, Play, Slot } from '../../types';
import { without } from '../../utils';
import {
  hasPlayed,
  isBenchFull,
  isNamed,
  occupantOf,
  playersIn,
  slotIn,
  startersOf,
  unlessEmpty,
  type Place,
} from './lineup';
import { startingTicks } from './threeUp';

/** Records the starting team. From here on, a move changes only who is on the field. */
export const throwIn = (lineup: Lineup): Lineup =>
  lineup.play || startersOf(lineup).length === 0
    ? lineup
    : {
        ...lineup,
        guessed: [],
        autoPlaced: undefined,
        benchedByHand: undefined,
        play: { field: lineup.slots, substitutions: [], up: unlessEmpty(startingTicks(lineup)) },
      };

/** Those who have left the field with nobody yet listed as on for them. */
function unreplaced(lineup: Lineup, { field, substitutions }: Play): string[] {
  const spells = [...startersOf(lineup), ...substitutions.map(([on]) => on)];
  for (const id of [...substitutions.map(([, off]) => off), ...playersIn(field)]) {
    const at = id === null ? -1 : spells.indexOf(id);
    if (at >= 0) spells.splice(at, 1);
  }
  return spells;
}

/** Names a late arrival. Null if there is no room for her. */
function withSub(lineup: Lineup, id: string): Lineup | null {
  if (isNamed(lineup, id)) return lineup;
  if (isBenchFull(lineup)) return null;
  return { ...lineup, subs: [...lineup.subs, id], leftOut: without(lineup.leftOut, id) };
}

function bringOn(lineup: Lineup, play: Play, id: string, slot: Slot): Lineup {
  const named = withSub(lineup, id);
  if (!named) return lineup;
  const waiting = unreplaced(lineup, play);
  const off =
    play.field[slot] ?? waiting.find((one) => one === lineup.slots[slot]) ?? waiting.at(-1) ?? null;
  // One who went off and was never replaced is only going back on.
  const substitutions: Play['substitutions'] = waiting.includes(id)
    ? play.substitutions
    : [...play.substitutions, [id, off]];
  return { ...named, play: { ...play, field: { ...play.field, [slot]: id }, substitutions } };
}

/** A move after the throw-in: a switch of places, a substitution, or a change to the bench. */
export function moveInPlay(lineup: Lineup, play: Play, id: string, to: Place): Lineup {
  const from = slotIn(play.field, id);
  const displaced = occupantOf(lineup, to);
  const withField = (changes: Play['field']): Lineup => ({
    ...lineup,
    play: { ...play, field: { ...play.field, ...changes } },
  });
  switch (to.kind) {
    case 'slot':
      if (!(to.slot in play.field)) return lineup;
      return from
        ? withField({ [from]: displaced, [to.slot]: id })
        : bringOn(lineup, play, id, to.slot);
    case 'bench':
      if (!from) return withSub(lineup, id) ?? lineup;
      return displaced ? bringOn(lineup, play, displaced, from) : withField({ [from]: null });
    case 'unselected':
      return hasPlayed(lineup, id) || !isNamed(lineup, id)
        ? lineup
        : { ...lineup, subs: without(lineup.subs, id), leftOut: [...lineup.leftOut, id] };
  }
}
