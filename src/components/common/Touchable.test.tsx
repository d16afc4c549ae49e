import { fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { Touchable } from './Touchable';

// Every control is in one place, as when each replaces the last.
Object.assign(View.prototype, {
  getBoundingClientRect: () => ({ left: 0, top: 500, right: 120, bottom: 548 }),
});

test("a phone's stray second tap is ignored, by the touch's own time, and a screen reader's is not", () => {
  const pressed: string[] = [];
  const press = (label: string, nativeEvent: object) => {
    render(<Touchable label={label} onPress={() => pressed.push(label)} />);
    // `timeStamp` is when the script heard of it, which on a busy phone is much later.
    fireEvent.press(screen.getByLabelText(label), {
      nativeEvent,
      timeStamp: pressed.length * 9000,
    });
  };
  const touch = (timestamp: number) => ({ pageX: 60, pageY: 520, timestamp });
  press('Leave out', touch(1000));
  press('Auto-fill', touch(1160));
  press('Undo', { target: 42 });
  press('More', touch(1600));
  expect(pressed).toEqual(['Leave out', 'Undo', 'More']);
});
