import * as v from 'valibot';
import { upgrade } from '../../formats/migrations';
import { DATA_VERSION, idListSchema, wholeNumber } from '../../types';
import { lastBackupSchema } from './lastBackup';

/**
 * Every key but the index belongs to an edition. A restore writes a whole new edition and then
 * points the index at it, so one write decides between all the old data and all the new.
 */
export const INDEX_KEY = 'index';

export const teamKey = (edition: number, teamId: string): string => `team/${edition}/${teamId}`;

export const crestKeyPrefix = (edition: number, teamId: string): string =>
  `crest/${edition}/${teamId}/`;

/** For the text of a team that could be read only in part, once the team has been saved over it. */
export const originalKeyPrefix = (edition: number, teamId: string): string =>
  `original/${edition}/${teamId}/`;

/** Marks an edition that may be half written, so that only the index can vouch for it. */
export const restoringKey = (edition: number): string => `restoring/${edition}/mark`;

export interface KeyParts {
  key: string;
  kind: string;
  edition: number;
  /** For a team's own key, its id. */
  rest: string;
}

export const parseKeys = (keys: readonly string[]): KeyParts[] =>
  keys.flatMap((key) => {
    const [, kind, edition, rest = ''] =
      /^(team|crest|original|restoring)\/(\d+)\/([^]+)$/.exec(key) ?? [];
    return kind ? [{ key, kind, edition: Number(edition), rest }] : [];
  });

/** True for a key made of this prefix and a token. An id may itself hold a slash. */
export const isUnder = (key: string, prefix: string): boolean =>
  key.startsWith(prefix) && !key.includes('/', prefix.length);

const indexSchema = v.object({
  version: v.literal(DATA_VERSION),
  edition: wholeNumber(1, Number.MAX_SAFE_INTEGER),
  teamIds: idListSchema,
  lastBackup: v.fallback(v.nullable(lastBackupSchema), null),
});

export type Index = Omit<v.InferOutput<typeof indexSchema>, 'version'>;

/** Null if the text is not an index. */
export function readIndex(text: string): Index | null {
  const schema = v.pipe(v.string(), v.parseJson(), v.transform(upgrade), indexSchema);
  const { success, output } = v.safeParse(schema, text);
  return success ? output : null;
}

export const writeIndex = ({ edition, teamIds, lastBackup }: Index): string =>
  JSON.stringify({ version: DATA_VERSION, edition, teamIds, lastBackup });
