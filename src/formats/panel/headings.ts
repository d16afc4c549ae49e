import { fold } from '../../utils';
import { HEADING_DEPTH } from './limits';
import type { TableRow } from './table';

const FIRST = '(first|fore|given|christian) ?names?|first';
const LAST = '(sur|last|family|second) ?names?|last';
const WHOLE = '(full ?)?names?';
const IRISH = '(in )?irish|(as |i n)?gaeilge|gaelic|ga';
const inIrish = (words: string): string => `(${IRISH}) ?(${words})|(${words}) ?(${IRISH})`;

/** Whole headings only, so "Parent name" and "Phone number" are not taken for the player's. */
const PATTERNS = {
  whole: `${WHOLE}|players?|members?|child(ren)?|athletes?|imreoir(i)?|bearla`,
  first: FIRST,
  last: LAST,
  ainm: 'ainm(neacha)?( iomlan| an imreora)?|cead ?ainm|ainm baiste',
  sloinne: 'sloinne',
  irish: `${inIrish(`${WHOLE}|${FIRST}|ainm|cead ?ainm`)}|${IRISH}`,
  irishLast: inIrish(`${LAST}|sloinne`),
  jersey: '(jersey|shirt|squad|panel|geansai) ?(number|no|num|nr|#)?|uimhir (geansai|scuaid)',
  number: 'numbers?|no|num|nr|#|uimhir|uimh',
  position:
    '((preferred|main|best|usual|playing) )?(positions?|pos|posn)( 1)?|plays|ionad( imeartha)?|suiomh|ait',
  other:
    '(.* )?(id|identifier|rating|stars|age|dob|birth|born|year|gender|sex|e ?mail|phone|mobile|tel|contact|' +
    'address|eircode|parent|guardian|mother|father|mum|mam|dad|kin|emergency|coach|manager|school|' +
    'notes?|comments?|status|paid|team|club|membership|aois|fon|guthan|seoladh|tuismitheo(ir|ra)|data)s?( .*)?',
};

export type Heading = keyof typeof PATTERNS;

const MATCHERS = Object.entries(PATTERNS).map(([heading, pattern]) => ({
  heading: heading as Heading,
  pattern: new RegExp(`^(${pattern})$`),
}));

export function headingOf(cell: string): Heading | null {
  const words = fold(cell)
    .replace(/'s\b|\(s\)/g, '')
    .replace(/[^a-z\d#]+/g, ' ')
    .trim()
    .replace(/^(players?|member|child) (?=.)| of (player|child)$/g, '')
    .replace(/^english ?(?=.)| (in )?english$| en$/g, '')
    .replace(/^(ainm (as )?bearla|english)$/, 'name');
  return MATCHERS.find(({ pattern }) => pattern.test(words))?.heading ?? null;
}

const NAMING: (Heading | null)[] = ['whole', 'first', 'last', 'ainm', 'sloinne', 'irish'];

const filledCount = ({ cells }: TableRow): number => cells.filter(Boolean).length;

/** How many headings a row has, or 0 if it reads as a player or a title. */
function headingCount({ cells }: TableRow, rows: TableRow[]): number {
  // A column that says "Player" or "No" in rows that otherwise differ is data.
  const others = rows.filter((row) => row.cells.join() !== cells.join() && filledCount(row) > 1);
  const isData = (cell: string, at: number): boolean =>
    others.some((row) => row.cells[at] === cell);
  const found = cells.flatMap((cell, at) => (cell && !isData(cell, at) && headingOf(cell)) || []);
  const isHeader =
    found.some((heading) => NAMING.includes(heading)) ||
    (found.length >= 2 &&
      found.some((heading) => heading !== 'other') &&
      !cells.some((cell) => /^\d/.test(cell)));
  return isHeader ? found.length : 0;
}

const TITLE_WORDS =
  /\b(panel|squad|team|list|players|gaa|clg|club|football|hurling|camogie|u\d+|(19|20)\d\d)\b|:$/i;

interface Layout {
  /** Rows above the table. */
  titles: TableRow[];
  headings: string[] | null;
  body: TableRow[];
}

/** A ruled line, a code fence or a `# comment`, as come with text that is pasted or exported. */
const DECORATION = /^(`{3}\w*|[-–—=_*~]{3,}|# .*:.*)$/;

export function findLayout(table: TableRow[]): Layout {
  const rows = table.filter(({ cells }) => !DECORATION.test(cells.join('')));
  const top = rows.slice(0, HEADING_DEPTH);
  const counts = top.map((row) => headingCount(row, top));
  let header = counts.findIndex((count) => count > 0);
  // A title such as "Players" also reads as a heading, so a header just below it wins.
  for (let at = header + 1; header >= 0 && at < Math.min(header + 4, counts.length); at++) {
    const follows = at === header + 1 && filledCount(rows[header]!) === 1;
    if (counts[at]! > counts[header]! || (follows && counts[at]! > 0)) header = at;
  }
  if (header >= 0) {
    return {
      titles: rows.slice(0, header),
      headings: rows[header]!.cells,
      body: rows.slice(header + 1),
    };
  }
  const start = rows.findIndex(
    (row) => filledCount(row) > 1 || !TITLE_WORDS.test(row.cells.join('')),
  );
  return {
    titles: rows.slice(0, Math.max(0, start)),
    headings: null,
    body: rows.slice(Math.max(0, start)),
  };
}
