import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { storage } from '../../../tests/fakes/phone';
import { CrashBoundary } from './CrashBoundary';

test('a screen that fails to draw leaves the data alone', () => {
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
  expect(storage.writes).toEqual([]);
});
