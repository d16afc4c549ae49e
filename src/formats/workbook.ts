import {
  playerAverage,
  reportOf,
  rosterOf,
  scoreOf,
  summariseSkills,
  type Extreme,
} from '../rules';
import type { Player, Review } from '../types';
import { loadSheetJs } from './loadSheetJs';

type Rows = (string | number)[][];

export const WORKBOOK_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** The most text that Excel holds in one cell. */
const CELL_LENGTH = 32_767;

const toTwoPlaces = (value: number): number => Math.round(value * 100) / 100;

export const spellExtreme = (extreme: Extreme | null): string =>
  extreme ? `${extreme.names.join(', ')} (${extreme.score})` : '';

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

  const scores = rosterOf(review, players).map(({ id, name }) => [
    name,
    ...review.skills.map((skill) => scoreOf(review, id, skill)),
    toTwoPlaces(playerAverage(review, id)),
  ]);
  const headings = [...review.skills, 'Average'];
  addSheet(
    'Scores',
    [['Player', ...headings], ...scores],
    [28, ...headings.map(({ length }) => length + 2)],
  );

  const averages = summariseSkills(review, players).map(({ skill, average, top, bottom }) => [
    skill,
    toTwoPlaces(average),
    spellExtreme(top),
    spellExtreme(bottom),
  ]);
  addSheet(
    'Averages',
    [['Skill', 'Squad average', 'Top', 'Bottom'], ...averages],
    [20, 15, 60, 60],
  );

  const lines = [review.title, ...reportOf(review, players).split('\n\n')];
  addSheet(
    'Report',
    lines.map((line) => [line]),
    [Math.min(250, Math.max(...lines.map(({ length }) => length)))],
  );

  return new Uint8Array(write(book, { type: 'array', bookType: 'xlsx' }) as ArrayBuffer);
}
