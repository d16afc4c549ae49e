import { aDocument, aTeam, TEAM_ID } from '../../../tests/builders';
import { FakeStorage } from '../../../tests/fakes/storage';
import { launch } from '../../../tests/launch';
import { storedEntries } from '../../../tests/storedEntries';
import { isBackupDue } from './lastBackup';

jest.useFakeTimers();
afterEach(jest.clearAllTimers);

const document = aDocument({ team: aTeam({ createdAt: '2026-01-01T10:00:00.000Z' }) });
const on = (day: string, storage: FakeStorage) => launch(storage, () => new Date(`${day}T12:00`));
const isDueOn = async (day: string, storage: FakeStorage) =>
  isBackupDue((await on(day, storage)).state());

test('with no backup on record, one is due 30 days after the first team was made', async () => {
  const storage = new FakeStorage(storedEntries([document]));
  expect(await isDueOn('2026-01-30', storage)).toBe(false);
  expect(await isDueOn('2026-01-31', storage)).toBe(true);
});

test.each(['made', 'restored'])(
  'after a backup is %s, another is due only with both a change and 30 days',
  async (how) => {
    const storage = new FakeStorage(storedEntries([document]));
    const { appStore, state } = await on('2026-03-01', storage);
    if (how === 'made') appStore.noteBackup(state().teams);
    else await appStore.restore([document], '2026-03-01T10:00:00.000Z');
    await appStore.flush();
    expect(await isDueOn('2027-01-01', storage)).toBe(false);

    const later = await on('2026-03-02', storage);
    later.appStore.editTeam(TEAM_ID, { name: 'Seniors' });
    await later.appStore.flush();
    expect(await isDueOn('2026-03-30', storage)).toBe(false);
    expect(await isDueOn('2026-03-31', storage)).toBe(true);
  },
);
