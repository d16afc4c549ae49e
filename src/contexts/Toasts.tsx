import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo } from 'react-native';
import { appStore } from '../store';

export interface Toast {
  headline: string;
  detail?: string;
  action?: { label: string; onPress(): void };
  /** Stays until it is dismissed or replaced. */
  stays?: boolean;
}

type Notify = (toast: Toast | null) => void;

const NotifyContext = createContext<Notify>(() => undefined);
const ShownContext = createContext<Toast | null>(null);

export function ToastsProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, notify] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(`${toast.headline}. ${toast.detail ?? ''}`);
    if (toast.stays) return;
    // A save that is still failing comes back once a passing toast has gone.
    const next = (): void => {
      const { saveFault } = appStore.store.getState();
      notify(saveFault && { ...saveFault, stays: true });
    };
    const timer = setTimeout(next, toast.action ? 8000 : 4000);
    return () => clearTimeout(timer);
  }, [toast]);

  useEffect(
    () =>
      appStore.store.subscribe(({ saveFault, refusal }, before) => {
        if (saveFault !== before.saveFault)
          notify(saveFault ? { ...saveFault, stays: true } : { headline: 'Saved' });
        if (refusal && refusal !== before.refusal) notify({ ...refusal, stays: true });
      }),
    [],
  );

  return (
    <NotifyContext value={notify}>
      <ShownContext value={toast}>{children}</ShownContext>
    </NotifyContext>
  );
}

/** Shows a toast in place of any other, or with null dismisses it. */
export const useNotify = (): Notify => useContext(NotifyContext);

export const useShownToast = (): Toast | null => useContext(ShownContext);
