import {
  PARAGRAPH_BREAK,
  playerAverage,
  playerChange,
  reportOf,
  rosterOf,
  roundedTo,
  scoreOf,
  skillChange,
  summariseSkills,
} from '../rules';
import type { Player, Review } from '../types';
import { loadSheetJs } from './loadSheetJs';

/** A null leaves its cell empty. */
type Rows = (string | number | null)[][];

export const WORKBOOK_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** The most text that Excel holds in one cell. */
const CELL_LENGTH = 32_767;

const figure = (value: number | null): number | null => value && roundedTo(2, value);

/** Text is written in text cells, so a name such as `=1+1` is never a formula. */
export function writeReviewWorkbook(review: Review, players: readonly Player[]): Uint8Array {
  const { utils, write } = loadSheetJs();
  const book = utils.book_new();
  const addSheet = (name: string, rows: Rows, widths: number[]): void => {
    const sheet = utils.aoa_to_sheet(
      rows.map((row) =>
        row.map((cell) => (typeof cell === 'string' ? cell.slice(0, CELL_LENGTH) : cell)),
      ),
    );
    sheet['!cols'] = widths.map((wch) => ({ wch }));
    utils.book_append_sheet(book, sheet, name);
  };

  const { comparison } = review;
  const changeHeadings = comparison ? [`Change since ${comparison.title}`] : [];
  const widthsOf = (headings: string[]): number[] => headings.map(({ length }) => length + 2);

  const scores = rosterOf(review, players).map(({ id, name }) => [
    name,
    ...review.skills.map((skill) => scoreOf(review, id, skill)),
    figure(playerAverage(review, id)),
    ...(comparison ? [figure(playerChange(comparison, id))] : []),
  ]);
  const headings = [...review.skills, 'Average', ...changeHeadings];
  addSheet('Scores', [['Player', ...headings], ...scores], [28, ...widthsOf(headings)]);

  const averages = summariseSkills(review, players).map(({ skill, average, top, bottom }) => [
    skill,
    figure(average),
    ...(comparison ? [figure(skillChange(comparison, skill))] : []),
    top,
    bottom,
  ]);
  const figures = ['Squad average', ...changeHeadings];
  addSheet(
    'Averages',
    [['Skill', ...figures, 'Top', 'Bottom'], ...averages],
    [20, ...widthsOf(figures), 60, 60],
  );

  const lines = [review.title, ...reportOf(review, players).split(PARAGRAPH_BREAK)];
  addSheet(
    'Report',
    lines.map((line) => [line]),
    [Math.min(250, Math.max(...lines.map(({ length }) => length)))],
  );

  return new Uint8Array(write(book, { type: 'array', bookType: 'xlsx' }) as ArrayBuffer);
}
