import {
  acceptGuesses,
  autoFill,
  bestFitOffer,
  canMove,
  clearPitch,
  fairTurns,
  jerseysWorn,
  movePlayer,
  occupantOf,
  renumber,
  throwIn,
  tickThreeUp,
  turnsBefore,
  unlessEmpty,
  withAway,
  withdrawUnavailable,
  withJersey,
  withJerseysKept,
  withJerseysReleased,
  withLineup,
  withPanelSize,
  withSize,
  withTeamOf,
  withThreeUpKept,
  type Place,
} from '../rules';
import type { Lineup, Match, Slot, Team, TeamDocument } from '../types';
import { byId, revised, withId, withIds } from '../utils';
import type { Editor, EditOptions } from './editor';
import { INITIAL_PITCH_STATE, type PitchState } from './pitchState';

export type FillMode = NonNullable<Team['fillMode']>;

export const FILL_NAMES: Record<FillMode, string> = { auto: 'Auto-fill', fair: 'Fair turns' };

/** Each edit is one undo step, and says whether it changed anything. */
export interface PitchActions {
  /** Replaces the selection and the note. */
  showOnPitch(shown?: Partial<PitchState>): void;
  /** Makes the moves in turn. After the throw-in, one on or off the field is a substitution. */
  movePlayers(matchId: string, moves: [playerId: string, to: Place][], label: string): boolean;
  acceptGuesses(matchId: string, slots: Slot[], label: string): boolean;
  /** Fills the pitch, and has the team remember the way. True if the lineup changed. */
  fill(matchId: string, mode: FillMode): boolean;
  takeBestFit(matchId: string): boolean;
  clearPitch(matchId: string): boolean;
  copyTeam(matchId: string, from: Match): boolean;
  /** Ticks or unticks a player. Gives the reason if that is refused. */
  tickThreeUp(matchId: string, playerId: string, label: string): string | null;
  setSize(matchId: string, size: number): boolean;
  setPanelSize(matchId: string, panelSize: number | undefined): boolean;
  setAway(matchId: string, playerId: string, isAway: boolean, label: string): boolean;
  setCaptain(matchId: string, playerId: string | undefined, label: string): boolean;
  setJersey(matchId: string, playerId: string, number: number, label: string): boolean;
  /** For when the sheet is out. It is no undo step, and the numbers stay through any Undo. */
  fixJerseys(matchId: string): boolean;
  renumber(matchId: string): boolean;
  throwIn(matchId: string): boolean;
  /** Goes back to the starting team, and forgets the substitutions. */
  takeBackThrowIn(matchId: string): boolean;
}

type Rule = (match: Match, document: TeamDocument) => Lineup;

const FILLS: Record<FillMode, Rule> = {
  auto: (match, { players }) => autoFill(match, players),
  fair: (match, document) =>
    fairTurns(match, document.players, turnsBefore(match, document).shares),
};

