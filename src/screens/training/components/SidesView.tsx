import { useState, type ReactElement } from 'react';
import { AppText, BottomSheet, ChoiceRow, MenuRow } from '../../../components/common';
import { usePlayers } from '../../../hooks';
import { byName, keepsGoal, nameOf, sideName } from '../../../rules';
import { appStore, type SessionTarget } from '../../../store';
import { BIBS } from '../../../theme';
import type { Player } from '../../../types';
import { counted, dotted, upperFirst, withIds } from '../../../utils';
import { useFromSession, useIsPast } from '../useSession';
import { SidesList } from './SidesList';

export function SidesView({ target }: { target: SessionTarget }): ReactElement {
  const split = useFromSession(target, ({ sides, standInKeepers }) => ({ sides, standInKeepers }));
  const sideCount = useFromSession(target, ({ sides }) => sides.length);
  const isPast = useIsPast(target);
  const players = usePlayers();
  const [mover, setMover] = useState<Player | null>(null);
  const [goal, setGoal] = useState<number | null>(null);

  function move(player: Player, to: number): void {
    const label = `${nameOf(player, players)} to ${sideName(to)}`;
    appStore.moveAcross(target, [{ playerId: player.id, to }], label);
    setMover(null);
  }

  function nameStandIn(side: number, player: Player | null): void {
    const label = player ? `${nameOf(player, players)} in goal` : 'No stand-in';
    appStore.nameStandIn(target, side, player?.id ?? null, label);
    setGoal(null);
  }

  const goalSide = goal === null ? [] : (split.sides[goal] ?? []);
  return (
    <>
      <SidesList
        split={split}
        isPast={isPast}
        onPlayer={(player, side) => (sideCount === 2 ? move(player, 1 - side) : setMover(player))}
        onStandIn={setGoal}
      />
      {mover && (
        <BottomSheet title={`Move ${nameOf(mover, players)}`} onClose={() => setMover(null)}>
          {split.sides.map(
            (ids, side) =>
              !ids.includes(mover.id) && (
                <MenuRow
                  key={side}
                  icon="arrow-right"
                  title={`To ${sideName(side)}`}
                  detail={dotted(upperFirst(BIBS[side]!.name), counted(ids.length, 'player'))}
                  onPress={() => move(mover, side)}
                />
              ),
          )}
        </BottomSheet>
      )}
      {goal !== null && (
        <BottomSheet title={`In goal for ${sideName(goal)}`} onClose={() => setGoal(null)}>
          <AppText kind="detail">For this session only.</AppText>
          {withIds(players, goalSide)
            .filter((player) => !keepsGoal(player))
            .sort(byName)
            .map((player) => (
              <ChoiceRow
                key={player.id}
                title={nameOf(player, players)}
                chosen={split.standInKeepers.includes(player.id)}
                onPress={() => nameStandIn(goal, player)}
              />
            ))}
          {goalSide.some((id) => split.standInKeepers.includes(id)) && (
            <ChoiceRow title="No stand-in" chosen={false} onPress={() => nameStandIn(goal, null)} />
          )}
        </BottomSheet>
      )}
    </>
  );
}
