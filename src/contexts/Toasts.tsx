import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { announce } from '../services';
import { appStore, type AppStoreState } from '../store';
import type { Fault } from '../utils';

export interface Toast {
  headline: string;
  detail?: string;
  /** Offers to undo the step just taken. The toast goes once that is no longer the latest step. */
  offersUndo?: boolean;
  /** Stays until it is dismissed or replaced. */
  stays?: boolean;
}

export interface Messages {
  toast: Toast | null;
  /** Shown apart from the toast, which comes and goes, for as long as anything is unsaved. */
  saveFault: Fault | null;
  /** A sheet covers its page, so it draws the messages in the page's stead. */
  isSheetOpen: boolean;
}

type Notify = (toast: Toast | null) => void;

const NotifyContext = createContext<Notify>(() => undefined);
const SheetCountContext = createContext<(change: (count: number) => number) => void>(
  () => undefined,
);
const MessagesContext = createContext<Messages>({
  toast: null,
  saveFault: null,
  isSheetOpen: false,
});

const latestStep = ({ past }: AppStoreState): number | undefined => past.at(-1)?.id;

const announceMessage = ({ headline, detail = '' }: Toast): void =>
  announce(`${headline}. ${detail}`);

export function ToastsProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);
  const [saveFault, setSaveFault] = useState(() => appStore.store.getState().saveFault);
  const [sheets, countSheets] = useState(0);

  useEffect(() => {
    if (!toast) return;
    announceMessage(toast);
    if (toast.stays) return;
    const timer = setTimeout(() => setToast(null), toast.offersUndo ? 8000 : 4000);
    return () => clearTimeout(timer);
  }, [toast]);

  useEffect(() => {
    if (saveFault) announceMessage(saveFault);
  }, [saveFault]);

  const offersUndo = toast?.offersUndo;
  useEffect(
    () =>
      appStore.store.subscribe((state, before) => {
        if (offersUndo && latestStep(state) !== latestStep(before)) setToast(null);
        if (state.refusal && state.refusal !== before.refusal)
          setToast({ ...state.refusal, stays: true });
        if (state.saveFault === before.saveFault) return;
        setSaveFault(state.saveFault);
        if (!state.saveFault) setToast((shown) => shown ?? { headline: 'Saved' });
      }),
    [offersUndo],
  );

  return (
    <NotifyContext value={setToast}>
      <SheetCountContext value={countSheets}>
        <MessagesContext value={{ toast, saveFault, isSheetOpen: sheets > 0 }}>
          {children}
        </MessagesContext>
      </SheetCountContext>
    </NotifyContext>
  );
}

/** Shows a toast in place of any other, or with null dismisses it. */
export const useNotify = (): Notify => useContext(NotifyContext);

export const useMessages = (): Messages => useContext(MessagesContext);

/** For a sheet: it draws the messages for as long as it is mounted. */
export function useSheetPresence(): void {
  const countSheets = useContext(SheetCountContext);
  useEffect(() => {
    countSheets((count) => count + 1);
    return () => countSheets((count) => count - 1);
  }, [countSheets]);
}
