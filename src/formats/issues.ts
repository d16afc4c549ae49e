import * as v from 'valibot';

/** "players 3, rating: Use a whole number from 1 to 5 (found 9)". */
export function describeIssue(issue: v.BaseIssue<unknown>): string {
  const where = (issue.path ?? [])
    .map(({ key }) => (typeof key === 'number' ? ` ${key + 1}` : `, ${String(key)}`))
    .join('')
    .slice(2);
  if (issue.input === undefined) return `${where} is missing.`;
  const isShort = typeof issue.input !== 'object' && String(issue.input).length <= 30;
  return `${where}: ${issue.message}${isShort ? ` (found ${JSON.stringify(issue.input)})` : ''}.`;
}

/** Parses by schema, or throws what `refuse` makes of the first fault. */
export function parseOr<Schema extends v.GenericSchema>(
  schema: Schema,
  input: unknown,
  refuse: (cause: string) => Error,
): v.InferOutput<Schema> {
  const result = v.safeParse(schema, input, { abortEarly: true });
  if (!result.success) throw refuse(describeIssue(result.issues[0]));
  return result.output;
}
