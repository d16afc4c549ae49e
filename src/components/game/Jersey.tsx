import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useClubColours } from '../../contexts';
import { palette } from '../../theme';
import { AppText } from '../common';

/** How far the text on the pitch may grow before fifteen players no longer fit. */
export const JERSEY_SCALE = 1.3;

const SHIRT = 'M17 1.5Q24 7 31 1.5L39 4L47 14L40.5 19L37 15.5V37H11V15.5L7.5 19L1 14L9 4Z';
const CUFFS_AND_COLLAR =
  'M1 14L7.5 19L10 16.3L3.4 11ZM47 14L40.5 19L38 16.3L44.6 11ZM17 1.5Q24 7 31 1.5L33.5 2.3Q24 11.5 14.5 2.3Z';

/** The keeper wears the club's colours reversed, and a player not in the team wears grey. */
export type JerseyKind = 'outfield' | 'keeper' | 'vacant' | 'unnamed';

interface JerseyProps {
  number: number | null;
  kind: JerseyKind;
  height: number;
  maxScale?: number;
}

interface ShirtProps {
  body: string;
  trim: string;
  edge: string;
  height: number;
}

const Shirt = memo(function Shirt({ body, trim, edge, height }: ShirtProps): ReactElement {
  return (
    <Svg
      aria-hidden
      width={(height * 48) / 38}
      height={height}
      viewBox="0 0 48 38"
      style={styles.shirt}
    >
      <Path d={SHIRT} fill={body} stroke={edge} strokeWidth={1.2} strokeLinejoin="round" />
      <Path d={CUFFS_AND_COLLAR} fill={trim} />
    </Svg>
  );
});

interface NumeralProps {
  number: number;
  ink: string;
  height: number;
  maxScale: number;
}

const Numeral = memo(function Numeral({
  number,
  ink,
  height,
  maxScale,
}: NumeralProps): ReactElement {
  return (
    <AppText
      kind="title"
      maxScale={Math.min(maxScale, 1.15)}
      style={[styles.number, { top: height * 0.27, fontSize: height * 0.47, color: ink }]}
    >
      {number}
    </AppText>
  );
});

/** Drawn at the top centre of the view that holds it. A pitch has dozens, so it has no wrapper. */
export const Jersey = memo(function Jersey({
  number,
  kind,
  height,
  maxScale = JERSEY_SCALE,
}: JerseyProps): ReactElement {
  const { primary, onPrimary, secondary, onSecondary } = useClubColours();
  const [body, trim, ink, edge] = {
    outfield: [primary, secondary, onPrimary, onPrimary],
    keeper: [secondary, primary, onSecondary, onSecondary],
    vacant: [palette.emptyPlate, palette.emptyPlate, palette.onDark, palette.chalk],
    unnamed: [palette.field, palette.line, palette.quiet, palette.outline],
  }[kind] as [string, string, string, string];
  return (
    <>
      <Shirt body={body} trim={trim} edge={edge} height={height} />
      {number !== null && <Numeral {...{ number, ink, height, maxScale }} />}
    </>
  );
});

const styles = StyleSheet.create({
  shirt: { alignSelf: 'center' },
  number: { position: 'absolute', alignSelf: 'center' },
});
