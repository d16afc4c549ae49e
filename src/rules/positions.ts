import { POSITIONS, SLOTS, type Player, type Position, type Slot, type Slots } from '../types';
import { memoizeWeak } from '../utils';

export const LINES = ['keepers', 'backs', 'midfield', 'forwards', 'unplaced'] as const;
export type Line = (typeof LINES)[number];

export const LINE_NAMES: Record<Line, string> = {
  keepers: 'In goal',
  backs: 'Backs',
  midfield: 'Midfield',
  forwards: 'Forwards',
  unplaced: 'No position',
};

interface PositionFacts {
  en: string;
  ga: string;
  /** What the position is called when the side does not matter. */
  role: string;
  line: Line;
}

// prettier-ignore
export const POSITION_FACTS: Record<Position, PositionFacts> = {
  GK: { en: 'Goalkeeper', ga: 'Cúl báire', role: 'in goal', line: 'keepers' },
  RCB: { en: 'Right corner back', ga: 'Lánchúlaí deas', role: 'corner back', line: 'backs' },
  FB: { en: 'Full back', ga: 'Lánchúlaí láir', role: 'full back', line: 'backs' },
  LCB: { en: 'Left corner back', ga: 'Lánchúlaí clé', role: 'corner back', line: 'backs' },
  RWB: { en: 'Right wing back', ga: 'Leathchúlaí deas', role: 'wing back', line: 'backs' },
  CB: { en: 'Centre back', ga: 'Leathchúlaí láir', role: 'centre back', line: 'backs' },
  LWB: { en: 'Left wing back', ga: 'Leathchúlaí clé', role: 'wing back', line: 'backs' },
  MF: { en: 'Midfield', ga: 'Lár na páirce', role: 'midfield', line: 'midfield' },
  RWF: { en: 'Right wing forward', ga: 'Leatosaí deas', role: 'wing forward', line: 'forwards' },
  CF: { en: 'Centre forward', ga: 'Leatosaí láir', role: 'centre forward', line: 'forwards' },
  LWF: { en: 'Left wing forward', ga: 'Leatosaí clé', role: 'wing forward', line: 'forwards' },
  RCF: { en: 'Right corner forward', ga: 'Lántosaí deas', role: 'corner forward', line: 'forwards' },
  FF: { en: 'Full forward', ga: 'Lántosaí láir', role: 'full forward', line: 'forwards' },
  LCF: { en: 'Left corner forward', ga: 'Lántosaí clé', role: 'corner forward', line: 'forwards' },
};

/** The team as it lines out, keeper first and number 2 on the viewer's left. */
export const PITCH_ROWS: readonly (readonly Slot[])[] = [
  ['GK'],
  ['RCB', 'FB', 'LCB'],
  ['RWB', 'CB', 'LWB'],
  ['MF1', 'MF2'],
  ['RWF', 'CF', 'LWF'],
  ['RCF', 'FF', 'LCF'],
];

export const positionOf = (slot: Slot): Position =>
  slot === 'MF1' || slot === 'MF2' ? 'MF' : slot;

export const slotName = (slot: Slot): string => POSITION_FACTS[positionOf(slot)].en;

export const positionsIn = (line: Line): Position[] =>
  POSITIONS.filter((position) => POSITION_FACTS[position].line === line);

export type Preferences = Pick<Player, 'positions' | 'isKeeper'>;

export const keepsGoal = (player: Preferences): boolean =>
  player.isKeeper || player.positions.includes('GK');

/** The goalkeeper flag and the GK position are one fact, so either one puts GK in this list. */
export const preferredPositions = (player: Preferences): Position[] =>
  player.isKeeper && !player.positions.includes('GK')
    ? ['GK', ...player.positions]
    : player.positions;

export const prefers = (player: Preferences, slot: Slot): boolean =>
  slot === 'GK' ? keepsGoal(player) : player.positions.includes(positionOf(slot));

export const lineOfSlot = (slot: Slot): Line => POSITION_FACTS[positionOf(slot)].line;

/** For each position, the places in use that it counts for. */
const placesByPosition = memoizeWeak((slots: Slots): Record<Position, Slot[]> => {
  const inUse = SLOTS.filter((slot) => slot in slots);
  const placesFor = (position: Position): Slot[] => {
    const isOwn = (slot: Slot): boolean => positionOf(slot) === position;
    const own = inUse.filter(isOwn);
    if (own.length > 0) return own;
    const inRow = PITCH_ROWS.find((row) => row.some(isOwn))!.filter((slot) => slot in slots);
    return inRow.length > 0
      ? inRow
      : inUse.filter((slot) => lineOfSlot(slot) === POSITION_FACTS[position].line);
  };
  return Object.fromEntries(POSITIONS.map((position) => [position, placesFor(position)])) as Record<
    Position,
    Slot[]
  >;
});

/**
 * The places where a player is no guess. A position that this side leaves out counts for every
 * place in use in its row or, if that row is empty, in its line.
 */
export function placesThatFit(player: Preferences, slots: Slots): Slot[] {
  const places = placesByPosition(slots);
  return preferredPositions(player).flatMap((position) => places[position]);
}

export const fitsPlace = (player: Preferences, slot: Slot, slots: Slots): boolean =>
  prefers(player, slot) ||
  player.positions.some((position) => placesByPosition(slots)[position].includes(slot));

/** At training a player belongs to one line: goal if they keep at all, else their first choice. */
export function lineOf(player: Preferences): Line {
  if (keepsGoal(player)) return 'keepers';
  const first = player.positions[0];
  return first ? POSITION_FACTS[first].line : 'unplaced';
}
