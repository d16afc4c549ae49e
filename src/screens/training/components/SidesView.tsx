import { useState, type ReactElement } from 'react';
import { BottomSheet, MenuRow, AppText } from '../../../components/common';
import { useSteady } from '../../../hooks';
import { byName, otherSide, SIDE_NAMES, sideOf } from '../../../rules';
import { appStore } from '../../../store';
import type { Player, SideKey } from '../../../types';
import { withIds } from '../../../utils';
import { useOpenSession } from '../OpenSession';
import { SidesList } from './SidesList';

export function SidesView(): ReactElement {
  const { session, players } = useOpenSession();
  const [needsKeeper, setNeedsKeeper] = useState<SideKey | null>(null);

  const move = useSteady(({ id, nameEn }: Player) =>
    appStore.moveAcross([id], `${nameEn} to ${SIDE_NAMES[otherSide(sideOf(session, id))]}`),
  );

  function nameStandIn({ id, nameEn }: Player): void {
    appStore.nameStandIn(id, `${nameEn} in goal`);
    setNeedsKeeper(null);
  }

  return (
    <>
      <SidesList onMove={move} onStandIn={setNeedsKeeper} />
      {needsKeeper && (
        <BottomSheet
          title={`In goal for ${SIDE_NAMES[needsKeeper]}`}
          onClose={() => setNeedsKeeper(null)}
        >
          <AppText kind="detail">For this session only.</AppText>
          {withIds(players, session[needsKeeper])
            .sort(byName)
            .map((player) => (
              <MenuRow
                key={player.id}
                icon="hand-back-right-outline"
                title={player.nameEn}
                onPress={() => nameStandIn(player)}
              />
            ))}
        </BottomSheet>
      )}
    </>
  );
}
