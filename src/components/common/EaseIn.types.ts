import type { ViewProps } from 'react-native';

export interface EaseInProps extends ViewProps {
  /** A sheet slides up from below the screen. A toast fades as it rises a little. */
  motion: 'slide' | 'fade';
}

export const EASE_IN_MS = 200;
export const FADE_RISE = 12;
