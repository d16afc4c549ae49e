import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppIcon, layout, AppText } from '../../../components/common';
import { SIDE_NAMES, sideTotal } from '../../../rules';
import { radii, palette, space, useLargeText } from '../../../theme';
import { SIDE_KEYS, type SideKey } from '../../../types';
import { counted, spellDay } from '../../../utils';
import { useOpenSession } from '../OpenSession';

interface SideHeadProps {
  side: SideKey;
  size: number;
  total: number;
}

const SideHead = memo(function SideHead({ side, size, total }: SideHeadProps): ReactElement {
  const isLarge = useLargeText();
  return (
    <View accessible style={[styles.head, { backgroundColor: palette[side] }]}>
      <View style={layout.cluster}>
        {!isLarge && <AppIcon name="tshirt-v" size={20} colour={palette.onDark} />}
        <AppText kind="strong" role="heading" colour={palette.onDark}>
          {SIDE_NAMES[side]}
        </AppText>
      </View>
      <AppText kind="detail" colour={palette.onDark}>
        {`${counted(size, 'player')}${isLarge ? '\n' : ' · '}total ${total}`}
      </AppText>
    </View>
  );
});

/** The day, and each side's colour, size and total. */
export function SideHeads(): ReactElement {
  const { session, players } = useOpenSession();
  return (
    <View style={styles.heads}>
      <AppText kind="label" centred style={styles.day}>
        {spellDay(session.date)}
      </AppText>
      {SIDE_KEYS.map((side) => (
        <SideHead
          key={side}
          side={side}
          size={session[side].length}
          total={sideTotal(session[side], players)}
        />
      ))}
    </View>
  );
}

/** One side's share of a row. */
export const HALF = { width: '48.8%' } as const;

/** Lays halves out in two columns. */
export const COLUMNS = {
  flexDirection: 'row',
  flexWrap: 'wrap',
  justifyContent: 'space-between',
  rowGap: space.xs,
} as const;

const styles = StyleSheet.create({
  heads: { ...COLUMNS, paddingVertical: space.xs, backgroundColor: palette.page },
  day: { width: '100%' },
  head: { ...HALF, paddingHorizontal: space.m, paddingVertical: 6, borderRadius: radii.card },
});
