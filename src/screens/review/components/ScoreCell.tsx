import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Touchable } from '../../../components/common';
import { metrics, palette, TONES } from '../../../theme';
import { MIDPOINT } from '../../../types';
import { isLocked, scoreLook, useScore, type ScoreProps } from '../useScore';

interface ScoreCellProps extends ScoreProps {
  width: number;
}

const MINUS = <AppText colour={palette.quiet}>−</AppText>;
const PLUS = <AppText colour={palette.quiet}>+</AppText>;

/** A stepper: a button at each end, and between them the score, which takes no tap. */
export function ScoreCell({
  reviewId,
  player,
  skill,
  isFinal,
  width,
}: ScoreCellProps): ReactElement {
  const [score, setScore] = useScore(reviewId, player, skill);
  const { tone, arrow } = scoreLook(score);
  const { ink, wash } = TONES[tone];
  const subject = `${skill} for ${player.name}`;
  const canStep = !isLocked(player, isFinal);
  return (
    <View
      testID="score-cell"
      style={[styles.cell, { width }, score !== MIDPOINT && { backgroundColor: wash }]}
    >
      {canStep && (
        <Touchable
          repeats
          label={`Lower ${subject}, now ${score}`}
          disabled={score === 1}
          onPress={() => setScore(score - 1)}
          style={styles.step}
        >
          {MINUS}
        </Touchable>
      )}
      <AppText
        kind="strong"
        role="img"
        aria-label={`${subject}: ${score}`}
        centred
        colour={ink}
        style={styles.score}
      >
        {arrow + score}
      </AppText>
      {canStep && (
        <Touchable
          repeats
          label={`Raise ${subject}, now ${score}`}
          disabled={score === 5}
          onPress={() => setScore(score + 1)}
          style={styles.step}
        >
          {PLUS}
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    flexDirection: 'row',
    borderRightWidth: 1,
    borderBottomWidth: 1,
    borderColor: palette.line,
  },
  score: { flex: 1, alignSelf: 'center' },
  step: { width: metrics.target, alignItems: 'center' },
});
