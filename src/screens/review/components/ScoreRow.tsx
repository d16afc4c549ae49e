import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, layout, Touchable } from '../../../components/common';
import { palette, radii, space, TONES } from '../../../theme';
import { SCALE } from '../../../types';
import { isLocked, scoreLook, useScore, type ScoreProps } from '../useScore';

interface ScoreRowProps extends ScoreProps {
  title: string;
  /** Her score the last time, or null if there was none. */
  last: number | null;
  /** Puts the title above the scale, where there is no room beside it. */
  isStacked: boolean;
}

interface ScoreValueProps {
  value: number;
  /** Set on the one that is chosen. */
  fill: string | undefined;
  wasLast: boolean;
  isStacked: boolean;
  disabled: boolean;
  onChoose(value: number): void;
}

function ScoreValue({
  value,
  fill,
  wasLast,
  isStacked,
  disabled,
  onChoose,
}: ScoreValueProps): ReactElement {
  return (
    <Touchable
      role="radio"
      label={String(value)}
      chosen={fill !== undefined}
      disabled={disabled}
      onPress={() => onChoose(value)}
      style={[
        styles.value,
        isStacked && layout.fill,
        wasLast && styles.lastValue,
        fill !== undefined && { backgroundColor: fill },
      ]}
    >
      <AppText kind="strong" colour={fill ? palette.onDark : palette.ink}>
        {value}
      </AppText>
    </Touchable>
  );
}

/** One score, with each of its five values one tap away. */
export function ScoreRow({
  reviewId,
  player,
  skill,
  isFinal,
  title,
  last,
  isStacked,
}: ScoreRowProps): ReactElement {
  const [score, setScore] = useScore(reviewId, player, skill);
  const { tone, arrow } = scoreLook(score);
  const { ink } = TONES[tone];
  return (
    <View style={[styles.row, !isStacked && styles.beside]}>
      <View style={isStacked ? styles.titleAbove : layout.fill}>
        <AppText kind="plate" colour={arrow ? ink : palette.ink} style={styles.title}>
          {arrow ? `${title}\u00A0${arrow}` : title}
        </AppText>
        {last !== null && <AppText kind="detail" style={styles.last}>{`was ${last}`}</AppText>}
      </View>
      <View role="radiogroup" aria-label={`${skill} for ${player.name}`} style={styles.scale}>
        {SCALE.map((value) => (
          <ScoreValue
            key={value}
            value={value}
            fill={value === score ? ink : undefined}
            wasLast={value === last}
            isStacked={isStacked}
            disabled={isLocked(player, isFinal)}
            onChoose={setScore}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: space.xs,
    paddingVertical: space.xs,
    paddingHorizontal: space.s,
    borderBottomWidth: 1,
    borderColor: palette.line,
  },
  beside: { flexDirection: 'row', alignItems: 'center' },
  titleAbove: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    gap: space.s,
  },
  title: { fontSize: 15 },
  last: { flexShrink: 0 },
  scale: { flexDirection: 'row', borderRadius: radii.card, backgroundColor: palette.field },
  // A final review's scores are not dimmed, since they are still there to be read.
  value: { opacity: 1, alignItems: 'center', borderRadius: radii.card },
  lastValue: { borderWidth: 1, borderColor: palette.outline },
});
