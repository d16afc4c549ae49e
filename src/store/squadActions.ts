import type { ImportedPlayer } from '../formats';
import {
  BLANK_PLAYER,
  forgetPlayer,
  keepsGoal,
  preferredPositions,
  withdrawPlayer,
  withoutName,
} from '../rules';
import type { Match, PlayerDetails, Status, TeamDocument } from '../types';
import { dayOf, revised, withId, without } from '../utils';
import type { Editor } from './editor';
import { withLineup } from './lineupChange';
import { openTeamOf } from './state';

export interface PlayerChange {
  /** The matches that lost the player, as they were. */
  dropped: Match[];
  /** Puts back the status, and each of those matches that has not been edited since. */
  undo(): void;
}

export interface SquadActions {
  /** Adds all of them or none. */
  addPlayers(players: (PlayerDetails | ImportedPlayer)[]): boolean;
  /** Null if nothing was changed. */
  editPlayer(playerId: string, details: Partial<PlayerDetails>): PlayerChange | null;
  /** As one undo step. The open match loses the player whatever its date. */
  markOnPitch(matchId: string, playerId: string, status: Status, label: string): boolean;
  deletePlayer(playerId: string): void;
}

const withKeeperAgreed = <Details extends PlayerDetails>(details: Details): Details => ({
  ...details,
  isKeeper: keepsGoal(details),
  positions: preferredPositions(details),
});

export function squadActions(editor: Editor): SquadActions {
  function changed(
    document: TeamDocument,
    playerId: string,
    details: Partial<PlayerDetails>,
    openMatchId?: string,
  ): TeamDocument {
    const was = withId(document.players, playerId);
    if (!was) return document;
    const player = withKeeperAgreed({ ...was, ...details });
    const players = document.players.map((one) => (one === was ? player : one));
    if (player.status === 'available') return { ...document, players };
    const now = editor.now();
    const today = dayOf(now);
    const matches = revised(document.matches, (match) =>
      match.date >= today || match.id === openMatchId
        ? withLineup(match, withdrawPlayer(match, playerId), now)
        : match,
    );
    return { ...document, players, matches };
  }

  return {
    addPlayers: (players) =>
      editor.edit(
        (document) => ({
          ...document,
          players: document.players.concat(
            players.map((details) =>
              withKeeperAgreed({
                id: editor.newId(),
                teamId: document.team.id,
                ...BLANK_PLAYER,
                ...details,
              }),
            ),
          ),
        }),
        { adds: true },
      ),

    editPlayer(playerId, details) {
      const before = openTeamOf(editor.store.getState());
      const status = before && withId(before.players, playerId)?.status;
      if (!before || !status) return null;
      const after = changed(before, playerId, details);
      if (!editor.edit(() => after)) return null;
      const earlier = new Map(after.matches.map((match, at) => [match, before.matches[at]!]));
      return {
        dropped: before.matches.filter((match, at) => match !== after.matches[at]),
        undo: () =>
          void editor.edit(
            (document) =>
              withId(document.players, playerId)
                ? changed(
                    {
                      ...document,
                      matches: revised(document.matches, (match) => earlier.get(match) ?? match),
                    },
                    playerId,
                    { status },
                  )
                : document,
            { teamId: before.team.id },
          ),
      };
    },

    markOnPitch: (matchId, playerId, status, label) =>
      editor.edit((document) => changed(document, playerId, { status }, matchId), { label }),

    deletePlayer: (playerId) =>
      void editor.edit((document) => {
        const players = document.players.filter(({ id }) => id !== playerId);
        const now = editor.now();
        return {
          team: document.team,
          players,
          matches: revised(document.matches, (match) =>
            withLineup(match, forgetPlayer(match, playerId), now),
          ),
          sessions: revised(document.sessions, (session) =>
            session.present.includes(playerId)
              ? {
                  ...session,
                  present: without(session.present, playerId),
                  teamA: without(session.teamA, playerId),
                  teamB: without(session.teamB, playerId),
                  standInKeepers: without(session.standInKeepers, playerId),
                }
              : session,
          ),
          reviews: revised(document.reviews, (review) => withoutName(review, playerId, players)),
        };
      }),
  };
}
