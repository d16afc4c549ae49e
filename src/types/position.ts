// prettier-ignore
export const POSITIONS = [
  'GK', 'RCB', 'FB', 'LCB', 'RWB', 'CB', 'LWB', 'MF', 'RWF', 'CF', 'LWF', 'RCF', 'FF', 'LCF',
] as const;

/** The fifteen places on the pitch, in jersey order. Midfield has two. */
// prettier-ignore
export const SLOTS = [
  'GK', 'RCB', 'FB', 'LCB', 'RWB', 'CB', 'LWB', 'MF1', 'MF2', 'RWF', 'CF', 'LWF', 'RCF', 'FF', 'LCF',
] as const;

export type Position = (typeof POSITIONS)[number];
export type Slot = (typeof SLOTS)[number];
