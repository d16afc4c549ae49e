import { useMemo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Words } from '../../../components/common';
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
import { canMove } from '../usePitchTaps';
import { spokenNumber, type SelectionProps } from './Fifteen';
import { PlayerTile } from './PlayerTile';

const JERSEY_HEIGHT = 34;

/**
 * Everyone who is not starting: the bench, "Not selected" and "Not available". While an empty slot
 * is selected, the first two become one list with the best candidates for it at the front.
 */
export function Sideline({
  match,
  players,
  named,
  taps,
  animates,
  isScrolled,
}: SelectionProps & { isScrolled: boolean }): ReactElement {
  const { unselected, unavailable } = useMemo(() => restOfSquad(match, players), [match, players]);
  const place = useLargeText() ? styles.third : styles.quarter;
  const { height } = useWindowDimensions();
  const plates = plateNames(players);
  const { slot, player: selected } = taps;

  function tile(player: Player): ReactElement {
    const sub = named.subs.find((one) => one.player === player);
    const absence = sub || player.status === 'available' ? undefined : player.status;
    const suits = slot !== null && !absence && prefers(player, slot);
    const where = sub ? 'Sub' : absence ? 'Not available' : 'Not selected';
    return (
      <View key={player.id} style={place}>
        <PlayerTile
          label={spoken(
            where,
            sub && spokenNumber(sub.number),
            player.nameEn,
            absence,
            suits && 'plays there',
          )}
          target={player.id}
          onTap={taps.tapPlayer}
          plate={plates.get(player.id)!}
          number={sub?.number ?? null}
          kind={sub ? (keepsGoal(player) ? 'keeper' : 'outfield') : 'unnamed'}
          jerseyHeight={JERSEY_HEIGHT}
          badge={absence ?? (suits ? 'suits' : undefined)}
          isSelected={player === selected}
          animates={animates}
        />
      </View>
    );
  }

  const heading = (words: string): ReactElement => (
    <Words key={words.replace(/ \(.*/, '')} kind="label" role="heading" style={styles.heading}>
      {words}
    </Words>
  );
  const group = (title: string, some: Player[]): ReactElement[] =>
    some.length === 0 ? [] : [heading(`${title} (${some.length})`), ...some.map(tile)];

  const spareSeat = match.subs.length < BENCH_SIZE && (
    <View key="spare seat" style={place}>
      <PlayerTile
        label="Empty place on the bench"
        target={null}
        onTap={taps.toBench}
        plate="Bench"
        number={null}
        kind="vacant"
        jerseyHeight={JERSEY_HEIGHT}
        isSelected={false}
        disabled={!selected || !canMove(match, selected)}
        animates={false}
      />
    </View>
  );

  const subs = named.subs.map(({ player }) => player);
  const candidates = slot ? candidatesFor(slot, match, players) : [];
  const choosable =
    slot && candidates.length > 0
      ? group(`Best for ${slotName(slot).toLowerCase()}`, [...new Set([...candidates, ...subs])])
      : [
          heading(`Bench (${subs.length})`),
          ...subs.map(tile),
          spareSeat,
          ...group('Not selected', unselected),
        ];

  // Until the page is scrolled, only enough of a large squad is drawn to run off the screen.
  const drawn = isScrolled ? choosable : choosable.slice(0, Math.max(24, (height - 400) / 14));

  // One flat list, so that a player who changes group is moved and not drawn afresh.
  return <View style={styles.sideline}>{[...drawn, ...group('Not available', unavailable)]}</View>;
}

const styles = StyleSheet.create({
  sideline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: space.xs,
    paddingBottom: space.l,
  },
  heading: { width: '100%', paddingHorizontal: space.s, paddingTop: 6 },
  quarter: { width: '25%' },
  third: { width: '33.3%' },
});
