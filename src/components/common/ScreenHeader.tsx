import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useClubColours } from '../../contexts';
import { palette, metrics, space, useLargeText } from '../../theme';
import { IconAction, type IconActionProps } from './IconAction';
import { AppText } from './AppText';

export interface ScreenHeaderProps {
  title: string;
  /** A second line. The band then keeps to two lines, so that the pitch below it keeps its room. */
  subtitle?: string;
  back?: IconActionProps;
  actions?: IconActionProps[];
}

function StatusBarWhileShown({ ink }: { ink: string }): ReactElement | null {
  return useIsFocused() ? <StatusBar style={ink === palette.onDark ? 'light' : 'dark'} /> : null;
}

/** The header, in the club's first colour over a stripe of its second. */
export function ScreenHeader({
  title,
  subtitle,
  back,
  actions = [],
}: ScreenHeaderProps): ReactElement {
  const { primary, onPrimary, secondary } = useClubColours();
  const { top } = useSafeAreaInsets();
  const kind = useLargeText() || subtitle ? 'strong' : 'title';
  const lines = subtitle ? 1 : undefined;
  return (
    <View
      style={[styles.header, { paddingTop: top, backgroundColor: primary, borderColor: secondary }]}
    >
      <StatusBarWhileShown ink={onPrimary} />
      <View style={[styles.side, back && { minWidth: metrics.target }]}>
        {back && <IconAction {...back} colour={onPrimary} />}
      </View>
      <View style={styles.titles}>
        <AppText kind={kind} role="heading" colour={onPrimary} centred numberOfLines={lines}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText kind="tag" colour={onPrimary} centred numberOfLines={lines}>
            {subtitle}
          </AppText>
        )}
      </View>
      <View style={[styles.side, styles.end, { minWidth: actions.length * metrics.target }]}>
        {actions.map((action) => (
          <IconAction key={action.label} {...action} colour={onPrimary} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderBottomWidth: 4,
  },
  side: { flex: 1, flexDirection: 'row' },
  end: { justifyContent: 'flex-end' },
  titles: { flexShrink: 1, minHeight: 52, justifyContent: 'center', padding: space.xs },
});
