import * as v from 'valibot';
import {
  DATA_VERSION,
  isJsonObject,
  RECORD_KINDS,
  recordsSchema,
  teamSchema,
  type JsonObject,
  type TeamDocument,
} from '../types';
import { memoizeWeak, sumOf } from '../utils';
import { inconsistencyIn } from './consistency';
import { parseOr } from './issues';
import { isFromNewerApp, upgrade } from './migrations';
import { salvage, type Salvage } from './salvage';

/** From here a team takes no new players, matches, sessions or reviews. */
export const FULL_AT_BYTES = 1_700_000;

/** Android writes a value over about 2 MB and can then never read it back. */
export const MOST_BYTES = 1_900_000;

/** Room for the version, the crest's key and the field names. */
const ENVELOPE_BYTES = 200;

const envelopeSchema = v.looseObject({
  version: v.literal(DATA_VERSION, 'is not a version'),
  crestKey: v.fallback(v.nullable(v.string()), null),
  team: v.custom<JsonObject>(isJsonObject, 'is not a team'),
});

const storedTeamSchema = v.object({
  team: v.omit(teamSchema, ['crestUri']),
  ...recordsSchema.entries,
});

const utf8 = new TextEncoder();

const withoutCrest = (key: string, value: unknown): unknown =>
  key === 'crestUri' ? undefined : value;

const plainJson = (record: object): string =>
  JSON.stringify(record, 'crestUri' in record ? withoutCrest : undefined);

const escaped = (character: string): string =>
  `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;

/**
 * A record's JSON in ASCII, and the bytes of its plain JSON. Each is written out once, so a save
 * costs little more than what has changed. One fada or curly apostrophe left in would make the
 * engine hold the whole team's text at two bytes a character, which is slower to store.
 */
const written = memoizeWeak((record: object) => {
  const plain = plainJson(record);
  const ascii = plain.replace(/[\u0080-\uffff]/g, escaped);
  return { ascii, bytes: ascii === plain ? plain.length : utf8.encode(plain).length };
});

/** The bytes of the records that are not in the same place in the other document. */
function bytesApart(document: TeamDocument, other?: TeamDocument): number {
  const bytesIn = (records: object[], others: object[] = []): number =>
    records === others
      ? 0
      : sumOf(records, (record, at) => (record === others[at] ? 0 : written(record).bytes + 1));
  return (
    bytesIn([document.team], other && [other.team]) +
    sumOf(RECORD_KINDS, (kind) => bytesIn(document[kind], other?.[kind]))
  );
}

const sizes = new WeakMap<TeamDocument, number>();

/**
 * The size of a team's stored document in plain UTF-8, rounded up. Given the document that it was edited
 * from, only the difference is measured, since every tap asks.
 */
export function storedBytes(document: TeamDocument, earlier?: TeamDocument): number {
  const size =
    sizes.get(document) ??
    bytesApart(document, earlier) +
      (earlier ? storedBytes(earlier) - bytesApart(earlier, document) : ENVELOPE_BYTES);
  sizes.set(document, size);
  return size;
}

/** The crest is left out. It is stored under `crestKey`. */
export function writeStoredTeam(document: TeamDocument, crestKey: string | null): string {
  function joined(write: (record: object) => string): string {
    const lists = RECORD_KINDS.map((kind) => `"${kind}":[${document[kind].map(write).join(',')}]`);
    const head = `"version":${DATA_VERSION},"crestKey":${JSON.stringify(crestKey)}`;
    return `{${head},"team":${write(document.team)},${lists.join(',')}}`;
  }
  const text = joined((record) => written(record).ascii);
  return text.length + ENVELOPE_BYTES <= MOST_BYTES ? text : joined(plainJson);
}

export interface TeamReading extends Salvage {
  crestKey: string | null;
}

/** The team, if it keeps every rule that Restore would hold it to. */
function wholeTeam(json: JsonObject, teamId: string): TeamDocument | null {
  const { success, output } = v.safeParse(storedTeamSchema, json, { abortEarly: true });
  if (!success) return null;
  const document = { ...output, team: { ...output.team, crestUri: null } };
  const isItsOwn =
    document.team.id === teamId &&
    RECORD_KINDS.every((kind) => document[kind].every((record) => record.teamId === teamId));
  return isItsOwn && !inconsistencyIn(document) ? document : null;
}

/** Reads all that it can, and names the rest in `losses`. It throws if there is no team to open. */
export function readStoredTeam(text: string, teamId: string): TeamReading {
  const damaged = (cause: string): Error => new Error(`Its data is damaged. ${cause}`);
  const json = parseOr(v.pipe(v.string(), v.parseJson()), text, () => damaged('It is cut short.'));
  if (isFromNewerApp(json)) throw new Error('It was saved by a newer version of the app.');
  const stored = parseOr(envelopeSchema, upgrade(json), damaged);
  const document = wholeTeam(stored, teamId);
  const reading = document ? { document, losses: [] } : salvage(stored, teamId);
  // Measuring writes out every record, which the first tap and the first save are then spared.
  storedBytes(reading.document);
  return { ...reading, crestKey: stored.crestKey };
}
