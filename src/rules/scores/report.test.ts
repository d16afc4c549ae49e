import { aPlayer, aReview, exactSquad } from '../../../tests/builders';
import type { Review } from '../../types';
import {
  defaultSkills,
  markFinal,
  progressIn,
  ratingFrom,
  reportOf,
  reviewsOfPlayer,
  rosterOf,
  scoreOf,
  summariseSkills,
  withoutName,
  withSkills,
  writeReport,
} from '..';

const players = exactSquad(4);
const paragraphs = (scores: Review['scores'], squad = players, skills = aReview().skills) =>
  writeReport(aReview({ scores, skills }), squad).split('\n\n');

test('hurling and camogie add striking and first touch', () => {
  expect(defaultSkills('football')).toHaveLength(7);
  expect(defaultSkills('camogie')).toEqual([
    ...defaultSkills('football'),
    'Striking',
    'First touch',
  ]);
});

test('all threes has no standouts, and names nobody top or bottom', () => {
  const review = aReview({ scores: { p0: { Kicking: 3 } } });
  expect(writeReport(review, players)).toBe('No standout scores yet');
  expect(summariseSkills(review, players).flatMap(({ top, bottom }) => [top, bottom])).toEqual(
    Array(6).fill(null),
  );
});

test('names the strongest and weakest skills, standouts and those who need support', () => {
  expect(
    paragraphs({
      p0: { Catching: 5, Kicking: 5 },
      p1: { Kicking: 1, Fitness: 1 },
      p2: { Catching: 5 },
    }),
  ).toEqual([
    'This review covers 4 players and 3 skills.',
    "The squad's strongest skill is catching, with an average of 4.0 out of 5. The weakest skill is fitness, with an average of 2.5.",
    'Aoife Brannock stands out, scoring 5 in catching and kicking.',
    'Niamh Corrigan needs support, scoring 1 in kicking and fitness.',
  ]);
});

test('reads naturally for one player and one skill', () => {
  expect(paragraphs({ p0: { 'GPS work': 4 } }, players.slice(0, 1), ['GPS work'])).toEqual([
    'This review covers 1 player and 1 skill.',
    "The player's average for GPS work is 4.0 out of 5.",
  ]);
});

test('reads naturally for ties', () => {
  expect(paragraphs({ p0: { Catching: 5, Kicking: 5 } })[1]).toContain(
    'strongest skills are catching and kicking, each with an average of 3.5',
  );
  expect(paragraphs({ p0: { Catching: 4 }, p1: { Catching: 2 } })[1]).toBe(
    'No skill is ahead of another: each averages 3.0 out of 5.',
  );
});

test('reads naturally for forty, where averages differ by less than a tenth', () => {
  const fives = { Catching: 5, Kicking: 5 };
  const report = paragraphs(
    { p0: fives, p1: fives, p2: fives, p3: { Catching: 4, Fitness: 4 }, p4: { Kicking: 5 } },
    exactSquad(40),
  );
  expect(report[1]).toContain('kicking, with an average of 3.20');
  expect(report.slice(2)).toEqual([
    'Aoife Brannock, Niamh Corrigan and Orla Devane stand out, each scoring 5 in two or more skills.',
    'Nobody scored 1 in two or more skills.',
  ]);
});

test('an untouched 3 is not bottom just because another player is higher', () => {
  const [catching] = summariseSkills(
    aReview({ scores: { p0: { Catching: 4 }, p1: { Catching: 4 } } }),
    players,
  );
  expect(catching).toEqual({
    skill: 'Catching',
    average: 3.5,
    top: { score: 4, names: ['Aoife Brannock', 'Niamh Corrigan'] },
    bottom: null,
  });
});

test('scores follow renamed skills, even two that swap names, and go with removed ones', () => {
  const review = aReview({ scores: { p0: { Catching: 5, Kicking: 1, Fitness: 4 } } });
  const edited = withSkills(review, [
    { name: 'Kicking', was: 'Catching' },
    { name: 'Catching', was: 'Kicking' },
    { name: 'Fitness', was: null },
    { name: 'toString', was: null },
  ]);
  expect(edited.skills.map((skill) => scoreOf(edited, 'p0', skill))).toEqual([5, 1, 3, 3]);
});

test('a final review ignores newcomers and renames, and forgets a deleted name', () => {
  const final = markFinal(
    aReview({ scores: { p0: { Catching: 5, Kicking: 5 }, p1: { Catching: 5, Kicking: 5 } } }),
    players,
  );
  const later = [
    ...players.map((player) => ({ ...player, nameEn: `Renamed ${player.id}` })),
    aPlayer(9),
  ];
  expect(rosterOf(final, later)).toEqual(rosterOf(final, players));
  expect(reportOf(final, later)).toContain('Aoife Brannock and Niamh Corrigan stand out');

  const wiped = withoutName(final, 'p0', later.slice(1));
  expect(JSON.stringify(wiped)).not.toMatch(/Aoife|Renamed/);
  expect(wiped.reportText).toContain('Niamh Corrigan and (removed) stand out');
  expect(wiped.scores).toEqual(final.scores);
});

test("a player's progress is against their review before, and an untouched draft is not one", () => {
  const spring = markFinal(
    aReview({
      id: 'spring',
      skills: ['catching'],
      createdAt: '2026-03-01T10:00:00Z',
      scores: { p0: { catching: 2 } },
    }),
    players,
  );
  const summer = aReview({ scores: { p0: { Catching: 5, Kicking: 4 } } });
  const blank = aReview({ id: 'blank', createdAt: '2026-10-01T10:00:00Z' });
  expect(reviewsOfPlayer([spring, summer, blank], 'p0')).toEqual([summer, spring]);
  expect(progressIn(summer, spring, 'p0', players).slice(0, 2)).toEqual([
    { skill: 'Catching', score: 5, squadAverage: 3.5, change: 3 },
    { skill: 'Kicking', score: 4, squadAverage: 3.25, change: null },
  ]);
  expect(ratingFrom(summer, 'p0')).toBe(4);
});
