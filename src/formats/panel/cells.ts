import { upperFirst } from '../../utils';

/** 7, 07, 7.0 and #7 are all 7. Anything else, or outside 1–99, is null. */
export function readNumber(cell: string): number | null {
  const number = Number(/^(?:#|no\.?)? ?(\d+)(?:[.,]0*)?$/i.exec(cell.normalize('NFKC'))?.[1]);
  return number >= 1 && number <= 99 ? number : null;
}

/** Parts a typed list's "7. " or bullet from the name after it. */
export function readListEntry(cell: string): { name: string; number: number | null } {
  const [, digits = '', name = cell] =
    /^(?:(\d{1,2})(?:[.):] ?| (?:[-–] )?)|[-–•*] )(\p{L}.*)$/u.exec(cell) ?? [];
  return { name, number: readNumber(digits) };
}

function wordCase(word: string): string {
  if (word === 'de') return word;
  if (/^[acdjmpt]j$/.test(word)) return word.toUpperCase();
  return word.replace(
    /^(mc|\p{L}['’])?(.*)$/u,
    (_, prefix = '', rest: string) => upperFirst(prefix) + upperFirst(rest),
  );
}

/** A name typed all in capitals or all in small letters gets its usual capitals. Others are kept. */
export function nameCase(name: string): string {
  const lower = name.toLowerCase();
  const isOneCase = name === lower || name === name.toUpperCase();
  return isOneCase && /^[\p{L} '’.-]+$/u.test(name) ? lower.replace(/[^ .-]+/g, wordCase) : name;
}
