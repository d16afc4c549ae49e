import type { TrainingSession } from '../../types';

export function sessionFault(
  { present, sides, standInKeepers }: TrainingSession,
  isKnown: (id: string) => boolean,
): string | null {
  if (![present, standInKeepers, ...sides].every((ids) => ids.every(isKnown)))
    return 'names a player who is not in the squad';
  const unplaced = new Set(present);
  if (unplaced.size < present.length) return 'names a player twice';
  const extras = sides.flatMap((side) => side.filter((id) => !unplaced.delete(id)));
  if (extras.some((id) => present.includes(id))) return 'names a player twice';
  if (sides.length > 0 && extras.length + unplaced.size > 0)
    return 'has sides that do not match who was present';
  return standInKeepers.every((id) => sides.some((side) => side.includes(id)))
    ? null
    : 'has a stand-in keeper who is on no side';
}
