import * as fc from 'fast-check';
import { aPlayer, exactSquad } from '../../../tests/builders';
import { anySize, mostInPosition, situation } from '../../../tests/fillCases';
import type { Lineup, Player } from '../../types';
import { sumOf, withIds, without } from '../../utils';
import {
  autoFill,
  bestFit,
  bestFitOffer,
  emptyLineup,
  keepsGoal,
  placesIn,
  slotOf,
  startersOf,
} from '..';

test.each([7, 8, 9, 10, 11, 12, 13, 14, 15])(
  'at %i a side, best fit agrees with brute force',
  (size) => {
    fc.assert(
      fc.property(
        fc.nat(),
        fc.integer({ min: 4, max: 26 }),
        fc.nat(size),
        (seed, squadSize, placed) => {
          const { players, lineup, available } = situation(seed, size, squadSize, placed);
          const open = placesIn(lineup.slots).filter((slot) => !lineup.slots[slot]);
          const pool = available.filter(({ id }) => !startersOf(lineup).includes(id));
          const keepers = open.includes('GK') ? pool.filter(keepsGoal) : [];
          const best = keepers.filter((one) => keepers.every(({ rating }) => rating <= one.rating));
          const expected =
            best.length === 0
              ? mostInPosition(open, pool, lineup)
              : Math.max(
                  ...best.map(
                    (keeper) =>
                      1000 +
                      keeper.rating +
                      mostInPosition(without(open, 'GK'), without(pool, keeper), lineup),
                  ),
                );

          const filled = bestFit(lineup, players);
          const inPosition = open.flatMap((slot) =>
            filled.guessed.includes(slot) ? [] : (filled.slots[slot] ?? []),
          );
          expect(sumOf(withIds(players, inPosition), ({ rating }) => 1000 + rating)).toBe(expected);
          if (best.length > 0) expect(best.map(({ id }) => id)).toContain(filled.slots.GK);
        },
      ),
      { numRuns: 40 },
    );
  },
);

test('the best keeper stays in goal, though she could save a guess outfield', () => {
  const players = [
    aPlayer(0, { positions: ['GK', 'FB'], rating: 5 }),
    aPlayer(1, { positions: ['GK'], rating: 2 }),
  ];
  expect(bestFit(emptyLineup(), players).slots.GK).toBe('p0');
  expect(bestFitOffer(autoFill(emptyLineup(), players), players)).toBeNull();
});

const versatile = [
  aPlayer(0, { positions: ['FB', 'CB'], rating: 5 }),
  aPlayer(1, { positions: ['FB'] }),
];

test('the offer stands only while it would help, and says who moves', () => {
  expect(bestFitOffer(autoFill(emptyLineup(), exactSquad(18)), exactSquad(18))).toBeNull();
  const offer = bestFitOffer(autoFill(emptyLineup(), versatile), versatile)!;
  expect(offer).toMatchObject({ fewerGuesses: 1, lineup: { slots: { FB: 'p1', CB: 'p0' } } });
  expect(offer.moves).toEqual([
    { playerId: 'p1', to: 'FB' },
    { playerId: 'p0', to: 'CB' },
  ]);
  expect(bestFitOffer(offer.lineup, versatile)).toBeNull();
});

test('an offer never starts someone who has since been injured', () => {
  const players = [
    ...exactSquad(15).filter(({ id }) => id !== 'p2' && id !== 'p5'),
    aPlayer(20, { positions: ['FB', 'CB'], rating: 5 }),
    aPlayer(21, { positions: ['RCB'], rating: 2 }),
    aPlayer(22, { positions: ['FB'], rating: 1 }),
  ];
  const filled = autoFill({ ...emptyLineup(), panelSize: 15 }, players);
  expect(bestFitOffer(filled, players)?.lineup.slots.FB).toBe('p22');
  const later = players.map((one): Player =>
    one.id === 'p22' ? { ...one, status: 'injured' } : one,
  );
  expect(bestFitOffer(filled, later)).toBeNull();
});

test('an offer is what its label says, keeps everyone named, and moves nobody placed by hand', () => {
  let offers = 0;
  fc.assert(
    fc.property(fc.nat(), anySize, fc.nat(30), fc.nat(5), (seed, size, squadSize, placed) => {
      const { players, lineup } = situation(seed, size, squadSize, placed);
      const filled = autoFill(lineup, players);
      const offer = bestFitOffer(filled, players);
      if (!offer) return;
      offers++;
      const total = (one: Lineup) =>
        sumOf(withIds(players, startersOf(one)), ({ rating }) => rating);
      const named = (one: Lineup) => [...startersOf(one), ...one.subs].sort();
      expect(filled.guessed.length - offer.lineup.guessed.length).toBe(offer.fewerGuesses);
      if (offer.fewerGuesses <= 0) expect(total(offer.lineup)).toBeGreaterThan(total(filled));
      expect(named(offer.lineup)).toEqual(named(filled));
      for (const id of startersOf(lineup))
        expect(slotOf(offer.lineup, id)).toBe(slotOf(lineup, id));
      const moved = named(filled).filter((id) => slotOf(filled, id) !== slotOf(offer.lineup, id));
      expect(offer.moves.map(({ playerId }) => playerId).sort()).toEqual(moved);
    }),
    { numRuns: 300 },
  );
  expect(offers).toBeGreaterThan(30);
});

test('an offer leaves a sub on the bench who was put there by hand', () => {
  const players = [...exactSquad(15), aPlayer(20, { positions: ['FB'], rating: 1 })];
  const weaker = { ...autoFill(emptyLineup(), without(players, players[2]!)), subs: ['p2'] };
  expect(bestFitOffer(weaker, players)?.lineup.slots.FB).toBe('p2');
  expect(bestFitOffer({ ...weaker, benchedByHand: ['p2'] }, players)).toBeNull();
});
