import { startersOf, startsOutfield } from '../../rules';
import { MOST_NAMED, type Match } from '../../types';
import { hasRepeats } from '../../utils';

export function matchFault(match: Match, isKnown: (id: string) => boolean): string | null {
  const named = [...startersOf(match), ...match.subs, ...match.leftOut];
  if (!named.every(isKnown)) return 'names a player who is not in the squad';
  if (hasRepeats(named)) return 'names a player twice';
  if (Object.keys(match.slots).length + match.subs.length > MOST_NAMED) {
    return `has too many subs, since a match names ${MOST_NAMED} at most`;
  }
  if (hasRepeats(match.threeUp) || !match.threeUp.every((id) => startsOutfield(match, id))) {
    return 'has a three-up that is not three outfield starters';
  }
  return null;
}