export function pitchActions(editor: Editor): PitchActions {
  /** What follows from any rule: newcomers keep their numbers, and only subs count as benched. */
  function applied(rule: Rule, match: Match, document: TeamDocument): Match {
    const lineup = rule(match, document);
    if (lineup === match) return match;
    const benchedByHand = unlessEmpty(
      lineup.benchedByHand?.filter((id) => lineup.subs.includes(id)),
    );
    const kept = withJerseysKept(lineup, document.players, document.team.numbering);
    return withLineup(match, { ...kept, benchedByHand }, editor.now());
  }

  const edit = (matchId: string, options: EditOptions, rule: Rule): boolean =>
    editor.editRecord('matches', matchId, (match, team) => applied(rule, match, team), options);

  const current = (matchId: string): Match | undefined =>
    withId(editor.openTeam()?.matches ?? [], matchId);

  return {
    showOnPitch: (shown) => editor.store.setState({ pitch: { ...INITIAL_PITCH_STATE, ...shown } }),

    movePlayers: (matchId, moves, label) =>
      edit(matchId, { label }, (match, { players }) =>
        moves.reduce<Lineup>((lineup, [id, to]) => {
          const movers = withIds(players, [id, occupantOf(lineup, to) ?? id]);
          return movers.every((one) => canMove(lineup, one)) ? movePlayer(lineup, id, to) : lineup;
        }, match),
      ),

    acceptGuesses: (matchId, slots, label) =>
      edit(matchId, { label }, (match) => acceptGuesses(match, slots)),

    fill(matchId, mode) {
      const before = current(matchId);
      if (!before || before.play) return false;
      const rule: Rule = (match, document) => withThreeUpKept(match, FILLS[mode](match, document));
      const fillMode = mode === 'fair' ? mode : undefined;
      editor.edit(
        (document) => {
          const matches = revised(document.matches, (match) =>
            match === before ? applied(rule, match, document) : match,
          );
          if ((document.team.fillMode ?? 'auto') !== mode)
            return { ...document, matches, team: { ...document.team, fillMode } };
          return matches === document.matches ? document : { ...document, matches };
        },
        { label: FILL_NAMES[mode] },
      );
      return current(matchId) !== before;
    },

    takeBestFit: (matchId) =>
      edit(matchId, { label: 'Best fit' }, (match, { players }) => {
        const offer = bestFitOffer(match, players);
        return offer ? withThreeUpKept(match, offer.lineup) : match;
      }),

    clearPitch: (matchId) =>
      edit(matchId, { label: 'Clear pitch' }, (match, { players }) => clearPitch(match, players)),

    copyTeam: (matchId, from) =>
      edit(matchId, { label: `Team from the match against ${from.opponent}` }, (match, team) =>
        withTeamOf(match, from, team.players),
      ),

    tickThreeUp(matchId, playerId, label) {
      const match = current(matchId);
      if (!match) return null;
      const result = tickThreeUp(match, playerId);
      if ('refused' in result) return result.refused;
      edit(matchId, { label }, () => result.lineup);
      return null;
    },

    setSize: (matchId, size) =>
      edit(matchId, { label: `${size} a side` }, (match, { players }) =>
        withSize(match, size, players),
      ),

    setPanelSize: (matchId, panelSize) =>
      edit(matchId, { label: 'How many to name' }, (match, { players }) =>
        withPanelSize(match, panelSize, players),
      ),

    setAway: (matchId, playerId, isAway, label) =>
      edit(matchId, { label }, (match) => withAway(match, playerId, isAway)),

    setCaptain: (matchId, captain, label) =>
      edit(matchId, { label }, (match) => ({ ...match, captain })),

    setJersey: (matchId, playerId, number, label) =>
      edit(matchId, { label }, (match, { players, team }) =>
        withJersey(match, playerId, number, players, team.numbering),
      ),

    fixJerseys(matchId) {
      const [match, document] = [current(matchId), editor.openTeam()];
      if (!match || !document) return false;
      const printed = Object.entries(jerseysWorn(match, document.players, document.team.numbering));
      // A blank sheet has no numbers to keep.
      if (printed.length === 0) return false;
      return edit(matchId, { outlastsUndo: true }, (step, { players }) => ({
        ...step,
        jerseys: Object.fromEntries(printed.filter(([id]) => byId(players).has(id))),
        jerseysFixed: true,
      }));
    },

    renumber: (matchId) => edit(matchId, { label: 'Renumber' }, renumber),

    throwIn: (matchId) => edit(matchId, { label: 'Throw in' }, throwIn),

    takeBackThrowIn: (matchId) =>
      edit(matchId, { label: 'Throw in taken back' }, (match, { players, team }) => {
        if (!match.play) return match;
        const named = { ...match, play: undefined, threeUpGaps: undefined };
        const released = withJerseysReleased(named, players, team.numbering);
        return match.date < editor.today() ? released : withdrawUnavailable(released, players);
      }),
  };
}
