import { aPlayer, aReview, exactSquad } from '../../tests/builders';
import { markFinal, reportOf, withComparison } from '../rules';
import { writeReviewWorkbook } from '.';
import { read, utils } from './sheetjs';

function readBack(...args: Parameters<typeof writeReviewWorkbook>) {
  const { Sheets } = read(writeReviewWorkbook(...args));
  return { Sheets, rows: (name: string) => utils.sheet_to_json(Sheets[name]!, { header: 1 }) };
}

test('the workbook reads back as the review, and a formula stays text', () => {
  const players = [aPlayer(0, { nameEn: '=1+1' }), aPlayer(1, { nameEn: 'Seán <b>' })];
  const review = aReview({
    skills: ['Catching', '@Pace'],
    scores: { p0: { Catching: 5, '@Pace': 5 }, gone: { Catching: 2 } },
  });
  const { Sheets, rows } = readBack(review, players);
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
    ['@Pace', 3.67, '=1+1 (5)', '2 players on 3'],
  ]);
  expect(rows('Report').flat().join('\n\n')).toBe(`Mid-season\n\n${reportOf(review, players)}`);
});

test('an average of 3.025 is the same in the report and the workbook', () => {
  const { rows } = readBack(aReview({ scores: { p0: { Catching: 4 } } }), exactSquad(40));
  expect(rows('Averages')[1]).toContain(3.03);
  expect(rows('Report').join()).toContain('catching, with an average of 3.03');
});

test('the workbook gives the change for each player and skill that is in both reviews', () => {
  const players = [aPlayer(0), aPlayer(1, { nameEn: 'Aoife Brannock' })];
  const spring = markFinal(
    aReview({
      id: 'spring',
      title: 'Spring',
      createdAt: '2026-03-01T10:00:00Z',
      skills: ['Catching', 'Kicking'],
    }),
    players.slice(0, 1),
  );
  const review = aReview({ scores: { p0: { Catching: 2, Fitness: 5 }, p1: { Kicking: 5 } } });
  const { rows } = readBack(withComparison(review, [spring, review]), players);
  expect(rows('Scores')).toEqual([
    ['Player', 'Catching', 'Kicking', 'Fitness', 'Average', 'Change since Spring'],
    ['Aoife Brannock (1)', 2, 3, 5, 3.33, -0.5],
    ['Aoife Brannock (2)', 3, 5, 3, 3.67],
  ]);
  expect(rows('Averages').map((row) => (row as unknown[]).slice(0, 3))).toEqual([
    ['Skill', 'Squad average', 'Change since Spring'],
    ['Catching', 2.5, -1],
    ['Kicking', 4, 0],
    ['Fitness', 4, undefined],
  ]);
});
