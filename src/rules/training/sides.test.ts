import * as fc from 'fast-check';
import { aPlayer, daysFromNow, pick, randomSquad, seeded } from '../../../tests/builders';
import { aSession } from '../../../tests/sessionBuilders';
import { SIDE_COUNTS, type Player, type TrainingSession } from '../../types';
import { toggled, withIds } from '../../utils';
import {
  afterMoves,
  bestEvener,
  keepsGoal,
  linedOut,
  sessionsAfterDelete,
  sessionsAfterEdit,
  splitSides,
  verdict,
  withAttendance,
  withNewDraw,
  withSides,
  withStandIn,
} from '..';
import { tallyOf, unfairness } from './tally';

const rated = (...ratings: number[]) => ratings.map((rating, at) => aPlayer(at, { rating }));
const idsOf = (players: Player[]) => players.map(({ id }) => id);
/** "01 23" is p0 and p1 against p2 and p3. */
const split = (sides: string, standInKeepers: string[] = []) =>
  aSession(
    sides.split(' ').map((side) => [...side].map((at) => `p${at}`)),
    { standInKeepers },
  );
const forSeeds = (check: (random: () => number) => void, numRuns = 100) =>
  fc.assert(
    fc.property(fc.nat(), (seed) => check(seeded(seed))),
    { seed: 16, numRuns },
  );

test.each([
  ['03 12', 'Even', [6, 6]],
  ['02 13', 'Close', [7, 5]],
  ['23 01', 'Team B is stronger', [3, 9]],
  ['0 123', 'Uneven numbers', [5, 7]],
  ['2 0 3', 'Team B is strongest', [2, 5, 1]],
  ['0 13 2', 'Team C is weaker', [5, 5, 2]],
])('the verdict on %s is "%s"', (sides, words, totals) => {
  expect(verdict(split(sides), rated(5, 4, 2, 1))).toEqual({ words, totals });
});

test('an odd number of players who are rated alike has no stronger side', () => {
  expect(verdict(split('01 234'), rated(3, 3, 3, 3, 3)).words).toBe(
    'Even, but for an extra player',
  );
});

describe('Even up', () => {
  test('has no offer for a fair split, and after one move by hand makes it fair again', () => {
    forSeeds((random) => {
      const count = pick(SIDE_COUNTS, random);
      const players = randomSquad(8 + Math.floor(random() * 30), random);
      const fair = splitSides(players, random, { count });
      expect(bestEvener(aSession(fair), players)).toEqual([]);
      const moved = afterMoves(fair, [{ playerId: pick(fair[0]!, random), to: 1 }]);
      const evened = aSession(afterMoves(moved, bestEvener(aSession(moved), players)));
      // The only keeper is not brought back, since that would empty the goal that they now fill.
      if (players.filter(keepsGoal).length >= count)
        expect(unfairness(tallyOf(evened, players))).toBe(
          unfairness(tallyOf(aSession(fair), players)),
        );
      expect(verdict(evened, players).words).not.toMatch(/Uneven/);
    });
  });

  test('offers a swap when the numbers are already level', () => {
    expect(bestEvener(split('01 23'), rated(5, 4, 2, 1))).toEqual([
      { playerId: 'p0', to: 1 },
      { playerId: 'p2', to: 0 },
    ]);
  });

  test('sends neither the only keeper nor a stand-in across, though that would be level', () => {
    const outfield = rated(3, 5, 5, 5);
    const withKeeper = [{ ...outfield[0]!, isKeeper: true }, ...outfield.slice(1)];
    expect(bestEvener(split('012 3'), withKeeper)).toEqual([{ playerId: 'p1', to: 1 }]);
    expect(bestEvener(split('012 3', ['p0']), outfield)).toEqual([{ playerId: 'p1', to: 1 }]);
  });

  test('helps two crowded sides one at a time', () => {
    expect(bestEvener(split('012 345 6 7'), rated(3, 3, 3, 3, 3, 3, 3, 3))).toHaveLength(1);
  });
});

describe('a stand-in', () => {
  const players = [0, 1, 2, 3, 4, 5].map((at) =>
    aPlayer(at, { positions: [at === 0 || at === 5 ? 'GK' : 'FB'] }),
  );

  test('is listed in goal, and no longer counts in their own line', () => {
    const session = split('01 234', ['p4']);
    expect(linedOut(session, 1, players)[0]).toBe(players[4]);
    expect(verdict(split('01 234'), players).words).toBe('Uneven lines');
    expect(verdict(session, players).words).not.toMatch(/Uneven/);
  });

  test('stays in goal, opposite the keeper, through every re-split', () => {
    forSeeds((random) => {
      const { sides, standInKeepers } = withNewDraw(split('01 234', ['p4']), 2, players, random)!;
      expect(sides[0]!.includes('p0')).toBe(sides[1]!.includes('p4'));
      expect(standInKeepers).toEqual(['p4']);
    }, 20);
  });

  test('is changed or stood down with nobody moved', () => {
    const session = split('01 234', ['p4']);
    expect(withStandIn(session, 1, 'p2', players)).toEqual(split('01 234', ['p2']));
    expect(withStandIn(session, 1, null, players)).toEqual(split('01 234'));
  });

  test('is relieved by a keeper who arrives, unless another goal is empty', () => {
    const everyone = idsOf(players);
    expect(withAttendance(split('01 234', ['p4']), everyone, players)).toEqual(split('01 2345'));
    expect(withAttendance(split('01 23 4', ['p2']), everyone, players)).toEqual(
      split('01 23 45', ['p2']),
    );
  });

  test('is not needed once there are fewer sides', () => {
    expect(withNewDraw(split('01 25 34', ['p4']), 2, players, seeded(1))!.standInKeepers).toEqual(
      [],
    );
  });
});

