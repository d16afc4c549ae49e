import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppIcon, layout, Touchable, TextField, AppText } from '../../../components/common';
import type { FieldState } from '../../../hooks';
import { radii, palette, SWATCHES } from '../../../theme';
import { inkOn } from '../../../utils';

interface ColourFieldProps extends FieldState {
  label: string;
  value: string;
  onChangeText(hex: string): void;
}

export function ColourField({ label, ...field }: ColourFieldProps): ReactElement {
  return (
    <View style={layout.tight}>
      <AppText kind="label">{label}</AppText>
      <View role="radiogroup" aria-label={label} style={styles.swatches}>
        {Object.entries(SWATCHES).map(([name, hex]) => {
          const chosen = hex === field.value.toUpperCase();
          return (
            <Touchable
              key={name}
              role="radio"
              label={name}
              chosen={chosen}
              onPress={() => field.onChangeText(hex)}
              style={styles.target}
            >
              <View style={[styles.swatch, { backgroundColor: hex }]}>
                {chosen && <AppIcon name="check-bold" colour={inkOn(hex)} />}
              </View>
            </Touchable>
          );
        })}
      </View>
      <TextField {...field} label={`${label} as hex`} autoCapitalize="characters" />
    </View>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap' },
  target: { width: '16.6%', alignItems: 'center' },
  swatch: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: palette.outline,
  },
});
