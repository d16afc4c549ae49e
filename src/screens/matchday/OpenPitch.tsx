import { createContext, useContext, useMemo, type ReactElement, type ReactNode } from 'react';
import { usePlayers, useRecord, useTeam } from '../../hooks';
import { nameTeam, type NamedTeam } from '../../rules';
import type { Match, Player } from '../../types';
import { usePitchTaps, type PitchTaps } from './usePitchTaps';

export interface OpenPitch {
  match: Match;
  players: Player[];
  named: NamedTeam;
  taps: PitchTaps;
}

const PitchContext = createContext<OpenPitch | null>(null);

function Selection({ match, children }: { match: Match; children: ReactNode }): ReactElement {
  const numbering = useTeam(({ team }) => team.numbering);
  const players = usePlayers();
  const named = useMemo(() => nameTeam(match, players, numbering), [match, players, numbering]);
  const taps = usePitchTaps(match, players);
  return <PitchContext value={{ match, players, named, taps }}>{children}</PitchContext>;
}

interface OpenPitchProviderProps {
  matchId: string;
  children: ReactNode;
}

/** Holds the team and the selection, so that a tap redraws their readers and not the page. */
export function OpenPitchProvider({
  matchId,
  children,
}: OpenPitchProviderProps): ReactElement | null {
  const match = useRecord('matches', matchId);
  return match ? <Selection match={match}>{children}</Selection> : null;
}

export function useOpenPitch(): OpenPitch {
  const pitch = useContext(PitchContext);
  if (!pitch) throw new Error('No pitch is open.');
  return pitch;
}
