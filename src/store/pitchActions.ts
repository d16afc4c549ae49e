import {
  acceptGuess,
  autoFill,
  betterFit,
  carryOver,
  emptyLineup,
  movePlayer,
  tickThreeUp,
  threeUpTicks,
  withLineup,
  withThreeUpTicks,
  type Place,
} from '../rules';
import type { Lineup, Match, Slot, TeamDocument } from '../types';
import { withId } from '../utils';
import { type Editor, type EditOptions } from './editor';
import { openTeamOf } from './state';

export interface FitOffer {
  fewerGuesses: number;
  /** The match as auto-fill left it. The offer holds only for that. */
  filled: Match;
  take(): boolean;
}

export interface PitchActions {
  movePlayer(matchId: string, playerId: string, to: Place, label: string): boolean;
  acceptGuess(matchId: string, slot: Slot, label: string): boolean;
  autoFill(matchId: string): { changed: boolean; offer: FitOffer | null };
  clearPitch(matchId: string): boolean;
  copyTeam(matchId: string, from: Match): boolean;
  /** Ticks or unticks a player. Gives the reason if that is refused. */
  tickThreeUp(matchId: string, playerId: string, label: string): string | null;
}

export function pitchActions(editor: Editor): PitchActions {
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

    clearPitch: (matchId) => editLineup(matchId, () => emptyLineup(), { label: 'Clear pitch' }),

    copyTeam: (matchId, from) =>
      editLineup(matchId, (_, { players }) => carryOver(from, players), {
        label: `Team from the match against ${from.opponent}`,
      }),

    tickThreeUp(matchId, playerId, label) {
      const match = current(matchId);
      if (!match) return null;
      const result = tickThreeUp(match, threeUpTicks(match), playerId);
      if ('refused' in result) return result.refused;
      editLineup(matchId, () => withThreeUpTicks(match, result.ticked), { label });
      return null;
    },
  };
}
