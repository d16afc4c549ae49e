import { readFileSync } from 'node:fs';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { phone } from '../fakes/phone';
import { pickedTeam, press, pressTwice, start, TEAM, teams, type } from './drive';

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
    expect(screen.getByLabelText(/^Goalkeeper, .*empty/)).toBeOnTheScreen();
    expect(teams()[0]!.players).toContainEqual(
      expect.objectContaining({ nameEn: 'Cillian Brody', status: 'injured' }),
    );
  });

  test('a split, then a score and its export', async () => {
    await start([pickedTeam()], fontScale);
    await press(TEAM, 'Training', 'Split into 2 teams');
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
    type('Team name', 'Minors');
    phone.nextFile = { name: 'panel.csv', bytes: readFileSync('tests/panels/twenty-rows.csv') };
    await press('Save team', 'Import', 'Choose a file');
    await pressTwice('Import 18 players');
    expect(screen.getByText('18 added, 2 skipped')).toBeOnTheScreen();
    expect(teams()[0]!.players).toHaveLength(18);
  });
});

test('double taps create nothing twice', async () => {
  await start();
  await pressTwice('Try a sample squad');
  await press('Add player');
  type('English name', 'Tara Furey');
  await pressTwice('Save and add another');
  type('English name', 'Orla Yore');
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
