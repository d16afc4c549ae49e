import { memo, useMemo, useState, type ReactElement } from 'react';
import {
  Animated,
  Platform,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import { useHasOpened, AppText } from '../../../components/common';
import type { Reviewed } from '../../../rules';
import { palette, metrics, space, useFontScale } from '../../../theme';
import { sumOf } from '../../../utils';
import { indexAt, inView, laidOut, rowHeight } from '../gridLayout';
import { useIsChanged } from '../useScore';
import { ScoreCell } from './ScoreCell';

export interface ScoringProps {
  reviewId: string;
  roster: Reviewed[];
  skills: string[];
  isFinal: boolean;
}

/** The band, the switches and the tools, none of which the grid is drawn under. */
const OTHER_HEIGHT = 200;
const NAME_PADDING = 22;

const NameCell = memo(function NameCell({
  reviewId,
  player,
  top,
  height,
}: {
  reviewId: string;
  player: Reviewed;
  top: number;
  height: number;
}) {
  const isChanged = useIsChanged(reviewId, player.id);
  return (
    <View
      accessible
      testID="name-cell"
      style={[styles.name, { top, height }, isChanged && styles.changed]}
    >
      <AppText kind="plate">{player.name}</AppText>
      {isChanged && <View role="img" aria-label="changed" style={styles.dot} />}
    </View>
  );
});

/** Players by skills. Only the cells near the screen are drawn, and the headings stay in view. */
export const ScoreGrid = memo(function ScoreGrid({
  reviewId,
  roster,
  skills,
  isFinal,
}: ScoringProps): ReactElement {
  const screen = useWindowDimensions();
  const scale = Math.max(1, useFontScale());
  const [firstRow, setFirstRow] = useState(0);
  const [firstColumn, setFirstColumn] = useState(0);
  const [across] = useState(() => new Animated.Value(0));

  const gridWidth = Math.min(screen.width, metrics.widestPage);
  const nameWidth = Math.min(112 * scale, gridWidth * 0.5);
  const width = 60 + 44 * scale;
  const allRows = useMemo(
    () => laidOut(roster, ({ name }) => rowHeight(name, nameWidth - NAME_PADDING, scale)),
    [roster, nameWidth, scale],
  );
  const allColumns = useMemo(() => laidOut(skills, () => width), [skills, width]);
  const spare = useHasOpened() ? 1 : 0;
  const rows = inView(allRows, firstRow, screen.height - OTHER_HEIGHT, spare);
  const columns = inView(allColumns, firstColumn, gridWidth - nameWidth, spare);

  const onScrollAcross = Animated.event([{ nativeEvent: { contentOffset: { x: across } } }], {
    useNativeDriver: Platform.OS !== 'web',
    listener: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
      setFirstColumn(indexAt(allColumns, nativeEvent.contentOffset.x)),
  });

  return (
    <View style={styles.grid}>
      <View style={styles.headings}>
        <View testID="skill-headings" style={[styles.window, { marginLeft: nameWidth }]}>
          <Animated.View
            style={[
              styles.strip,
              {
                width: width * skills.length,
                transform: [{ translateX: Animated.multiply(across, -1) }],
              },
            ]}
          >
            {skills.map((skill) => (
              <AppText key={skill} kind="plate" centred style={[styles.skill, { width }]}>
                {skill}
              </AppText>
            ))}
          </Animated.View>
        </View>
      </View>
      <ScrollView
        testID="score-rows"
        tabIndex={0}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setFirstRow(indexAt(allRows, nativeEvent.contentOffset.y))}
        contentContainerStyle={[styles.body, { height: sumOf(allRows, ({ size }) => size) }]}
      >
        <View style={{ width: nameWidth }}>
          {rows.map(({ item, start, size }) => (
            <NameCell key={item.id} reviewId={reviewId} player={item} top={start} height={size} />
          ))}
        </View>
        <Animated.ScrollView
          testID="score-columns"
          tabIndex={0}
          horizontal
          scrollEventThrottle={16}
          onScroll={onScrollAcross}
        >
          <View style={{ width: width * skills.length }}>
            {rows.flatMap(({ item: { id, name }, start, size: height }) =>
              columns.map(({ item: skill, start: left }) => (
                <ScoreCell
                  key={`${id} ${skill}`}
                  {...{ reviewId, playerId: id, name, skill, isFinal, width, height }}
                  left={left}
                  top={start}
                />
              )),
            )}
          </View>
        </Animated.ScrollView>
      </ScrollView>
    </View>
  );
});

const styles = StyleSheet.create({
  grid: { flex: 1, backgroundColor: palette.card },
  headings: { backgroundColor: palette.field, borderBottomWidth: 1, borderColor: palette.outline },
  window: { overflow: 'hidden' },
  strip: { flexDirection: 'row', alignItems: 'center' },
  skill: { paddingVertical: space.s, paddingHorizontal: space.hair },
  body: { flexDirection: 'row' },
  name: {
    position: 'absolute',
    width: '100%',
    justifyContent: 'center',
    paddingLeft: 18,
    paddingRight: space.hair,
    borderRightWidth: 1,
    borderBottomWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.page,
  },
  changed: { backgroundColor: palette.cautionWash },
  dot: {
    position: 'absolute',
    left: 5,
    width: 8,
    height: 8,
    borderRadius: 4,
    backgroundColor: palette.ink,
  },
});
