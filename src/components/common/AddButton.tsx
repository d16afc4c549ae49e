import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useClubColours } from '../../contexts';
import { radii, elevation, metrics, space } from '../../theme';
import { AppIcon } from './AppIcon';
import { Touchable, type TouchableProps } from './Touchable';

export function AddButton(tap: Pick<TouchableProps, 'label' | 'onPress'>): ReactElement {
  const { fill, onFill } = useClubColours();
  return (
    <Touchable {...tap} style={[styles.button, { backgroundColor: fill }]}>
      <AppIcon name="plus" size={28} colour={onFill} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: space.l,
    bottom: space.l,
    width: metrics.control,
    height: metrics.control,
    alignItems: 'center',
    borderRadius: radii.round,
    ...elevation.floating,
  },
});
