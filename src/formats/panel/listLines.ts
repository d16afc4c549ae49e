import { tidy } from '../../utils';
import { isDetail, looksLikeName, positionsOnly, nameIn, isWholeEntry, undecorated } from './entry';
import { areOnePlayer } from './irishName';
import { isTitle, labelOf, mayBeTitle } from './labels';
import { MOST_ROWS, tooManyRows, tooMuch } from './limits';
import { isWholeName, opensWithFirstName } from './nameWords';
import { addRow, shown, type Sheet, type TableRow } from './tableRow';
import { unicode, unicodeAll } from './unicode';

/** A line has room for every name that a file may hold, and for no more. */
const MOST_LINE_LENGTH = MOST_ROWS * 80;

/** What WhatsApp puts before each message when several are copied or a chat is exported. */
const SENDER =
  /^\W?(\[[\d/.:, ]{5,22}(?:[ap]\.?m\.?)?[\d/., ]{0,12}\]|[\d/.]{6,10},? [\d:]{4,8}(?: ?[ap]m)? -) [^:]{1,40}: ?/i;

export const withoutSender = (line: string): string => line.replace(SENDER, '');

const isName = (piece: string): boolean => looksLikeName(nameIn(piece));

const isDetailOnly = (piece: string): boolean => isDetail(undecorated(shown(piece)));

/** Words before a colon or a dash. The colon of "10:30" is not one. */
const OPENING = /^([^:]{2,80}?)(:(?!\d\d)| [-–](?= ))([^]*)$/;

/** A report runs its sections on: "… Ciara Fallon. Subs: Amy Li". */
const NEXT_SECTION = unicode`[.;] (?=\p{L}[\p{L} ]{1,20}: )`;

/** Splits at a mark, except within brackets. */
function splitAt(text: string, mark: RegExp): string[] {
  const masked = text.replace(/\([^()]*\)/g, (inside) => '('.repeat(inside.length));
  const marks = [...masked.matchAll(mark)];
  if (marks.length > 4 * MOST_ROWS) throw tooManyRows();
  const starts = [0, ...marks.map((found) => found.index + found[0].length)];
  return starts
    .map((start, at) =>
      text
        .slice(start, marks[at]?.index)
        .trim()
        .replace(/^(and|&) | (and|&)$/g, ''),
    )
    .filter((piece) => unicode`[\p{L}\d]`.test(piece));
}

/** Puts "GK" or "7" back with the name that it belongs to. */
function withDetails(pieces: string[]): string[] {
  const comesFirst = pieces.length > 1 && isDetailOnly(pieces[0]!);
  const names: string[] = [];
  let isOpen = false;
  for (const piece of pieces) {
    const isAbout = isDetailOnly(piece);
    const joins: boolean =
      isOpen || (isAbout && names.length > 0 && !(comesFirst && /\d/.test(piece)));
    names.push(joins ? `${names.pop()} - ${piece}` : piece);
    isOpen = isAbout && (isOpen || !joins);
  }
  return names;
}

/** "Brannock, Aoife" and "Aoife Brannock, injured" are each one player. */
function isOnePlayer(pieces: string[]): boolean {
  if (pieces.length !== 2 || /^\W*\d/.test(pieces[1]!)) return false;
  const [one = '', other = ''] = pieces.map(nameIn);
  if (!looksLikeName(one) || !looksLikeName(other))
    return !opensWithFirstName(other) && !isWholeEntry(other);
  if (isWholeName(one) && unicode`^\p{Ll}`.test(other) && one !== one.toLowerCase()) return true;
  if (isWholeName(one) && isWholeName(other)) return false;
  return (
    !opensWithFirstName(one) ||
    !(opensWithFirstName(other) || isWholeName(one) || isWholeName(other))
  );
}

function byCommas(text: string): string[] {
  const pieces = withDetails(splitAt(text, /,/g));
  if (isOnePlayer(pieces)) return [text];
  // A sentence stays in one piece, unless there are names in it.
  return pieces.some((piece) => isWholeEntry(piece) || opensWithFirstName(piece)) ||
    !mayBeTitle(text.slice(0, 300))
    ? pieces
    : [text];
}

/** Marks that are also used within one player's entry, so they part only whole names. */
const LOOSE_MARKS = [
  /[ \u00A0]{2,}| (?=@)|[\u2600-\u27BF\u{1F000}-\u{1FAFF}]\uFE0F?/gu,
  /\//g,
  /[ \u00A0][-–—•·+][ \u00A0]/g,
  unicodeAll`\. (?=\p{Lu})`,
];

