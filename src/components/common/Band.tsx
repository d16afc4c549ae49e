import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useClubColours } from '../../contexts';
import { paint, reach, space, useLargeText } from '../../theme';
import { IconAction, type IconActionProps } from './IconAction';
import { Words } from './Words';

export interface BandProps {
  title: string;
  /** A second line. The band then keeps to two lines, so that the pitch below it keeps its room. */
  subtitle?: string;
  back?: IconActionProps;
  actions?: IconActionProps[];
}

function StatusBarWhileShown({ ink }: { ink: string }): ReactElement | null {
  return useIsFocused() ? <StatusBar style={ink === paint.onDark ? 'light' : 'dark'} /> : null;
}

/** The header, in the club's first colour over a stripe of its second. */
export function Band({ title, subtitle, back, actions = [] }: BandProps): ReactElement {
  const { primary, onPrimary, secondary } = useClubColours();
  const { top } = useSafeAreaInsets();
  const kind = useLargeText() || subtitle ? 'strong' : 'title';
  const lines = subtitle ? 1 : undefined;
  return (
    <View
      style={[styles.band, { paddingTop: top, backgroundColor: primary, borderColor: secondary }]}
    >
      <StatusBarWhileShown ink={onPrimary} />
      <View style={[styles.side, back && { minWidth: reach.target }]}>
        {back && <IconAction {...back} colour={onPrimary} />}
      </View>
      <View style={styles.titles}>
        <Words kind={kind} role="heading" colour={onPrimary} centred numberOfLines={lines}>
          {title}
        </Words>
        {subtitle !== undefined && (
          <Words kind="tag" colour={onPrimary} centred numberOfLines={lines}>
            {subtitle}
          </Words>
        )}
      </View>
      <View style={[styles.side, styles.end, { minWidth: actions.length * reach.target }]}>
        {actions.map((action) => (
          <IconAction key={action.label} {...action} colour={onPrimary} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderBottomWidth: 4,
  },
  side: { flex: 1, flexDirection: 'row' },
  end: { justifyContent: 'flex-end' },
  titles: { flexShrink: 1, minHeight: 52, justifyContent: 'center', padding: space.xs },
});
