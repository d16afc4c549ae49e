import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo, type ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { capStyle, paint } from '../../theme';

export type GlyphName = keyof typeof MaterialCommunityIcons.glyphMap;

interface GlyphProps {
  /** Several names are drawn in a row, as one piece of text. */
  name: GlyphName | GlyphName[];
  size?: number;
  colour?: string;
}

/** An icon. It is decoration: whatever holds it carries the label. */
export const Glyph = memo(function Glyph({
  name,
  size = 24,
  colour = paint.quiet,
}: GlyphProps): ReactElement {
  const codes = [name].flat().map((one) => Number(MaterialCommunityIcons.glyphMap[one]));
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, { fontSize: size, color: colour }, capStyle(1)]}
    >
      {String.fromCodePoint(...codes)}
    </Text>
  );
});

const styles = StyleSheet.create({ glyph: { fontFamily: MaterialCommunityIcons.getFontFamily() } });
