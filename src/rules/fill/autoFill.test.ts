import * as fc from 'fast-check';
import { aPlayer, exactSquad, pick, randomSquad, seeded } from '../../../tests/builders';
import { SLOTS, type Lineup, type Player, type Slot } from '../../types';
import { shuffled, sumOf } from '../../utils';
import {
  autoFill,
  bestFit,
  betterFit,
  candidatesFor,
  emptyLineup,
  movePlayer,
  prefers,
  startersOf,
  usualPlace,
} from '..';

/** A squad with some absences, and a lineup with some slots already filled by hand. */
function situation(seed: number, size: number, placed: number) {
  const random = seeded(seed);
  const players = randomSquad(size, random).map((player): Player =>
    random() < 0.15 ? { ...player, status: pick(['injured', 'out'] as const, random) } : player,
  );
  const slots = shuffled(SLOTS, random);
  const lineup = players
    .filter(({ status }) => status === 'available')
    .slice(0, placed)
    .reduce(
      (sofar, { id }, at) => movePlayer(sofar, id, { kind: 'slot', slot: slots[at]! }),
      emptyLineup(),
    );
  return { players, lineup };
}

describe.each([autoFill, bestFit])('%p', (fill) => {
  test('names no one twice, uses only available players, keeps starters and marks exactly its guesses', () => {
    fc.assert(
      fc.property(fc.nat(), fc.nat(45), fc.nat(15), (seed, size, placed) => {
        const { players, lineup } = situation(seed, size, placed);
        const filled = fill(lineup, players);
        const named = [...startersOf(filled), ...filled.subs];
        const available = players.filter(({ status }) => status === 'available');
        expect(new Set(named).size).toBe(named.length);
        expect(available.map(({ id }) => id)).toEqual(expect.arrayContaining(named));
        expect(startersOf(filled)).toHaveLength(Math.min(15, available.length));
        expect(named).toHaveLength(Math.min(30, available.length));
        for (const slot of SLOTS) {
          const player = players.find(({ id }) => id === filled.slots[slot]);
          if (lineup.slots[slot]) expect(filled.slots[slot]).toBe(lineup.slots[slot]);
          const isGuess =
            !lineup.slots[slot] &&
            !!player &&
            !player.positions.includes(slot.replace(/\d/, '') as never);
          expect(filled.guessed.includes(slot)).toBe(isGuess);
        }
      }),
    );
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

/** The most players in their own positions, and then the highest sum of their ratings. */
function bruteForce(slots: Slot[], pool: Player[]): number {
  const [slot, ...rest] = slots;
  if (!slot) return 0;
  const seated = pool
    .filter((player) => prefers(player, slot))
    .map(
      (player) =>
        1000 +
        player.rating +
        bruteForce(
          rest,
          pool.filter((other) => other !== player),
        ),
    );
  return Math.max(bruteForce(rest, pool), ...seated);
}

test('best fit agrees with brute force', () => {
  fc.assert(
    fc.property(
      fc.nat(),
      fc.integer({ min: 8, max: 30 }),
      fc.integer({ min: 7, max: 14 }),
      (seed, size, placed) => {
        const { players, lineup } = situation(seed, size, placed);
        const open = SLOTS.filter((slot) => !lineup.slots[slot]);
        const pool = players.filter(
          ({ id, status }) => status === 'available' && !startersOf(lineup).includes(id),
        );
        const worth = (filled: Lineup) =>
          sumOf(open, (slot) => {
            const player = pool.find(({ id }) => id === filled.slots[slot]);
            return player && !filled.guessed.includes(slot) ? 1000 + player.rating : 0;
          });
        expect(worth(bestFit(lineup, players))).toBe(bruteForce(open, pool));
      },
    ),
    { numRuns: 300 },
  );
});

test('best fit is offered only when it beats auto-fill', () => {
  const offerFor = (players: Player[]) =>
    betterFit(emptyLineup(), autoFill(emptyLineup(), players), players);
  expect(offerFor(exactSquad(18))).toBeNull();
  const offer = offerFor([
    aPlayer(0, { positions: ['FB', 'CB'], rating: 5 }),
    aPlayer(1, { positions: ['FB'] }),
  ]);
  expect(offer).toMatchObject({ fewerGuesses: 1, lineup: { slots: { FB: 'p1', CB: 'p0' } } });
});

test('candidates come by position, then line, then rating', () => {
  const players = [
    aPlayer(0, { rating: 5 }),
    aPlayer(1, { positions: ['CB'], rating: 2 }),
    aPlayer(2, { positions: ['FB'], rating: 1 }),
  ];
  expect(candidatesFor('FB', emptyLineup(), players).map(({ id }) => id)).toEqual([
    'p2',
    'p1',
    'p0',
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
