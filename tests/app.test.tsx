import { readFileSync } from 'node:fs';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { Alert, AppState, Dimensions, Linking, Platform } from 'react-native';
import { App } from '../App';
import { autoFill, emptyLineup } from '../src/rules';
import { appStore } from '../src/store';
import { initialState } from '../src/store/state';
import type { TeamDocument } from '../src/types';
import { aDocument, aMatch, aTeam, CREST, daysFromNow, exactSquad } from './builders';
import { aSession } from './sessionBuilders';
import { disk } from './fakes/fileSystem';
import { phone, storage } from './fakes/phone';
import { afterRestart } from './launch';
import { storedEntries } from './storedEntries';

jest.useFakeTimers();

const settle = (time = 50) => act(() => jest.advanceTimersByTimeAsync(time));

async function start(teams: TeamDocument[] = [], fontScale = 1) {
  const size = { width: 360, height: 640, scale: 3, fontScale };
  Dimensions.set({ window: size, screen: size });
  storage.values = new Map(teams.length > 0 ? storedEntries(teams) : []);
  render(<App />);
  await settle();
}

async function press(...labels: (string | RegExp)[]) {
  for (const label of labels) {
    fireEvent.press(screen.getByLabelText(label));
    await settle();
  }
}

async function pressTwice(label: string) {
  const button = screen.getByLabelText(label);
  await act(async () => [1, 2].forEach(() => fireEvent.press(button)));
  await settle();
}

const alerts = jest.spyOn(Alert, 'alert');
async function answer(text: string) {
  alerts.mock.lastCall![2]!.find((button) => button.text === text)!.onPress!();
  await settle();
}

const teams = () => appStore.store.getState().teams;
const players = exactSquad(18);
const named = aDocument({
  players,
  matches: [aMatch({ date: '2026-06-14', ...autoFill(emptyLineup(), players) })],
});

afterEach(async () => {
  storage.fails = () => false;
  appStore.store.setState(initialState(daysFromNow(0)));
  await appStore.flush();
});

describe.each([1, 3.57])('at a font scale of %d', (fontScale) => {
  test('from Home to an auto-filled pitch, a swap, its undo and an injury', async () => {
    await start([], fontScale);
    await press('Try a sample squad', 'Match Day', /^v Kilmorna Rovers/, 'Auto-fill');
    expect(screen.getByLabelText('Goalkeeper, number 1, Cillian Brody')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/, empty$/)).toBeNull();
    await press(/^Goalkeeper, /, /^Full forward, /);
    expect(screen.getByLabelText('Full forward, number 14, Cillian Brody')).toBeOnTheScreen();
    await press('Undo');
    expect(screen.getByLabelText('Goalkeeper, number 1, Cillian Brody')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Injured')).toBeNull();
    await press(/^Goalkeeper, /, 'Injured');
    expect(screen.getByLabelText('Not available, Cillian Brody, injured')).toBeOnTheScreen();
  });

  test('a split, then a score and its export', async () => {
    await start([named], fontScale);
    await press(/^U14 Girls, /, 'Training', 'Split into 2 teams');
    expect(screen.getAllByText(/^9 players/)).toHaveLength(2);
    await press('Review', 'New review');
    if (fontScale === 1) await press('Raise Catching for Áine Tierney, now 3');
    else
      fireEvent.press(
        within(screen.getByLabelText('Catching for Áine Tierney')).getByLabelText('4'),
      );
    await press('Report', 'Export Excel');
    expect(teams()[0]!.reviews[0]!.scores).toEqual({ p15: { Catching: 4 } });
    expect(phone.shared[0]!.name).toMatch(/^U14-Girls-.*review\.xlsx$/);
  });

  test('a new team imports a panel', async () => {
    await start([], fontScale);
    await press('Create team');
    fireEvent.changeText(screen.getByLabelText('Team name'), 'Minors');
    phone.nextFile = { name: 'panel.csv', bytes: readFileSync('tests/panels/twenty-rows.csv') };
    await press('Save team', 'Import', 'Choose a file');
    await pressTwice('Import 18 players');
    expect(screen.getByText('18 added, 2 skipped')).toBeOnTheScreen();
    expect(teams()[0]!.players).toHaveLength(18);
  });
});

test('check 11: Print and Save PDF make an A4 file with a readable name', async () => {
  await start([named]);
  await press(/^U14 Girls, /, 'Match Day', /^v Kilmorna/, 'Print');
  await pressTwice('Print');
  await pressTwice('Save PDF');
  const page = {
    width: 595,
    height: 842,
    textZoom: 100,
    html: expect.stringContaining('Niamh Corrigan'),
  };
  expect(phone.pages).toEqual([page, page]);
  expect(phone.printed.map((uri) => disk.files.has(uri))).toEqual([true]);
  expect(phone.shared).toMatchObject([
    { name: 'Team-sheet-U14-Girls-v-Kilmorna-2026-06-14.pdf', mimeType: 'application/pdf' },
  ]);

  phone.printOutcome = 'failed';
  await press('Print');
  expect(screen.getByText("Couldn't print")).toBeOnTheScreen();
});

