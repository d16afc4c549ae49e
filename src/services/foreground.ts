import { AppState } from 'react-native';

/** Calls back each time the app leaves the foreground, until the returned function is called. */
export function onLeavingForeground(callback: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state !== 'active') callback();
  });
  return () => subscription.remove();
}
