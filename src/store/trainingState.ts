/** What the Training tab shows beyond its session. None of it is stored. */
export interface TrainingState {
  /** The session on the Training tab. Null is the latest coming one, and 'new' a blank one. */
  openSessionId: string | null;
}

export const INITIAL_TRAINING_STATE: TrainingState = { openSessionId: null };
