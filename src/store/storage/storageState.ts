import type { Fault } from '../../utils';
import type { UnreadableTeam } from './readStorage';

export interface StorageState {
  isLoaded: boolean;
  unreadable: UnreadableTeam[];
  /** Teams whose crest is stored but could not be read. */
  unreadCrests: string[];
  /** False if storage would not list its keys at launch. */
  isComplete: boolean;
  /** Set for as long as changes are waiting on a write that has failed. */
  saveFault: Fault | null;
}

export const INITIAL_STORAGE_STATE: StorageState = {
  isLoaded: false,
  unreadable: [],
  unreadCrests: [],
  isComplete: true,
  saveFault: null,
};
