import { aReview } from '../../../tests/builders';
import type { Review } from '../../types';
import { progressIn, scoreOf, withSkills, type SkillEdit } from '..';

const spring = aReview({
  id: 'spring',
  skills: ['Catching', 'Pace'],
  scores: { p0: { Catching: 1, Pace: 2 } },
});

/** How a 5 in every skill of the edited list compares with the earlier reviews. */
function changes(draft: Review, edits: SkillEdit[], earlier = [spring]) {
  const scores = { p0: Object.fromEntries(edits.map(({ name }) => [name, 5])) };
  const edited = { ...withSkills(draft, edits, earlier), scores };
  return progressIn(edited, [edited, ...earlier], 'p0').map(({ change }) => change);
}

test('scores follow renamed skills, even two that swap names, and go with removed ones', () => {
  const review = aReview({ scores: { p0: { Catching: 5, Kicking: 1, Fitness: 4 } } });
  const edits = [
    { name: 'Kicking', was: 'Catching' },
    { name: 'Catching', was: 'Kicking' },
    { name: 'Fitness', was: null },
    { name: 'toString', was: null },
  ];
  const edited = withSkills(review, edits, []);
  expect(edited.skills.map((skill) => scoreOf(edited, 'p0', skill))).toEqual([5, 1, 3, 3]);
});

test('a renamed skill keeps its progress, and one added under its old name has none', () => {
  expect(
    changes(aReview(), [
      { name: 'Fielding', was: 'Catching' },
      { name: 'Catching', was: null },
    ]),
  ).toEqual([4, null]);
});

test('two skills that swap names each keep their own progress', () => {
  expect(
    changes({ ...spring }, [
      { name: 'Pace', was: 'Catching' },
      { name: 'Catching', was: 'Pace' },
    ]),
  ).toEqual([4, 3]);
});

test('a skill that is added or renamed to match an earlier one takes up its progress', () => {
  expect(changes(aReview(), [{ name: 'pace', was: null }])).toEqual([3]);
  expect(changes(aReview(), [{ name: 'Pace', was: 'Fitness' }])).toEqual([3]);
});

test('a skill that was renamed, dropped for a review and brought back has its progress', () => {
  const renamed = withSkills(spring, [{ name: 'Fielding', was: 'Catching' }], []);
  const without = aReview({ skills: ['Pace'], scores: { p0: { Pace: 4 } } });
  expect(changes(without, [{ name: 'Fielding', was: null }], [without, renamed])).toEqual([4]);
});

test('a skill renamed and renamed back stores nothing more', () => {
  const renamed = withSkills(aReview(), [{ name: 'Fielding', was: 'Catching' }], []);
  expect(withSkills(renamed, [{ name: 'Catching', was: 'Fielding' }], [])).toStrictEqual(
    aReview({ skills: ['Catching'] }),
  );
});
