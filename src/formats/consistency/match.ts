import { hasPlayed, isNamed, isOutfieldIn, placesIn, playersIn, startersOf } from '../../rules';
import { MOST_NAMED, type Lineup, type Match, type Play, type Slots } from '../../types';
import { hasRepeats } from '../../utils';

const areOutfield = (slots: Slots, ids: readonly string[] = []): boolean =>
  !hasRepeats(ids) && ids.every((id) => isOutfieldIn(slots, id));

function playFault(match: Lineup, { field, substitutions, up }: Play): string | null {
  const playing = playersIn(field);
  if (placesIn(field).join() !== placesIn(match.slots).join()) {
    return 'has places on the field that its starting team lacks';
  }
  if (hasRepeats(playing)) return 'has a player on the field twice';
  if (!playing.every((id) => hasPlayed(match, id))) {
    return 'has a player on the field who neither started nor came on';
  }
  if (!substitutions.flat().every((id) => id === null || isNamed(match, id))) {
    return 'has a substitution of a player who is not named';
  }
  return areOutfield(field, up) ? null : 'has a player staying up who is not on the field';
}

function lineupFault(match: Lineup, isKnown: (id: string) => boolean): string | null {
  const listed = [...startersOf(match), ...match.subs, ...match.leftOut, ...(match.away ?? [])];
  const others = [
    ...Object.keys(match.jerseys ?? {}),
    ...(match.benchedByHand ?? []),
    ...(match.captain ? [match.captain] : []),
  ];
  if (![...listed, ...others].every(isKnown)) return 'names a player who is not in the squad';
  if (hasRepeats(listed)) return 'names a player twice';
  if (Object.keys(match.slots).length + match.subs.length > MOST_NAMED) {
    return `has too many subs, since a match names ${MOST_NAMED} at most`;
  }
  if (!areOutfield(match.slots, [...match.threeUp, ...(match.threeUpDraft ?? [])])) {
    return 'has a three-up that is not three outfield starters';
  }
  return match.play ? playFault(match, match.play) : null;
}

export const matchFault = (match: Match, isKnown: (id: string) => boolean): string | null =>
  lineupFault(match, isKnown) ??
  (match.beforeMove ? lineupFault(match.beforeMove.lineup, isKnown) : null);
