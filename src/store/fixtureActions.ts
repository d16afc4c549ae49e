import { carryOver, emptyLineup, withdrawUnavailable, withLineup } from '../rules';
import type { Fixture, Lineup } from '../types';
import type { Editor } from './editor';

export interface FixtureActions {
  createMatch(fixture: Fixture, startFrom?: Lineup): string | null;
  editMatch(matchId: string, fixture: Fixture): boolean;
  deleteMatch(matchId: string): void;
}

export function fixtureActions(editor: Editor): FixtureActions {
  return {
    createMatch: (fixture, startFrom) =>
      editor.addRecord('matches', ({ players }) => ({
        ...fixture,
        ...(startFrom ? carryOver(startFrom, players) : emptyLineup()),
        updatedAt: editor.now().toISOString(),
      })),

    editMatch: (matchId, fixture) =>
      editor.editRecord(
        'matches',
        matchId,
        (match, { players }) => {
          const now = editor.now();
          const moved = { ...match, ...fixture, updatedAt: now.toISOString() };
          // An earlier match that is moved ahead must not name anyone who is now unavailable.
          return fixture.date >= editor.today()
            ? withLineup(moved, withdrawUnavailable(moved, players), now)
            : moved;
        },
        { label: 'Match edited' },
      ),

    deleteMatch: (matchId) => void editor.removeRecord('matches', matchId),
  };
}
