import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppIcon, Touchable, AppText, type IconName } from '../components/common';
import { useClubColours } from '../contexts';
import { palette, space } from '../theme';
import type { HubRoutes } from '../types';

const TABS: Record<keyof HubRoutes, { label: string; idle: IconName; current: IconName }> = {
  Squad: { label: 'Squad', idle: 'account-group-outline', current: 'account-group' },
  MatchDay: { label: 'Match Day', idle: 'tshirt-crew-outline', current: 'tshirt-crew' },
  Training: { label: 'Training', idle: 'whistle-outline', current: 'whistle' },
  Review: { label: 'Review', idle: 'chart-box-outline', current: 'chart-box' },
  More: {
    label: 'More',
    idle: 'dots-horizontal-circle-outline',
    current: 'dots-horizontal-circle',
  },
};

export function HubTabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { accent } = useClubColours();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name }, at) => {
        const { label, idle, current } = TABS[name as keyof HubRoutes];
        const isCurrent = at === state.index;
        const ink = isCurrent ? accent : palette.quiet;
        return (
          <Touchable
            key={key}
            role="tab"
            label={label}
            chosen={isCurrent}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <AppIcon name={isCurrent ? current : idle} colour={ink} />
            <AppText kind="tag" colour={ink} maxScale={1.2} centred>
              {label}
            </AppText>
            <View style={[styles.mark, isCurrent && { backgroundColor: accent }]} />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    backgroundColor: palette.card,
    borderTopWidth: 1,
    borderColor: palette.line,
  },
  tab: { flex: 1, alignItems: 'center', paddingVertical: 6 },
  mark: { width: 22, height: 3, marginTop: space.hair, borderRadius: 2 },
});
