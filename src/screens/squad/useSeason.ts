import { useState } from 'react';
import { useTeam, useToday, usePlayers } from '../../hooks';
import {
  isInSeason,
  seasonCounts,
  seasonsOf,
  type PlayerCounts,
  type Season,
  type SeasonCounts,
} from '../../rules';

export const COUNT_NAMES: [keyof PlayerCounts, string][] = [
  ['started', 'Started'],
  ['cameOn', 'Came on'],
  ['unused', 'Unused'],
  ['away', 'Away'],
  ['trained', 'Trained'],
];

export interface ShownSeason {
  season: Season;
  counts: SeasonCounts;
  isCurrent: boolean;
  /** Each is null where there is no such season. One that has not begun is not shown. */
  showEarlier: (() => void) | null;
  showLater: (() => void) | null;
}

/** A hook of its own, so that the compiler recounts only when the records or the days change. */
function useCounts({ from, until }: Season, today: string): SeasonCounts {
  const players = usePlayers();
  const matches = useTeam((document) => document.matches);
  const sessions = useTeam((document) => document.sessions);
  return seasonCounts({ players, matches, sessions }, { from, until }, today);
}

/** This season's counts, and the way to those of earlier seasons. */
export function useSeason(): ShownSeason {
  const today = useToday();
  const seasons = seasonsOf({ seasonStarts: useTeam(({ team }) => team.seasonStarts) });
  const [stepsBack, setStepsBack] = useState(0);
  const current = seasons.findIndex((one) => isInSeason(one, today));
  const at = Math.max(0, current - stepsBack);
  const season = seasons[at]!;
  const counts = useCounts(season, today);
  return {
    season,
    counts,
    isCurrent: at === current,
    showEarlier: at > 0 ? () => setStepsBack(stepsBack + 1) : null,
    showLater: at < current ? () => setStepsBack(stepsBack - 1) : null,
  };
}
