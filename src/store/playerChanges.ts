import {
  BLANK_PLAYER,
  keepsGoal,
  matchesAfterDelete,
  matchesAfterEdit,
  preferredPositions,
  reviewsAfterDelete,
  sessionsAfterDelete,
  sessionsAfterEdit,
} from '../rules';
import type { Player, PlayerChanges, TeamDocument } from '../types';
import { isSameJson, revised } from '../utils';
import type { Editor } from './editor';

export type NewPlayer = PlayerChanges & Pick<Player, 'nameEn'>;

/** By player id. */
export type SquadChanges = ReadonlyMap<string, PlayerChanges>;

const withKeeperAgreed = (player: Player): Player => ({
  ...player,
  isKeeper: keepsGoal(player),
  positions: preferredPositions(player),
});

function changedPlayer(was: Player, changes: PlayerChanges | undefined): Player {
  if (!changes) return was;
  // The flag and the GK position are one fact, so new positions with no flag settle it.
  const isKeeper = changes.isKeeper ?? changes.positions?.includes('GK') ?? was.isKeeper;
  const player = withKeeperAgreed({ ...was, ...changes, isKeeper });
  return isSameJson(player, was) ? was : player;
}

export function withPlayersAdded(
  document: TeamDocument,
  players: readonly NewPlayer[],
  editor: Editor,
): TeamDocument {
  if (players.length === 0) return document;
  const added = players.map((details) =>
    withKeeperAgreed({
      ...BLANK_PLAYER,
      ...details,
      id: editor.newId(),
      teamId: document.team.id,
      joinedOn: editor.today(),
    }),
  );
  return { ...document, players: [...document.players, ...added] };
}

/** Edits players, and with them the matches and sessions that are still to come. */
export function withPlayersChanged(
  document: TeamDocument,
  changes: SquadChanges,
  editor: Editor,
  openMatchId?: string,
): TeamDocument {
  const players = revised(document.players, (was) => changedPlayer(was, changes.get(was.id)));
  if (players === document.players) return document;
  const edited = players.filter((player, at) => player !== document.players[at]);
  const when = { now: editor.now(), today: editor.today(), openMatchId };
  return {
    ...document,
    players,
    matches: matchesAfterEdit(document.matches, edited, players, when),
    sessions: sessionsAfterEdit(document.sessions, edited, players, when.today),
  };
}

export function withoutPlayer(document: TeamDocument, playerId: string, now: Date): TeamDocument {
  const players = document.players.filter(({ id }) => id !== playerId);
  if (players.length === document.players.length) return document;
  return {
    ...document,
    players,
    matches: matchesAfterDelete(document.matches, playerId, now),
    sessions: sessionsAfterDelete(document.sessions, playerId),
    reviews: reviewsAfterDelete(document.reviews, playerId, players),
  };
}
