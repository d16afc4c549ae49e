import { fold } from '../../utils';
import { labelOf, mayBeTitle } from './labels';
import { HEADING_DEPTH } from './limits';
import { filledCells, hasTypedComma, type TableRow } from './tableRow';
import { unicode, unicodeAll } from './unicode';

// Headings are matched without their spaces, so "Player Number" and "PLAYERNUMBER" are one.
const FIRST = '(first|fore|given|christian)names?|first|fname';
const LAST = '(sur|last|family|second)names?|last|lname';
const WHOLE =
  '(full)?names?|first(name)?(and)?(last|sur)name|name(and)?surname|(sur|last)name(first|fore)name';
const IRISH = '(in)?irish|(as|in)?gaeilge|gaelic|ga';
const inIrish = (words: string): string => `(${IRISH})(${words})|(${words})(${IRISH})`;

/** Whole headings only, so "Parent name" and "Phone number" are not taken for the player's. */
const PATTERNS = {
  whole: `${WHOLE}|imreoir(i)?|bearla|ainm(as)?bearla|english`,
  first: FIRST,
  last: LAST,
  ainm: 'ainm(neacha)?(iomlan|animreora|anphaiste)?|ceadainm|ainmbaiste',
  sloinne: 'sloinne',
  irishFirst: inIrish(`${FIRST}|ceadainm`),
  irish: `${inIrish(`${WHOLE}|ainm`)}|${IRISH}`,
  irishLast: inIrish(`${LAST}|sloinne`),
  jersey: '(jersey|shirt|squad|panel|geansai)(number|no|num|nr|#)?|uimhir(geansai|scuaid)',
  number: 'numbers?|no|num|nr|#|uimhir|uimh',
  position:
    '(pref(erred)?|favou?rite|main|best|usual|playing|primary|secondary|first|second|third|1st|2nd|3rd|other|alt(ernat(iv)?e)?|backup)?' +
    '(choice)?(positions?|pos|posn)(played)?|(also)?plays|ionad(imeartha)?|suiomh|ait',
  rating: '(overall|star|skill|ability)?(ratings?|level)(outof)?|stars?(outof)?|ability|ratail',
};

/** `filler` is whoever filled in a form, and `group` a column of players such as "Subs". */
export type Heading = keyof typeof PATTERNS | 'filler' | 'group' | 'other';

const MATCHERS = Object.entries(PATTERNS).map(([heading, pattern]) => ({
  heading: heading as Heading,
  pattern: new RegExp(`^(${pattern})$`),
}));

const ADULT =
  /parent|guardian|mother|father|\b(mum|mam|dad|kin)\b|emergency|coach|manager|mentor|tuismitheo/;

const OTHER = new RegExp(
  '\\b(id|identifier|age|dob|birth|born|year|gender|sex|e ?mail|phone|mobile|tel|contact|timestamp|size|' +
    'address|eircode|school|class|notes?|comments?|status|paid|team|club|member(ship)?|medical|consent|' +
    'aois|fon|guthan|seoladh|data|date)s?\\b',
);

const NAME_OF_THING =
  /(school|club|team|class|doctor|gp|teacher|nick|user|middle) ?name|name of (\w+ ){0,3}(school|club|team|doctor|gp|teacher)$/;

const PLAYER =
  /\b(player|child(ren)?|daughter|son|girl|boy|athlete|participant|pupil|student|kid)s?(?=\b|name|first|fore|sur|last|full|n[uo]|pos|irish|rat)/g;
const FILLER =
  /\b(what|is|are|the|of|your|please|enter|or|their|his|her|member(?= (\w+ )?\w*name)|in english|english(?=.)|en$)\b/g;

