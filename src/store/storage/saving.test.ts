import {
  aDocument,
  aReview,
  aTeam,
  CREST,
  exactSquad,
  pick,
  seeded,
  TEAM_ID,
} from '../../../tests/builders';
import { FakeStorage } from '../../../tests/fakes/storage';
import { afterRestart, launch, launchWith } from '../../../tests/launch';
import { anyAction } from '../../../tests/actions';
import { seasons, TEN_SEASONS } from '../../../tests/seasons';
import { storedEntries } from '../../../tests/storedEntries';
import { FULL_AT_BYTES, MOST_BYTES, storedBytes } from '../../formats';
import { BLANK_PLAYER, scoreOf } from '../../rules';
import { INDEX_KEY, teamKey } from './keys';
import { hasRoomForTeam } from '../teamActions';
import { shownTarget } from '../trainingActions';

jest.useFakeTimers();
afterEach(jest.clearAllTimers);

const first = aDocument({
  team: aTeam({ crestUri: CREST }),
  players: exactSquad(3),
  reviews: [aReview()],
});
const second = aDocument({ team: aTeam({ id: 'team0002', name: 'Minors' }) });
const KEY = teamKey(1, TEAM_ID);

test('rapid changes join into one write, after the tap', async () => {
  const { appStore, storage } = await launchWith(first);
  for (const rating of [1, 2, 5]) appStore.editPlayer('p0', { rating });
  expect(storage.writes).toEqual([]);
  await jest.advanceTimersByTimeAsync(1000);
  expect(storage.writes).toEqual([['setItem', KEY]]);
  expect((await afterRestart(storage)).teams[0]!.players[0]!.rating).toBe(5);
});

test('a failed write is reported, keeps the state and is retried', async () => {
  const { appStore, storage, state, open } = await launchWith(first);
  storage.fails = (call) => call === 'setItem';
  appStore.editPlayer('p0', { rating: 1 });
  await jest.advanceTimersByTimeAsync(5000);
  expect(state().saveFault).toMatchObject({
    headline: "Couldn't save",
    detail: expect.stringContaining('The disk refused'),
  });
  await appStore.load();
  expect(open().players[0]!.rating).toBe(1);

  storage.fails = () => false;
  await jest.advanceTimersByTimeAsync(10_000);
  expect(state().saveFault).toBeNull();
  expect((await afterRestart(storage)).teams).toEqual(state().teams);
});

test.each<[string, (storage: FakeStorage) => unknown, RegExp]>([
  [
    'fails to read',
    (storage) => (storage.fails = (call, key) => call === 'getItem' && key === KEY),
    /refused/,
  ],
  ['reads as null', (storage) => storage.values.delete(KEY), /did not return/],
  [
    'is cut short',
    (storage) => storage.values.set(KEY, storage.values.get(KEY)!.slice(0, 99)),
    /damaged/,
  ],
  ['holds no team', (storage) => storage.values.set(KEY, '{"version":1}'), /team is missing/],
  [
    'is from a newer version',
    (storage) => storage.values.set(KEY, '{"version":3}'),
    /newer version/,
  ],
])('a team that %s is left alone, and counts toward the two', async (_, damage, cause) => {
  const storage = new FakeStorage(storedEntries([first, second]));
  damage(storage);
  const before = new Map(storage.values);
  const { appStore, state } = await launch(storage);
  expect(state()).toMatchObject({
    teams: [second],
    unreadable: [{ id: TEAM_ID, cause: expect.stringMatching(cause) }],
  });
  expect(appStore.createSampleTeam()).toBe(false);

  appStore.editTeam('team0002', { name: 'Seniors' });
  await appStore.flush();
  for (const [key, value] of before)
    if (key.includes(TEAM_ID)) expect(storage.values.get(key)).toBe(value);
  expect(storage.values.get(INDEX_KEY)).toContain(TEAM_ID);

  appStore.deleteTeam(TEAM_ID);
  await appStore.flush();
  expect([...storage.values].join()).not.toContain(TEAM_ID);
});

test('with no index the teams are found by their keys', async () => {
  const storage = new FakeStorage(
    storedEntries([first, second]).filter(([key]) => key !== INDEX_KEY),
  );
  expect((await launch(storage)).state().teams).toEqual([first, second]);
});

test('an index that fails to read is not overwritten, and a team made meanwhile is kept', async () => {
  const storage = new FakeStorage(storedEntries([first]));
  storage.fails = (call, key) => call === 'getItem' && key === INDEX_KEY;
  const { appStore } = await launch(storage);
  appStore.createSampleTeam();
  await appStore.flush();
  expect(storage.writes.map(([, key]) => key)).not.toContain(INDEX_KEY);
  expect((await afterRestart(storage)).teams.map(({ team }) => team.name)).toEqual([
    'U14 Girls',
    'Sample Juniors',
  ]);
});

test('when nothing can be read nothing is written, and trying again finds it all', async () => {
  const storage = new FakeStorage(storedEntries([first]));
  storage.fails = (call) => call.startsWith('get');
  const { appStore, state } = await launch(storage);
  expect([state().teams, hasRoomForTeam(state())]).toEqual([[], false]);
  await expect(appStore.restore([second])).rejects.toMatchObject({
    detail: expect.stringMatching(/as they were/),
  });
  expect(storage.writes).toEqual([]);
  storage.fails = () => false;
  await appStore.load();
  expect(state().teams).toEqual([first]);
});

