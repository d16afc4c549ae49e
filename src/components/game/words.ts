import type { Tone } from '../../theme';
import type { Code, NameLanguage, Status } from '../../types';

export const CODE_NAMES: Record<Code, string> = {
  football: 'Football',
  hurling: 'Hurling',
  camogie: 'Camogie',
};

export const STATUS_TAGS: Record<Status, { words: string; tone: Tone }> = {
  available: { words: 'Available', tone: 'good' },
  injured: { words: 'Injured', tone: 'bad' },
  out: { words: 'Out', tone: 'caution' },
};

export const LANGUAGE_CHOICES: [NameLanguage, string][] = [
  ['en', 'English'],
  ['ga', 'Irish'],
  ['both', 'Both'],
];

export const spokenNumber = (number: number | null): string | null =>
  number === null ? null : `number ${number}`;
