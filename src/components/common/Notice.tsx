import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, paint, space, TONES, type Tone } from '../../theme';
import { Glyph, type GlyphName } from './Glyph';
import { layout } from './layout';
import { Words } from './Words';

interface NoticeProps {
  headline: string;
  detail?: string;
  tone?: Tone;
  icon?: GlyphName;
  children?: ReactNode;
}

const ICONS: Record<Tone, GlyphName> = {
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
  return (
    <View
      role={tone === 'bad' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: wash }]}
    >
      <Glyph name={icon ?? ICONS[tone]} size={20} colour={ink} />
      <View style={[layout.fill, layout.tight]}>
        <Words kind="label" colour={ink}>
          {headline}
        </Words>
        {detail !== undefined && (
          <Words kind="detail" colour={paint.ink}>
            {detail}
          </Words>
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: space.s, padding: space.m, borderRadius: corner.card },
});
