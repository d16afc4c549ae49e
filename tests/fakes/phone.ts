import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import type { AndroidNativeProps } from '@react-native-community/datetimepicker';
import type { FilePrintOptions } from 'expo-print';
import { resetDisk } from './fileSystem';
import { FakeStorage } from './storage';

export const storage = new FakeStorage();
storage satisfies Pick<AsyncStorageStatic, 'getItem' | 'setItem' | 'removeItem' | 'getAllKeys'>;

export interface Size {
  width: number;
  height: number;
}

const fresh = () => ({
  /** What the user will choose in the next picker. Null cancels. */
  nextFile: null as { name: string; bytes: Buffer } | null,
  nextPhoto: null as Size | 'damaged' | 'refused' | null,
  printOutcome: 'printed' as 'printed' | 'cancelled' | 'failed',
  shareFails: false,
  isSharing: false,
  shared: [] as { name: string; bytes: Buffer; mimeType?: string }[],
  printed: [] as string[],
  pages: [] as FilePrintOptions[],
  captures: [] as Size[],
  /** How often a picture was read from a file, and the native objects not yet released. */
  decodes: 0,
  unreleased: new Set<object>(),
  savedImages: [] as (Size & { format: string })[],
  /** Android's date or time dialog, as last opened. */
  dateDialog: null as AndroidNativeProps | null,
  /** What a screen reader was given to say. */
  announced: [] as string[],
});

/** What the system was asked to do, and how it will answer. */
export const phone = fresh();

export function resetPhone(): void {
  Object.assign(phone, fresh());
  Object.assign(storage, { values: new Map(), calls: [], fails: () => false });
  resetDisk();
}

/** An error as an Expo module throws it. */
export const coded = (code: string): Error => Object.assign(new Error(code), { code });
