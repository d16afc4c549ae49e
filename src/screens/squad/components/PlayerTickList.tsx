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
  /** Scrolls with the list, above it. */
  header: ReactElement;
}

/** Players by name, to tick several of. */
export function PlayerTickList({
  players,
  ticked,
  setTicked,
  header,
}: PlayerTickListProps): ReactElement {
  const squad = usePlayers();
  return (
    <AppList
      dense
      data={[...players].sort(byName)}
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
