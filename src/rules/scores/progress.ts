import type { Player, Review } from '../../types';
import { memoizeWeak } from '../../utils';
import { byName, hasLeft } from '../squad/squad';
import { playerAverage, roundedTo } from './averages';
import { hasScores, scoreOf } from './scores';
import { skillKey, skillWithKey } from './skills';

export const newestFirst = memoizeWeak((reviews: readonly Review[]): Review[] =>
  reviews
    .map((review) => ({ review, time: Date.parse(review.createdAt) }))
    .reverse()
    .sort((one, other) => other.time - one.time)
    .map(({ review }) => review),
);

/** The reviews that were started before this one, newest first. */
export function reviewsBefore(reviews: readonly Review[], reviewId: string): Review[] {
  const ordered = newestFirst(reviews);
  return ordered.slice(ordered.findIndex(({ id }) => id === reviewId) + 1);
}

/** The reviews that have scored a player, newest first. */
export const reviewsOfPlayer = (reviews: readonly Review[], playerId: string): Review[] =>
  newestFirst(reviews).filter((review) => hasScores(review, playerId));

function scoreByKey(review: Review, playerId: string, key: string): number | null {
  const skill = skillWithKey(review, key);
  return skill !== undefined && hasScores(review, playerId)
    ? scoreOf(review, playerId, skill)
    : null;
}

/** A player's latest real score for a skill in these reviews, which are newest first. */
export function lastScore(
  reviews: readonly Review[],
  playerId: string,
  key: string,
): number | null {
  const review = reviews.find((one) => scoreByKey(one, playerId, key) !== null);
  return review ? scoreByKey(review, playerId, key) : null;
}

export interface SkillProgress {
  skill: string;
  score: number;
  /** Since she was last scored in this skill, or null if this is the first time. */
  change: number | null;
  /** Her score in each of her reviews, oldest first. Null where a review lacks the skill. */
  line: (number | null)[];
}

/** A player's skills in one of her reviews. `hers` is what `reviewsOfPlayer` gives. */
export function progressIn(
  review: Review,
  hers: readonly Review[],
  playerId: string,
): SkillProgress[] {
  const earlier = hers.slice(hers.indexOf(review) + 1);
  return review.skills.map((skill) => {
    const key = skillKey(review, skill);
    const score = scoreOf(review, playerId, skill);
    const before = lastScore(earlier, playerId, key);
    const line = hers.map((one) => scoreByKey(one, playerId, key)).reverse();
    return { skill, score, change: before === null ? null : score - before, line };
  });
}

export interface StarOffer {
  player: Player;
  /** Her latest review. */
  review: Review;
  /** The mean of her scores in it, to the nearest star. */
  rating: number;
}

/** The stars that a player's latest scores point to, if they are not the stars that she has. */
export function starOffer(reviews: readonly Review[], player: Player): StarOffer | null {
  const [review] = reviewsOfPlayer(reviews, player.id);
  if (!review || hasLeft(player)) return null;
  const rating = roundedTo(0, playerAverage(review, player.id));
  return rating === player.rating ? null : { player, review, rating };
}

/** The offers that come from one review, by name. It makes none for anyone scored since. */
export const starOffersFrom = (
  reviewId: string,
  reviews: readonly Review[],
  players: readonly Player[],
): StarOffer[] =>
  [...players]
    .sort(byName)
    .flatMap((player) => starOffer(reviews, player) ?? [])
    .filter(({ review }) => review.id === reviewId);
