import { unzipSync } from 'fflate';
import type { CellObject, ParsingOptions, WorkSheet } from 'xlsx';
import { Refusal, tidy } from '../../utils';
import { loadSheetJs } from '../loadSheetJs';
import { delimitedText } from './delimitedText';
import {
  HEADING_DEPTH,
  MOST_ROWS,
  notATable,
  refuseLargePanel,
  tooManyRows,
  unreadable,
} from './limits';

export interface TableRow {
  /** The row's number as a spreadsheet shows it. */
  row: number;
  cells: string[];
}

const MOST_UNPACKED_BYTES = 12 * 1024 * 1024;
const MOST_COLUMNS = 200;
const FIRST_LOOK_ROWS = MOST_ROWS + 100;

// prettier-ignore
const READING: ParsingOptions = {
  dense: true, sheets: 0, raw: true, cellFormula: false, cellHTML: false,
};

function textOf(cell: CellObject | undefined, row: number): string {
  if (!cell || cell.t === 'e') return '';
  const text = cell.w ?? String(cell.v ?? '');
  if (/^"[^"]*\n[^"]*$/.test(text))
    throw unreadable(`A quotation mark on row ${row} is never closed.`);
  return tidy(text).replace(/^"(.*)"$/, '$1');
}

function filledRows(sheet: WorkSheet): TableRow[] {
  const rows: TableRow[] = [];
  (sheet['!data'] ?? []).forEach((line: CellObject[], at: number) => {
    const cells = Array.from(line.slice(0, MOST_COLUMNS), (cell) => textOf(cell, at + 1));
    if (cells.some(Boolean)) rows.push({ row: at + 1, cells });
    if (rows.length > MOST_ROWS + HEADING_DEPTH) throw tooManyRows();
  });
  return rows;
}

function firstSheet(data: Uint8Array | string, options: ParsingOptions): WorkSheet {
  const book = loadSheetJs().read(data, { ...READING, ...options });
  const sheet = book.Sheets[book.SheetNames[0] ?? ''];
  if (!sheet) throw new Error('No sheet');
  return sheet;
}

/** Reads only the archive's listing, so that a small file cannot unpack into a huge one. */
function checkArchive(bytes: Uint8Array): void {
  let unpacked = 0;
  let isWorkbook = false;
  unzipSync(bytes, {
    filter: ({ name, originalSize }) => {
      unpacked += originalSize;
      isWorkbook ||= /^(xl\/|content\.xml)/i.test(name);
      return false;
    },
  });
  if (!isWorkbook) throw notATable();
  if (unpacked > MOST_UNPACKED_BYTES) {
    throw unreadable(
      `It holds far more than ${MOST_ROWS} rows. Copy this team's rows to a new file.`,
    );
  }
}

/** The top of the sheet is read first, which is enough to refuse one that is too long. */
function workbookRows(bytes: Uint8Array): TableRow[] {
  const top = firstSheet(bytes, { type: 'array', sheetRows: FIRST_LOOK_ROWS });
  const rows = filledRows(top);
  const claimed = Number(/\d+$/.exec(top['!fullref'] ?? top['!ref'] ?? '')?.[0] ?? 0);
  if (claimed >= 1_000_000) throw tooManyRows();
  return claimed < FIRST_LOOK_ROWS ? rows : filledRows(firstSheet(bytes, { type: 'array' }));
}

/** The rows that hold anything, from a workbook's first sheet or from delimited text. */
export function readTable(bytes: Uint8Array): TableRow[] {
  refuseLargePanel(bytes.length);
  const opensWith = (...mark: number[]): boolean => mark.every((byte, at) => bytes[at] === byte);
  try {
    // Excel keeps password-protected workbooks, like .xls files, in a compound file.
    if (opensWith(0xd0, 0xcf, 0x11, 0xe0)) return workbookRows(bytes);
    if (!opensWith(0x50, 0x4b, 0x03, 0x04)) {
      return filledRows(firstSheet(delimitedText(bytes), { type: 'string' }));
    }
    checkArchive(bytes);
    return workbookRows(bytes);
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw unreadable(
      /password|encrypt/i.test(String(error))
        ? 'It is password-protected. Save a copy without the password.'
        : 'It is damaged. Open it in a spreadsheet program and save it again.',
    );
  }
}
