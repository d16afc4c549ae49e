import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ActionButton, layout, Notice, Page, Surface, AppText } from '../../components/common';
import { Jersey } from '../../components/game';
import { usePlayers, useEditPlayer, useShowsRatings } from '../../hooks';
import { keepsGoal, nameOf, POSITION_FACTS, preferredPositions } from '../../rules';
import { useLargeText } from '../../theme';
import type { ScreenProps } from '../../types';
import { spellDay, withId } from '../../utils';
import { PlayerProgress } from './components/PlayerProgress';
import { PlayerSeason } from './components/PlayerSeason';
import { StandingFields } from './components/Stars';
import { useLeaving } from './useLeaving';

export function PlayerPageScreen({
  navigation,
  route,
}: ScreenProps<'PlayerPage'>): ReactElement | null {
  const { playerId } = route.params;
  const players = usePlayers();
  const editPlayer = useEditPlayer();
  const leaving = useLeaving();
  const showsRatings = useShowsRatings();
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
            {nameOf(player, players)}
          </AppText>
          {Boolean(player.nameGa) && <AppText>{player.nameGa}</AppText>}
          <AppText kind="detail">{positions.join(', ') || 'No preferred position'}</AppText>
        </View>
      </View>
      {player.notes !== '' && <AppText>{player.notes}</AppText>}
      {player.leftOn ? (
        <Notice headline={`Left the panel on ${spellDay(player.leftOn)}`}>
          <ActionButton
            compact
            kind="outlined"
            label="Bring back"
            onPress={() => leaving.bringBack([player])}
          />
        </Notice>
      ) : (
        <StandingFields
          status={player.status}
          rating={player.rating}
          showsRating={showsRatings}
          onChange={(change) => editPlayer(player, change)}
        />
      )}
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
      <PlayerSeason player={player} />
      <PlayerProgress playerId={playerId} />
    </Page>
  );
}
