import type { TrainingSession } from '../../types';
import { hasRepeats } from '../../utils';

export function sessionFault(
  session: TrainingSession,
  isKnown: (id: string) => boolean,
): string | null {
  const present = new Set(session.present);
  const playing = session.sides.flat();
  if (![session.present, playing, session.standInKeepers].every((ids) => ids.every(isKnown)))
    return 'names a player who is not in the squad';
  if (present.size < session.present.length || hasRepeats(playing)) return 'names a player twice';
  if (
    session.sides.length > 0 &&
    (playing.length < present.size || !playing.every((id) => present.has(id)))
  ) {
    return 'has sides that do not match who was present';
  }
  return session.standInKeepers.every((id) => playing.includes(id))
    ? null
    : 'has a stand-in keeper who is on no side';
}
