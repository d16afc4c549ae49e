import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { capStyle, typography, palette, type TextVariant } from '../../theme';
import { sharedStyle } from './sharedStyle';

interface AppTextProps extends TextProps {
  kind?: TextVariant;
  colour?: string;
  centred?: boolean;
  /** The most that the text may be enlarged. Only jerseys, tab labels and shared images set it. */
  maxScale?: number;
}

export function AppText({
  kind = 'body',
  colour,
  centred,
  maxScale,
  style,
  ...text
}: AppTextProps): ReactElement {
  const ink = colour ?? (kind === 'detail' ? palette.quiet : palette.ink);
  const face = sharedStyle(`${kind} ${ink} ${centred} ${maxScale}`, () => ({
    ...typography[kind],
    color: ink,
    flexShrink: 1,
    ...(centred && { textAlign: 'center' }),
    ...(maxScale !== undefined && capStyle(maxScale)),
  }));
  return (
    <Text
      allowFontScaling={maxScale !== 1}
      maxFontSizeMultiplier={maxScale}
      {...text}
      style={style ? [face, style] : face}
    />
  );
}
