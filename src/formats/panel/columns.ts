import { isBlank, isTotal, readNumber, readRating } from './cells';
import { looksLikeName, nameIn } from './entry';
import { mayBeTitle } from './labels';
import { isWholeName, surnameStem } from './nameWords';
import { readPositions } from './positionWords';
import type { TableRow } from './tableRow';
import { unicode } from './unicode';

export interface Column {
  index: number;
  heading: string;
  /** The column's filled cells. */
  values: string[];
}

type Test = (value: string) => boolean;

/** The first rows say enough about a column, and unheaded names are in the first columns. */
const SAMPLE = 30;

export function columnsOf(all: TableRow[], headings: string[] | null): Column[] {
  // The sum of the ratings is no rating.
  const rows = all.filter(({ cells }) => !isTotal(cells.find(Boolean) ?? ''));
  return Array.from(
    { length: Math.max(0, ...rows.map(({ cells }) => cells.length)) },
    (_, index) => ({
      index,
      heading: headings?.[index] ?? '',
      values: rows.map(({ cells }) => cells[index] ?? '').filter(Boolean),
    }),
  ).filter(({ values }) => values.length > 0);
}

export function share({ values }: Column, test: Test): number {
  const sample = values.slice(0, SAMPLE).filter((value) => !isBlank(value));
  return sample.filter(test).length / Math.max(1, sample.length);
}

export const variety = ({ values }: Column): number =>
  new Set(values).size / Math.max(1, values.length);

export const isNumber: Test = (value) => readNumber(value) !== null;

const isPositionWord: Test = (value) =>
  unicode`\p{L}`.test(value) && readPositions(value).positions.length > 0;

const isName: Test = (value) =>
  looksLikeName(nameIn(value)) &&
  !/^(y|n|m|f|yes|true|false|(fe)?male|boy|girl|player|paid)$/i.test(value);

export const holdsPositions = (column: Column): boolean => share(column, isPositionWord) >= 0.5;

export const holdsNames = (column: Column): boolean =>
  column.index < SAMPLE &&
  variety(column) >= 0.3 &&
  share(column, isName) >= 0.5 &&
  !holdsPositions(column);

export const holdsWholeNames = (column: Column): boolean =>
  share(column, (value) => isWholeName(nameIn(value))) > 0.5 &&
  // Notes are typed with and without capitals, and names one way or the other.
  [0, 1].includes(share(column, (value) => /^[a-z]/.test(value))) &&
  holdsNames(column);

/** Whole names that never repeat, as a column of clubs or of notes does. */
export const holdsPlayers = (column: Column): boolean =>
  holdsWholeNames(column) &&
  variety(column) > 0.9 &&
  share(column, (value) => mayBeTitle(nameIn(value))) === 0;

export const holdsRatings = ({ values }: Column): boolean =>
  values.every((value) => isBlank(value) || readRating(value) !== null);

/** Jerseys differ from player to player and start low. Ratings, ages and ids do not do both. */
export function holdsJerseys(column: Column): boolean {
  const numbers = column.values.flatMap((value) => readNumber(value) ?? []);
  const rising = numbers.every((number, at) => at === 0 || number > numbers[at - 1]!);
  const [least, most] = [Math.min(...numbers), Math.max(...numbers)];
  const likeRatings = most <= 5 && !rising;
  const likeAges = least >= 6 && most - least <= 3 && !rising;
  return (
    share(column, isNumber) >= 0.6 &&
    variety(column) >= 0.8 &&
    least <= 20 &&
    !likeRatings &&
    !likeAges
  );
}

/** Two columns of whole names that mostly share a surname are children and their parents. */
export function areFamilies(rows: TableRow[], one: number, other: number): boolean {
  const pairs = rows
    .slice(0, SAMPLE)
    .map(({ cells }) => [cells[one] ?? '', cells[other] ?? ''])
    .filter((pair) => pair.every(Boolean))
    .map((pair) => pair.map((cell) => surnameStem(nameIn(cell))));
  return (
    pairs.length > 1 &&
    pairs.filter(([first, second]) => first === second).length > pairs.length / 2
  );
}
