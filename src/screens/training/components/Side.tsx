import type { ReactElement } from 'react';
import { View } from 'react-native';
import { layout } from '../../../components/common';
import { STATUS_TAGS } from '../../../components/game';
import { usePlayers } from '../../../hooks';
import {
  LINE_NAMES,
  linedOut,
  lineAtTraining,
  nameOf,
  sideName,
  type Line,
  type SplitDetails,
} from '../../../rules';
import type { Player } from '../../../types';
import { dotted, spoken } from '../../../utils';
import { Bib } from './Bib';

export interface SidesProps {
  split: SplitDetails;
  isPast: boolean;
  /** These two are left out in a record that is only read. */
  onPlayer?(player: Player, side: number): void;
  onStandIn?(side: number): void;
}

interface SideProps extends SidesProps {
  side: number;
  isNarrow: boolean;
}

interface PlayerBibProps extends Omit<SideProps, 'split' | 'onStandIn'> {
  player: Player;
  name: string;
  sideCount: number;
  line: Line;
  isStandIn: boolean;
}

function PlayerBib({
  player,
  name,
  side,
  sideCount,
  line,
  isStandIn,
  isPast,
  isNarrow,
  onPlayer,
}: PlayerBibProps): ReactElement {
  const role = isStandIn ? 'Stand-in keeper' : LINE_NAMES[line];
  const status = isPast || player.status === 'available' ? null : STATUS_TAGS[player.status];
  const facts = spoken(name, sideName(side), role.toLowerCase(), status?.words.toLowerCase());
  return (
    <Bib
      side={side}
      isNarrow={isNarrow}
      title={name}
      detail={dotted(status?.words, line !== 'unplaced' && role)}
      tone={status?.tone}
      label={`${facts}. Move to ${sideCount === 2 ? sideName(1 - side) : 'another team'}`}
      onPress={onPlayer && (() => onPlayer(player, side))}
    />
  );
}

/** One side's column: who is in goal, or that nobody is, and then the rest. */
export function Side({
  side,
  split,
  isPast,
  isNarrow,
  onPlayer,
  onStandIn,
}: SideProps): ReactElement {
  const players = usePlayers();
  const { sides, standInKeepers } = split;
  const members = linedOut(split, side, players);
  const keepers = members.filter((player) => lineAtTraining(player, standInKeepers) === 'keepers');
  const chooseStandIn = onStandIn && (() => onStandIn(side));
  const shared = { side, isNarrow };

  const bibOf = (player: Player): ReactElement => (
    <PlayerBib
      key={player.id}
      {...shared}
      player={player}
      name={nameOf(player, players)}
      sideCount={sides.length}
      line={lineAtTraining(player, standInKeepers)}
      isStandIn={standInKeepers.includes(player.id)}
      isPast={isPast}
      onPlayer={onPlayer}
    />
  );

  return (
    <View style={layout.fill}>
      {members.length === 0 && <Bib {...shared} title="Nobody" />}
      {members.length > 0 && keepers.length === 0 && (
        <Bib
          {...shared}
          isWarning
          title="No keeper"
          detail={chooseStandIn && 'Name a stand-in'}
          tone="caution"
          label={`No keeper on ${sideName(side)}. Name a stand-in`}
          onPress={chooseStandIn}
        />
      )}
      {keepers.map(bibOf)}
      {chooseStandIn && keepers.some(({ id }) => standInKeepers.includes(id)) && (
        <Bib
          {...shared}
          isWarning
          isNarrow
          title="Change stand-in"
          label={`Change stand-in for ${sideName(side)}`}
          onPress={chooseStandIn}
        />
      )}
      {members.slice(keepers.length).map(bibOf)}
    </View>
  );
}
