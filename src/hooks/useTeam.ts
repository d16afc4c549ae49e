import { panelOf } from '../rules';
import { BLANK_TEAM, openTeamOf, type AppStoreState } from '../store';
import type { Player, RecordKind, RecordOf, TeamDocument } from '../types';
import { byId } from '../utils';
import { useAppStore } from './useAppStore';

/** What a screen shows in the moment that it lingers after its team is deleted or replaced. */
const NO_TEAM: TeamDocument = {
  team: { ...BLANK_TEAM, id: '', createdAt: '' },
  players: [],
  matches: [],
  sessions: [],
  reviews: [],
};

/** `useAppStore`, for the open team. */
export const useTeam = <Selected>(
  select: (document: TeamDocument, state: AppStoreState) => Selected,
): Selected => useAppStore((state) => select(openTeamOf(state) ?? NO_TEAM, state));

/** Reads one thing from a record, so that only what shows that thing redraws when it changes. */
export function useFromRecord<Kind extends RecordKind, Selected>(
  kind: Kind,
  id: string,
  select: (record: RecordOf<Kind>) => Selected,
): Selected | undefined {
  return useTeam((document) => {
    const record = byId<RecordOf<Kind>>(document[kind]).get(id);
    return record && select(record);
  });
}

export const useRecord = <Kind extends RecordKind>(
  kind: Kind,
  id: string,
): RecordOf<Kind> | undefined => useFromRecord(kind, id, (record) => record);

/** Everyone that a record may name, those who have left included. */
export const usePlayers = (): Player[] => useTeam(({ players }) => players);

/** Those who have not left. */
export const usePanel = (): Player[] => useTeam(({ players }) => panelOf(players));

export const useShowsRatings = (): boolean => useTeam(({ team }) => !team.hidesRatings);
