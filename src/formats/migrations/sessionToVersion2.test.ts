import * as fc from 'fast-check';
import { sessionToVersion2 } from './sessionToVersion2';

const stored = { id: 's', date: '2026-06-14', present: ['a', 'b', 'c'], standInKeepers: ['c'] };

test.each([
  ['two sides', ['a', 'b'], ['c']],
  ['everyone moved to one side', [], ['c', 'a', 'b']],
])('a session with %s keeps them, and its stand-in', (_, teamA, teamB) => {
  expect(sessionToVersion2({ ...stored, teamA, teamB })).toEqual({
    ...stored,
    sides: [teamA, teamB],
  });
});

test.each([
  ['no sides', [], []],
  ['only some of those present on a side', ['c'], []],
  ['a player on both sides', ['a', 'c'], ['c']],
  ['a player who was not present', ['a', 'b'], ['d']],
  ['a side that is no list', ['a', 'b'], 'c'],
])('a session with %s is unsplit, and keeps its ticks', (_, teamA, teamB) => {
  expect(sessionToVersion2({ ...stored, teamA, teamB })).toEqual({
    ...stored,
    sides: [],
    standInKeepers: [],
  });
});

test('no damage makes it throw or grow', () => {
  const field = fc.oneof(
    fc.jsonValue({ maxDepth: 2 }),
    fc.array(fc.constantFrom('a', 'b'), { maxLength: 2 }),
  );
  const fields = { present: field, teamA: field, teamB: field, standInKeepers: field };
  fc.assert(
    fc.property(fc.record(fields, { requiredKeys: [] }), (session) => {
      const upgraded = JSON.stringify(sessionToVersion2(session));
      expect(upgraded.length).toBeLessThanOrEqual(JSON.stringify(session).length);
    }),
    { seed: 16, numRuns: 500 },
  );
});
