import { useState, type ReactElement } from 'react';
import * as v from 'valibot';
import { daySchema } from '../types';
import type { DayPickerProps, Picker, PickerProps, TimePickerProps } from './DayPicker.types';

const WHOLE = { date: daySchema, time: v.pipe(v.string(), v.isoTime()) };

interface BrowserPickerProps extends PickerProps {
  type: keyof typeof WHOLE;
  value: string;
  onPick(value: string): void;
}

function BrowserPicker({
  label,
  type,
  value,
  onPick,
  textStyle,
}: BrowserPickerProps): ReactElement {
  // The browser reports a half-typed value as empty. It is shown, but not passed on.
  const [typed, setTyped] = useState<string | null>(null);
  return (
    <input
      type={type}
      aria-label={label}
      max={type === 'date' ? '9999-12-31' : undefined}
      value={typed ?? value}
      onChange={({ target }) => {
        const isWhole = v.is(WHOLE[type], target.value);
        setTyped(isWhole ? null : target.value);
        if (isWhole) onPick(target.value);
      }}
      onBlur={() => setTyped(null)}
      style={{
        ...textStyle,
        flex: 1,
        minWidth: 0,
        minHeight: 48,
        padding: 0,
        border: 0,
        background: 'none',
      }}
    />
  );
}

export const DayPicker = (({ day, ...field }: DayPickerProps): ReactElement => (
  <BrowserPicker {...field} type="date" value={day} />
)) satisfies Picker<DayPickerProps>;

export const TimePicker = (({ time = '', ...field }: TimePickerProps): ReactElement => (
  <BrowserPicker {...field} type="time" value={time} />
)) satisfies Picker<TimePickerProps>;
