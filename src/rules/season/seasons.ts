import type { Team } from '../../types';

/** From its first day to the next season's first. The first has no start, and the last no end. */
export interface Season {
  from: string | null;
  until: string | null;
}

/** Earliest first. A team that has never started a new season has one. */
export const seasonsOf = ({ seasonStarts = [] }: Pick<Team, 'seasonStarts'>): Season[] =>
  [null, ...[...new Set(seasonStarts)].sort()].map((from, at, starts) => ({
    from,
    until: starts[at + 1] ?? null,
  }));

export const isInSeason = ({ from, until }: Season, day: string): boolean =>
  (from === null || day >= from) && (until === null || day < until);

export const seasonOn = (team: Pick<Team, 'seasonStarts'>, day: string): Season =>
  seasonsOf(team).find((season) => isInSeason(season, day))!;
