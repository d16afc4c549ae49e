import { useFromRecord } from '../../hooks';
import { isChanged, scoreOf } from '../../rules';
import { appStore } from '../../store';
import type { Tone } from '../../theme';
import { MIDPOINT, type Review } from '../../types';

export const useReview = <Selected>(
  reviewId: string,
  select: (review: Review) => Selected,
): Selected | undefined => useFromRecord('reviews', reviewId, select);

export const useIsChanged = (reviewId: string, playerId: string): boolean =>
  useReview(reviewId, (review) => isChanged(review, playerId)) ?? false;

export interface ScoreProps {
  reviewId: string;
  playerId: string;
  name: string;
  skill: string;
  isFinal: boolean;
}

export function useScore({
  reviewId,
  playerId,
  name,
  skill,
}: ScoreProps): [number, (score: number) => void] {
  const score = useReview(reviewId, (review) => scoreOf(review, playerId, skill)) ?? MIDPOINT;
  return [
    score,
    (next) =>
      appStore.setScore(
        reviewId,
        playerId,
        skill,
        next,
        `${skill} for ${name}, ${score} to ${next}`,
      ),
  ];
}

/** Above and below the midpoint differ by arrow as well as by colour. */
export const scoreLook = (score: number): { tone: Tone; arrow: string } =>
  score === MIDPOINT
    ? { tone: 'plain', arrow: '' }
    : score > MIDPOINT
      ? { tone: 'good', arrow: '▲' }
      : { tone: 'bad', arrow: '▼' };
