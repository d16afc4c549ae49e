import type { Comparison, Review } from '../../types';
import { sumOf } from '../../utils';
import { reviewsBefore } from './progress';
import { hasScores, ownValue, scoreOf } from './scores';
import { skillKey, skillWithKey } from './skills';

/**
 * A draft with its changes since the last final review, over the players who have been scored in
 * both. A final review keeps the comparison that it was given.
 */
export function withComparison(review: Review, reviews: readonly Review[]): Review {
  const earlier = reviewsBefore(reviews, review.id).find(({ status }) => status === 'final');
  if (review.status === 'final' || !earlier) return review;

  const ids = Object.keys(earlier.scores).filter((id) => hasScores(review, id));
  const shared = review.skills.flatMap((skill) => {
    const was = skillWithKey(earlier, skillKey(review, skill));
    return was === undefined ? [] : [{ skill, was }];
  });
  if (ids.length === 0 || shared.length === 0) return review;

  const gain = (id: string, { skill, was }: (typeof shared)[number]): number =>
    scoreOf(review, id, skill) - scoreOf(earlier, id, was);
  const comparison = {
    title: earlier.title,
    bySkill: Object.fromEntries(
      shared.map((one) => [one.skill, sumOf(ids, (id) => gain(id, one))]),
    ),
    byPlayer: Object.fromEntries(ids.map((id) => [id, sumOf(shared, (one) => gain(id, one))])),
  };
  return { ...review, comparison };
}

const meanOver = (points: number | undefined, counted: object): number | null =>
  points === undefined ? null : points / Object.keys(counted).length;

/** The change in a skill's average, or null if it is not in both reviews. */
export const skillChange = ({ bySkill, byPlayer }: Comparison, skill: string): number | null =>
  meanOver(ownValue(bySkill, skill), byPlayer);

/** The change in a player's average, or null if she is not in both reviews. */
export const playerChange = ({ bySkill, byPlayer }: Comparison, playerId: string): number | null =>
  meanOver(ownValue(byPlayer, playerId), bySkill);
