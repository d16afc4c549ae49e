import { MAX_NAME, type Player } from '../../types';
import { nameKey } from '../../utils';
import { nameCase, readListEntry, readNumber } from './cells';
import { findLayout } from './headings';
import { MOST_ROWS, tooManyRows, unreadable } from './limits';
import { guessMapping, type Column, type ColumnMapping } from './mapping';
import { readPositions } from './positionWords';
import { readTable, type TableRow } from './table';

export type ImportedPlayer = Pick<Player, 'nameEn' | 'nameGa' | 'number' | 'positions'>;

/** A file, read once. It can then be previewed under any mapping. */
export interface Panel {
  titles: string[];
  /** In a bare list, a first line that stands apart. It may be a title, or the goalkeeper. */
  doubtfulTitle: string | null;
  columns: Column[];
  headings: string[] | null;
  body: TableRow[];
  guess: ColumnMapping;
}

export interface ValidRow {
  row: number;
  player: ImportedPlayer;
  /** What could not be read, and was left empty. */
  flags: string[];
}

export interface SkippedRow {
  row: number;
  reason: string;
}

export interface ImportPreview {
  added: ImportedPlayer[];
  /** The same players as `added`, with where each came from. */
  valid: ValidRow[];
  skipped: SkippedRow[];
}

const lineApart = ([first, second, third]: TableRow[]): string | null =>
  first && second && third && second.row > first.row + 1 && third.row === second.row + 1
    ? first.cells.join('')
    : null;

export function readPanel(bytes: Uint8Array): Panel {
  const { titles, headings, body } = findLayout(readTable(bytes));
  if (body.length > MOST_ROWS) throw tooManyRows();
  if (body.length === 0)
    throw unreadable(headings ? 'It has headings, but no players.' : 'It is empty.');
  const columns = Array.from(
    { length: Math.max(...body.map(({ cells }) => cells.length)) },
    (_, index) => ({
      index,
      heading: headings?.[index] ?? '',
      values: body.map(({ cells }) => cells[index] ?? '').filter(Boolean),
    }),
  ).filter(({ values }) => values.length > 0);
  return {
    titles: titles.map(({ cells }) => cells.filter(Boolean).join(' ')),
    doubtfulTitle: headings === null && columns.length === 1 ? lineApart(body) : null,
    columns,
    headings,
    body,
    guess: guessMapping(columns, headings !== null),
  };
}

/** A whole name beside a surname column is not given the surname twice. */
const joined = (first: string, last: string): string =>
  nameCase(
    last && nameKey(first).endsWith(` ${nameKey(last)}`) ? first : `${first} ${last}`.trim(),
  );

function readRow({ row, cells }: TableRow, mapping: ColumnMapping): ValidRow {
  const cell = (field: keyof ColumnMapping): string => cells[mapping[field] ?? -1] ?? '';
  const entry = readListEntry(cell('name'));
  const nameEn = joined(entry.name, cell('surname'));

  const [firstWord = '', ...laterWords] = nameEn.split(' ');
  const [englishFirst, englishLast] = cell('surname')
    ? [nameCase(entry.name), nameCase(cell('surname'))]
    : [firstWord, laterWords.join(' ')];
  const [irishFirst, irishLast] = [nameCase(cell('irishName')), nameCase(cell('irishSurname'))];
  const isHalf =
    mapping.irishSurname !== null || (mapping.surname !== null && !irishFirst.includes(' '));
  const nameGa =
    irishFirst || irishLast
      ? joined(irishFirst || englishFirst, irishLast || (isHalf ? englishLast : ''))
      : '';

  const number = readNumber(cell('number'));
  const { positions, unread } = readPositions(cell('position'));
  const flags = [
    ...(cell('number') && number === null
      ? [`"${cell('number')}" is not a number from 1 to 99`]
      : []),
    ...unread.map((words) => `"${words}" is not a position`),
    ...(nameGa.length > MAX_NAME ? [`The Irish name is over ${MAX_NAME} characters`] : []),
  ];
  return {
    row,
    flags,
    player: {
      nameEn,
      nameGa: nameGa && nameGa.length <= MAX_NAME ? nameGa : null,
      number: mapping.number === null ? entry.number : number,
      positions,
    },
  };
}

export function previewPanel(
  panel: Panel,
  squad: readonly Player[],
  mapping: ColumnMapping,
): ImportPreview {
  const taken = new Map(squad.map(({ nameEn }) => [nameKey(nameEn), 'is already in the squad']));
  const headings = panel.headings?.join();
  const valid: ValidRow[] = [];
  const skipped: SkippedRow[] = [];
  for (const line of panel.body) {
    const read = readRow(line, mapping);
    const { nameEn } = read.player;
    const key = nameKey(nameEn);
    const reason = [
      !nameEn && 'No name',
      /^((grand |sub ?)?totals?|iomlán)( players)?:?( \d+)?$/.test(key) && 'A total, not a player',
      line.cells.join() === headings && 'Repeats the headings',
      nameEn.length > MAX_NAME && `The name is over ${MAX_NAME} characters`,
      taken.has(key) && `${nameEn} ${taken.get(key)}`,
    ].find(Boolean);
    if (reason) skipped.push({ row: line.row, reason });
    else {
      valid.push(read);
      taken.set(key, `is a duplicate of row ${line.row}`);
    }
  }
  return { added: valid.map(({ player }) => player), valid, skipped };
}

/** What importing a file would do. It throws "Couldn't read this file", with the cause. */
export function previewImport(
  bytes: Uint8Array,
  squad: readonly Player[],
  mapping?: ColumnMapping,
): ImportPreview {
  const panel = readPanel(bytes);
  return previewPanel(panel, squad, mapping ?? panel.guess);
}
