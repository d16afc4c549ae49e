import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { layout } from '../../../components/common';
import { usePlayers, useShowsRatings } from '../../../hooks';
import { sideTotal } from '../../../rules';
import { palette, space } from '../../../theme';
import { groupedBy } from '../../../utils';
import { useColumns } from '../useColumns';
import { Side, type SidesProps } from './Side';
import { SideHead } from './SideHead';

/** The sides in columns, as many abreast as fit, under heads that stay in view. */
export function SidesList(props: SidesProps): ReactElement {
  const { sides } = props.split;
  const players = usePlayers();
  const showsTotals = useShowsRatings() && !props.isPast;
  const columns = useColumns();
  const abreast = columns >= sides.length ? sides.length : Math.min(columns, 2);
  const bands = [...groupedBy([...sides.keys()], (side) => Math.floor(side / abreast)).values()];

  return (
    <ScrollView
      key={sides.length}
      tabIndex={0}
      contentContainerStyle={styles.list}
      stickyHeaderIndices={bands.map((_, at) => 2 * at)}
    >
      {bands.flatMap((band, at) => [
        // A phone moves a sticky view's own style to a wrapper, so the row is one level down.
        <View key={`heads ${at}`}>
          <View style={[styles.band, styles.heads]}>
            {band.map((side) => (
              <SideHead
                key={side}
                side={side}
                size={sides[side]!.length}
                total={showsTotals ? sideTotal(sides[side]!, players) : null}
              />
            ))}
            {band.length < abreast && <View style={styles.noHead} />}
          </View>
        </View>,
        <View key={`sides ${at}`} style={[styles.band, styles.sides]}>
          {band.map((side) => (
            <Side key={side} side={side} isNarrow={abreast > 2} {...props} />
          ))}
          {band.length < abreast && <View style={layout.fill} />}
        </View>,
      ])}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.s },
  band: { flexDirection: 'row', gap: 6 },
  heads: { paddingTop: 6, backgroundColor: palette.page },
  noHead: { flex: 1, paddingHorizontal: space.s },
  sides: { paddingBottom: space.s },
});
