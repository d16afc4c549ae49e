import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { aDocument, exactSquad, TEAM_ID } from '../../../tests/builders';
import { storage } from '../../../tests/fakes/phone';
import { afterRestart } from '../../../tests/launch';
import { storedEntries } from '../../../tests/storedEntries';
import { appStore } from '../../store';
import { CrashBoundary } from './CrashBoundary';

test('a screen that fails to draw loses nothing, not even a change that is yet to be saved', async () => {
  storage.values = new Map(storedEntries([aDocument({ players: exactSquad(3) })]));
  await appStore.load();
  appStore.openTeam(TEAM_ID);
  appStore.editPlayer('p0', { nameEn: 'Tara Furey' });
  const { teams } = appStore.store.getState();

  const logged = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  let isBroken = true;
  const Fragile = () => {
    if (isBroken) throw new Error('broken');
    return <Text>Mended</Text>;
  };
  render(
    <CrashBoundary>
      <Fragile />
    </CrashBoundary>,
  );
  isBroken = false;
  fireEvent.press(screen.getByLabelText('Back to your teams'));
  logged.mockRestore();
  expect(screen.getByText('Mended')).toBeOnTheScreen();

  await appStore.flush();
  expect(teams[0]!.players[0]!.nameEn).toBe('Tara Furey');
  expect(appStore.store.getState().teams).toBe(teams);
  expect((await afterRestart(storage)).teams).toEqual(teams);
});
