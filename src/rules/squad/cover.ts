import { SLOTS, type Player, type Position } from '../../types';
import { positionOf, preferredPositions } from '../positions';
import { byName, isAvailable, panelOf } from './squad';

export interface Cover {
  /** Those whose first choice it is, then the others, each by name. The order shows no rating. */
  available: Player[];
  /** Injured or out. */
  missing: Player[];
  /** How many are available beyond the places to fill. Below 0, a place would be empty. */
  spare: number;
}

export function coverFor(players: readonly Player[], position: Position): Cover {
  const isSecondChoice = (player: Player): number =>
    Number(preferredPositions(player)[0] !== position);
  const playing = panelOf(players)
    .filter((player) => preferredPositions(player).includes(position))
    .sort((one, other) => isSecondChoice(one) - isSecondChoice(other) || byName(one, other));
  const available = playing.filter(isAvailable);
  return {
    available,
    missing: playing.filter((player) => !isAvailable(player)),
    spare: available.length - SLOTS.filter((slot) => positionOf(slot) === position).length,
  };
}
