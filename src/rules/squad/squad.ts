import { MIDPOINT, POSITIONS, type Player, type PlayerDetails, type Position } from '../../types';
import { compareText, fold, nameKey, memoizeWeak } from '../../utils';
import { preferredPositions } from '../positions';

export const BLANK_PLAYER: PlayerDetails = {
  nameEn: '',
  nameGa: null,
  number: null,
  positions: [],
  isKeeper: false,
  status: 'available',
  rating: MIDPOINT,
  notes: '',
};

type Order = (one: Player, other: Player) => number;

export const hasLeft = (player: Player): boolean => player.leftOn !== undefined;

export const isAvailable = (player: Player): boolean =>
  player.status === 'available' && !hasLeft(player);

/** The squad without those who have left. */
export const panelOf = memoizeWeak((players: readonly Player[]): Player[] =>
  players.filter((player) => !hasLeft(player)),
);

export const byName: Order = (one, other) => compareText(one.nameEn, other.nameEn);

export const byNumber: Order = (one, other) =>
  (one.number ?? 100) - (other.number ?? 100) || byName(one, other);

/** Sorting is stable, so equal ratings stay in squad order. */
export const byRating: Order = (one, other) => other.rating - one.rating;

function positionRank(player: Player): number {
  const first = preferredPositions(player)[0];
  return first ? POSITIONS.indexOf(first) : POSITIONS.length;
}

export const SQUAD_ORDERS = {
  number: byNumber,
  name: byName,
  position: (one, other) => positionRank(one) - positionRank(other) || byName(one, other),
  rating: (one, other) => byRating(one, other) || byName(one, other),
} satisfies Record<string, Order>;

export type SquadOrder = keyof typeof SQUAD_ORDERS;

const searchable = (text: string): string => fold(text).replace(/'/g, '');
const namesOf = memoizeWeak((player: Player) =>
  searchable(`${player.nameEn} ${player.nameGa ?? ''}`),
);

/** The players whose English or Irish name holds every word typed. */
export function searchSquad(players: readonly Player[], query: string): Player[] {
  const words = searchable(query).split(' ').filter(Boolean);
  return players.filter((player) => words.every((word) => namesOf(player).includes(word)));
}

export const namesake = (players: readonly Player[], name: string): Player | undefined => {
  const key = nameKey(name);
  return players.find((player) => nameKey(player.nameEn) === key);
};

/** Who is available for a position, best first. */
export const coverFor = (players: readonly Player[], position: Position): Player[] =>
  players
    .filter((player) => isAvailable(player) && preferredPositions(player).includes(position))
    .sort(byRating);
