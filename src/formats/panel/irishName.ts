import { fold, nameKey } from '../../utils';
import {
  hasIrishParticle,
  hasIrishSurname,
  isFirstName,
  opensWithParticle,
  surnameStem,
} from './nameWords';

export interface Halves {
  first: string;
  last: string;
}

/** A whole name beside a surname column is not given the surname twice. */
export const joined = ({ first, last }: Halves): string =>
  last && nameKey(first).endsWith(` ${nameKey(last)}`) ? first : `${first} ${last}`.trim();

/** "Aoife Bhreathnach" has its surname, and "Máire Cáit" has not. */
function isWhole(irish: string, english: Halves, isFirstNameColumn: boolean): boolean {
  const words = irish.split(' ');
  if (words.length === 1) return false;
  if (hasIrishSurname(irish) || surnameStem(irish) === surnameStem(english.last)) return true;
  if (isFirstName(words.at(-1)!) || words.length <= english.first.split(' ').length) return false;
  return !isFirstNameColumn || surnameStem(irish)[0] === surnameStem(english.last)[0];
}

/** An Irish name from whichever halves are given. The English half stands in for a missing one. */
export function irishName(irish: Halves, english: Halves, isFirstNameColumn: boolean): string {
  const { first, last } = irish;
  if (!first) return last && joined({ first: english.first, last });
  if (last) return hasIrishParticle(first) ? first : joined(irish);
  if (opensWithParticle(first)) return joined({ first: english.first, last: first });
  return isWhole(first, english, isFirstNameColumn) ? first : joined({ first, last: english.last });
}

const irishness = (name: string): number =>
  (hasIrishSurname(name) ? 2 : 0) + (fold(name) === nameKey(name) ? 0 : 1);

/** Whether two names look like one player's, by the first name or by the sound of the surname. */
export function areOnePlayer(one: string, other: string): boolean {
  const [first = '', otherFirst = ''] = [one, other].map((name) => fold(name).split(' ')[0]);
  const [last, otherLast] = [surnameStem(one), surnameStem(other)];
  if (hasIrishSurname(one) === hasIrishSurname(other))
    return first === otherFirst && last === otherLast;
  const opensAlike =
    last[0] === otherLast[0] && first[0]?.replace('k', 'c') === otherFirst[0]?.replace('k', 'c');
  return first === otherFirst || opensAlike || last.slice(0, 3) === otherLast.slice(0, 3);
}

/** "Irish (English)", as our own sheet prints a name, unless the brackets hold the Irish. */
export function bothLanguages(
  outside: string,
  inside: string,
): { nameEn: string; nameGa: string; isSure: boolean } {
  const lead = irishness(outside) - irishness(inside);
  if (hasIrishSurname(inside) && !hasIrishSurname(outside))
    return { nameEn: outside, nameGa: inside, isSure: true };
  const isSure =
    lead > 0 ||
    hasIrishSurname(outside) ||
    fold(outside).split(' ')[0] === fold(inside).split(' ')[0];
  return { nameEn: inside, nameGa: outside, isSure };
}
