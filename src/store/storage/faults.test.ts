import { aDocument, aTeam, CREST, exactSquad, TEAM_ID } from '../../../tests/builders';
import { FakeStorage } from '../../../tests/fakes/storage';
import { afterRestart, launch, launchWith, type Launched } from '../../../tests/launch';
import { storedEntries } from '../../../tests/storedEntries';
import { INDEX_KEY, teamKey } from './keys';

jest.useFakeTimers();
afterEach(jest.clearAllTimers);

const OTHER_CREST = `${CREST.slice(0, -4)}AAAA`;
const first = aDocument({ team: aTeam({ crestUri: CREST }), players: exactSquad(3) });
const second = aDocument({ team: aTeam({ id: 'team0002', name: 'Minors' }) });

const crestsIn = ({ values }: FakeStorage) =>
  [...values].filter(([key]) => key.startsWith('crest'));

const FAILURES = [false, true, 'after'] as const;
const PAIRS = FAILURES.slice(1).flatMap((one) => FAILURES.map((next) => [one, next] as const));

test.each<[string, (app: Launched) => unknown]>([
  ['a new crest', ({ appStore }) => appStore.editTeam(TEAM_ID, { crestUri: OTHER_CREST })],
  ['no crest', ({ appStore }) => appStore.editTeam(TEAM_ID, { crestUri: null })],
  ['a new team', ({ appStore }) => appStore.createTeam({ ...second.team, crestUri: CREST })],
  ['a deleted team', ({ appStore }) => appStore.deleteTeam(TEAM_ID)],
])(
  '%s is stored whole or not at all through any two faults, with no crest left over',
  async (_, change) => {
    for (let step = 0; step < 6; step++) {
      for (const failures of PAIRS) {
        const app = await launchWith(first);
        let call = 0;
        app.storage.fails = () => failures[call++ - step] ?? false;
        change(app);
        const { teams } = app.state();
        for (let attempt = 0; attempt < 3; attempt++) {
          await app.appStore.flush();
          const next = await launch(new FakeStorage(app.storage.values));
          const found = next.state().teams;
          expect(app.state().saveFault ? [[first], teams] : [teams]).toContainEqual(found);
          expect(crestsIn(next.storage)).toHaveLength(
            found.filter(({ team }) => team.crestUri).length,
          );
        }
        expect(app.state().saveFault).toBeNull();
        expect(crestsIn(app.storage).map(([, uri]) => uri)).toEqual(
          teams.flatMap(({ team }) => team.crestUri ?? []),
        );
      }
    }
  },
);

describe('after a write that landed but reported failure', () => {
  async function afterSuchWrite(change: (app: Launched) => unknown, takeBack: typeof change) {
    const app = await launchWith(first);
    app.storage.fails = (call, key) => call === 'setItem' && key.startsWith('team') && 'after';
    change(app);
    await app.appStore.flush();
    expect(app.state().saveFault).not.toBeNull();
    app.storage.fails = () => false;
    takeBack(app);
    await app.appStore.flush();
    return (await afterRestart(app.storage)).teams;
  }

  test('Undo is stored too', async () => {
    const teams = await afterSuchWrite(
      ({ appStore }) => appStore.editPlayers(new Map([['p0', { rating: 1 }]]), 'Rated'),
      ({ appStore }) => appStore.undo(),
    );
    expect(teams).toEqual([first]);
  });

  test('a new team that is deleted does not come back', async () => {
    const teams = await afterSuchWrite(
      ({ appStore }) => appStore.createTeam(second.team),
      ({ appStore }) => appStore.deleteTeam('team0002'),
    );
    expect(teams).toEqual([first]);
  });
});

test('a team made beside an index that cannot be read, on an emptied phone, is kept', async () => {
  const storage = new FakeStorage([[INDEX_KEY, '{"version":1,"edition":4,"teamIds":[]}']]);
  storage.fails = (call) => call === 'getItem';
  const { appStore } = await launch(storage);
  appStore.createTeam(second.team);
  await appStore.flush();
  expect((await afterRestart(storage)).teams).toHaveLength(1);
});

describe('trying again with slow storage', () => {
  /** The second team and the first one's crest failed to read. Calls of one kind now hang. */
  async function withSlow(slowCall: string) {
    const storage = new FakeStorage(storedEntries([first, second]));
    storage.fails = (call, key) =>
      call === 'getItem' && (key === teamKey(1, 'team0002') || key.startsWith('crest'));
    const app = await launch(storage);
    storage.fails = () => false;
    let release = (): void => undefined;
    const released = new Promise<void>((resolve) => (release = resolve));
    storage.waits = (call) => (call === slowCall ? released : undefined);
    return { ...app, release };
  }

  const rate = ({ appStore }: Launched, rating: number) =>
    appStore.editPlayers(new Map([['p0', { rating }]]), 'Rated');

  test('leaves open the team that was opened meanwhile, with its edits and their Undo', async () => {
    const app = await withSlow('getItem');
    const loading = app.appStore.load();
    await jest.advanceTimersByTimeAsync(1);
    app.appStore.openTeam(TEAM_ID);
    rate(app, 1);
    app.release();
    await loading;
    expect(app.state()).toMatchObject({ openTeamId: TEAM_ID, unreadable: [], unreadCrests: [] });
    expect(app.open().players[0]!.rating).toBe(1);
    app.appStore.undo();
    await app.appStore.flush();
    expect((await afterRestart(app.storage)).teams).toEqual([first, second]);
  });

  test.each([0, 400])(
    'keeps an edit made during a write, when tapped %i ms after another',
    async (pause) => {
      const app = await withSlow('setItem');
      app.appStore.openTeam(TEAM_ID);
      rate(app, 1);
      await jest.advanceTimersByTimeAsync(pause);
      const loading = app.appStore.load();
      await jest.advanceTimersByTimeAsync(400);
      rate(app, 2);
      app.release();
      await loading;
      await jest.advanceTimersByTimeAsync(1000);
      for (const { teams } of [app.state(), await afterRestart(app.storage)])
        expect([teams.length, teams[0]!.players[0]!.rating]).toEqual([2, 2]);
    },
  );

  test.each([TEAM_ID, 'team0002'])('does not bring back %s, deleted meanwhile', async (teamId) => {
    const app = await withSlow('getItem');
    const loading = app.appStore.load();
    await jest.advanceTimersByTimeAsync(1);
    app.appStore.deleteTeam(teamId);
    app.release();
    await loading;
    await app.appStore.flush();
    const rest = [first, second].filter(({ team }) => team.id !== teamId);
    expect([app.state().teams, (await afterRestart(app.storage)).teams]).toEqual([rest, rest]);
  });
});
