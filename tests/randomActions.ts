import { END_OF_BENCH, isAvailable, isSplit, startersOf, type Place } from '../src/rules';
import { shownSession } from '../src/store/trainingActions';
import { POSITIONS, SCALE, SLOTS, STATUSES } from '../src/types';
import { toggled } from '../src/utils';
import { aTeam, CREST, daysFromNow, nameAt, pick } from './builders';
import type { Launched } from './launch';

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
      () => player && appStore.markOnPitch(matchId, player.id, pick(STATUSES, random), 'mark'),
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

/** One action from anywhere in the app. */
export function anyAction(app: Launched, random: () => number): void {
  const { appStore, state, open } = app;
  if (state().teams.length === 0 || random() < 0.02)
    return void (random() < 0.5
      ? appStore.createSampleTeam()
      : appStore.createTeam(aTeam({ id: `t${random()}` })));
  if (!open() || random() < 0.05) appStore.openTeam(pick(state().teams, random).team.id);
  const { team, players, matches, sessions, reviews } = open();
  const [player, match, session, review] = [
    pick(players, random),
    pick(matches, random),
    pick(sessions, random),
    pick(reviews, random),
  ];
  const shown = shownSession(state(), open(), daysFromNow(0));
  const split = shown && isSplit(shown) ? shown : undefined;
  const fixture = {
    opponent: 'Kilmorna',
    date: daysFromNow(pick([-9, 0, 9], random)),
    competition: '',
    venue: 'away',
  } as const;
  const onPitch = () => match && pitchAction(app, match.id, random);
  pick(
    [
      ...[onPitch, onPitch, onPitch, onPitch, onPitch],
      () => random() < 0.1 && appStore.deleteTeam(team.id),
      () =>
        appStore.editTeam(team.id, { crestUri: pick([CREST, null], random), numbering: 'squad' }),
      () =>
        appStore.addPlayers([
          {
            nameEn: nameAt(players.length),
            nameGa: null,
            number: null,
            positions: [pick(POSITIONS, random)],
          },
        ]),
      () =>
        player &&
        appStore.editPlayer(player.id, {
          status: pick(STATUSES, random),
          rating: pick(SCALE, random),
        }),
      () => player && appStore.editPlayer(player.id, { status: 'out' })?.undo(),
      () => player && appStore.deletePlayer(player.id),
      () => appStore.createMatch(fixture, match),
      () => match && appStore.editMatch(match.id, fixture),
      () => match && random() < 0.3 && appStore.deleteMatch(match.id),
      () => appStore.split(),
      () => player && appStore.setAttendance(toggled(shown?.present ?? [], player.id), 'tick'),
      () => player && appStore.toggleAttendance(player.id, 'tick'),
      () => split && appStore.moveAcross([pick(split.present, random)], 'move'),
      () => split && appStore.nameStandIn(pick(split.present, random), 'stand-in'),
      () => appStore.openSession(session && random() < 0.5 ? session.id : 'new'),
      () => session && random() < 0.3 && appStore.deleteSession(session.id),
      () => appStore.createReview(),
      () =>
        review &&
        player &&
        appStore.setScore(
          review.id,
          player.id,
          pick(review.skills, random),
          pick(SCALE, random),
          'score',
        ),
      () =>
        review &&
        appStore.editReview(review.id, 'Renamed', [
          { name: 'constructor', was: review.skills[0]! },
          { name: 'Pace', was: null },
        ]),
      () =>
        review &&
        (random() < 0.7 ? appStore.markFinal(review.id) : appStore.deleteReview(review.id)),
    ],
    random,
  )();
}
