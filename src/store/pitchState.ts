/** What the open pitch shows beyond its match. None of it is stored. */
export interface PitchState {
  /** What the last gesture did. */
  note: string | null;
}

export const INITIAL_PITCH_STATE: PitchState = { note: null };
