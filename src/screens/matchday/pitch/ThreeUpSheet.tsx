import type { ReactElement } from 'react';
import { AppText, BottomSheet, TickRow } from '../../../components/common';
import { useNotify } from '../../../contexts';
import { placesIn, slotName, threeUpTicks } from '../../../rules';
import { appStore } from '../../../store';
import type { Player } from '../../../types';
import type { OpenPitch } from './openPitch';
import { closeSheet } from './teamGestures';

export function ThreeUpSheet({ pitch }: { pitch: OpenPitch }): ReactElement {
  const { match, field, name } = pitch;
  const notify = useNotify();
  const ticks = threeUpTicks(match);
  const forwardsFirst = placesIn(field)
    .flatMap((slot) => {
      const player = pitch.player(field[slot]);
      return player ? [{ slot, player }] : [];
    })
    .reverse();

  function tick(player: Player): void {
    const label = `${name(player)} ${ticks.includes(player.id) ? 'unticked' : 'ticked'} for three up`;
    const refusal = appStore.tickThreeUp(match.id, player.id, label);
    notify(refusal === null ? null : { headline: refusal });
  }

  function close(): void {
    notify(null);
    closeSheet();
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
          title={name(player)}
          detail={slot === 'GK' ? 'Goalkeeper, cannot stay up' : slotName(slot)}
          ticked={ticks.includes(player.id)}
          disabled={slot === 'GK'}
          onPress={() => tick(player)}
        />
      ))}
    </BottomSheet>
  );
}
