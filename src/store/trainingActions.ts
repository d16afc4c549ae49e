import {
  afterMoves,
  isAvailable,
  isSplit,
  withAttendance,
  withNewDraw,
  withSides,
  withStandIn,
  type Crossing,
} from '../rules';
import { FEWEST_SIDES, type Player, type Team, type TrainingSession } from '../types';
import { dateOf, isSameJson, revised, withId, withIds } from '../utils';
import type { Editor } from './editor';
import { openTeamOf } from './state';
import { sessionAt, shownTarget, storedSession, type SessionTarget } from './trainingSession';
import { INITIAL_TRAINING_STATE } from './trainingState';

export * from './trainingSession';

/** Each edit is one undo step. One that gives a boolean says whether it changed anything. */
export interface TrainingActions {
  /** Puts a session on the Training tab. Null is today's. */
  openSession(sessionId: string | null): void;
  openBlankSession(): void;
  /** Closes Who's here, and puts away a past session. */
  leaveTraining(): void;
  /** Opens or closes Who's here. */
  setAmending(target: SessionTarget, isAmending: boolean): void;
  deleteSession(sessionId: string): void;
  setSessionDate(target: SessionTarget, date: string): void;
  setTicks(target: SessionTarget, playerIds: string[], isHere: boolean, label: string): boolean;
  /** Ticks those who came to another session and are available now, and nobody else. */
  copyTicks(target: SessionTarget, sessionId: string): boolean;
  /** Remembers the count, and splits again if the session has other sides. */
  setSideCount(target: SessionTarget, count: number): void;
  /** Splits or re-splits. False if there is no other draw as fair as the present one. */
  split(target: SessionTarget): boolean;
  moveAcross(target: SessionTarget, moves: Crossing[], label: string): void;
  nameStandIn(target: SessionTarget, side: number, playerId: string | null, label: string): void;
}

type SessionChange = (session: TrainingSession, players: Player[], team: Team) => TrainingSession;

/** From the start of a day to four the next morning. */
const END_OF_NIGHT_MS = 28 * 60 * 60 * 1000;

export const sideCountOf = (team: Team): number => team.sideCount ?? FEWEST_SIDES;

