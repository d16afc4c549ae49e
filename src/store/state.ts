import type { TeamDocument } from '../types';
import type { Fault } from '../utils';
import { INITIAL_PITCH_STATE, type PitchState } from './pitchState';
import { INITIAL_STORAGE_STATE, type StorageState } from './storage/storageState';
import { INITIAL_TRAINING_STATE, type TrainingState } from './trainingState';

/** A state of the open team to go back or forward to, and the gesture that lies between. */
export interface Step {
  id: number;
  label: string;
  document: TeamDocument;
}

/** All that belongs to one visit to a team, and ends when a team is opened or replaced. */
export interface VisitState extends TrainingState {
  openTeamId: string | null;
  pitch: PitchState;
  /** The screen whose history this is. */
  undoScope: string | null;
  past: Step[];
  future: Step[];
}

export interface AppStoreState extends StorageState, VisitState {
  /** The day that screens show and actions work on, so that the two never disagree. */
  today: string;
  teams: TeamDocument[];
  /** The latest change that was refused. */
  refusal: Fault | null;
}

export const NO_VISIT: VisitState = {
  ...INITIAL_TRAINING_STATE,
  openTeamId: null,
  pitch: INITIAL_PITCH_STATE,
  undoScope: null,
  past: [],
  future: [],
};

export const initialState = (today: string): AppStoreState => ({
  ...INITIAL_STORAGE_STATE,
  ...NO_VISIT,
  today,
  teams: [],
  refusal: null,
});

export const findTeam = (
  state: AppStoreState,
  teamId: string | null | undefined,
): TeamDocument | undefined => state.teams.find(({ team }) => team.id === teamId);

export const openTeamOf = (state: AppStoreState): TeamDocument | undefined =>
  findTeam(state, state.openTeamId);
