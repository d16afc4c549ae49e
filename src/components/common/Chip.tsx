import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useClubColours } from '../../contexts';
import { corner, paint, space } from '../../theme';
import { Glyph, type GlyphName } from './Glyph';
import { Cluster, layout } from './layout';
import { Tap, type TapProps } from './Tap';
import { Words } from './Words';

interface ChipProps extends Pick<TapProps, 'label' | 'onPress' | 'role' | 'chosen'> {
  icon?: GlyphName;
}

export function Chip({ icon, ...tap }: ChipProps): ReactElement {
  const { fill, onFill, accent } = useClubColours();
  const ink = tap.chosen ? onFill : paint.ink;
  const shown = tap.chosen ? 'check' : icon;
  return (
    <Tap {...tap} style={styles.target}>
      <View style={[styles.pill, tap.chosen && { backgroundColor: fill, borderColor: accent }]}>
        {shown && <Glyph name={shown} size={16} colour={ink} />}
        <Words kind="label" colour={ink}>
          {tap.label}
        </Words>
      </View>
    </Tap>
  );
}

interface ChoiceChipsProps<Value> {
  label: string;
  /** Leaves the label to screen readers. */
  bare?: boolean;
  choices: readonly (readonly [Value, string])[];
  value: Value;
  onChoose(value: Value): void;
}

export function ChoiceChips<Value>({
  label,
  bare,
  choices,
  value,
  onChoose,
}: ChoiceChipsProps<Value>): ReactElement {
  return (
    <View style={layout.tight}>
      {!bare && <Words kind="label">{label}</Words>}
      <Cluster role="radiogroup" aria-label={label} style={styles.group}>
        {choices.map(([choice, words]) => (
          <Chip
            key={String(choice)}
            role="radio"
            label={words}
            chosen={choice === value}
            onPress={() => onChoose(choice)}
          />
        ))}
      </Cluster>
    </View>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%' },
  group: { rowGap: 0, columnGap: 6 },
  pill: {
    minHeight: 38,
    marginVertical: space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    borderRadius: corner.sheet,
    borderWidth: 1,
    borderColor: paint.outline,
    backgroundColor: paint.card,
  },
});
