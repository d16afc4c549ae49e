import * as fc from 'fast-check';
import {
  aDocument,
  aMatch,
  aTeam,
  daysFromNow,
  exactSquad,
  pick,
  randomSquad,
  seeded,
} from '../../tests/builders';
import { launchWith } from '../../tests/launch';
import { pitchAction, SIZES } from '../../tests/actions/pitch';
import {
  autoFill,
  benchOf,
  bestFitOffer,
  canPlay,
  fieldOf,
  jerseysWorn,
  playersIn,
  renumber,
  emptyLineup,
  END_OF_BENCH,
  restOfSquad,
  startersOf,
  threeUpTicks,
} from '../rules';
import type { Match, TeamDocument } from '../types';
import { repeats, withIds } from '../utils';

jest.useFakeTimers();

const players = exactSquad(18);
const full = autoFill(emptyLineup(), players);
const threeMatches = () =>
  aDocument({
    players,
    matches: [
      aMatch({ id: 'past', date: daysFromNow(-7), ...full }),
      aMatch({ id: 'today', date: daysFromNow(0), ...full }),
      aMatch({ id: 'next', ...full }),
    ],
  });

/** What must hold of a match after any gesture, given what it was before. */
function expectSound(was: Match, match: Match, { players: squad, team }: TeamDocument): void {
  const { unselected, unavailable } = restOfSquad(match, squad);
  const rest = [...unselected, ...unavailable].map(({ id }) => id);
  const playing = playersIn(fieldOf(match));
  expect([...playing, ...benchOf(match), ...rest].sort()).toEqual(squad.map(({ id }) => id).sort());
  expect(withIds(squad, playing).every((player) => canPlay(match, player))).toBe(true);
  expect([...match.guessed, ...(match.autoPlaced ?? [])].every((slot) => match.slots[slot])).toBe(
    true,
  );
  const numbers = jerseysWorn(match, squad, team.numbering);
  expect(repeats(Object.values(numbers))).toEqual([]);
  expect(Object.keys(numbers)).toHaveLength(startersOf(match).length + match.subs.length);
  if (was.play && match.play)
    expect([match.slots, match.threeUp]).toEqual([was.slots, was.threeUp]);
}

test.each(SIZES)(
  'at %i a side no run of gestures loses or doubles a player or a number, and all can be undone',
  async (size) => {
    await fc.assert(
      fc.asyncProperty(fc.nat(), fc.integer({ min: 1, max: 40 }), async (seed, many) => {
        const random = seeded(seed);
        const squad = randomSquad(many, random);
        const start = aDocument({
          team: aTeam({ numbering: pick(['position', 'squad'], random) }),
          players: squad,
          matches: [
            aMatch({ id: 'other', ...autoFill(emptyLineup(), squad) }),
            aMatch({ id: 'open', ...autoFill(emptyLineup(size), squad) }),
          ],
        });
        const app = await launchWith(start);
        for (let gesture = 0; gesture < 45; gesture++) {
          const was = app.open().matches[1]!;
          pitchAction(app, 'open', random);
          expect(app.state().refusal).toBeNull();
          expectSound(was, app.open().matches[1]!, app.open());
        }
        while (app.appStore.undo());
        // Printing is no step, so its numbers outlast the undoing.
        const [other, open] = app.open().matches;
        const { updatedAt } = start.matches[1]!;
        expect({ ...app.open(), matches: [other, { ...renumber(open!), updatedAt }] }).toEqual(
          start,
        );
      }),
      { numRuns: 8, seed: size },
    );
  },
);

test('after printing, moves and fills renumber nobody, and Undo keeps the printed numbers', async () => {
  const squad = exactSquad(24);
  const { appStore, open } = await launchWith(
    aDocument({
      players: squad,
      matches: [aMatch(autoFill({ ...emptyLineup(), panelSize: 22 }, squad))],
    }),
  );
  const match = () => open().matches[0]!;
  const worn = () => jerseysWorn(match(), squad, 'position');
  appStore.movePlayers('match001', [['p18', { kind: 'slot', slot: 'MF1' }]], 'swap');
  const printed = worn();
  appStore.fixJerseys('match001');
  expect([appStore.undo(), match().slots.MF1, worn()]).toEqual(['swap', 'p8', printed]);

  appStore.setAway('match001', 'p2', true, 'away');
  appStore.fill('match001', 'auto');
  const newcomers = Object.entries(worn()).filter(([id, number]) => printed[id] !== number);
  expect(newcomers).toEqual([[match().subs.at(-1), 23]]);
  appStore.renumber('match001');
  expect(worn()[match().slots.FB!]).toBe(3);
});

test("an injury spares the day's earlier games and any that were thrown in", async () => {
  const game = (time: string) => aMatch({ id: time, date: daysFromNow(0), time, ...full });
  const { appStore, open } = await launchWith(
    aDocument({ players, matches: ['12:00', '10:00', '13:00', '11:00'].map(game) }),
  );
  appStore.throwIn('13:00');
  const edit = appStore.editPlayers(new Map([['p1', { status: 'injured' }]]), 'injury', '11:00');
  expect(edit?.dropped.map(({ id }) => id)).toEqual(['12:00', '11:00']);
  expect(open().matches.map((match) => fieldOf(match).RCB)).toEqual([null, 'p1', 'p1', null]);
});

