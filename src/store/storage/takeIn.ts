import type { Editor } from '../editor';
import { findTeam } from '../state';
import type { StorageSnapshot, StoredTeam } from './readStorage';
import type { TeamStorage } from './teamStorage';

/**
 * Adds to the store whatever a reading found that the store lacks. The app may have been in use
 * all through the reading, so a team that is held, or was just deleted, is left as it is.
 */
export function takeIn(snapshot: StorageSnapshot, teamStorage: TeamStorage, editor: Editor): void {
  const { store } = editor;
  if (!teamStorage.follow(snapshot))
    return store.setState({ isLoaded: true, isComplete: teamStorage.isComplete });

  const state = store.getState();
  const idOf = ({ document }: StoredTeam): string => document.team.id;
  const isUnseen = (id: string): boolean => !teamStorage.slotOf(id) && !findTeam(state, id);
  const isAwaited = (id: string): boolean => state.unreadable.some((one) => one.id === id);
  const found = snapshot.teams.filter((team) => isUnseen(idOf(team)) || isAwaited(idOf(team)));
  const missed = snapshot.unreadable.filter(({ id }) => isUnseen(id) || isAwaited(id));
  const withCrests = snapshot.teams.filter((team) =>
    teamStorage.slotOf(idOf(team))?.recoverCrest(team),
  );
  for (const team of found) teamStorage.addSlot(idOf(team), true).hold(team);
  for (const { id } of missed) teamStorage.addSlot(id, true);

  const indexed = typeof snapshot.index === 'object' ? snapshot.index.lastBackup : null;
  const wasRead = (id: string): boolean =>
    [...found.map(idOf), ...missed.map((one) => one.id)].includes(id);
  store.setState({
    isLoaded: true,
    isComplete: teamStorage.isComplete,
    teams:
      found.length > 0 ? [...state.teams, ...found.map(({ document }) => document)] : state.teams,
    unreadable: [...state.unreadable.filter(({ id }) => !wasRead(id)), ...missed],
    damaged: [
      ...state.damaged,
      ...found.flatMap((team) =>
        team.losses.length > 0 ? [{ id: idOf(team), losses: team.losses }] : [],
      ),
    ],
    unreadCrests: [
      ...state.unreadCrests.filter((id) => !withCrests.map(idOf).includes(id)),
      ...found.filter(({ crestKey, document }) => crestKey && !document.team.crestUri).map(idOf),
    ],
    lastBackup: state.lastBackup ?? indexed,
  });

  for (const { document: read } of withCrests) {
    editor.edit(
      (held) =>
        held.team.crestUri
          ? held
          : { ...held, team: { ...held.team, crestUri: read.team.crestUri } },
      { teamId: read.team.id, outlastsUndo: true },
    );
  }
}
