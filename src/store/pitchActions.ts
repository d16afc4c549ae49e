import {
  acceptGuess,
  autoFill,
  betterFit,
  carryOver,
  emptyLineup,
  movePlayer,
  tickThreeUp,
  withdrawUnavailable,
  type Place,
} from '../rules';
import type { Fixture, Lineup, Match, Slot, TeamDocument } from '../types';
import { dayOf, withId } from '../utils';
import { draftFor, type Editor, type EditOptions } from './editor';
import { withLineup } from './lineupChange';
import { openTeamOf, type AppStoreState } from './state';

export interface FitOffer {
  fewerGuesses: number;
  /** The match as auto-fill left it. The offer holds only for that. */
  filled: Match;
  take(): boolean;
}

export interface MatchActions {
  createMatch(fixture: Fixture, startFrom?: Lineup): string | null;
  editMatch(matchId: string, fixture: Fixture): boolean;
  deleteMatch(matchId: string): void;
  movePlayer(matchId: string, playerId: string, to: Place, label: string): boolean;
  acceptGuess(matchId: string, slot: Slot, label: string): boolean;
  autoFill(matchId: string): { changed: boolean; offer: FitOffer | null };
  clearPitch(matchId: string): boolean;
  copyTeam(matchId: string, from: Match): boolean;
  /** Ticks or unticks a player. Gives the reason if that is refused. */
  tickThreeUp(matchId: string, playerId: string, label: string): string | null;
}

export const threeUpTicks = (state: AppStoreState, match: Match): string[] =>
  match.threeUp.length > 0 ? match.threeUp : draftFor(state.threeUpDrafts, match.id);

export function matchActions(editor: Editor): MatchActions {
  const editLineup = (
    matchId: string,
    rule: (match: Match, document: TeamDocument) => Lineup,
    options: EditOptions,
  ): boolean =>
    editor.editRecord(
      'matches',
      matchId,
      (match, document) => withLineup(match, rule(match, document), editor.now()),
      options,
    );

  const current = (matchId: string): Match | undefined =>
    withId(openTeamOf(editor.store.getState())?.matches ?? [], matchId);

  return {
    createMatch: (fixture, startFrom) =>
      editor.addRecord('matches', ({ players }) => ({
        ...fixture,
        ...(startFrom ? carryOver(startFrom, players) : emptyLineup()),
        updatedAt: editor.now().toISOString(),
      })),

    editMatch: (matchId, fixture) =>
      editor.editRecord('matches', matchId, (match, { players }) => {
        const now = editor.now();
        const moved = { ...match, ...fixture, updatedAt: now.toISOString() };
        // An earlier match that is moved ahead must not name anyone who is now unavailable.
        return fixture.date >= dayOf(now)
          ? withLineup(moved, withdrawUnavailable(moved, players), now)
          : moved;
      }),

    deleteMatch: (matchId) => void editor.removeRecord('matches', matchId),

    movePlayer: (matchId, playerId, to, label) =>
      editLineup(matchId, (match) => movePlayer(match, playerId, to), { label }),

    acceptGuess: (matchId, slot, label) =>
      editLineup(matchId, (match) => acceptGuess(match, slot), { label }),

    autoFill(matchId) {
      const before = current(matchId);
      const changed = editLineup(matchId, (match, { players }) => autoFill(match, players), {
        label: 'Auto-fill',
      });
      const filled = current(matchId);
      const players = openTeamOf(editor.store.getState())?.players ?? [];
      const better = changed && before && filled && betterFit(before, filled, players);
      if (!better) return { changed, offer: null };
      const take = (): boolean =>
        editLineup(matchId, (match) => (match === filled ? better.lineup : match), {
          label: 'Best fit',
        });
      return { changed, offer: { fewerGuesses: better.fewerGuesses, filled, take } };
    },

    clearPitch: (matchId) => editLineup(matchId, emptyLineup, { label: 'Clear pitch' }),

    copyTeam: (matchId, from) =>
      editLineup(matchId, (_, { players }) => carryOver(from, players), {
        label: `Team from the match against ${from.opponent}`,
      }),

    tickThreeUp(matchId, playerId, label) {
      const state = editor.store.getState();
      const match = current(matchId);
      if (!match) return null;
      const result = tickThreeUp(match, threeUpTicks(state, match), playerId);
      if ('refused' in result) return result.refused;
      const [threeUp, draft] =
        result.ticked.length === 3 ? [result.ticked, []] : [[], result.ticked];
      const threeUpDrafts = { ...state.threeUpDrafts, [matchId]: draft };
      editLineup(matchId, () => ({ ...match, threeUp }), { label, threeUpDrafts });
      return null;
    },
  };
}