export function trainingActions(editor: Editor): TrainingActions {
  const { store } = editor;

  // A session in use at midnight stays on the tab. An app that wakes on a later day starts afresh.
  store.subscribe((state, before) => {
    if (state.today === before.today) return;
    const document = openTeamOf(state);
    const shown = document && storedSession(document, shownTarget(before));
    const isSameNight = +editor.now() - +dateOf(before.today) < END_OF_NIGHT_MS;
    const stays = shown && isSameNight && state.undoScope === 'Training';
    store.setState(stays ? { openSessionId: shown.id } : INITIAL_TRAINING_STATE);
  });

  function stored(target: SessionTarget): TrainingSession | undefined {
    const document = editor.openTeam();
    return document && storedSession(document, target);
  }

  function editSession(target: SessionTarget, label: string, change: SessionChange): boolean {
    const document = editor.openTeam();
    if (!document) return false;
    const { players, team } = document;
    const was = stored(target);
    const id = was?.id ?? target.id ?? editor.newId();
    const session = was ?? { id, teamId: team.id, ...sessionAt(document, target) };
    const changed = change(session, players, team);
    if (changed === session) return false;
    const sessions = was
      ? revised(document.sessions, (one) => (one === was ? changed : one))
      : [...document.sessions, changed];
    // A new date, or sides that were cleared, must not bring another session on screen.
    if (storedSession({ ...document, sessions }, target) !== changed)
      store.setState({ openSessionId: id });
    return editor.edit((latest) => ({ ...latest, sessions }), { label, adds: !was });
  }

  function editTicks(
    target: SessionTarget,
    label: string,
    change: (present: string[], players: Player[]) => string[],
  ): boolean {
    return editSession(target, label, (session, players) => {
      const present = change(session.present, players);
      if (isSameJson([...present].sort(), [...session.present].sort())) return session;
      const { isAmending, beforeTicks } = store.getState();
      const isVisit = isAmending && isSplit(session) && beforeTicks?.id === session.id;
      const from = isVisit ? beforeTicks : session;
      return { ...withAttendance(from, present, players), date: session.date };
    });
  }

  function split(target: SessionTarget, label: string, newCount?: number): boolean {
    let hasOtherDraw = true;
    editSession(target, label, (session, players, team) => {
      const count = newCount ?? (session.sides.length || sideCountOf(team));
      if (session.present.length < count) return session;
      const drawn = withNewDraw(session, count, players, editor.random);
      hasOtherDraw = drawn !== null;
      return drawn ?? session;
    });
    store.setState({ isAmending: false, beforeTicks: null });
    return hasOtherDraw;
  }

  function openSession(openSessionId: string | null): void {
    const next = stored({ id: openSessionId, day: editor.today() });
    const isShown = next !== undefined && next === stored(shownTarget(store.getState()));
    // Undo must not reach a session that is no longer in sight.
    const history = isShown ? {} : { past: [], future: [] };
    store.setState({ ...INITIAL_TRAINING_STATE, openSessionId, ...history });
  }

  return {
    openSession,
    openBlankSession: () => openSession(editor.newId()),

    leaveTraining() {
      const shown = stored(shownTarget(store.getState()));
      const isKept = shown !== undefined && shown.date >= editor.today();
      store.setState(isKept ? { isAmending: false } : INITIAL_TRAINING_STATE);
    },

    setAmending(target, isAmending) {
      const session = stored(target);
      if (!isAmending || !session) return store.setState({ isAmending: false });
      // If leavers are all that has changed since the last visit, they keep their places.
      const { beforeTicks: last } = store.getState();
      const here = (ids: string[]): string[] => ids.filter((id) => session.present.includes(id));
      const holds =
        last?.id === session.id &&
        isSameJson(
          [last.sides.map(here), here(last.standInKeepers)],
          [session.sides, session.standInKeepers],
        );
      store.setState({ isAmending, beforeTicks: holds ? last : session });
    },

    deleteSession(sessionId) {
      editor.removeRecord('sessions', sessionId);
      if (store.getState().openSessionId === sessionId) store.setState(INITIAL_TRAINING_STATE);
    },

    setSessionDate(target, date) {
      editSession(target, 'Date changed', (session) =>
        session.date === date ? session : { ...session, date },
      );
    },

    setTicks: (target, playerIds, isHere, label) =>
      editTicks(target, label, (present, players) =>
        isHere
          ? [...new Set([...present, ...withIds(players, playerIds).map(({ id }) => id)])]
          : present.filter((id) => !playerIds.includes(id)),
      ),

    copyTicks(target, sessionId) {
      const source = withId(editor.openTeam()?.sessions ?? [], sessionId);
      return editTicks(target, 'Ticks copied', (present, players) =>
        source
          ? withIds(players, source.present)
              .filter(isAvailable)
              .map(({ id }) => id)
          : present,
      );
    },

    setSideCount(target, sideCount) {
      editor.edit(
        (document) =>
          sideCountOf(document.team) === sideCount
            ? document
            : { ...document, team: { ...document.team, sideCount } },
        { outlastsUndo: true },
      );
      const session = stored(target);
      if (session && isSplit(session) && session.sides.length !== sideCount)
        split(target, `Split into ${sideCount} teams`, sideCount);
    },

    split: (target) => split(target, stored(target)?.sides.length ? 'Re-split' : 'Split'),

    moveAcross(target, moves, label) {
      editSession(target, label, (session, players) =>
        moves.every(({ playerId, to }) => session.sides[to] && session.present.includes(playerId))
          ? withSides(session, afterMoves(session.sides, moves), players)
          : session,
      );
    },

    nameStandIn(target, side, playerId, label) {
      editSession(target, label, (session, players) =>
        isSplit(session) ? withStandIn(session, side, playerId, players) : session,
      );
    },
  };
}
