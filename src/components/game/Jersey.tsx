import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextStyle } from 'react-native';
import { useClubColours } from '../../contexts';
import { capStyle, palette, typography, type ClubPalette } from '../../theme';
import { memoizeByKey } from '../../utils/memoizeByKey';

/** How far the text on the pitch may grow before fifteen players no longer fit. */
export const JERSEY_SCALE = 1.3;

/** Two glyphs of the Jersey font. The body leaves the collar, cuffs and edge of the whole showing. */
const WHOLE = '\uE000';
const BODY = '\uE001';
const WIDTH_TO_HEIGHT = 48 / 38;

/** The keeper wears the club's colours reversed. An unused place is one that a smaller side omits. */
export type JerseyKind = 'outfield' | 'keeper' | 'vacant' | 'unused' | 'unnamed';

type Colours = [body: string, trim: string, ink: string];

const PLAIN: Record<Exclude<JerseyKind, 'outfield' | 'keeper'>, Colours> = {
  vacant: [palette.emptyPlate, palette.chalk, palette.onDark],
  unused: [palette.mownGrass, palette.chalkWash, palette.onDark],
  unnamed: [palette.field, palette.outline, palette.quiet],
};

/** A club of one colour is edged in the colour of its numbers. */
const worn = (body: string, trim: string, ink: string): Colours => [
  body,
  trim === body ? ink : trim,
  ink,
];

const coloursOf = memoizeByKey((club: ClubPalette, kind: JerseyKind): Colours => {
  if (kind === 'outfield') return worn(club.primary, club.secondary, club.onPrimary);
  return kind === 'keeper' ? worn(club.secondary, club.primary, club.onSecondary) : PLAIN[kind];
});

type Layers = Record<'whole' | 'body' | 'number', TextStyle>;

/** Every jersey of one kind and size shares its styles. */
const layersOf = memoizeByKey(([body, trim, ink]: Colours, height: number): Layers => {
  const box = {
    width: Math.ceil(height * WIDTH_TO_HEIGHT),
    height,
    alignSelf: 'center',
    textAlign: 'center',
    includeFontPadding: false,
    ...capStyle(1),
  } as const;
  const glyph = { ...box, fontFamily: 'Jersey', fontSize: height, lineHeight: height };
  return StyleSheet.create({
    whole: { ...glyph, color: trim },
    body: { ...glyph, position: 'absolute', color: body },
    number: {
      ...box,
      position: 'absolute',
      paddingTop: height * 0.27,
      fontFamily: typography.title.fontFamily,
      fontSize: height * 0.47,
      color: ink,
    },
  });
});

interface JerseyProps {
  number: number | null;
  kind: JerseyKind;
  height: number;
}

/** Drawn at the top centre of the view that holds it. A pitch has many, so it has no wrapper. */
export function Jersey({ number, kind, height }: JerseyProps): ReactElement {
  const layers = layersOf(coloursOf(useClubColours(), kind), height);
  return (
    <>
      <Text aria-hidden allowFontScaling={false} style={layers.whole}>
        {WHOLE}
      </Text>
      <Text aria-hidden allowFontScaling={false} style={layers.body}>
        {BODY}
      </Text>
      {number !== null && (
        <Text allowFontScaling={false} style={layers.number}>
          {number}
        </Text>
      )}
    </>
  );
}
