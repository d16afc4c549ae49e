/** The dotted path of every value inside some JSON. */
export const jsonPaths = (json: unknown): string[] =>
  typeof json === 'object' && json !== null
    ? Object.entries(json).flatMap(([key, value]) => [
        key,
        ...jsonPaths(value).map((path) => `${key}.${path}`),
      ])
    : [];

/** JSON text with one value set, at a dotted path. */
export function withValueAt(text: string, path: string, value: unknown): string {
  const json = JSON.parse(text);
  const keys = path.split('.');
  keys.slice(0, -1).reduce((part, key) => part[key], json)[keys.at(-1)!] = value;
  return JSON.stringify(json);
}
