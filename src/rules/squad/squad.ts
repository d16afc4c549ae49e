import { MIDPOINT, POSITIONS, type Player, type PlayerDetails } from '../../types';
import { nameKey, memoizeWeak } from '../../utils';
import { preferredPositions } from '../positions';
import { plainWords } from './search';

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

/** Made once for each player, since a collator can be slow on Android and a sort asks often. */
const sortKey = memoizeWeak(({ nameEn }: Player) => plainWords(nameEn).join(' '));

export const byName: Order = (one, other) => {
  const first = sortKey(one);
  const second = sortKey(other);
  return first < second ? -1 : Number(first > second);
};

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

/** Those on the panel for whom no position has been set. */
export const withoutPosition = (players: readonly Player[]): Player[] =>
  panelOf(players).filter((player) => preferredPositions(player).length === 0);

export const namesake = (players: readonly Player[], name: string): Player | undefined => {
  const key = nameKey(name);
  return players.find((player) => nameKey(player.nameEn) === key);
};
