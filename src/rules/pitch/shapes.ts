import { FULL_SIDE, SLOTS, type Lineup, type Slot, type Slots } from '../../types';

/** By size. Those for 13 and 11 are the usual shapes, and boards differ on the rest. */
// prettier-ignore
const PLACES_LEFT_OUT: Record<number, Slot[]> = {
  15: [],
  14: ['FF'],
  13: ['FB', 'FF'],
  12: ['FB', 'CF', 'FF'],
  11: ['FB', 'CB', 'CF', 'FF'],
  10: ['RWB', 'LWB', 'RWF', 'CF', 'LWF'],
  9: ['RWB', 'CB', 'LWB', 'RWF', 'CF', 'LWF'],
  8: ['RWB', 'CB', 'LWB', 'RWF', 'CF', 'LWF', 'FF'],
  7: ['FB', 'RWB', 'CB', 'LWB', 'RWF', 'CF', 'LWF', 'FF'],
};

/** The places that a side of this size uses, until the manager moves one. */
export function usualPlaces(size: number = FULL_SIDE): Slot[] {
  const leftOut = PLACES_LEFT_OUT[size];
  if (!leftOut) throw new RangeError(`A side has 7 to 15 players, not ${size}.`);
  return SLOTS.filter((slot) => !leftOut.includes(slot));
}

/** The places in use, in jersey order. */
export const placesIn = (slots: Slots): Slot[] => SLOTS.filter((slot) => slot in slots);

export const sizeOf = ({ slots }: Pick<Lineup, 'slots'>): number => Object.keys(slots).length;
