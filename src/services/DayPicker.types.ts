import type { ReactElement } from 'react';
import type { TextStyle } from 'react-native';

export interface PickerProps {
  label: string;
  textStyle: Pick<TextStyle, 'fontFamily' | 'fontSize'> & { color: string };
}

export interface DayPickerProps extends PickerProps {
  /** `YYYY-MM-DD`. */
  day: string;
  onPick(day: string): void;
}

export interface TimePickerProps extends PickerProps {
  /** `HH:mm`, or nothing while no time is set. */
  time: string | undefined;
  onPick(time: string): void;
}

export type Picker<Props> = (props: Props) => ReactElement;
