import type { View } from 'react-native';

/** Shared images have three pixels to the point on every phone. */
export const SHARPNESS = 3;

export interface Snapshot {
  /** A PNG, as base64, of a visible and opaque view of this size in points. */
  take(view: View, size: { width: number; height: number }): Promise<string>;
}
