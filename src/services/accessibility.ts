import { AccessibilityInfo } from 'react-native';

/** A phone's screen reader says nothing for `role="alert"` or `role="status"`. */
export const announce = (words: string): void => AccessibilityInfo.announceForAccessibility(words);

let reducesMotion = false;

/** Follows the phone's setting until the returned function is called. */
export function watchReducedMotion(): () => void {
  const note = (isOn: boolean): void => void (reducesMotion = isOn);
  void AccessibilityInfo.isReduceMotionEnabled().then(note);
  const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', note);
  return () => subscription?.remove();
}

/** Known ahead of time, since an animation must decide on its first frame. */
export const prefersReducedMotion = (): boolean => reducesMotion;
