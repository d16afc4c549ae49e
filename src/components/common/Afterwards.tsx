import { useDeferredValue, type ReactNode } from 'react';

interface AfterwardsProps {
  /** True once the content may be on the screen, and so can no longer wait. */
  isDue?: boolean;
  children: ReactNode;
}

/** Content that is off the screen. It is drawn, and redrawn, after what is in view. */
export function Afterwards({ isDue, children }: AfterwardsProps): ReactNode {
  const later = useDeferredValue(children, null);
  return isDue ? children : later;
}

/** False for a screen's first drawing, which need hold only what is in view. */
export const useHasOpened = (): boolean => useDeferredValue(true, false);

/** Content that is off the screen at first. It waits only once, so it can hold text fields. */
export function AfterOpening({ children }: { children: ReactNode }): ReactNode {
  return useHasOpened() && children;
}
