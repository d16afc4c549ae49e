import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useClubColours } from '../../contexts';
import { radii, palette, space } from '../../theme';
import { AppIcon, type IconName } from './AppIcon';
import { WrapRow, layout } from './layout';
import { Touchable, type TouchableProps } from './Touchable';
import { AppText } from './AppText';

interface ChipProps extends Pick<TouchableProps, 'label' | 'onPress' | 'role' | 'chosen'> {
  icon?: IconName;
}

export function Chip({ icon, ...tap }: ChipProps): ReactElement {
  const { fill, onFill, accent } = useClubColours();
  const ink = tap.chosen ? onFill : palette.ink;
  const shown = tap.chosen ? 'check' : icon;
  return (
    <Touchable {...tap} style={styles.target}>
      <View style={[styles.pill, tap.chosen && { backgroundColor: fill, borderColor: accent }]}>
        {shown && <AppIcon name={shown} size={16} colour={ink} />}
        <AppText kind="label" colour={ink}>
          {tap.label}
        </AppText>
      </View>
    </Touchable>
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
      {!bare && <AppText kind="label">{label}</AppText>}
      <WrapRow role="radiogroup" aria-label={label} style={styles.group}>
        {choices.map(([choice, words]) => (
          <Chip
            key={String(choice)}
            role="radio"
            label={words}
            chosen={choice === value}
            onPress={() => onChoose(choice)}
          />
        ))}
      </WrapRow>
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
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
});
