import {
  benchOf,
  canMove,
  END_OF_BENCH,
  fieldOf,
  isAway,
  isNamed,
  playersIn,
  type Place,
} from '../../src/rules';
import { SLOTS, STATUSES } from '../../src/types';
import { pick } from '../builders';
import type { Launched } from '../launch';
import type { Choices } from './action';

export const SIZES = [7, 8, 9, 10, 11, 12, 13, 14, 15];

/** One gesture on the pitch of a match. */
export function pitchAction(
  { appStore, open }: Pick<Launched, 'appStore' | 'open'>,
  matchId: string,
  random: () => number,
): void {
  const { players, matches } = open();
  const match = matches.find(({ id }) => id === matchId);
  const player = pick(players, random);
  if (!match || !player) return;
  const { id } = player;
  const upTo = (most: number) => Math.floor(random() * most);
  const place = pick<Place>(
    [
      { kind: 'slot', slot: pick(SLOTS, random) },
      { kind: 'slot', slot: pick(SLOTS, random) },
      { kind: 'bench', index: upTo(benchOf(match).length) },
      END_OF_BENCH,
      { kind: 'unselected' },
    ],
    random,
  );
  const playing = playersIn(fieldOf(match));
  const move = () => canMove(match, player) && appStore.movePlayers(matchId, [[id, place]], 'move');
  const tick = () =>
    playing.length > 0 && appStore.tickThreeUp(matchId, pick(playing, random), 'tick');
  const rarely = (act: () => unknown) => () => random() < 0.3 && act();
  pick(
    [
      ...[move, move, move, move, move, move, tick, tick, tick],
      () =>
        appStore.editPlayers(new Map([[id, { status: pick(STATUSES, random) }]]), 'mark', matchId),
      () => appStore.acceptGuesses(matchId, pick([match.guessed, ['FB']], random), 'accept'),
      () => appStore.fill(matchId, 'auto'),
      () => appStore.fill(matchId, 'fair'),
      () => appStore.takeBestFit(matchId),
      () => appStore.setSize(matchId, pick(SIZES, random)),
      () => appStore.setPanelSize(matchId, pick([undefined, 15, 20, 24, 30], random)),
      () => appStore.setAway(matchId, id, !isAway(match, id), 'away'),
      () => appStore.setCaptain(matchId, match.captain === id ? undefined : id, 'captain'),
      () => isNamed(match, id) && appStore.setJersey(matchId, id, 1 + upTo(30), 'number'),
      () => appStore.throwIn(matchId),
      () => appStore.takeBackThrowIn(matchId),
      rarely(() => appStore.fixJerseys(matchId)),
      rarely(() => appStore.renumber(matchId)),
      rarely(() => appStore.clearPitch(matchId)),
      rarely(() => appStore.copyTeam(matchId, pick(matches, random))),
      appStore.undo,
      appStore.redo,
    ],
    random,
  )();
}

export const pitchChoices: Choices = (app, random) => {
  const match = pick(app.open().matches, random);
  return [() => match && pitchAction(app, match.id, random)];
};
