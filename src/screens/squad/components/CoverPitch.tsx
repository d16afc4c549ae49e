import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import { AppText, Touchable } from '../../../components/common';
import { JERSEY_SCALE, PitchMarkings } from '../../../components/game';
import { usePlayers, useTeam } from '../../../hooks';
import { coverFor, nameOf, plateNames, POSITION_FACTS, type Cover } from '../../../rules';
import { palette, radii, space, TONES, type Tone } from '../../../theme';
import type { Position } from '../../../types';
import { spoken } from '../../../utils';
import { POSITION_ROWS } from './PositionPicker';

/** A plate has room for this many lines of names. Its sheet lists them all. */
const MOST_LINES = 3;

function strength(position: Position, { available, spare }: Cover): { words: string; tone: Tone } {
  if (spare < 0) return { words: available.length === 0 ? 'Nobody' : 'One short', tone: 'bad' };
  if (spare === 0)
    return { words: position === 'GK' ? 'No second keeper' : 'No cover', tone: 'caution' };
  return { words: `${available.length} available`, tone: 'good' };
}

interface CoverPitchProps {
  onOpen(position: Position): void;
}

function CoverPlate({ position, onOpen }: CoverPitchProps & { position: Position }): ReactElement {
  const players = usePlayers();
  const cover = coverFor(players, position);
  const { available } = cover;
  const { words, tone } = strength(position, cover);
  const isThin = tone !== 'good';
  const named = available.length > MOST_LINES ? available.slice(0, MOST_LINES - 1) : available;
  return (
    <Touchable
      label={spoken(
        POSITION_FACTS[position].en,
        words,
        ...available.map((player) => nameOf(player, players)),
      )}
      onPress={() => onOpen(position)}
      style={[
        styles.plate,
        (position === 'GK' || position === 'MF') && styles.wide,
        isThin && { backgroundColor: TONES[tone].wash, borderColor: TONES[tone].ink },
      ]}
    >
      <AppText
        kind="tag"
        centred
        maxScale={JERSEY_SCALE}
        colour={isThin ? TONES[tone].ink : palette.goodWash}
      >
        {isThin ? `${position} · ${words}` : position}
      </AppText>
      {named.map(({ id }) => (
        <AppText
          key={id}
          kind="plate"
          centred
          numberOfLines={1}
          maxScale={JERSEY_SCALE}
          colour={isThin ? palette.ink : palette.onDark}
        >
          {plateNames(players).get(id)}
        </AppText>
      ))}
      {named.length < available.length && (
        <AppText kind="plate" centred maxScale={JERSEY_SCALE} colour={palette.onDark}>
          {`and ${available.length - named.length} more`}
        </AppText>
      )}
    </Touchable>
  );
}

/** The names at each position. Well-covered plates sink into the grass, so thin ones stand out. */
export function CoverPitch({ onOpen }: CoverPitchProps): ReactElement {
  const code = useTeam(({ team }) => team.code);
  const [size, setSize] = useState<LayoutRectangle | null>(null);
  return (
    <View style={styles.pitch} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      {size && <PitchMarkings width={size.width} height={size.height} code={code} />}
      {POSITION_ROWS.map((row) => (
        <View key={row[0]} style={styles.row}>
          {row.map((position) => (
            <CoverPlate key={position} position={position} onOpen={onOpen} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pitch: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: space.s,
    overflow: 'hidden',
    paddingVertical: space.xl,
    paddingHorizontal: space.s,
    borderRadius: radii.card,
    backgroundColor: palette.grass,
  },
  row: { flexDirection: 'row', justifyContent: 'space-evenly', alignItems: 'center' },
  plate: {
    width: '32%',
    padding: space.hair,
    borderRadius: radii.tag,
    borderWidth: 2,
    borderColor: palette.emptyPlate,
    backgroundColor: palette.emptyPlate,
  },
  wide: { width: '50%' },
});
