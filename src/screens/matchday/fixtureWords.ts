import { namedOnlyIn, nameOf, sizeOf, type NamedTeam } from '../../rules';
import { FULL_SIDE, type Fixture, type Match, type Player } from '../../types';
import { counted, dotted, listed, spellDay, upperFirst } from '../../utils';

export const fixtureTitle = ({ opponent }: Fixture): string => `v ${opponent}`;

/** "Sun 14 Jun 2026 · 10:30". */
export const fixtureWhen = ({ date, time }: Fixture): string => dotted(spellDay(date), time);

/** "Away · Páirc Mhuire". */
export const fixtureWhere = ({ venue, ground }: Fixture): string =>
  dotted(upperFirst(venue), ground);

/** "League · 11 a side". Fifteen goes without saying. */
export const fixtureGrade = (match: Match): string =>
  dotted(match.competition, sizeOf(match) < FULL_SIDE && `${sizeOf(match)} a side`);

export const fixtureDetail = (fixture: Fixture): string =>
  dotted(fixtureWhen(fixture), fixture.competition, upperFirst(fixture.venue));

export const anotherGameWords = (date: string, today: string): string =>
  date === today ? 'Another game today' : 'Another game that day';

/** What a new date does to a match's team, or null if it changes nobody. */
export function teamChangeWords(was: Match, moved: Match, squad: readonly Player[]): string | null {
  const names = (verb: string, players: Player[]): string[] =>
    players.length > 0 ? [`${verb}: ${listed(players.map((one) => nameOf(one, squad)))}.`] : [];
  const changes = [
    ...names('Coming off the team', namedOnlyIn(was, moved, squad)),
    ...names('Back on the team', namedOnlyIn(moved, was, squad)),
  ];
  return changes.join(' ') || null;
}

/** "2 positions are empty.", or nothing for a full team. */
export function gapWords({ starters }: NamedTeam): string | undefined {
  const empty = starters.filter(({ player }) => !player).length;
  return empty > 0 ? `${counted(empty, 'position is', 'positions are')} empty.` : undefined;
}
