import type { ReactElement } from 'react';
import { ActionButton, Notice } from '../../../components/common';
import { useEditPlayer, usePlayers, useShowsRatings, useTeam } from '../../../hooks';
import { ratingFrom, reviewsOfPlayer } from '../../../rules';
import { counted, withId } from '../../../utils';
import { ReviewBars } from './ReviewBars';

/** A player's scores across reviews, and the stars that they point to. */
export function PlayerProgress({ playerId }: { playerId: string }): ReactElement | null {
  const players = usePlayers();
  const [latest, before] = reviewsOfPlayer(
    useTeam(({ reviews }) => reviews),
    playerId,
  );
  const showsRatings = useShowsRatings();
  const editPlayer = useEditPlayer();
  const player = withId(players, playerId);
  if (!player || !showsRatings) return null;
  if (!latest)
    return (
      <Notice
        headline="No scores yet"
        detail="Score the squad on the Review tab, and their progress shows here."
      />
    );
  const rating = ratingFrom(latest, playerId);
  return (
    <>
      {rating !== player.rating && (
        <Notice
          icon="star-outline"
          headline={`${latest.title} points to ${counted(rating, 'star')}`}
          detail="Auto-fill and the training split go by the stars."
        >
          <ActionButton
            compact
            kind="outlined"
            label={`Set to ${counted(rating, 'star')}`}
            onPress={() => editPlayer(player, { rating })}
          />
        </Notice>
      )}
      <ReviewBars review={latest} before={before} playerId={playerId} players={players} />
    </>
  );
}
