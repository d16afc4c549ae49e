import { textScale } from './textScale';

export * from './bibs';
export * from './clubPalette';
export * from './fonts';
export * from './icons';
export * from './tokens';

export const { useFontScale, capStyle } = textScale;

/** From this size, layouts that sit side by side stack instead. */
export const useLargeText = (): boolean => useFontScale() >= 1.4;
