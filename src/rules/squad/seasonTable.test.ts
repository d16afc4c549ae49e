import { aPlayer } from '../../../tests/builders';
import type { Player } from '../../types';
import type { Season } from '../season';
import { inTableOrder, seasonRows, type TableOrder } from './seasonTable';

const OPEN: Season = { from: '2026-01-01', until: null };

/** Each entry is a player's starts, the times that she came on, and anything else about her. */
function rowsOf(entries: [number, number?, Partial<Player>?][], season = OPEN) {
  const players = entries.map(([, , details], at) => aPlayer(at, details));
  const byPlayer = new Map(
    entries.map(([started, cameOn = 0], at) => [
      `p${at}`,
      { started, cameOn, unused: 0, away: 0, trained: 0 },
    ]),
  );
  return seasonRows(players, season, { matches: 9, trainingsHeld: 0, byPlayer });
}

const marked = (...entries: Parameters<typeof rowsOf>[0]) =>
  rowsOf(entries).flatMap(({ player, hasFewGames }) => (hasFewGames ? player.id : []));

test('those with the fewest games are marked, and coming on is a game', () => {
  expect(marked([4], [5], [4], [1, 4])).toEqual(['p0', 'p2']);
});

test('nobody is marked while all are level', () => {
  expect([marked([0], [0]), marked([3], [2, 1]), marked()]).toEqual([[], [], []]);
});

test('one player with no games does not hide others who have had few', () => {
  expect(marked([0], [1], [6], [9], [9], [9])).toEqual(['p0', 'p1']);
});

test('a leaver is listed only if she took part, and is never marked', () => {
  const left = { leftOn: '2026-02-01' };
  const rows = rowsOf([[0, 0, left], [1, 0, left], [4], [5]]);
  expect(rows.map(({ player, hasFewGames }) => [player.id, hasFewGames])).toEqual([
    ['p1', false],
    ['p2', true],
    ['p3', false],
  ]);
});

test('an earlier season lists those who left at its end, and nobody who joined after it', () => {
  const rows = rowsOf([[0, 0, { leftOn: '2026-01-01' }], [0, 0, { joinedOn: '2026-01-01' }], [3]], {
    from: null,
    until: '2026-01-01',
  });
  expect(rows.map(({ player }) => player.id)).toEqual(['p0', 'p2']);
});

test('the table sorts either way, with ties to the fewest games', () => {
  const rows = rowsOf([[2, 3], [2], [5]]);
  const order = (column: TableOrder['column'], descending: boolean) =>
    inTableOrder(rows, { column, descending }).map(({ player }) => player.id);
  expect(order('started', false)).toEqual(['p1', 'p0', 'p2']);
  expect(order('started', true)).toEqual(['p2', 'p1', 'p0']);
  expect(order('name', true)).toEqual(['p2', 'p1', 'p0']);
});
