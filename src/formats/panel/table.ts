import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import type { CellObject } from 'xlsx';
import { Refusal } from '../../utils';
import { loadSheetJs } from '../loadSheetJs';
import { readText } from './delimitedText';
import { MOST_ROWS, notATable, refuseLargePanel, tooMuch, unreadable } from './limits';
import { addRow, type Sheet, type TableRow } from './tableRow';

const MOST_UNPACKED_BYTES = 12 * 1024 * 1024;
const LARGE_BYTES = 2 * 1024 * 1024;
const LAST_ROW = 1_048_576;

const EMPTY_CELL = '<c r="[^<>]*(?:/>|><f[^<>]*(?:/>|>[^<>]*</f>)<v(?:/>|></v>)</c>)';

/** Rows with only formatting or blank formulas, and links: SheetJS fills every cell that one covers. */
const NOT_CONTENT = new RegExp(
  `<(?:\\w+:)?hyperlink [^<>]*>|<row r="[^<>]*(?:/>|>(?:${EMPTY_CELL})*</row>)`,
  'g',
);

/** A workbook cut down to its content. Each part's size is checked before it is unpacked. */
function contentOf(archive: Uint8Array): Uint8Array {
  let size = 0;
  const parts = unzipSync(archive, {
    filter({ name, originalSize }) {
      if (!/^(xl\/|_rels\/|docProps\/|\[Content_Types\]).*\.(xml|rels|vml)$/i.test(name))
        return false;
      size += originalSize;
      if (size > MOST_UNPACKED_BYTES)
        throw tooMuch('Its cells and formatting unpack to over 12 MB');
      return true;
    },
  });
  if (!parts['xl/workbook.xml']) throw notATable();
  for (const [name, bytes] of Object.entries(parts))
    parts[name] = strToU8(strFromU8(bytes, true).replace(NOT_CONTENT, ' '), true);
  return zipSync(parts, { level: 0 });
}

const textOf = (cell?: CellObject): string =>
  !cell || cell.t === 'e' ? '' : (cell.w ?? String(cell.v ?? ''));

function readSheets(data: Uint8Array, sheets: number[], sheetRows: number): Sheet[] {
  const options = { sheets, sheetRows, dense: true, cellFormula: false, cellHTML: false };
  const book = loadSheetJs().read(data, options);
  return Object.entries(book.Sheets).map(([name, sheet]) => {
    const rows: TableRow[] = [];
    sheet['!data']?.forEach((line: CellObject[], at: number) =>
      addRow(rows, at + 1, Array.from(line.slice(0, 200), textOf)),
    );
    return { name, separator: '\t', rows };
  });
}

/** The first sheet of a workbook, or delimited text. `later` reads the tops of the next sheets. */
export function readTable(bytes: Uint8Array): { first: Sheet; later(): Sheet[] } {
  refuseLargePanel(bytes.length);
  const opensWith = (...mark: number[]): boolean => mark.every((byte, at) => bytes[at] === byte);
  const isArchive = opensWith(0x50, 0x4b, 0x03, 0x04);
  // Excel keeps password-protected workbooks, like .xls files, in a compound file.
  if (!isArchive && !opensWith(0xd0, 0xcf, 0x11, 0xe0))
    return { first: readText(bytes), later: () => [] };
  try {
    const data = isArchive ? contentOf(bytes) : bytes;
    // The top of a large sheet is enough to refuse one that is too long.
    if (data.length > LARGE_BYTES) readSheets(data, [0], MOST_ROWS + 100);
    const [first] = readSheets(data, [0], LAST_ROW);
    if (!first) throw new Error('No sheet');
    return { first, later: () => readSheets(data, [1, 2, 3, 4, 5, 6, 7, 8, 9], 40) };
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw unreadable(
      /password|encrypt/i.test(String(error))
        ? 'It is password-protected. Save a copy without the password.'
        : 'It is damaged. Open it in a spreadsheet program and save it again.',
    );
  }
}
