import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppIcon, type IconName } from './AppIcon';
import { Touchable, type TouchableProps } from './Touchable';

export interface IconActionProps extends Pick<TouchableProps, 'label' | 'onPress' | 'disabled'> {
  icon: IconName;
  colour?: string;
}

export function IconAction({ icon, colour, ...tap }: IconActionProps): ReactElement {
  return (
    <Touchable {...tap} style={styles.action}>
      <AppIcon name={icon} colour={colour} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ action: { alignItems: 'center' } });
