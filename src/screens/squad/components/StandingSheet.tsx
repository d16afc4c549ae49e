import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { BottomSheet, MenuRow } from '../../../components/common';
import { useEditPlayer, usePlayers, useShowsRatings } from '../../../hooks';
import { nameOf } from '../../../rules';
import { withId } from '../../../utils';
import { StandingFields } from './Stars';

interface StandingSheetProps {
  playerId: string;
  onClose(): void;
}

/** What a tap on a player's badge opens. Any choice closes it. */
export function StandingSheet({ playerId, onClose }: StandingSheetProps): ReactElement | null {
  const navigation = useNavigation();
  const players = usePlayers();
  const showsRatings = useShowsRatings();
  const editPlayer = useEditPlayer();
  const player = withId(players, playerId);
  if (!player) return null;
  return (
    <BottomSheet title={nameOf(player, players)} onClose={onClose}>
      <StandingFields
        status={player.status}
        rating={player.rating}
        showsRating={showsRatings}
        onChange={(change) => {
          editPlayer(player, change);
          onClose();
        }}
      />
      <MenuRow
        icon="account-arrow-right-outline"
        title="Left the panel"
        onPress={() => {
          onClose();
          navigation.navigate('Leavers', { playerId });
        }}
      />
    </BottomSheet>
  );
}
