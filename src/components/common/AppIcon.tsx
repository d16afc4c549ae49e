import type { ReactElement } from 'react';
import { StyleSheet, Text, type StyleProp, type TextStyle } from 'react-native';
import { capStyle, ICON_FONT, ICONS, palette, type IconName } from '../../theme';

export type { IconName };

interface AppIconProps {
  /** Several names are drawn in a row, as one piece of text. */
  name: IconName | IconName[];
  size?: number;
  colour?: string;
  style?: StyleProp<TextStyle>;
}

/** An icon. It is decoration: whatever holds it carries the label. */
export function AppIcon({
  name,
  size = 24,
  colour = palette.quiet,
  style,
}: AppIconProps): ReactElement {
  const codes = [name].flat().map((one) => ICONS[one]);
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, { fontSize: size, color: colour }, capStyle(1), style]}
    >
      {String.fromCodePoint(...codes)}
    </Text>
  );
}

const styles = StyleSheet.create({ glyph: { fontFamily: ICON_FONT } });
