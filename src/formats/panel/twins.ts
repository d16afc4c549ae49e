import { fold } from '../../utils';

/** A name without what varies between two typings of it: fadas, marks, Mac for Mc, and the order of its words. */
export const twinKey = (name: string): string =>
  fold(name)
    .replace(/\b(?:ma?c) ?/g, 'mc')
    .replace(/\bo[' ]+/g, 'o')
    .replace(/['.]/g, '')
    .split(/[ -]+/)
    .sort()
    .join('');

/** One letter changed, added, dropped or swapped with the next. Short names differ by that anyway. */
export function differBySlip(one: string, other: string): boolean {
  if (one.length < 9 || Math.abs(one.length - other.length) > 1) return false;
  let at = 0;
  while (at < one.length && one[at] === other[at]) at++;
  const agree = (skip: number, otherSkip: number): boolean =>
    one.slice(at + skip) === other.slice(at + otherSkip);
  const areSwapped = one[at] === other[at + 1] && one[at + 1] === other[at] && agree(2, 2);
  return agree(1, 1) || agree(1, 0) || agree(0, 1) || areSwapped;
}
