import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { layout } from '../../../components/common';
import { STATUS_TAGS } from '../../../components/game';
import { usePlayers, useShowsRatings } from '../../../hooks';
import {
  LINE_NAMES,
  linedOut,
  lineAtTraining,
  nameOf,
  sideName,
  sideTotal,
  type Line,
  type SplitDetails,
} from '../../../rules';
import { palette, space } from '../../../theme';
import type { Player } from '../../../types';
import { dotted, groupedBy, spoken } from '../../../utils';
import { useColumns } from '../useColumns';
import { Bib } from './Bib';
import { SideHead } from './SideHead';

interface SideActions {
  onPlayer(player: Player, side: number): void;
  onStandIn(side: number): void;
}

interface PlayerBibProps {
  player: Player;
  name: string;
  side: number;
  sideCount: number;
  line: Line;
  isStandIn: boolean;
  isPast: boolean;
  onPlayer: SideActions['onPlayer'] | undefined;
}

function PlayerBib({
  player,
  name,
  side,
  sideCount,
  line,
  isStandIn,
  isPast,
  onPlayer,
}: PlayerBibProps): ReactElement {
  const role = isStandIn ? 'Stand-in keeper' : LINE_NAMES[line];
  const status = isPast || player.status === 'available' ? null : STATUS_TAGS[player.status];
  const facts = spoken(name, sideName(side), role.toLowerCase(), status?.words.toLowerCase());
  return (
    <Bib
      side={side}
      title={name}
      detail={dotted(status?.words, line !== 'unplaced' && role) || undefined}
      tone={status?.tone}
      label={`${facts}. Move to ${sideCount === 2 ? sideName(1 - side) : 'another team'}`}
      onPress={onPlayer && (() => onPlayer(player, side))}
    />
  );
}

interface SidesListProps extends Partial<SideActions> {
  split: SplitDetails;
  isPast: boolean;
}

function Side({
  side,
  split,
  isPast,
  onPlayer,
  onStandIn,
}: SidesListProps & { side: number }): ReactElement {
  const players = usePlayers();
  const { sides, standInKeepers } = split;
  const members = linedOut(split, side, players);
  const [first] = members;
  const hasKeeper = first && lineAtTraining(first, standInKeepers) === 'keepers';
  const hasStandIn = members.some(({ id }) => standInKeepers.includes(id));
  const chooseStandIn = onStandIn && (() => onStandIn(side));

  return (
    <View style={layout.fill}>
      {!first && <Bib side={side} title="Nobody yet" label="Nobody yet" />}
      {first && !hasKeeper && (
        <Bib
          isWarning
          side={side}
          title="No keeper"
          detail={chooseStandIn && 'Name a stand-in'}
          tone="caution"
          label={`No keeper on ${sideName(side)}. Name a stand-in`}
          onPress={chooseStandIn}
        />
      )}
      {members.map((player) => (
        <PlayerBib
          key={player.id}
          player={player}
          name={nameOf(player, players)}
          side={side}
          sideCount={sides.length}
          line={lineAtTraining(player, standInKeepers)}
          isStandIn={standInKeepers.includes(player.id)}
          isPast={isPast}
          onPlayer={onPlayer}
        />
      ))}
      {hasStandIn && chooseStandIn && (
        <Bib
          isWarning
          side={side}
          title="Change stand-in"
          label={`Change stand-in for ${sideName(side)}`}
          onPress={chooseStandIn}
        />
      )}
    </View>
  );
}

/** The sides in columns, as many abreast as fit, under heads that stay in view. */
export function SidesList(props: SidesListProps): ReactElement {
  const { sides } = props.split;
  const players = usePlayers();
  const showsTotals = useShowsRatings() && !props.isPast;
  const columns = useColumns();
  const abreast = columns >= sides.length ? sides.length : Math.min(columns, 2);
  const bands = [...groupedBy([...sides.keys()], (side) => Math.floor(side / abreast)).values()];
  const filler = (band: number[]): ReactElement | false =>
    band.length < abreast && <View style={layout.fill} />;

  return (
    <ScrollView
      key={sides.length}
      tabIndex={0}
      contentContainerStyle={styles.list}
      stickyHeaderIndices={bands.map((_, at) => 2 * at)}
    >
      {bands.flatMap((band, at) => [
        // A phone moves a sticky view's own style to a wrapper, so the row is one level down.
        <View key={`heads ${at}`}>
          <View style={[styles.band, styles.heads]}>
            {band.map((side) => (
              <SideHead
                key={side}
                side={side}
                size={sides[side]!.length}
                total={showsTotals ? sideTotal(sides[side]!, players) : null}
              />
            ))}
            {filler(band)}
          </View>
        </View>,
        <View key={`sides ${at}`} style={[styles.band, styles.sides]}>
          {band.map((side) => (
            <Side key={side} side={side} {...props} />
          ))}
          {filler(band)}
        </View>,
      ])}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.s },
  band: { flexDirection: 'row', gap: 6 },
  heads: { paddingTop: 6, backgroundColor: palette.page },
  sides: { paddingBottom: space.s },
});
