import { MIDPOINT, POSITIONS, type Player, type PlayerDetails, type Position } from '../types';
import { compareText, fold, groupedBy, nameKey, remembered } from '../utils';
import { preferredPositions } from './positions';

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
const namesOf = remembered((player: Player) =>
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

/** A player's name on a plate, in order of choice. A number goes first, where no ellipsis cuts it. */
function plateChoices(player: Player, place: number): string[] {
  const [first = '', ...rest] = player.nameEn.split(' ');
  const surname = rest.join(' ');
  const short = surname ? `${[...first][0] ?? ''}. ${surname}` : first;
  return [
    short,
    player.nameEn,
    `${player.number === null ? `(${place + 1})` : `#${player.number}`} ${short}`,
    `(${place + 1}) ${short}`,
  ];
}

/** Short names by player id: "N. Corrigan", made fuller until no two players share one. */
export const plateNames = remembered((players: readonly Player[]): Map<string, string> => {
  const plates = new Map<string, string>();
  const settle = (group: Player[], level: number): void => {
    const choices = group.map((player, at) => ({
      player,
      plate: plateChoices(player, at)[level]!,
    }));
    for (const alike of groupedBy(choices, ({ plate }) => fold(plate)).values()) {
      if (alike.length === 1) plates.set(alike[0]!.player.id, alike[0]!.plate);
      else
        settle(
          alike.map(({ player }) => player),
          level + 1,
        );
    }
  };
  settle([...players], 0);
  return plates;
});
