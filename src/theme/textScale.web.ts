import type { TextStyle } from 'react-native';
import type { TextScale } from './textScale.types';

let measured: number | undefined;

/** A browser enlarges text without saying so, so the scale is measured, once. */
function measure(): number {
  const probe = document.createElement('span');
  probe.style.cssText = 'position:fixed;visibility:hidden;font-size:100px;line-height:1';
  probe.textContent = 'x';
  document.body.append(probe);
  const scale = probe.offsetHeight / 100;
  probe.remove();
  return scale;
}

const fontScale = (): number => (measured ??= measure());

export const textScale = {
  useFontScale: fontScale,
  capStyle: (most) =>
    fontScale() > most ? ({ textSizeAdjust: `${most * 100}%` } as TextStyle) : undefined,
} satisfies TextScale;
