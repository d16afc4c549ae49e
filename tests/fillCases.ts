import * as fc from 'fast-check';
import { emptyLineup, PITCH_ROWS, placesIn, POSITION_FACTS, positionOf } from '../src/rules';
import type { Lineup, Player, Slot } from '../src/types';
import { shuffled } from '../src/utils';
import { pick, randomSquad, seeded } from './builders';

export const anySize = fc.integer({ min: 7, max: 15 });

/** A squad with some injured, gone or away, and a lineup with some places already filled by hand. */
export function situation(seed: number, size: number, squadSize: number, placed: number) {
  const random = seeded(seed);
  const absences = [{ status: 'injured' }, { status: 'out' }, { leftOn: '2026-01-01' }] as const;
  const players = randomSquad(squadSize, random).map((player): Player =>
    random() < 0.15 ? { ...player, ...pick(absences, random) } : player,
  );
  const away = players.filter(() => random() < 0.1).map(({ id }) => id);
  const available = players.filter(
    ({ id, status, leftOn }) => status === 'available' && !leftOn && !away.includes(id),
  );
  const lineup: Lineup = { ...emptyLineup(size), away };
  shuffled(placesIn(lineup.slots), random)
    .slice(0, placed)
    .forEach((slot, at) => (lineup.slots[slot] = available[at]?.id ?? null));
  return { players, lineup, available, random };
}

/** The manual's rule for who is no guess in a place, written out apart from the app's. */
export function fitsByTheBook({ positions }: Player, slot: Slot, { slots }: Lineup): boolean {
  const inUse = placesIn(slots);
  return positions.some((position) => {
    if (inUse.some((one) => positionOf(one) === position)) return positionOf(slot) === position;
    const row = PITCH_ROWS.find((places) => places.map(positionOf).includes(position))!;
    return row.some((one) => inUse.includes(one))
      ? row.includes(slot)
      : POSITION_FACTS[position].line === POSITION_FACTS[positionOf(slot)].line;
  });
}

/** By trying every way: 1,000 for each player in a place that fits, plus those players' ratings. */
export function mostInPosition(places: Slot[], pool: Player[], lineup: Lineup): number {
  // The best worth so far for each set of places taken, as a bit mask.
  let worths = new Map([[0, 0]]);
  for (const player of pool) {
    const next = new Map(worths);
    places.forEach((slot, at) => {
      if (!fitsByTheBook(player, slot, lineup)) return;
      worths.forEach((worth, taken) => {
        const mask = taken | (1 << at);
        if (mask !== taken)
          next.set(mask, Math.max(next.get(mask) ?? 0, worth + 1000 + player.rating));
      });
    });
    worths = next;
  }
  return Math.max(...worths.values());
}
