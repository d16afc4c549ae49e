import type { TextStyle } from 'react-native';

export interface TextScale {
  /** The user's text size, where 1 is the default. */
  useFontScale(): number;
  /** The style that, with `maxFontSizeMultiplier`, stops text growing past a scale. */
  capStyle(most: number): TextStyle | undefined;
}
