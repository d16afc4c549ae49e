import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AppText, BottomSheet, MenuRow } from '../../../components/common';
import { STATUS_TAGS } from '../../../components/game';
import { usePlayers } from '../../../hooks';
import { coverFor, isAvailable, nameOf, POSITION_FACTS, preferredPositions } from '../../../rules';
import type { Position } from '../../../types';
import { dotted } from '../../../utils';

interface CoverSheetProps {
  position: Position;
  onClose(): void;
}

/** Everyone who plays in one position, the injured too. */
export function CoverSheet({ position, onClose }: CoverSheetProps): ReactElement {
  const navigation = useNavigation();
  const players = usePlayers();
  const { available, missing } = coverFor(players, position);
  const everyone = [...available, ...missing];
  return (
    <BottomSheet title={POSITION_FACTS[position].en} onClose={onClose}>
      {everyone.length === 0 && <AppText>Nobody on the panel has this position.</AppText>}
      {everyone.map((player) => (
        <MenuRow
          key={player.id}
          icon={isAvailable(player) ? 'account-outline' : 'account-off-outline'}
          title={nameOf(player, players)}
          detail={dotted(
            STATUS_TAGS[player.status].words,
            preferredPositions(player)[0] === position && 'First choice',
          )}
          onPress={() => {
            onClose();
            navigation.navigate('PlayerPage', { playerId: player.id });
          }}
        />
      ))}
    </BottomSheet>
  );
}
