import * as v from 'valibot';
import {
  RECORD_KINDS,
  RECORD_SCHEMAS,
  teamSchema,
  type RecordKind,
  type RecordOf,
  type TeamDocument,
} from '../../types';
import { byId, hasRepeats } from '../../utils';
import { describeIssue } from '../issues';
import { matchFault } from './match';
import { reviewFault } from './review';
import { sessionFault } from './session';

interface RecordCheck<Subject> {
  name(record: Subject): string;
  fault(record: Subject, isKnown: (playerId: string) => boolean): string | null;
}

const CHECKS: { [Kind in RecordKind]: RecordCheck<RecordOf<Kind>> } = {
  players: {
    name: ({ nameEn }) => nameEn,
    fault: ({ positions }) => (hasRepeats(positions) ? 'has a position listed twice' : null),
  },
  matches: { name: ({ opponent }) => `The match against ${opponent}`, fault: matchFault },
  sessions: { name: ({ date }) => `The session on ${date}`, fault: sessionFault },
  reviews: { name: ({ title }) => `The review "${title}"`, fault: reviewFault },
};

/** How a record of the right shape contradicts itself or the squad, or null. */
export function recordInconsistency<Kind extends RecordKind>(
  kind: Kind,
  record: RecordOf<Kind>,
  players: TeamDocument['players'],
): string | null {
  const squad = byId(players);
  const fault = CHECKS[kind].fault(record, (id) => squad.has(id));
  return fault && `${CHECKS[kind].name(record)} ${fault}.`;
}

/** The ids that a record names and the squad lacks. */
export function strangersIn<Kind extends RecordKind>(
  kind: Kind,
  record: RecordOf<Kind>,
  players: TeamDocument['players'],
): string[] {
  const named = new Set<string>();
  // Told that everyone is known, a check goes on to ask about them all.
  CHECKS[kind].fault(record, (id) => Boolean(named.add(id)));
  return [...named].filter((id) => !byId(players).has(id));
}

function firstOf<Item>(
  items: readonly Item[],
  faultIn: (item: Item) => string | null,
): string | null {
  for (const item of items) {
    const fault = faultIn(item);
    if (fault) return fault;
  }
  return null;
}

const repeatedId = (kind: RecordKind, document: TeamDocument): string | null =>
  hasRepeats(document[kind].map(({ id }) => id)) ? `Two ${kind} have the same id.` : null;

/** The first way in which a team's records contradict each other, or null. */
export const inconsistencyIn = (document: TeamDocument): string | null =>
  firstOf(
    RECORD_KINDS,
    (kind) =>
      repeatedId(kind, document) ??
      firstOf<RecordOf<RecordKind>>(document[kind], (record) =>
        recordInconsistency(kind, record, document.players),
      ),
  );

function shapeFault(schema: v.GenericSchema, record: unknown): string | null {
  const { issues } = v.safeParse(schema, record, { abortEarly: true });
  return issues ? describeIssue(issues[0]) : null;
}

function changedRecords<Item>(records: readonly Item[], earlier: readonly Item[]): Item[] {
  if (records === earlier) return [];
  if (records.length >= earlier.length) return records.filter((one, at) => one !== earlier[at]);
  const kept = new Set(earlier);
  return records.filter((one) => !kept.has(one));
}

/**
 * Why Restore would refuse an edited team, or null. Every tap asks, so only what the edit changed
 * is checked, unless the squad has lost a player whom any record might name.
 */
export function faultInEdit(before: TeamDocument, after: TeamDocument): string | null {
  return (
    (after.team === before.team ? null : shapeFault(teamSchema, after.team)) ??
    firstOf(
      RECORD_KINDS,
      (kind) =>
        (after[kind].length > before[kind].length ? repeatedId(kind, after) : null) ??
        firstOf(
          changedRecords<RecordOf<RecordKind>>(after[kind], before[kind]),
          (record) =>
            shapeFault(RECORD_SCHEMAS[kind], record) ??
            recordInconsistency(kind, record, after.players),
        ),
    ) ??
    (after.players.length < before.players.length ? inconsistencyIn(after) : null)
  );
}
