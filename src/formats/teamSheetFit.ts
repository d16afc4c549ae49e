import { sumOf } from '../utils';
import type { SheetLine, TeamSheet } from './teamSheet';

/** In CSS pixels. WebKit's A4 page is about 744 × 1,052, which is smaller than Chromium's. */
export const PAGE = { top: 32, side: 36, gutter: 20, width: 744, height: 1052, foot: 30 } as const;
export const TITLE_EMS = 1.7;
const TYPE_SIZES = [16, 15, 14, 13, 12, 11, 10, 9, 8, 7];
const SMALLEST_TYPE = 6;
const LEADING = 1.2;

const WIDTH = PAGE.width - 2 * PAGE.side;
const COLUMN = (WIDTH - PAGE.gutter) / 2;

/** In ems, and a little more than Helvetica, Arial or Roboto needs. */
function letterWidth(letter: string): number {
  if (/[ .,'’()fijlrtí-]/.test(letter)) return 0.35;
  if (/[a-ln-vx-zà-ÿ\d]/.test(letter)) return 0.58;
  return /[A-LN-VX-ZÀ-Þ]/.test(letter) ? 0.76 : 1;
}

const emsOf = (text: string): number => sumOf([...text], letterWidth);

/** The height of some text that wraps between words, or within a word too long for a line. */
function heightOf(text: string, size: number, width: number): number {
  const room = width / size;
  let [lines, used] = [1, 0];
  for (const word of text.split(' ')) {
    const ems = emsOf(word);
    if (used > 0 && used + ems > room) [lines, used] = [lines + 1, 0];
    lines += Math.floor(ems / room);
    used += (ems % room) + letterWidth(' ');
  }
  return lines * size * LEADING;
}

/** Rows of two, each as tall as its taller half. `step` is how far apart in the list the halves are. */
function pairedHeight(heights: number[], step: 'next' | 'half'): number {
  const rows = Math.ceil(heights.length / 2);
  return sumOf(heights.slice(0, rows), (_, row) => {
    const [left, right] = step === 'next' ? [2 * row, 2 * row + 1] : [row, row + rows];
    return Math.max(heights[left]!, heights[right] ?? 0);
  });
}

/** Follows the page's styles. The page may run no script, so it cannot measure itself. */
function pageHeight(sheet: TeamSheet, size: number): number {
  const { starters, subs, officers } = sheet;
  const line = ({ name, captain, position }: SheetLine, width: number): number => {
    const room = width - 16 - size * (1.6 + 0.85 * emsOf(position));
    return heightOf(`${name} ${captain}`.trim(), size, room) + size / 2 + 1;
  };
  const fact = (value: string): number =>
    size * (0.55 + 0.85 * LEADING) + heightOf(value, size, COLUMN / 1.08);
  const headings = [starters, subs, officers].filter(({ lines }) => lines.length > 0).length;
  const facts = sheet.facts.map(({ value }) => fact(value));
  return (
    Math.max(56, heightOf(sheet.title, TITLE_EMS * size, (WIDTH - 106) / 1.08)) +
    29 +
    pairedHeight(facts, 'next') +
    headings * (size * 1.05 * (0.9 + LEADING) + 4) +
    sumOf(starters.lines, (one) => line(one, WIDTH)) +
    pairedHeight(
      subs.lines.map((one) => line(one, COLUMN)),
      'half',
    ) +
    pairedHeight(
      officers.lines.map(({ name }) => fact(name)),
      'next',
    ) +
    52 +
    Math.max(...sheet.signatures.map((label) => heightOf(label, size, COLUMN)))
  );
}

/** The largest type in which the sheet is one page. */
export const typeSize = (sheet: TeamSheet): number =>
  TYPE_SIZES.find((size) => PAGE.top + pageHeight(sheet, size) <= PAGE.height - PAGE.foot) ??
  SMALLEST_TYPE;
