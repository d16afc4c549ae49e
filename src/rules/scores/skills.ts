import type { Code, Review } from '../../types';
import { memoizeWeak, nameKey } from '../../utils';
import { ownValue } from './scores';

// prettier-ignore
const COMMON_SKILLS = [
  'Catching', 'Kicking', 'Hand-passing', 'Tackling', 'Fitness', 'Attitude', 'Teamwork',
];

export const defaultSkills = (code: Code): string[] =>
  code === 'football' ? [...COMMON_SKILLS] : [...COMMON_SKILLS, 'Striking', 'First touch'];

/** Two reviews score the same skill when its key is the same, whatever each calls it. */
export const skillKey = ({ skillKeys }: Pick<Review, 'skillKeys'>, skill: string): string =>
  ownValue(skillKeys, skill) ?? nameKey(skill);

const skillsByKey = memoizeWeak(
  (review: Review) => new Map(review.skills.map((skill) => [skillKey(review, skill), skill])),
);

/** What a review calls the skill with this key, if it has that skill. */
export const skillWithKey = (review: Review, key: string): string | undefined =>
  skillsByKey(review).get(key);

/** A skill in an edited list, with the name that it had before, or null if it is new. */
export interface SkillEdit {
  name: string;
  was: string | null;
}

/**
 * A name that another review uses is that review's skill. Failing that, a renamed skill is the one
 * that it was, and an added skill has no past.
 */
function keysAfter(
  review: Review,
  edits: readonly SkillEdit[],
  others: readonly Review[],
): string[] {
  const known = others.flatMap((other) =>
    other.skills.map((skill) => ({ name: nameKey(skill), key: skillKey(other, skill) })),
  );
  const held = edits.map(({ was }) => (was === null ? null : skillKey(review, was)));
  const taken = new Set(held);
  const unusedKey = (key: string): string =>
    taken.has(key) || known.some((skill) => skill.key === key) ? unusedKey(`${key}+`) : key;

  return edits.map(({ name, was }, at) => {
    const called = nameKey(name);
    if (was !== null && nameKey(was) === called) return held[at]!;
    const namesake = known.find((skill) => skill.name === called && !taken.has(skill.key));
    const key = namesake?.key ?? held[at] ?? unusedKey(called);
    taken.add(key);
    return key;
  });
}

/**
 * Sets the skills. Scores and progress follow a renamed skill, and scores go with a removed one.
 * `others` are the team's other reviews, newest first.
 */
export function withSkills(
  review: Review,
  edits: readonly SkillEdit[],
  others: readonly Review[],
): Review {
  const carried = (row: Record<string, number>): Record<string, number> =>
    Object.fromEntries(
      edits.flatMap(({ name, was }) => {
        const score = was === null ? undefined : ownValue(row, was);
        return score === undefined ? [] : [[name, score]];
      }),
    );
  const keys = keysAfter(review, edits, others)
    .map((key, at) => [edits[at]!.name, key] as const)
    .filter(([name, key]) => key !== nameKey(name));
  const edited: Review = {
    ...review,
    skills: edits.map(({ name }) => name),
    scores: Object.fromEntries(
      Object.entries(review.scores).map(([id, row]) => [id, carried(row)]),
    ),
    skillKeys: Object.fromEntries(keys),
  };
  if (keys.length === 0) delete edited.skillKeys;
  return edited;
}