test('a crest that fails to read survives later saves', async () => {
  const storage = new FakeStorage(storedEntries([first]));
  storage.fails = (call, key) => call === 'getItem' && key.startsWith('crest');
  const { appStore, state } = await launch(storage);
  expect(state().unreadCrests).toEqual([TEAM_ID]);
  appStore.editTeam(TEAM_ID, { name: 'U15 Girls' });
  await appStore.flush();
  expect((await afterRestart(storage)).teams[0]!.team).toMatchObject({
    name: 'U15 Girls',
    crestUri: CREST,
  });
});

test.each(['constructor', 'prototype', 'toString', 'crestUri', '7'])(
  'a skill called %s keeps its scores',
  async (skill) => {
    const { appStore, storage } = await launchWith(first);
    appStore.editReview('review01', 'Mid-season', [{ name: skill, was: null }]);
    appStore.setScore('review01', 'p0', skill, 5, 'score');
    await appStore.flush();
    const review = (await afterRestart(storage)).teams[0]!.reviews[0]!;
    expect([scoreOf(review, 'p0', skill), scoreOf(review, 'p1', skill)]).toEqual([5, 3]);
  },
);

test('a final review refuses changes', async () => {
  const { appStore, open } = await launchWith(first);
  appStore.markFinal('review01');
  const final = open();
  appStore.setScore('review01', 'p0', 'Kicking', 5, 'score');
  appStore.editReview('review01', 'Other', [{ name: 'Pace', was: null }]);
  expect(open()).toBe(final);
});

describe('ten seasons', () => {
  const teams = ['Seniors', 'Minors'].map((name, at) => seasons(name, TEN_SEASONS, seeded(at)));

  test("two such teams are stored and reloaded, with room to spare, within Android's limits", async () => {
    const { appStore, storage } = await launchWith();
    await appStore.restore(teams);
    for (const document of teams) {
      const stored = [...storage.values].find(([key]) => key.endsWith(document.team.id))![1];
      expect(Buffer.byteLength(stored)).toBeLessThan(FULL_AT_BYTES);
      expect(storedBytes(document)).toBeLessThan(FULL_AT_BYTES);
    }
    expect(JSON.parse(JSON.stringify((await afterRestart(storage)).teams))).toEqual(teams);
  });

  test('a full team refuses more, says what to delete and loses nothing', async () => {
    const { appStore, storage, state, open } = await launchWith(teams[0]!);
    const wordy = { ...BLANK_PLAYER, nameEn: 'Úna', notes: 'é'.repeat(2000) };
    expect(appStore.addPlayers(Array(400).fill(wordy))).toBe(false);
    while (appStore.addPlayers([wordy]));
    const full = open();
    appStore.openBlankSession();
    appStore.split(shownTarget(state()));
    expect([appStore.createReview(), appStore.createMatch(full.matches[0]!), open()]).toEqual([
      null,
      null,
      full,
    ]);
    expect(state().refusal?.detail).toMatch(/delete old training sessions/);

    for (const { id } of full.players) appStore.editPlayer(id, { notes: wordy.notes });
    await appStore.flush();
    expect(storedBytes(open())).toBeLessThanOrEqual(MOST_BYTES);
    expect((await afterRestart(storage)).teams[0]!.players).toEqual(open().players);

    for (const { id } of full.sessions.slice(0, 400)) appStore.deleteSession(id);
    expect(appStore.createReview()).not.toBeNull();
  });
});

test.each([1, 2, 3, 4])(
  'random actions, failed writes and restarts lose no completed save (seed %i)',
  async (seed) => {
    const random = seeded(seed);
    let app = await launch(new FakeStorage());
    /** Each team as of the last completed save, and as offered to every save since. */
    let offered = [app.state().teams];
    for (let step = 0; step < 400; step++) {
      anyAction(app, random);
      if (random() < 0.3) {
        const isFlaky = random() < 0.4;
        app.storage.fails = () => isFlaky && pick([false, false, true, 'after'] as const, random);
        await app.appStore.flush();
        offered = app.state().saveFault ? [...offered, app.state().teams] : [app.state().teams];
      }
      if (random() < 0.08) {
        app = await launch(new FakeStorage(app.storage.values));
        const { teams, unreadable, damaged, unreadCrests } = app.state();
        expect([unreadable, damaged, unreadCrests]).toEqual([[], [], []]);
        for (const document of teams) expect(offered.flat()).toContainEqual(document);
        const neverDeleted = offered[0]!.filter(({ team }) =>
          offered.every((all) => all.some((one) => one.team.id === team.id)),
        );
        expect(teams.map(({ team }) => team.id)).toEqual(
          expect.arrayContaining(neverDeleted.map(({ team }) => team.id)),
        );
        const crests = [...app.storage.values.keys()].filter((key) => key.startsWith('crest'));
        expect(crests).toHaveLength(teams.filter(({ team }) => team.crestUri).length);
        offered = [teams];
      }
    }
  },
);
