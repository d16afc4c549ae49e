import { useShallow } from 'zustand/react/shallow';
import { useFromRecord, usePlayers, useTeam } from '../../hooks';
import {
  idsInReview,
  isChanged,
  isConfirmed,
  namedRoster,
  scoreOf,
  type Reviewed,
} from '../../rules';
import { appStore } from '../../store';
import type { Tone } from '../../theme';
import { MIDPOINT, type Review } from '../../types';
import { byId } from '../../utils';

export const useReview = <Selected>(
  reviewId: string,
  select: (review: Review) => Selected,
): Selected | undefined => useFromRecord('reviews', reviewId, select);

/** Who is in a review. It stays the same list from one score to the next. */
export function useRoster(reviewId: string): Reviewed[] {
  const players = usePlayers();
  const finalNames = useReview(reviewId, (review) => review.finalNames);
  const ids = useTeam(
    useShallow(({ reviews }) => {
      const review = byId(reviews).get(reviewId);
      return review ? idsInReview(review, players) : [];
    }),
  );
  return namedRoster(ids, players, finalNames);
}

/** What every way of scoring is given. */
export interface ScoringProps {
  reviewId: string;
  roster: Reviewed[];
  skills: string[];
  isFinal: boolean;
}

export interface PlayerProps {
  reviewId: string;
  player: Reviewed;
  isFinal: boolean;
}

export interface ScoreProps extends PlayerProps {
  skill: string;
}

export const isLocked = (player: Reviewed, isFinal: boolean): boolean =>
  isFinal || player.isRemoved;

export const useStanding = (
  reviewId: string,
  playerId: string,
): 'changed' | 'confirmed' | 'untouched' | undefined =>
  useReview(reviewId, (review) => {
    if (isChanged(review, playerId)) return 'changed';
    return isConfirmed(review, playerId) ? 'confirmed' : 'untouched';
  });

export const toggleConfirmed = (
  reviewId: string,
  { id, name }: Reviewed,
  isConfirming: boolean,
): void =>
  appStore.toggleConfirmed(
    reviewId,
    id,
    `${name} marked as ${isConfirming ? 'scored' : 'not scored'}`,
  );

export function useScore(
  reviewId: string,
  { id, name }: Reviewed,
  skill: string,
): [number, (score: number) => void] {
  const score = useReview(reviewId, (review) => scoreOf(review, id, skill)) ?? MIDPOINT;
  return [
    score,
    (next) =>
      appStore.setScore(reviewId, id, skill, next, `${skill} for ${name}, ${score} to ${next}`),
  ];
}

/** Above and below the midpoint differ by arrow as well as by colour. */
export const scoreLook = (score: number): { tone: Tone; arrow: string } =>
  score === MIDPOINT
    ? { tone: 'plain', arrow: '' }
    : score > MIDPOINT
      ? { tone: 'good', arrow: '▲' }
      : { tone: 'bad', arrow: '▼' };
