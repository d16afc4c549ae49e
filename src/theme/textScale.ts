import { useWindowDimensions } from 'react-native';
import type { TextScale } from './textScale.types';

export const textScale: TextScale = {
  useFontScale: () => useWindowDimensions().fontScale,
  capStyle: () => undefined,
};
