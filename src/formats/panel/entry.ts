import type { Position } from '../../types';
import { readNumber } from './cells';
import { areOnePlayer, bothLanguages } from './irishName';
import { isMentor, labelOf, mayBeTitle } from './labels';
import { firstNameSign, isWholeName, opensWithFirstName, partCount } from './nameWords';
import { mayBeInPosition, readPositions } from './positionWords';
import { shown } from './tableRow';
import { unicode } from './unicode';

/** One player as a person types her: "7. Aoife Brannock (C) - wing back ✅". */
export interface Entry {
  name: string;
  /** The surname, where a comma set it apart. It is also in `name`. */
  surname: string;
  irishName: string;
  number: number | null;
  positions: Position[];
  /** Whatever else stood beside the name. */
  remarks: string[];
  doubt: string | null;
}

const EMOJI = /[\u2190-\u2BFF\u{1F000}-\u{1FAFF}\u{E0020}-\u{E007F}©]/gu;
/** The full stop of "Aoife B." is no end mark. */
const END_MARKS = unicode`(\p{L}{3}|\d| )[.!?,;: ]{1,9}$`;
const ROLE = /^((joint|vice|co)[ -]?)?(c|capt?\.?|captain|captaen)$|^(v\.?c\.?|j\.?c\.?|sub)$/i;
const SUFFIX = /^(jn?r|sn?r|junior|senior|óg|ii+)\.?$/i;
/** A phone number, a birth date or an age at the end, none of which is kept. */
const PRIVATE =
  /[ ,:–-]{1,3}(\+?\d[\d -]{7,14}\d|\d\d?[/.]\d\d?[/.]\d{2,4}|aged? \d\d?|\d\d? ?(yrs|years( old)?))$/i;
