import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { capStyle, lettering, paint, type Lettering } from '../../theme';

interface WordsProps extends TextProps {
  kind?: Lettering;
  colour?: string;
  centred?: boolean;
  /** The most that the text may be enlarged. Only jerseys, tab labels and shared images set it. */
  mostScale?: number;
}

export function Words({
  kind = 'body',
  colour,
  centred,
  mostScale,
  style,
  ...text
}: WordsProps): ReactElement {
  return (
    <Text
      allowFontScaling={mostScale !== 1}
      maxFontSizeMultiplier={mostScale}
      {...text}
      style={[
        faces[kind],
        kind === 'detail' ? styles.quiet : styles.ink,
        colour !== undefined && { color: colour },
        centred && styles.centred,
        mostScale !== undefined && capStyle(mostScale),
        style,
      ]}
    />
  );
}

const faces = StyleSheet.create({ ...lettering });

const styles = StyleSheet.create({
  ink: { color: paint.ink, flexShrink: 1 },
  quiet: { color: paint.quiet, flexShrink: 1 },
  centred: { textAlign: 'center' },
});
