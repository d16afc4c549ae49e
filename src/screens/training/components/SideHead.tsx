import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common';
import { sideName } from '../../../rules';
import { BIBS, radii, space, useLargeText } from '../../../theme';
import { counted, dotted, spoken } from '../../../utils';

interface SideHeadProps {
  side: number;
  size: number;
  /** Null where ratings are not shown. */
  total: number | null;
}

export function SideHead({ side, size, total }: SideHeadProps): ReactElement {
  const { name, fill, ink } = BIBS[side]!;
  const isLarge = useLargeText();
  const facts = [counted(size, 'player'), total !== null && `total\u00A0${total}`] as const;
  return (
    <View
      accessible
      role="heading"
      aria-label={spoken(sideName(side), `${name} bibs`, ...facts)}
      style={[styles.head, isLarge && styles.inLine, { backgroundColor: fill }]}
    >
      <AppText kind="strong" colour={ink}>
        {sideName(side)}
      </AppText>
      {/* With large text the head keeps to one line, and leaves the totals to the verdict. */}
      <AppText kind="plate" colour={ink} style={styles.facts}>
        {isLarge ? facts[0] : dotted(...facts)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  head: {
    flex: 1,
    paddingHorizontal: space.s,
    paddingVertical: 3,
    borderTopLeftRadius: radii.tag,
    borderTopRightRadius: radii.tag,
  },
  inLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  facts: { fontSize: 12 },
});
