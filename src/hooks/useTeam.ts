import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';
import { appStore, openTeamOf, type AppStoreState } from '../store';
import type { RecordKind, RecordOf, TeamDocument } from '../types';
import { byId } from '../utils';

/** Screens linger for a moment after their team is deleted or replaced, and go on showing it. */
let lastOpen: TeamDocument | undefined;

function shownTeam(state: AppStoreState): TeamDocument {
  lastOpen = openTeamOf(state) ?? lastOpen;
  if (!lastOpen) throw new Error('No team is open.');
  return lastOpen;
}

/**
 * Reads from the open team. The selector must give the same value until that value changes.
 * A screen that is covered does not redraw, and catches up when it comes back.
 */
export function useTeam<Selected>(
  select: (document: TeamDocument, state: AppStoreState) => Selected,
): Selected {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (redraw: () => void) => {
      const stopFocus = navigation?.addListener('focus', redraw);
      const stopStore = appStore.store.subscribe(
        () => navigation?.isFocused() !== false && redraw(),
      );
      return () => {
        stopFocus?.();
        stopStore();
      };
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => {
    const state = appStore.store.getState();
    return select(shownTeam(state), state);
  });
}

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

export const usePlayers = (): TeamDocument['players'] => useTeam(({ players }) => players);
