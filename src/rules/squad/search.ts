import type { Player } from '../../types';
import { fold, memoizeWeak } from '../../utils';

/** Letters whose stroke or dot is no accent to Unicode, as in Łukasz and Søren. */
const PLAIN_LETTERS: Record<string, string> = { ł: 'l', ø: 'o', đ: 'd', ı: 'i', æ: 'ae', ß: 'ss' };

/** A name's words without case, accents or punctuation. */
export const plainWords = (text: string): string[] =>
  fold(text)
    .replace(/[łøđıæß]/g, (letter) => PLAIN_LETTERS[letter]!)
    .replace(/'/g, '')
    .split(/[\s.-]+/)
    .filter(Boolean);

const spellings = memoizeWeak(({ nameEn, nameGa }: Player) => {
  const names = [nameEn, nameGa ?? ''].map(plainWords);
  return {
    spaced: names.flat().join(' '),
    // Run together only from the start of a word, or "anna" would find Seán Naughton.
    joined: names.flatMap((words) => words.map((_, at) => words.slice(at).join(''))),
  };
});

/** The players whose English or Irish name holds every word typed. "mcgrath" finds Mc Grath. */
export function searchSquad(players: readonly Player[], query: string): Player[] {
  const words = plainWords(query);
  return players.filter((player) =>
    words.every((word) => {
      const { spaced, joined } = spellings(player);
      return spaced.includes(word) || joined.some((name) => name.startsWith(word));
    }),
  );
}
