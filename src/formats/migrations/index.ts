import { DATA_VERSION, isJsonObject, type JsonObject } from '../../types';
import { momentToVersion2 } from './momentToVersion2';
import { sessionToVersion2 } from './sessionToVersion2';

/** How one version's fields become the next one's. A stored team, an index and a backup each have some of them. */
type Step = Record<string, Change>;
type Change = (value: unknown) => unknown;

// Whatever is not of the expected kind passes through, for the schema to name afterwards.
const record =
  (change: (json: JsonObject) => JsonObject): Change =>
  (value) =>
    isJsonObject(value) ? change(value) : value;

const each =
  (change: Change): Change =>
  (value) =>
    Array.isArray(value) ? value.map(change) : value;

const fields = (step: Step): Change =>
  record((json) => {
    const changed = { ...json };
    for (const [name, change] of Object.entries(step))
      if (name in json) changed[name] = change(json[name]);
    return changed;
  });

const withCreatedAt = fields({ createdAt: momentToVersion2 });

/** By the version that each step starts from. */
const STEPS = new Map<unknown, Step>([
  [
    1,
    {
      version: () => 2,
      exportedAt: momentToVersion2,
      team: withCreatedAt,
      teams: each(withCreatedAt),
      matches: each(fields({ updatedAt: momentToVersion2 })),
      sessions: each(record(sessionToVersion2)),
      reviews: each(withCreatedAt),
    },
  ],
]);

export const isFromNewerApp = (data: unknown): boolean =>
  isJsonObject(data) && typeof data.version === 'number' && data.version > DATA_VERSION;

/** A stored team, an index or a backup of any earlier version, in this version. It checks nothing. */
export function upgrade(data: unknown): unknown {
  const step = isJsonObject(data) && STEPS.get(data.version);
  return step ? upgrade(fields(step)(data)) : data;
}
