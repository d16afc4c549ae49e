import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useClubColours } from '../../contexts';
import { corner, lift, reach, space } from '../../theme';
import { Glyph } from './Glyph';
import { Tap, type TapProps } from './Tap';

export function AddButton(tap: Pick<TapProps, 'label' | 'onPress'>): ReactElement {
  const { fill, onFill } = useClubColours();
  return (
    <Tap {...tap} style={[styles.button, { backgroundColor: fill }]}>
      <Glyph name="plus" size={28} colour={onFill} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: space.l,
    bottom: space.l,
    width: reach.control,
    height: reach.control,
    alignItems: 'center',
    borderRadius: corner.round,
    ...lift.floating,
  },
});
