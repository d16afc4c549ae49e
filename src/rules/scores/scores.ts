import { MIDPOINT, type Review } from '../../types';
import { toggled } from '../../utils';

/** A skill may be called "constructor", which every object inherits. */
export const ownValue = <Value>(
  record: Record<string, Value> | undefined,
  key: string,
): Value | undefined => (record && Object.hasOwn(record, key) ? record[key] : undefined);

export const scoreOf = (review: Review, playerId: string, skill: string): number =>
  ownValue(ownValue(review.scores, playerId), skill) ?? MIDPOINT;

export const isChanged = (review: Review, playerId: string): boolean =>
  Object.values(ownValue(review.scores, playerId) ?? {}).some((score) => score !== MIDPOINT);

export const isConfirmed = (review: Review, playerId: string): boolean =>
  review.confirmed?.includes(playerId) ?? false;

/** The manager changed one of her scores, or said that her 3s are meant. */
export const isJudged = (review: Review, playerId: string): boolean =>
  isChanged(review, playerId) || isConfirmed(review, playerId);

/** In a final review a 3 is a real score. In a draft it may only be where she started. */
export const hasScores = (review: Review, playerId: string): boolean =>
  review.status === 'final' ? Object.hasOwn(review.scores, playerId) : isJudged(review, playerId);

export const isSkillScored = (review: Review, skill: string): boolean =>
  Object.keys(review.scores).some((id) => scoreOf(review, id, skill) !== MIDPOINT);

export const withScore = (
  review: Review,
  playerId: string,
  skill: string,
  score: number,
): Review => ({
  ...review,
  scores: {
    ...review.scores,
    [playerId]: { ...ownValue(review.scores, playerId), [skill]: score },
  },
});

/** A row of scores, even an empty one, keeps a player in a draft whenever she joined or left. */
export const withRows = (review: Review, playerIds: readonly string[]): Review => ({
  ...review,
  scores: { ...Object.fromEntries(playerIds.map((id) => [id, {}])), ...review.scores },
});

export function withConfirmationToggled(review: Review, playerId: string): Review {
  const { confirmed: before = [], ...rest } = withRows(review, [playerId]);
  const confirmed = toggled(before, playerId);
  return confirmed.length > 0 ? { ...rest, confirmed } : rest;
}
