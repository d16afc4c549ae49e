import { createStore, type StoreApi } from 'zustand';
import type { KeyValueStorage } from '../services';
import type { TeamDocument } from '../types';
import { causeOf } from '../utils';
import { createEditor, type StoreDeps } from './editor';
import { matchActions, type MatchActions } from './matchActions';
import { readStorage } from './storage/readStorage';
import { reviewActions, type ReviewActions } from './reviewActions';
import { createSaveQueue } from './storage/saveQueue';
import { openTeamStorage, type TeamStorage } from './storage/teamStorage';
import { squadActions, type SquadActions } from './squadActions';
import { INITIAL_STATE, type AppStoreState } from './state';
import { teamActions, type TeamActions } from './teamActions';
import { trainingActions, type TrainingActions } from './trainingActions';

export interface AppStore
  extends TeamActions, SquadActions, MatchActions, TrainingActions, ReviewActions {
  store: StoreApi<AppStoreState>;
  /** Reads storage afresh, unless that would drop changes that are not yet saved. */
  load(): Promise<void>;
  flush(): Promise<void>;
  /** Replaces all data, or throws and changes nothing. */
  restore(teams: TeamDocument[]): Promise<void>;
  /** Each gives the label of the step that it took, or null. */
  undo(): string | null;
  redo(): string | null;
  forgetHistory(): void;
}

export function createAppStore(storage: KeyValueStorage, deps: StoreDeps): AppStore {
  const store = createStore<AppStoreState>(() => INITIAL_STATE);
  const editor = createEditor(store, deps);
  let teamStorage: TeamStorage | null = null;

  const queue = createSaveQueue(
    async () => teamStorage?.save(store.getState()),
    (failure) => {
      // A fault is reported once, not at every retry.
      if (Boolean(failure) === Boolean(store.getState().saveFault)) return;
      const detail = `${causeOf(failure?.error)}\nYour changes are kept while the app is open, and it will keep trying.`;
      store.setState({ saveFault: failure && { headline: "Couldn't save", detail } });
    },
  );

  store.subscribe((state, before) => {
    if (
      before.isLoaded &&
      (state.teams !== before.teams || state.unreadable !== before.unreadable)
    ) {
      queue.schedule();
    }
  });

  async function read(): Promise<void> {
    const held = store.getState();
    const reading = await readStorage(storage);
    if (store.getState().teams !== held.teams) return;
    teamStorage = openTeamStorage(storage, reading, deps.newId);
    store.setState({
      ...INITIAL_STATE,
      isLoaded: true,
      teams: reading.teams.map(({ document }) => document),
      unreadable: reading.unreadable,
      unreadCrests: reading.teams.flatMap(({ crestKey, document: { team } }) =>
        crestKey && !team.crestUri ? [team.id] : [],
      ),
      isComplete: reading.isComplete,
    });
  }

  async function load(): Promise<void> {
    await queue.flush();
    if (!store.getState().saveFault) await queue.inTurn(read);
  }

  return {
    store,
    load,
    ...teamActions(editor),
    ...squadActions(editor),
    ...matchActions(editor),
    ...trainingActions(editor),
    ...reviewActions(editor),
    flush: queue.flush,
    undo: () => editor.travel('past'),
    redo: () => editor.travel('future'),
    forgetHistory: () => store.setState({ past: [], future: [] }),

    async restore(teams) {
      if (!store.getState().isComplete) await load();
      await queue.inTurn(async () => {
        if (!teamStorage || !store.getState().isComplete)
          throw new Error("The phone's storage is not answering.");
        await teamStorage.replace(teams);
        store.setState({ ...INITIAL_STATE, isLoaded: true, teams });
      });
    },
  };
}
