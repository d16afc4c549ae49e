import type { Match, TeamDocument } from '../../types';
import { memoizeWeak } from '../../utils';
import { inOrderOfPlay } from '../matchOrder';
import { startersOf } from '../pitch';
import { seasonOn } from './seasons';

type History = Pick<TeamDocument, 'team' | 'matches'>;

export interface Turns {
  /** By player id. A player with no entry has none. */
  starts: Map<string, number>;
  /** By player id: starts divided by the matches for which she was named or left out by hand. */
  shares: Record<string, number>;
  /** The latest of those matches with a team named. */
  lastGame: Match | undefined;
}

function turnsIn(matches: readonly Match[]): Turns {
  const starts = new Map<string, number>();
  const chances = new Map<string, number>();
  const add = (counts: Map<string, number>, id: string): unknown =>
    counts.set(id, (counts.get(id) ?? 0) + 1);
  let lastGame: Match | undefined;
  for (const match of matches) {
    const starters = startersOf(match);
    if (starters.length === 0) continue;
    lastGame = match;
    starters.forEach((id) => add(starts, id));
    const passedOver = [...match.subs, ...match.leftOut].filter((id) => !match.away?.includes(id));
    [...starters, ...passedOver].forEach((id) => add(chances, id));
  }
  const shares = [...chances].map(([id, count]) => [id, (starts.get(id) ?? 0) / count]);
  return { starts, shares: Object.fromEntries(shares), lastGame };
}

/** Taps on a pitch change none of the earlier matches, so their count is kept with the latest of them. */
const keptWith = memoizeWeak((_: Match): { earlier?: Match[]; turns?: Turns } => ({}));

const NO_TURNS = turnsIn([]);

const turnsByMatch = memoizeWeak((_: History) => new WeakMap<Match, Turns>());

function countBefore(match: Match, { team, matches }: History): Turns {
  const from = seasonOn(team, match.date).from ?? '';
  const all = inOrderOfPlay(matches);
  const earlier = all
    .slice(
      0,
      Math.max(
        0,
        all.findIndex(({ id }) => id === match.id),
      ),
    )
    .filter(({ date }) => date >= from);
  if (earlier.length === 0) return NO_TURNS;
  const kept = keptWith(earlier.at(-1)!);
  if (
    kept.earlier?.length !== earlier.length ||
    kept.earlier.some((one, at) => one !== earlier[at])
  )
    Object.assign(kept, { earlier, turns: turnsIn(earlier) });
  return kept.turns!;
}

/**
 * Everyone's turns in this season's matches before this one, the same day's earlier games included.
 * It is cheap to ask again, and the answer keeps its identity while those matches do.
 */
export function turnsBefore(match: Match, history: History): Turns {
  const known = turnsByMatch(history);
  if (!known.has(match)) known.set(match, countBefore(match, history));
  return known.get(match)!;
}
