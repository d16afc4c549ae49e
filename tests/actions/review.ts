import { defaultSkills } from '../../src/rules';
import { SCALE } from '../../src/types';
import { pick } from '../builders';
import type { Choices } from './action';

export const reviewChoices: Choices = ({ appStore, open }, random) => {
  const player = pick(open().players, random);
  const review = pick(open().reviews, random);
  if (!review || !player) return [appStore.createReview];
  const skill = pick(review.skills, random);
  const skills = [
    { name: pick(['constructor', 'Fielding'], random), was: skill },
    { name: pick(defaultSkills('hurling'), random), was: null },
  ];
  return [
    appStore.createReview,
    () => appStore.setScore(review.id, player.id, skill, pick(SCALE, random), 'score'),
    () => appStore.toggleConfirmed(review.id, player.id, 'confirm'),
    () => appStore.addToReview(review.id, [player.id]),
    () => appStore.editReview(review.id, 'Renamed', skills),
    () => (random() < 0.7 ? appStore.markFinal(review.id) : appStore.deleteReview(review.id)),
  ];
};
