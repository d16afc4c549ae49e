import { act, screen } from '@testing-library/react-native';
import {
  DeviceEventEmitter,
  KeyboardAvoidingView,
  Modal,
  Platform,
  ScrollView,
  StyleSheet,
  TextInput,
} from 'react-native';
import { aDocument } from '../builders';
import { phone, storage } from '../fakes/phone';
import { pickedTeam, press, settle, start, TEAM } from './drive';

/** What a screen reader is given to say because of some work. */
async function heardFrom(work: () => Promise<unknown>) {
  phone.announced = [];
  await work();
  return phone.announced.join(' | ');
}

describe('a screen reader hears', () => {
  test("a field's error, at each refused save", async () => {
    await start();
    await press('Create team');
    expect(await heardFrom(() => press('Save team'))).toMatch(/^Enter /);
    expect(await heardFrom(() => press('Save team'))).toMatch(/^Enter /);
  });

  test('a refused file', async () => {
    await start();
    phone.nextFile = { name: 'other.json', bytes: Buffer.from('{}') };
    expect(await heardFrom(() => press('Restore a backup'))).toContain('Not a backup file');
  });

  test("a split's verdict, and a failed save", async () => {
    await start([pickedTeam()]);
    await press(TEAM, 'Training');
    storage.fails = (call) => call === 'setItem';
    expect(await heardFrom(() => press('Split into 2 teams'))).toMatch(/:\s\d+\sv\s\d+/);
    expect(await heardFrom(() => settle(400))).toContain("Couldn't save");
  });
});

describe('with the keyboard open', () => {
  const losingFirstTap = (within = screen.UNSAFE_root) =>
    within
      .findAllByType(ScrollView)
      .filter(({ props }) => !['handled', 'always'].includes(props.keyboardShouldPersistTaps));

  test('a form ends where the keyboard begins', async () => {
    await start([aDocument()]);
    await press(TEAM, 'Add player');
    const page = screen.UNSAFE_getAllByType(KeyboardAvoidingView).at(-1)!;
    const view = () => page.findAll(({ type }) => `${type}` === 'View')[0]!;
    await act(async () => {
      await view().props.onLayout({ persist() {}, nativeEvent: { layout: { y: 0, height: 640 } } });
      DeviceEventEmitter.emit(Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow', {
        endCoordinates: { screenY: 380, height: 260 },
      });
    });
    expect(StyleSheet.flatten(view().props.style).paddingBottom).toBe(260);
    await act(async () => {
      for (const name of ['keyboardWillHide', 'keyboardDidHide']) DeviceEventEmitter.emit(name);
    });
    expect(StyleSheet.flatten(view().props.style).paddingBottom).toBe(0);
  });

  test.each(['Add player', 'Import'])(
    'the long field behind %s leaves the scrolling to its page, and the first tap counts',
    async (button) => {
      await start([aDocument()]);
      await press(TEAM, button);
      const long = screen.UNSAFE_getAllByType(TextInput).filter(({ props }) => props.multiline);
      expect(long.map(({ props }) => props.scrollEnabled)).toEqual([false]);
      expect(losingFirstTap(screen.UNSAFE_getAllByType(KeyboardAvoidingView).at(-1))).toEqual([]);
    },
  );

  test('the first tap in a sheet counts', async () => {
    await start([pickedTeam()]);
    await press(TEAM, /^Status and rating of Aoife Brannock/);
    const sheet = screen.UNSAFE_getByType(Modal);
    expect(losingFirstTap(sheet)).toEqual([]);
    // A touch passes down through whatever draws the sheet, though the Modal covers it.
    for (let above = sheet.parent; above; above = above.parent)
      if (above.type === ScrollView) expect(above.props.keyboardShouldPersistTaps).toBeDefined();
  });
});
