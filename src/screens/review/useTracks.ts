import { useState } from 'react';

/** A row or a column of the score grid, and where it lies. */
export interface Track {
  index: number;
  start: number;
  size: number;
}

interface Tracks {
  /** Those in view or close to it. */
  drawn: Track[];
  length: number;
  /** Gives a track the size that its name or heading turned out to need. */
  measure(index: number, size: number): void;
  scrollTo(offset: number): void;
}

/** Offsets are rounded to this, so that a scroll redraws once a step and not once a frame. */
const STEP = 48;

/** How much is drawn out of sight, ready to be scrolled to. */
export const SPARE = 2 * STEP;

/**
 * One direction of the grid, drawn as far as `reach` from where it is scrolled to. A track is `least`
 * long until it has been measured as longer.
 */
export function useTracks(count: number, least: number, reach: number): Tracks {
  const [sizes, setSizes] = useState<Record<number, number>>({});
  const [from, setFrom] = useState(0);

  const all: Track[] = [];
  let length = 0;
  for (let index = 0; index < count; index++) {
    const size = Math.max(least, sizes[index] ?? 0);
    all.push({ index, start: length, size });
    length += size;
  }

  const [near, far] = [from - SPARE, from + reach];
  return {
    drawn: all.filter(({ start, size }) => start + size > near && start < far),
    length,
    measure(index, size) {
      // A browser measures a covered screen as nothing.
      if (size > 0 && Math.abs(size - all[index]!.size) >= 0.5)
        setSizes((known) => ({ ...known, [index]: size }));
    },
    scrollTo: (offset) => setFrom(STEP * Math.round(offset / STEP)),
  };
}
