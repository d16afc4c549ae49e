import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, type StyleProp, type TextStyle } from 'react-native';
import { capStyle, paint } from '../../theme';

export type GlyphName = keyof typeof MaterialCommunityIcons.glyphMap;

interface GlyphProps {
  /** Several names are drawn in a row, as one piece of text. */
  name: GlyphName | GlyphName[];
  size?: number;
  colour?: string;
  style?: StyleProp<TextStyle>;
}

/** An icon. It is decoration: whatever holds it carries the label. */
export const Glyph = memo(function Glyph({
  name,
  size = 24,
  colour = paint.quiet,
  style,
}: GlyphProps): ReactElement {
  const codes = [name].flat().map((one) => Number(MaterialCommunityIcons.glyphMap[one]));
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, { fontSize: size, color: colour }, capStyle(1), style]}
    >
      {String.fromCodePoint(...codes)}
    </Text>
  );
});

const styles = StyleSheet.create({ glyph: { fontFamily: MaterialCommunityIcons.getFontFamily() } });
