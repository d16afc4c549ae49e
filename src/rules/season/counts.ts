import type { Match, TeamDocument } from '../../types';
import { memoizeWeak } from '../../utils';
import { startersOf } from '../pitch';
import { isInSeason, type Season } from './seasons';

type Part = 'started' | 'cameOn' | 'unused' | 'away';

export type PlayerCounts = Record<Part | 'trained', number>;

export interface SeasonCounts {
  /** Matches played with a team named. */
  matches: number;
  trainingsHeld: number;
  /** For everyone in the squad, by id. */
  byPlayer: Map<string, PlayerCounts>;
}

/** Each player's one part in a match. A match that was never thrown in counts as it was named. */
const partsIn = memoizeWeak((match: Match): Map<string, Part> => {
  const parts = new Map<string, Part>();
  match.subs.forEach((id) => parts.set(id, 'unused'));
  match.away?.forEach((id) => parts.set(id, 'away'));
  match.play?.substitutions.forEach(([id]) => parts.set(id, 'cameOn'));
  startersOf(match).forEach((id) => parts.set(id, 'started'));
  return parts;
});

/** Worked out from the records up to today, so correcting a record corrects them. */
export function seasonCounts(
  { players, matches, sessions }: Pick<TeamDocument, 'players' | 'matches' | 'sessions'>,
  season: Season,
  today: string,
): SeasonCounts {
  const byPlayer = new Map(
    players.map(({ id }) => [id, { started: 0, cameOn: 0, unused: 0, away: 0, trained: 0 }]),
  );
  const played = matches.filter(
    ({ date, play }) => isInSeason(season, date) && (date <= today || play),
  );
  const held = sessions.filter(
    ({ date, present }) => isInSeason(season, date) && date <= today && present.length > 0,
  );
  for (const match of played) partsIn(match).forEach((part, id) => byPlayer.get(id)![part]++);
  for (const { present } of held) present.forEach((id) => byPlayer.get(id)!.trained++);
  return {
    matches: played.filter(({ slots }) => Object.values(slots).some(Boolean)).length,
    trainingsHeld: held.length,
    byPlayer,
  };
}
