import { MIDPOINT, POSITIONS, type Player, type PlayerDetails, type Position } from '../../types';
import { compareText, fold, groupedBy, nameKey, memoizeWeak } from '../../utils';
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

export const isAvailable = (player: Player): boolean => player.status === 'available';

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

function initialAndSurname({ nameEn }: Player): string {
  const [first = '', ...rest] = nameEn.split(' ');
  return rest.length > 0 ? `${[...first][0] ?? ''}. ${rest.join(' ')}` : first;
}

/** Kept for each player, so that a change to one does not go through everyone's letters again. */
const spellings = memoizeWeak((player: Player) => {
  const short = initialAndSurname(player);
  return { short, shortKey: fold(short), fullKey: fold(player.nameEn) };
});

/**
 * Short names by player id: "N. Corrigan", or the full name where two would match. Namesakes get
 * their squad numbers, or failing that a count, in front, where no ellipsis cuts it off.
 */
export const plateNames = memoizeWeak((players: readonly Player[]): Map<string, string> => {
  const plates = new Map<string, string>();
  for (const alike of groupedBy(players, (player) => spellings(player).shortKey).values()) {
    for (const namesakes of groupedBy(alike, (player) => spellings(player).fullKey).values()) {
      const areNumbered =
        new Set(namesakes.flatMap(({ number }) => number ?? [])).size === namesakes.length;
      namesakes.forEach((player, at) => {
        const mark =
          namesakes.length === 1 ? '' : areNumbered ? `#${player.number} ` : `(${at + 1}) `;
        plates.set(player.id, alike.length === 1 ? spellings(player).short : mark + player.nameEn);
      });
    }
  }
  return plates;
});
