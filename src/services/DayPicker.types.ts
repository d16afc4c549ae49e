import type { ReactElement } from 'react';
import type { TextStyle } from 'react-native';

export interface DayPickerProps {
  label: string;
  /** `YYYY-MM-DD`. */
  day: string;
  onPick(day: string): void;
  textStyle: Pick<TextStyle, 'fontFamily' | 'fontSize'> & { color: string };
}

export type DayPickerComponent = (props: DayPickerProps) => ReactElement;
