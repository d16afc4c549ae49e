import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** The local calendar day. Going through UTC would turn 14 June in Dublin into 13 June. */
export const dayOf = (date: Date): string => format(date, 'yyyy-MM-dd');

export const dateOf = (dayOrMoment: string): Date => parseISO(dayOrMoment);

/** "Sun 14 Jun 2026". */
export const spellDay = (dayOrMoment: string): string =>
  format(dateOf(dayOrMoment), 'EEE d MMM yyyy');

/** "14/06/2026", which reads the same in Irish and English. */
export const dayInFigures = (day: string): string => format(dateOf(day), 'dd/MM/yyyy');

export const earliestFirst = <Item extends { date: string }>(items: readonly Item[]): Item[] =>
  [...items].sort((one, other) => Number(one.date > other.date) - Number(one.date < other.date));
