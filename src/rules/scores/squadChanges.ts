import type { Player, Review } from '../../types';
import { revised } from '../../utils';
import { withoutName } from './finalReview';

/** The reviews with a deleted player's name wiped. `remaining` is the squad without her. */
export const reviewsAfterDelete = (
  reviews: Review[],
  playerId: string,
  remaining: readonly Player[],
): Review[] => revised(reviews, (review) => withoutName(review, playerId, remaining));
