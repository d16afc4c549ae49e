import { useNotify } from '../contexts';
import { nameOf } from '../rules';
import { appStore, openTeamOf, type SquadEdit } from '../store';
import type { Player, PlayerChanges } from '../types';
import { listed } from '../utils';

/** "taken off the teams to play Kilmorna and Naomh Feichín". */
export const takenOff = ({ dropped }: SquadEdit): string =>
  `taken off the ${dropped.length === 1 ? 'team' : 'teams'} to play ${listed(dropped.map(({ opponent }) => opponent))}`;

/** Edits a player, and says so, with Undo, if that takes her out of a coming team. */
export function useEditPlayer(): (player: Player, changes: PlayerChanges) => boolean {
  const notify = useNotify();
  return (player, changes) => {
    const name = nameOf(player, openTeamOf(appStore.store.getState())?.players ?? []);
    const edit = appStore.editPlayer(player.id, changes, `${name} edited`);
    if (edit && edit.dropped.length > 0)
      notify({ headline: `${name} was ${takenOff(edit)}`, offersUndo: true });
    return edit !== null;
  };
}
