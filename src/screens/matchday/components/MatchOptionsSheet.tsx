import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { BottomSheet, MenuRow } from '../../../components/common';
import { appStore } from '../../../store';
import { fixtureTitle } from '../fixtureWords';
import { useOpenPitch } from '../OpenPitch';

export function MatchOptionsSheet({ onClose }: { onClose(): void }): ReactElement {
  const navigation = useNavigation();
  const { match, taps } = useOpenPitch();
  return (
    <BottomSheet title="This match" onClose={onClose}>
      <MenuRow
        icon="broom"
        title="Clear pitch"
        detail="Undo brings the team back"
        onPress={() => {
          onClose();
          taps.finish(appStore.clearPitch(match.id) ? 'Pitch cleared' : null);
        }}
      />
      <MenuRow
        icon="pencil-outline"
        title="Edit match"
        detail={fixtureTitle(match)}
        onPress={() => {
          onClose();
          navigation.navigate('MatchSetup', { matchId: match.id });
        }}
      />
    </BottomSheet>
  );
}