const wordsOf = (cell: string): string =>
  fold(cell.slice(0, 120).replace(unicodeAll`(\p{Ll})(\p{Lu})`, '$1 $2'))
    .replace(/'s\b|\(s\)/g, '')
    .replace(
      /\((?!(in |as )?(irish|gaeilge|english|first|last|parent|child|player|ga\b|en\b))[^()]*\)/g,
      '',
    )
    .replace(/[^a-z\d#]+/g, ' ')
    .trim();

/** A heading without its count, so that "Child 1 name" and "Child 2 name" match. */
export const headingKey = (cell: string): string =>
  wordsOf(cell).replace(/\d+(?!st|nd|rd)|\s/g, '');

/** 1 for "Position 1" or plain "Position", 2 for "Second position", and so on. */
export function choiceOf(heading: string): number {
  const words = wordsOf(heading);
  if (/second|other|alt|backup|also/.test(words)) return 2;
  return /third/.test(words) ? 3 : Number(/\d/.exec(words)?.[0] ?? 1);
}

/** Whether a heading says that its column is about the player, as "Daughter's name" does. */
export const isAboutPlayer = (cell: string): boolean => wordsOf(cell).search(PLAYER) >= 0;

export function headingOf(cell: string): Heading | null {
  const words = wordsOf(cell);
  if (!words) return null;
  if (ADULT.test(words)) return 'other';
  const core = words
    .replace(PLAYER, ' ')
    .replace(FILLER, ' ')
    .replace(/\d+(?!st|nd|rd)|\s/g, '');
  const isPlayers = isAboutPlayer(cell);
  if ((isPlayers && !core && !/^(boy|girl)$/.test(words)) || /^members?$/.test(words))
    return 'whole';
  const found = MATCHERS.find(({ pattern }) => pattern.test(core))?.heading;
  if (found === 'whole' && !isPlayers && /\byour\b/.test(words)) return 'filler';
  if (found) return found;

  if (isPlayers && /\bname\b/.test(words) && !NAME_OF_THING.test(words))
    return /irish|gaeilge/.test(words) ? 'irish' : 'whole';
  if (OTHER.test(words) && !/^team \w$|^\w team$/.test(words)) return 'other';
  return labelOf(cell)?.kind === 'players' || /^u ?\d\d?s?$/.test(words) ? 'group' : null;
}

const NAMING: readonly (Heading | null)[] = [
  ...(['whole', 'first', 'last', 'ainm', 'sloinne'] as const),
  ...(['irish', 'irishFirst', 'filler'] as const),
];

/** "Players: Aoife Brannock, Niamh Corrigan" and "Girls, here is the team" are lines of a list. */
const isSentence = (row: TableRow): boolean =>
  row.cells.some((cell) => unicode`: ?\p{Lu}\S+ \p{Lu}`.test(cell)) ||
  (hasTypedComma(row) &&
    /^[A-Z]/.test(row.cells[0]!) &&
    row.cells.some((cell) => /^[a-z]/.test(cell) && mayBeTitle(cell)));

/** A lone "Member name" or "Child's name" over a list. */
export const isNameHeading = (line: string): boolean => NAMING.includes(headingOf(line));

/** How many headings a row has, or 0 if it reads as a player or a title. */
function headingCount(row: TableRow, rows: TableRow[]): number {
  const { cells } = row;
  // A column that says "Player" or "No" in rows that otherwise differ is data.
  const others = rows.filter(
    (one) => one.cells.join() !== cells.join() && filledCells(one).length > 1,
  );
  const isData = (cell: string, at: number): boolean =>
    others.some((one) => one.cells[at] === cell);
  const all = cells.flatMap((cell, at) => (cell && !isData(cell, at) && headingOf(cell)) || []);
  const found = all.length === filledCells(row).length ? all : all.filter((one) => one !== 'group');
  const isHeader =
    found.some((heading) => NAMING.includes(heading)) ||
    (found.length >= 2 &&
      found.some((heading) => heading !== 'other') &&
      !cells.some((cell) => /^\d/.test(cell)));
  return isHeader && !isSentence(row) ? found.length : 0;
}

/** Which row holds the headings of a table with several columns, or -1. */
export function findHeader(rows: TableRow[]): number {
  const top = rows.slice(0, HEADING_DEPTH);
  // A lone heading needs a table under it. Otherwise it is one more line of a list.
  const isWide = (row: TableRow): boolean => filledCells(row).length > 1;
  const counts = top.map((row) => (isWide(row) ? headingCount(row, top) : 0));
  let header = counts.findIndex((count) => count > 0);
  // "Player, Parent" above the real headings also reads as a header, so a fuller one below it wins.
  for (let at = header + 1; header >= 0 && at < Math.min(header + 4, counts.length); at++)
    if (counts[at]! > counts[header]!) header = at;
  return header;
}
