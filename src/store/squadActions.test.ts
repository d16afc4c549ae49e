import { aDocument, aMatch, daysFromNow, exactSquad } from '../../tests/builders';
import { afterRestart, launchWith } from '../../tests/launch';
import { aSession } from '../../tests/sessionBuilders';
import { autoFill, emptyLineup, isNamed, panelOf } from '../rules';

const players = exactSquad(18);
const lineup = autoFill(emptyLineup(), players);
const season = aDocument({
  players,
  matches: [
    aMatch({ ...lineup, id: 'past', opponent: 'Clonbrack', date: daysFromNow(-7) }),
    aMatch({ ...lineup, id: 'coming' }),
  ],
  sessions: [aSession([], { date: daysFromNow(-2), present: ['p1', 'p2', 'p3'] })],
});

test('leavers stay in the past and drop out of coming teams, as one step', async () => {
  const { appStore, open } = await launchWith(season);
  const before = open();
  expect(appStore.markLeft(['p1', 'p16'])?.dropped.map(({ id }) => id)).toEqual(['coming']);
  expect(panelOf(open().players)).toHaveLength(16);
  expect([open().matches[0], open().sessions]).toEqual([before.matches[0], before.sessions]);
  expect(['p1', 'p16'].some((id) => isNamed(open().matches[1]!, id))).toBe(false);
  appStore.undo();
  expect(open()).toEqual(before);
});

test('a leaver who is brought back is stored as she was', async () => {
  const { appStore, storage } = await launchWith(season);
  appStore.markLeft(['p1']);
  appStore.bringBack(['p1']);
  await appStore.flush();
  expect((await afterRestart(storage)).teams[0]!.players).toStrictEqual(players);
});

test('several players are deleted at once, from the past too', async () => {
  const { appStore, open } = await launchWith(season);
  appStore.deletePlayer('p1', 'p2');
  expect(open().players).toHaveLength(16);
  expect(open().sessions[0]!.present).toEqual(['p3']);
  expect(open().matches[0]!.slots).toMatchObject({ RCB: null, FB: null });
});

test('a new season and its leavers are one step', async () => {
  const { appStore, open } = await launchWith(season);
  const before = open();
  expect(appStore.startSeason(daysFromNow(0), ['p1'])?.dropped).toHaveLength(1);
  expect(open().team.seasonStarts).toEqual([daysFromNow(0)]);
  expect(open().players[1]!.leftOn).toBe(daysFromNow(0));
  appStore.undo();
  expect(open()).toEqual(before);
});

test('seasons start in order, and are taken back from the latest', async () => {
  const { appStore, open } = await launchWith(season);
  appStore.startSeason('2025-01-01', []);
  appStore.startSeason('2026-01-01', ['p1']);
  expect(appStore.startSeason('2026-01-01', ['p2'])).toBeNull();
  expect(appStore.startSeason('2025-06-01', ['p2'])).toBeNull();
  appStore.takeBackSeason();
  expect(open().team.seasonStarts).toEqual(['2025-01-01']);
  expect(panelOf(open().players)).toHaveLength(17);
  appStore.takeBackSeason();
  expect(open().team).toEqual(season.team);
  expect(appStore.takeBackSeason()).toBe(false);
});
