import { startersOf } from '../rules';
import type { Match, PlayerChanges } from '../types';
import type { Editor } from './editor';
import {
  withoutPlayer,
  withPlayersAdded,
  withPlayersChanged,
  type NewPlayer,
  type SquadChanges,
} from './playerChanges';

export interface SquadEdit {
  /** The matches that lost a player, as they were. */
  dropped: Match[];
}

export interface SquadActions {
  /** Adds all of them or none. */
  addPlayers(players: NewPlayer[]): boolean;
  /** One undo step, or null if it was refused. The open match loses a player whatever its date. */
  editPlayers(changes: SquadChanges, label: string, openMatchId?: string): SquadEdit | null;
  editPlayer(playerId: string, changes: PlayerChanges, label?: string): SquadEdit | null;
  deletePlayer(playerId: string): void;
}

/** Everyone who is to play or be a sub. After the throw-in, those on the field. */
const inPlay = (match: Match): number =>
  match.play
    ? Object.values(match.play.field).filter(Boolean).length
    : startersOf(match).length + match.subs.length;

export function squadActions(editor: Editor): SquadActions {
  const editPlayers: SquadActions['editPlayers'] = (changes, label, openMatchId) => {
    const before = editor.openTeam();
    if (!before) return null;
    const after = withPlayersChanged(before, changes, editor, openMatchId);
    if (after !== before && !editor.edit(() => after, { label })) return null;
    const lostSomeone = (match: Match, at: number): boolean =>
      match !== after.matches[at] && inPlay(after.matches[at]!) < inPlay(match);
    return { dropped: before.matches.filter(lostSomeone) };
  };

  return {
    editPlayers,

    editPlayer: (playerId, changes, label = 'Player edited') =>
      editPlayers(new Map([[playerId, changes]]), label),

    addPlayers: (players) =>
      editor.edit((document) => withPlayersAdded(document, players, editor), { adds: true }),

    deletePlayer: (playerId) =>
      void editor.edit((document) => withoutPlayer(document, playerId, editor.now())),
  };
}
