import * as v from 'valibot';
import {
  BLANK_PLAYER,
  emptyLineup,
  matchesAfterDelete,
  sessionsAfterDelete,
  withSkills,
} from '../rules';
import {
  isJsonObject,
  lineupSchema,
  RECORD_SCHEMAS,
  teamSchema,
  type JsonObject,
  type Player,
  type RecordKind,
  type RecordOf,
  type Team,
  type TeamDocument,
} from '../types';
import { recordInconsistency, strangersIn } from './consistency';

/** What could be read of a team, and what could not, each as a phrase: "the session on 2026-02-30". */
export interface Salvage {
  document: TeamDocument;
  losses: string[];
}

const LONG_AGO = '2000-01-01T12:00:00.000Z';

const BLANK_TEAM: Omit<Team, 'id' | 'numbering'> = {
  name: 'Unnamed team',
  code: 'football',
  clubName: '',
  crestUri: null,
  primaryColour: '#333333',
  secondaryColour: '#FFFFFF',
  officers: [],
  defaultNameLang: 'en',
  createdAt: LONG_AGO,
};

interface Repair<Subject> {
  name(json: JsonObject): string;
  /** Stand-ins for fields that cannot be read. A record that needs any other field is lost. */
  blanks: Partial<Subject>;
  forget?(record: Subject, playerId: string): Subject;
  /** For a record that contradicts itself: the part to give up, and the record without it. */
  simplify?(record: Subject): [part: string, rest: unknown];
}

const named = (words: string, name: unknown, otherwise: string): string =>
  typeof name === 'string' && name.trim() ? words + name.slice(0, 60) : otherwise;

const REPAIRS: { [Kind in RecordKind]: Repair<RecordOf<Kind>> } = {
  players: {
    name: ({ nameEn }) => named('', nameEn, 'a player'),
    blanks: { ...BLANK_PLAYER, nameEn: 'Unnamed player' },
    simplify: (player) => ['positions', { ...player, positions: [...new Set(player.positions)] }],
  },
  matches: {
    name: ({ opponent }) => named('the match against ', opponent, 'a match'),
    blanks: {
      opponent: 'Unknown',
      competition: '',
      venue: 'home',
      ...emptyLineup(),
      updatedAt: LONG_AGO,
    },
    forget: (match, id) => matchesAfterDelete([match], id, new Date(match.updatedAt))[0]!,
    simplify: (match) => [
      'team',
      {
        ...withoutFields(match, [...Object.keys(lineupSchema.entries), 'beforeMove']),
        ...emptyLineup(),
      },
    ],
  },
  sessions: {
    name: ({ date }) => named('the session on ', date, 'a session'),
    blanks: {},
    forget: (session, id) => sessionsAfterDelete([session], id)[0]!,
  },
  reviews: {
    name: ({ title }) => named('the review ', title, 'a review'),
    blanks: { title: 'Untitled review', createdAt: LONG_AGO, reportText: null },
    simplify: ({ comparison: _, ...review }) => [
      'stray scores',
      withSkills(
        review,
        review.skills.map((name) => ({ name, was: name })),
        [],
      ),
    ],
  },
};

/** The fields that a manager would want to put right, in the screens' words. */
const FIELD_WORDS = new Map(
  Object.entries({
    name: 'name',
    nameEn: 'name',
    nameGa: 'Irish name',
    number: 'number',
    positions: 'positions',
    status: 'status',
    rating: 'rating',
    notes: 'notes',
    slots: 'team',
    subs: 'subs',
    createdAt: 'date',
  }),
);

const partOf = (field: string, name: string): string =>
  `${FIELD_WORDS.has(field) ? `the ${FIELD_WORDS.get(field)}` : 'a detail'} of ${name}`;

function withoutFields(json: JsonObject, fields: string[]): JsonObject {
  return Object.fromEntries(Object.entries(json).filter(([field]) => !fields.includes(field)));
}

/** Reads a record with blanks for its bad fields. The record is null if that is not enough. */
function readFields<Subject>(
  schema: v.GenericSchema<unknown, Subject>,
  json: JsonObject,
  blanks: object,
): { record: Subject | null; badFields: string[] } {
  const whole = v.safeParse(schema, json);
  if (whole.success) return { record: whole.output, badFields: [] };
  const badFields = whole.issues.map(({ path }) => String(path?.[0].key));
  const mended = v.safeParse(schema, { ...blanks, ...withoutFields(json, badFields) });
  return { record: mended.success ? mended.output : null, badFields };
}

/** All that can be read of a stored team whose text is whole but whose data breaks the rules. */
export function salvage(stored: JsonObject & { team: JsonObject }, teamId: string): Salvage {
  const losses: string[] = [];

  function readRecord<Kind extends RecordKind>(
    kind: Kind,
    json: JsonObject,
    players: Player[],
  ): RecordOf<Kind> | null {
    const { name, blanks, forget, simplify }: Repair<RecordOf<Kind>> = REPAIRS[kind];
    const schema = RECORD_SCHEMAS[kind] as v.GenericSchema<unknown, RecordOf<Kind>>;
    const { record, badFields } = readFields(schema, { ...json, teamId }, blanks);
    if (!record) return null;
    const parts = badFields.map((field) => partOf(field, name(json)));
    const strangers = strangersIn(kind, record, players);
    if (strangers.length > 0) parts.push('the places of a lost player in matches and sessions');
    let kept = forget ? strangers.reduce(forget, record) : record;
    if (simplify && recordInconsistency(kind, kept, players)) {
      const [part, rest] = simplify(kept);
      parts.push(`the ${part} of ${name(json)}`);
      kept = v.parse(schema, rest);
    }
    if (recordInconsistency(kind, kept, players)) return null;
    losses.push(...parts);
    return kept;
  }

  function readList<Kind extends RecordKind>(kind: Kind, players: Player[]): RecordOf<Kind>[] {
    const list: unknown = stored[kind];
    if (!Array.isArray(list)) losses.push(`all ${kind}`);
    const kept = new Map<string, RecordOf<Kind>>();
    for (const item of Array.isArray(list) ? list : []) {
      const json = isJsonObject(item) ? item : {};
      const record = kept.has(json.id as string) ? null : readRecord(kind, json, players);
      if (record) kept.set(record.id, record);
      else losses.push(REPAIRS[kind].name(json));
    }
    return [...kept.values()];
  }

  const details = { ...stored.team, id: teamId, crestUri: null };
  const { record: team, badFields } = readFields(teamSchema, details, BLANK_TEAM);
  losses.push(...badFields.map((field) => partOf(field, 'the team')));
  const players = readList('players', []);
  const document = {
    team: team!,
    players,
    matches: readList('matches', players),
    sessions: readList('sessions', players),
    reviews: readList('reviews', players),
  };
  return { document, losses: [...new Set(losses)] };
}
