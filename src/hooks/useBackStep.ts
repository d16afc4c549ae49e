import { useIsFocused, usePreventRemove } from '@react-navigation/native';

/**
 * While a screen shows a step of its own, every way back calls `stepBack` and the screen stays:
 * the header's arrow, Android's Back and the iOS swipe. Null lets them leave.
 */
export function useBackStep(stepBack: (() => void) | null): void {
  // A tab that is not on show must not hold the whole hub.
  usePreventRemove(useIsFocused() && stepBack !== null, () => stepBack?.());
}
