import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import {
  CARD_WIDTH,
  JerseyWithName,
  PitchDrawing,
  pitchLayout,
  starterKind,
} from '../../../components/game';
import { usePlayers, useTeam } from '../../../hooks';
import { nameOf, PITCH_ROWS, plateNames, type StartingPlace } from '../../../rules';
import type { Lineup, Player, Slot } from '../../../types';

const PITCH = pitchLayout(CARD_WIDTH, 72, 66);
/** Clear of the posts at either end. */
const END = 18;
/** How far the flanks come in when a line has nobody in its centre. */
const TUCK = 30;
/** A plate of one line, under its jersey. */
const PLATE = 18;
/** The most letters that a plate's two lines hold. */
const FULL_NAME = 32;

interface ImagePitchProps {
  lineup: Lineup;
  starters: StartingPlace[];
}

/** The pitch of the shared image. A side with fewer lines spreads them out, in larger jerseys. */
export function ImagePitch({ lineup, starters }: ImagePitchProps): ReactElement {
  const code = useTeam(({ team }) => team.code);
  const squad = usePlayers();
  const rows = PITCH_ROWS.filter((row) => row.some((slot) => slot in lineup.slots));
  const rowHeight = (PITCH.height - 2 * END) / rows.length;
  const jerseyHeight = Math.round(rowHeight * 0.3 + 21);

  function offsetsOf(slot: Slot): ViewStyle {
    const down = rows.findIndex((row) => row.includes(slot));
    const [left, centre, right] = rows[down]!;
    const lacksCentre = centre !== undefined && right !== undefined && !(centre in lineup.slots);
    return {
      top: Math.round(END + (down + 0.5) * rowHeight - (jerseyHeight + PLATE) / 2),
      marginLeft: lacksCentre ? (slot === left ? TUCK : -TUCK) : 0,
    };
  }

  function plateOf(player: Player): string {
    const name = nameOf(player, squad);
    return name.length <= FULL_NAME ? name : plateNames(squad).get(player.id)!;
  }

  return (
    <PitchDrawing pitch={PITCH} code={code}>
      {starters.map(({ slot, player, number }) => {
        if (!player) return null;
        return (
          <View key={slot} style={[PITCH.places[slot], styles.place, offsetsOf(slot)]}>
            <JerseyWithName
              isFixed
              plate={plateOf(player)}
              number={number}
              kind={starterKind(slot, player)}
              jerseyHeight={jerseyHeight}
              isCaptain={player.id === lineup.captain}
              staysUp={lineup.threeUp.includes(player.id)}
            />
          </View>
        );
      })}
    </PitchDrawing>
  );
}

const styles = StyleSheet.create({ place: { paddingHorizontal: 1 } });
