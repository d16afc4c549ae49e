import * as fc from 'fast-check';
import { aPlayer, randomSquad, seeded, TEAM_ID } from '../../../tests/builders';
import type { Sides, TrainingSession } from '../../types';
import {
  bestEvener,
  linesOfSide,
  moveAcross,
  splitSides,
  verdict,
  withAttendance,
  withSides,
} from '..';

const aSession = (sides: Sides, standInKeepers: string[] = []): TrainingSession => ({
  id: 'session1',
  teamId: TEAM_ID,
  date: '2026-06-14',
  present: [...sides.teamA, ...sides.teamB],
  ...sides,
  standInKeepers,
});

const rated = (...ratings: number[]) => ratings.map((rating, at) => aPlayer(at, { rating }));

test('the verdict is plain', () => {
  const players = rated(5, 4, 2, 1);
  expect(verdict({ teamA: ['p0', 'p3'], teamB: ['p1', 'p2'] }, players)).toBe('Even: 6 v 6');
  expect(verdict({ teamA: ['p0', 'p2'], teamB: ['p1', 'p3'] }, players)).toBe('Close: 7 v 5');
  expect(verdict({ teamA: ['p2', 'p3'], teamB: ['p0', 'p1'] }, players)).toBe(
    'Team B is stronger: 3 v 9',
  );
  expect(verdict({ teamA: ['p0'], teamB: ['p1', 'p2', 'p3'] }, players)).toBe(
    'Uneven numbers: 5 v 7',
  );
});

test('a fair split gets no offer, and after one move by hand the offer makes it fair again', () => {
  fc.assert(
    fc.property(fc.nat(), fc.integer({ min: 2, max: 40 }), (seed, size) => {
      const players = randomSquad(size, seeded(seed));
      const fair = splitSides(players, seeded(seed));
      expect(bestEvener(fair, players)).toEqual([]);
      const moved = moveAcross(fair, 'p0');
      const evened = bestEvener(moved, players).reduce(
        (sides, { id }) => moveAcross(sides, id),
        moved,
      );
      expect(bestEvener(evened, players)).toEqual([]);
      expect(verdict(evened, players)).not.toMatch(/Uneven/);
    }),
  );
});

test('the offer is a swap when the numbers are already level', () => {
  const crossing = bestEvener({ teamA: ['p0', 'p1'], teamB: ['p2', 'p3'] }, rated(5, 4, 2, 1));
  expect(crossing.map(({ id }) => id)).toEqual(['p0', 'p2']);
});

test('a latecomer joins the side that needs them, and a leaver comes off, with nobody else moved', () => {
  const players = [
    ...rated(5, 2, 3),
    aPlayer(3, { isKeeper: true }),
    aPlayer(4, { isKeeper: true }),
  ];
  const level = aSession({ teamA: ['p0'], teamB: ['p1'] });
  expect(withAttendance(level, ['p0', 'p1', 'p2'], players)).toMatchObject({
    teamA: ['p0'],
    teamB: ['p1', 'p2'],
  });
  const oneKeeper = aSession({ teamA: ['p0', 'p2'], teamB: ['p1', 'p3'] }, ['p2']);
  expect(withAttendance(oneKeeper, [...oneKeeper.present, 'p4'], players)).toMatchObject({
    teamA: ['p0', 'p2', 'p4'],
    teamB: ['p1', 'p3'],
    standInKeepers: [],
  });
  expect(withAttendance(oneKeeper, ['p1', 'p2', 'p3'], players)).toMatchObject({
    teamA: ['p2'],
    teamB: ['p1', 'p3'],
    standInKeepers: ['p2'],
  });
});

test('a stand-in is listed in goal until they cross to a side that has a keeper', () => {
  const players = [...rated(3, 3), aPlayer(2, { isKeeper: true })];
  const session = aSession({ teamA: ['p0', 'p1'], teamB: ['p2'] }, ['p1']);
  expect(linesOfSide(session, 'teamA', players)[0]).toEqual({
    line: 'keepers',
    players: [players[1]],
  });
  expect(withSides(session, moveAcross(session, 'p1'), players).standInKeepers).toEqual([]);
});
