import { useNotify } from '../../contexts';
import { appStore } from '../../store';
import type { Player, PlayerDetails } from '../../types';
import { counted } from '../../utils';

/** Edits a player, and says so, with Undo, if that takes them out of a coming team. */
export function useEditPlayer(): (player: Player, details: Partial<PlayerDetails>) => boolean {
  const notify = useNotify();
  return (player, details) => {
    const change = appStore.editPlayer(player.id, details);
    const [first, ...others] = change?.dropped ?? [];
    if (change && first) {
      const from =
        others.length === 0
          ? `the team to play ${first.opponent}`
          : counted(others.length + 1, 'coming team');
      notify({
        headline: `${player.nameEn} was taken off ${from}`,
        action: { label: 'Undo', onPress: change.undo },
      });
    }
    return change !== null;
  };
}