function byLooseMarks(text: string): string[] {
  for (const mark of LOOSE_MARKS) {
    const pieces = withDetails(splitAt(text, mark));
    const [one = '', other = ''] = pieces.slice(0, 2).map(nameIn);
    const areSingles =
      pieces.length > 2 && pieces.every((piece) => opensWithFirstName(nameIn(piece)));
    const isPair = pieces.length === 2 && mark !== LOOSE_MARKS[0] && areOnePlayer(one, other);
    if (pieces.length > 1 && (areSingles || pieces.every(isWholeEntry)) && !isPair)
      return pieces.flatMap(byLooseMarks);
  }
  return [text];
}

function byAnd(text: string): string[] {
  const pieces = splitAt(text, /(?:^|[ \u00A0])(?:and|agus|&)[ \u00A0]/gi);
  if (!pieces.some(isName) || pieces.some(isDetailOnly)) return [text];
  // Twins: "Aoife and Ciara Brannock".
  const [one = '', other = ''] = pieces;
  const areFamily =
    pieces.length === 2 && unicode`^[\p{L}-]+$`.test(one) && isName(one) && isWholeEntry(other);
  return areFamily ? [`${one} ${nameIn(other).replace(/^\S+ /, '')}`, other] : pieces;
}

/** "2. Niamh Corrigan 3. Orla Devane". */
function byNumbers(text: string): string[] {
  const pieces = /^\W{0,3}\d/.test(text)
    ? splitAt(text, unicodeAll`\s(?=\d{1,2}[.)]? ?\p{Lu}[\p{L}'’])`)
    : [];
  return pieces.length > 1 && pieces.filter(isName).length > 1 ? pieces : [text];
}

/** The entries on one line, however they are set apart. */
export function entriesOn(line: string): string[] {
  if (unicode`^[\p{L}'’]+( [\p{L}'’]+)?$`.test(line)) return [line];
  return withDetails(splitAt(line, /[;\t|\n]/g))
    .flatMap(byNumbers)
    .flatMap(byCommas)
    .flatMap(byAnd)
    .flatMap(byLooseMarks);
}

/** "Backs: Niamh Corrigan, Orla Devane" gives its names that line, and "Manager: Pat" a doubt. */
function addLine(list: TableRow[], row: number, line: string, doubt?: string): void {
  const [, opening = '', mark, rest = ''] = OPENING.exec(line) ?? [];
  const words = undecorated(tidy(opening));
  const label = labelOf(words);
  const entries = entriesOn(rest);
  const isIntroduction =
    !opensWithFirstName(nameIn(words)) &&
    mayBeTitle(words) &&
    entries.filter(isName).length > (mark === ':' ? 0 : 1);
  if (!isIntroduction && !(label && unicode`\p{L}`.test(rest))) {
    for (const entry of entriesOn(line)) addRow(list, row, [entry], { doubt });
    return;
  }
  const arePlayers = label?.kind === 'players' || (label?.kind !== 'others' && entries.length > 2);
  const aside = arePlayers ? undefined : `It comes after "${words}", so it may not be a player`;
  const positions = label?.kind === 'players' ? label.positions : [];
  for (const entry of entries) addRow(list, row, [entry], { doubt: doubt ?? aside, positions });
}

/** Text copied from a page can have the number, the name and the position on a line each. */
function rejoined(lines: { row: number; line: string; doubt?: string }[]): typeof lines {
  const isNumber = (at: number): boolean => /^\d{1,2}[.)]?$/.test(lines[at]?.line ?? '');
  const textAt = (at: number): string => shown(lines[at]?.line ?? '');
  const found: typeof lines = [];
  for (let at = 0; at < lines.length; at++) {
    const first = lines[at]!;
    const parts = [first.line];
    if (isNumber(at) && textAt(at + 1) && !isNumber(at + 1) && !labelOf(textAt(at + 1))) {
      parts.push(lines[++at]!.line);
      if (
        positionsOnly(textAt(at + 1).replace(/ \(.*/, ''))?.length === 1 &&
        !/s:?$/i.test(textAt(at + 1))
      )
        parts.push('-', lines[++at]!.line);
    }
    found.push({ ...first, line: parts.join(' ') });
  }
  return found;
}

/** A typed list as a table of one column, with a row for each name. Names on one line share its number. */
export function listRows({ rows, separator }: Sheet): TableRow[] {
  const lines = rows.map(({ row, typed, doubt }) => {
    const line = typed
      .filter((cell) => cell.trim())
      .join(separator)
      .trim()
      .normalize('NFC');
    if (line.length > MOST_LINE_LENGTH && tidy(line).length > MOST_LINE_LENGTH)
      throw tooMuch(`Row ${row} is far too long for a list of names`);
    return { row, doubt, line: withoutSender(line).replace(/\s{3,}/g, '  ') };
  });
  const list: TableRow[] = [];
  for (const { row, line, doubt } of rejoined(lines)) {
    const top = shown(line);
    if (labelOf(top) || (isTitle(top) && !/[:,;]./.test(top))) addRow(list, row, [line], { doubt });
    else for (const part of line.split(NEXT_SECTION)) addLine(list, row, part, doubt);
  }
  return list;
}
