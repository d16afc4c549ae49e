import {
  isAvailable,
  isSplit,
  moveAcross,
  playersMoved,
  sideOf,
  splitSides,
  withAttendance,
  withSides,
} from '../rules';
import type { Player, SessionDetails, TeamDocument, TrainingSession } from '../types';
import { toggled, withIds } from '../utils';
import type { Editor } from './editor';
import { openTeamOf, type AppStoreState } from './state';

export const NEW_SESSION = 'new';

/** These act on the session that the Training tab shows. A blank one is stored at its first edit. */
export interface TrainingActions {
  /** Null opens the last session made for today or later, or else a blank one. */
  openSession(sessionId: string | null): void;
  deleteSession(sessionId: string): void;
  setSessionDate(date: string): void;
  setAttendance(present: string[], label: string): void;
  toggleAttendance(playerId: string, label: string): void;
  /** Splits or re-splits. False if there is no other draw as fair as the present one. */
  split(): boolean;
  moveAcross(playerIds: string[], label: string): void;
  nameStandIn(playerId: string, label: string): void;
}

/** The session that was opened, or else the last one made for today or later. */
export const shownSession = (
  { openSessionId }: AppStoreState,
  { sessions }: TeamDocument,
  today: string,
): TrainingSession | undefined =>
  sessions.findLast(({ id, date }) =>
    openSessionId === null ? date >= today : id === openSessionId,
  );

export const blankSession = (players: readonly Player[], date: string): SessionDetails => ({
  date,
  present: players.filter(isAvailable).map(({ id }) => id),
  teamA: [],
  teamB: [],
  standInKeepers: [],
});

export function trainingActions(editor: Editor): TrainingActions {
  const { store } = editor;

  function editSession(
    label: string,
    change: (session: TrainingSession, players: Player[]) => TrainingSession,
  ): void {
    const today = editor.today();
    const document = openTeamOf(store.getState());
    const id =
      (document && shownSession(store.getState(), document, today)?.id) ??
      editor.addRecord('sessions', ({ players }) => blankSession(players, today));
    if (id === null) return;
    if (store.getState().openSessionId !== id) store.setState({ openSessionId: id });
    editor.editRecord('sessions', id, (session, { players }) => change(session, players), {
      label,
    });
  }

  return {
    openSession: (openSessionId) => store.setState({ openSessionId, past: [], future: [] }),

    deleteSession(sessionId) {
      editor.removeRecord('sessions', sessionId);
      if (store.getState().openSessionId === sessionId) store.setState({ openSessionId: null });
    },

    setSessionDate: (date) => editSession('Date changed', (session) => ({ ...session, date })),

    setAttendance: (present, label) =>
      editSession(label, (session, players) => withAttendance(session, present, players)),

    toggleAttendance: (playerId, label) =>
      editSession(label, (session, players) =>
        withAttendance(session, toggled(session.present, playerId), players),
      ),

    split() {
      let hasOtherDraw = true;
      editSession('Split', (session, players) => {
        if (session.present.length < 2) return session;
        const previous = isSplit(session) ? session : undefined;
        const sides = splitSides(withIds(players, session.present), editor.random, previous);
        hasOtherDraw = !previous || playersMoved(sides, previous) > 0;
        return hasOtherDraw ? withSides(session, sides, players) : session;
      });
      return hasOtherDraw;
    },

    moveAcross: (playerIds, label) =>
      editSession(label, (session, players) =>
        withSides(session, playerIds.reduce(moveAcross, session), players),
      ),

    nameStandIn: (playerId, label) =>
      editSession(label, (session, players) => {
        const others = session.standInKeepers.filter(
          (id) => sideOf(session, id) !== sideOf(session, playerId),
        );
        return withSides({ ...session, standInKeepers: [...others, playerId] }, session, players);
      }),
  };
}
