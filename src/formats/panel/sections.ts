import { isWholeEntry, nameIn, undecorated } from './entry';
import { isNameHeading } from './headings';
import { isTitle, labelOf, MAY_BE_TITLE, type Label } from './labels';
import { isFirstName, opensWithFirstName } from './nameWords';
import { filledCells, type TableRow } from './tableRow';
import { unicode } from './unicode';

export interface Sections {
  /** Titles, and headings within the list such as "Subs:". */
  titles: TableRow[];
  body: TableRow[];
}

interface Section {
  label: Label;
  words: string;
  /** Its latest row, and the space that it leaves between rows. */
  row: number;
  spacing?: number;
}

const textOf = (row: TableRow): string => undecorated(filledCells(row).join(' '));

const isNumbered = (row: TableRow): boolean =>
  unicode`^\W{0,2}\d{1,2}(?![\d:]|\.\d|(st|nd|rd|th| ?[ap]m)\b)\W*\p{L}`.test(textOf(row));

const isBulleted = ({ cells }: TableRow): boolean =>
  unicode`^[-–•*·] ?\p{L}.*[^*]$`.test(cells[0] ?? '');

function endsSection({ label, words, row: last, spacing }: Section, row: TableRow): boolean {
  if (row.positions || row.row - last > (spacing ?? Infinity)) return true;
  if (label.kind !== 'fact') return false;
  // "Team" heads the team's name on a sheet, and the players in a message.
  const isPlayer = isNumbered(row) || opensWithFirstName(nameIn(textOf(row)));
  return spacing !== undefined || (isPlayer && /^(team|foireann)\b/i.test(words));
}

/**
 * Takes out headings such as "Backs" and "Mentors", and passes what they say to the rows under them.
 * A heading's reach ends at the next one, or at a gap. `heading` is the column's own.
 */
export function underLabels(
  rows: TableRow[],
  mayBeLabel: (row: TableRow) => boolean,
  heading = '',
): Sections {
  const { titles, body }: Sections = { titles: [], body: [] };
  const opening = labelOf(heading);
  let section: Section | undefined;
  for (const row of rows) {
    const label = !row.positions && mayBeLabel(row) ? labelOf(textOf(row)) : null;
    if (label) {
      titles.push(row);
      // One "Manager" takes one line, unless it is among the "Officers".
      const isWithin = section?.label.kind === 'others' && label.kind === 'fact';
      const words = textOf(row).replace(/:$/, '');
      section = { label: isWithin ? section!.label : label, words, row: row.row };
      continue;
    }
    section =
      section && !endsSection(section, row)
        ? {
            ...section,
            row: row.row,
            spacing: section.spacing ?? Math.max(1, row.row - section.row),
          }
        : undefined;
    const said = section?.label ?? (opening?.kind === 'players' ? opening : undefined);
    if (!said) body.push(row);
    else if (said.kind === 'players') body.push({ ...row, positions: said.positions });
    else
      body.push({ ...row, doubt: `It comes under "${section!.words}", so it may not be a player` });
  }
  return { titles, body };
}

/** A line with a name in it, such as "Zofia Wójcik U12", is never taken for granted as a title. */
function isSureTitle(row: TableRow): boolean {
  const text = textOf(row);
  if (filledCells(row).length === 1 && isNameHeading(text)) return true;
  const mayHoldName =
    text.split(/[ ,:(]+/).some(isFirstName) || isWholeEntry(text.replace(/ \S*\d\S*$/, ''));
  return (
    filledCells(row).length === 1 &&
    isTitle(nameIn(text) + text.slice(-1).replace(/[^:]/, '')) &&
    !mayHoldName
  );
}

const SIGN_OFF =
  /^(many |kind |best )?(thanks?( all| you)?|cheers|regards|grma|slán|is mise.*)\W*$/i;

/** Takes the sure titles off the top of a list, and doubts the lines that stand outside it. */
export function withoutTitles({ titles: labels, body: rows }: Sections): Sections {
  const start = Math.max(
    0,
    rows.findIndex((row) => !isSureTitle(row)),
  );
  const body = rows.slice(start);

  const isMarked = body.map((row) => isNumbered(row) || isBulleted(row));
  const isMarkedList = isMarked.filter(Boolean).length >= Math.max(2, body.length / 2);
  const gapAfter = (at: number): number => (body[at + 1]?.row ?? NaN) - (body[at]?.row ?? NaN);
  const firstLabel = labels[0]?.row ?? -1;
  const isOneWord = (at: number): boolean => !textOf(body[at]!).includes(' ');

  function standsOutside(row: TableRow, at: number): boolean {
    if (filledCells(row).length > 1 || isMarked[at]) return false;
    const endsApart = at === body.length - 1 && gapAfter(at - 1) > 1 && gapAfter(at - 2) <= 1;
    const isSignature =
      (at > 0 && SIGN_OFF.test(textOf(body[at - 1]!))) ||
      (endsApart && isOneWord(at) && !isOneWord(at - 1));
    if (isSignature) return true;
    if (row.positions || opensWithFirstName(nameIn(textOf(row)))) return false;
    if (isMarkedList) return at < isMarked.indexOf(true) || endsApart;
    const isAboveLabel = row.row < firstLabel && firstLabel < (body[1]?.row ?? 0);
    const opensApart = gapAfter(0) > 1 && gapAfter(1) <= 1;
    const isLoneWord =
      isOneWord(at) &&
      (isTitle(textOf(row)) ||
        (body.length > 2 && !body.some((_, other) => other > 0 && isOneWord(other))));
    return at === 0 && (isAboveLabel || opensApart || isLoneWord);
  }
  return {
    titles: [...rows.slice(0, start), ...labels],
    body: body.map((row, at) =>
      !row.doubt && standsOutside(row, at) ? { ...row, doubt: MAY_BE_TITLE } : row,
    ),
  };
}
