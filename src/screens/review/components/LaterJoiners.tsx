import { useState, type ReactElement } from 'react';
import { Chip } from '../../../components/common';
import { usePlayers } from '../../../hooks';
import { nameOf } from '../../../rules';
import { appStore } from '../../../store';
import type { Player } from '../../../types';
import { counted, spellDay } from '../../../utils';
import { TickSheet } from './TickSheet';

/** Offers to put players who joined after a draft was started into it. */
export function LaterJoiners({
  reviewId,
  joiners,
}: {
  reviewId: string;
  joiners: Player[];
}): ReactElement {
  const players = usePlayers();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Chip
        label={`${joiners.length} joined later`}
        icon="account-plus-outline"
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <TickSheet
          title="Joined later"
          line="They joined after this review was started, so they are in it only if you add them."
          rows={joiners.map((player) => ({
            id: player.id,
            title: nameOf(player, players),
            detail: player.joinedOn && `Joined ${spellDay(player.joinedOn)}`,
            startsTicked: true,
          }))}
          action={(count) => `Add ${counted(count, 'player')}`}
          onApply={(ids) => appStore.addToReview(reviewId, ids)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
