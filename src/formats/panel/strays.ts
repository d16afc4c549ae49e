import { POSITION_FACTS } from '../../rules';
import { fold, groupedBy } from '../../utils';
import type { Candidate } from './candidate';
import { fieldOf } from './columnMapping';
import { areFamilies, columnsOf, share, variety } from './columns';
import { isWholeEntry, nameIn } from './entry';
import { headingOf } from './headings';

import { mayBeTitle } from './labels';
import type { Panel } from './layout';
import { MOST_ROWS, tooManyRows } from './limits';
import { withoutSender } from './listLines';
import { opensWithFirstName } from './nameWords';
import type { TableRow } from './tableRow';
import { unicode, unicodeAll } from './unicode';

/** Names lie in the first columns of a file, if they lie astray at all. */
const MOST_SEARCHED = 40;

/** Two or more words in a row that open with capitals, with a surname's small words among them. */
const RUN = unicodeAll`\p{Lu}[\p{L}'’-]{0,30}(?: (?:(?:de|van|der|an) ){0,2}[ht]?\p{Lu}[\p{L}'’-]{0,30}){1,5}`;

const wordsOf = (text: string): string[] => fold(text).split(unicode`[^\p{L}']+`);

const POSITION_WORDS = new Set(
  Object.values(POSITION_FACTS).flatMap(({ en, ga }) => wordsOf(`${en} ${ga}`)),
);

/** How hard to look in a column: for any name, only for one with a common first name, or not at all. */
function searchIn(
  index: number,
  { headings, columns, body, guess }: Panel,
): 'any' | 'common' | null {
  const field = fieldOf(guess, index);
  if (columns.length === 0 || field === 'name' || guess.name === null) return 'any';
  const heading = headings?.[index] ?? '';
  if (['number', 'jersey'].includes(headingOf(heading) ?? '')) return 'any';
  const records = body
    .slice(0, 30)
    .filter(({ cells }) => !mayBeTitle(nameIn(cells[guess.name!] ?? '')));
  const column = columnsOf(records, null).find((one) => one.index === index);
  // A column of parents or of clubs is plainly that.
  const isExplained =
    headingOf(heading) !== null ||
    (column && column.values.length > 1 && variety(column) <= 0.5) ||
    areFamilies(body, guess.surname ?? guess.name ?? -1, index);
  if (isExplained) return null;
  const isChat = (value: string): boolean => /^[a-z]/.test(value) || mayBeTitle(nameIn(value));
  const mayBeNotes =
    column && column.values.length > 1 && (variety(column) < 0.9 || share(column, isChat) > 0.3);
  return heading || mayBeNotes ? 'common' : 'any';
}

/**
 * The last check on a reading: whatever looks like a name in the source, and is in no candidate
 * from its row. So a layout that was misjudged holds a name back, and does not lose it.
 */
export function findStrays(source: TableRow[], panel: Panel, candidates: Candidate[]): Candidate[] {
  const byRow = groupedBy(
    candidates.filter(({ isTitle }) => !isTitle),
    ({ row }) => row,
  );
  const titleRows = new Set(panel.titles.map(({ row }) => row));
  const searches = Array.from({ length: MOST_SEARCHED }, (_, index) => searchIn(index, panel));
  const strays: Candidate[] = [];
  for (const { row, cells, typed } of source) {
    // A name is read with the line above it, where that holds only its number.
    const read = (byRow.get(row) ?? byRow.get(row - 1) ?? [])
      .map(({ player, doubt }) => `${player.nameEn} ${player.nameGa} ${doubt}`)
      .join(' ');
    const isTitle = titleRows.has(row) && !byRow.has(row);
    const texts = panel.columns.length === 0 ? [withoutSender(typed.join(','))] : cells;
    texts.slice(0, MOST_SEARCHED).forEach((text, index) => {
      const search = isTitle ? 'common' : cells === panel.headings ? null : searches[index];
      for (const run of (search && text.normalize('NFC').match(RUN)) || []) {
        if (read.includes(run) || !isWholeEntry(run)) continue;
        const [nameEn, known] = [nameIn(run), wordsOf(read)];
        if (wordsOf(nameEn).every((word) => known.includes(word) || POSITION_WORDS.has(word)))
          continue;
        if (search === 'common' && !opensWithFirstName(nameEn)) continue;
        const player = { nameEn, nameGa: null, number: null, positions: [] };
        strays.push({ row, player, flags: [], doubt: 'It is not where the other names are' });
        if (strays.length > 2 * MOST_ROWS) throw tooManyRows();
      }
    });
  }
  return strays;
}
