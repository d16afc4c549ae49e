import AsyncStorage from '@react-native-async-storage/async-storage';

/** Key by key on purpose: one bad row fails a whole `multiGet`, and `multiSet` is not atomic on iOS. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export const phoneStorage: KeyValueStorage = AsyncStorage;
