import { useSyncExternalStore } from 'react';
import { onEnteringForeground } from '../services';
import { dayOf } from '../utils';

const today = (): string => dayOf(new Date());

/** The local day. A phone can keep the app in memory for weeks, so it is read again on each return. */
export const useToday = (): string => useSyncExternalStore(onEnteringForeground, today);
