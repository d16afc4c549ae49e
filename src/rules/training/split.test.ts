import * as fc from 'fast-check';
import { aPlayer, pick, randomSquad, seeded } from '../../../tests/builders';
import type { Player, Sides } from '../../types';
import { sumOf } from '../../utils';
import { lineOf, LINES, playersMoved, splitSides } from '..';

const rating = (players: Player[]) => sumOf(players, (player) => player.rating);

function measure(a: Player[], b: Player[]) {
  const lines = LINES.map(
    (line) =>
      [a, b].map((side) => side.filter((player) => lineOf(player) === line)) as [
        Player[],
        Player[],
      ],
  );
  return {
    isLevel: [[a, b] as const, ...lines].every(
      ([one, other]) => Math.abs(one.length - other.length) <= 1,
    ),
    gap: Math.abs(rating(a) - rating(b)),
    lineGaps: sumOf(lines, ([one, other]) => Math.abs(rating(one) - rating(other))),
  };
}

const measureSides = (players: Player[], { teamA, teamB }: Sides) =>
  measure(
    players.filter(({ id }) => teamA.includes(id)),
    players.filter(({ id }) => teamB.includes(id)),
  );

/** The gap of every level split, counting each once whichever side is called A. */
function bruteForce(players: Player[]): number[] {
  const lines = players.map((player) => LINES.indexOf(lineOf(player)));
  const gaps: number[] = [];
  for (let mask = 0; mask < 2 ** (players.length - 1); mask++) {
    const leads = [0, 0, 0, 0, 0];
    let [size, gap] = [0, 0];
    players.forEach((player, at) => {
      const sign = mask & (1 << at) ? 1 : -1;
      leads[lines[at]!]! += sign;
      size += sign;
      gap += sign * player.rating;
    });
    if ([size, ...leads].every((lead) => lead * lead <= 1)) gaps.push(Math.abs(gap));
  }
  return gaps;
}

type Shape = (player: Player, at: number, random: () => number) => Partial<Player>;
const outfield = (player: Player) => ({
  isKeeper: false,
  positions: player.positions.filter((one) => one !== 'GK'),
});
const SHAPES: [string, Shape][] = [
  ['an ordinary squad', () => ({})],
  ['no keepers', outfield],
  ['three keepers', (player, at) => (at < 3 ? { isKeeper: true } : outfield(player))],
  ['no positions', () => ({ isKeeper: false, positions: [] })],
  ['all ratings equal', () => ({ rating: 3 })],
  ['only ones and fives', (_, __, random) => ({ rating: pick([1, 1, 5], random) })],
];

describe.each(SHAPES)('%s', (_, shape) => {
  const squad = (size: number, random: () => number) =>
    randomSquad(size, random).map((player, at) => ({ ...player, ...shape(player, at, random) }));

  test('has the smallest gap there is, and re-splits whenever another draw exists', () => {
    fc.assert(
      fc.property(fc.nat(), fc.integer({ min: 2, max: 14 }), (seed, size) => {
        const random = seeded(seed);
        const players = squad(size, random);
        const gaps = bruteForce(players);
        const least = Math.min(...gaps);
        const first = splitSides(players, random);
        const second = splitSides(players, random, first);
        expect(measureSides(players, first)).toMatchObject({ isLevel: true, gap: least });
        expect(measureSides(players, second)).toMatchObject({ isLevel: true, gap: least });
        expect(playersMoved(second, first) > 0).toBe(
          gaps.filter((gap) => gap === least).length > 1,
        );
      }),
    );
  });

  test('places everyone, level, from 2 to 60 players', () => {
    fc.assert(
      fc.property(fc.nat(), fc.integer({ min: 2, max: 60 }), (seed, size) => {
        const random = seeded(seed);
        const players = squad(size, random);
        const sides = splitSides(players, random);
        const { isLevel, gap } = measureSides(players, sides);
        expect([...sides.teamA, ...sides.teamB].sort()).toEqual(players.map(({ id }) => id).sort());
        expect(isLevel).toBe(true);
        expect(gap).toBeLessThanOrEqual(Math.max(...players.map((player) => player.rating)));
      }),
    );
  });
});

test('finds a split that needs all the players of one rating on one side', () => {
  const players = [5, 1, 1, 1, 1, 1, 2, 2, 2, 2].map((stars, at) => aPlayer(at, { rating: stars }));
  expect(measureSides(players, splitSides(players, seeded(1))).gap).toBe(0);
});

test('a re-split of 20 or more moves a quarter of them on average', () => {
  const random = seeded(20);
  for (const size of [20, 27, 44]) {
    const moved = Array.from({ length: 100 }, () => {
      const players = randomSquad(size, random);
      const first = splitSides(players, random);
      return playersMoved(splitSides(players, random, first), first);
    });
    expect(sumOf(moved, (count) => count) / moved.length).toBeGreaterThanOrEqual(size / 4);
  }
});

test("the lines' own gaps are no larger than under a snake deal", () => {
  const random = seeded(6);
  let [ours, snake] = [0, 0];
  for (let squad = 0; squad < 300; squad++) {
    const players = randomSquad(12 + (squad % 30), random);
    const sides: [Player[], Player[]] = [[], []];
    for (const line of LINES) {
      const weaker = rating(sides[0]) <= rating(sides[1]) ? 0 : 1;
      const group = players
        .filter((player) => lineOf(player) === line)
        .sort((one, other) => other.rating - one.rating);
      group.forEach((player, at) => sides[[0, 1, 1, 0][at % 4]! ^ weaker]!.push(player));
    }
    ours += measureSides(players, splitSides(players, random)).lineGaps;
    snake += measure(...sides).lineGaps;
  }
  expect(ours).toBeLessThanOrEqual(snake);
});
