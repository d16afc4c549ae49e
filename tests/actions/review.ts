import { SCALE } from '../../src/types';
import { pick } from '../builders';
import type { Choices } from './action';

export const reviewChoices: Choices = ({ appStore, open }, random) => {
  const player = pick(open().players, random);
  const review = pick(open().reviews, random);
  if (!review) return [appStore.createReview];
  const skills = [
    { name: 'constructor', was: review.skills[0]! },
    { name: 'Pace', was: null },
  ];
  return [
    appStore.createReview,
    () =>
      player &&
      appStore.setScore(
        review.id,
        player.id,
        pick(review.skills, random),
        pick(SCALE, random),
        'score',
      ),
    () => appStore.editReview(review.id, 'Renamed', skills),
    () => (random() < 0.7 ? appStore.markFinal(review.id) : appStore.deleteReview(review.id)),
  ];
};
