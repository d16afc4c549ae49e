import { useCallback, useLayoutEffect, useRef } from 'react';

/** A handler that keeps one identity but runs the latest code, so memoised rows do not redraw. */
export function useSteady<Args extends unknown[]>(
  handler: (...args: Args) => void,
): (...args: Args) => void {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((...args: Args) => latest.current(...args), []);
}