test('a guess loses its mark once the player is given that position', async () => {
  const squad = players
    .slice(0, 15)
    .map((one) => (one.id === 'p2' ? { ...one, positions: [] } : one));
  const { appStore, open } = await launchWith(
    aDocument({ players: squad, matches: [aMatch(autoFill(emptyLineup(), squad))] }),
  );
  expect(open().matches[0]!.guessed).toEqual(['FB']);
  appStore.editPlayer('p2', { positions: ['FB'] });
  expect(open().matches[0]!.guessed).toEqual([]);
});

test('Best fit never starts a player who was injured while it was on offer', async () => {
  const squad = exactSquad(16);
  Object.assign(squad[2]!, { positions: ['FB', 'CB'] });
  Object.assign(squad[5]!, { positions: [] });
  Object.assign(squad[15]!, { positions: ['FB'], isKeeper: false });
  const { appStore, open } = await launchWith(aDocument({ players: squad, matches: [aMatch()] }));
  appStore.fill('match001', 'auto');
  expect(bestFitOffer(open().matches[0]!, squad)?.lineup.slots.FB).toBe('p15');
  appStore.editPlayer('p15', { status: 'injured' });
  expect(appStore.takeBestFit('match001')).toBe(false);
});

test('taking back a throw-in lets go of the jerseys that it fixed', async () => {
  const { appStore, open } = await launchWith(threeMatches());
  appStore.setJersey('next', 'p2', 40, 'number');
  const before = open().matches[2]!;
  appStore.throwIn('next');
  appStore.movePlayers('next', [['p16', { kind: 'slot', slot: 'FF' }]], 'sub');
  appStore.takeBackThrowIn('next');
  expect(open().matches[2]).toMatchObject({ slots: before.slots, play: undefined });
  expect(open().matches[2]!.jerseys).toEqual({ p2: 40 });
});

test('the history is 50 deep, and redo replays it', async () => {
  const { appStore, open } = await launchWith(threeMatches());
  for (let step = 0; step < 55; step++)
    appStore.movePlayers(
      'next',
      [['p1', { kind: 'slot', slot: step % 2 ? 'CB' : 'FF' }]],
      `move ${step}`,
    );
  const end = open();
  const undone = Array.from({ length: 51 }, appStore.undo);
  expect([undone[0], undone[49], undone[50]]).toEqual(['move 54', 'move 5', null]);
  while (appStore.redo());
  expect(open()).toBe(end);
});

test('an injury empties coming teams and the open one, and keeps earlier teams', async () => {
  const { appStore, open } = await launchWith(threeMatches());
  const cornerBacks = () => open().matches.map(({ slots }) => slots.RCB);
  appStore.editPlayers(new Map([['p1', { status: 'injured' }]]), 'injury', 'next');
  expect(cornerBacks()).toEqual(['p1', null, null]);
  appStore.undo();
  appStore.editPlayers(new Map([['p1', { status: 'out' }]]), 'injury', 'past');
  expect(cornerBacks()).toEqual([null, null, null]);
  appStore.undo();
  expect(open()).toEqual(threeMatches());
});

test('a postponed match drops players who have since been injured', async () => {
  const { appStore, open } = await launchWith(threeMatches());
  appStore.editPlayer('p1', { status: 'injured' });
  appStore.editMatch('past', {
    opponent: 'Kilmorna',
    date: daysFromNow(14),
    competition: '',
    venue: 'home',
  });
  expect(open().matches[0]!.slots.RCB).toBeNull();
});

test('three-up refuses the keeper and a fourth, and keeps two ticks when one is benched', async () => {
  const { appStore, open } = await launchWith(threeMatches());
  const match = () => open().matches[2]!;
  const tick = (id: string) => appStore.tickThreeUp('next', id, 'tick');
  expect(tick('p0')).toMatch(/outfield/);
  expect([tick('p12'), tick('p13'), match().threeUp]).toEqual([null, null, []]);
  expect([tick('p14'), match().threeUp]).toEqual([null, ['p12', 'p13', 'p14']]);
  expect(tick('p11')).toMatch(/Only three/);

  appStore.movePlayers('next', [['p13', END_OF_BENCH]], 'bench');
  expect([match().threeUp, threeUpTicks(match())]).toEqual([[], ['p12', 'p14']]);
  appStore.undo();
  expect(match().threeUp).toHaveLength(3);
});

test('a full bench takes a swap but no sixteenth sub', async () => {
  const squad = exactSquad(31);
  const { appStore, open } = await launchWith(
    aDocument({ players: squad, matches: [aMatch(autoFill(emptyLineup(), squad))] }),
  );
  const [spare] = restOfSquad(open().matches[0]!, squad).unselected;
  expect(appStore.movePlayers('match001', [[spare!.id, END_OF_BENCH]], 'bench')).toBe(false);
  expect(appStore.movePlayers('match001', [[spare!.id, { kind: 'bench', index: 0 }]], 'swap')).toBe(
    true,
  );
  expect(open().matches[0]).toMatchObject({ leftOut: ['p15'] });
});
