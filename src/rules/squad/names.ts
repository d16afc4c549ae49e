import type { Player } from '../../types';
import { fold, groupedBy, memoizeWeak } from '../../utils';

/** Words that open a surname, without fadas: Ó hEochaidh, Mac Giolla Dhuibh, de Búrca. */
const SURNAME_OPENERS = new Set(
  "o o' ni ui nic mac mag mhic mc de la le du di da del van von der ter al el bin st fitz".split(
    ' ',
  ),
);

/** "N. Corrigan", "M. K. Quinn", "S. Ó hEochaidh". */
function initialsAndSurname(name: string): string {
  const words = name.split(' ');
  const opener = words.findIndex((word, at) => at > 0 && SURNAME_OPENERS.has(fold(word)));
  const surnameAt = opener > 0 ? opener : words.length - 1;
  return words.map((word, at) => (at < surnameAt ? `${[...word][0] ?? ''}.` : word)).join(' ');
}

/** Kept for each player, so that a change to one does not go through everyone's letters again. */
const fullKey = memoizeWeak(({ nameEn }: Player) => fold(nameEn));
const shortened = memoizeWeak(({ nameEn }: Player) => {
  const short = initialsAndSurname(nameEn);
  return { short, shortKey: fold(short) };
});

/**
 * The one rule for namesakes, by player id: her squad number ("#7") where each of them has a
 * different one, or else her place among them in the squad ("(2)"). Others have no mark.
 */
const namesakeMarks = memoizeWeak((players: readonly Player[]): Map<string, string> => {
  const marks = new Map<string, string>();
  for (const namesakes of groupedBy(players, fullKey).values()) {
    if (namesakes.length === 1) continue;
    const areNumbered =
      new Set(namesakes.flatMap(({ number }) => number ?? [])).size === namesakes.length;
    namesakes.forEach(({ id, number }, at) =>
      marks.set(id, areNumbered ? `#${number}` : `(${at + 1})`),
    );
  }
  return marks;
});

/** A name as it is shown: "Seán Murphy", or for a namesake "Seán Murphy #7". `players` is the whole squad. */
export function nameOf(player: Player, players: readonly Player[], name = player.nameEn): string {
  const mark = namesakeMarks(players).get(player.id);
  return mark ? `${name} ${mark}` : name;
}

/**
 * Names for small plates, by player id: "N. Corrigan", or the full name where two would match. A
 * namesake's mark goes in front, where no ellipsis cuts it off.
 */
export const plateNames = memoizeWeak((players: readonly Player[]): Map<string, string> => {
  const marks = namesakeMarks(players);
  const alike = groupedBy(players, (player) => shortened(player).shortKey);
  return new Map(
    players.map((player) => {
      const { short, shortKey } = shortened(player);
      const mark = marks.get(player.id);
      const name = alike.get(shortKey)!.length === 1 ? short : player.nameEn;
      return [player.id, mark ? `${mark} ${name}` : name];
    }),
  );
});
