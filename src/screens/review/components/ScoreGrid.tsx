import { useState, type ReactElement } from 'react';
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
import { AppText } from '../../../components/common';
import { metrics, palette, space, useFontScale } from '../../../theme';
import type { PlayerProps, ScoringProps } from '../useScore';
import { SPARE, useTracks, type Track } from '../useTracks';
import { NameCell } from './NameCell';
import { ScoreCell } from './ScoreCell';

const LEAST_ROW = metrics.target + 2;
const ONE_LINE_HEADING = 16;

/** A heading takes the width that it needs, so a long one is parted at the space nearest its middle. */
function inLines(skill: string): string {
  const fromMiddle = (at: number): number => Math.abs(at - skill.length / 2);
  const [at] = [...skill.matchAll(/ /g)]
    .map(({ index }) => index)
    .sort((one, other) => fromMiddle(one) - fromMiddle(other));
  return at === undefined || skill.length <= ONE_LINE_HEADING
    ? skill
    : `${skill.slice(0, at)}\n${skill.slice(at + 1)}`;
}

interface CellsProps extends PlayerProps {
  skills: string[];
  columns: Track[];
  top: number;
  height: number;
}

function Cells({
  reviewId,
  player,
  isFinal,
  skills,
  columns,
  top,
  height,
}: CellsProps): ReactElement {
  return (
    <View style={[styles.cells, { top, height, left: columns[0]?.start }]}>
      {columns.map(({ index, size }) => (
        <ScoreCell
          key={index}
          reviewId={reviewId}
          player={player}
          isFinal={isFinal}
          skill={skills[index]!}
          width={size}
        />
      ))}
    </View>
  );
}

/**
 * Players by skills. Only the cells near the screen are drawn, and names and headings stay in view.
 * It keeps sizes and offsets by position, so it needs a new key when its rows or columns change.
 */
export function ScoreGrid({ reviewId, roster, skills, isFinal }: ScoringProps): ReactElement {
  const screen = useWindowDimensions();
  const scale = Math.max(1, useFontScale());
  const [across] = useState(() => new Animated.Value(0));

  const gridWidth = Math.min(screen.width, metrics.widestPage);
  const leastColumn = 2 * metrics.target + 30 * scale;
  const nameWidth = Math.min(30 + 86 * scale, Math.max(gridWidth / 2, gridWidth - leastColumn));
  // The header and the tools take some of the screen's height, which leaves rows to spare.
  const rows = useTracks(roster.length, LEAST_ROW, screen.height);
  const columns = useTracks(skills.length, leastColumn, gridWidth - nameWidth + SPARE);

  const onScrollAcross = Animated.event([{ nativeEvent: { contentOffset: { x: across } } }], {
    useNativeDriver: Platform.OS !== 'web',
    listener: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
      columns.scrollTo(nativeEvent.contentOffset.x),
  });

  return (
    <View style={styles.grid}>
      <View style={styles.headings}>
        <View testID="skill-headings" style={[styles.window, { marginLeft: nameWidth }]}>
          <Animated.View
            style={[styles.strip, { transform: [{ translateX: Animated.multiply(across, -1) }] }]}
          >
            {skills.map((skill, index) => (
              <AppText
                key={skill}
                kind="plate"
                centred
                onLayout={({ nativeEvent }) => columns.measure(index, nativeEvent.layout.width)}
                style={[styles.skill, { minWidth: leastColumn }]}
              >
                {inLines(skill)}
              </AppText>
            ))}
          </Animated.View>
        </View>
      </View>
      <ScrollView
        testID="score-rows"
        tabIndex={0}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => rows.scrollTo(nativeEvent.contentOffset.y)}
        contentContainerStyle={[styles.body, { height: rows.length }]}
      >
        <View style={{ width: nameWidth }}>
          {rows.drawn.map(({ index, start }) => (
            <NameCell
              key={index}
              reviewId={reviewId}
              player={roster[index]!}
              isFinal={isFinal}
              top={start}
              minHeight={LEAST_ROW}
              onMeasure={(height) => rows.measure(index, height)}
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
          <View style={{ width: columns.length }}>
            {rows.drawn.map(({ index, start, size }) => (
              <Cells
                key={index}
                reviewId={reviewId}
                player={roster[index]!}
                isFinal={isFinal}
                skills={skills}
                columns={columns.drawn}
                top={start}
                height={size}
              />
            ))}
          </View>
        </Animated.ScrollView>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, backgroundColor: palette.card },
  headings: { backgroundColor: palette.field, borderBottomWidth: 1, borderColor: palette.outline },
  window: { overflow: 'hidden' },
  // Far wider than any twelve headings, so that none of them has to wrap.
  strip: { width: 20_000, flexDirection: 'row', alignItems: 'center' },
  skill: { flexShrink: 0, padding: space.s },
  body: { flexDirection: 'row' },
  cells: { position: 'absolute', flexDirection: 'row' },
});
