import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { useClubColours } from '../../contexts';
import { capStyle, palette, typography } from '../../theme';

/** How far the text on the pitch may grow before fifteen players no longer fit. */
export const JERSEY_SCALE = 1.3;

/** Two glyphs of the Jersey font. The body leaves the collar, cuffs and edge of the whole showing. */
const WHOLE = '\uE000';
const BODY = '\uE001';

export const jerseyWidth = (height: number): number => Math.ceil((height * 48) / 38);

/** The keeper wears the club's colours reversed. An unused place is one that a smaller side omits. */
export type JerseyKind = 'outfield' | 'keeper' | 'vacant' | 'unused' | 'unnamed';

type Colours = [body: string, trim: string, ink: string];

const PLAIN: Record<Exclude<JerseyKind, 'outfield' | 'keeper'>, Colours> = {
  vacant: [palette.emptyPlate, palette.chalk, palette.onDark],
  unused: [palette.mownGrass, palette.chalkWash, palette.onDark],
  unnamed: [palette.field, palette.outline, palette.quiet],
};

interface JerseyProps {
  number: number | null;
  kind: JerseyKind;
  height: number;
}

/**
 * Drawn at the start of the view that holds it, and centred across it. A pitch has dozens, so it is
 * three pieces of text with no wrapper.
 */
export function Jersey({ number, kind, height }: JerseyProps): ReactElement {
  const { primary, onPrimary, secondary, onSecondary } = useClubColours();
  // A club of one colour is edged in the colour of its numbers.
  const [body, trim, ink] =
    kind === 'outfield'
      ? [primary, secondary === primary ? onPrimary : secondary, onPrimary]
      : kind === 'keeper'
        ? [secondary, secondary === primary ? onSecondary : primary, onSecondary]
        : PLAIN[kind];
  const box = { width: jerseyWidth(height), height, ...capStyle(1) };
  const glyph = { ...box, fontSize: height, lineHeight: height };
  return (
    <>
      <Text aria-hidden allowFontScaling={false} style={[styles.shirt, { ...glyph, color: trim }]}>
        {WHOLE}
      </Text>
      <Text aria-hidden allowFontScaling={false} style={[styles.body, { ...glyph, color: body }]}>
        {BODY}
      </Text>
      {number !== null && (
        <Text
          allowFontScaling={false}
          style={[
            styles.number,
            { ...box, paddingTop: height * 0.27, fontSize: height * 0.47, color: ink },
          ]}
        >
          {number}
        </Text>
      )}
    </>
  );
}

const centred = { alignSelf: 'center', textAlign: 'center', includeFontPadding: false } as const;

const styles = StyleSheet.create({
  shirt: { ...centred, fontFamily: 'Jersey' },
  body: { ...centred, fontFamily: 'Jersey', position: 'absolute' },
  number: { ...centred, fontFamily: typography.title.fontFamily, position: 'absolute' },
});
