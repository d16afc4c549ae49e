import { aDocument, aMatch, daysFromNow, exactSquad, TEAM_ID } from '../../tests/builders';
import { launchWith } from '../../tests/launch';
import { autoFill, emptyLineup } from '../rules';

jest.useFakeTimers();
afterEach(jest.clearAllTimers);

test('a change of numbering leaves a past match with the old one', async () => {
  const players = exactSquad(15);
  const matches = [-7, 7].map((days) =>
    aMatch({ id: `m${days}`, date: daysFromNow(days), ...autoFill(emptyLineup(), players) }),
  );
  const { appStore, open } = await launchWith(aDocument({ players, matches }));
  appStore.editTeam(TEAM_ID, { numbering: 'squad' });
  expect(open().matches.map(({ numbering }) => numbering)).toEqual(['position', undefined]);
});

test('saving a team with nothing changed succeeds and writes nothing', async () => {
  const { appStore, storage } = await launchWith(aDocument());
  expect(appStore.editTeam(TEAM_ID, {})).toBe(true);
  await appStore.flush();
  expect(storage.writes).toEqual([]);
});
