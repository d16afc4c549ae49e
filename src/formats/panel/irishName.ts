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

/** Irish and English first names that do not even share an initial, without fadas. */
const PAIRS = new Set(
  `sean john,sean jack,eoin john,eoin owen,eoghan owen,seamus james,seamas james,seamus jamie,liam william,
  liam billy,seosamh joseph,seosamh joe,proinsias francis,siobhan joan,sinead jane,sinead jennifer,sile julia,
  aodh hugh,aoife eva,aoife eve,eanna enda,labhras lawrence,onora nora`.split(/,\s*/),
);

const firstOf = (name: string): string => fold(name).split(' ')[0]!.replace(/^k/, 'c');

/** How well two names agree: 2 for a half that is the same in both, 1 for the same initial. */
function agreement(one: string, other: string): { first: number; last: number } {
  const [first, otherFirst] = [firstOf(one), firstOf(other)];
  const [last, otherLast] = [surnameStem(one), surnameStem(other)];
  const arePaired = PAIRS.has(`${first} ${otherFirst}`) || PAIRS.has(`${otherFirst} ${first}`);
  return {
    first: first === otherFirst || arePaired ? 2 : Number(first[0] === otherFirst[0]),
    last: last.slice(0, 3) === otherLast.slice(0, 3) ? 2 : Number(last[0] === otherLast[0]),
  };
}

/** Whether two names look like one player's, by the first name or by the sound of the surname. */
export function areOnePlayer(one: string, other: string): boolean {
  const { first, last } = agreement(one, other);
  return first + last >= (hasIrishSurname(one) === hasIrishSurname(other) ? 4 : 2);
}

/**
 * "Irish (English)", as our own sheet prints a name, unless the brackets hold the Irish. Null where
 * they may hold someone else, such as a parent.
 */
export function bothLanguages(
  outside: string,
  inside: string,
): { name: string; irishName: string } | null {
  const { first, last } = agreement(outside, inside);
  const [isOutside, isInside] = [hasIrishSurname(outside), hasIrishSurname(inside)];
  const hasFada = fold(outside) !== nameKey(outside);
  if (first + last < (isOutside !== isInside ? 1 : hasFada ? 3 : 4)) return null;
  return isInside && !isOutside
    ? { name: outside, irishName: inside }
    : { name: inside, irishName: outside };
}
