import type { Lineup, Player } from '../../types';
import { gapsIn, pickable, REASONS, withPicks, type Picks } from './picks';

/**
 * Fills the empty places and the bench by the plain rules, and never moves a starter. Each rule
 * runs over all the gaps before the next, or an early guess would take the only full forward.
 */
export function autoFill(lineup: Lineup, players: readonly Player[]): Lineup {
  const pool = pickable(lineup, players);
  const spare = [...pool];
  const picks: Picks = new Map();
  const gaps = gapsIn(lineup);
  for (const suits of REASONS) {
    for (const slot of gaps) {
      const at = picks.has(slot) ? -1 : spare.findIndex((one) => suits(one, slot, lineup.slots));
      if (at >= 0) picks.set(slot, spare.splice(at, 1)[0]!);
    }
  }
  return withPicks(lineup, picks, pool);
}
