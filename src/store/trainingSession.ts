import { isAvailable, sessionOn } from '../rules';
import type { Player, SessionDetails, TeamDocument, TrainingSession } from '../types';
import { memoizeWeak } from '../utils';
import type { AppStoreState } from './state';

/** Names the session on a screen, so that a tap reaches it whatever the day has since become. */
export interface SessionTarget {
  /** Null for the session that stands for the day. */
  id: string | null;
  /** Also the date of a blank one, which is stored at its first edit. */
  day: string;
}

export const shownTarget = ({ openSessionId, today }: AppStoreState): SessionTarget => ({
  id: openSessionId,
  day: today,
});

/** Every row of a tick list asks, so ten seasons of sessions are gone through once. */
const foundIn = memoizeWeak(
  (_: readonly TrainingSession[]) => new Map<string, TrainingSession | undefined>(),
);

export function storedSession(
  { sessions }: TeamDocument,
  { id, day }: SessionTarget,
): TrainingSession | undefined {
  const found = foundIn(sessions);
  const key = `${day} ${id}`;
  if (!found.has(key))
    found.set(
      key,
      id === null ? sessionOn(sessions, day) : sessions.findLast((one) => one.id === id),
    );
  return found.get(key);
}

const NOBODY: never[] = [];

const availableIds = memoizeWeak((players: readonly Player[]) =>
  players.filter(isAvailable).map(({ id }) => id),
);

/** The session as it is stored, or else a blank one with the available players ticked. */
export const sessionAt = (document: TeamDocument, target: SessionTarget): SessionDetails =>
  storedSession(document, target) ?? {
    date: target.day,
    present: availableIds(document.players),
    sides: NOBODY,
    standInKeepers: NOBODY,
  };
