import { END_OF_BENCH, isAvailable, isSplit, startersOf, type Place } from '../src/rules';
import { shownSession } from '../src/store/trainingActions';
import { POSITIONS, SCALE, SLOTS, STATUSES } from '../src/types';
import { toggled } from '../src/utils';
import { aTeam, CREST, daysFromNow, nameAt, pick } from './builders';
import type { Launched } from './launch';

/** One gesture on the pitch of a match. */
export function pitchAction({ club, open }: Launched, matchId: string, random: () => number): void {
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
    player && isAvailable(player) && club.movePlayer(matchId, player.id, place, 'move');
  const tick = () =>
    startersOf(match).length > 0 &&
    club.tickThreeUp(matchId, pick(startersOf(match), random), 'tick');
  pick(
    [
      ...[move, move, move, move, tick, tick, tick],
      () => player && club.markOnPitch(matchId, player.id, pick(STATUSES, random), 'mark'),
      () => club.acceptGuess(matchId, pick(SLOTS, random), 'accept'),
      () => club.autoFill(matchId),
      () => club.autoFill(matchId).offer?.take(),
      () => random() < 0.3 && club.clearPitch(matchId),
      () => random() < 0.3 && club.copyTeam(matchId, pick(matches, random)),
      club.undo,
      club.redo,
    ],
    random,
  )();
}

/** One action from anywhere in the app. */
export function anyAction(app: Launched, random: () => number): void {
  const { club, state, open } = app;
  if (state().teams.length === 0 || random() < 0.02)
    return void (random() < 0.5
      ? club.createSampleTeam()
      : club.createTeam(aTeam({ id: `t${random()}` })));
  if (!open() || random() < 0.05) club.openTeam(pick(state().teams, random).team.id);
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
      () => random() < 0.1 && club.deleteTeam(team.id),
      () => club.editTeam(team.id, { crestUri: pick([CREST, null], random), numbering: 'squad' }),
      () =>
        club.addPlayers([
          {
            nameEn: nameAt(players.length),
            nameGa: null,
            number: null,
            positions: [pick(POSITIONS, random)],
          },
        ]),
      () =>
        player &&
        club.editPlayer(player.id, { status: pick(STATUSES, random), rating: pick(SCALE, random) }),
      () => player && club.editPlayer(player.id, { status: 'out' })?.undo(),
      () => player && club.deletePlayer(player.id),
      () => club.createMatch(fixture, match),
      () => match && club.editMatch(match.id, fixture),
      () => match && random() < 0.3 && club.deleteMatch(match.id),
      () => club.split(),
      () => player && club.setAttendance(toggled(shown?.present ?? [], player.id), 'tick'),
      () => player && club.toggleAttendance(player.id, 'tick'),
      () => split && club.moveAcross([pick(split.present, random)], 'move'),
      () => split && club.nameStandIn(pick(split.present, random), 'stand-in'),
      () => club.openSession(session && random() < 0.5 ? session.id : 'new'),
      () => session && random() < 0.3 && club.deleteSession(session.id),
      () => club.createReview(),
      () =>
        review &&
        player &&
        club.setScore(
          review.id,
          player.id,
          pick(review.skills, random),
          pick(SCALE, random),
          'score',
        ),
      () =>
        review &&
        club.editReview(review.id, 'Renamed', [
          { name: 'constructor', was: review.skills[0]! },
          { name: 'Pace', was: null },
        ]),
      () => review && (random() < 0.7 ? club.markFinal(review.id) : club.deleteReview(review.id)),
    ],
    random,
  )();
}
