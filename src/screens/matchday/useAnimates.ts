import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** False while the phone is set to reduce motion. */
export function useAnimates(): boolean {
  const [isReduced, setReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced);
    return () => subscription.remove();
  }, []);
  return !isReduced;
}