test('latecomers are placed as fairly as any placing could, with nobody else moved', () => {
  forSeeds((random) => {
    const count = pick(SIDE_COUNTS, random);
    const players = randomSquad(20, random);
    const late = idsOf(players).slice(16);
    const session = aSession(splitSides(players.slice(0, 16), random, { count }));
    const present = idsOf(players).slice(Math.floor(random() * 4));
    const stayed = session.sides.map((side) => side.filter((id) => present.includes(id)));
    const rank = (sides: string[][]) => unfairness(tallyOf(aSession(sides), players));
    const placings = late.reduce(
      (all, playerId) =>
        all.flatMap((sides) => sides.map((_, to) => afterMoves(sides, [{ playerId, to }]))),
      [stayed],
    );
    const { sides } = withAttendance(session, present, players);
    expect(sides.map((side) => side.filter((id) => !late.includes(id)))).toEqual(stayed);
    expect(rank(sides)).toBe(Math.min(...placings.map(rank)));
  }, 40);
});

test('through whole evenings nobody is lost or doubled, and only a leaver or a move empties a goal', () => {
  forSeeds((random) => {
    const players = randomSquad(10 + Math.floor(random() * 20), random);
    const inGoal = ({ sides, standInKeepers }: TrainingSession) =>
      sides.map((side) =>
        idsOf(
          withIds(players, side).filter((one) => keepsGoal(one) || standInKeepers.includes(one.id)),
        ),
      );
    let expected = idsOf(players).slice(3);
    let session = aSession(
      splitSides(players.slice(3), random, { count: pick(SIDE_COUNTS, random) }),
    );

    for (let step = 0; step < 25; step++) {
      const before = session;
      const { sides } = before;
      const { id } = pick(players, random);
      const side = Math.floor(random() * sides.length);
      const action = pick(
        ['tick', 'tick', 'stand-in', 'even up', 're-split', 'count', 'move'],
        random,
      );
      if (action === 'tick') {
        expected = toggled(expected, id);
        session = withAttendance(before, expected, players);
      } else if (action === 'stand-in') {
        if (inGoal(before)[side]!.length === 0)
          session = withStandIn(before, side, sides[side]![0] ?? null, players);
      } else if (action === 'even up') {
        session = withSides(before, afterMoves(sides, bestEvener(before, players)), players);
      } else if (action === 'move') {
        if (expected.includes(id))
          session = withSides(before, afterMoves(sides, [{ playerId: id, to: side }]), players);
      } else {
        const count = action === 'count' ? pick(SIDE_COUNTS, random) : sides.length;
        session = withNewDraw(before, count, players, random) ?? before;
      }

      expect(session.sides.flat().sort()).toEqual([...expected].sort());
      expect([...session.present].sort()).toEqual([...expected].sort());
      const wasExcused = (keepers: string[]) =>
        ['tick', 'move'].includes(action) && keepers.includes(id);
      const emptied = inGoal(before).filter(
        (keepers, at) =>
          keepers.length > 0 && inGoal(session)[at]?.length === 0 && !wasExcused(keepers),
      );
      expect(emptied).toEqual([]);
    }
  }, 60);
});

describe('a change to the squad', () => {
  const sessions = [-1, 0, 7].map((days) => ({
    ...split('01 23', ['p2']),
    date: daysFromNow(days),
  }));
  const afterEdit = (changes: Partial<Player>, at: number) => {
    const players = rated(3, 3, 3, 3).map((one, place) => ({
      ...one,
      isKeeper: place === 0,
      ...(place === at && changes),
    }));
    return sessionsAfterEdit(sessions, [players[at]!], players, daysFromNow(0));
  };

  test('takes a player who has left out of tonight and later, and not out of the past', () => {
    const [past, ...coming] = afterEdit({ leftOn: daysFromNow(0) }, 2);
    expect(past).toBe(sessions[0]);
    expect(coming).toEqual([0, 7].map((days) => ({ ...split('01 3'), date: daysFromNow(days) })));
  });

  test('relieves a stand-in whose team-mate becomes a keeper', () => {
    expect(afterEdit({ isKeeper: true }, 3).map((one) => one.standInKeepers)).toEqual([
      ['p2'],
      [],
      [],
    ]);
  });

  test('leaves the sessions untouched otherwise', () => {
    expect(afterEdit({ rating: 5 }, 0)).toBe(sessions);
  });

  test('unsplits a session whose last player is deleted', () => {
    expect(sessionsAfterDelete([split('0 ')], 'p0')).toEqual([aSession([])]);
  });
});
