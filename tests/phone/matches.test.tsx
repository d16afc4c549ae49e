import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { aDocument } from '../builders';
import { phone } from '../fakes/phone';
import { goBackAsSystem, pickedTeam, press, pressTwice, start, TEAM, teams, type } from './drive';

const match = () => teams()[0]!.matches[0]!;

test('a throw-in time is picked in local time, and can be cleared', async () => {
  await start([aDocument()]);
  await press(TEAM, 'Match Day', 'New match', /^More details/, 'Throw-in time, not set');
  const evening = new Date('2027-06-14T18:30:00Z');
  if (Platform.OS === 'android') {
    expect(phone.dateDialog).toMatchObject({ mode: 'time' });
    act(() => phone.dateDialog!.onValueChange!({} as never, evening));
  } else fireEvent(screen.getByLabelText('Throw-in time'), 'valueChange', {}, evening);
  type('Opponent', 'Kilmorna');
  await press('Pick the team');
  expect(match().time).toBe('19:30');

  await press('Back', 'Edit match against Kilmorna', 'Clear time', 'Save match');
  expect(match().time).toBeUndefined();
});

test('jerseys are fixed by a print, but not by one known to have failed or been cancelled', async () => {
  await start([pickedTeam()]);
  await press(TEAM, 'Match Day', /^v Kilmorna/, 'Print');
  // Android does not say that its dialog was cancelled.
  for (const outcome of ['failed', Platform.OS === 'ios' ? 'cancelled' : 'failed'] as const) {
    phone.printOutcome = outcome;
    await press('Print');
    expect(match().jerseys).toBeUndefined();
  }
  phone.printOutcome = 'printed';
  await press('Print');
  expect(match().jerseys).toMatchObject({ p0: 1, p14: 15 });
  expect(screen.getByText('Jerseys are fixed')).toBeOnTheScreen();
});

test("another game is made once, and its pitch takes the last one's place", async () => {
  await start([pickedTeam()]);
  await press(TEAM, 'Match Day', /^v Kilmorna/, 'More', /^Another game/);
  type('Opponent', 'Glenroe');
  await pressTwice('Pick the team');
  expect(teams()[0]!.matches.map(({ opponent }) => opponent)).toEqual(['Kilmorna', 'Glenroe']);
  await goBackAsSystem();
  expect(screen.getByLabelText('Edit match against Glenroe')).toBeOnTheScreen();
});
