import { aDocument, aMatch, aTeam, exactSquad, TEAM_ID } from '../../tests/builders';
import { FakeStorage } from '../../tests/fakes/storage';
import { launch, launchWith } from '../../tests/launch';
import { storedEntries } from '../../tests/storedEntries';
import { autoFill, emptyLineup } from '../rules';
import type { TeamDocument } from '../types';
import { createEditor } from './editor';

jest.useFakeTimers();

const players = exactSquad(18);
const picked = aDocument({ players, matches: [aMatch(autoFill(emptyLineup(), players))] });

async function start(...others: TeamDocument[]) {
  const app = await launchWith(picked, ...others);
  const deps = { now: () => new Date(), random: () => 0, newId: () => 'new' };
  const editor = createEditor(app.appStore.store, deps);
  const rename = (opponent: string) =>
    editor.editRecord('matches', 'match001', (match) => ({ ...match, opponent }), {
      label: opponent,
    });
  return { ...app, editor, rename };
}

test.each([
  ['a day that is not on the calendar', { date: '2026-02-30' }, /date/],
  ['a player who is not in the squad', { subs: ['nobody'] }, /not in the squad/],
  ['a player named twice', { subs: ['p0'] }, /twice/],
])('an edit that Restore would refuse is refused: %s', async (_, change, cause) => {
  const { editor, open, state } = await start();
  expect(editor.editRecord('matches', 'match001', (match) => ({ ...match, ...change }))).toBe(
    false,
  );
  expect(state().refusal?.detail).toMatch(cause);
  expect(open()).toEqual(picked);
});

test('a player cannot be taken from the squad while a record names her', async () => {
  const { editor, open } = await start();
  expect(editor.edit((document) => ({ ...document, players: document.players.slice(1) }))).toBe(
    false,
  );
  expect(open()).toEqual(picked);
});

test('undoing an injury puts back the status and the place together', async () => {
  const { appStore, open } = await start();
  appStore.editPlayer('p1', { status: 'injured' });
  expect(open().matches[0]!.slots.RCB).toBeNull();
  appStore.undo();
  expect(open()).toEqual(picked);
});

test('the history lasts while one screen has it, and ends when another takes it', async () => {
  const { appStore, rename, state } = await start();
  appStore.enterUndoScope('match');
  rename('Kilbeg');
  appStore.enterUndoScope('match');
  expect(state().past).toHaveLength(1);
  appStore.enterUndoScope('Squad');
  expect(appStore.undo()).toBeNull();
});

test('a setting is no step of the history, and outlasts Undo and Redo', async () => {
  const { appStore, rename, open } = await start();
  rename('Kilbeg');
  appStore.editTeam(TEAM_ID, { hidesRatings: true });
  expect(appStore.undo()).toBe('Kilbeg');
  expect([open().team.hidesRatings, open().matches[0]!.opponent]).toEqual([true, 'Kilmorna']);
  appStore.editTeam(TEAM_ID, { name: 'Minors' });
  expect(appStore.redo()).toBe('Kilbeg');
  expect([open().team.name, open().matches[0]!.opponent]).toEqual(['Minors', 'Kilbeg']);
});

test("an edit to the other team leaves the open team's history alone", async () => {
  const { appStore, editor, rename, state } = await start(
    aDocument({ team: aTeam({ id: 'other' }) }),
  );
  rename('Kilbeg');
  editor.edit((document) => ({ ...document, team: { ...document.team, name: 'Minors' } }), {
    teamId: 'other',
  });
  expect(appStore.undo()).toBe('Kilbeg');
  expect(state().teams[1]!.team.name).toBe('Minors');
});

test('a new day reaches the store and clears no history', async () => {
  let now = new Date(2026, 5, 14, 23, 59);
  const { appStore, state } = await launch(new FakeStorage(storedEntries([picked])), () => now);
  appStore.openTeam(TEAM_ID);
  appStore.editPlayer('p0', { rating: 1 }, 'Rated');
  now = new Date(2026, 5, 15, 0, 1);
  expect(state().today).toBe('2026-06-14');
  appStore.refreshToday();
  expect([state().today, appStore.undo()]).toEqual(['2026-06-15', 'Rated']);
});
