import { DATA_VERSION, isJsonObject, type JsonObject } from '../../types';
import { sessionToVersion2 } from './sessionToVersion2';

type Step = (data: JsonObject) => JsonObject;

/** Changes each record of one list. Whatever is no list or no record is left for the schema to name. */
const forEach =
  (list: string, step: Step): Step =>
  (data) => {
    const records = data[list];
    if (!Array.isArray(records)) return data;
    return { ...data, [list]: records.map((one) => (isJsonObject(one) ? step(one) : one)) };
  };

/** By the version that each step starts from. */
const STEPS = new Map<unknown, Step>([[1, forEach('sessions', sessionToVersion2)]]);

export const isFromNewerApp = (data: unknown): boolean =>
  isJsonObject(data) && typeof data.version === 'number' && data.version > DATA_VERSION;

/** A stored team, an index or a backup of any earlier version, in this version. It checks nothing. */
export function upgrade(data: unknown): unknown {
  if (!isJsonObject(data)) return data;
  const step = STEPS.get(data.version);
  return step ? upgrade({ ...step(data), version: Number(data.version) + 1 }) : data;
}
