import { aPlayer, aReview } from '../../tests/builders';
import { writeReport } from '../rules';
import { writeReviewWorkbook } from '.';
import { read, utils } from './sheetjs';

test('the workbook reads back as the review, and a formula stays text', () => {
  const players = [aPlayer(0, { nameEn: '=1+1' }), aPlayer(1, { nameEn: 'Seán <b>' })];
  const review = aReview({
    skills: ['Catching', '@Pace'],
    scores: { p0: { Catching: 5, '@Pace': 5 }, gone: { Catching: 2 } },
  });
  const { Sheets } = read(writeReviewWorkbook(review, players));
  const rows = (name: string) => utils.sheet_to_json(Sheets[name]!, { header: 1 });
  expect(rows('Scores')).toEqual([
    ['Player', 'Catching', '@Pace', 'Average'],
    ['=1+1', 5, 5, 5],
    ['Seán <b>', 3, 3, 3],
    ['(removed)', 2, 3, 2.5],
  ]);
  expect(Sheets.Scores!.A2).toMatchObject({ t: 's' });
  expect(Sheets.Scores!.A2).not.toHaveProperty('f');
  expect(rows('Averages').slice(1)).toEqual([
    ['Catching', 3.33, '=1+1 (5)', '(removed) (2)'],
    ['@Pace', 3.67, '=1+1 (5)', ''],
  ]);
  expect(rows('Report').flat().join('\n\n')).toBe(`Mid-season\n\n${writeReport(review, players)}`);
});
