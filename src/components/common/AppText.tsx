import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { capStyle, typography, palette, type TextVariant } from '../../theme';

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
  return (
    <Text
      allowFontScaling={maxScale !== 1}
      maxFontSizeMultiplier={maxScale}
      {...text}
      style={[
        faces[kind],
        kind === 'detail' ? styles.quiet : styles.ink,
        colour !== undefined && { color: colour },
        centred && styles.centred,
        maxScale !== undefined && capStyle(maxScale),
        style,
      ]}
    />
  );
}

const faces = StyleSheet.create({ ...typography });

const styles = StyleSheet.create({
  ink: { color: palette.ink, flexShrink: 1 },
  quiet: { color: palette.quiet, flexShrink: 1 },
  centred: { textAlign: 'center' },
});
