import { aPlayer, aReview, exactSquad } from '../../../tests/builders';
import type { Review } from '../../types';
import {
  averageWriter,
  defaultSkills,
  markFinal,
  reportOf,
  rosterOf,
  roundedTo,
  summariseSkills,
  withComparison,
  withoutName,
} from '..';

const players = exactSquad(4);
const paragraphs = (scores: Review['scores'], squad = players, skills = aReview().skills) =>
  reportOf(aReview({ scores, skills }), squad).split('\n\n');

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
  expect(reportOf(review, players)).toBe('No standout scores yet');
  expect(summariseSkills(review, players).flatMap(({ top, bottom }) => [top, bottom])).toEqual(
    Array(6).fill(''),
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

test("a manager's own skill keeps its capital", () => {
  expect(paragraphs({ p0: { Irish: 5, Kicking: 5 } }, players, ['Irish', 'Kicking'])[2]).toBe(
    'Aoife Brannock stands out, scoring 5 in Irish and kicking.',
  );
});

test('every half rounds the same way, whatever the float holds', () => {
  expect([3.15, 3.25, 3.35].map(averageWriter([3.15, 3.25, 3.35]))).toEqual(['3.2', '3.3', '3.4']);
  expect([3.025, 1.005, -0.125, -0.001].map((one) => roundedTo(2, one))).toEqual([
    3.03, 1.01, -0.13, 0,
  ]);
});

test.each([
  {
    scores: [4, 5, 5, 5],
    top: 'Ciara Fallon, Niamh Corrigan, Orla Devane (5)',
    bottom: 'Aoife Brannock (4)',
  },
  {
    scores: [1, 2, 1, 1],
    top: 'Niamh Corrigan (2)',
    bottom: 'Aoife Brannock, Ciara Fallon, Orla Devane (1)',
  },
  { scores: [4, 4, 3, 3], top: 'Aoife Brannock, Niamh Corrigan (4)', bottom: '2 players on 3' },
  {
    scores: [5, 4, 4, 3],
    confirmed: ['p3'],
    top: 'Aoife Brannock (5)',
    bottom: 'Ciara Fallon (3)',
  },
  {
    scores: [2, 2, 2, 2],
    top: '',
    bottom: 'Aoife Brannock, Ciara Fallon, Niamh Corrigan, Orla Devane (2)',
  },
])(
  'a skill scored $scores has a top and a bottom, and names nobody for an untouched 3',
  ({ scores, confirmed, top, bottom }) => {
    const rows = Object.fromEntries(scores.map((Catching, at) => [`p${at}`, { Catching }]));
    expect(summariseSkills(aReview({ scores: rows, confirmed }), players)[0]).toMatchObject({
      top,
      bottom,
    });
  },
);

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

describe('namesakes', () => {
  const twoSeans = [
    aPlayer(0, { nameEn: 'Seán Murphy', number: 7 }),
    aPlayer(1, { nameEn: 'Seán Murphy', number: 12 }),
  ];
  const draft = aReview({
    scores: { p0: { Catching: 5, Kicking: 5 }, p1: { Catching: 1, Kicking: 1 } },
  });

  test('are told apart in the roster, the report and the top and bottom', () => {
    for (const review of [draft, markFinal(draft, twoSeans)]) {
      expect(rosterOf(review, twoSeans).map(({ name }) => name)).toEqual([
        'Seán Murphy #7',
        'Seán Murphy #12',
      ]);
      expect(reportOf(review, twoSeans)).toMatch(/#7 stands out.*\n\nSeán Murphy #12 needs/);
      expect(summariseSkills(review, twoSeans)[0]!.bottom).toBe('Seán Murphy #12 (1)');
    }
  });

  const figures =
    'This review covers 2 players and 3 skills.\n\nEach averages 3.02, as first written.';
  const written = {
    ...markFinal(draft, twoSeans),
    reportText: `${figures}\n\nSeán Murphy stands out, scoring 5 in catching and kicking.\n\nSeán Murphy needs support, scoring 1 in catching and kicking.`,
  };

  test('are told apart in a final review that was written without marks, and nothing else changes', () => {
    expect(reportOf(written, twoSeans)).toBe(
      written.reportText
        .replace('Murphy stands', 'Murphy #7 stands')
        .replace('Murphy needs', 'Murphy #12 needs'),
    );
  });

  test('deleting one wipes that name alone, and leaves the figures as they were written', () => {
    expect(withoutName(written, 'p0', twoSeans.slice(1)).reportText).toBe(
      written.reportText.replace('Seán Murphy stands', '(removed) stands'),
    );
  });
});

describe('the comparison with the last final review', () => {
  const spring = markFinal(
    aReview({
      id: 'spring',
      title: 'Spring',
      createdAt: '2026-03-01T10:00:00Z',
      scores: { p0: { Catching: 2, Fitness: 5 }, p2: { Kicking: 5 } },
    }),
    players.slice(0, 3),
  );
  const abandoned = aReview({
    id: 'april',
    createdAt: '2026-04-01T10:00:00Z',
    scores: { p0: { Catching: 5 } },
  });
  const summer = aReview({
    scores: { p0: { Catching: 5, Kicking: 4, Fitness: 4 }, p3: { Kicking: 1 } },
    confirmed: ['p1'],
  });
  const compared = (review: Review) => withComparison(review, [spring, abandoned, review]);
  const lastParagraph = (review: Review, squad = players) =>
    reportOf(review, squad).split('\n\n').at(-1);
  const paragraph =
    'Since Spring, for the 2 players scored in both reviews, catching rose by 1.5 and kicking by 0.5, while fitness fell by 0.5. Aoife Brannock improved most, by 1.0 on average.';

  test('passes over a newcomer, a player not yet scored and a draft in between', () => {
    expect(lastParagraph(compared(summer))).toBe(paragraph);
  });

  test('says so when nothing moved', () => {
    expect(lastParagraph(compared(aReview({ scores: { p2: { Kicking: 5 } } })))).toBe(
      "Since Spring, for the 1 player scored in both reviews, no skill rose or fell. No player's average rose.",
    );
  });

  test('is absent from an untouched draft, from one with no skill in common, and from a final written without it', () => {
    expect(reportOf(compared(aReview()), players)).toBe('No standout scores yet');
    for (const review of [
      aReview({ skills: ['Pace'], scores: { p0: { Pace: 5 } } }),
      markFinal(summer, players),
    ])
      expect(compared(review)).toBe(review);
  });

  test("outlasts the earlier review once final, and loses only a deleted player's name", () => {
    const final = markFinal(compared(summer), players);
    expect(lastParagraph(withComparison(final, [final]))).toBe(paragraph);
    const wiped = withoutName(final, 'p0', players.slice(1));
    expect(JSON.stringify(wiped)).not.toContain('Aoife');
    expect(wiped.reportText).toBe(final.reportText!.replace('Aoife Brannock', '(removed)'));
  });
});
