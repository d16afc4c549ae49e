import * as fc from 'fast-check';
import {
  aDocument,
  aMatch,
  daysFromNow,
  exactSquad,
  randomSquad,
  seeded,
} from '../../tests/builders';
import { launchWith } from '../../tests/launch';
import { pitchAction } from '../../tests/actions/pitch';
import { inconsistencyIn } from '../formats/consistency';
import {
  autoFill,
  emptyLineup,
  END_OF_BENCH,
  restOfSquad,
  startersOf,
  threeUpTicks,
} from '../rules';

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

test('no run of gestures loses or doubles a player, and undoing them all restores the start', async () => {
  await fc.assert(
    fc.asyncProperty(fc.nat(), fc.integer({ min: 1, max: 40 }), async (seed, size) => {
      const random = seeded(seed);
      const squad = randomSquad(size, random);
      const start = aDocument({
        players: squad,
        matches: [
          aMatch({ id: 'open' }),
          aMatch({ id: 'other', ...autoFill(emptyLineup(), squad) }),
        ],
      });
      const app = await launchWith(start);
      for (let gesture = 0; gesture < 25; gesture++) {
        pitchAction(app, 'open', random);
        const document = app.open();
        const match = document.matches[0]!;
        const { unselected, unavailable } = restOfSquad(match, document.players);
        const everyone = [
          ...startersOf(match),
          ...match.subs,
          ...[...unselected, ...unavailable].map(({ id }) => id),
        ];
        expect(everyone.sort()).toEqual(squad.map(({ id }) => id).sort());
        expect(app.state().refusal).toBeNull();
        expect([0, 3]).toContain(match.threeUp.length);
        expect(match.guessed.every((slot) => match.slots[slot])).toBe(true);
        expect(inconsistencyIn(document)).toBeNull();
      }
      while (app.appStore.undo());
      expect(app.open().matches[0]!.slots).toEqual(start.matches[0]!.slots);
    }),
    { numRuns: 60 },
  );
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
