import { MAX_NAME } from '../../types';
import { memoizeByKey } from '../../utils';
import type { Candidate } from './candidate';
import { isBlank, isTotal, readNumber, readRating } from './cells';
import { doubtAboutCharacters, doubtAboutLetters, doubtAboutWords } from './doubts';
import { readEntry } from './entry';
import { headingOf } from './headings';
import { irishName, joined } from './irishName';
import type { Panel } from './layout';
import { positionColumns, type ColumnMapping } from './columnMapping';
import { mayBeTitle } from './labels';
import { nameCase } from './nameCase';
import { readPositions } from './positionWords';
import { filledCells, type TableRow } from './tableRow';
import { unicode } from './unicode';

function readRow(
  line: TableRow,
  mapping: ColumnMapping,
  headings: string[] | null,
  isIrishHalf: boolean,
): Candidate {
  const cell = (index?: number | null): string => {
    const text = line.cells[index ?? -1] ?? '';
    return isBlank(text) ? '' : text;
  };
  const entry = readEntry(cell(mapping.name));
  const surname = readEntry(cell(mapping.surname));
  const typedName = joined({ first: entry.name, last: surname.name });
  // A sentence is shown as it was typed.
  const isSentence =
    unicode` \p{Ll}`.test(typedName) && unicode`\p{Lu}`.test(typedName) && mayBeTitle(typedName);
  const nameEn = isSentence ? typedName : nameCase(typedName);

  const last = nameCase(surname.name || entry.surname) || nameEn.split(' ').slice(1).join(' ');
  const english = { first: nameEn.slice(0, nameEn.length - last.length).trim(), last };
  const [irishFirst = '', irishLast = ''] = [mapping.irishName, mapping.irishSurname].map(
    (index) =>
      /^(no|same( as .*)?|x)$/i.test(cell(index)) ? '' : nameCase(readEntry(cell(index)).name),
  );
  const nameGa =
    irishName({ first: irishFirst, last: irishLast }, english, isIrishHalf) ||
    nameCase(entry.irishName);

  const [number, rating] = [readNumber(cell(mapping.number)), readRating(cell(mapping.rating))];
  const columns = positionColumns(mapping).map((index) => readPositions(cell(index)));
  const own = [...new Set([...columns, entry, surname].flatMap(({ positions }) => positions))];
  // Under "Name and age", the 12 of "Amy Li (12)" is no squad number.
  const asksAge = /\bage\b/i.test(headings?.[mapping.name ?? -1] ?? '');
  const flags = [
    cell(mapping.number) &&
      number === null &&
      `"${cell(mapping.number)}" is not a number from 1 to 99`,
    ...columns.flatMap(({ unread }) => unread.map((words) => `"${words}" is not a position`)),
    cell(mapping.rating) && rating === null && 'The rating is not from 1 to 5',
    nameGa.length > MAX_NAME && `The Irish name is over ${MAX_NAME} characters`,
    ...[...entry.remarks, ...surname.remarks].map((words) => `"${words}" is left out`),
  ];

  const nameCells = [mapping.name, mapping.surname, mapping.irishName, mapping.irishSurname];
  const doubts = [
    headings &&
      line.cells.every((text, at) => text === (headings[at] ?? '')) &&
      'It repeats the headings',
    isTotal(nameEn) && 'A total, not a player',
    ...nameCells.map((index) => doubtAboutLetters(line.typed[index ?? -1] ?? '', entry.remarks)),
    line.doubt,
    doubtAboutWords(nameEn, headings !== null),
    doubtAboutCharacters(nameEn),
    nameGa && doubtAboutCharacters(nameGa),
    entry.doubt,
  ];
  return {
    row: line.row,
    flags: flags.flatMap((flag) => flag || []),
    doubt: (nameEn && doubts.find(Boolean)) || null,
    hasLineOnly: own.length === 0,
    player: {
      nameEn,
      nameGa: nameGa && nameGa.length <= MAX_NAME ? nameGa : null,
      number: mapping.number === null && !asksAge ? (entry.number ?? surname.number) : number,
      positions: own.length > 0 ? own : (line.positions ?? []),
      ...(rating !== null && { rating }),
    },
  };
}

/** Read once for each mapping, though it is searched for strays and then previewed. */
const readBody = memoizeByKey(({ headings, body }: Panel, mapping: ColumnMapping): Candidate[] => {
  const isIrishHalf =
    mapping.irishSurname !== null ||
    headingOf(headings?.[mapping.irishName ?? -1] ?? '') === 'irishFirst';
  return body.map((line) => readRow(line, mapping, headings, isIrishHalf));
});

/** Every row of a panel, titles too, so that any of them can be corrected into a player. */
export function readCandidates(panel: Panel, mapping: ColumnMapping): Candidate[] {
  const { titles, strays } = panel;
  return [
    ...readBody(panel, mapping),
    ...titles.map((line) => ({
      row: line.row,
      player: { nameEn: filledCells(line).join(' '), nameGa: null, number: null, positions: [] },
      flags: [],
      doubt: 'Read as a heading, not as a player',
      isTitle: true,
    })),
    // Last, so that no other row's id moves when they go.
    ...(mapping.name === panel.guess.name ? strays : []),
  ];
}
