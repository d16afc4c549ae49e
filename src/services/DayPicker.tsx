import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { Platform, Pressable, StyleSheet, Text } from 'react-native';
import { dateOf, dayOf, spellDay } from '../utils';
import type { DayPickerProps, Picker, PickerProps, TimePickerProps } from './DayPicker.types';

/** Where the clock starts while no time is set. */
const NOON = '12:00';
/** No clock goes forward on this day, so it has every time of day. */
const PLAIN_DAY = '2026-01-15';

interface SystemPickerProps extends PickerProps {
  mode: 'date' | 'time';
  value: Date;
  /** The value in words, or nothing while there is none. */
  words: string | undefined;
  onPick(date: Date): void;
}

/**
 * Android opens a dialog from a button. iOS draws its own control, which cannot be empty, so there
 * the button stands in until a tap gives it a value to change.
 */
function SystemPicker({
  label,
  mode,
  value,
  words,
  onPick,
  textStyle,
}: SystemPickerProps): ReactElement {
  // `onChange` would also fire on cancel.
  const picker = { mode, value, onValueChange: (_: unknown, date: Date) => onPick(date) };
  const isAndroid = Platform.OS === 'android';
  return isAndroid || words === undefined ? (
    <Pressable
      role="button"
      aria-label={`${label}, ${words ?? 'not set'}`}
      onPress={() =>
        isAndroid ? DateTimePickerAndroid.open({ ...picker, is24Hour: true }) : onPick(value)
      }
      style={({ pressed }) => [styles.opener, pressed && styles.pressed]}
    >
      <Text style={textStyle}>{words ?? 'Not set'}</Text>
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
}

export const DayPicker = (({ day, onPick, ...field }: DayPickerProps): ReactElement => (
  <SystemPicker
    {...field}
    mode="date"
    value={dateOf(day)}
    words={spellDay(day)}
    onPick={(date) => onPick(dayOf(date))}
  />
)) satisfies Picker<DayPickerProps>;

export const TimePicker = (({ time, onPick, ...field }: TimePickerProps): ReactElement => (
  <SystemPicker
    {...field}
    mode="time"
    value={dateOf(`${PLAIN_DAY}T${time ?? NOON}`)}
    words={time}
    onPick={(date) => onPick(format(date, 'HH:mm'))}
  />
)) satisfies Picker<TimePickerProps>;

const styles = StyleSheet.create({
  opener: { flex: 1, minHeight: 48, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
});
