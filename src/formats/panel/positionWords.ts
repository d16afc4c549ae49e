import { POSITION_FACTS, positionOf, positionsIn } from '../../rules';
import { POSITIONS, SLOTS, type Position } from '../../types';
import { fold } from '../../utils';

/** One spelling for each way of writing a phrase: no case, fadas, gaps or plurals. */
const spelling = (words: string): string =>
  fold(words)
    .replace(/center/g, 'centre')
    .replace(/defense/g, 'defence')
    .replace(/[^a-z\d]/g, '')
    .replace(/(..)s$/, '$1');

const ALSO_WRITTEN: [string, Position[]][] = [
  ['goalie, keeper, goal, in goal, cúlbáire', ['GK']],
  ['right full back, RFB, corner back right', ['RCB']],
  ['left full back, LFB, corner back left', ['LCB']],
  ['right half back, RHB, wing back right', ['RWB']],
  ['centre half back, CHB', ['CB']],
  ['left half back, LHB, wing back left', ['LWB']],
  ['mid, midfielder, centrefield, lár páirce', ['MF']],
  ['right half forward, RHF, wing forward right', ['RWF']],
  ['centre half forward, CHF', ['CF']],
  ['left half forward, LHF, wing forward left', ['LWF']],
  ['right full forward, RFF, corner forward right', ['RCF']],
  ['left full forward, LFF, corner forward left', ['LCF']],
  ['corner back', ['RCB', 'LCB']],
  ['wing back, wing half back, WB', ['RWB', 'LWB']],
  ['half back, half back line, HB, leathchúlaí', ['RWB', 'CB', 'LWB']],
  ['full back line, lánchúlaí', ['RCB', 'FB', 'LCB']],
  ['corner forward', ['RCF', 'LCF']],
  ['wing forward, wing half forward, WF', ['RWF', 'LWF']],
  ['half forward, half forward line, HF, leatosaí', ['RWF', 'CF', 'LWF']],
  ['full forward line, inside forward, lántosaí', ['RCF', 'FF', 'LCF']],
  [
    'back, defender, defence, def, df, cúlaí, cúlaithe, cosantóir, cosantóirí',
    positionsIn('backs'),
  ],
  ['forward, attack, attacker, fwd, fw, tosaí, tosaithe', positionsIn('forwards')],
];

const MEANINGS = new Map<string, Position[]>([
  ...POSITIONS.flatMap((position) =>
    [position, POSITION_FACTS[position].en, POSITION_FACTS[position].ga].map(
      (words): [string, Position[]] => [spelling(words), [position]],
    ),
  ),
  ...SLOTS.flatMap((slot, at) =>
    [slot, String(at + 1)].map((words): [string, Position[]] => [
      spelling(words),
      [positionOf(slot)],
    ]),
  ),
  ...ALSO_WRITTEN.flatMap(([phrases, positions]) =>
    phrases.split(',').map((words): [string, Position[]] => [spelling(words), positions]),
  ),
]);

/** "7.0" is 7, but "1.5" and "1-5" must not run together into 15. */
const meaningOf = (words: string): Position[] | undefined =>
  /\d\D+\d/.test(words.replace(/\.0+$/, ''))
    ? undefined
    : MEANINGS.get(spelling(words.replace(/\.0+$/, '').replace(/^0(?=\d)/, '')));

const ALL_SPELLINGS = [...MEANINGS.keys()].join(' ');

/** A quick test, false for a word that is no part of any way of writing a position. */
export const mayBeInPosition = (word: string): boolean => ALL_SPELLINGS.includes(spelling(word));

/** The positions that a cell names, in its order, and the parts of it that name none. */
export function readPositions(cell: string): { positions: Position[]; unread: string[] } {
  const parts = /^n\/a$/i.test(cell) ? [cell] : cell.split(/[/,;&|+]|\s(?:or|and|nó)\s/i);
  const readings = parts
    .map((part) => part.trim())
    .filter(Boolean)
    .map((part) => {
      // "RCB LCB" is two positions, but "left back" is not "left" and "back".
      const codes = part.split(' ').map((word) => (word.length <= 3 ? meaningOf(word) : undefined));
      return {
        part,
        meaning:
          meaningOf(part) ?? (codes.every(Boolean) ? codes.flatMap((one) => one ?? []) : null),
      };
    });
  return {
    positions: [...new Set(readings.flatMap(({ meaning }) => meaning ?? []))],
    unread: readings.flatMap(({ part, meaning }) => (meaning ? [] : [part])),
  };
}
