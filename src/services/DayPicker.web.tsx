import { useState, type ReactElement } from 'react';
import * as v from 'valibot';
import { daySchema } from '../types';
import type { DayPickerComponent, DayPickerProps } from './DayPicker.types';

export const DayPicker = (({ label, day, onPick, textStyle }: DayPickerProps): ReactElement => {
  // The browser reports a half-typed date as empty. It is shown, but not passed on.
  const [typed, setTyped] = useState<string | null>(null);
  return (
    <input
      type="date"
      aria-label={label}
      max="9999-12-31"
      value={typed ?? day}
      onChange={({ target: { value } }) => {
        const isWhole = v.is(daySchema, value);
        setTyped(isWhole ? null : value);
        if (isWhole) onPick(value);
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
}) satisfies DayPickerComponent;
