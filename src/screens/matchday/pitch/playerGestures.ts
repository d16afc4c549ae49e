import {
  benchLimit,
  canMove,
  END_OF_BENCH,
  isBenchFull,
  isNamed,
  placeOf,
  slotIn,
  type HoleFill,
  type Place,
} from '../../../rules';
import { appStore, type PitchState } from '../../../store';
import type { Player, Slot, Status } from '../../../types';
import { pitchNow, type OpenPitch } from './openPitch';
import { alsoDroppedWords, holeFillWords, placeWords, substitutionWords } from './pitchWords';

const { showOnPitch } = appStore;

const shown = (): PitchState => appStore.store.getState().pitch;

/** Ends any selection, and says what was done if anything was. */
export const finish = (isDone: boolean, note: string, detail: string | null = null): void =>
  showOnPitch(isDone ? { note, detail } : {});

function move({ match }: OpenPitch, moves: [Player, Place][], label: string): void {
  const byPlayerId = moves.map(([{ id }, to]): [string, Place] => [id, to]);
  const isDone = appStore.movePlayers(match.id, byPlayerId, label);
  const after = pitchNow(match.id);
  const made = after.match.play?.substitutions[match.play?.substitutions.length ?? 0];
  if (made) finish(isDone, substitutionWords(after, made), label);
  else finish(isDone, label);
}

/** Says why a player cannot be named, and keeps her selected. */
const refuseFullBench = ({ match }: OpenPitch, { id }: Player): void =>
  showOnPitch({
    playerId: id,
    detail: `The bench is full at ${benchLimit(match)}. ${
      match.play ? 'Leave out a sub first.' : 'Tap a sub to swap.'
    }`,
  });

/** After the throw-in a late arrival joins the subs as she comes on, so she too needs room. */
const hasNoRoom = ({ match }: OpenPitch, { id }: Player): boolean =>
  match.play !== undefined && !isNamed(match, id) && isBenchFull(match);

function intoSlot(pitch: OpenPitch, player: Player, slot: Slot): void {
  if (hasNoRoom(pitch, player)) return refuseFullBench(pitch, player);
  move(pitch, [[player, { kind: 'slot', slot }]], `${pitch.name(player)} to ${placeWords(slot)}`);
}

/** Whether two players have places to exchange. After the throw-in, one must be on the field. */
const canSwap = ({ match, field }: OpenPitch, pair: Player[]): boolean =>
  pair.every((player) => canMove(match, player)) &&
  pair.some(({ id }) => (match.play ? slotIn(field, id) : isNamed(match, id)));

function swap(pitch: OpenPitch, first: Player, second: Player): void {
  const { match, field } = pitch;
  // Whoever has a place of her own is the one whose place is taken.
  const hasPlace = match.play ? slotIn(field, second.id) : isNamed(match, second.id);
  const [mover, other] = hasPlace ? [first, second] : [second, first];
  if (hasNoRoom(pitch, mover)) return refuseFullBench(pitch, mover);
  const verb = match.play && !slotIn(field, mover.id) ? 'on for' : 'swapped with';
  const label = `${pitch.name(mover)} ${verb} ${pitch.name(other)}`;
  move(pitch, [[mover, placeOf(match, other.id)]], label);
}

/** The first tap selects, and the second moves. A second tap on a guess accepts it. */
export function tapPlayer(matchId: string, playerId: string): void {
  const pitch = pitchNow(matchId);
  const [tapped, selected] = [pitch.player(playerId), pitch.player(shown().playerId)];
  const { slot } = shown();
  if (!tapped) return;
  if (tapped === selected) {
    const standing = slotIn(pitch.field, playerId);
    const label = `${pitch.name(tapped)} accepted`;
    finish(appStore.acceptGuesses(matchId, standing ? [standing] : [], label), label);
  } else if (slot && canMove(pitch.match, tapped)) intoSlot(pitch, tapped, slot);
  else if (selected && canSwap(pitch, [selected, tapped])) swap(pitch, selected, tapped);
  else showOnPitch({ playerId });
}

export function tapSlot(matchId: string, slot: Slot): void {
  const pitch = pitchNow(matchId);
  const [occupant, selected] = [pitch.field[slot], pitch.player(shown().playerId)];
  if (occupant) tapPlayer(matchId, occupant);
  else if (selected && canMove(pitch.match, selected)) intoSlot(pitch, selected, slot);
  else showOnPitch(slot === shown().slot || occupant === undefined ? {} : { slot });
}

export function fillHole(matchId: string, gap: Slot, fill: HoleFill): void {
  const pitch = pitchNow(matchId);
  const moves: [Player, Place][] = [[fill.comingIn, { kind: 'slot', slot: fill.at }]];
  if (fill.across) moves.unshift([fill.across, { kind: 'slot', slot: gap }]);
  move(pitch, moves, holeFillWords(pitch, gap, fill));
}

/** Makes a gesture of something that is done to the selected player. */
const toSelected =
  <Rest extends unknown[]>(act: (pitch: OpenPitch, player: Player, ...rest: Rest) => void) =>
  (matchId: string, ...rest: Rest): void => {
    const pitch = pitchNow(matchId);
    const player = pitch.player(shown().playerId);
    if (player) act(pitch, player, ...rest);
  };

export const toBench = toSelected((pitch, player) => {
  const { match } = pitch;
  const needsRoom = match.play ? !isNamed(match, player.id) : !match.subs.includes(player.id);
  if (needsRoom && isBenchFull(match)) refuseFullBench(pitch, player);
  else move(pitch, [[player, END_OF_BENCH]], `${pitch.name(player)} to the bench`);
});

export function tapSpareSeat(matchId: string): void {
  if (shown().playerId) toBench(matchId);
  else showOnPitch({ note: 'Tap a player first, then the bench.' });
}

export const leaveOut = toSelected((pitch, player) =>
  move(pitch, [[player, { kind: 'unselected' }]], `${pitch.name(player)} left out`),
);

export const markStatus = toSelected(({ match, field, name }, player, status: Status) => {
  const note = `${name(player)} marked ${status}`;
  const edit = appStore.editPlayers(new Map([[player.id, { status }]]), note, match.id);
  if (!edit) return;
  const detail = alsoDroppedWords(edit.dropped.filter(({ id }) => id !== match.id));
  // The gap is selected at once, so the replacement is one more tap.
  const slot = status === 'available' ? null : (slotIn(field, player.id) ?? null);
  showOnPitch({ note, detail, slot });
});

/** Several are often marked in a row, so the gap is not selected: the next tap would fill it. */
export const markAway = toSelected(({ match, name }, player, isAway: boolean) => {
  const label = `${name(player)} ${isAway ? 'is away for' : 'can make'} this match`;
  finish(appStore.setAway(match.id, player.id, isAway, label), label);
});

export const toggleCaptain = toSelected(({ match, name }, player) => {
  const wasCaptain = match.captain === player.id;
  const label = `${name(player)} is ${wasCaptain ? 'no longer ' : ''}captain`;
  appStore.setCaptain(match.id, wasCaptain ? undefined : player.id, label);
});

export const setJersey = toSelected((pitch, player, number: number) => {
  const { id } = pitch.match;
  const wearer = pitch.players.find((one) => one !== player && pitch.numberOf(one.id) === number);
  const label = `${pitch.name(player)} wears ${number}`;
  const isDone = appStore.setJersey(id, player.id, number, label);
  const taken = wearer && pitchNow(id).numberOf(wearer.id);
  finish(isDone, label, wearer && taken ? `${pitch.name(wearer)} takes ${taken}.` : null);
});
