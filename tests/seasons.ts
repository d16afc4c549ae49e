import { autoFill, defaultSkills, emptyLineup, markFinal } from '../src/rules';
import { SCALE, type Player, type TeamDocument } from '../src/types';
import { shuffled } from '../src/utils';
import { aMatch, aReview, aTeam, daysFromNow, pick, randomId, randomSquad } from './builders';
import { aSession } from './sessionBuilders';

export const ONE_SEASON = { players: 35, matches: 30, sessions: 100, reviews: 3 };
export const TEN_SEASONS = { players: 100, matches: 300, sessions: 1000, reviews: 30 };

export const TWELVE_SKILLS = [
  ...defaultSkills('hurling'),
  'Blocking',
  'Free-taking',
  'Positioning',
];

/** A team with a history: sessions of up to 30, and reviews of up to 40 on twelve skills. */
export function seasons(name: string, size: typeof ONE_SEASON, random: () => number): TeamDocument {
  const teamId = randomId(random);
  const own = (): { id: string; teamId: string } => ({ id: randomId(random), teamId });
  const players = randomSquad(size.players, random).map((player) => ({
    ...player,
    ...own(),
    nameGa: `${player.nameEn} Ní Fhallúin`,
  }));
  const some = (count: number): Player[] => shuffled(players, random).slice(0, count);
  const times = <Item>(count: number, make: (at: number) => Item): Item[] =>
    Array.from({ length: count }, (_, at) => make(at));
  return {
    team: aTeam({ id: teamId, name }),
    players,
    matches: times(size.matches, (at) =>
      aMatch({
        ...own(),
        opponent: `Kilmorna Rovers ${at}`,
        date: daysFromNow(-12 * (size.matches - at)),
        ...autoFill(emptyLineup(), some(30)),
      }),
    ),
    sessions: times(size.sessions, (at) => {
      const present = some(30).map(({ id }) => id);
      const half = present.length >> 1;
      return aSession([present.slice(0, half), present.slice(half)], {
        ...own(),
        date: daysFromNow(-3 * (size.sessions - at)),
      });
    }),
    reviews: times(size.reviews, (at) => {
      const scored = some(40);
      const row = (): Record<string, number> =>
        Object.fromEntries(TWELVE_SKILLS.map((skill) => [skill, pick(SCALE, random)]));
      const scores = Object.fromEntries(scored.map(({ id }) => [id, row()]));
      const createdAt = `${daysFromNow(-120 * (size.reviews - at))}T12:00:00.000Z`;
      return markFinal(
        aReview({ ...own(), title: `Review ${at + 1}`, createdAt, skills: TWELVE_SKILLS, scores }),
        scored,
      );
    }),
  };
}
