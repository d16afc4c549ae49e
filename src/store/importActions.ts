import type { Editor } from './editor';
import {
  withPlayersAdded,
  withPlayersChanged,
  type NewPlayer,
  type SquadChanges,
} from './playerChanges';

export interface ImportActions {
  /** Adds and updates all of them or none. */
  importPlayers(added: NewPlayer[], updated: SquadChanges): boolean;
}

export const importActions = (editor: Editor): ImportActions => ({
  importPlayers: (added, updated) =>
    editor.edit(
      (document) => withPlayersAdded(withPlayersChanged(document, updated, editor), added, editor),
      { adds: added.length > 0 },
    ),
});
