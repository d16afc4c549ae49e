import type { ReactElement } from 'react';
import { Text, type StyleProp, type TextStyle } from 'react-native';
import { capStyle, ICON_FONT, ICONS, palette, type IconName } from '../../theme';
import { sharedStyle } from './sharedStyle';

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
  const codes = typeof name === 'string' ? [ICONS[name]] : name.map((one) => ICONS[one]);
  const face = sharedStyle(`icon ${size} ${colour}`, () => ({
    fontFamily: ICON_FONT,
    fontSize: size,
    color: colour,
    ...capStyle(1),
  }));
  return (
    <Text aria-hidden allowFontScaling={false} style={style ? [face, style] : face}>
      {String.fromCodePoint(...codes)}
    </Text>
  );
}
