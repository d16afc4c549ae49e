import {
  autoFill,
  defaultSkills,
  emptyLineup,
  markFinal,
  movePlayer,
  throwIn,
  withComparison,
  withJerseysKept,
} from '../src/rules';
import { SCALE, type Lineup, type Player, type Review, type TeamDocument } from '../src/types';
import { idsOf, shuffled } from '../src/utils';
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

const times = <Item>(count: number, make: (at: number) => Item): Item[] =>
  Array.from({ length: count }, (_, at) => make(at));

/** Thirty named, with a captain, three up, fixed jerseys and five subs used. The rest are away. */
function playedLineup(players: Player[]): Lineup {
  const picked = autoFill(emptyLineup(), players.slice(0, 30));
  const { CB, RCF, FF, LCF } = picked.slots;
  const named: Lineup = {
    ...picked,
    captain: CB!,
    threeUp: [RCF!, FF!, LCF!],
    away: idsOf(players.slice(30)),
    panelSize: 30,
    jerseysFixed: true,
  };
  return (['RWB', 'MF1', 'MF2', 'CF', 'FF'] as const).reduce(
    (lineup, slot, at) => movePlayer(lineup, picked.subs[at]!, { kind: 'slot', slot }),
    throwIn(withJerseysKept(named, players, 'position')),
  );
}

/**
 * A team whose manager uses everything: every match played in full, sessions of 30 in two to four
 * sides, and reviews of up to 40 on twelve skills.
 */
export function seasons(name: string, size: typeof ONE_SEASON, random: () => number): TeamDocument {
  const teamId = randomId(random);
  const own = (): { id: string; teamId: string } => ({ id: randomId(random), teamId });
  const years = size.matches / ONE_SEASON.matches;
  const players = randomSquad(size.players, random).map((player, at) => ({
    ...player,
    ...own(),
    nameGa: `${player.nameEn} Ní Fhallúin`,
    joinedOn: daysFromNow(-366 * years),
    ...(at % 20 === 19 && { leftOn: daysFromNow(-1) }),
  }));
  // They are drawn as they were then, before anyone had left.
  const some = (count: number): Player[] =>
    shuffled(players, random)
      .slice(0, count)
      .map(({ leftOn: _, ...player }) => player);
  const reviews: Review[] = [];
  for (let at = 0; at < size.reviews; at++) {
    const scored = some(40);
    const row = (): Record<string, number> =>
      Object.fromEntries(TWELVE_SKILLS.map((skill) => [skill, pick(SCALE, random)]));
    const draft = aReview({
      ...own(),
      title: `Review ${at + 1}`,
      createdAt: `${daysFromNow(-120 * (size.reviews - at))}T12:00:00.000Z`,
      skills: TWELVE_SKILLS,
      skillKeys: { 'Free-taking': 'frees' },
      scores: Object.fromEntries(scored.map(({ id }) => [id, row()])),
      confirmed: idsOf(scored.slice(0, 3)),
    });
    reviews.push(markFinal(withComparison(draft, [...reviews, draft]), scored));
  }
  const seasonStarts = times(years - 1, (at) => daysFromNow(-360 * (years - 1 - at)));
  return {
    team: aTeam({ id: teamId, name, ...(years > 1 && { seasonStarts }) }),
    players,
    matches: times(size.matches, (at) =>
      aMatch({
        ...own(),
        opponent: `Kilmorna Rovers ${at}`,
        date: daysFromNow(-12 * (size.matches - at)),
        time: '11:30',
        ground: 'Páirc Naomh Bríd',
        note: 'Meet at the club at 10',
        ...playedLineup(some(33)),
      }),
    ),
    sessions: times(size.sessions, (at) => {
      const present = idsOf(some(30));
      const count = 2 + (at % 3);
      const sides = times(count, (side) => present.filter((_, place) => place % count === side));
      return aSession(sides, {
        ...own(),
        date: daysFromNow(-3 * (size.sessions - at)),
        standInKeepers: sides.slice(2).map((side) => side[0]!),
      });
    }),
    reviews,
  };
}
