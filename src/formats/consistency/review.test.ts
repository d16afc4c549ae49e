import { aReview } from '../../../tests/builders';
import type { Review } from '../../types';
import { reviewFault } from './review';

const scores = { p0: { Catching: 4 } };
const comparison = { title: 'Spring', bySkill: { Catching: 1 }, byPlayer: { p0: 1 } };

test.each<[Partial<Review>, string | null]>([
  [{ comparison, confirmed: ['p0'], skillKeys: { Kicking: 'shooting' } }, null],
  [{ scores: { p0: { Pace: 4 } } }, 'scores a skill that it does not list'],
  [{ skillKeys: { Pace: 'speed' } }, 'compares a skill that it does not list'],
  [
    { comparison: { ...comparison, bySkill: { Pace: 1 } } },
    'compares a skill that it does not list',
  ],
  [{ comparison: { ...comparison, byPlayer: { p1: 1 } } }, 'names a player whom it does not score'],
  [{ confirmed: ['p1'] }, 'names a player whom it does not score'],
])('a review with %j has the fault: %s', (details, fault) => {
  expect(reviewFault(aReview({ scores, ...details }))).toBe(fault);
});
