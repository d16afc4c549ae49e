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
  /** A second line. The header then keeps to two lines, so that the pitch below it keeps its room. */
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
  const isLarge = useLargeText();
  // Equal sides put the title in the middle. Large text needs the room, and starts at the left.
  const sides = !isLarge && { width: Math.max(back ? 1 : 0, actions.length) * metrics.target };
  return (
    <View
      style={[styles.header, { paddingTop: top, backgroundColor: primary, borderColor: secondary }]}
    >
      <StatusBarWhileShown ink={onPrimary} />
      <View style={[styles.side, sides]}>
        {back && <IconAction {...back} colour={onPrimary} />}
      </View>
      <View style={styles.titles}>
        <AppText
          kind={isLarge || subtitle ? 'strong' : 'title'}
          role="heading"
          colour={onPrimary}
          centred={!isLarge}
          numberOfLines={subtitle ? 1 : undefined}
        >
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText kind="tag" colour={onPrimary} centred={!isLarge} numberOfLines={1}>
            {subtitle}
          </AppText>
        )}
      </View>
      <View style={[styles.side, styles.end, sides]}>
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
  side: { flexDirection: 'row' },
  end: { justifyContent: 'flex-end' },
  titles: { flex: 1, minHeight: 52, justifyContent: 'center', padding: space.xs },
});
