import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, WrapRow, layout, Touchable, AppText } from '../../../components/common';
import { JERSEY_SCALE } from '../../../components/game';
import { LINE_NAMES, PITCH_ROWS, POSITION_FACTS, positionOf, positionsIn } from '../../../rules';
import { radii, palette, space } from '../../../theme';
import type { Position } from '../../../types';
import { toggled } from '../../../utils';

/** The pitch by position, so midfield is one place. */
export const POSITION_ROWS = PITCH_ROWS.map((row) => [...new Set(row.map(positionOf))]);

const SHORTCUTS: [string, Position[]][] = [
  ['Full-back line', POSITION_ROWS[1]!],
  ['Half-back line', POSITION_ROWS[2]!],
  ['Half-forward line', POSITION_ROWS[4]!],
  ['Full-forward line', POSITION_ROWS[5]!],
  ...(['backs', 'forwards'] as const).map((line): [string, Position[]] => [
    `All ${LINE_NAMES[line].toLowerCase()}`,
    positionsIn(line),
  ]),
];

interface PositionPickerProps {
  /** In order of preference. */
  positions: Position[];
  onChange(positions: Position[]): void;
}

export function PositionPicker({ positions, onChange }: PositionPickerProps): ReactElement {
  const [first] = positions;
  return (
    <View style={layout.tight}>
      <AppText kind="label">Preferred positions</AppText>
      <View style={styles.pitch}>
        {POSITION_ROWS.map((row, at) => (
          <View key={at} style={[styles.row, at % 2 === 0 && styles.mown]}>
            {row.map((position) => {
              const chosen = positions.includes(position);
              const mark = position === first ? '1st ' : chosen ? '✓ ' : '';
              return (
                <Touchable
                  key={position}
                  role="checkbox"
                  label={`${POSITION_FACTS[position].en}${position === first ? ', first choice' : ''}`}
                  chosen={chosen}
                  onPress={() => onChange(toggled(positions, position))}
                  style={styles.place}
                >
                  <AppText
                    kind="label"
                    centred
                    maxScale={JERSEY_SCALE}
                    colour={chosen ? palette.ink : palette.onDark}
                    style={[
                      styles.plate,
                      chosen && styles.chosen,
                      position === first && styles.first,
                    ]}
                  >
                    {mark + position}
                  </AppText>
                </Touchable>
              );
            })}
          </View>
        ))}
      </View>
      {/* Below the pitch, so that a longer line does not move it under the thumb. */}
      <AppText kind="detail">
        {first
          ? `First choice: ${POSITION_FACTS[first].en.toLowerCase()}`
          : 'Tap their first choice first.'}
      </AppText>
      <WrapRow style={styles.shortcuts}>
        {SHORTCUTS.map(([label, line]) => {
          const hasAll = line.every((position) => positions.includes(position));
          const next = hasAll
            ? positions.filter((one) => !line.includes(one))
            : [...new Set([...positions, ...line])];
          return (
            <Chip
              key={label}
              role="checkbox"
              label={label}
              chosen={hasAll}
              onPress={() => onChange(next)}
            />
          );
        })}
      </WrapRow>
    </View>
  );
}

const styles = StyleSheet.create({
  pitch: { overflow: 'hidden', borderRadius: radii.card, backgroundColor: palette.grass },
  row: { flexDirection: 'row', justifyContent: 'center' },
  mown: { backgroundColor: palette.mownGrass },
  place: { width: '33%', paddingHorizontal: space.xs },
  plate: {
    overflow: 'hidden',
    paddingVertical: space.s,
    borderRadius: radii.tag,
    backgroundColor: palette.emptyPlate,
  },
  chosen: { backgroundColor: palette.card },
  first: { backgroundColor: palette.spotlight },
  shortcuts: { rowGap: 0 },
});
