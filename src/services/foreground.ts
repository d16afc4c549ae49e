import { AppState } from 'react-native';

/** Calls back at each crossing, until the returned function is called. */
const onCrossing =
  (isEntering: boolean) =>
  (callback: () => void): (() => void) => {
    const subscription = AppState.addEventListener('change', (state) => {
      if ((state === 'active') === isEntering) callback();
    });
    return () => subscription.remove();
  };

export const onEnteringForeground = onCrossing(true);
export const onLeavingForeground = onCrossing(false);
