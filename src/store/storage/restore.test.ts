import { aDocument, aTeam, CREST, exactSquad } from '../../../tests/builders';
import { FakeStorage } from '../../../tests/fakes/storage';
import { afterRestart, launch, launchWith } from '../../../tests/launch';
import { storedEntries } from '../../../tests/storedEntries';
import type { TeamDocument } from '../../types';
import { causeOf } from '../../utils';
import { hasRoomForTeam } from '../teamActions';
import { INDEX_KEY } from './keys';

jest.useFakeTimers();
afterEach(jest.clearAllTimers);

const team = (id: string, name: string) =>
  aDocument({
    team: aTeam({ id, name, crestUri: CREST }),
    players: exactSquad(2).map((player) => ({ ...player, teamId: id })),
  });
const incoming = [team('same', 'New A'), team('new', 'New B')];

type Failure = boolean | 'after';

/** More calls than any restore here makes. */
const STEPS = 15;

/** A restore whose calls, from the one at `step` on, fail as given and then as `thereafter` says. */
async function restoreWith(
  old: TeamDocument[],
  step: number,
  failures: Failure[],
  thereafter: boolean,
) {
  const app = await launch(new FakeStorage(old.length > 0 ? storedEntries(old) : []));
  let call = 0;
  app.storage.fails = () => call++ >= step && (failures[call - step - 1] ?? thereafter);
  const refusal = await app.appStore.restore(incoming).then(() => null, causeOf);
  return { ...app, refusal };
}

describe.each([
  ['an empty phone', []],
  ['two teams', [team('same', 'Old A'), team('old', 'Old B')]],
])('restoring over %s', (_, old) => {
  test.each<[string, Failure[], boolean]>([
    ['one call fails', [true], false],
    ['one call lands but reports failure', ['after'], false],
    ['two calls fail', [true, true], false],
    ['one lands but reports failure and the next fails', ['after', true], false],
    ['one fails and the next lands but reports failure', [true, 'after'], false],
    ['one lands but reports failure and three more fail', ['after', true, true, true], false],
    ['the app dies', [], true],
    ['one lands but reports failure and the app dies', ['after'], true],
  ])('leaves the old data or the new, and says which, when %s', async (__, failures, dies) => {
    const outcomes = new Set<boolean>();
    for (let step = 0; step < STEPS; step++) {
      const { appStore, storage, state, refusal } = await restoreWith(old, step, failures, dies);
      outcomes.add(refusal === null);
      const shown = refusal === null ? incoming : old;
      expect(state().teams).toEqual(shown);

      const next = await launch(new FakeStorage(storage.values));
      const { teams, unreadable, unreadCrests } = next.state();
      const isInDoubt = refusal?.includes('did not say');
      expect(isInDoubt ? [old, incoming] : [shown]).toContainEqual(teams);
      expect([unreadable, unreadCrests]).toEqual([[], []]);
      const kept = [...next.storage.values.keys()].filter((key) => key !== INDEX_KEY);
      expect(kept).toHaveLength(2 * teams.length);

      // An app that stays open settles any doubt in favour of what it shows.
      if (isInDoubt) expect(state().saveFault).not.toBeNull();
      storage.fails = () => false;
      await appStore.flush();
      expect((await afterRestart(storage)).teams).toEqual(shown);
    }
    expect(outcomes.size).toBe(2);
  });

  test.each([1, Infinity])(
    'shows no half of a killed restore when %d reads of the index then fail',
    async (count) => {
      for (let step = 0; step < STEPS; step++) {
        const killed = await restoreWith(old, step, [], true);
        const real = (await afterRestart(killed.storage)).teams;
        const storage = new FakeStorage(killed.storage.values);
        let reads = 0;
        storage.fails = (call, key) => call === 'getItem' && key === INDEX_KEY && reads++ < count;
        const { appStore, state } = await launch(storage);
        if (count === 1 || state().isComplete) expect(state().teams).toEqual(real);
        else
          expect([state().teams, hasRoomForTeam(state()), storage.writes]).toEqual([[], false, []]);

        storage.fails = () => false;
        await appStore.load();
        expect([state().teams, state().isComplete]).toEqual([real, true]);
      }
    },
  );
});

test('a backup restores onto a phone whose index will never read', async () => {
  const { values } = (await restoreWith([team('old', 'Old B')], 3, [], true)).storage;
  const storage = new FakeStorage(values);
  storage.fails = (call, key) => call === 'getItem' && key === INDEX_KEY;
  await (await launch(storage)).appStore.restore(incoming);
  expect((await launch(storage)).state().teams).toEqual(expect.arrayContaining(incoming));
});

test('a save that is waiting cannot overwrite a restore', async () => {
  const { appStore, storage } = await launchWith(team('same', 'Old A'));
  appStore.editTeam('same', { name: 'Edited' });
  await appStore.restore(incoming);
  await jest.advanceTimersByTimeAsync(1000);
  expect((await afterRestart(storage)).teams).toEqual(incoming);
});
