import type { ColumnMapping } from './columnMapping';
import {
  areFamilies,
  holdsNames,
  holdsPlayers,
  holdsPositions,
  holdsWholeNames,
  isNumber,
  share,
  type Column,
} from './columns';
import { headingKey, headingOf } from './headings';
import { MOST_ROWS, tooManyRows } from './limits';
import type { TableRow } from './tableRow';
import { unicode } from './unicode';

/** Names that stand side by side with others, moved into the first block's columns. */
interface Block {
  /** What heads its names, such as "Subs" or "Backs". */
  heading: string;
  rows: TableRow[];
}

/** Columns that play the same part in their blocks have the same key. */
function keyOf(column: Column): string {
  const heading = headingOf(column.heading);
  const key = headingKey(column.heading);
  if (heading === 'group') return holdsNames(column) ? 'names' : key;
  if (heading === 'number' || heading === 'jersey') return 'numbers';
  if (column.heading) return /^(full)?(names?|players?)$/.test(key) ? 'names' : key;
  if (holdsPositions(column)) return 'positions';
  if (share(column, isNumber) >= 0.6) return 'numbers';
  return holdsWholeNames(column) ? 'names' : '';
}

/**
 * Parts a table into the blocks that stand side by side in it. `above` is the row over the
 * headings, which may say that a block is the parents'.
 */
export function blocksOf(
  rows: TableRow[],
  columns: Column[],
  { name, surname, irishName }: ColumnMapping,
  above: string[],
): Block[] {
  const first = columns.find(({ index }) => index === name);
  const headingOver = (column?: Column): string =>
    !column || headingOf(column.heading) === 'group'
      ? (column?.heading ?? '')
      : (above.slice(column.index - first!.index, column.index + 1).find(Boolean) ?? '');
  const whole = [{ heading: headingOver(first), rows }];
  if (!first) return whole;
  const keys = new Map(columns.map((column) => [column.index, keyOf(column)]));
  const areAlike = (index: number, other: number): boolean =>
    keys.has(index) && keys.get(index) === keys.get(other);
  const areNumbered = [...keys.values()].filter((key) => key === 'numbers').length > 1;
  // "Child 1" and "Child 2" share a surname too.
  const areParents = (index: number): boolean =>
    /parent|guardian|mother|father|contact/i.test(above.slice(first.index + 1, index + 1).join()) ||
    (!/\d/.test(first.heading) &&
      !areNumbered &&
      areFamilies(rows, surname ?? first.index, (surname ?? first.index) + index - first.index));
  const later = columns.filter(
    ({ index }) =>
      index > first.index &&
      index !== irishName &&
      index !== surname &&
      keys.get(index) !== '' &&
      areAlike(index, first.index) &&
      !areParents(index),
  );
  if (!later[0]) return whole;

  // The first block ends where its own columns begin to repeat.
  const stride = later[0].index - first.index;
  const end = columns.find(
    ({ index }) => index > first.index && areAlike(index, index - stride),
  )!.index;
  // With no headings, names may as well be mentors', unless the whole pattern repeats.
  const repeats = ({ index }: Column): boolean =>
    index < end
      ? index === first.index || keys.get(index) === 'positions' || areAlike(index, index + stride)
      : areAlike(index, index - stride);
  const opensWithFirst = (column: Column): boolean =>
    holdsPlayers(column) &&
    rows.some(({ cells }) => cells[column.index] && cells[first.index] === first.values[0]);
  if (!first.heading && !(columns.every(repeats) && later.every(opensWithFirst))) return whole;
  if (later.reduce((count, { values }) => count + values.length, 0) > 2 * MOST_ROWS)
    throw tooManyRows();

  return [first, ...later].map((column) => {
    const shift = column.index - first.index;
    const moved = (cells: string[]): string[] =>
      Array.from({ length: end }, (_, at) => (areAlike(at, at + shift) && cells[at + shift]) || '');
    return {
      heading: headingOver(column),
      rows: rows
        .map((row) => ({ ...row, cells: moved(row.cells), typed: moved(row.typed) }))
        // A numbered place that nobody has been put in is not a row.
        .filter(
          ({ cells }) =>
            cells.some((cell) => unicode`\p{L}`.test(cell)) &&
            (shift === 0 || cells[first.index] || surname !== null),
        ),
    };
  });
}
