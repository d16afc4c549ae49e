import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Glyph, type GlyphName } from './Glyph';
import { Tap, type TapProps } from './Tap';

export interface IconActionProps extends Pick<TapProps, 'label' | 'onPress' | 'disabled'> {
  icon: GlyphName;
  colour?: string;
}

export function IconAction({ icon, colour, ...tap }: IconActionProps): ReactElement {
  return (
    <Tap {...tap} style={styles.action}>
      <Glyph name={icon} colour={colour} />
    </Tap>
  );
}

const styles = StyleSheet.create({ action: { alignItems: 'center' } });
