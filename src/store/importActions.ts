import type { Editor } from './editor';
import {
  withPlayersAdded,
  withPlayersChanged,
  type NewPlayer,
  type SquadChanges,
} from './playerChanges';

export interface ImportActions {
  /** Adds and updates all of them or none, as one undo step. Gives the new ids, or null. */
  importPlayers(added: NewPlayer[], updated: SquadChanges): string[] | null;
}

export const importActions = (editor: Editor): ImportActions => ({
  importPlayers(added, updated) {
    const known = editor.openTeam()?.players.length;
    const isDone = editor.edit(
      (document) => withPlayersAdded(withPlayersChanged(document, updated, editor), added, editor),
      { adds: added.length > 0, label: 'Players imported' },
    );
    return isDone
      ? editor
          .openTeam()!
          .players.slice(known)
          .map(({ id }) => id)
      : null;
  },
});
