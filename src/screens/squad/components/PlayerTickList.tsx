import type { ReactElement } from 'react';
import { AppList, TickRow } from '../../../components/common';
import { usePlayers } from '../../../hooks';
import { byName, nameOf } from '../../../rules';
import type { Player } from '../../../types';
import { spellDay, toggled } from '../../../utils';

type SetTicked = (change: (ticked: string[]) => string[]) => void;

interface PlayerTickProps {
  player: Player;
  name: string;
  ticked: boolean;
  setTicked: SetTicked;
}

function PlayerTick({ player, name, ticked, setTicked }: PlayerTickProps): ReactElement {
  return (
    <TickRow
      title={name}
      detail={player.leftOn && `Left ${spellDay(player.leftOn)}`}
      ticked={ticked}
      onPress={() => setTicked((ids) => toggled(ids, player.id))}
    />
  );
}

interface PlayerTickListProps {
  players: readonly Player[];
  ticked: readonly string[];
  setTicked: SetTicked;
  /** Listed first, so that a tick made for the manager is in view. */
  firstId?: string;
  /** Scrolls with the list, above it. */
  header: ReactElement;
}

/** Players by name, to tick several of. */
export function PlayerTickList({
  players,
  ticked,
  setTicked,
  firstId,
  header,
}: PlayerTickListProps): ReactElement {
  const squad = usePlayers();
  const isFirst = ({ id }: Player): number => Number(id === firstId);
  return (
    <AppList
      dense
      data={[...players].sort((one, other) => isFirst(other) - isFirst(one) || byName(one, other))}
      ListHeaderComponent={header}
      renderItem={({ item }) => (
        <PlayerTick
          player={item}
          name={nameOf(item, squad)}
          ticked={ticked.includes(item.id)}
          setTicked={setTicked}
        />
      )}
    />
  );
}
