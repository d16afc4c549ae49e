import type { Player, Review } from '../../types';
import { nameKey } from '../../utils';
import { hasScores, isScored, playerAverage, scoreOf, squadAverages } from './scores';

export interface SkillProgress {
  skill: string;
  score: number;
  squadAverage: number;
  /** Since the player's review before, or null if that one did not score this skill. */
  change: number | null;
}

export const newestFirst = (reviews: readonly Review[]): Review[] =>
  [...reviews]
    .reverse()
    .sort((one, other) => Date.parse(other.createdAt) - Date.parse(one.createdAt));

/** The reviews that say something about a player, newest first. An untouched draft does not. */
export const reviewsOfPlayer = (reviews: readonly Review[], playerId: string): Review[] =>
  newestFirst(reviews).filter((review) =>
    review.status === 'final'
      ? hasScores(review, playerId)
      : review.skills.some((skill) => isScored(review, skill)),
  );

export function progressIn(
  review: Review,
  before: Review | undefined,
  playerId: string,
  players: readonly Player[],
): SkillProgress[] {
  const averages = squadAverages(review, players);
  return review.skills.map((skill, at) => {
    const score = scoreOf(review, playerId, skill);
    const earlier = before?.skills.find((name) => nameKey(name) === nameKey(skill));
    const change = before && earlier ? score - scoreOf(before, playerId, earlier) : null;
    return { skill, score, squadAverage: averages[at]!, change };
  });
}

/** The star rating that a review's scores point to: their mean, to the nearest star. */
export const ratingFrom = (review: Review, playerId: string): number =>
  Math.round(playerAverage(review, playerId));
