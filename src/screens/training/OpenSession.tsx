import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { useCanUndo, usePlayers, useTeam } from '../../hooks';
import { blankSession, shownSession } from '../../store';
import type { Player, SessionDetails } from '../../types';

export interface OpenSession {
  /** A blank one until its first edit stores it. */
  session: SessionDetails;
  players: Player[];
  canUndo: boolean;
}

const SessionContext = createContext<OpenSession | null>(null);

interface OpenSessionProviderProps {
  today: string;
  children: ReactNode;
}

/** Holds the session on show, so that a tap redraws its readers and not the page. */
export function OpenSessionProvider({ today, children }: OpenSessionProviderProps): ReactElement {
  const players = usePlayers();
  const stored = useTeam((document, state) => shownSession(state, document, today));
  const canUndo = useCanUndo();
  const session = stored ?? blankSession(players, today);
  return <SessionContext value={{ session, players, canUndo }}>{children}</SessionContext>;
}

export function useOpenSession(): OpenSession {
  const open = useContext(SessionContext);
  if (!open) throw new Error('No session is open.');
  return open;
}
