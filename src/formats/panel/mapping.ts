import { readListEntry, readNumber } from './cells';
import { headingOf, type Heading } from './headings';
import { readPositions } from './positionWords';

/** The column, from 0, that holds each field. `name` is the whole name or its first half. */
export interface ColumnMapping {
  name: number | null;
  surname: number | null;
  irishName: number | null;
  irishSurname: number | null;
  number: number | null;
  position: number | null;
}

export interface Column {
  index: number;
  heading: string;
  /** The column's filled cells. */
  values: string[];
}

type Test = (value: string) => boolean;

/** The first rows say enough about a column. */
function share({ values }: Column, test: Test): number {
  const sample = values.slice(0, 40);
  return sample.filter(test).length / Math.max(1, sample.length);
}

const variety = ({ values }: Column): number => new Set(values).size / Math.max(1, values.length);

const isPositionWord: Test = (value) =>
  /\p{L}/u.test(value) && readPositions(value).positions.length > 0;
const isNumber: Test = (value) => readNumber(value) !== null;
const isOneWord: Test = (value) => !readListEntry(value).name.includes(' ');
const isIrishName: Test = (value) => /\s(ó|ní|nic|mac|uí|de)\s/i.test(value);
const isName: Test = (value) =>
  /^\p{L}[\p{L} '’.,()-]+$/u.test(readListEntry(value).name) &&
  !/^(yes|no|true|false|(fe)?male|boy|girl)$/i.test(value);

const holdsPositions = (column: Column): boolean => share(column, isPositionWord) >= 0.5;
const holdsNames = (column: Column): boolean =>
  share(column, isName) >= 0.6 && !holdsPositions(column);

/** Jerseys differ from player to player and start low. Ratings, ages and ids do not do both. */
function holdsJerseys(column: Column): boolean {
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

function namesByContent(columns: Column[]): Pick<ColumnMapping, 'name' | 'surname' | 'irishName'> {
  const named = columns.filter(holdsNames);
  const fullest = Math.max(...named.map(({ values }) => values.length));
  const [first, ...others] = named.filter((column) => variety(column) >= 0.3);
  if (!first) return { name: null, surname: null, irishName: null };
  const [next] = others;
  const isSurname = next && share(first, isOneWord) >= 0.7 && next.values.length >= fullest * 0.7;
  const irish = others.find(
    (column) => share(column, isIrishName) >= Math.max(0.5, 2 * share(first, isIrishName)),
  );
  return {
    name: first.index,
    surname: isSurname ? next.index : null,
    irishName: irish?.index ?? null,
  };
}

/** Headings decide where they can, and content decides the rest. */
export function guessMapping(columns: Column[], hasHeadings: boolean): ColumnMapping {
  const headed = columns.map((column) => ({ column, heading: headingOf(column.heading) }));
  const under = (wanted: Heading | null): Column[] =>
    headed.flatMap(({ column, heading }) =>
      heading === wanted && column.values.length > 0 ? [column] : [],
    );
  // A "Member" column may hold ids, and a "Number" column phone numbers.
  const text = (heading: Heading): number | null =>
    under(heading).find((column) => share(column, (value) => !/^[\d ]+$/.test(value)) > 0.5)
      ?.index ?? null;
  const numbers = (heading: Heading): Column | undefined =>
    under(heading).find((column) => column.values.some(isNumber));
  const unknown = under(null);

  const [whole, first, last] = [text('whole'), text('first'), text('last')];
  const english = last === null ? (whole ?? first) : (first ?? whole);
  // "Ainm" is the Irish name beside an English one, and otherwise simply the name.
  const names =
    english !== null
      ? { name: english, surname: last, irishName: text('ainm'), irishSurname: text('sloinne') }
      : text('ainm') !== null
        ? {
            name: text('ainm'),
            surname: text('sloinne') ?? last,
            irishName: null,
            irishSurname: null,
          }
        : {
            ...namesByContent(unknown),
            irishSurname: null,
            ...(last !== null && { surname: last }),
          };
  const irishName = text('irish') ?? names.irishName;

  return {
    name: names.name ?? (names.surname === null ? irishName : null),
    surname: names.surname,
    irishName,
    irishSurname: text('irishLast') ?? names.irishSurname,
    number:
      (hasHeadings ? (numbers('jersey') ?? numbers('number')) : unknown.find(holdsJerseys))
        ?.index ?? null,
    position: (under('position')[0] ?? unknown.find(holdsPositions))?.index ?? null,
  };
}
