import { readFileSync } from 'node:fs';
import { screen } from '@testing-library/react-native';
import { aDocument } from '../builders';
import { phone } from '../fakes/phone';
import {
  answer,
  goBackAsSystem,
  pickedTeam,
  press,
  question,
  start,
  TEAM,
  teams,
  type,
} from './drive';

test("the system's Back leaves a form with no edits, and asks before losing typing", async () => {
  await start([aDocument()]);
  await press(TEAM, 'Add player');
  await goBackAsSystem();
  expect([question(), screen.queryByLabelText('English name')]).toEqual([undefined, null]);

  await press('Add player');
  type('English name', 'Tara Furey');
  await goBackAsSystem();
  await answer('Keep editing');
  expect(screen.getByLabelText('English name')).toHaveDisplayValue('Tara Furey');
  await goBackAsSystem();
  await answer('Discard');
  expect([screen.queryByLabelText('English name'), teams()[0]!.players]).toEqual([null, []]);
});

test("the system's Back steps from an import's preview to its start, and then out", async () => {
  await start([aDocument()]);
  phone.nextFile = { name: 'panel.csv', bytes: readFileSync('tests/panels/twenty-rows.csv') };
  await press(TEAM, 'Import', 'Choose a file');
  expect(screen.getByLabelText('Import 18 players')).toBeOnTheScreen();
  await goBackAsSystem();
  expect(screen.getByLabelText('Choose a file')).toBeOnTheScreen();
  await goBackAsSystem();
  expect(screen.getByLabelText('Add player')).toBeOnTheScreen();
});

test("the system's Back steps from Who's here to the teams, and then to Home", async () => {
  await start([pickedTeam()]);
  await press(TEAM, 'Training', 'Split into 2 teams', "Who's here");
  await goBackAsSystem();
  expect(screen.getByLabelText('Re-split')).toBeOnTheScreen();
  await goBackAsSystem();
  expect(screen.getByLabelText('Create team')).toBeOnTheScreen();
});
