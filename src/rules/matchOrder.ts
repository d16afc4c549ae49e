import type { Match } from '../types';
import { memoizeWeak } from '../utils';

/** A game with no time follows the day's timed games, as a blitz's later games do. */
const startOf = ({ date, time = '99' }: Match): string => `${date} ${time}`;

/** Earliest first: by day, then by throw-in time, then in the order that they were made. */
export const inOrderOfPlay = memoizeWeak((matches: readonly Match[]): Match[] =>
  matches
    .map((match) => ({ match, start: startOf(match) }))
    .sort((one, other) => Number(one.start > other.start) - Number(one.start < other.start))
    .map(({ match }) => match),
);
