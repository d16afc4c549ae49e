import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Glyph, Words, type GlyphName } from '../../../components/common';
import { Jersey, JERSEY_SCALE, type JerseyKind } from '../../../components/game';
import { corner, paint, space } from '../../../theme';

export interface FigureProps {
  plate: string;
  number: number | null;
  kind: JerseyKind;
  jerseyHeight: number;
  staysUp?: boolean;
  /** A mark at the other shoulder from the three-up arrow. */
  badge?: 'guess' | 'injured' | 'out' | 'suits';
  /** For a shared image: fixed text, and a long name wraps instead of being cut. */
  isFixed?: boolean;
}

const BADGES: Record<'injured' | 'out' | 'suits', [GlyphName, string]> = {
  injured: ['medical-bag', paint.bad],
  out: ['close-thick', paint.caution],
  suits: ['check-bold', paint.good],
};

/** A jersey over a name plate. */
export const Figure = memo(function Figure({
  plate,
  number,
  kind,
  jerseyHeight,
  staysUp,
  badge,
  isFixed,
}: FigureProps): ReactElement {
  const mostScale = isFixed ? 1 : JERSEY_SCALE;
  const isVacant = kind === 'vacant';
  return (
    <View style={[styles.figure, isFixed && styles.fromTop]}>
      <Jersey number={number} kind={kind} height={jerseyHeight} mostScale={mostScale} />
      <Words
        kind="plate"
        centred
        numberOfLines={isFixed ? 2 : 1}
        mostScale={mostScale}
        colour={isVacant ? paint.onDark : paint.ink}
        style={[
          styles.plate,
          isVacant && styles.vacant,
          isFixed && plate.length > 16 && styles.long,
        ]}
      >
        {plate}
      </Words>
      {staysUp && (
        <View style={[styles.badge, styles.arrow, { marginRight: jerseyHeight * 0.55 }]}>
          <Glyph name="arrow-up-bold" size={16} colour={paint.onDark} />
        </View>
      )}
      {badge && (
        <View
          style={[
            styles.badge,
            styles.remark,
            badge === 'guess' && styles.guess,
            { marginLeft: jerseyHeight * 0.55 },
          ]}
        >
          {badge === 'guess' ? (
            <Words kind="label" mostScale={1}>
              ?
            </Words>
          ) : (
            <Glyph name={BADGES[badge][0]} size={14} colour={BADGES[badge][1]} />
          )}
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  figure: { alignItems: 'center' },
  plate: {
    maxWidth: '100%',
    flexShrink: 0,
    marginTop: -space.hair,
    paddingHorizontal: 5,
    overflow: 'hidden',
    borderRadius: space.xs,
    backgroundColor: paint.card,
  },
  fromTop: { flex: 1, marginTop: space.xs },
  vacant: { backgroundColor: paint.emptyPlate },
  long: { fontSize: 11 },
  badge: {
    position: 'absolute',
    top: 0,
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.round,
  },
  arrow: { right: '50%', backgroundColor: paint.ink },
  remark: { left: '50%', backgroundColor: paint.card },
  guess: { backgroundColor: paint.spotlight },
});
