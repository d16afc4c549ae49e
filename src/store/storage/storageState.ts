import type { Fault } from '../../utils';
import type { LastBackup } from './lastBackup';
import type { UnreadableTeam } from './readStorage';

export interface StorageState {
  isLoaded: boolean;
  unreadable: UnreadableTeam[];
  /** Teams whose crest is stored but could not be read. */
  unreadCrests: string[];
  /** False if storage would not list its keys at launch. */
  isComplete: boolean;
  /** Null if this phone has no record of one. */
  lastBackup: LastBackup | null;
  /** Set for as long as changes are waiting on a write that has failed. */
  saveFault: Fault | null;
}

export const INITIAL_STORAGE_STATE: StorageState = {
  isLoaded: false,
  unreadable: [],
  unreadCrests: [],
  isComplete: true,
  lastBackup: null,
  saveFault: null,
};
