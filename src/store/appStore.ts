import { createStore, type StoreApi } from 'zustand';
import type { KeyValueStorage } from '../services';
import { dayOf } from '../utils';
import { createEditor, type StoreDeps } from './editor';
import { fixtureActions, type FixtureActions } from './fixtureActions';
import { importActions, type ImportActions } from './importActions';
import { pitchActions, type PitchActions } from './pitchActions';
import { reviewActions, type ReviewActions } from './reviewActions';
import { squadActions, type SquadActions } from './squadActions';
import { initialState, type AppStoreState } from './state';
import { persistence, type Persistence } from './storage/persistence';
import { teamActions, type TeamActions } from './teamActions';
import { trainingActions, type TrainingActions } from './trainingActions';

export interface AppStore
  extends
    Persistence,
    TeamActions,
    SquadActions,
    ImportActions,
    FixtureActions,
    PitchActions,
    TrainingActions,
    ReviewActions {
  store: StoreApi<AppStoreState>;
  /** Each gives the label of the step that it took, or null. */
  undo(): string | null;
  redo(): string | null;
  /** Hands the history to a screen. It starts empty, unless that screen already had it. */
  enterUndoScope(scope: string): void;
  /** Reads the day from the clock. */
  refreshToday(): void;
}

export function createAppStore(storage: KeyValueStorage, deps: StoreDeps): AppStore {
  const store = createStore<AppStoreState>(() => initialState(dayOf(deps.now())));
  const editor = createEditor(store, deps);

  return {
    store,
    ...persistence(editor, storage),
    ...teamActions(editor),
    ...squadActions(editor),
    ...importActions(editor),
    ...fixtureActions(editor),
    ...pitchActions(editor),
    ...trainingActions(editor),
    ...reviewActions(editor),
    undo: () => editor.travel('past'),
    redo: () => editor.travel('future'),

    enterUndoScope(undoScope) {
      if (undoScope !== store.getState().undoScope)
        store.setState({ undoScope, past: [], future: [] });
    },

    refreshToday() {
      const today = dayOf(deps.now());
      if (today !== editor.today()) store.setState({ today });
    },
  };
}
