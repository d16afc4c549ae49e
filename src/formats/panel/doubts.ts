import { isNameHeading } from './headings';
import { isTitle, labelOf, MAY_BE_TITLE, mayBeTitle } from './labels';
import { isFirstName, partCount } from './nameWords';
import { unicode } from './unicode';

const GARBLED = 'Some letters look garbled. Correct them, or save the file as CSV UTF-8';

/**
 * What no name has, and what fadas become in Excel's Macintosh and MS-DOS CSV: Se‡n, SinŽad, Ois’n,
 * çine, R¢is¡n, and a no-break space for á.
 */
const ODD_LETTERS = [
  unicode`[\u0080-\u009F\uFFFD¡¢£¤¥§¨ª«¬®¯°±µ¶º»¼½¾¿‚ƒ„†‡ˆ‰‹›˜™œ]|\p{L}[?—…]\p{Ll}`,
  unicode`\p{L}[ŽÕ](?!\p{Lu}{2})|\p{Ll}[ŽÕÃÂÖ]|\p{L}Ã(?!\p{Lu})`,
  unicode`(^|\s)[çêîòàé](\p{L}*\s+\p{Lu}|\p{Ll}+$)`,
  unicode`(\p{L}\p{Ll}|(^|\s)[^OoDd\s])’(?!\p{Lu}|s\b)`,
  unicode`\p{Lu}\p{Ll}{0,12}\u00A0(?!(de|an|van|der)\s)\p{Ll}`,
];

/** Looks at a cell as it was typed, since tidying turns some of the signs into spaces. */
export function doubtAboutLetters(typed: string, remarks: string[]): string | null {
  const whole = typed.trim().slice(0, 300).normalize('NFC');
  const cell = remarks.reduce((rest, remark) => rest.replace(remark, ''), whole);
  const hasCapitals = cell !== cell.toLowerCase();
  return /[^ -~]|\?/.test(cell) &&
    ODD_LETTERS.some((odd, at) => (hasCapitals || at === 0) && odd.test(cell))
    ? GARBLED
    : null;
}

export function doubtAboutCharacters(name: string): string | null {
  const [odd] = unicode`[^\p{L}\p{M} '’‘\x60´.()"“”-]`.exec(name) ?? [];
  if (odd === undefined) return unicode`\p{L}`.test(name) ? null : 'It has no letters';
  if (/[,&/+]/.test(odd)) return 'This may be more than one name';
  return `A name has no "${odd}" in it`;
}

/** `isHeaded` is for a column of names, where a line is seldom anything else. */
export function doubtAboutWords(name: string, isHeaded: boolean): string | null {
  if (
    labelOf(name) ||
    (!isHeaded && /name/i.test(name) && isNameHeading(name)) ||
    (isHeaded ? isTitle(name) : mayBeTitle(name))
  )
    return MAY_BE_TITLE;
  const [, second = '', third = '', fourth] = name.split(' ');
  const isTwo =
    fourth !== undefined && isFirstName(third) && !isFirstName(second) && partCount(name) > 3;
  return isTwo ||
    /(^| )(and|agus|or)( |$)/i.test(name) ||
    (!/\d/.test(name) && partCount(name) > (isHeaded ? 6 : 4))
    ? 'This may be more than one name'
    : null;
}

/** Two stray quotation marks make one cell of the rows between them, and break no rule of CSV. */
export function doubtAboutQuotes(cells: string[], separator: string): string | undefined {
  const [first, ...later] = cells.join(separator).split('\n', 20);
  const isRow = (line = ''): boolean => line.split(separator).length === cells.length;
  return later.length > 0 && cells.length > 1 && isRow(first) && later.every(isRow)
    ? `Quotation marks may have hidden other rows in this one: ${later.join(' ').slice(0, 200)}`
    : undefined;
}
