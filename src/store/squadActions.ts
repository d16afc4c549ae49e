import { startersOf } from '../rules';
import type { Match, PlayerChanges, TeamDocument } from '../types';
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
  /** They stay in the records of the past, and drop out of everything to come. One undo step. */
  markLeft(playerIds: readonly string[]): SquadEdit | null;
  bringBack(playerIds: readonly string[]): boolean;
  deletePlayer(...playerIds: string[]): void;
  /** Starts the counts again from a day after the last such start, with its leavers, as one step. */
  startSeason(day: string, leaverIds: readonly string[]): SquadEdit | null;
  /** Joins the latest season to the one before. Those who left stay left. */
  takeBackSeason(): boolean;
}

/** Everyone who is to play or be a sub. After the throw-in, those on the field. */
const inPlay = (match: Match): number =>
  match.play
    ? Object.values(match.play.field).filter(Boolean).length
    : startersOf(match).length + match.subs.length;

const sameChanges = (playerIds: readonly string[], changes: PlayerChanges): SquadChanges =>
  new Map(playerIds.map((id) => [id, changes]));

const withSeasonStarts = (document: TeamDocument, starts: string[]): TeamDocument => ({
  ...document,
  team: { ...document.team, seasonStarts: starts.length > 0 ? starts : undefined },
});

export function squadActions(editor: Editor): SquadActions {
  const leaving = (playerIds: readonly string[]): SquadChanges =>
    sameChanges(playerIds, { leftOn: editor.today() });

  function editSquad(
    change: (document: TeamDocument) => TeamDocument,
    label: string,
  ): SquadEdit | null {
    const before = editor.openTeam();
    if (!before) return null;
    const after = change(before);
    if (after !== before && !editor.edit(() => after, { label })) return null;
    const lostSomeone = (match: Match, at: number): boolean =>
      match !== after.matches[at] && inPlay(after.matches[at]!) < inPlay(match);
    return { dropped: before.matches.filter(lostSomeone) };
  }

  const editPlayers: SquadActions['editPlayers'] = (changes, label, openMatchId) =>
    editSquad((document) => withPlayersChanged(document, changes, editor, openMatchId), label);

  return {
    editPlayers,

    editPlayer: (playerId, changes, label = 'Player edited') =>
      editPlayers(new Map([[playerId, changes]]), label),

    addPlayers: (players) =>
      editor.edit((document) => withPlayersAdded(document, players, editor), { adds: true }),

    markLeft: (playerIds) => editPlayers(leaving(playerIds), 'Left the panel'),
    bringBack: (playerIds) =>
      editPlayers(sameChanges(playerIds, { leftOn: undefined }), 'Brought back') !== null,
    deletePlayer: (...playerIds) =>
      void editor.edit((document) =>
        playerIds.reduce((left, id) => withoutPlayer(left, id, editor.now()), document),
      ),
    startSeason(day, leaverIds) {
      const starts = editor.openTeam()?.team.seasonStarts ?? [];
      if (starts.some((start) => start >= day)) return null;
      return editSquad(
        (document) =>
          withSeasonStarts(withPlayersChanged(document, leaving(leaverIds), editor), [
            ...starts,
            day,
          ]),
        'New season',
      );
    },
    takeBackSeason: () =>
      editor.edit(
        (document) => {
          const starts = document.team.seasonStarts;
          return starts ? withSeasonStarts(document, starts.slice(0, -1)) : document;
        },
        { label: 'New season taken back' },
      ),
  };
}
