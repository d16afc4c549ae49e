import type { ReactElement } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { Touchable } from '../../../components/common';
import {
  JerseyWithName,
  spokenNumber,
  starterKind,
  type JerseyWithNameProps,
} from '../../../components/game';
import { fitsPlace, isOutfieldIn, positionOf, slotName, threeUpTicks } from '../../../rules';
import type { PitchState } from '../../../store';
import { palette, radii } from '../../../theme';
import type { Slot } from '../../../types';
import { spoken } from '../../../utils';
import { memoizeByKey } from '../../../utils/memoizeByKey';
import { usePitch, usePitchParts, type OpenPitch } from './openPitch';
import { placeWords } from './pitchWords';
import { tapSlot } from './playerGestures';

interface PlaceFacts extends Omit<JerseyWithNameProps, 'jerseyHeight'> {
  label: string;
}

const placeFacts = memoizeByKey((pitch: OpenPitch, slot: Slot): PlaceFacts => {
  const { match, field, named } = pitch;
  if (!(slot in field)) {
    const label = `Unused place at ${placeWords(slot)}`;
    return { label, plate: positionOf(slot), number: null, kind: 'unused' };
  }
  const player = pitch.player(field[slot]);
  const gap = named.starters.find((place) => place.slot === slot && !place.player);
  const number = player ? pitch.numberOf(player.id) : (gap?.number ?? null);
  const isGuess = player && match.guessed.includes(slot);
  const isCaptain = player && match.captain === player.id;
  const staysUp = player && threeUpTicks(match).includes(player.id);
  return {
    label: spoken(
      slotName(slot),
      spokenNumber(number),
      player ? pitch.name(player) : 'empty',
      isCaptain && 'captain',
      isGuess && 'guessed',
      staysUp && 'stays up',
    ),
    plate: player ? pitch.plate(player) : positionOf(slot),
    kind: starterKind(slot, player ?? null),
    number,
    isGuess,
    isCaptain,
    staysUp,
  };
});

/** A place is lit if it suits the selected player. An unused one shows only while she could take it. */
function lookOf(
  slot: Slot,
  { match, field, player }: OpenPitch,
  shown: PitchState,
): 'hidden' | 'plain' | 'lit' | 'selected' {
  const selected = player(shown.playerId);
  if (!(slot in field))
    return selected && !match.play && isOutfieldIn(field, selected.id) ? 'plain' : 'hidden';
  if (!selected) return slot === shown.slot ? 'selected' : 'plain';
  if (field[slot] === selected.id) return 'selected';
  return fitsPlace(selected, slot, field) ? 'lit' : 'plain';
}

interface PlaceTileProps {
  matchId: string;
  slot: Slot;
  /** Where it stands, and how wide. */
  place: ViewStyle;
  jerseyHeight: number;
}

/** One place on the pitch, and whoever is in it. */
export function PlaceTile({
  matchId,
  slot,
  place,
  jerseyHeight,
}: PlaceTileProps): ReactElement | null {
  const facts = usePitchParts(matchId, (pitch) => placeFacts(pitch, slot));
  const look = usePitch(matchId, (pitch, shown) => lookOf(slot, pitch, shown));
  if (look === 'hidden') return null;
  const { label, plate, number, kind, isGuess, isCaptain, staysUp } = facts;
  return (
    <Touchable
      label={spoken(label, look === 'lit' && 'preferred')}
      chosen={look === 'selected'}
      onPress={() => tapSlot(matchId, slot)}
      style={[
        styles.tile,
        place,
        look === 'lit' && styles.lit,
        isGuess && styles.guessed,
        look === 'selected' && styles.selected,
      ]}
    >
      <JerseyWithName {...{ plate, number, kind, jerseyHeight, isGuess, isCaptain, staysUp }} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Android keeps a dashed border unless it is told "solid".
  tile: {
    justifyContent: 'flex-start',
    paddingHorizontal: 1,
    borderRadius: radii.card,
    borderWidth: 2,
    borderStyle: 'solid',
    borderColor: 'transparent',
  },
  lit: { backgroundColor: palette.chalkWash, borderColor: palette.onDark },
  guessed: { borderStyle: 'dashed', borderColor: palette.spotlight },
  selected: { backgroundColor: palette.spotlight, borderColor: palette.ink },
});
