import {
  nextGameLineup,
  openingLineup,
  rememberedSize,
  rescheduled,
  withLineup,
  withPlayerBack,
  withSize,
  withTeamOf,
  type Place,
} from '../rules';
import type { Fixture, Lineup } from '../types';
import { withId } from '../utils';
import type { Editor } from './editor';

/** What Match Setup asks for. */
export type MatchDetails = Fixture & { size?: number };

export interface FixtureActions {
  /** Gives the new match's id, or null if it was refused. */
  createMatch(details: MatchDetails, startFrom?: Lineup): string | null;
  /** The game after this one on the same day, against another team. */
  anotherGame(matchId: string, opponent: string): string | null;
  /** One undo step. */
  editMatch(matchId: string, changes: Partial<MatchDetails>): boolean;
  /** Takes back an away tick, and returns her to the place that it took her from. */
  callBack(matchId: string, playerId: string, to: Place, label: string): boolean;
  deleteMatch(matchId: string): void;
}

export function fixtureActions(editor: Editor): FixtureActions {
  const addMatch = (fixture: Fixture, lineup: Lineup): string | null =>
    editor.addRecord('matches', () => ({
      ...fixture,
      ...lineup,
      updatedAt: editor.now().toISOString(),
    }));

  return {
    createMatch({ size, ...fixture }, startFrom) {
      const { matches = [], players = [] } = editor.openTeam() ?? {};
      const empty = openingLineup(matches, fixture.date, size ?? rememberedSize(matches), players);
      return addMatch(fixture, startFrom ? withTeamOf(empty, startFrom, players) : empty);
    },

    anotherGame(matchId, opponent) {
      const { matches = [], players = [] } = editor.openTeam() ?? {};
      const before = withId(matches, matchId);
      if (!before) return null;
      const { date, competition, venue, ground, note } = before;
      const fixture = { opponent, date, competition, venue, ground, note };
      return addMatch(fixture, nextGameLineup(before, players));
    },

    editMatch: (matchId, { size, date, ...changes }) =>
      editor.editRecord(
        'matches',
        matchId,
        (match, { players }) => {
          const now = editor.now();
          const moved = rescheduled(match, date ?? match.date, players, {
            today: editor.today(),
            now,
          });
          const sized = size ? withLineup(moved, withSize(moved, size, players), now) : moved;
          return { ...sized, ...changes, updatedAt: now.toISOString() };
        },
        { label: 'Match edited' },
      ),

    callBack: (matchId, playerId, to, label) =>
      editor.editRecord(
        'matches',
        matchId,
        (match) => withLineup(match, withPlayerBack(match, playerId, to), editor.now()),
        { label },
      ),

    deleteMatch: (matchId) => void editor.removeRecord('matches', matchId),
  };
}
