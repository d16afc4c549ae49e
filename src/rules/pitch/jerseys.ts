import {
  HIGHEST_JERSEY,
  type Lineup,
  type Match,
  type Numbering,
  type Player,
  type Slot,
  type TeamDocument,
} from '../../types';
import { byId, counted, listed, repeats, revised, withIds } from '../../utils';
import { nameOf } from '../squad';
import { isNamed, startersOf } from './lineup';
import { placesIn } from './shapes';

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
  /** Only the places in use. */
  starters: StartingPlace[];
  subs: Jerseyed[];
}

type Jerseys = Record<string, number>;

/** Once the sheet is out or the ball is in, each player keeps her number wherever she moves. */
export const areJerseysFixed = (lineup: Lineup): boolean =>
  lineup.jerseysFixed === true || lineup.play !== undefined;

/**
 * The starting team with the jerseys they wear: by place from 1, or their squad numbers, unless a
 * number stays put. One whose usual number is kept by another takes a free one.
 */
export function nameTeam(
  lineup: Lineup,
  players: readonly Player[],
  teamNumbering: Numbering,
): NamedTeam {
  const byPlace = (lineup.numbering ?? teamNumbering) === 'position';
  const kept = new Map(Object.entries(lineup.jerseys ?? {}));
  const places = placesIn(lineup.slots);
  const subs = withIds(players, lineup.subs);
  const wearers = [...places.map((slot) => byId(players).get(lineup.slots[slot] ?? '')), ...subs];
  const usual = wearers.map((player, at) => {
    if (player && kept.has(player.id)) return null;
    return byPlace ? at + 1 : (player?.number ?? null);
  });

  const taken = new Set(kept.values());
  const spokenFor = new Set([...taken, ...(byPlace ? usual : players.map(({ number }) => number))]);
  const takeFree = (): number | null => {
    let free = 1;
    while (spokenFor.has(free)) free++;
    spokenFor.add(free);
    return free <= HIGHEST_JERSEY ? free : null;
  };
  const numbers = wearers.map((player, at) => {
    const number = usual[at] ?? null;
    if (number === null) return kept.get(player?.id ?? '') ?? null;
    if (!taken.has(number)) return number;
    return player ? takeFree() : null;
  });

  return {
    starters: places.map((slot, at) => ({
      slot,
      player: wearers[at] ?? null,
      number: numbers[at] ?? null,
    })),
    subs: subs.map((player, at) => ({ player, number: numbers[places.length + at] ?? null })),
  };
}

export const everyoneNamed = ({ starters, subs }: NamedTeam): Jerseyed[] =>
  [...starters, ...subs].flatMap(({ player, number }) => (player ? [{ player, number }] : []));

/** By player id, the number that each player named is wearing. */
export const jerseysWorn = (
  lineup: Lineup,
  players: readonly Player[],
  numbering: Numbering,
): Jerseys =>
  Object.fromEntries(
    everyoneNamed(nameTeam(lineup, players, numbering)).flatMap(({ player, number }) =>
      number === null ? [] : [[player.id, number]],
    ),
  );

const withJerseys = (lineup: Lineup, jerseys: [string, number][]): Lineup => ({
  ...lineup,
  jerseys: jerseys.length > 0 ? Object.fromEntries(jerseys) : undefined,
});

/** Where jerseys are fixed, has a newcomer keep the number that she took. */
export const withJerseysKept = (
  lineup: Lineup,
  players: readonly Player[],
  numbering: Numbering,
): Lineup =>
  areJerseysFixed(lineup)
    ? withJerseys(
        lineup,
        Object.entries({ ...lineup.jerseys, ...jerseysWorn(lineup, players, numbering) }),
      )
    : lineup;

/** Lets go of every number that stays put. */
export const renumber = (lineup: Lineup): Lineup => ({
  ...lineup,
  jerseys: undefined,
  jerseysFixed: undefined,
});

/** Keeps only the numbers that differ from the usual ones, unless the sheet is out. */
export function withJerseysReleased(
  lineup: Lineup,
  players: readonly Player[],
  numbering: Numbering,
): Lineup {
  if (areJerseysFixed(lineup)) return lineup;
  const usual = jerseysWorn(renumber(lineup), players, numbering);
  const kept = Object.entries(lineup.jerseys ?? {});
  return withJerseys(
    lineup,
    kept.filter(([id, number]) => id in usual && usual[id] !== number),
  );
}

/** Gives a player a number. Anyone named who was keeping it takes her old one. */
export function withJersey(
  lineup: Lineup,
  id: string,
  number: number,
  players: readonly Player[],
  numbering: Numbering,
): Lineup {
  const old = jerseysWorn(lineup, players, numbering)[id];
  if (!isNamed(lineup, id) || old === number) return lineup;
  const kept = Object.entries(lineup.jerseys ?? {});
  const [holder] = kept.find(([other, worn]) => worn === number && isNamed(lineup, other)) ?? [];
  const others = kept.filter(([, worn]) => worn !== number);
  if (holder !== undefined && old !== undefined) others.push([holder, old]);
  return withJerseys(lineup, [...others, [id, number]]);
}

/** The team's matches for a change of its numbering. Those already played keep the one they had. */
export function matchesAfterNumbering(
  { team, matches }: TeamDocument,
  numbering: Numbering | undefined,
  today: string,
): Match[] {
  if (numbering === undefined || numbering === team.numbering) return matches;
  return revised(matches, (match) => {
    if (match.numbering === numbering) return { ...match, numbering: undefined };
    const isPlayed = match.date < today || match.play !== undefined;
    return isPlayed && !match.numbering && startersOf(match).length > 0
      ? { ...match, numbering: team.numbering }
      : match;
  });
}

/** A few names, or a count once they would make too long a line. `squad` is the whole squad. */
export const someNames = (players: readonly Player[], squad = players): string =>
  players.length > 3
    ? counted(players.length, 'player')
    : listed(players.map((player) => nameOf(player, squad)));

/** Missing and repeated jersey numbers, which only squad numbering can give. */
export function numberProblems(team: NamedTeam, squad?: readonly Player[]): string[] {
  const named = everyoneNamed(team);
  const missing = named.flatMap(({ player, number }) => (number === null ? [player] : []));
  const repeated = repeats(named.flatMap(({ number }) => number ?? [])).map(String);
  return [
    missing.length > 0 && `No squad number for ${someNames(missing, squad)}.`,
    repeated.length > 0 && `More than one player wears ${listed(repeated)}.`,
  ].filter((problem) => problem !== false);
}
