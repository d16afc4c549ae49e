import { screen } from '@testing-library/react-native';
import { daysFromNow } from '../builders';
import { disk, leaveInCache } from '../fakes/fileSystem';
import { storage } from '../fakes/phone';
import { afterRestart } from '../launch';
import { moveTo, pickedTeam, press, settle, start, TEAM, teams } from './drive';

test('a failed save is shown, and leaving the foreground saves at once', async () => {
  await start([pickedTeam()]);
  storage.fails = (call) => call === 'setItem';
  await press(TEAM, 'More', 'Irish');
  await settle(400);
  expect(screen.getByText("Couldn't save")).toBeOnTheScreen();

  storage.fails = () => false;
  await moveTo('background');
  expect((await afterRestart(storage)).teams[0]!.team.defaultNameLang).toBe('ga');
});

test("a resume on a new day starts a new session, and keeps last night's", async () => {
  await start([pickedTeam()]);
  await press(TEAM, 'Training', 'Split into 2 teams');
  const lastNight = teams()[0]!.sessions[0]!;
  await moveTo('background');
  // No timer runs while the app sleeps.
  jest.setSystemTime(Date.now() + 24 * 3_600_000);
  await moveTo('active');
  await press('Split into 2 teams');
  expect(teams()[0]!.sessions).toMatchObject([lastNight, { date: daysFromNow(0) }]);
  expect(lastNight.date).toBe(daysFromNow(-1));
});

test('a launch clears away a copy that a picker left', async () => {
  leaveInCache('DocumentPicker', 'csv', Buffer.from('Tara Furey'));
  await start();
  expect(disk.files.size).toBe(0);
});
