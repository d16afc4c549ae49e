import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppIcon, AppText, type IconName } from '../common';
import { Jersey, JERSEY_SCALE, type JerseyKind } from './Jersey';
import { palette, space } from '../../theme';
import type { Player, Slot } from '../../types';

export interface JerseyWithNameProps {
  plate: string;
  number: number | null;
  kind: JerseyKind;
  jerseyHeight: number;
  staysUp?: boolean;
  isCaptain?: boolean;
  /** A mark at the other shoulder from the three-up arrow. */
  badge?: 'guess' | 'injured' | 'out' | 'suits';
  /** For a shared image: fixed text, and a long name wraps instead of being cut. */
  isFixed?: boolean;
}

const BADGES: Record<'injured' | 'out' | 'suits', [IconName, string]> = {
  injured: ['medical-bag', palette.bad],
  out: ['close-thick', palette.caution],
  suits: ['check-bold', palette.good],
};

export const starterKind = (slot: Slot, player: Player | null): JerseyKind =>
  player ? (slot === 'GK' ? 'keeper' : 'outfield') : 'vacant';

/** A jersey over a name plate, from the top of the view that holds it. */
export const JerseyWithName = memo(function JerseyWithName({
  plate,
  number,
  kind,
  jerseyHeight,
  staysUp,
  badge,
  isFixed,
}: JerseyWithNameProps): ReactElement {
  const maxScale = isFixed ? 1 : JERSEY_SCALE;
  const shoulder = jerseyHeight * 0.55;
  const remark = [styles.badge, styles.remark, { marginLeft: shoulder }];
  return (
    <>
      <Jersey number={number} kind={kind} height={jerseyHeight} maxScale={maxScale} />
      <AppText
        kind="plate"
        centred
        numberOfLines={isFixed ? 2 : 1}
        maxScale={maxScale}
        style={[
          styles.plate,
          kind === 'vacant' && styles.vacant,
          isFixed && (plate.length > 16 ? styles.long : styles.short),
        ]}
      >
        {plate}
      </AppText>
      {staysUp && (
        <AppIcon
          name="arrow-up-bold"
          size={16}
          colour={palette.onDark}
          style={[styles.badge, styles.arrow, { marginRight: shoulder }]}
        />
      )}
      {badge === 'guess' ? (
        <AppText kind="label" maxScale={1} style={[remark, styles.guess]}>
          ?
        </AppText>
      ) : (
        badge && (
          <AppIcon name={BADGES[badge][0]} size={14} colour={BADGES[badge][1]} style={remark} />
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
    backgroundColor: palette.card,
  },
  vacant: { color: palette.onDark, backgroundColor: palette.emptyPlate },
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
  arrow: { right: '50%', backgroundColor: palette.ink },
  remark: { left: '50%', backgroundColor: palette.card },
  guess: { backgroundColor: palette.spotlight },
});
