import { useNotify } from '../contexts';
import { nameOf } from '../rules';
import { appStore } from '../store';
import type { Player, PlayerChanges } from '../types';
import { listed } from '../utils';
import { usePlayers } from './useTeam';

/** Edits a player, and says so, with Undo, if that takes her out of a coming team. */
export function useEditPlayer(): (player: Player, changes: PlayerChanges) => boolean {
  const notify = useNotify();
  const players = usePlayers();
  return (player, changes) => {
    const name = nameOf(player, players);
    const edit = appStore.editPlayer(player.id, changes, `${name} edited`);
    const opponents = edit?.dropped.map(({ opponent }) => opponent) ?? [];
    if (opponents.length > 0) {
      const teams = opponents.length === 1 ? 'team' : 'teams';
      notify({
        headline: `${name} was taken off the ${teams} to play ${listed(opponents)}`,
        offersUndo: true,
      });
    }
    return edit !== null;
  };
}
