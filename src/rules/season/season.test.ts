import * as fc from 'fast-check';
import { anyAction } from '../../../tests/actions';
import { aDocument, aMatch, aTeam, daysFromNow, exactSquad, seeded } from '../../../tests/builders';
import { launchWith } from '../../../tests/launch';
import { aSession } from '../../../tests/sessionBuilders';
import type { Match, TeamDocument } from '../../types';
import { autoFill, emptyLineup, seasonCounts, seasonOn, seasonsOf, turnsBefore } from '..';

jest.useFakeTimers();

const players = exactSquad(18);
const today = daysFromNow(0);

/** Counts one player's season the long way. */
function recount({ team, matches, sessions }: TeamDocument, id: string) {
  const { from, until } = seasonOn(team, today);
  const isThisSeason = (date: string) => date >= (from ?? '') && date < (until ?? '9999');
  const counts = { started: 0, cameOn: 0, unused: 0, away: 0, trained: 0 };
  for (const match of matches) {
    if (!isThisSeason(match.date) || (match.date > today && !match.play)) continue;
    if (Object.values(match.slots).includes(id)) counts.started++;
    else if (match.play?.substitutions.some(([on]) => on === id)) counts.cameOn++;
    else if (match.away?.includes(id)) counts.away++;
    else if (match.subs.includes(id)) counts.unused++;
  }
  for (const { date, present } of sessions)
    if (isThisSeason(date) && date <= today && present.includes(id)) counts.trained++;
  return counts;
}

test('the counts match a plain recount after any run of actions, undo included', async () => {
  let starts = 0;
  await fc.assert(
    fc.asyncProperty(fc.nat(), async (seed) => {
      const random = seeded(seed);
      const matches = [-9, 0].map((days) =>
        aMatch({ id: `on${days}`, date: daysFromNow(days), ...autoFill(emptyLineup(), players) }),
      );
      const app = await launchWith(aDocument({ players, matches }));
      for (let step = 0; step < 60; step++) {
        anyAction(app, random);
        for (const document of app.state().teams) {
          const { byPlayer } = seasonCounts(document, seasonOn(document.team, today), today);
          expect([...byPlayer]).toEqual(
            document.players.map(({ id }) => [id, recount(document, id)]),
          );
          starts += byPlayer.get('p0')?.started ?? 0;
        }
      }
    }),
    { numRuns: 15 },
  );
  expect(starts).toBeGreaterThan(0);
});

test('a new season starts the counts again, and the earlier ones can still be read', () => {
  const named = autoFill(emptyLineup(), players);
  const document = aDocument({
    team: aTeam({ seasonStarts: [daysFromNow(-5)] }),
    players,
    matches: [-9, -8, -5, 2].map((days) =>
      aMatch({ id: `on${days}`, date: daysFromNow(days), ...named }),
    ),
    sessions: [
      aSession([['p0'], ['p1']]),
      aSession([['p1'], ['p2']], { id: 'earlier', date: daysFromNow(-1) }),
    ],
  });
  const [last, now] = seasonsOf(document.team).map((season) =>
    seasonCounts(document, season, today),
  );
  expect([last!.matches, last!.trainingsHeld, last!.byPlayer.get('p0')!.started]).toEqual([
    2, 0, 2,
  ]);
  expect([now!.matches, now!.trainingsHeld]).toEqual([1, 2]);
  expect(now!.byPlayer.get('p0')).toMatchObject({ started: 1, trained: 1 });
  expect(now!.byPlayer.get('p17')).toMatchObject({ started: 0, unused: 1 });
});

test("a share counts this season's earlier matches, and being away changes nothing", () => {
  const game = (id: string, days: number, keeper: string, rest: Partial<Match>) =>
    aMatch({ id, date: daysFromNow(days), slots: { ...emptyLineup().slots, GK: keeper }, ...rest });
  const matches = [
    game('later', 0, 'p3', { time: '14:00' }),
    game('open', 0, 'p3', { time: '12:00' }),
    game('last season', -30, 'p1', { subs: ['p0'] }),
    game('last week', -7, 'p0', { subs: ['p1'], away: ['p2'] }),
    game('this morning', 0, 'p2', { time: '10:00', subs: ['p1'], leftOut: ['p0'] }),
  ];
  const document = aDocument({ team: aTeam({ seasonStarts: [daysFromNow(-20)] }), matches });
  const turns = turnsBefore(matches[1]!, document);
  expect(turns.shares).toEqual({ p0: 0.5, p1: 0, p2: 1 });
  expect(turns.lastGame?.id).toBe('this morning');

  const corrected = matches.with(3, game('last week', -7, 'p1', {}));
  expect(turnsBefore(matches[1]!, { ...document, matches: corrected }).shares).toEqual({
    p0: 0,
    p1: 0.5,
    p2: 1,
  });
});
