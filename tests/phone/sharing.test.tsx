import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { appStore } from '../../src/store';
import { aTeam, CREST } from '../builders';
import { disk } from '../fakes/fileSystem';
import { phone, storage } from '../fakes/phone';
import { afterRestart } from '../launch';
import { aSession } from '../sessionBuilders';
import { answer, pickedTeam, press, pressTwice, question, start, TEAM } from './drive';

const layOutCard = () =>
  fireEvent(screen.getByTestId('share-card'), 'layout', {
    nativeEvent: { layout: { height: 700 } },
  });

test('Print and Save PDF make an A4 file with a readable name', async () => {
  await start([pickedTeam()]);
  await press(TEAM, 'Match Day', /^v Kilmorna/, 'Print');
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
  await start([{ ...pickedTeam(), team: aTeam({ crestUri: CREST }) }]);
  await press(TEAM, 'Match Day', /^v Kilmorna/, 'Share');
  layOutCard();
  expect(screen.getByLabelText('Share image')).toBeDisabled();
  fireEvent(screen.getByLabelText('Club crest'), 'display');
  await pressTwice('Share image');
  expect(phone.shared).toMatchObject([
    { name: 'U14-Girls-v-Kilmorna-2026-06-14.png', mimeType: 'image/png' },
  ]);
  expect(phone.shared[0]!.bytes.subarray(1, 4).toString()).toBe('PNG');
});

test('the training card is shared as a PNG, and does not change when only ratings change', async () => {
  const { players } = pickedTeam();
  const ids = players.map(({ id }) => id);
  const session = aSession([ids.slice(0, 9), ids.slice(9)]);
  await start([{ ...pickedTeam(), sessions: [session] }]);
  await press(TEAM, 'Training', 'Share');
  const card = () =>
    within(screen.getByTestId('share-card'))
      .getAllByText(/./)
      .map((text) => text.props.children);
  const before = card();
  act(() => players.forEach(({ id, rating }) => appStore.editPlayer(id, { rating: 6 - rating })));
  expect(before).toContain('Aoife Brannock (GK)');
  expect(card()).toEqual(before);

  layOutCard();
  await press('Share image');
  expect(phone.shared).toMatchObject([{ mimeType: 'image/png' }]);
});

test('a backup goes through the share sheet and restores after the team is deleted', async () => {
  await start([pickedTeam()]);
  await press(TEAM, 'More', 'Back up', 'All teams', 'Delete U14 Girls');
  await answer('Delete');
  phone.nextFile = phone.shared[0]!;
  await press('Restore a backup');
  expect(question()).toContain('U14 Girls: 18 players, 1 match');
  await answer('Replace all');
  expect((await afterRestart(storage)).teams).toMatchObject([pickedTeam()]);
});

test('a share sheet that will not open is reported, and can be tried again', async () => {
  await start([pickedTeam()]);
  phone.shareFails = true;
  await press(TEAM, 'More', 'Back up');
  expect(screen.getByText(/^Couldn't /)).toBeOnTheScreen();
  phone.shareFails = false;
  await press('Back up');
  expect(screen.queryByText(/^Couldn't /)).toBeNull();
  expect(phone.shared).toHaveLength(1);
});
