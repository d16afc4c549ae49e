import { cloneElement, memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Afterwards, AppText } from '../../../components/common';
import { spokenNumber } from '../../../components/game';
import {
  candidatesFor,
  keepsGoal,
  plateNames,
  prefers,
  restOfSquad,
  slotName,
} from '../../../rules';
import { space, useLargeText } from '../../../theme';
import { BENCH_SIZE, type Player } from '../../../types';
import { spoken } from '../../../utils';
import { useOpenPitch } from '../OpenPitch';
import { canMove } from '../usePitchTaps';
import { PlayerTile } from './PlayerTile';

const JERSEY_HEIGHT = 34;
const ROW_HEIGHT = 55;
const HEADING_HEIGHT = 23;
/** How far past the screen a large squad is drawn before the page is scrolled. */
const ROWS_IN_HAND = 4;

const Heading = memo(function Heading({ words }: { words: string }): ReactElement {
  return (
    <AppText kind="label" role="heading" style={styles.heading}>
      {words}
    </AppText>
  );
});

interface SidelineProps {
  /** The height that is in view until the page is scrolled. */
  room: number;
  isScrolled: boolean;
}

/**
 * Everyone who is not starting: the bench, "Not selected" and "Not available". While an empty slot
 * is selected, the first two become one list with the best candidates for it at the front.
 */
export function Sideline({ room, isScrolled }: SidelineProps): ReactElement {
  const { match, players, named, taps } = useOpenPitch();
  const { unselected, unavailable } = useMemo(() => restOfSquad(match, players), [match, players]);
  const [across, place] = useLargeText() ? [3, styles.third] : [4, styles.quarter];
  const plates = plateNames(players);
  const { slot, player: selected } = taps;

  const inView = 1 + across * Math.max(0, Math.ceil((room - HEADING_HEIGHT) / ROW_HEIGHT));
  const mostDrawn = isScrolled ? undefined : inView + across * ROWS_IN_HAND;

  function tile(player: Player): ReactElement {
    const sub = named.subs.find((one) => one.player === player);
    const absence = sub || player.status === 'available' ? undefined : player.status;
    const suits = slot !== null && !absence && prefers(player, slot);
    const where = sub ? 'Sub' : absence ? 'Not available' : 'Not selected';
    return (
      <PlayerTile
        key={player.id}
        label={spoken(
          where,
          sub && spokenNumber(sub.number),
          player.nameEn,
          absence,
          suits && 'plays there',
        )}
        target={player.id}
        onTap={taps.tapPlayer}
        place={place}
        plate={plates.get(player.id)!}
        number={sub?.number ?? null}
        kind={sub ? (keepsGoal(player) ? 'keeper' : 'outfield') : 'unnamed'}
        jerseyHeight={JERSEY_HEIGHT}
        badge={absence ?? (suits ? 'suits' : undefined)}
        isSelected={player === selected}
      />
    );
  }

  const heading = (title: string, some: Player[]): ReactElement => (
    <Heading key={title} words={`${title} (${some.length})`} />
  );
  const group = (title: string, some: Player[]): ReactElement[] =>
    some.length === 0 ? [] : [heading(title, some), ...some.slice(0, mostDrawn).map(tile)];

  const spareSeat = (
    <PlayerTile
      key="spare seat"
      label="Empty place on the bench"
      target={null}
      onTap={taps.toBench}
      place={place}
      plate="Bench"
      number={null}
      kind="vacant"
      jerseyHeight={JERSEY_HEIGHT}
      isSelected={false}
      disabled={!selected || !canMove(match, selected)}
    />
  );

  const subs = named.subs.map(({ player }) => player);
  const candidates = slot ? candidatesFor(slot, match, players) : [];
  const choosable =
    slot && candidates.length > 0
      ? group(`Best for ${slotName(slot).toLowerCase()}`, [...new Set([...candidates, ...subs])])
      : [
          heading('Bench', subs),
          ...subs.map(tile),
          ...(subs.length < BENCH_SIZE ? [spareSeat] : []),
          ...group('Not selected', unselected),
        ];
  const cells = [...choosable.slice(0, mostDrawn), ...group('Not available', unavailable)];

  return (
    <View style={styles.sideline}>
      {/* These nearly all change hands at once, so it is quicker to relabel them than to move them. */}
      {cells.slice(0, inView).map((cell, at) => cloneElement(cell, { key: at }))}
      <Afterwards isDue={isScrolled}>{cells.slice(inView)}</Afterwards>
    </View>
  );
}

const styles = StyleSheet.create({
  sideline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: space.hair,
    paddingHorizontal: space.xs,
    paddingBottom: space.l,
  },
  heading: { width: '100%', paddingHorizontal: space.s, paddingTop: 6 },
  quarter: { width: '25%' },
  third: { width: '33.3%' },
});
