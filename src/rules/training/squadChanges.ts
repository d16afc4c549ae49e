import type { Player, TrainingSession } from '../../types';
import { revised, without } from '../../utils';
import { keepsGoal } from '../positions';
import { hasLeft } from '../squad';
import { isSplit, withSides } from './sides';

function withoutPlayer(session: TrainingSession, playerId: string): TrainingSession {
  const { present, sides, standInKeepers } = session;
  if (![present, ...sides, standInKeepers].some((ids) => ids.includes(playerId))) return session;
  const left = sides.map((side) => without(side, playerId));
  return {
    ...session,
    present: without(present, playerId),
    sides: left.some(({ length }) => length > 0) ? left : [],
    standInKeepers: without(standInKeepers, playerId),
  };
}

/**
 * The sessions once these players have been edited. From today on, those who have left drop out,
 * and a new keeper relieves a stand-in. `players` is the whole squad, as edited.
 */
export function sessionsAfterEdit(
  sessions: TrainingSession[],
  edited: readonly Player[],
  players: readonly Player[],
  today: string,
): TrainingSession[] {
  const leavers = edited.filter(hasLeft).map(({ id }) => id);
  return revised(sessions, (was) => {
    if (was.date < today) return was;
    const session = leavers.reduce(withoutPlayer, was);
    if (!isSplit(session) || !edited.some(keepsGoal)) return session;
    const settled = withSides(session, session.sides, players);
    return settled.standInKeepers.length < session.standInKeepers.length ? settled : session;
  });
}

/** The sessions with no trace of a deleted player. */
export const sessionsAfterDelete = (
  sessions: TrainingSession[],
  playerId: string,
): TrainingSession[] => revised(sessions, (session) => withoutPlayer(session, playerId));
