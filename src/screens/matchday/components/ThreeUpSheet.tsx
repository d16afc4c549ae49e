import type { ReactElement } from 'react';
import { BottomSheet, TickRow, AppText } from '../../../components/common';
import { useNotify } from '../../../contexts';
import { slotName, threeUpTicks } from '../../../rules';
import { appStore } from '../../../store';
import type { Player } from '../../../types';
import { useOpenPitch } from '../OpenPitch';

export function ThreeUpSheet({ onClose }: { onClose(): void }): ReactElement {
  const { match, named, taps } = useOpenPitch();
  const notify = useNotify();
  const ticks = threeUpTicks(match);
  const forwardsFirst = named.starters
    .flatMap(({ slot, player }) => (player ? [{ slot, player }] : []))
    .reverse();

  function close(): void {
    onClose();
    taps.finish(null);
  }

  function tick({ id, nameEn }: Player): void {
    const refusal = appStore.tickThreeUp(
      match.id,
      id,
      `${nameEn} ${ticks.includes(id) ? 'unticked' : 'ticked'} for three up`,
    );
    notify(refusal === null ? null : { headline: refusal });
  }

  return (
    <BottomSheet title={`Three up: ${ticks.length} of 3`} onClose={close}>
      <AppText kind="detail">
        {forwardsFirst.length > 0
          ? "Tick the three who stay in the opponents' half."
          : 'Name the team first, then tick the three who stay up.'}
      </AppText>
      {forwardsFirst.map(({ slot, player }) => (
        <TickRow
          key={slot}
          title={player.nameEn}
          detail={slot === 'GK' ? 'Goalkeeper, cannot stay up' : slotName(slot)}
          ticked={ticks.includes(player.id)}
          disabled={slot === 'GK'}
          onPress={() => tick(player)}
        />
      ))}
    </BottomSheet>
  );
}
