import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { WrapRow, Touchable, AppText } from '../../../components/common';
import { radii, palette, space, TONES, useLargeText } from '../../../theme';
import { SCALE } from '../../../types';
import { scoreLook, useScore, type ScoreProps } from '../useScore';

/** One score, with each of its five values one tap away. */
export const ScoreRow = memo(function ScoreRow({
  title,
  ...cell
}: ScoreProps & { title: string }): ReactElement {
  const [score, setScore] = useScore(cell);
  const isLarge = useLargeText();
  const { tone, arrow } = scoreLook(score);
  const { ink } = TONES[tone];
  return (
    <WrapRow style={styles.row}>
      <AppText
        kind="plate"
        colour={arrow ? ink : palette.ink}
        style={isLarge ? styles.titleAbove : styles.title}
      >
        {arrow ? `${title}\u00A0${arrow}` : title}
      </AppText>
      <View
        role="radiogroup"
        aria-label={`${cell.skill} for ${cell.name}`}
        style={[styles.scale, isLarge && styles.wide]}
      >
        {SCALE.map((value) => (
          <Touchable
            key={value}
            role="radio"
            label={String(value)}
            chosen={value === score}
            disabled={cell.isFinal}
            onPress={() => setScore(value)}
            style={[styles.value, value === score && { backgroundColor: ink }]}
          >
            <AppText kind="strong" colour={value === score ? palette.onDark : palette.ink}>
              {value}
            </AppText>
          </Touchable>
        ))}
      </View>
    </WrapRow>
  );
});

const styles = StyleSheet.create({
  row: {
    rowGap: space.xs,
    columnGap: space.xs,
    paddingVertical: space.xs,
    paddingHorizontal: space.s,
    borderBottomWidth: 1,
    borderColor: palette.line,
  },
  title: { flex: 1, fontSize: 15 },
  titleAbove: { width: '100%' },
  scale: { flexDirection: 'row', borderRadius: radii.card, backgroundColor: palette.field },
  wide: { width: '100%' },
  // A final review's scores are not dimmed, since they are still there to be read.
  value: { opacity: 1, flexGrow: 1, alignItems: 'center', borderRadius: radii.card },
});
