import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DayPicker, TimePicker } from '../../services';
import { metrics, palette, typography } from '../../theme';
import { AppText } from './AppText';
import { IconAction } from './IconAction';
import { layout } from './layout';
import { fieldBox } from './TextField';

const TEXT_STYLE = { ...typography.body, color: palette.ink };

interface DayFieldProps {
  label: string;
  day: string;
  onPick(day: string): void;
  /** On one line with its label, to sit above a list. */
  beside?: boolean;
}

export function DayField({ beside, ...picker }: DayFieldProps): ReactElement {
  return (
    <View style={beside ? layout.row : layout.tight}>
      <AppText kind="label">{picker.label}</AppText>
      <View style={[fieldBox, layout.row, beside && styles.beside]}>
        <DayPicker {...picker} textStyle={TEXT_STYLE} />
      </View>
    </View>
  );
}

interface TimeFieldProps {
  label: string;
  time: string | undefined;
  /** Given nothing when the time is cleared. */
  onPick(time: string | undefined): void;
}

/** A time of day that may be left unset. */
export function TimeField(picker: TimeFieldProps): ReactElement {
  return (
    <View style={layout.tight}>
      <AppText kind="label">{picker.label}</AppText>
      <View style={[fieldBox, layout.row, styles.ends]}>
        <TimePicker {...picker} textStyle={TEXT_STYLE} />
        <IconAction
          label="Clear time"
          icon="close"
          disabled={picker.time === undefined}
          onPress={() => picker.onPick(undefined)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  beside: {
    flex: 1,
    minHeight: metrics.target,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  ends: { justifyContent: 'space-between' },
});
