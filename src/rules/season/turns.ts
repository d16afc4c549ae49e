import type { Match, TeamDocument } from '../../types';
import { memoizeByKey, memoizeWeak } from '../../utils';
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

function countBefore({ team, matches }: History, match: Match): Turns {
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

const countedOnce = memoizeByKey(countBefore);

/**
 * Everyone's turns in this season's matches before this one, the same day's earlier games included.
 * It is cheap to ask again, and the answer keeps its identity while those matches do.
 */
export const turnsBefore = (match: Match, history: History): Turns => countedOnce(history, match);
