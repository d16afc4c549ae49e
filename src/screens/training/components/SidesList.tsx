import { memo, useMemo, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Afterwards, Touchable, AppText } from '../../../components/common';
import { useScrolled } from '../../../hooks';
import { LINE_NAMES, LINES, linesOfSide, otherSide, SIDE_NAMES, type Line } from '../../../rules';
import { radii, palette, metrics, space, useLargeText } from '../../../theme';
import { SIDE_KEYS, type Player, type SessionDetails, type SideKey } from '../../../types';
import { useOpenSession } from '../OpenSession';
import { COLUMNS, HALF, SideHeads } from './SideHeads';

/** The band, the heads, the first line's name, the tools and the tabs. */
const OTHER_HEIGHT = 310;
const STICKY_HEADS = [0];

interface Pairing {
  line: Line;
  /** The row's place within its line. */
  place: number;
  teamA: Player | undefined;
  teamB: Player | undefined;
}

/** The two sides level with each other, line by line. Goal always has a row, even if it is empty. */
function pairings(session: SessionDetails, players: Player[]): Pairing[] {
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
    <Touchable
      label={`${player.nameEn}, ${SIDE_NAMES[side]}, ${role}. Move to ${SIDE_NAMES[otherSide(side)]}`}
      onPress={() => onMove(player)}
      style={[styles.bib, styles[side]]}
    >
      <AppText kind="plate" style={styles.name}>
        {isStandIn ? `${player.nameEn} (stand-in)` : player.nameEn}
      </AppText>
    </Touchable>
  );
});

const LineName = memo(function LineName({ line }: { line: Line }): ReactElement {
  return (
    <AppText kind="tag" role="heading" colour={palette.quiet} style={styles.line}>
      {LINE_NAMES[line]}
    </AppText>
  );
});

interface SidesListProps {
  onMove(player: Player): void;
  onStandIn(side: SideKey): void;
}

export function SidesList({ onMove, onStandIn }: SidesListProps): ReactElement {
  const { session, players } = useOpenSession();
  const rows = useMemo(() => pairings(session, players), [session, players]);
  const isLarge = useLargeText();
  const [isScrolled, watching] = useScrolled();
  const room = useWindowDimensions().height - OTHER_HEIGHT;
  const inView = Math.max(1, Math.ceil(room / (metrics.target + space.xs)));

  function cell(pairing: Pairing, side: SideKey): ReactElement {
    const { line, place, [side]: player } = pairing;
    const key = `${line} ${place} ${side}`;
    if (player)
      return (
        <Bib
          key={key}
          player={player}
          side={side}
          line={line}
          isStandIn={session.standInKeepers.includes(player.id)}
          onMove={onMove}
        />
      );
    if (line !== 'keepers' || place > 0) return <View key={key} style={HALF} />;
    return (
      <Touchable
        key={key}
        label={`No keeper on ${SIDE_NAMES[side]}. Name a stand-in`}
        onPress={() => onStandIn(side)}
        style={[styles.bib, styles.noKeeper]}
      >
        <AppText kind="label" colour={palette.caution}>
          No keeper
        </AppText>
        <AppText kind="detail" colour={palette.ink}>
          Name a stand-in
        </AppText>
      </Touchable>
    );
  }

  const draw = (row: Pairing): ReactElement[] => [
    ...(row.place === 0 ? [<LineName key={row.line} line={row.line} />] : []),
    ...SIDE_KEYS.map((side) => cell(row, side)),
  ];

  return (
    <ScrollView
      {...watching}
      contentContainerStyle={styles.list}
      stickyHeaderIndices={isLarge ? undefined : STICKY_HEADS}
    >
      <SideHeads />
      <View style={styles.columns}>
        {rows.slice(0, inView).flatMap(draw)}
        <Afterwards isDue={isScrolled}>{rows.slice(inView).flatMap(draw)}</Afterwards>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.m, paddingBottom: space.l },
  columns: COLUMNS,
  line: { width: '100%', paddingTop: space.xs },
  bib: {
    ...HALF,
    paddingHorizontal: space.s,
    paddingVertical: space.xs,
    borderLeftWidth: 6,
    borderRadius: radii.tag,
    backgroundColor: palette.card,
  },
  name: { fontSize: 16 },
  teamA: { borderColor: palette.teamA },
  teamB: { borderColor: palette.teamB },
  noKeeper: { borderColor: palette.caution, backgroundColor: palette.cautionWash },
});
