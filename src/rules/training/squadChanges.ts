import type { Player, TrainingSession } from '../../types';
import { revised, without } from '../../utils';

/** The sessions once these players have been edited. `players` is the whole squad, as edited. */
export const sessionsAfterEdit = (
  sessions: TrainingSession[],
  _edited: readonly Player[],
  _players: readonly Player[],
  _today: string,
): TrainingSession[] => sessions;

/** The sessions with no trace of a deleted player. */
export const sessionsAfterDelete = (
  sessions: TrainingSession[],
  playerId: string,
): TrainingSession[] =>
  revised(sessions, (session) =>
    session.present.includes(playerId)
      ? {
          ...session,
          present: without(session.present, playerId),
          teamA: without(session.teamA, playerId),
          teamB: without(session.teamB, playerId),
          standInKeepers: without(session.standInKeepers, playerId),
        }
      : session,
  );
