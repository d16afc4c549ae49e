import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { aDocument, CREST } from '../builders';
import { disk } from '../fakes/fileSystem';
import { phone } from '../fakes/phone';
import { press, pressTwice, start, TEAM, teams, type } from './drive';

test('a date picked at midnight in an Irish summer stays on its day', async () => {
  await start([aDocument()]);
  await press(TEAM, 'Match Day', 'New match');
  const midnight = new Date('2027-06-13T23:00:00Z');
  if (Platform.OS === 'android') {
    await press(/^Date, /);
    act(() => phone.dateDialog!.onValueChange!({} as never, midnight));
  } else fireEvent(screen.getByLabelText('Date'), 'valueChange', {}, midnight);
  type('Opponent', 'Kilmorna');
  await pressTwice('Pick the team');
  expect(teams()[0]!.matches).toMatchObject([{ date: '2027-06-14' }]);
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

test('a damaged photo is explained, and the next becomes the crest, leaving nothing behind', async () => {
  await start();
  await press('Create team');
  type('Team name', 'Minors');
  phone.nextPhoto = 'damaged';
  await press('Choose crest');
  expect(screen.getByText(/^It may be damaged, or not a picture/)).toBeOnTheScreen();
  phone.nextPhoto = { width: 4000, height: 3000 };
  await press('Choose crest', 'Save team');
  expect(teams()[0]!.team.crestUri).toBe(CREST);
  expect([disk.files.size, phone.unreleased.size]).toEqual([0, 0]);
});

test('a cancelled file picker changes nothing, and a wrong file is refused and deleted', async () => {
  await start();
  await press('Restore a backup');
  expect(screen.queryByText('Not a backup file')).toBeNull();
  phone.nextFile = { name: 'other.json', bytes: Buffer.from('{"some":"thing"}') };
  await press('Restore a backup');
  expect(screen.getByText('Not a backup file')).toBeOnTheScreen();
  expect([disk.files.size, teams()]).toEqual([0, []]);
});
