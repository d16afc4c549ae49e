import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform, Pressable, StyleSheet, Text } from 'react-native';
import { dateOf, dayOf, spellDay } from '../utils';
import type { DayPickerComponent, DayPickerProps } from './DayPicker.types';

export const DayPicker = (({ label, day, onPick, textStyle }: DayPickerProps): ReactElement => {
  // `onChange` would also fire on cancel.
  const picker = {
    mode: 'date' as const,
    value: dateOf(day),
    onValueChange: (_: unknown, date: Date) => onPick(dayOf(date)),
  };
  return Platform.OS === 'android' ? (
    <Pressable
      role="button"
      aria-label={`${label}, ${spellDay(day)}`}
      onPress={() => DateTimePickerAndroid.open(picker)}
      style={({ pressed }) => [styles.opener, pressed && styles.pressed]}
    >
      <Text style={textStyle}>{spellDay(day)}</Text>
    </Pressable>
  ) : (
    <DateTimePicker
      {...picker}
      display="compact"
      locale="en-IE"
      themeVariant="light"
      accessibilityLabel={label}
    />
  );
}) satisfies DayPickerComponent;

const styles = StyleSheet.create({
  opener: { flex: 1, minHeight: 48, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
});
