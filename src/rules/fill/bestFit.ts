import type { Lineup, Player, Slot, Slots } from '../../types';
import { sumOf, withIds } from '../../utils';
import { slotOf, startersOf, withThreeUpKept } from '../pitch';
import { keepsGoal } from '../positions';
import { gapsIn, pickable, playsOutfield, vacated, withPicks, type Picks } from './picks';
import { seat, weightsFor } from './seating';

/** Goal is settled first, so the best keeper never leaves it to save a guess elsewhere. */
const AIMS = weightsFor({
  keeper: 5,
  fits: 1,
  ratingInPosition: 5,
  playsOutfield: 1,
  staysPut: 1,
  inLine: 1,
  rating: 5,
});

/** `standing` is where everyone is now, if anywhere. */
const bestPicks = (lineup: Lineup, places: Slot[], pool: Player[], standing: Slots): Picks =>
  seat(places, pool, lineup.slots, (player) => {
    const { id, rating } = player;
    const inGoal = AIMS.keeper * (keepsGoal(player) ? rating : 0) + AIMS.playsOutfield;
    const outfield = AIMS.playsOutfield * +playsOutfield(player);
    const inPosition = AIMS.fits + AIMS.ratingInPosition * rating;
    return (slot, fits, inLine) =>
      (slot === 'GK' ? inGoal : outfield) +
      inPosition * fits +
      AIMS.staysPut * +(standing[slot] === id) +
      AIMS.inLine * inLine +
      AIMS.rating * rating;
  });

/**
 * Fills what auto-fill would: the best keeper in goal, then the fewest guesses, then the highest
 * ratings in their own positions.
 */
export function bestFit(lineup: Lineup, players: readonly Player[]): Lineup {
  const pool = pickable(lineup, players);
  return withPicks(lineup, bestPicks(lineup, gapsIn(lineup), pool, {}), pool);
}

export interface Move {
  playerId: string;
  /** Null is off the pitch. */
  to: Slot | null;
}

export interface BestFitOffer {
  lineup: Lineup;
  /** If this is 0, the side's total rating is higher. */
  fewerGuesses: number;
  /** Those who change place on the pitch, then those who come on, then those who come off. */
  moves: Move[];
}

function movesBetween(before: Lineup, after: Lineup): Move[] {
  const [was, now] = [startersOf(before), startersOf(after)];
  return [...new Set([...was.filter((id) => now.includes(id)), ...now, ...was])]
    .map((playerId) => ({ playerId, to: slotOf(after, playerId) ?? null }))
    .filter(({ playerId, to }) => !to || before.slots[to] !== playerId);
}

/** The best fit for the places that the app filled, if it is a real gain. It moves nobody placed by hand. */
export function bestFitOffer(lineup: Lineup, players: readonly Player[]): BestFitOffer | null {
  const movable = lineup.autoPlaced?.filter((slot) => lineup.slots[slot]) ?? [];
  if (movable.length === 0) return null;
  const open = vacated(lineup, movable);
  const everyone = pickable(open, players);
  const pool = everyone.filter(({ id }) => !lineup.benchedByHand?.includes(id));
  // A gap that somebody spare could fill is the manager's to fill.
  const places = everyone.length > movable.length ? movable : gapsIn(open);
  const starters = withIds(players, startersOf(lineup));
  const better = withPicks(open, bestPicks(lineup, places, pool, lineup.slots), starters);

  const total = (side: Player[]): number => sumOf(side, ({ rating }) => rating);
  const chosen = withIds(players, startersOf(better));
  const fewerGuesses = lineup.guessed.length - better.guessed.length;
  const isGain = fewerGuesses > 0 || (fewerGuesses === 0 && total(chosen) > total(starters));
  return isGain && chosen.length === starters.length
    ? {
        lineup: withThreeUpKept(lineup, better),
        fewerGuesses,
        moves: movesBetween(lineup, better),
      }
    : null;
}
