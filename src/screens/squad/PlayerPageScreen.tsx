import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ActionButton, layout, Page, Surface, AppText } from '../../components/common';
import { Jersey } from '../../components/game';
import { usePlayers, useEditPlayer } from '../../hooks';
import { keepsGoal, POSITION_FACTS, preferredPositions } from '../../rules';
import { useLargeText } from '../../theme';
import type { ScreenProps } from '../../types';
import { withId } from '../../utils';
import { PlayerProgress } from './components/PlayerProgress';
import { StandingFields } from './components/Stars';

export function PlayerPageScreen({
  navigation,
  route,
}: ScreenProps<'PlayerPage'>): ReactElement | null {
  const { playerId } = route.params;
  const players = usePlayers();
  const editPlayer = useEditPlayer();
  const isLarge = useLargeText();
  const player = withId(players, playerId);
  if (!player) return null;

  const positions = preferredPositions(player).map((position) => POSITION_FACTS[position].en);

  const profile = (
    <Surface>
      <View style={isLarge ? layout.tight : layout.row}>
        <View>
          <Jersey
            number={player.number}
            kind={keepsGoal(player) ? 'keeper' : 'outfield'}
            height={56}
          />
        </View>
        <View style={!isLarge && layout.fill}>
          <AppText kind="title" role="heading">
            {player.nameEn}
          </AppText>
          {Boolean(player.nameGa) && <AppText>{player.nameGa}</AppText>}
          <AppText kind="detail">{positions.join(', ') || 'No preferred position'}</AppText>
        </View>
      </View>
      {player.notes !== '' && <AppText>{player.notes}</AppText>}
      <StandingFields
        status={player.status}
        rating={player.rating}
        onChange={(change) => editPlayer(player, change)}
      />
    </Surface>
  );

  return (
    <Page
      title="Player"
      pinned={
        <ActionButton
          label="Edit player"
          icon="pencil-outline"
          onPress={() => navigation.navigate('PlayerEdit', { playerId })}
        />
      }
    >
      {profile}
      <PlayerProgress playerId={playerId} />
    </Page>
  );
}
