import * as fc from 'fast-check';
import { aPlayer, exactSquad } from '../../../tests/builders';
import { anySize, fitsByTheBook, situation } from '../../../tests/fillCases';
import { autoFill, bestFit, emptyLineup, movePlayer, placesIn, startersOf, usualPlace } from '..';

describe.each([autoFill, bestFit])('%p', (fill) => {
  test('names no one twice, uses only available players, keeps starters and marks exactly its guesses', () => {
    fc.assert(
      fc.property(fc.nat(), anySize, fc.nat(45), fc.nat(15), (seed, size, squadSize, placed) => {
        const { players, lineup, available } = situation(seed, size, squadSize, placed);
        const filled = fill(lineup, players);
        const named = [...startersOf(filled), ...filled.subs];
        expect(new Set(named).size).toBe(named.length);
        expect(available.map(({ id }) => id)).toEqual(expect.arrayContaining(named));
        expect(placesIn(filled.slots)).toEqual(placesIn(lineup.slots));
        expect(startersOf(filled)).toHaveLength(Math.min(size, available.length));
        expect(named).toHaveLength(Math.min(30, available.length));
        for (const slot of placesIn(lineup.slots)) {
          const player = players.find(({ id }) => id === filled.slots[slot]);
          if (lineup.slots[slot]) expect(filled.slots[slot]).toBe(lineup.slots[slot]);
          const isPicked = !lineup.slots[slot] && !!player;
          expect(filled.autoPlaced?.includes(slot) ?? false).toBe(isPicked);
          expect(filled.guessed.includes(slot)).toBe(
            isPicked && !fitsByTheBook(player, slot, lineup),
          );
        }
      }),
    );
  });

  test('names no more than the match asks for, however often it is run', () => {
    const players = exactSquad(32);
    const full = fill({ ...emptyLineup(), panelSize: 24 }, players);
    const refilled = fill(movePlayer(full, 'p1', { kind: 'unselected' }), players);
    expect([full.subs.length, refilled.subs.length, startersOf(refilled).length]).toEqual([
      9, 9, 15,
    ]);
  });

  test('a full back is no guess at corner back when the side has no full back', () => {
    const backs = [0, 1].map((at) => aPlayer(at, { positions: ['FB'] }));
    expect(fill(emptyLineup(13), backs)).toMatchObject({
      guessed: [],
      slots: { RCB: expect.any(String), LCB: expect.any(String) },
    });
  });

  test('passes over a player left out by hand, and draws on the bench without reordering it', () => {
    const players = exactSquad(20);
    const full = fill(emptyLineup(), players);
    const reordered = { ...full, subs: [...full.subs].reverse() };
    const refilled = fill(movePlayer(reordered, 'p1', { kind: 'unselected' }), players);
    expect(refilled.slots.RCB).toBe('p16');
    expect(refilled.subs).toEqual(['p19', 'p18', 'p17', 'p15']);
  });
});

test('an early guess does not take the only full forward', () => {
  const filled = autoFill(emptyLineup(), [
    aPlayer(0, { positions: ['FF'], rating: 5 }),
    aPlayer(1),
  ]);
  expect(filled.slots).toMatchObject({ FF: 'p0', GK: 'p1' });
});

test('a player from the same line is preferred to a better one from another', () => {
  const players = [
    ...exactSquad(15).filter(({ id }) => id !== 'p1'),
    aPlayer(20, { positions: ['FF'], rating: 2 }),
    aPlayer(21, { positions: ['CB'], rating: 1 }),
  ];
  expect(autoFill(emptyLineup(), players).slots.RCB).toBe('p21');
});

test('the sub keeper is the last choice for an outfield guess', () => {
  const players = [
    aPlayer(0, { positions: ['GK'], rating: 5 }),
    aPlayer(1, { isKeeper: true, rating: 5 }),
    aPlayer(2, { rating: 1 }),
  ];
  expect(autoFill(emptyLineup(), players).slots).toMatchObject({ GK: 'p0', RCB: 'p2', FB: 'p1' });
});

test('the bench takes the 15 highest rated, keeper first and then by number', () => {
  const spare = Array.from({ length: 17 }, (_, at) =>
    aPlayer(50 + at, {
      number: 70 - at,
      rating: at < 2 ? 1 : 2,
      positions: at === 2 ? ['GK'] : [],
    }),
  );
  const { subs } = autoFill(emptyLineup(), [...exactSquad(15), ...spare]);
  expect(subs).toEqual([
    'p52',
    ...spare
      .slice(3)
      .reverse()
      .map(({ id }) => id),
  ]);
});

test('a guess explains itself', () => {
  expect(usualPlace(aPlayer(0, { positions: ['RWB', 'LWB'] }), 'CB')).toBe(
    'Usually plays wing back',
  );
  expect(usualPlace(aPlayer(0, { positions: ['RWB'] }), 'LWB')).toBe(
    'Usually plays right wing back',
  );
  expect(usualPlace(aPlayer(0), 'CB')).toBe('Has no preferred position');
});
