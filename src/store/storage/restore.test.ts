import { readFileSync } from 'node:fs';
import * as fc from 'fast-check';
import { aDocument, aTeam, CREST, exactSquad, seeded } from '../../../tests/builders';
import { FakeStorage } from '../../../tests/fakes/storage';
import { afterRestart, launch, launchWith } from '../../../tests/launch';
import { anyAction } from '../../../tests/actions';
import { storedEntries } from '../../../tests/storedEntries';
import { readBackup, writeBackup } from '../../formats';

jest.useFakeTimers();
afterEach(jest.clearAllTimers);

test('any backup that the app writes restores exactly', async () => {
  await fc.assert(
    fc.asyncProperty(fc.nat(), async (seed) => {
      const random = seeded(seed);
      const oldPhone = await launchWith();
      for (let step = 0; step < 150; step++) anyAction(oldPhone, random);
      const { teams } = oldPhone.state();
      const newPhone = await launchWith(aDocument());
      await newPhone.appStore.restore(readBackup(writeBackup(teams, new Date())).teams);
      expect(newPhone.state().teams).toEqual(teams);
      expect((await afterRestart(newPhone.storage)).teams).toEqual(teams);
    }),
    { numRuns: 25 },
  );
});

const team = (id: string, name: string) =>
  aDocument({
    team: aTeam({ id, name, crestUri: CREST }),
    players: exactSquad(2).map((player) => ({ ...player, teamId: id })),
  });
const incoming = [team('same', 'New A'), team('new', 'New B')];

describe.each([
  ['an empty phone', []],
  ['two teams', [team('same', 'Old A'), team('old', 'Old B')]],
])('restoring over %s', (_, old) => {
  test.each<[string, (call: number, step: number) => boolean | 'after']>([
    ['one call fails', (call, step) => call === step],
    ['one call fails but takes effect', (call, step) => call === step && 'after'],
    ['the app dies', (call, step) => call >= step],
  ])('leaves all the old data or all the new when %s at any step', async (__, fails) => {
    const outcomes = new Set<boolean>();
    for (let step = 0; step < 16; step++) {
      const { appStore, storage, state } = await launch(
        new FakeStorage(old.length > 0 ? storedEntries(old) : []),
      );
      let call = 0;
      storage.fails = () => fails(call++, step);
      const isRestored = await appStore.restore(incoming).then(
        () => true,
        () => false,
      );
      outcomes.add(isRestored);
      const expected = isRestored ? incoming : old;
      expect(state().teams).toEqual(expected);

      const next = await launch(new FakeStorage(storage.values));
      expect(next.state()).toMatchObject({ teams: expected, unreadable: [] });
      await next.appStore.restore(incoming);
      expect(next.storage.values.size).toBe(5);
    }
    expect(outcomes.size).toBe(2);
  });
});

test('a save that is waiting cannot overwrite a restore', async () => {
  const { appStore, storage } = await launchWith(team('same', 'Old A'));
  appStore.editTeam('same', { name: 'Edited' });
  await appStore.restore(incoming);
  await jest.advanceTimersByTimeAsync(1000);
  expect((await afterRestart(storage)).teams).toEqual(incoming);
});

test('the frozen version 1 storage and backup open, whole', async () => {
  const frozen = (name: string) => readFileSync(`tests/frozen/v1-${name}.json`, 'utf8');
  const file = JSON.parse(frozen('backup'));
  const stored = (
    await launch(new FakeStorage(Object.entries(JSON.parse(frozen('storage')))))
  ).state().teams;
  for (const teams of [stored, readBackup(frozen('backup')).teams]) {
    expect(teams.map((document) => document.team)).toMatchObject(file.teams);
    for (const kind of ['players', 'matches', 'reviews'] as const) {
      expect(file[kind].length).toBeGreaterThan(0);
      expect(teams.flatMap((document): object[] => document[kind])).toMatchObject(file[kind]);
    }
  }
});
