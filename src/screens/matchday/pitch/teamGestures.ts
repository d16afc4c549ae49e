import { bestFitOffer, playersIn, someNames } from '../../../rules';
import { appStore, type FillMode, type PitchSheet } from '../../../store';
import type { Match } from '../../../types';
import { counted, withIds } from '../../../utils';
import { pitchNow } from './openPitch';
import { fairTurnsWords, movesWords } from './pitchWords';
import { finish } from './playerGestures';

export const openSheet = (sheet: PitchSheet): void => appStore.showOnPitch({ sheet });

export const closeSheet = (): void => appStore.showOnPitch();

export function retrace(way: 'undo' | 'redo'): void {
  const label = appStore[way]();
  finish(label !== null, `${way === 'undo' ? 'Undone' : 'Redone'}: ${label}`);
}

export function fill(matchId: string, mode: FillMode): void {
  const isChanged = appStore.fill(matchId, mode);
  if (mode === 'fair') finish(true, fairTurnsWords(pitchNow(matchId)));
  else finish(true, isChanged ? 'Auto-filled' : 'Nothing more to fill');
}

export function takeBestFit(matchId: string): void {
  const pitch = pitchNow(matchId);
  const moves = bestFitOffer(pitch.match, pitch.players)?.moves ?? [];
  finish(appStore.takeBestFit(matchId), 'Best fit', movesWords(pitch, moves));
}

export function acceptAllGuesses(matchId: string): void {
  const { guessed } = pitchNow(matchId).match;
  const label = `${counted(guessed.length, 'guess', 'guesses')} accepted`;
  finish(appStore.acceptGuesses(matchId, guessed, label), label);
}

export const copyTeam = (matchId: string, from: Match): void =>
  finish(appStore.copyTeam(matchId, from), `Team from the match against ${from.opponent}`);

export const clearPitch = (matchId: string): void =>
  finish(appStore.clearPitch(matchId), 'Pitch cleared');

/** Makes a change, and names those who lost a place or a seat on the bench by it. */
function resize(matchId: string, note: string, change: () => boolean): void {
  const before = pitchNow(matchId);
  const isDone = change();
  const { match, players } = pitchNow(matchId);
  const benched = playersIn(before.field).filter((id) => match.subs.includes(id));
  const dropped = before.match.subs.filter((id) => !match.subs.includes(id));
  const tell = (where: string, ids: string[]): string =>
    ids.length > 0 ? `${where}: ${someNames(withIds(players, ids), players)}. ` : '';
  const detail = match.play ? '' : tell('To the bench', benched) + tell('Not selected', dropped);
  finish(isDone, note, detail.trim() || null);
}

export const setSize = (matchId: string, size: number): void =>
  resize(matchId, `${size} a side`, () => appStore.setSize(matchId, size));

export const setPanelSize = (matchId: string, panelSize: number | undefined): void =>
  resize(matchId, panelSize ? `Naming ${panelSize}` : 'Naming as many as fit', () =>
    appStore.setPanelSize(matchId, panelSize),
  );

export const renumber = (matchId: string): void =>
  finish(appStore.renumber(matchId), 'Renumbered', 'Any sheet already printed may now differ.');

export const throwIn = (matchId: string): void =>
  finish(appStore.throwIn(matchId), 'Starting team recorded', 'Tap a sub, then who comes off.');

export const takeBackThrowIn = (matchId: string): void =>
  finish(appStore.takeBackThrowIn(matchId), 'Throw in taken back', 'This is the starting team.');
