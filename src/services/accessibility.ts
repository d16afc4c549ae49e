import { AccessibilityInfo, Platform } from 'react-native';

/** A phone's screen reader says nothing for `role="alert"` or `role="status"`. */
export function announce(words: string): void {
  // Unless they are queued, VoiceOver cuts each announcement short with the next.
  if (Platform.OS === 'ios')
    AccessibilityInfo.announceForAccessibilityWithOptions(words, { queue: true });
  else AccessibilityInfo.announceForAccessibility(words);
}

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
