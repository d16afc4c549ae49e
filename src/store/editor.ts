import type { StoreApi } from 'zustand';
import { faultInEdit, FULL_AT_BYTES, MOST_BYTES, storedBytes } from '../formats';
import type { RecordKind, RecordOf, TeamDocument } from '../types';
import { revised, type Fault } from '../utils';
import { findTeam, openTeamOf, type AppStoreState, type Step } from './state';

const HISTORY_DEPTH = 50;

/** What the store is given, so that tests can choose the day and the draw. */
export interface StoreDeps {
  now(): Date;
  random(): number;
  newId(): string;
}

type Change = (document: TeamDocument) => TeamDocument;

/** An edit with neither a label nor `outlastsUndo` ends the history. */
export interface EditOptions {
  /** Makes the edit one undo step. */
  label?: string;
  /**
   * For a setting, or a fact such as a printed sheet. The change is also made to every step of the
   * history, so it must depend on nothing but the document that it is given.
   */
  outlastsUndo?: boolean;
  /** True if it adds a record, which a full team refuses. */
  adds?: boolean;
  /** The open team unless given. */
  teamId?: string;
}

/** The one path by which a team's records change. Each method says whether it changed anything. */
export interface Editor extends StoreDeps {
  store: StoreApi<AppStoreState>;
  /** The day on screen. */
  today(): string;
  openTeam(): TeamDocument | undefined;
  edit(change: Change, options?: EditOptions): boolean;
  editRecord<Kind extends RecordKind>(
    kind: Kind,
    id: string,
    change: (record: RecordOf<Kind>, document: TeamDocument) => RecordOf<Kind>,
    options?: EditOptions,
  ): boolean;
  /** Adds a record to the open team, and gives its id or null. */
  addRecord<Kind extends RecordKind>(
    kind: Kind,
    make: (document: TeamDocument) => Omit<RecordOf<Kind>, 'id' | 'teamId'>,
    options?: Pick<EditOptions, 'label'>,
  ): string | null;
  removeRecord(kind: RecordKind, id: string, options?: Pick<EditOptions, 'label'>): boolean;
  /** Goes one step through the history, and gives that step's label or null. */
  travel(direction: 'past' | 'future'): string | null;
}

type History = Partial<Pick<AppStoreState, 'past' | 'future'>>;

function noRoom(before: TeamDocument, after: TeamDocument, adds = false): Fault | null {
  const held = storedBytes(before);
  if (!(adds && held >= FULL_AT_BYTES) && storedBytes(after, before) <= Math.max(held, MOST_BYTES))
    return null;
  return {
    headline: `${before.team.name} is full`,
    detail:
      'Make a backup, then delete old training sessions, matches or reviews. Nothing has been lost.',
  };
}

/** Whatever is stored must restore, so a change is held to the rules of a backup file. */
function unrestorable(before: TeamDocument, after: TeamDocument): Fault | null {
  const detail = faultInEdit(before, after);
  return detail === null ? null : { headline: "Couldn't make that change", detail };
}

export function createEditor(store: StoreApi<AppStoreState>, deps: StoreDeps): Editor {
  let steps = 0;

  function commit(before: TeamDocument, after: TeamDocument, history: History): boolean {
    const refusal = unrestorable(before, after);
    store.setState(({ teams }) =>
      refusal
        ? { refusal }
        : { teams: revised(teams, (one) => (one === before ? after : one)), ...history },
    );
    return !refusal;
  }

  function historyAfter(before: TeamDocument, change: Change, options: EditOptions): History {
    const { past, future, openTeamId } = store.getState();
    if (before.team.id !== openTeamId) return {};
    if (options.outlastsUndo) {
      const changed = (step: Step): Step => ({ ...step, document: change(step.document) });
      return { past: past.map(changed), future: future.map(changed) };
    }
    const { label } = options;
    const step = label !== undefined && { id: ++steps, label, document: before };
    return { past: step ? [...past.slice(1 - HISTORY_DEPTH), step] : [], future: [] };
  }

  const edit: Editor['edit'] = (change, options = {}) => {
    const state = store.getState();
    const before = findTeam(state, options.teamId ?? state.openTeamId);
    const after = before && change(before);
    if (!after || after === before) return false;
    const refusal = noRoom(before, after, options.adds);
    if (refusal) store.setState({ refusal });
    return !refusal && commit(before, after, historyAfter(before, change, options));
  };

  return {
    ...deps,
    store,
    edit,
    today: () => store.getState().today,
    openTeam: () => openTeamOf(store.getState()),

    editRecord: (kind, id, change, options) =>
      edit((document) => {
        const records: RecordOf<typeof kind>[] = document[kind];
        // From the end, where the records in use are.
        const at = records.findLastIndex((record) => record.id === id);
        const changed = records[at] && change(records[at], document);
        if (!changed || changed === records[at]) return document;
        const next = [...records];
        next[at] = changed;
        return { ...document, [kind]: next };
      }, options),

    addRecord(kind, make, options) {
      const id = deps.newId();
      const added = edit(
        (document) => ({
          ...document,
          [kind]: [...document[kind], { ...make(document), id, teamId: document.team.id }],
        }),
        { ...options, adds: true },
      );
      return added ? id : null;
    },

    removeRecord: (kind, id, options) =>
      edit((document) => {
        const kept = document[kind].filter((record) => record.id !== id);
        return kept.length < document[kind].length ? { ...document, [kind]: kept } : document;
      }, options),

    travel(direction) {
      const state = store.getState();
      const step = state[direction].at(-1);
      const document = openTeamOf(state);
      if (!step || !document) return null;
      const opposite = direction === 'past' ? 'future' : 'past';
      const history = {
        [direction]: state[direction].slice(0, -1),
        [opposite]: [...state[opposite], { ...step, document }],
      };
      return commit(document, step.document, history) ? step.label : null;
    },
  };
}
