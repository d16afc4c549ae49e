import { parseISO } from 'date-fns/parseISO';
import * as v from 'valibot';

export const MAX_NAME = 60;

/** Ids are object keys in a review's scores, where `__proto__` would not survive a copy. */
const isId = (value: unknown): value is string =>
  typeof value === 'string' && value.length > 0 && value.length <= 64 && value !== '__proto__';

export type JsonObject = Record<string, unknown>;

export const isJsonObject = (input: unknown): input is JsonObject =>
  typeof input === 'object' && input !== null && !Array.isArray(input);

/** valibot's `record` drops the keys `constructor` and `prototype`, and a skill may be either. */
export const isKeyed = (input: unknown, isValue: (value: unknown) => boolean): boolean =>
  isJsonObject(input) && Object.keys(input).every(isId) && Object.values(input).every(isValue);

export const idSchema = v.custom<string>(isId, 'is not an id');

/** One check for the whole list, since ten seasons hold some 70,000 ids. */
export const idListSchema = v.custom<string[]>(
  (value) => Array.isArray(value) && value.every(isId),
  'is not a list of ids',
);

export const optionalText = (most: number): v.GenericSchema<string> =>
  v.pipe(v.string('must be text'), v.maxLength(most, `Use ${most} characters at most`));

export const requiredText = (most: number, whenBlank: string): v.GenericSchema<string> =>
  v.pipe(optionalText(most), v.regex(/\S/, whenBlank));

export const wholeNumber = (least: number, most: number): v.GenericSchema<number> =>
  v.custom<number>(
    (value) => Number.isInteger(value) && Number(value) >= least && Number(value) <= most,
    `Use a whole number from ${least} to ${most}`,
  );

const isOnCalendar = (day: string): boolean => {
  const date = new Date(`${day}T00:00:00Z`);
  return date.getUTCDate() === Number(day.slice(8));
};

/** A local calendar day, `YYYY-MM-DD`. */
export const daySchema = v.pipe(
  v.string('Choose a date'),
  v.isoDate('Choose a date'),
  v.check(isOnCalendar, 'Choose a date'),
);

/** Screens read a time with date-fns and rules with `Date`, and each takes some that the other refuses. */
const isMoment = (text: string): boolean =>
  /^\d{4}-\d\d-\d\d/.test(text) && !isNaN(Date.parse(text) + parseISO(text).getTime());

export const momentSchema = v.pipe(v.string('is not a time'), v.check(isMoment, 'is not a time'));
