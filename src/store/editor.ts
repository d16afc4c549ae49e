import type { StoreApi } from 'zustand';
import { FULL_AT_BYTES, MOST_BYTES, storedBytes } from '../formats';
import { startsOutfield } from '../rules';
import type { RecordKind, RecordOf, TeamDocument } from '../types';
import { revised } from '../utils';
import { findTeam, openTeamOf, type AppStoreState, type Step, type ThreeUpDrafts } from './state';

const HISTORY_DEPTH = 50;

/** What the store is given, so that tests can choose the day and the draw. */
export interface StoreDeps {
  now(): Date;
  random(): number;
  newId(): string;
}

export interface EditOptions {
  /** Makes the edit one undo step. An edit without a label ends the history. */
  label?: string;
  /** True if it adds a record, which a full team refuses. */
  adds?: boolean;
  /** The open team unless given. */
  teamId?: string;
  threeUpDrafts?: ThreeUpDrafts;
}

/** The one path by which a team's data changes. Each method says whether it changed anything. */
export interface Editor extends StoreDeps {
  store: StoreApi<AppStoreState>;
  edit(change: (document: TeamDocument) => TeamDocument, options?: EditOptions): boolean;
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
  ): string | null;
  removeRecord(kind: RecordKind, id: string): boolean;
  /** Goes one step through the history, and gives that step's label or null. */
  travel(direction: 'past' | 'future'): string | null;
}

/** When one of a stored three leaves the outfield, the other two stay ticked as a draft. */
function draftsAfter(
  before: TeamDocument,
  after: TeamDocument,
  drafts: ThreeUpDrafts,
): ThreeUpDrafts {
  if (before.matches === after.matches) return drafts;
  return after.matches.reduce((all, match, at) => {
    const was = before.matches[at];
    if (was === match || was?.id !== match.id) return all;
    const ticked = was.threeUp.length > 0 ? was.threeUp : draftFor(all, match.id);
    const kept = match.threeUp.length > 0 ? [] : ticked.filter((id) => startsOutfield(match, id));
    return ticked.length === 0 ? all : { ...all, [match.id]: kept.length < 3 ? kept : [] };
  }, drafts);
}

const NO_TICKS: string[] = [];

export const draftFor = (drafts: ThreeUpDrafts, matchId: string): string[] =>
  Object.hasOwn(drafts, matchId) ? drafts[matchId]! : NO_TICKS;

export function createEditor(store: StoreApi<AppStoreState>, deps: StoreDeps): Editor {
  function commit(document: TeamDocument, rest: Partial<AppStoreState>): void {
    store.setState(({ teams }) => ({
      teams: revised(teams, (one) => (one.team.id === document.team.id ? document : one)),
      ...rest,
    }));
  }

  const edit: Editor['edit'] = (change, { label, adds, teamId, threeUpDrafts } = {}) => {
    const state = store.getState();
    const before = findTeam(state, teamId ?? state.openTeamId);
    if (!before) return false;
    const after = change(before);
    if (after === before && !threeUpDrafts) return false;
    const held = storedBytes(before);
    if (
      (adds && held >= FULL_AT_BYTES) ||
      storedBytes(after, before) > Math.max(held, MOST_BYTES)
    ) {
      const detail =
        'Make a backup, then delete old training sessions, matches or reviews. Nothing has been lost.';
      store.setState({ refusal: { headline: `${before.team.name} is full`, detail } });
      return false;
    }
    const step = label && { label, document: before, threeUpDrafts: state.threeUpDrafts };
    commit(after, {
      past: step ? [...state.past.slice(1 - HISTORY_DEPTH), step] : [],
      future: [],
      threeUpDrafts: threeUpDrafts ?? draftsAfter(before, after, state.threeUpDrafts),
    });
    return true;
  };

  return {
    ...deps,
    store,
    edit,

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

    addRecord(kind, make) {
      const id = deps.newId();
      const added = edit(
        (document) => ({
          ...document,
          [kind]: [...document[kind], { id, teamId: document.team.id, ...make(document) }],
        }),
        { adds: true },
      );
      return added ? id : null;
    },

    removeRecord: (kind, id) =>
      edit((document) => ({
        ...document,
        [kind]: document[kind].filter((record) => record.id !== id),
      })),

    travel(direction) {
      const state = store.getState();
      const step = state[direction].at(-1);
      const document = openTeamOf(state);
      if (!step || !document) return null;
      const opposite = direction === 'past' ? 'future' : 'past';
      const wayBack: Step = { label: step.label, document, threeUpDrafts: state.threeUpDrafts };
      commit(step.document, {
        threeUpDrafts: step.threeUpDrafts,
        [direction]: state[direction].slice(0, -1),
        [opposite]: [...state[opposite], wayBack],
      });
      return step.label;
    },
  };
}
