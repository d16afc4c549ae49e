import { memoizeWeak } from '../../utils';

type Tag = (source: TemplateStringsArray) => RegExp;

const compiledWith = (flags: string): Tag =>
  memoizeWeak((source: TemplateStringsArray) => new RegExp(source.raw[0]!, flags));

/**
 * A regular expression that uses `\p{L}` or its kin, compiled when it is first used. As a literal,
 * each such class would add about 5 KB to the app's bytecode.
 */
export const unicode = compiledWith('u');

/** The same, for every match. */
export const unicodeAll = compiledWith('gu');
