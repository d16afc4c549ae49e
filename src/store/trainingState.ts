import type { TrainingSession } from '../types';

/** What the Training tab shows beyond its session. None of it is stored. */
export interface TrainingState {
  /** The session on the Training tab. Null is today's, and an id that is not stored a blank one. */
  openSessionId: string | null;
  /** True while the ticks of a split session are being changed. */
  isAmending: boolean;
  /**
   * The split as it stood before the ticks were last changed. Each tick starts from it again, so
   * that the changes are settled together and a player who is ticked again goes back to their side.
   */
  beforeTicks: TrainingSession | null;
}

export const INITIAL_TRAINING_STATE: TrainingState = {
  openSessionId: null,
  isAmending: false,
  beforeTicks: null,
};
