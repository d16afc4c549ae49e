import { matchesAfterNumbering } from '../rules';
import { HOUSE_COLOURS } from '../theme/clubPalette';
import { MAX_TEAMS, type TeamDetails, type TeamDocument } from '../types';
import type { Editor } from './editor';
import { sampleTeam } from './sampleTeam';
import { NO_VISIT, type AppStoreState } from './state';

export const BLANK_TEAM: TeamDetails = {
  name: '',
  code: 'football',
  clubName: '',
  crestUri: null,
  ...HOUSE_COLOURS,
  officers: [],
  defaultNameLang: 'en',
  numbering: 'position',
};

export interface TeamActions {
  /** Creates and opens a team. False if the phone has no room for another. */
  createTeam(details: TeamDetails): boolean;
  createSampleTeam(): boolean;
  /** False if it is refused. A change of numbering leaves past matches with the old one. */
  editTeam(teamId: string, details: Partial<TeamDetails>): boolean;
  /** Deletes a team with all its records, whether or not it could be read. */
  deleteTeam(teamId: string): void;
  openTeam(teamId: string): void;
}

/** An unreadable team counts toward the two, and so might any that storage would not list. */
export const hasRoomForTeam = ({ teams, unreadable, isComplete }: AppStoreState): boolean =>
  isComplete && teams.length + unreadable.length < MAX_TEAMS;

export function teamActions(editor: Editor): TeamActions {
  const { store } = editor;

  const openTeam = (openTeamId: string): void => store.setState({ ...NO_VISIT, openTeamId });

  function add(document: TeamDocument): boolean {
    if (!hasRoomForTeam(store.getState())) return false;
    store.setState(({ teams }) => ({ teams: [...teams, document] }));
    openTeam(document.team.id);
    return true;
  }

  return {
    openTeam,

    createTeam: (details) =>
      add({
        team: { id: editor.newId(), ...details, createdAt: editor.now().toISOString() },
        players: [],
        matches: [],
        sessions: [],
        reviews: [],
      }),

    createSampleTeam: () => add(sampleTeam(editor)),

    editTeam: (teamId, details) =>
      Object.keys(details).length === 0 ||
      editor.edit(
        (document) => ({
          ...document,
          team: { ...document.team, ...details },
          matches: matchesAfterNumbering(document, details.numbering, editor.today()),
        }),
        { teamId, outlastsUndo: true },
      ),

    deleteTeam: (teamId) =>
      store.setState(({ teams, unreadable, damaged }) => ({
        teams: teams.filter(({ team }) => team.id !== teamId),
        unreadable: unreadable.filter(({ id }) => id !== teamId),
        damaged: damaged.filter(({ id }) => id !== teamId),
        past: [],
        future: [],
      })),
  };
}
