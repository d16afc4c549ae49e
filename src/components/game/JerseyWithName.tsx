import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { palette, space } from '../../theme';
import type { Player, Slot } from '../../types';
import { AppIcon, AppText } from '../common';
import { Jersey, JERSEY_SCALE, type JerseyKind } from './Jersey';

export interface JerseyWithNameProps {
  plate: string;
  number: number | null;
  kind: JerseyKind;
  jerseyHeight: number;
  staysUp?: boolean;
  isCaptain?: boolean;
  isGuess?: boolean;
  /** For a shared image: fixed text, and a long name wraps instead of being cut. */
  isFixed?: boolean;
}

const BADGE = 20;

export const starterKind = (slot: Slot, player: Player | null): JerseyKind =>
  player ? (slot === 'GK' ? 'keeper' : 'outfield') : 'vacant';

/** A jersey over a name plate, from the top of the view that holds it. */
export function JerseyWithName({
  plate,
  number,
  kind,
  jerseyHeight,
  staysUp,
  isCaptain,
  isGuess,
  isFixed,
}: JerseyWithNameProps): ReactElement {
  const shoulder = jerseyHeight * 0.55;
  return (
    <>
      <Jersey number={number} kind={kind} height={jerseyHeight} />
      <AppText
        kind="plate"
        centred
        numberOfLines={isFixed ? 2 : 1}
        maxScale={isFixed ? 1 : JERSEY_SCALE}
        style={[
          styles.plate,
          kind === 'vacant' && styles.vacant,
          kind === 'unused' && styles.unused,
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
      {isCaptain && (
        <AppText
          kind="label"
          maxScale={1}
          style={[styles.badge, styles.captain, { marginLeft: shoulder, top: isGuess ? BADGE : 0 }]}
        >
          C
        </AppText>
      )}
      {isGuess && (
        <AppText
          kind="label"
          maxScale={1}
          style={[styles.badge, styles.guess, { marginLeft: shoulder }]}
        >
          ?
        </AppText>
      )}
    </>
  );
}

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
  unused: { color: palette.onDark, backgroundColor: palette.grass },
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
  captain: { left: '50%', backgroundColor: palette.card },
  guess: { left: '50%', backgroundColor: palette.spotlight },
});
