import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable, AppText } from '../../../components/common';
import { palette, TONES } from '../../../theme';
import { MIDPOINT } from '../../../types';
import { scoreLook, useScore, type ScoreProps } from '../useScore';

interface ScoreCellProps extends ScoreProps {
  left: number;
  top: number;
  width: number;
  height: number;
}

const MINUS = <AppText colour={palette.quiet}>−</AppText>;
const PLUS = <AppText colour={palette.quiet}>+</AppText>;

/** A stepper: each half of the cell is a button, with the score between them. */
export const ScoreCell = memo(function ScoreCell({
  left,
  top,
  width,
  height,
  ...cell
}: ScoreCellProps): ReactElement {
  const [score, setScore] = useScore(cell);
  const { tone, arrow } = scoreLook(score);
  const { ink, wash } = TONES[tone];
  const subject = `${cell.skill} for ${cell.name}`;
  return (
    <View
      testID="score-cell"
      style={[
        styles.cell,
        { left, top, width, height },
        score !== MIDPOINT && { backgroundColor: wash },
      ]}
    >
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
      {!cell.isFinal && (
        <>
          <Touchable
            label={`Lower ${subject}, now ${score}`}
            disabled={score === 1}
            onPress={() => setScore(score - 1)}
            style={styles.half}
          >
            {MINUS}
          </Touchable>
          <Touchable
            label={`Raise ${subject}, now ${score}`}
            disabled={score === 5}
            onPress={() => setScore(score + 1)}
            style={[styles.half, styles.raise]}
          >
            {PLUS}
          </Touchable>
        </>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  cell: {
    position: 'absolute',
    flexDirection: 'row',
    borderRightWidth: 1,
    borderBottomWidth: 1,
    borderColor: palette.line,
  },
  score: { position: 'absolute', left: 0, right: 0, alignSelf: 'center' },
  half: { flex: 1, paddingHorizontal: 14, alignItems: 'flex-start' },
  raise: { alignItems: 'flex-end' },
});
