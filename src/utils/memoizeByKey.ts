import { memoizeWeak } from './memoizeWeak';

/** Works out a value once for each object and key. */
export function memoizeByKey<Subject extends object, Key, Value>(
  work: (subject: Subject, key: Key) => Value,
): (subject: Subject, key: Key) => Value {
  const knownOf = memoizeWeak((_: Subject) => new Map<Key, Value>());
  return (subject, key) => {
    const known = knownOf(subject);
    if (!known.has(key)) known.set(key, work(subject, key));
    return known.get(key) as Value;
  };
}
