import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Glyph, Words, type GlyphName } from '../../../components/common';
import { Jersey, JERSEY_SCALE, type JerseyKind } from '../../../components/game';
import { paint, space } from '../../../theme';
import type { Player, Slot } from '../../../types';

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

export const starterKind = (slot: Slot, player: Player | null): JerseyKind =>
  player ? (slot === 'GK' ? 'keeper' : 'outfield') : 'vacant';

/** A jersey over a name plate, from the top of the view that holds it. */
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
  const shoulder = jerseyHeight * 0.55;
  const remark = [styles.badge, styles.remark, { marginLeft: shoulder }];
  return (
    <>
      <Jersey number={number} kind={kind} height={jerseyHeight} mostScale={mostScale} />
      <Words
        kind="plate"
        centred
        numberOfLines={isFixed ? 2 : 1}
        mostScale={mostScale}
        style={[
          styles.plate,
          kind === 'vacant' && styles.vacant,
          isFixed && (plate.length > 16 ? styles.long : styles.short),
        ]}
      >
        {plate}
      </Words>
      {staysUp && (
        <Glyph
          name="arrow-up-bold"
          size={16}
          colour={paint.onDark}
          style={[styles.badge, styles.arrow, { marginRight: shoulder }]}
        />
      )}
      {badge === 'guess' ? (
        <Words kind="label" mostScale={1} style={[remark, styles.guess]}>
          ?
        </Words>
      ) : (
        badge && (
          <Glyph name={BADGES[badge][0]} size={14} colour={BADGES[badge][1]} style={remark} />
        )
      )}
    </>
  );
});

const BADGE = 20;

const styles = StyleSheet.create({
  plate: {
    alignSelf: 'center',
    maxWidth: '100%',
    flexShrink: 0,
    marginTop: -space.hair,
    paddingHorizontal: 5,
    overflow: 'hidden',
    borderRadius: space.xs,
    backgroundColor: paint.card,
  },
  vacant: { color: paint.onDark, backgroundColor: paint.emptyPlate },
  short: { fontSize: 13 },
  long: { fontSize: 11 },
  badge: {
    position: 'absolute',
    top: 0,
    width: BADGE,
    lineHeight: BADGE,
    textAlign: 'center',
    overflow: 'hidden',
    borderRadius: BADGE / 2,
  },
  arrow: { right: '50%', backgroundColor: paint.ink },
  remark: { left: '50%', backgroundColor: paint.card },
  guess: { backgroundColor: paint.spotlight },
});
