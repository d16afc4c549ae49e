import type { Fault } from '../../utils';
import type { LastBackup } from './lastBackup';
import type { UnreadableTeam } from './readStorage';

/** A team that opened only in part. Its original text is kept for as long as it is listed. */
export interface DamagedTeam {
  id: string;
  /** Each a phrase: "the session on 2026-02-30". */
  losses: string[];
}

export interface StorageState {
  isLoaded: boolean;
  unreadable: UnreadableTeam[];
  damaged: DamagedTeam[];
  /** Teams whose crest is stored but could not be read. */
  unreadCrests: string[];
  /** False while there may be stored teams that have not been seen. */
  isComplete: boolean;
  /** Null if this phone has no record of one. */
  lastBackup: LastBackup | null;
  /** Set for as long as changes are waiting on a write that has failed. */
  saveFault: Fault | null;
}

export const INITIAL_STORAGE_STATE: StorageState = {
  isLoaded: false,
  unreadable: [],
  damaged: [],
  unreadCrests: [],
  isComplete: true,
  lastBackup: null,
  saveFault: null,
};
