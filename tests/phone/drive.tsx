// The whole app on a fake phone. Importing this turns on fake timers.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import {
  Alert,
  AppState,
  DeviceEventEmitter,
  Dimensions,
  Platform,
  type AppStateStatus,
} from 'react-native';
import { App } from '../../App';
import { autoFill, emptyLineup } from '../../src/rules';
import { appStore } from '../../src/store';
import type { TeamDocument } from '../../src/types';
import { aDocument, aMatch, exactSquad } from '../builders';
import { storage } from '../fakes/phone';

type Label = string | RegExp;

// An evening, whatever the hour of the run, since the small hours count as the night before.
jest.useFakeTimers({ now: new Date().setHours(19, 0, 0, 0) });

const alerts = jest.spyOn(Alert, 'alert');

afterEach(async () => {
  alerts.mockClear();
  jest.mocked(AppState.addEventListener).mockClear();
  storage.fails = () => false;
  await appStore.flush();
});

/** The label of the usual team's card on Home. */
export const TEAM = /^U14 Girls, /;

/** Eighteen players, and a match for which they are all named. */
export function pickedTeam(): TeamDocument {
  const players = exactSquad(18);
  const match = aMatch({ date: '2026-06-14', ...autoFill(emptyLineup(), players) });
  return aDocument({ players, matches: [match] });
}

export const teams = () => appStore.store.getState().teams;

export const settle = (time = 50) => act(() => jest.advanceTimersByTimeAsync(time));

export async function start(stored: TeamDocument[] = [], fontScale = 1) {
  const size = { width: 360, height: 640, scale: 3, fontScale };
  Dimensions.set({ window: size, screen: size });
  // The app's one store outlives a test and remembers what it saved, so it does the replacing.
  await appStore.restore(stored);
  render(<App />);
  await settle();
}

export async function press(...labels: Label[]) {
  for (const label of labels) {
    fireEvent.press(screen.getByLabelText(label));
    await settle();
  }
}

/** Both presses arrive before the app has drawn again. */
export async function pressTwice(label: Label) {
  const button = screen.getByLabelText(label);
  await act(async () => [1, 2].forEach(() => fireEvent.press(button)));
  await settle();
}

export const type = (label: string, text: string) =>
  fireEvent.changeText(screen.getByLabelText(label), text);

/** The title and message of the last system alert. */
export const question = () => alerts.mock.lastCall?.slice(0, 2).join(' ');

export async function answer(text: string) {
  const button = alerts.mock.lastCall![2]!.find((one) => one.text === text)!;
  alerts.mockClear();
  await act(async () => button.onPress!());
  await settle();
}

/** Android's Back, or the iOS swipe from the edge, as react-native-screens reports it. */
export async function goBackAsSystem() {
  await act(async () => {
    if (Platform.OS === 'android') return DeviceEventEmitter.emit('hardwareBackPress');
    const { props } = screen.UNSAFE_root.findAll(({ type }) => `${type}` === 'RNSScreen')
      .filter((one) => 'preventNativeDismiss' in one.props && one.props.onNativeDismissCancelled)
      .at(-1)!;
    const report = props.preventNativeDismiss ? props.onNativeDismissCancelled : props.onDismissed;
    report({ nativeEvent: { dismissCount: 1 } });
  });
  await settle();
}

export async function moveTo(state: AppStateStatus) {
  await act(async () => {
    for (const [event, listener] of jest.mocked(AppState.addEventListener).mock.calls)
      if (event === 'change') listener(state);
  });
  await settle(0);
}
