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
import { usePitchParts, type OpenPitch } from './openPitch';
import { placeWords } from './pitchWords';
import { tapSlot } from './playerGestures';

interface PlaceFacts extends Omit<JerseyWithNameProps, 'jerseyHeight'> {
  label: string;
  isSelected?: boolean;
  /** A place that suits the selected player. */
  isLit?: boolean;
}

/** A place that the side does not use shows only while a starter could be moved to it. */
const unusedPlace = (
  slot: Slot,
  { match }: OpenPitch,
  moverId: string | null,
): PlaceFacts | null =>
  moverId !== null && !match.play && isOutfieldIn(match.slots, moverId)
    ? {
        label: `Unused place at ${placeWords(slot)}`,
        plate: positionOf(slot),
        number: null,
        kind: 'unused',
      }
    : null;

function placeFacts(slot: Slot, pitch: OpenPitch, shown: PitchState): PlaceFacts | null {
  const { match, field, named } = pitch;
  if (!(slot in field)) return unusedPlace(slot, pitch, shown.playerId);
  const [player, selected] = [pitch.player(field[slot]), pitch.player(shown.playerId)];
  const empty = !player && named.starters.find((place) => place.slot === slot && !place.player);
  const number = player ? pitch.numberOf(player.id) : empty ? empty.number : null;
  const isSelected = player ? player === selected : slot === shown.slot;
  const isGuess = player && match.guessed.includes(slot);
  const isCaptain = player && match.captain === player.id;
  const staysUp = player && threeUpTicks(match).includes(player.id);
  const isLit = !isSelected && selected !== undefined && fitsPlace(selected, slot, field);
  return {
    label: spoken(
      slotName(slot),
      spokenNumber(number),
      player ? pitch.name(player) : 'empty',
      isCaptain && 'captain',
      isGuess && 'guessed',
      staysUp && 'stays up',
      isLit && 'preferred',
    ),
    plate: player ? pitch.plate(player) : positionOf(slot),
    kind: starterKind(slot, player ?? null),
    ...{ number, isGuess, isCaptain, staysUp, isSelected, isLit },
  };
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
  const facts = usePitchParts(matchId, (pitch, shown) => placeFacts(slot, pitch, shown));
  if (!facts) return null;
  const { label, isSelected, isLit, plate, number, kind, isGuess, isCaptain, staysUp } = facts;
  return (
    <Touchable
      label={label}
      chosen={isSelected}
      onPress={() => tapSlot(matchId, slot)}
      style={[
        styles.tile,
        place,
        isLit && styles.lit,
        isGuess && styles.guessed,
        isSelected && styles.selected,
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
