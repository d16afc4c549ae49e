import type { Slot } from '../types';

export type PitchSheet = 'options' | 'threeUp' | 'substitutions' | 'panelSize' | 'jersey';

/** What the open pitch shows beyond its match. None of it is stored. */
export interface PitchState {
  /** The selected player. */
  playerId: string | null;
  /** The selected empty place. */
  slot: Slot | null;
  /** What the last gesture did, and what else came of it. */
  note: string | null;
  detail: string | null;
  sheet: PitchSheet | null;
}

export const INITIAL_PITCH_STATE: PitchState = {
  playerId: null,
  slot: null,
  note: null,
  detail: null,
  sheet: null,
};
