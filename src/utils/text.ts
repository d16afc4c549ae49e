/** `normalize` is a call into Java on Android, and most names have nothing for it to do. */
const normalised = (text: string, form: 'NFC' | 'NFKD'): string =>
  /[^ -~]/.test(text) ? text.normalize(form) : text;

/** Text as it is stored: composed accents, single spaces, nothing invisible. */
export const tidy = (text: string): string =>
  normalised(text, 'NFC')
    .replace(/[\u00AD\u200B\u200E\u200F\u2060\uFEFF]/g, '')
    .replace(/\s+/g, ' ')
    .trim();

/** Two names are the same when these match. Case and the style of apostrophe do not count. */
export const nameKey = (text: string): string =>
  tidy(text)
    .toLowerCase()
    .replace(/[‘’`´]/g, "'");

const withoutFadas = (text: string): string =>
  normalised(text, 'NFKD').replace(/[\u0300-\u036f]/g, '');

/** For searching and matching words: fadas do not count either. */
export const fold = (text: string): string => withoutFadas(nameKey(text));

export const upperFirst = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

/** "1 player", "2 players". */
export const counted = (count: number, one: string, many = `${one}s`): string =>
  `${count} ${count === 1 ? one : many}`;

/** "A", "A and B", "A, B and C". */
export const listed = (items: readonly string[], joiner = 'and'): string =>
  items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} ${joiner} ${items.at(-1)}`;

type Part = string | null | undefined | false;

/** The parts that are there, on one line. */
export const dotted = (...parts: Part[]): string => parts.filter(Boolean).join(' · ');

/** The parts that are there, as a screen reader should say them. */
export const spoken = (...parts: Part[]): string => parts.filter(Boolean).join(', ');

/** A name that is safe in any file system, whatever was typed into its parts. */
export const fileName = (parts: string[], extension: string): string =>
  `${withoutFadas(parts.join(' '))
    .replace(/['’]/g, '')
    .replace(/[^A-Za-z\d]+/g, '-')
    .slice(0, 120)
    .replace(/^-|-$/g, '')}.${extension}`;