const BULLET = unicode`^([-–—•·>] ?|\[[ x]?\] |[a-z][.)] (?=\p{Lu}))`;
const LIST_NUMBER = /^(?:#|no\.? ?|\()?(\d{1,3})(?!\d|['’]?s\b|[.:/]\d)[.):]* ?(?:[-–—=] ?)?/i;

/** Without emoji, and without the stars and underscores of bold and italic text. */
export const undecorated = (text: string): string =>
  text
    .replace(/[\uFE0F\u20E3\u200D]/g, '')
    .replace(/🔟/gu, '10 ')
    .replace(EMOJI, ' ')
    .replace(/(^|[ (])[*_~@]+|[*_~]+(?=[ ):,]|$)/g, '$1')
    .replace(/ +/g, ' ')
    .trim();

/** The positions that some words name, or null if any of them names none. */
export function positionsOnly(words: string): Position[] | null {
  if (!unicode`\p{L}`.test(words)) return null;
  const { positions, unread } = readPositions(words.replace(/^sub /i, ''));
  return unread.length === 0 ? positions : null;
}

/** Whether some words say something about a player, and so cannot be another player. */
export const isDetail = (words: string): boolean =>
  ROLE.test(words) ||
  SUFFIX.test(words) ||
  !unicode`\p{L}`.test(words) ||
  readNumber(words) !== null ||
  positionsOnly(words) !== null;

export const looksLikeName = (words: string): boolean =>
  unicode`^\p{L}[\p{L}\p{M} '’‘.-]*$`.test(words) && !mayBeTitle(words) && !isDetail(words);

const mayBeInDetail = (word: string): boolean =>
  /[\d/,;&|+]|^(sub|capt)/i.test(word) || mayBeInPosition(word);

/** Takes a position or a number off either end, where nothing but a space sets it apart. */
function withoutEnds(name: string, details: string[]): string {
  const words = name.split(' ');
  if (!mayBeInDetail(words[0]!) && !mayBeInDetail(words.at(-1)!)) return name;
  for (let count = Math.min(4, words.length - 1); count > 0; count--) {
    const ends = [
      [words.slice(-count), words.slice(0, -count)],
      [words.slice(0, count), words.slice(count)],
    ];
    for (const [end = '', rest = ''] of ends.map((two) => two.map((some) => some.join(' ')))) {
      const isMark = /^#?\d{1,2}$/.test(end) || /^(capt\.?|captain)$/i.test(end);
      const isEnough = rest.includes(' ') || /^(GK|#\d+)$/.test(end);
      if (isEnough && (isMark || (!/\d/.test(end) && positionsOnly(end))) && !mayBeTitle(rest)) {
        details.push(end);
        return withoutEnds(rest, details);
      }
    }
  }
  return name;
}

/** "Brannock, Aoife" is turned round. "Aoife, Brannock" only loses its comma. */
function inOrder(name: string, details: string[]): Pick<Entry, 'name' | 'surname'> {
  const [first = '', ...later] = name.split(/ ?, ?/).filter(Boolean);
  const others = later.filter((part) => !isDetail(part));
  details.push(...later.filter(isDetail));
  const [second] = others;
  if (second === undefined) return { name: first, surname: '' };
  if (isWholeName(first) && opensWithFirstName(first) && !opensWithFirstName(second)) {
    details.push(...others);
    return { name: first, surname: '' };
  }
  const areTwo =
    isWholeName(first) &&
    isWholeName(second) &&
    (opensWithFirstName(first) || !opensWithFirstName(second));
  if (others.length > 1 || areTwo || !/^[^\d:!?]*$/.test(first + second) || mayBeTitle(second))
    return { name: [first, ...others].join(', '), surname: '' };
  const [given, surname] =
    firstNameSign(first) > firstNameSign(second) ? [first, second] : [second, first];
  return { name: `${given} ${surname}`, surname };
}

const isAnotherName = (words: string): boolean =>
  looksLikeName(words) &&
  (opensWithFirstName(words) ||
    (partCount(words) > 1 && unicode`^\p{Lu}.* \p{L}?\p{Lu}`.test(words)));

function takeDetail(entry: Entry, detail: string, wasBracketed: boolean): void {
  const parts = detail.split(/ ?[,/&] ?/);
  const positions = positionsOnly(detail);
  const number = readNumber(detail);
  if (ROLE.test(detail)) return;
  if (positions) entry.positions.push(...positions);
  else if (number !== null && entry.number === null) entry.number = number;
  else if (SUFFIX.test(detail)) entry.name += wasBracketed ? ` (${detail})` : ` ${detail}`;
  else if (parts.length > 1 && parts.some((part) => unicode`\p{L}`.test(part) && isDetail(part)))
    parts.forEach((part) => takeDetail(entry, part, false));
  else if (isMentor(detail)) entry.doubt = `It is marked "${detail}", so it may not be a player`;
  else if (!isAnotherName(detail)) entry.remarks.push(detail);
  else {
    const mayBeHers = !entry.irishName && (wasBracketed || areOnePlayer(entry.name, detail));
    const names = mayBeHers && detail.includes(' ') && bothLanguages(entry.name, detail);
    Object.assign(entry, names || { doubt: `There is a second name beside it, ${detail}` });
  }
}

const plain = (name: string): Entry => ({
  name,
  surname: '',
  irishName: '',
  number: null,
  positions: [],
  remarks: [],
  doubt: null,
});

export function readEntry(cell: string): Entry {
  // Nearly every cell of a spreadsheet is a bare name.
  if (unicode`^[\p{L}'’]+( [\p{L}'’]+)?$`.test(cell) && !/GK/.test(cell)) return plain(cell);
  const text = undecorated(cell);
  const bare = text.replace(BULLET, '');
  const [mark = '', digits = ''] = LIST_NUMBER.exec(bare) ?? [];
  // A number alone is a place that nobody has been put in.
  if (!unicode`^[^\d]*\p{L}`.test(bare.slice(mark.length))) return plain(mark === bare ? '' : text);

  const bracketed: string[] = [];
  const unbracketed = bare
    .slice(mark.length)
    .replace(PRIVATE, '')
    .replace(/ ?[([]([^()[\]]*)[)\]]/g, (all, inside: string, at: number, line: string) => {
      // A nickname between first name and surname is part of the name.
      const isNickname =
        at > 0 &&
        !line.slice(0, at).includes(' ') &&
        unicode`^ \p{Lu}\p{Ll}+`.test(line.slice(at + all.length));
      if (isNickname && !isDetail(inside)) return all;
      bracketed.push(inside.trim());
      return ' ';
    })
    .replace(/ +/g, ' ');
  const parts = unbracketed
    .split(/ [-–—=|/] ?|[-–—] |: |[-–—](?=(?:[A-Z]{2,3}|\d\d?)$)/u)
    .map((part) => part.replace(END_MARKS, '$1').trim())
    .filter(Boolean);
  const nameAt = Math.max(
    0,
    parts.findIndex((part) => !isDetail(part) && (parts.length === 1 || !labelOf(part))),
  );
  const details = parts.filter((_, at) => at !== nameAt);
  const named = inOrder(parts[nameAt] ?? '', details);

  const entry = { ...plain(''), ...named, name: withoutEnds(named.name, details) };
  entry.number = readNumber(digits);
  for (const detail of bracketed) if (detail) takeDetail(entry, detail, true);
  for (const detail of details) takeDetail(entry, detail, false);
  if (!entry.name) return plain(text);
  return { ...entry, positions: [...new Set(entry.positions)] };
}

export const nameIn = (typed: string): string => readEntry(shown(typed)).name;

/** Whether something typed is one player with both a first name and a surname. */
export function isWholeEntry(typed: string): boolean {
  const name = nameIn(typed);
  return isWholeName(name) && looksLikeName(name);
}
