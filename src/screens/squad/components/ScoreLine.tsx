import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { useClubColours } from '../../../contexts';
import { palette } from '../../../theme';
import { MIDPOINT, SCALE } from '../../../types';

interface ScoreLineProps {
  /** One for each review, oldest first. The line passes over a null. */
  scores: (number | null)[];
  /** The index of the score to mark. */
  marked: number;
  width: number;
}

const HEIGHT = 44;
const MARK = 4.5;
const EDGE = MARK + 1;
/** With more reviews than this, a dot for each would blot out the line. */
const MOST_DOTS = 12;

/** One skill across a player's reviews, over a dashed rule at the midpoint. */
export function ScoreLine({ scores, marked, width }: ScoreLineProps): ReactElement {
  const { accent } = useClubColours();
  const x = (at: number): number => EDGE + (at * (width - 2 * EDGE)) / (scores.length - 1);
  const y = (score: number): number =>
    HEIGHT / 2 - ((score - MIDPOINT) * (HEIGHT - 2 * EDGE)) / (SCALE.length - 1);
  const points = scores.flatMap((score, at) => (score === null ? [] : `${x(at)} ${y(score)}`));
  const pen = { stroke: accent, fill: 'none', strokeLinecap: 'round' } as const;
  return (
    <Svg width={width} height={HEIGHT} aria-hidden>
      <Path d={`M0 ${y(MIDPOINT)}H${width}`} stroke={palette.outline} strokeDasharray="2 4" />
      <Path d={`M${points.join('L')}`} strokeWidth={2} strokeLinejoin="round" {...pen} />
      {scores.length <= MOST_DOTS && (
        <Path d={points.map((point) => `M${point}h0.01`).join('')} strokeWidth={5} {...pen} />
      )}
      <Circle cx={x(marked)} cy={y(scores[marked]!)} r={MARK} fill={accent} />
    </Svg>
  );
}
