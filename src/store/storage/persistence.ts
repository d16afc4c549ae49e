import type { KeyValueStorage } from '../../services';
import type { TeamDocument } from '../../types';
import { causeOf, dateOf, dayOf, Refusal } from '../../utils';
import type { Editor } from '../editor';
import { findTeam, initialState, type AppStoreState } from '../state';
import { readStorage } from './readStorage';
import { createSaveQueue } from './saveQueue';
import { takeIn } from './takeIn';
import { TeamStorage } from './teamStorage';

export interface Persistence {
  /** Reads whatever has not been read yet. What the store already holds is left as it is. */
  load(): Promise<void>;
  flush(): Promise<void>;
  /** Replaces all data with a backup's, or throws a refusal that says how things stand. */
  restore(teams: TeamDocument[], exportedAt?: string): Promise<void>;
  /** Records that a backup file was made of these teams. */
  noteBackup(teams: TeamDocument[]): void;
  /** Lets go of the original text of a team that opened only in part. */
  discardOriginal(teamId: string): void;
}

/** True while a stored crest could not be read and no other has been chosen. */
export const lacksCrest = (state: AppStoreState): boolean =>
  state.unreadCrests.some((teamId) => findTeam(state, teamId)?.team.crestUri === null);

const SAVED_PARTS = ['teams', 'unreadable', 'damaged', 'lastBackup'] as const;

/** Loads the store from storage, and from then on keeps storage in step with it. */
export function persistence(editor: Editor, storage: KeyValueStorage): Persistence {
  const { store } = editor;
  const teamStorage = new TeamStorage(storage, editor.newId);

  const queue = createSaveQueue(
    () => teamStorage.save(store.getState()),
    (failure) => {
      // A fault is reported once, not at every retry.
      if (Boolean(failure) === Boolean(store.getState().saveFault)) return;
      const detail = `${causeOf(failure?.error)}\nYour changes are kept while the app is open, and it will keep trying.`;
      store.setState({ saveFault: failure && { headline: "Couldn't save", detail } });
    },
  );

  store.subscribe((state, before) => {
    if (!before.isLoaded || SAVED_PARTS.every((part) => state[part] === before[part])) return;
    queue.schedule();
    const { teams, lastBackup } = state;
    if (
      teams !== before.teams &&
      lastBackup === before.lastBackup &&
      lastBackup?.isBehind === false
    )
      store.setState({ lastBackup: { ...lastBackup, isBehind: true } });
  });

  async function read(): Promise<void> {
    const snapshot = await readStorage(storage);
    takeIn(snapshot, teamStorage, editor);
    if (snapshot.index !== 'damaged')
      await teamStorage.tidy(store.getState().unreadable.length > 0, snapshot.keys);
  }

  async function replace(teams: TeamDocument[], exportedAt?: string): Promise<void> {
    const lastBackup = exportedAt ? { madeOn: dayOf(dateOf(exportedAt)), isBehind: false } : null;
    await teamStorage.replace(teams, lastBackup);
    store.setState({ ...initialState(editor.today()), isLoaded: true, teams, lastBackup });
  }

  return {
    load: () => queue.inTurn(read),
    flush: queue.flush,

    restore: (teams, exportedAt) =>
      queue
        .inTurn(() => replace(teams, exportedAt))
        .catch(async (error: unknown) => {
          // A save points the index back at the old teams, and clears away what was written.
          await queue.flush();
          const outcome = teamStorage.isInDoubt
            ? 'The phone did not say whether the backup was stored. When the app next opens, it will have either your teams or the backup’s.'
            : 'Your teams are as they were.';
          throw new Refusal("Couldn't restore", `${causeOf(error)}\n${outcome}`);
        }),

    noteBackup(teams) {
      const state = store.getState();
      store.setState({ lastBackup: { madeOn: state.today, isBehind: teams !== state.teams } });
    },

    discardOriginal: (teamId) =>
      store.setState(({ damaged }) => ({ damaged: damaged.filter(({ id }) => id !== teamId) })),
  };
}
