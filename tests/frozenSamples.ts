import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

/** A file that a released version wrote. The large ones are kept compressed. */
export function frozen(name: string): string {
  const bytes = readFileSync(`tests/frozen/${name}`);
  return (name.endsWith('.gz') ? gunzipSync(bytes) : bytes).toString();
}

/** The keys and values of the phone in a frozen sample of storage. */
export const frozenEntries = (name: string): [string, string][] =>
  Object.entries(JSON.parse(frozen(name)));
