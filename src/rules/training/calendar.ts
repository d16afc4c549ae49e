import type { TrainingSession } from '../../types';
import { isSplit } from './sides';

/** The session that stands for a day: the last that was split, or else the last that was made. */
export function sessionOn(
  sessions: readonly TrainingSession[],
  day: string,
): TrainingSession | undefined {
  const thatDay = sessions.filter(({ date }) => date === day);
  return thatDay.findLast(isSplit) ?? thatDay.at(-1);
}

/** The latest session before a day that anyone came to. */
export function sessionBefore(
  sessions: readonly TrainingSession[],
  day: string,
): TrainingSession | undefined {
  const attended = sessions.filter(({ date, present }) => date < day && present.length > 0);
  const latest = attended.reduce((last, { date }) => (date > last ? date : last), '');
  return sessionOn(attended, latest);
}
