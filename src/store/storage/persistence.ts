import type { StoreApi } from 'zustand';
import type { KeyValueStorage } from '../../services';
import type { TeamDocument } from '../../types';
import { causeOf } from '../../utils';
import type { StoreDeps } from '../editor';
import { findTeam, initialState, type AppStoreState } from '../state';
import { readStorage } from './readStorage';
import { createSaveQueue } from './saveQueue';
import { openTeamStorage, type TeamStorage } from './teamStorage';

export interface Persistence {
  /** Reads storage afresh, unless that would drop changes that are not yet saved. */
  load(): Promise<void>;
  flush(): Promise<void>;
  /** Replaces all data, or throws and changes nothing. */
  restore(teams: TeamDocument[]): Promise<void>;
}

/** True while a stored crest could not be read and no other has been chosen. */
export const lacksCrest = (state: AppStoreState): boolean =>
  state.unreadCrests.some((teamId) => findTeam(state, teamId)?.team.crestUri === null);

/** Loads the store from storage, and from then on keeps storage in step with it. */
export function persistence(
  store: StoreApi<AppStoreState>,
  storage: KeyValueStorage,
  deps: StoreDeps,
): Persistence {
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
      ...initialState(store.getState().today),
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
    load,
    flush: queue.flush,

    async restore(teams) {
      if (!store.getState().isComplete) await load();
      await queue.inTurn(async () => {
        if (!teamStorage || !store.getState().isComplete)
          throw new Error("The phone's storage is not answering.");
        await teamStorage.replace(teams);
        store.setState({ ...initialState(store.getState().today), isLoaded: true, teams });
      });
    },
  };
}
