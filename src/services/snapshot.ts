import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { SHARPNESS, type Snapshot } from './snapshot.types';

export const snapshot = {
  take: (view, { width, height }) => {
    // view-shot takes points on iOS and pixels on Android.
    const scale = Platform.OS === 'ios' ? SHARPNESS / PixelRatio.get() : SHARPNESS;
    return captureRef(view, {
      format: 'png',
      result: 'base64',
      width: Math.round(width * scale),
      height: Math.round(height * scale),
    });
  },
} satisfies Snapshot;
