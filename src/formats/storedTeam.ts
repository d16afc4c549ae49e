import * as v from 'valibot';
import { DATA_VERSION, RECORD_KINDS, recordsSchema, teamSchema, type TeamDocument } from '../types';
import { remembered, sumOf } from '../utils';
import { parseOr } from './issues';

/** From here a team takes no new players, matches, sessions or reviews. */
export const FULL_AT_BYTES = 1_700_000;

/** Android writes a value over about 2 MB and can then never read it back. */
export const MOST_BYTES = 1_900_000;

/** Room for the version, the crest's key and the field names. */
const ENVELOPE_BYTES = 200;

const storedTeamSchema = v.object({
  team: v.omit(teamSchema, ['crestUri']),
  crestKey: v.nullable(v.string()),
  ...recordsSchema.entries,
});

const utf8 = new TextEncoder();

/** Each record is written out once, so a save or a size check costs only what has changed. */
const written = remembered((record: object) => {
  const text = JSON.stringify(record, 'crestUri' in record ? withoutCrest : undefined);
  return { text, bytes: utf8.encode(text).length };
});

const withoutCrest = (key: string, value: unknown): unknown =>
  key === 'crestUri' ? undefined : value;

const listBytes = remembered((records: object[]) =>
  sumOf(records, (record) => written(record).bytes + 1),
);

/** The size of a team's stored document in UTF-8, rounded up. */
export const storedBytes = (document: TeamDocument): number =>
  ENVELOPE_BYTES +
  written(document.team).bytes +
  sumOf(RECORD_KINDS, (kind) => listBytes(document[kind]));

/** The crest is left out. It is stored under `crestKey`. */
export function writeStoredTeam(document: TeamDocument, crestKey: string | null): string {
  const lists = RECORD_KINDS.map(
    (kind) => `"${kind}":[${document[kind].map((record) => written(record).text).join(',')}]`,
  );
  const head = `"version":${DATA_VERSION},"crestKey":${JSON.stringify(crestKey)}`;
  return `{${head},"team":${written(document.team).text},${lists.join(',')}}`;
}

export function readStoredTeam(text: string): { document: TeamDocument; crestKey: string | null } {
  const damaged = (cause: string): Error => new Error(`Its data is damaged. ${cause}`);
  const json = parseOr(v.pipe(v.string(), v.parseJson()), text, () => damaged('It is cut short.'));
  const { version } = parseOr(v.object({ version: v.number() }), json, damaged);
  if (version !== DATA_VERSION) throw new Error('It was saved by a newer version of the app.');
  const { team, crestKey, ...records } = parseOr(storedTeamSchema, json, damaged);
  return { document: { team: { ...team, crestUri: null }, ...records }, crestKey };
}
