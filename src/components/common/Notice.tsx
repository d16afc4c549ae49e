import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, palette, space, TONES, type Tone } from '../../theme';
import { AppIcon, type IconName } from './AppIcon';
import { layout } from './layout';
import { useAnnounce } from './useAnnounce';
import { AppText } from './AppText';

interface NoticeProps {
  headline: string;
  detail?: string;
  tone?: Tone;
  icon?: IconName;
  children?: ReactNode;
}

const ICONS: Record<Tone, IconName> = {
  plain: 'information-outline',
  good: 'check-circle-outline',
  caution: 'alert-outline',
  bad: 'alert-circle-outline',
};

export function Notice({
  headline,
  detail,
  tone = 'plain',
  icon,
  children,
}: NoticeProps): ReactElement {
  const { ink, wash } = TONES[tone];
  useAnnounce(`${headline}. ${detail ?? ''}`);
  return (
    <View
      role={tone === 'bad' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: wash }]}
    >
      <AppIcon name={icon ?? ICONS[tone]} size={20} colour={ink} />
      <View style={[layout.fill, layout.tight]}>
        <AppText kind="label" colour={ink}>
          {headline}
        </AppText>
        {detail !== undefined && (
          <AppText kind="detail" colour={palette.ink}>
            {detail}
          </AppText>
        )}
        {Boolean(children) && <View style={styles.actions}>{children}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: space.s, padding: space.m, borderRadius: radii.card },
  actions: { marginTop: space.xs, gap: space.s },
});
