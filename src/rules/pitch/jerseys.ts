import { SLOTS, type Lineup, type Numbering, type Player, type Slot } from '../../types';
import { byId, counted, listed, repeats, withIds } from '../../utils';

export interface Jerseyed {
  player: Player;
  number: number | null;
}

export interface StartingPlace {
  slot: Slot;
  player: Player | null;
  number: number | null;
}

export interface NamedTeam {
  starters: StartingPlace[];
  subs: Jerseyed[];
}

/** A lineup with its players and the jerseys they wear: 1–15 and up, or their squad numbers. */
export function nameTeam(
  lineup: Lineup,
  players: readonly Player[],
  numbering: Numbering,
): NamedTeam {
  const squad = byId(players);
  const jersey = (player: Player | null, place: number): number | null =>
    numbering === 'position' ? place + 1 : (player?.number ?? null);
  return {
    starters: SLOTS.map((slot, at) => {
      const player = squad.get(lineup.slots[slot] ?? '') ?? null;
      return { slot, player, number: jersey(player, at) };
    }),
    subs: withIds(players, lineup.subs).map((player, at) => ({
      player,
      number: jersey(player, SLOTS.length + at),
    })),
  };
}

export const everyoneNamed = ({ starters, subs }: NamedTeam): Jerseyed[] =>
  [...starters, ...subs].flatMap(({ player, number }) => (player ? [{ player, number }] : []));

/** A few names, or a count once they would make too long a line. */
export const someNames = (players: readonly Player[]): string =>
  players.length > 3
    ? counted(players.length, 'player')
    : listed(players.map(({ nameEn }) => nameEn));

/** Missing and repeated jersey numbers, which only squad numbering can give. */
export function numberProblems(team: NamedTeam): string[] {
  const named = everyoneNamed(team);
  const missing = named.flatMap(({ player, number }) => (number === null ? [player] : []));
  const repeated = repeats(named.flatMap(({ number }) => number ?? [])).map(String);
  return [
    missing.length > 0 && `No squad number for ${someNames(missing)}.`,
    repeated.length > 0 && `More than one player wears ${listed(repeated)}.`,
  ].filter((problem) => problem !== false);
}