test('the pitch image waits for its crest, then shares a named PNG', async () => {
  await start([{ ...named, team: aTeam({ crestUri: CREST }) }]);
  await press(/^U14 Girls, /, 'Match Day', /^v Kilmorna/, 'Share');
  fireEvent(screen.getByTestId('share-card'), 'layout', {
    nativeEvent: { layout: { height: 700 } },
  });
  expect(screen.getByLabelText('Share image')).toBeDisabled();
  fireEvent(screen.getByLabelText('Club crest'), 'display');
  await pressTwice('Share image');
  expect(phone.shared).toMatchObject([
    { name: 'U14-Girls-v-Kilmorna-2026-06-14.png', mimeType: 'image/png' },
  ]);
  expect(phone.shared[0]!.bytes.subarray(1, 4).toString()).toBe('PNG');
});

test("the training card's content does not change when only ratings change", async () => {
  const ids = players.map(({ id }) => id);
  const session = aSession([ids.slice(0, 9), ids.slice(9)]);
  await start([{ ...named, sessions: [session] }]);
  await press(/^U14 Girls, /, 'Training', 'Share');
  const card = () =>
    within(screen.getByTestId('share-card'))
      .getAllByText(/./)
      .map((text) => text.props.children);
  const before = card();
  act(() => players.forEach(({ id, rating }) => appStore.editPlayer(id, { rating: 6 - rating })));
  expect(before).toContain('Aoife Brannock (GK)');
  expect(card()).toEqual(before);
});

test('a date picked at midnight in an Irish summer stays on its day', async () => {
  await start([aDocument()]);
  await press(/^U14 Girls, /, 'Match Day', 'New match');
  const midnight = new Date('2027-06-13T23:00:00Z');
  if (Platform.OS === 'android') {
    await press(/^Date, /);
    act(() => phone.dateDialog!.onValueChange!({} as never, midnight));
  } else fireEvent(screen.getByLabelText('Date'), 'valueChange', {}, midnight);
  fireEvent.changeText(screen.getByLabelText('Opponent'), 'Kilmorna');
  await pressTwice('Pick the team');
  expect(teams()[0]!.matches).toMatchObject([{ date: '2027-06-14' }]);
});

test('double taps create nothing twice', async () => {
  await start();
  await pressTwice('Try a sample squad');
  await press('Add player');
  fireEvent.changeText(screen.getByLabelText('English name'), 'Tara Furey');
  await pressTwice('Save and add another');
  fireEvent.changeText(screen.getByLabelText('English name'), 'Orla Yore');
  await pressTwice('Save');
  await press('Training');
  await pressTwice('Split into 2 teams');
  await press('Review');
  await pressTwice('New review');
  expect(
    teams().map(({ players: squad, sessions, reviews }) => [
      squad.length,
      sessions.length,
      reviews.length,
    ]),
  ).toEqual([[28, 1, 1]]);
});

test('a refused photo picker explains itself and links to Settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await start();
  await press('Create team', 'Choose crest');
  expect(screen.queryByLabelText('Open Settings')).toBeNull();
  phone.nextPhoto = 'refused';
  await press('Choose crest', 'Open Settings');
  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('a backup goes through the share sheet and restores after the team is deleted', async () => {
  await start([named]);
  await press(/^U14 Girls, /, 'More', 'Back up', 'All teams', 'Delete U14 Girls');
  await answer('Delete');
  phone.nextFile = phone.shared[0]!;
  await press('Restore a backup');
  expect(alerts.mock.lastCall![1]).toContain('U14 Girls: 18 players, 1 match');
  await answer('Replace all');
  expect((await afterRestart(storage)).teams).toEqual([named]);
});

test('a failed save is shown, and leaving the foreground saves at once', async () => {
  await start([named]);
  storage.fails = (call) => call === 'setItem';
  await press(/^U14 Girls, /, 'More', 'Irish');
  await settle(400);
  expect(screen.getByText("Couldn't save")).toBeOnTheScreen();

  storage.fails = () => false;
  await act(async () =>
    jest
      .mocked(AppState.addEventListener)
      .mock.calls.forEach(([, listener]) => listener('background')),
  );
  await settle(0);
  expect((await afterRestart(storage)).teams[0]!.team.defaultNameLang).toBe('ga');
});
