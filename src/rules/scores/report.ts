import type { Comparison, Player, Review } from '../../types';
import { counted, listed } from '../../utils';
import { averageWriter, squadAverages } from './averages';
import { playerChange, skillChange } from './comparison';
import { rosterOf, type Reviewed } from './roster';
import { isChanged, scoreOf } from './scores';
import { defaultSkills } from './skills';

const NO_STANDOUTS = 'No standout scores yet';

/** "Kicking" becomes "kicking". A manager's own skill may be "Irish", so it stays as typed. */
const inSentence = (skill: string): string =>
  defaultSkills('hurling').includes(skill) ? skill.toLowerCase() : skill;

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

function twoOrMoreParagraph(
  review: Review,
  roster: Reviewed[],
  score: number,
  [one, many]: [string, string],
): string {
  const found = roster
    .map(({ id, name }) => ({
      name,
      skills: review.skills.filter((skill) => scoreOf(review, id, skill) === score),
    }))
    .filter(({ skills }) => skills.length >= 2);
  const [only] = found;
  if (!only) return `Nobody scored ${score} in two or more skills.`;
  return found.length === 1
    ? `${only.name} ${one}, scoring ${score} in ${listed(only.skills.map(inSentence))}.`
    : `${listed(found.map(({ name }) => name))} ${many}, each scoring ${score} in two or more skills.`;
}

/** "catching rose by 0.7 and kicking by 0.3, while fitness fell by 0.3". */
function risesAndFalls(skills: readonly string[], comparison: Comparison): string {
  const changes = skills.map((skill) => ({ skill, by: skillChange(comparison, skill) ?? 0 }));
  const write = averageWriter([0, ...changes.map(({ by }) => Math.abs(by))]);
  const clause = (sign: number, verb: string): string =>
    listed(
      changes
        .filter(({ by }) => Math.sign(by) === sign)
        .sort((one, other) => sign * (other.by - one.by))
        .map(
          ({ skill, by }, at) =>
            `${inSentence(skill)} ${at === 0 ? `${verb} ` : ''}by ${write(sign * by)}`,
        ),
    );
  return (
    [clause(1, 'rose'), clause(-1, 'fell')].filter(Boolean).join(', while ') ||
    'no skill rose or fell'
  );
}

function mostImproved(roster: Reviewed[], comparison: Comparison): string {
  const gains = roster.map(({ id }) => playerChange(comparison, id) ?? 0);
  const best = Math.max(0, ...gains);
  if (best === 0) return "No player's average rose.";
  const names = roster.filter((_, at) => gains[at] === best).map(({ name }) => name);
  return `${listed(names)} improved most, by ${averageWriter([0, best])(best)} on average.`;
}

function comparisonParagraph(review: Review, roster: Reviewed[], comparison: Comparison): string {
  const both = counted(Object.keys(comparison.byPlayer).length, 'player');
  const skills = risesAndFalls(review.skills, comparison);
  return `Since ${comparison.title}, for the ${both} scored in both reviews, ${skills}. ${mostImproved(roster, comparison)}`;
}

/** The written review, in paragraphs: those that name nobody, and then those that may. */
export function reportParagraphs(
  review: Review,
  players: readonly Player[],
): { ofSquad: string[]; ofPlayers: string[] } {
  const { skills, comparison } = review;
  const roster = rosterOf(review, players);
  const changes = comparison ? [comparisonParagraph(review, roster, comparison)] : [];
  if (!roster.some(({ id }) => isChanged(review, id)))
    return { ofSquad: [NO_STANDOUTS], ofPlayers: changes };

  const owner = roster.length === 1 ? "The player's" : "The squad's";
  const standouts =
    skills.length > 1
      ? [
          twoOrMoreParagraph(review, roster, 5, ['stands out', 'stand out']),
          twoOrMoreParagraph(review, roster, 1, ['needs support', 'need support']),
        ]
      : [];
  return {
    ofSquad: [
      `This review covers ${counted(roster.length, 'player')} and ${counted(skills.length, 'skill')}.`,
      skillsParagraph(review, squadAverages(review, players), owner),
    ],
    ofPlayers: [...standouts, ...changes],
  };
}
