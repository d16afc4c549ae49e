import { memoizeWeak } from './memoizeWeak';

export const sumOf = <Item>(
  items: readonly Item[],
  value: (item: Item, at: number) => number,
): number => items.reduce((total, item, at) => total + value(item, at), 0);

export const without = <Item>(items: readonly Item[], unwanted: Item): Item[] =>
  items.filter((item) => item !== unwanted);

export const toggled = <Item>(items: readonly Item[], item: Item): Item[] =>
  items.includes(item) ? without(items, item) : [...items, item];

/** An index of a list that never changes in place. It is built once. */
export const byId = memoizeWeak(
  (items: readonly { id: string }[]) => new Map(items.map((item) => [item.id, item])),
) as <Item extends { id: string }>(items: readonly Item[]) => Map<string, Item>;

export const idsOf = (items: readonly { id: string }[]): string[] => items.map(({ id }) => id);

export const withId = <Item extends { id: string }>(
  items: readonly Item[],
  id: string | null | undefined,
): Item | undefined => items.find((item) => item.id === id);

/** The items that the ids name, in the ids' order. */
export function withIds<Item extends { id: string }>(
  items: readonly Item[],
  ids: readonly string[],
): Item[] {
  const known = byId(items);
  return ids.flatMap((id) => known.get(id) ?? []);
}

export function groupedBy<Item, Key>(
  items: readonly Item[],
  keyOf: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export const hasRepeats = (items: readonly unknown[]): boolean =>
  new Set(items).size < items.length;

/** The values that occur more than once. */
export const repeats = <Item>(items: readonly Item[]): Item[] =>
  [...groupedBy(items, (item) => item)].flatMap(([item, all]) => (all.length > 1 ? [item] : []));

/** Like `map`, but gives back the same list when no item changed, so nothing redraws or saves. */
export function revised<Item>(items: Item[], revise: (item: Item) => Item): Item[] {
  const next = items.map(revise);
  return next.some((item, at) => item !== items[at]) ? next : items;
}

export function shuffled<Item>(items: readonly Item[], random: () => number): Item[] {
  const result = [...items];
  for (let at = result.length - 1; at > 0; at--) {
    const other = Math.floor(random() * (at + 1));
    const held = result[at]!;
    result[at] = result[other]!;
    result[other] = held;
  }
  return result;
}
