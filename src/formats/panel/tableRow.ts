import type { Position } from '../../types';
import { tidy } from '../../utils';
import { HEADING_DEPTH, MOST_ROWS, tooManyRows } from './limits';

const MOST_COLUMNS = 200;

/** No name is near this long, and it bounds the work that a cell can cause. */
const MOST_CELL_LENGTH = 300;

export interface TableRow {
  /** The row's number as a spreadsheet shows it. */
  row: number;
  cells: string[];
  /** The cells as they were typed, spaces and all. */
  typed: string[];
  /** Given by a heading above the row, such as "Backs". */
  positions?: Position[];
  /** Why the row's place in the file suggests that it is no player. */
  doubt?: string;
}

export interface Sheet {
  name: string;
  /** What stood between the cells. */
  separator: string;
  rows: TableRow[];
}

/** A cell as it is shown and matched. */
export const shown = (typed: string): string =>
  typed && tidy(typed.trim().slice(0, MOST_CELL_LENGTH)).replace(/^"([^"]*)"$/, '$1');

/** Adds a row unless it is empty. A file that is far too long is refused at its first rows. */
export function addRow(
  rows: TableRow[],
  row: number,
  typed: string[],
  context?: Pick<TableRow, 'doubt' | 'positions'>,
): void {
  const cells = typed.slice(0, MOST_COLUMNS).map(shown);
  if (cells.some(Boolean)) rows.push({ row, cells, typed, ...context });
  if (rows.length > MOST_ROWS + 2 * HEADING_DEPTH) throw tooManyRows();
}

export const filledCells = ({ cells }: TableRow): string[] => cells.filter(Boolean);

/** People put a space after a comma, and programs do not. */
export const hasTypedComma = ({ typed }: TableRow): boolean => /^\s/.test(typed[1] ?? '');
