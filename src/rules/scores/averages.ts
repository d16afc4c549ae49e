import { MIDPOINT, type Player, type Review } from '../../types';
import { counted, sumOf } from '../../utils';
import { idsInReview, rosterOf } from './roster';
import { isConfirmed, scoreOf } from './scores';

/**
 * The one rounding of averages and changes: a half goes away from zero. A float holds 3.025 as a
 * shade less, so that shade is taken off first.
 */
export function roundedTo(places: number, value: number): number {
  const scaled = Math.round(Number((Math.abs(value) * 10 ** places).toFixed(6)));
  return scaled === 0 ? 0 : (Math.sign(value) * scaled) / 10 ** places;
}

/** Writes to one place, or to two where one would make different figures look the same. */
export function averageWriter(averages: readonly number[]): (average: number) => string {
  const atOnePlace = new Set(averages.map((one) => roundedTo(1, one)));
  const places = atOnePlace.size < new Set(averages).size ? 2 : 1;
  return (average) => roundedTo(places, average).toFixed(places);
}

/** The squad's mean score in each skill, in the review's order. */
export function squadAverages(review: Review, players: readonly Player[]): number[] {
  const ids = idsInReview(review, players);
  return review.skills.map((skill) =>
    ids.length === 0 ? MIDPOINT : sumOf(ids, (id) => scoreOf(review, id, skill)) / ids.length,
  );
}

export const playerAverage = (review: Review, playerId: string): number =>
  sumOf(review.skills, (skill) => scoreOf(review, playerId, skill)) / review.skills.length;

export interface SkillSummary {
  skill: string;
  average: number;
  /** Who has the highest score, and what it is. Empty where there is nobody to pick out. */
  top: string;
  bottom: string;
}

export function summariseSkills(review: Review, players: readonly Player[]): SkillSummary[] {
  const roster = rosterOf(review, players);
  const averages = squadAverages(review, players);
  return review.skills.map((skill, at) => {
    const scores = roster.map(({ id }) => scoreOf(review, id, skill));
    const [high, low] = [Math.max(...scores), Math.min(...scores)];
    const whoScored = (score: number): string => {
      const found = roster.filter((_, row) => scores[row] === score);
      // An untouched 3 is no judgement, so it is counted and nobody is named for it.
      return score === MIDPOINT && found.some(({ id }) => !isConfirmed(review, id))
        ? `${counted(found.length, 'player')} on ${MIDPOINT}`
        : `${found.map(({ name }) => name).join(', ')} (${score})`;
    };
    return {
      skill,
      average: averages[at]!,
      top: high > Math.min(low, MIDPOINT) ? whoScored(high) : '',
      bottom: low < Math.max(high, MIDPOINT) ? whoScored(low) : '',
    };
  });
}
