import { MIDPOINT, type Code, type Player, type Review } from '../../types';
import { byId, compareText, memoizeWeak, sumOf } from '../../utils';

export const REMOVED = '(removed)';

// prettier-ignore
const COMMON_SKILLS = [
  'Catching', 'Kicking', 'Hand-passing', 'Tackling', 'Fitness', 'Attitude', 'Teamwork',
];

export const defaultSkills = (code: Code): string[] =>
  code === 'football' ? [...COMMON_SKILLS] : [...COMMON_SKILLS, 'Striking', 'First touch'];

/** A skill may be called "constructor", which every object inherits. */
const own = <Value>(record: Record<string, Value> | undefined, key: string): Value | undefined =>
  record && Object.hasOwn(record, key) ? record[key] : undefined;

export const scoreOf = (review: Review, playerId: string, skill: string): number =>
  own(own(review.scores, playerId), skill) ?? MIDPOINT;

export const hasScores = (review: Review, playerId: string): boolean =>
  Object.hasOwn(review.scores, playerId);

export const isChanged = (review: Review, playerId: string): boolean =>
  review.skills.some((skill) => scoreOf(review, playerId, skill) !== MIDPOINT);

export const isScored = (review: Review, skill: string): boolean =>
  Object.keys(review.scores).some((id) => scoreOf(review, id, skill) !== MIDPOINT);

export const withScore = (
  review: Review,
  playerId: string,
  skill: string,
  score: number,
): Review => ({
  ...review,
  scores: { ...review.scores, [playerId]: { ...own(review.scores, playerId), [skill]: score } },
});

/** A skill in an edited list, with the name that it had before, or null if it is new. */
export interface SkillEdit {
  name: string;
  was: string | null;
}

/** Sets the skills. Scores follow a renamed skill and go with a removed one. */
export function withSkills(review: Review, edits: readonly SkillEdit[]): Review {
  const carried = (row: Record<string, number>): Record<string, number> =>
    Object.fromEntries(
      edits.flatMap(({ name, was }) => {
        const score = was === null ? undefined : own(row, was);
        return score === undefined ? [] : [[name, score]];
      }),
    );
  return {
    ...review,
    skills: edits.map(({ name }) => name),
    scores: Object.fromEntries(
      Object.entries(review.scores).map(([id, row]) => [id, carried(row)]),
    ),
  };
}

export interface Reviewed {
  id: string;
  name: string;
}

/** A draft takes in the whole squad. A final review holds only those it has scores for. */
const idsIn = (review: Review, players: readonly Player[]): string[] => [
  ...new Set([
    ...(review.status === 'draft' ? players.map(({ id }) => id) : []),
    ...Object.keys(review.scores),
  ]),
];

/** Who is in a review, by name, with deleted players last. */
export function rosterOf(review: Review, players: readonly Player[]): Reviewed[] {
  const squad = byId(players);
  const ids = idsIn(review, players);
  const named = ids.flatMap((id) => {
    const player = squad.get(id);
    return player ? [{ id, name: own(review.finalNames, id) ?? player.nameEn }] : [];
  });
  return [
    ...named.sort((one, other) => compareText(one.name, other.name)),
    ...ids.filter((id) => !squad.has(id)).map((id) => ({ id, name: REMOVED })),
  ];
}

const pointsAboveMidpoint = memoizeWeak((review: Review): number[] => {
  const scored = Object.keys(review.scores);
  return review.skills.map((skill) => sumOf(scored, (id) => scoreOf(review, id, skill) - MIDPOINT));
});

/** The squad's mean score in each skill, in the review's order. */
export function squadAverages(review: Review, players: readonly Player[]): number[] {
  const size = Math.max(1, idsIn(review, players).length);
  return pointsAboveMidpoint(review).map((points) => (points + MIDPOINT * size) / size);
}

export const playerAverage = (review: Review, playerId: string): number =>
  sumOf(review.skills, (skill) => scoreOf(review, playerId, skill)) / review.skills.length;
