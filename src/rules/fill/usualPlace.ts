import type { Player, Slot } from '../../types';
import { listed } from '../../utils';
import { POSITION_FACTS, positionOf, preferredPositions, prefers } from '../positions';

/** "Usually plays wing back". The side is named only where it is all that differs from the slot. */
export function usualPlace(player: Player, slot?: Slot): string {
  const here = slot && !prefers(player, slot) ? POSITION_FACTS[positionOf(slot)].role : null;
  const roles = preferredPositions(player).map((position) => {
    const { role, en } = POSITION_FACTS[position];
    return role === here ? en.toLowerCase() : role;
  });
  return roles.length === 0
    ? 'Has no preferred position'
    : `Usually plays ${listed([...new Set(roles)].slice(0, 2), 'or')}`;
}
