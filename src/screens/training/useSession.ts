import { useShallow } from 'zustand/react/shallow';
import { useAppStore, useTeam } from '../../hooks';
import { sessionAt, shownTarget, type SessionTarget } from '../../store';
import type { Player, SessionDetails, TeamDocument } from '../../types';

export const useShownTarget = (): SessionTarget => useAppStore(useShallow(shownTarget));

/** Reads one value, or a flat list or object of them, from a session that may not be stored yet. */
export const useFromSession = <Selected>(
  target: SessionTarget,
  select: (session: SessionDetails, players: Player[]) => Selected,
): Selected =>
  useTeam(
    useShallow((document: TeamDocument) => select(sessionAt(document, target), document.players)),
  );

/** Ratings and injuries are today's, so they say nothing about a session that is past. */
export const useIsPast = (target: SessionTarget): boolean =>
  useFromSession(target, ({ date }) => date < target.day);
