import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo } from 'react-native';
import { club } from '../store';

export interface Toast {
  headline: string;
  detail?: string;
  action?: { label: string; onPress(): void };
  /** Stays until it is dismissed or replaced. */
  stays?: boolean;
}

type Say = (toast: Toast | null) => void;

const SayContext = createContext<Say>(() => undefined);
const ShownContext = createContext<Toast | null>(null);

export function ToastsProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, say] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(`${toast.headline}. ${toast.detail ?? ''}`);
    if (toast.stays) return;
    // A save that is still failing comes back once a passing toast has gone.
    const next = (): void => {
      const { saveFault } = club.store.getState();
      say(saveFault && { ...saveFault, stays: true });
    };
    const timer = setTimeout(next, toast.action ? 8000 : 4000);
    return () => clearTimeout(timer);
  }, [toast]);

  useEffect(
    () =>
      club.store.subscribe(({ saveFault, refusal }, before) => {
        if (saveFault !== before.saveFault)
          say(saveFault ? { ...saveFault, stays: true } : { headline: 'Saved' });
        if (refusal && refusal !== before.refusal) say({ ...refusal, stays: true });
      }),
    [],
  );

  return (
    <SayContext value={say}>
      <ShownContext value={toast}>{children}</ShownContext>
    </SayContext>
  );
}

/** Shows a toast in place of any other, or with null dismisses it. */
export const useSay = (): Say => useContext(SayContext);

export const useShownToast = (): Toast | null => useContext(ShownContext);
