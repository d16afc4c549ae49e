import { sumOf } from '../../utils';
import type { ColumnMapping } from './columnMapping';
import {
  holdsJerseys,
  holdsNames,
  holdsPositions,
  holdsRatings,
  holdsWholeNames,
  isNumber,
  share,
  type Column,
} from './columns';
import { nameIn } from './entry';
import { choiceOf, headingOf, isAboutPlayer, type Heading } from './headings';
import { areOnePlayer } from './irishName';
import {
  firstNameSign,
  hasIrishSurname,
  isWholeName,
  opensWithFirstName,
  opensWithParticle,
} from './nameWords';
import type { TableRow } from './tableRow';

type Names = Pick<ColumnMapping, 'name' | 'surname' | 'irishName' | 'irishSurname'>;

const NO_NAMES: Names = { name: null, surname: null, irishName: null, irishSurname: null };

const firstNameLean = ({ values }: Column): number =>
  sumOf(values.slice(0, 40), (value) => firstNameSign(nameIn(value)));

/** Whether a column holds the same players' names in Irish, and not more players who have Irish names. */
function translates(column: Column, english: Column[], rows: TableRow[]): boolean {
  const irishShare = share(column, hasIrishSurname);
  if (irishShare < Math.max(0.5, 2 * share(english[0]!, hasIrishSurname))) return false;
  const pairs = rows.filter(({ cells }) => cells[column.index]).slice(0, 30);
  const alike = pairs.filter(({ cells }) =>
    areOnePlayer(
      english.map(({ index }) => nameIn(cells[index] ?? '')).join(' '),
      cells[column.index]!,
    ),
  );
  return alike.length > pairs.length / 2 || (irishShare > 0.9 && pairs.length > 4);
}

/** `isTyped` is for "Brannock, Aoife": where nothing else tells, a typed comma follows a surname. */
export function namesByContent(columns: Column[], rows: TableRow[], isTyped = false): Names {
  const [first, ...others] = columns.filter(holdsNames);
  if (!first) return NO_NAMES;
  const [next] = others;
  const isHalf = (value: string): boolean => !isWholeName(nameIn(value));
  const isSplit =
    next !== undefined &&
    next.values.length >= first.values.length * 0.7 &&
    (share(first, isHalf) >= 0.7 ||
      (share(first, isHalf) >= 0.5 && share(next, isHalf) >= 0.5) ||
      (share(next, isHalf) >= 0.7 &&
        share(first, opensWithFirstName) === 0 &&
        firstNameLean(next) > 0));
  const english = isSplit ? [first, next] : [first];
  const irish = others.slice(isSplit ? 1 : 0).find((one) => translates(one, english, rows));
  const names = { ...NO_NAMES, name: first.index, irishName: irish?.index ?? null };
  if (!isSplit)
    return next && translates(first, [next], rows)
      ? { ...names, name: next.index, irishName: first.index }
      : names;
  const [, third, fourth] = others;
  if (third && fourth && share(fourth, opensWithParticle) >= 0.5)
    Object.assign(names, { irishName: third.index, irishSurname: fourth.index });
  const lean = firstNameLean(first) - firstNameLean(next);
  return lean < 0 || (lean === 0 && isTyped)
    ? { ...names, name: next.index, surname: first.index }
    : { ...names, surname: next.index };
}

/** Headings decide where they can, and content decides the rest. */
export function guessMapping(
  columns: Column[],
  rows: TableRow[],
  hasHeadings: boolean,
  isTyped: boolean,
): ColumnMapping {
  const headed = columns.map((column) => ({ column, heading: headingOf(column.heading) }));
  const under = (...wanted: (Heading | null)[]): Column[] =>
    headed.flatMap(({ column, heading }) => (wanted.includes(heading) ? [column] : []));
  // A "Member" column may hold ids. In a form, "Name" beside "Child's name" is the parent's.
  const textColumn = (...wanted: Heading[]): Column | undefined => {
    const found = under(...wanted).filter(
      (one) => share(one, (value) => !/^[\d ]+$/.test(value)) > 0.5,
    );
    return found.find(({ heading }) => isAboutPlayer(heading)) ?? found[0];
  };
  const text = (...wanted: Heading[]): number | null => textColumn(...wanted)?.index ?? null;
  const isPlayers = (heading: Heading): boolean =>
    isAboutPlayer(textColumn(heading)?.heading ?? '');

  const unknown = under(null);

  /** One "Name" heading may be merged across the two halves. */
  function surnameBeside(name: number): number | null {
    const two = columns.filter(
      ({ index, heading }) => index === name || (index === name + 1 && !heading),
    );
    return two.length === 2 && namesByContent(two, rows).surname === name + 1 ? name + 1 : null;
  }

  function names(): Names {
    const [whole, first, last] = [text('whole'), text('first'), text('last')];
    const irish = { irishName: text('ainm'), irishSurname: text('sloinne') };
    if (first !== null && isPlayers('whole') && !isPlayers('first'))
      return { ...irish, name: whole, surname: null };
    const english = last === null ? (whole ?? first) : (first ?? whole);
    // "Ainm" is the Irish name beside an English one, and otherwise simply the name.
    if (english !== null)
      return { ...irish, name: english, surname: last ?? surnameBeside(english) };
    if (irish.irishName !== null)
      return { ...NO_NAMES, name: irish.irishName, surname: irish.irishSurname ?? last };
    // A form may ask "Who are you registering?" as well as "Your name".
    const asked = unknown.find((one) => /^who\b/i.test(one.heading) && holdsWholeNames(one));
    const named = (under('group').find(holdsNames) ?? asked)?.index ?? text('filler');
    if (named !== null) return { ...NO_NAMES, name: named, surname: last };
    const found = namesByContent(unknown, rows, isTyped);
    return { ...found, surname: last ?? found.surname };
  }

  const { name, surname, ...irish } = names();
  const irishName = text('irishFirst') ?? text('irish') ?? irish.irishName;
  const irishSurname = text('irishLast') ?? irish.irishSurname;
  const isOnlyIrish = name === null && surname === null;
  const headedPositions = under('position').sort(
    (one, other) => choiceOf(one.heading) - choiceOf(other.heading),
  );
  const [position, ...morePositions] = [
    ...headedPositions,
    ...unknown.filter(
      (one) => (headedPositions.length === 0 || !one.heading) && holdsPositions(one),
    ),
  ].map(({ index }) => index);
  // Where the heading repeats, the numbers nearest the names are theirs.
  const distance = ({ index }: Column): number => Math.abs(index + 0.5 - (name ?? 0));
  const numbers = (heading: Heading): Column | undefined =>
    under(heading)
      .filter(({ values }) => values.some(isNumber))
      .sort((one, other) => distance(one) - distance(other))[0];
  const number = hasHeadings
    ? (numbers('jersey') ?? numbers('number'))
    : unknown.find(holdsJerseys);

  return {
    name: isOnlyIrish ? irishName : name,
    surname: isOnlyIrish ? irishSurname : surname,
    irishName,
    irishSurname,
    number: number?.index ?? null,
    position: position ?? null,
    morePositions,
    rating: under('rating').find(holdsRatings)?.index ?? null,
  };
}
