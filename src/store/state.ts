import type { TeamDocument } from '../types';
import type { UnreadableTeam } from './storage/readStorage';

/** One or two three-up ticks by match id. A match itself stores three or none. */
export type ThreeUpDrafts = Record<string, string[]>;

/** A state of the open team to go back or forward to, and the gesture that lies between. */
export interface Step {
  label: string;
  document: TeamDocument;
  threeUpDrafts: ThreeUpDrafts;
}

export interface Fault {
  headline: string;
  detail: string;
}

export interface AppStoreState {
  isLoaded: boolean;
  teams: TeamDocument[];
  unreadable: UnreadableTeam[];
  /** Teams whose crest is stored but could not be read. */
  unreadCrests: string[];
  /** False if storage would not list its keys at launch. */
  isComplete: boolean;
  openTeamId: string | null;
  /** The session on the Training tab. Null is the latest coming one, and 'new' a blank one. */
  openSessionId: string | null;
  past: Step[];
  future: Step[];
  threeUpDrafts: ThreeUpDrafts;
  /** Set for as long as changes are waiting on a write that has failed. */
  saveFault: Fault | null;
  /** The latest change that was refused. */
  refusal: Fault | null;
}

export const INITIAL_STATE: AppStoreState = {
  isLoaded: false,
  teams: [],
  unreadable: [],
  unreadCrests: [],
  isComplete: true,
  openTeamId: null,
  openSessionId: null,
  past: [],
  future: [],
  threeUpDrafts: {},
  saveFault: null,
  refusal: null,
};

export const findTeam = (
  state: AppStoreState,
  teamId: string | null | undefined,
): TeamDocument | undefined => state.teams.find(({ team }) => team.id === teamId);

export const openTeamOf = (state: AppStoreState): TeamDocument | undefined =>
  findTeam(state, state.openTeamId);

/** True while a stored crest could not be read and no other has been chosen. */
export const lacksCrest = (state: AppStoreState): boolean =>
  state.unreadCrests.some((teamId) => findTeam(state, teamId)?.team.crestUri === null);
