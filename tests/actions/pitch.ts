import { END_OF_BENCH, isAvailable, startersOf, type Place } from '../../src/rules';
import { SLOTS, STATUSES } from '../../src/types';
import { pick } from '../builders';
import type { Launched } from '../launch';
import type { Choices } from './action';

/** One gesture on the pitch of a match. */
export function pitchAction(
  { appStore, open }: Launched,
  matchId: string,
  random: () => number,
): void {
  const { players, matches } = open();
  const match = matches.find(({ id }) => id === matchId)!;
  const player = pick(players, random);
  const place = pick<Place>(
    [
      { kind: 'slot', slot: pick(SLOTS, random) },
      { kind: 'slot', slot: pick(SLOTS, random) },
      { kind: 'bench', index: Math.floor(random() * 15) },
      END_OF_BENCH,
      { kind: 'unselected' },
    ],
    random,
  );
  const move = () =>
    player && isAvailable(player) && appStore.movePlayer(matchId, player.id, place, 'move');
  const tick = () =>
    startersOf(match).length > 0 &&
    appStore.tickThreeUp(matchId, pick(startersOf(match), random), 'tick');
  pick(
    [
      ...[move, move, move, move, tick, tick, tick],
      () =>
        player &&
        appStore.editPlayers(
          new Map([[player.id, { status: pick(STATUSES, random) }]]),
          'mark',
          matchId,
        ),
      () => appStore.acceptGuess(matchId, pick(SLOTS, random), 'accept'),
      () => appStore.autoFill(matchId),
      () => appStore.autoFill(matchId).offer?.take(),
      () => random() < 0.3 && appStore.clearPitch(matchId),
      () => random() < 0.3 && appStore.copyTeam(matchId, pick(matches, random)),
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
