import { MIDPOINT, type Player, type Review } from '../../types';
import { counted, listed, upperFirst } from '../../utils';
import { hasScores, isChanged, REMOVED, rosterOf, scoreOf, squadAverages } from './scores';

const NO_STANDOUTS = 'No standout scores yet';

export interface Extreme {
  score: number;
  names: string[];
}

export interface SkillSummary {
  skill: string;
  average: number;
  /** Null where nobody is above the midpoint, or for `bottom` below it. */
  top: Extreme | null;
  bottom: Extreme | null;
}

export function summariseSkills(review: Review, players: readonly Player[]): SkillSummary[] {
  const roster = rosterOf(review, players);
  const averages = squadAverages(review, players);
  return review.skills.map((skill, at) => {
    const scores = roster.map(({ id }) => scoreOf(review, id, skill));
    const extreme = (score: number): Extreme | null =>
      score === MIDPOINT
        ? null
        : {
            score,
            names: roster.filter((_, row) => scores[row] === score).map(({ name }) => name),
          };
    return {
      skill,
      average: averages[at]!,
      top: extreme(Math.max(MIDPOINT, ...scores)),
      bottom: extreme(Math.min(MIDPOINT, ...scores)),
    };
  });
}

/** Averages to one place, or to two where one would make different averages look the same. */
export function averageWriter(averages: readonly number[]): (average: number) => string {
  const blurred = new Set(averages.map((one) => one.toFixed(1))).size < new Set(averages).size;
  return (average) => average.toFixed(blurred ? 2 : 1);
}

/** "Kicking" becomes "kicking" within a sentence, and "GPS work" stays as it is. */
const inSentence = (skill: string): string =>
  skill === upperFirst(skill.toLowerCase()) ? skill.toLowerCase() : skill;

function skillsParagraph(review: Review, averages: number[], owner: string): string {
  const write = averageWriter(averages);
  const [high, low] = [Math.max(...averages), Math.min(...averages)];
  if (averages.length === 1) {
    return `${owner} average for ${inSentence(review.skills[0]!)} is ${write(high)} out of 5.`;
  }
  if (high === low) return `No skill is ahead of another: each averages ${write(high)} out of 5.`;
  const clause = (average: number): string => {
    const skills = review.skills.filter((_, at) => averages[at] === average).map(inSentence);
    return skills.length === 1
      ? `skill is ${skills[0]}, with an average of ${write(average)}`
      : `skills are ${listed(skills)}, each with an average of ${write(average)}`;
  };
  return `${owner} strongest ${clause(high)} out of 5. The weakest ${clause(low)}.`;
}

/** The written review of the scores as they stand. */
export function writeReport(review: Review, players: readonly Player[]): string {
  const roster = rosterOf(review, players);
  if (!roster.some(({ id }) => isChanged(review, id))) return NO_STANDOUTS;

  const withTwoOrMore = (score: number, one: string, many: string, none: string): string => {
    const found = roster
      .map(({ id, name }) => ({
        name,
        skills: review.skills.filter((skill) => scoreOf(review, id, skill) === score),
      }))
      .filter(({ skills }) => skills.length >= 2);
    const [only] = found;
    if (!only) return none;
    return found.length === 1
      ? `${only.name} ${one}, scoring ${score} in ${listed(only.skills.map(inSentence))}.`
      : `${listed(found.map(({ name }) => name))} ${many}, each scoring ${score} in two or more skills.`;
  };

  const owner = roster.length === 1 ? "The player's" : "The squad's";
  const paragraphs = [
    `This review covers ${counted(roster.length, 'player')} and ${counted(review.skills.length, 'skill')}.`,
    skillsParagraph(review, squadAverages(review, players), owner),
  ];
  if (review.skills.length > 1) {
    paragraphs.push(
      withTwoOrMore(5, 'stands out', 'stand out', 'Nobody scored 5 in two or more skills.'),
      withTwoOrMore(1, 'needs support', 'need support', 'Nobody scored 1 in two or more skills.'),
    );
  }
  return paragraphs.join('\n\n');
}

export const reportOf = (review: Review, players: readonly Player[]): string =>
  (review.status === 'final' ? review.reportText : null) ?? writeReport(review, players);

/** Writes down every score, name and word, so that the review no longer follows the squad. */
export function markFinal(review: Review, players: readonly Player[]): Review {
  const roster = rosterOf(review, players);
  const row = (id: string): Record<string, number> =>
    Object.fromEntries(review.skills.map((skill) => [skill, scoreOf(review, id, skill)]));
  return {
    ...review,
    status: 'final',
    scores: Object.fromEntries(roster.map(({ id }) => [id, row(id)])),
    reportText: writeReport(review, players),
    finalNames: Object.fromEntries(
      roster.filter(({ name }) => name !== REMOVED).map(({ id, name }) => [id, name]),
    ),
  };
}

/** Keeps a deleted player's scores and wipes their name. `remaining` is the squad without them. */
export function withoutName(
  review: Review,
  playerId: string,
  remaining: readonly Player[],
): Review {
  if (!hasScores(review, playerId)) return review;
  if (review.status === 'final') return markFinal(review, remaining);
  return review.reportText === null ? review : { ...review, reportText: null };
}
