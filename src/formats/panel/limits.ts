import { Refusal } from '../../utils';

export const MOST_ROWS = 500;
const MOST_FILE_BYTES = 5 * 1024 * 1024;

/** How far down the headings may stand, below a title. */
export const HEADING_DEPTH = 20;

export const unreadable = (cause: string): Refusal => new Refusal("Couldn't read this file", cause);

export const tooMuch = (cause: string): Refusal =>
  unreadable(`${cause}. Copy this team's rows to a new file.`);

export const tooManyRows = (): Refusal => tooMuch(`It has more than ${MOST_ROWS} rows`);

export const notATable = (): Refusal =>
  unreadable('It is not a table that this app reads. Choose a .csv or .xlsx file.');

export function refuseLargePanel(bytes: number): void {
  if (bytes > MOST_FILE_BYTES) throw tooMuch('It is over 5 MB');
}
