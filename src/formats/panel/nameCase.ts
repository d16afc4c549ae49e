import { upperFirst } from '../../utils';
import { unicode, unicodeAll } from './unicode';

/** Typed small among capitals, these are meant to be small. */
const SMALL =
  /^(an|na|de|la|le|du|di|da|das|do|dos|del|della|van|von|der|den|ter|al|el|bin|binti|ibn|y)$/;

/** PJ, T.J. and III. */
const INITIALS = /^([acdjmpt]j|j[pbd]|ii+|iv)$/;

function partCase(part: string): string {
  return part.replace(
    unicode`^([("“]?)(mc|\p{L}['’](?=..))?(.*)$`,
    (_, mark: string, prefix = '', rest: string) => mark + upperFirst(prefix) + upperFirst(rest),
  );
}

function wordCase(word: string, before: string, isMixed: boolean): string {
  // McHUGH and hÓGÁIN: the prefix is right as it is.
  const [, prefix, capitals] = unicode`^(Ma?c|h|t)(\p{Lu}{2,})$`.exec(word) ?? [];
  if (prefix && capitals) return prefix + upperFirst(capitals.toLowerCase());
  const lower = word.toLowerCase();
  if (word !== lower && word !== word.toUpperCase())
    return word.replace(
      unicodeAll`-(\p{Lu}{3,})`,
      (_, part: string) => `-${partCase(part.toLowerCase())}`,
    );
  if (
    isMixed &&
    (word === lower
      ? SMALL.test(word)
      : /^[^AEIOUYÁÉÍÓÚ]{2}$/.test(word) && word !== 'NG' && word !== 'MC')
  )
    return word;
  if (INITIALS.test(lower)) return word.toUpperCase();
  if (lower === 'de' || (lower === 'an' && /^(mac|nic|mhic)$/.test(before))) return lower;
  const keepsSmallLetter =
    (/^(ó|ní|uí|ni|ui)$/.test(before) && /^h[aeiouáéíóú]/.test(lower)) ||
    (before === 'an' && /^ts/.test(lower));
  return keepsSmallLetter
    ? lower[0] + upperFirst(lower.slice(1))
    : lower.replace(/[^.-]+/g, partCase);
}

/** Each word typed all in capitals or all in small letters gets its usual capitals. */
export function nameCase(name: string): string {
  if (unicode`[^\p{L}\p{M} '’‘.()"“”-]`.test(name)) return name;
  const isMixed = name !== name.toLowerCase() && name !== name.toUpperCase();
  return name
    .split(' ')
    .map((word, at, words) => wordCase(word, words[at - 1]?.toLowerCase() ?? '', isMixed))
    .join(' ');
}
