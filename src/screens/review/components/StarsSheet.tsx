import type { ReactElement } from 'react';
import { useNotify } from '../../../contexts';
import { usePlayers } from '../../../hooks';
import { isJudged, nameOf, type StarOffer } from '../../../rules';
import { appStore } from '../../../store';
import { counted, spoken } from '../../../utils';
import { TickSheet } from './TickSheet';

/** The stars that a final review points to. Those of a player who was never touched start unticked. */
export function StarsSheet({
  offers,
  onClose,
}: {
  offers: StarOffer[];
  onClose(): void;
}): ReactElement {
  const players = usePlayers();
  const notify = useNotify();

  function apply(ids: string[]): void {
    const changes = offers
      .filter(({ player }) => ids.includes(player.id))
      .map(({ player, rating }) => [player.id, { rating }] as const);
    const headline = `Stars changed for ${counted(changes.length, 'player')}`;
    if (appStore.editPlayers(new Map(changes), headline)) notify({ headline, offersUndo: true });
  }

  return (
    <TickSheet
      title="Update stars"
      line="These scores point to different stars. Auto-fill and the training split go by the stars."
      rows={offers.map(({ player, review, rating }) => ({
        id: player.id,
        title: nameOf(player, players),
        detail: spoken(
          `${rating > player.rating ? 'Up' : 'Down'} from ${player.rating} to ${counted(rating, 'star')}`,
          !isJudged(review, player.id) && 'not scored',
        ),
        startsTicked: isJudged(review, player.id),
      }))}
      action={(count) => `Change ${counted(count, 'player')}`}
      onApply={apply}
      onClose={onClose}
    />
  );
}
