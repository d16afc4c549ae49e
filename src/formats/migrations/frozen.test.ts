import { FakeStorage } from '../../../tests/fakes/storage';
import { frozen, frozenEntries } from '../../../tests/frozenSamples';
import { afterRestart, launch, launchWith } from '../../../tests/launch';
import {
  DATA_VERSION,
  RECORD_KINDS,
  RECORD_SCHEMAS,
  teamSchema,
  type TeamDocument,
} from '../../types';
import { spellDay } from '../../utils';
import { MOST_BYTES, readBackup, writeBackup } from '..';

jest.useFakeTimers();
afterEach(jest.clearAllTimers);

const NOW = new Date('2026-07-01T12:00:00Z');

/** A sample's teams as its storage opens. Its backup must hold the same, and neither lose a thing. */
async function opened(name: string, extension = 'json'): Promise<TeamDocument[]> {
  const storage = new FakeStorage(frozenEntries(`${name}-storage.${extension}`));
  const { teams, unreadable, damaged } = (await launch(storage)).state();
  expect([unreadable, damaged, storage.writes]).toEqual([[], [], []]);
  const restored = readBackup(frozen(`${name}-backup.${extension}`)).teams;
  expect(restored).toEqual(teams);
  return teams;
}

test('version 1 opens whole, with each session’s two teams as its sides', async () => {
  const teams = await opened('v1');
  const file = JSON.parse(frozen('v1-backup.json'));
  file.sessions = file.sessions.map(({ teamA, teamB, ...rest }: Record<string, unknown>) => ({
    ...rest,
    sides: [teamA, teamB],
  }));
  expect(teams.map(({ team }) => team)).toEqual(file.teams);
  for (const kind of RECORD_KINDS) {
    expect(file[kind].length).toBeGreaterThan(0);
    expect(teams.flatMap((document): object[] => document[kind])).toEqual(file[kind]);
  }
});

test('version 2 opens whole', async () => {
  const teams = await opened('v2');
  const file = JSON.parse(frozen('v2-backup.json'));
  expect(JSON.parse(writeBackup(teams, new Date(file.exportedAt)))).toEqual(file);
  const storage = new FakeStorage(frozenEntries('v2-storage.json'));
  expect((await launch(storage)).state().lastBackup).toEqual({
    madeOn: '2026-06-16',
    isBehind: false,
  });
});

// A release drops the fields that it does not know, so a new one needs a new version and sample.
test.each(Object.entries({ teams: teamSchema, ...RECORD_SCHEMAS }))(
  'this version’s sample uses every field that %s have',
  (list, { entries }) => {
    const records: object[] = JSON.parse(frozen(`v${DATA_VERSION}-backup.json`))[list];
    expect(new Set(records.flatMap(Object.keys))).toEqual(new Set(Object.keys(entries)));
  },
);

test('a version 1 session with one player on a side opens unsplit', async () => {
  const [split, halfSplit] = (await opened('v1-half-split'))[0]!.sessions;
  expect(split!.sides.map((side) => side.length)).toEqual([12, 12]);
  expect([halfSplit!.present.length, halfSplit!.sides]).toEqual([24, []]);
});

test('version 1 times that no calendar has become times that a screen can spell', async () => {
  const [{ team, matches, reviews }] = (await opened('v1-odd-times')) as [TeamDocument];
  expect([team.createdAt, matches[0]!.updatedAt, reviews[0]!.createdAt].map(spellDay)).toEqual([
    'Mon 2 Mar 2026',
    'Sun 14 Jun 2026',
    'Wed 1 Jul 2026',
  ]);
});

test('a version 1 team at the cap opens whole, and can be saved, backed up and restored', async () => {
  const [document] = (await opened('v1-at-cap', 'json.gz')) as [TeamDocument];
  expect(RECORD_KINDS.map((kind) => document[kind].length)).toEqual([66, 1, 1250, 1]);

  const entries = frozenEntries('v1-at-cap-storage.json.gz');
  const sizes = (values: Iterable<[string, string]>) =>
    [...values].map(([, value]) => Buffer.byteLength(value));
  expect(Math.max(...sizes(entries))).toBeGreaterThan(MOST_BYTES - 200);
  const { appStore, storage, state, open } = await launch(new FakeStorage(entries));
  appStore.openTeam(document.team.id);
  appStore.editPlayer(document.players[0]!.id, { rating: 1 });
  await appStore.flush();
  expect([open().players[0]!.rating, state().refusal, state().saveFault]).toEqual([1, null, null]);
  expect(Math.max(...sizes(storage.values))).toBeLessThanOrEqual(MOST_BYTES);

  const backup = writeBackup((await afterRestart(storage)).teams, NOW);
  const newPhone = await launchWith();
  await newPhone.appStore.restore(readBackup(backup).teams);
  const { teams } = await afterRestart(newPhone.storage);
  expect(teams).toEqual([open()]);
});

test.each([true, 'after'] as const)(
  'an upgrade that is killed at any step leaves each team old or new (%s), and an unreadable one untouched',
  async (lastCall) => {
    const unreadable = ['team/1/broken01', '{"version":1,"crestKey":null,"te'] as [string, string];
    const names = new Set<string>();
    for (let step = 0; step < 4; step++) {
      const { appStore, storage, state } = await launch(
        new FakeStorage([...frozenEntries('v1-half-split-storage.json'), unreadable]),
      );
      const [old] = state().teams;
      let call = 0;
      storage.fails = () => call++ >= step && (call === step + 1 ? lastCall : true);
      appStore.editTeam(old!.team.id, { name: 'Seniors' });
      await appStore.flush();

      const next = await afterRestart(storage);
      expect([[old], state().teams]).toContainEqual(next.teams);
      expect(next.unreadable).toHaveLength(1);
      expect(storage.values.get(unreadable[0])).toBe(unreadable[1]);
      names.add(next.teams[0]!.team.name);
      if (step === 3) expect(storage.values.get('index')).toContain('"version":2');
    }
    expect(names).toContain('Seniors');
  },
);
