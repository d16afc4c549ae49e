import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Glyph, layout, QuickList, Tap, Words } from '../../../components/common';
import {
  LINE_NAMES,
  LINES,
  linesOfSide,
  otherSide,
  SIDE_NAMES,
  sideTotal,
  type Line,
} from '../../../rules';
import { corner, paint, space, useLargeText } from '../../../theme';
import { SIDE_KEYS, type Player, type SideKey, type TrainingSession } from '../../../types';
import { counted, spellDay } from '../../../utils';

interface Pairing {
  line: Line;
  /** The row's place within its line. */
  place: number;
  teamA: Player | undefined;
  teamB: Player | undefined;
}

/** The two sides level with each other, line by line. Goal always has a row, even if it is empty. */
function pairings(session: TrainingSession, players: Player[]): Pairing[] {
  const [a, b] = [linesOfSide(session, 'teamA', players), linesOfSide(session, 'teamB', players)];
  return LINES.flatMap((line, at) => {
    const [ofA, ofB] = [a[at]!.players, b[at]!.players];
    const length = Math.max(ofA.length, ofB.length, line === 'keepers' ? 1 : 0);
    return Array.from({ length }, (_, place) => ({
      line,
      place,
      teamA: ofA[place],
      teamB: ofB[place],
    }));
  });
}

interface BibProps {
  player: Player;
  side: SideKey;
  line: Line;
  isStandIn: boolean;
  onMove(player: Player): void;
}

const Bib = memo(function Bib({ player, side, line, isStandIn, onMove }: BibProps): ReactElement {
  const role = isStandIn ? 'stand-in keeper' : LINE_NAMES[line].toLowerCase();
  return (
    <Tap
      label={`${player.nameEn}, ${SIDE_NAMES[side]}, ${role}. Move to ${SIDE_NAMES[otherSide(side)]}`}
      onPress={() => onMove(player)}
      style={[styles.bib, styles[side]]}
    >
      <Words kind="plate" style={styles.name}>
        {isStandIn ? `${player.nameEn} (stand-in)` : player.nameEn}
      </Words>
    </Tap>
  );
});

interface SidesListProps {
  session: TrainingSession;
  players: Player[];
  onMove(player: Player): void;
  onStandIn(side: SideKey): void;
}

export function SidesList({ session, players, onMove, onStandIn }: SidesListProps): ReactElement {
  const rows = useMemo(() => pairings(session, players), [session, players]);
  const isLarge = useLargeText();

  function cell(pairing: Pairing, side: SideKey): ReactElement {
    const { line, place, [side]: player } = pairing;
    if (player)
      return (
        <Bib
          key={side}
          player={player}
          side={side}
          line={line}
          isStandIn={session.standInKeepers.includes(player.id)}
          onMove={onMove}
        />
      );
    if (line !== 'keepers' || place > 0) return <View key={side} style={styles.gap} />;
    return (
      <Tap
        key={side}
        label={`No keeper on ${SIDE_NAMES[side]}. Name a stand-in`}
        onPress={() => onStandIn(side)}
        style={[styles.bib, styles.noKeeper]}
      >
        <Words kind="label" colour={paint.caution}>
          No keeper
        </Words>
        <Words kind="detail" colour={paint.ink}>
          Name a stand-in
        </Words>
      </Tap>
    );
  }

  const bibs = (
    <View style={styles.heads}>
      <Words kind="label" centred>
        {spellDay(session.date)}
      </Words>
      <View style={styles.pair}>
        {SIDE_KEYS.map((side) => (
          <View key={side} accessible style={[styles.head, { backgroundColor: paint[side] }]}>
            <View style={layout.cluster}>
              {!isLarge && <Glyph name="tshirt-v" size={20} colour={paint.onDark} />}
              <Words kind="strong" role="heading" colour={paint.onDark}>
                {SIDE_NAMES[side]}
              </Words>
            </View>
            <Words kind="detail" colour={paint.onDark}>
              {`${counted(session[side].length, 'player')} · total ${sideTotal(session[side], players)}`}
            </Words>
          </View>
        ))}
      </View>
    </View>
  );

  return (
    <QuickList
      data={rows}
      contentContainerStyle={styles.list}
      keyExtractor={({ line, place }) => line + place}
      ListHeaderComponent={bibs}
      stickyHeaderIndices={isLarge ? undefined : STICKY_HEADER}
      renderItem={({ item }) => (
        <>
          {item.place === 0 && (
            <Words kind="tag" role="heading" colour={paint.quiet} style={styles.line}>
              {LINE_NAMES[item.line]}
            </Words>
          )}
          <View style={styles.pair}>{SIDE_KEYS.map((side) => cell(item, side))}</View>
        </>
      )}
    />
  );
}

const STICKY_HEADER = [0];

const half = {
  flex: 1,
  paddingHorizontal: space.s,
  paddingVertical: space.xs,
  borderLeftWidth: 6,
} as const;

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.m, paddingBottom: space.l },
  pair: { flexDirection: 'row', gap: space.s, marginBottom: space.xs },
  heads: { gap: space.xs, paddingTop: space.xs, backgroundColor: paint.page },
  head: { flex: 1, paddingHorizontal: space.m, paddingVertical: 6, borderRadius: corner.card },
  line: { paddingVertical: space.xs },
  bib: { ...half, borderRadius: corner.tag, backgroundColor: paint.card },
  gap: { ...half, borderColor: 'transparent' },
  name: { fontSize: 16 },
  teamA: { borderColor: paint.teamA },
  teamB: { borderColor: paint.teamB },
  noKeeper: { borderColor: paint.caution, backgroundColor: paint.cautionWash },
});
