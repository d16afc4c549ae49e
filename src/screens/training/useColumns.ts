import { useWindowDimensions } from 'react-native';
import { metrics, useFontScale } from '../../theme';

/** Room for a long surname and its padding, at the usual text size. */
const NARROWEST_COLUMN = 120;

/** How many columns of names fit across the page with no word broken. */
export function useColumns(): number {
  const width = Math.min(useWindowDimensions().width, metrics.widestPage);
  return Math.max(1, Math.floor(width / (NARROWEST_COLUMN * useFontScale())));
}
