import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { PITCH_ROWS } from '../../rules';
import { palette } from '../../theme';
import type { Code, Slot } from '../../types';

/** The grass behind each end line, where the posts stand. */
const END = 16;
const SIDE = 6;
/** Between one place and the next. */
const GAP = 2;
const STRIPES = 12;
const METRES = { wide: 88, long: 145 };

export interface PitchLayout {
  width: number;
  height: number;
  places: Record<Slot, ViewStyle>;
}

/** Fifteen places in 1-3-3-2-3-3, each `placeHeight` high in the middle of its row. */
export function pitchLayout(width: number, rowHeight: number, placeHeight: number): PitchLayout {
  const third = (width - 2 * SIDE) / 3;
  const places = PITCH_ROWS.flatMap((row, down) =>
    row.map((slot, across): [Slot, ViewStyle] => [
      slot,
      {
        position: 'absolute',
        left: width / 2 + (across - row.length / 2) * third + GAP / 2,
        top: END + down * rowHeight + (rowHeight - placeHeight + GAP) / 2,
        width: third - GAP,
        minHeight: placeHeight - GAP,
      },
    ]),
  );
  return {
    width,
    height: PITCH_ROWS.length * rowHeight + 2 * END,
    places: Object.fromEntries(places) as PitchLayout['places'],
  };
}

interface MarkingsProps {
  width: number;
  height: number;
  code: Code;
}

/** The lines of one end, in metres from its end line, and its posts. */
function markEnd(
  { width, height, code }: MarkingsProps,
  isTop: boolean,
): { lines: string; posts: string } {
  const across = (width - 2 * SIDE) / METRES.wide;
  const along = (height - 2 * END) / METRES.long;
  const x = (metres: number): number => width / 2 + metres * across;
  const y = (metres: number): number =>
    isTop ? END + metres * along : height - END - metres * along;
  const line = (metres: number): string => `M${SIDE} ${y(metres)}H${width - SIDE}`;
  const box = (wide: number, deep: number): string =>
    `M${x(-wide / 2)} ${y(0)}V${y(deep)}H${x(wide / 2)}V${y(0)}`;
  // Both arcs start and end on the 20 m line.
  const arc = (radius: number, half: number): string =>
    `M${x(-half)} ${y(20)}A${radius * across} ${radius * along} 0 0 ${isTop ? 0 : 1} ${x(half)} ${y(20)}`;
  const out = (points: number): number => y(0) + (isTop ? -points : points);
  const twoPointArc = code === 'football' ? arc(40, Math.sqrt(40 ** 2 - 20 ** 2)) : '';
  return {
    lines:
      [13, 20, 45, 65].map(line).join('') + box(14, 4.5) + box(19, 13) + arc(13, 13) + twoPointArc,
    posts: `M${x(-3.25)} ${y(0)}V${out(END - 2)}M${x(3.25)} ${y(0)}V${out(END - 2)}M${x(-3.25)} ${out(6)}H${x(3.25)}`,
  };
}

/** The stripes, lines and posts, filling a view of this size that has the grass as its ground. */
export function PitchMarkings(pitch: MarkingsProps): ReactElement {
  const { width, height } = pitch;
  const [top, bottom] = [markEnd(pitch, true), markEnd(pitch, false)];
  const stripe = height / STRIPES;
  const stripes = Array.from(
    { length: STRIPES / 2 },
    (_, at) => `M0 ${2 * at * stripe}h${width}v${stripe}H0Z`,
  );
  const boundary = `M${SIDE} ${END}H${width - SIDE}V${height - END}H${SIDE}Z`;
  const halfway = `M${width / 2 - 18} ${height / 2}h36`;
  return (
    <Svg aria-hidden width={width} height={height} style={StyleSheet.absoluteFill}>
      <Path d={stripes.join('')} fill={palette.mownGrass} />
      <Path
        d={boundary + halfway + top.lines + bottom.lines}
        fill="none"
        stroke={palette.chalk}
        strokeWidth={1}
      />
      <Path d={top.posts + bottom.posts} fill="none" stroke={palette.onDark} strokeWidth={2} />
    </Svg>
  );
}

interface PitchDrawingProps {
  pitch: PitchLayout;
  code: Code;
  /** What stands on the pitch, each in one of its `places`. */
  children: ReactNode;
}

/** A Gaelic pitch. */
export function PitchDrawing({ pitch, code, children }: PitchDrawingProps): ReactElement {
  const { width, height } = pitch;
  return (
    <View style={[styles.pitch, { width, height }]}>
      <PitchMarkings width={width} height={height} code={code} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  pitch: { alignSelf: 'center', backgroundColor: palette.grass },
});
