import { useEffect, useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common';
import { candidatesFor, isBenchFull, startersOf } from '../../../rules';
import { appStore } from '../../../store';
import { space } from '../../../theme';
import type { Player, Slot } from '../../../types';
import { idsOf } from '../../../utils';
import { usePitch, usePitchParts, type OpenPitch } from './openPitch';
import { placeWords } from './pitchWords';
import { SidelineTile, SpareSeat } from './SidelineTile';

/** Stands in a row for the end of the bench. No player's id is empty. */
const SPARE_SEAT = '';

interface Row {
  key: string;
  /** On the first row of a group. */
  heading?: string;
  ids: string[];
}

const rowsOf = (group: string, heading: string, ids: string[], across: number): Row[] =>
  Array.from({ length: Math.ceil(ids.length / across) }, (_, at) => ({
    key: `${group} ${at}`,
    heading: at === 0 ? heading : undefined,
    ids: ids.slice(at * across, (at + 1) * across),
  }));

/** Everyone who could fill a gap, best first. After the throw-in, those named come before the rest. */
function bestFirst({ match, field, players, bench }: OpenPitch, gap: Slot): Player[] {
  const ranked = candidatesFor(gap, { ...match, slots: field }, players);
  const named = match.play ? ranked.filter((player) => bench.includes(player)) : [];
  return [...new Set([...named, ...ranked, ...bench])];
}

interface SidelineRowProps extends Omit<Row, 'key'> {
  matchId: string;
  across: number;
}

function SidelineRow({ matchId, heading, ids, across }: SidelineRowProps): ReactElement {
  return (
    <>
      {heading !== undefined && (
        <AppText kind="label" role="heading" style={styles.heading}>
          {heading}
        </AppText>
      )}
      <View style={styles.row}>
        {ids.map((id) =>
          id === SPARE_SEAT ? (
            <SpareSeat key={id} matchId={matchId} />
          ) : (
            <SidelineTile key={id} matchId={matchId} playerId={id} />
          ),
        )}
        {ids.length < across && <View style={{ flex: across - ids.length }} />}
      </View>
    </>
  );
}

interface SidelineProps {
  matchId: string;
  across: number;
  /** The pitch, where there is no room for it to stay in view and it scrolls with the sideline. */
  above?: ReactElement;
}

/**
 * Everyone who is not on the pitch: the bench, "Not selected" and "Not available". While an empty
 * place is selected, the first two become one list with the best candidates for it at the front.
 */
export function Sideline({ matchId, across, above }: SidelineProps): ReactElement {
  const list = useRef<FlatList<Row>>(null);
  const gap = usePitch(matchId, (_, { slot }) => slot);
  const first = usePitchParts(matchId, (pitch, { slot }) =>
    slot ? bestFirst(pitch, slot) : pitch.bench,
  );
  const unselected = usePitchParts(matchId, (pitch, { slot }) => (slot ? [] : pitch.unselected));
  const unavailable = usePitchParts(matchId, (pitch) => pitch.unavailable);
  // Until somebody is named there is no bench to show, and the players to pick from come first.
  const hasSeat = usePitch(
    matchId,
    ({ match, bench }) => !isBenchFull(match) && bench.length + startersOf(match).length > 0,
  );

  const holdsPitch = above !== undefined;
  useEffect(
    () =>
      // The next tap is on the pitch for a player picked from the list, and atop the list for a gap.
      appStore.store.subscribe(({ pitch }, before) => {
        if (pitch === before.pitch) return;
        const isPicked = [...first, ...unselected].some(({ id }) => id === pitch.playerId);
        if (holdsPitch ? isPicked : pitch.slot !== null)
          list.current?.scrollToOffset({ offset: 0, animated: false });
      }),
    [holdsPitch, first, unselected],
  );

  const [title, seats] = gap
    ? [`Best for ${placeWords(gap)}`, idsOf(first)]
    : ['Bench', [...idsOf(first), ...(hasSeat ? [SPARE_SEAT] : [])]];
  const rows = [
    ...rowsOf('first', `${title} (${first.length})`, seats, across),
    ...rowsOf('unselected', `Not selected (${unselected.length})`, idsOf(unselected), across),
    ...rowsOf('unavailable', `Not available (${unavailable.length})`, idsOf(unavailable), across),
  ];

  return (
    <FlatList
      ref={list}
      data={rows}
      initialNumToRender={4}
      windowSize={2}
      ListHeaderComponent={above}
      contentContainerStyle={styles.content}
      renderItem={({ item: { heading, ids } }) => (
        <SidelineRow {...{ matchId, heading, ids, across }} />
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: space.s },
  heading: { paddingHorizontal: space.s, paddingTop: space.xs, paddingBottom: space.hair },
  row: { flexDirection: 'row', gap: 3, paddingHorizontal: space.xs, paddingBottom: 3 },
});
