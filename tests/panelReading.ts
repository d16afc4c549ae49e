import { previewImport, type ImportedPlayer } from '../src/formats';
import type { Player } from '../src/types';

export const previewOf = (text: string, squad: Player[] = []) =>
  previewImport(new TextEncoder().encode(text), squad);

/** "7 Kate Dunphy (Cáit Ní Dhonnchaidh) FB CB 4*", with only the parts that are there. */
const inShort = ({ nameEn, nameGa, number, positions, rating }: ImportedPlayer): string =>
  [number, nameEn, nameGa && `(${nameGa})`, ...positions, rating && `${rating}*`]
    .filter(Boolean)
    .join(' ');

/** Those who would be added, and then, each after a question mark, the names held back. */
export function readingOf(text: string): string[] {
  const { added, skipped } = previewOf(text);
  return [...added.map(inShort), ...skipped.map(({ name }) => `? ${name}`)];
}
