import * as v from 'valibot';
import { upgrade } from '../../formats/migrations';
import { DATA_VERSION, idListSchema, wholeNumber } from '../../types';

/**
 * Every key but the index belongs to an edition. A restore writes a whole new edition and then
 * points the index at it, so one write decides between all the old data and all the new.
 */
export const INDEX_KEY = 'index';

export const teamKey = (edition: number, teamId: string): string => `team/${edition}/${teamId}`;

export const crestKeyPrefix = (edition: number, teamId: string): string =>
  `crest/${edition}/${teamId}/`;

export interface KeyParts {
  key: string;
  edition: number;
  /** Null for a crest. */
  teamId: string | null;
}

export const parseKeys = (keys: readonly string[]): KeyParts[] =>
  keys.flatMap((key) => {
    const [, kind, edition, rest = ''] = /^(team|crest)\/(\d+)\/([^]+)$/.exec(key) ?? [];
    return kind ? [{ key, edition: Number(edition), teamId: kind === 'team' ? rest : null }] : [];
  });

const indexSchema = v.object({
  version: v.literal(DATA_VERSION),
  edition: wholeNumber(1, Number.MAX_SAFE_INTEGER),
  teamIds: idListSchema,
});

export type Index = v.InferOutput<typeof indexSchema>;

export const readIndex = (text: string): Index => v.parse(indexSchema, upgrade(JSON.parse(text)));

export const writeIndex = (edition: number, teamIds: string[]): string =>
  JSON.stringify({ version: DATA_VERSION, edition, teamIds } satisfies Index);
