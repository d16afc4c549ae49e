import { blocksOf } from './blocks';
import type { Candidate } from './candidate';
import { UNMAPPED, type ColumnMapping } from './columnMapping';
import {
  areFamilies,
  columnsOf,
  holdsNames,
  holdsPositions,
  holdsWholeNames,
  share,
  variety,
  type Column,
} from './columns';
import { isWholeEntry, looksLikeName, nameIn, undecorated } from './entry';
import { guessMapping, namesByContent } from './guessMapping';
import { findHeader, headingOf } from './headings';

import { labelOf, mayBeTitle } from './labels';
import { entriesOn, listRows } from './listLines';
import { opensWithFirstName, surnameStem } from './nameWords';
import { underLabels, withoutTitles } from './sections';
import { filledCells, hasTypedComma, shown, type Sheet, type TableRow } from './tableRow';

/** A file, read once. It can then be previewed under any mapping. */
export interface Panel {
  /** Titles, and headings such as "Subs:". */
  titles: TableRow[];
  headings: string[] | null;
  /** None for a typed list, which has nothing to map. */
  columns: Column[];
  body: TableRow[];
  /** Names in the source that the guessed reading passes over. */
  strays: Candidate[];
  guess: ColumnMapping;
}

/** A ruled line, a code fence or a `# comment`, as come with text that is pasted or exported. */
const DECORATION = /^(`{3}\w*|[-–—=_*~:]{3,}|# .*:.*)$/;

/** A phone number, a date or an email address. */
const RECORD_DETAIL = /^[\d/ +-]{7,}$|^[^ @]+@[^ @]+$/;

const isLone = (row: TableRow): boolean => filledCells(row).length === 1;

/** A title, a heading or a sentence, which says nothing about the shape of the rest. */
function isAside(row: TableRow): boolean {
  const [first = ''] = filledCells(row);
  const [opening = ''] = undecorated(first).split(/:| [-–] /);
  return isLone(row) || /:| [-–] /.test(first)
    ? labelOf(opening) !== null || mayBeTitle(opening)
    : mayBeTitle(nameIn(first)) && !row.cells.some((cell) => looksLikeName(nameIn(cell)));
}

/** The whole names in a cell that holds several. */
function severalNames(typed: string): string[] | null {
  const entries = typed.length < 300 ? entriesOn(typed.trim()) : [];
  return entries.length > 1 && entries.every(isWholeEntry) ? entries : null;
}

/** Whether rows without headings hold one player each, with her details in columns. */
function isTable(all: TableRow[], isTyped: boolean): boolean {
  const rows = all.slice(0, 40).filter((row) => !isAside(row));
  const wide = rows.filter(({ cells }) => cells.length > 1);
  if (wide.length === 0 || wide.length * 2 < rows.length) return false;
  const columns = columnsOf(wide, null);
  const named = columns.filter(holdsNames);
  const [first, second] = named;
  const { surname, irishName } = namesByContent(named, wide);
  const hasIrish = irishName !== null;
  const wholeCount = named.filter(holdsWholeNames).length - (hasIrish ? 1 : 0);
  const isRunOn = wide.some(({ typed }) => typed.slice(0, 20).some(severalNames));
  if (columns.length < 2 || isRunOn) return false;
  if (wide.some(({ cells }) => cells.some((cell) => RECORD_DETAIL.test(cell)))) return true;
  // One line of names, or several typed ones, with or without details between them.
  if (wide.length === 1 ? wholeCount > 1 : isTyped && wholeCount > 2) return false;
  if (!first || !second || named.length < columns.length)
    return named.length > 0 || wide.length > 1;

  // Every column holds names: the halves of one, its two languages, or simply many names.
  if (surname === null)
    return (
      hasIrish || !isTyped || variety(second) < 0.8 || areFamilies(wide, first.index, second.index)
    );
  const areFirstNames = [first, second].every((one) => share(one, opensWithFirstName) >= 0.5);
  const arePairs = wide.every((row) => filledCells(row).length === 2);
  return (
    !areFirstNames &&
    (arePairs || (wide.length > 1 && (!isTyped || named.slice(2).every(holdsWholeNames))))
  );
}

/** A row for each of the names that share one cell, as twins may in a form. */
function oneNameEach(row: TableRow, { name, surname }: ColumnMapping): TableRow[] {
  const names = name !== null && surname === null && severalNames(row.typed[name] ?? '');
  if (!names) return [row];
  return names.map((one, nth) => {
    // The rest of the row is about the first of them.
    const put = (cells: string[]): string[] =>
      cells.map((cell, at) => (at === name ? one : nth === 0 ? cell : ''));
    const isFamily = surnameStem(nameIn(one)) === surnameStem(nameIn(names[0]!));
    const doubt =
      row.doubt ?? (isFamily ? undefined : `It shares a cell with ${nameIn(names[0]!)}`);
    return { ...row, cells: put(row.cells), typed: put(row.typed), doubt };
  });
}

/** Mends a row that a comma in "Brannock, Aoife" or "FB, CB" has made longer than its headings. */
function fitted(row: TableRow, header?: TableRow): TableRow {
  const isTooLong = header && !hasTypedComma(header) && row.cells.length > header.cells.length;
  if (!isTooLong) return row;
  const typed = row.typed
    .slice(0, row.cells.length)
    .join('\0')
    .replace(/\0(?= \S)/g, ',')
    .split('\0');
  return typed.length === header.cells.length ? { ...row, typed, cells: typed.map(shown) } : row;
}

function asTable(rows: TableRow[], header: number, isTyped: boolean): Panel {
  const headings = rows[header]?.cells ?? null;
  const above = rows.slice(0, Math.max(0, header));
  const below = rows.slice(header + 1).map((row) => fitted(row, rows[header]));
  const guessFor = (columns: Column[]): ColumnMapping =>
    guessMapping(columns, below, headings !== null, isTyped);
  const allColumns = columnsOf(
    below.filter((row) => !isLone(row) || !isAside(row)),
    headings,
  );
  const blocks = blocksOf(below, allColumns, guessFor(allColumns), above.at(-1)?.cells ?? []);

  // A position with no name beside it is a row that lacks its name, and not a heading.
  const positionColumns = [
    ...allColumns.filter(holdsPositions).map(({ index }) => index),
    ...(headings ?? []).flatMap((one, at) => (headingOf(one) === 'position' ? at : [])),
  ];
  const mayBeLabel = (row: TableRow): boolean =>
    isLone(row) && positionColumns.every((index) => index === 0 || !row.cells[index]);
  const parts = blocks.map((block) => underLabels(block.rows, mayBeLabel, block.heading));
  const sections = {
    titles: parts.flatMap(({ titles }) => titles),
    body: parts.flatMap(({ body }) => body),
  };
  const { titles, body } = headings ? sections : withoutTitles(sections);
  const columns = columnsOf(body, headings);
  const guess = guessFor(columns);
  return {
    titles: [...above, ...titles],
    headings,
    columns,
    body: body.flatMap((row) => oneNameEach(row, guess)),
    strays: [],
    guess,
  };
}

/** Finds whether a sheet is a table or a typed list, and where its players are. */
export function layOut(sheet: Sheet): Panel {
  const rows = sheet.rows.filter(({ cells }) => !DECORATION.test(cells.join('')));
  const isTyped = rows.some(hasTypedComma);
  const header = findHeader(rows);
  if (header >= 0 || isTable(rows, isTyped)) return asTable(rows, header, isTyped);
  const list = withoutTitles(underLabels(listRows({ ...sheet, rows }), () => true));
  return { ...list, headings: null, columns: [], strays: [], guess: { ...UNMAPPED, name: 0 } };
}
