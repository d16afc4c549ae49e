import { memo, useState, type ReactElement } from 'react';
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
import { Words } from '../../../components/common';
import type { Reviewed } from '../../../rules';
import { paint, reach, space, useFontScale } from '../../../theme';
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

/** About how many lines a name takes in a column so many letters wide. */
function linesFor(name: string, letters: number): number {
  let [lines, used] = [1, -1];
  for (const { length } of name.split(/[ -]/)) {
    if (used >= 0 && used + 1 + length > letters) [lines, used] = [lines + 1, -1];
    lines += Math.floor((length - 1) / letters);
    used += 1 + (((length - 1) % letters) + 1);
  }
  return lines;
}

/** The items from just before `first` to just after the last that fits, each with its index. */
const inView = <Item,>(items: Item[], first: number, fit: number): [Item, number][] =>
  items
    .map((item, at): [Item, number] => [item, at])
    .slice(Math.max(0, first - 1), first + Math.ceil(fit) + 1);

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
    <View accessible style={[styles.name, { top, height }, isChanged && styles.changed]}>
      <Words kind="plate">{player.name}</Words>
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

  const gridWidth = Math.min(screen.width, reach.widestPage);
  const nameWidth = Math.min(112 * scale, gridWidth * 0.5);
  const width = 60 + 44 * scale;
  const letters = Math.floor((nameWidth - 22) / (6.6 * scale));
  const height = Math.max(
    50,
    8 + 17 * scale * Math.max(...roster.map(({ name }) => linesFor(name, letters))),
  );
  const rows = inView(roster, firstRow, (screen.height - OTHER_HEIGHT) / height);
  const columns = inView(skills, firstColumn, (gridWidth - nameWidth) / width);

  const onScrollAcross = Animated.event([{ nativeEvent: { contentOffset: { x: across } } }], {
    useNativeDriver: Platform.OS !== 'web',
    listener: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
      setFirstColumn(Math.max(0, Math.floor(nativeEvent.contentOffset.x / width))),
  });

  return (
    <View style={styles.grid}>
      <View style={styles.headings}>
        <View style={[styles.window, { marginLeft: nameWidth }]}>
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
              <Words key={skill} kind="plate" centred style={[styles.skill, { width }]}>
                {skill}
              </Words>
            ))}
          </Animated.View>
        </View>
      </View>
      <ScrollView
        testID="score-rows"
        tabIndex={0}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setFirstRow(Math.max(0, Math.floor(nativeEvent.contentOffset.y / height)))
        }
        contentContainerStyle={[styles.body, { height: height * roster.length }]}
      >
        <View style={{ width: nameWidth }}>
          {rows.map(([player, row]) => (
            <NameCell
              key={player.id}
              reviewId={reviewId}
              player={player}
              top={row * height}
              height={height}
            />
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
            {rows.flatMap(([{ id, name }, row]) =>
              columns.map(([skill, column]) => (
                <ScoreCell
                  key={`${id} ${skill}`}
                  {...{ reviewId, playerId: id, name, skill, isFinal, width, height }}
                  left={column * width}
                  top={row * height}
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
  grid: { flex: 1, backgroundColor: paint.card },
  headings: { backgroundColor: paint.field, borderBottomWidth: 1, borderColor: paint.outline },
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
    borderColor: paint.line,
    backgroundColor: paint.page,
  },
  changed: { backgroundColor: paint.cautionWash },
  dot: {
    position: 'absolute',
    left: 5,
    width: 8,
    height: 8,
    borderRadius: 4,
    backgroundColor: paint.ink,
  },
});
