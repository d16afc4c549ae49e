import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  ActionButton,
  AfterOpening,
  layout,
  Notice,
  Page,
  AppList,
  Surface,
  AppText,
} from '../../components/common';
import { Jersey } from '../../components/game';
import { usePlayers, useTeam, useEditPlayer } from '../../hooks';
import {
  keepsGoal,
  POSITION_FACTS,
  preferredPositions,
  ratingFrom,
  reviewsOfPlayer,
} from '../../rules';
import { useLargeText } from '../../theme';
import type { ScreenProps } from '../../types';
import { counted, withId } from '../../utils';
import { ReviewBars } from './components/ReviewBars';
import { StandingFields } from './components/Stars';

export function PlayerPageScreen({
  navigation,
  route,
}: ScreenProps<'PlayerPage'>): ReactElement | null {
  const { playerId } = route.params;
  const players = usePlayers();
  const allReviews = useTeam(({ reviews }) => reviews);
  const reviews = useMemo(() => reviewsOfPlayer(allReviews, playerId), [allReviews, playerId]);
  const editPlayer = useEditPlayer();
  const isLarge = useLargeText();
  const player = withId(players, playerId);
  if (!player) return null;

  const [latest] = reviews;
  const suggested = latest && ratingFrom(latest, playerId);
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
      {latest && suggested && suggested !== player.rating && (
        <Notice
          icon="star-outline"
          headline={`${latest.title} points to ${counted(suggested, 'star')}`}
          detail="Auto-fill and the training split go by the stars."
        >
          <ActionButton
            compact
            kind="outlined"
            label={`Set to ${counted(suggested, 'star')}`}
            onPress={() => editPlayer(player, { rating: suggested })}
          />
        </Notice>
      )}
    </Surface>
  );

  return (
    <Page
      title="Player"
      scrolls={false}
      pinned={
        <ActionButton
          label="Edit player"
          icon="pencil-outline"
          onPress={() => navigation.navigate('PlayerEdit', { playerId })}
        />
      }
    >
      <AppList
        data={reviews}
        initialNumToRender={1}
        maxToRenderPerBatch={1}
        renderItem={({ item, index }) => {
          const bars = (
            <ReviewBars
              review={item}
              before={reviews[index + 1]}
              playerId={playerId}
              players={players}
            />
          );
          return index === 0 ? <AfterOpening>{bars}</AfterOpening> : bars;
        }}
        ListHeaderComponent={profile}
        ListEmptyComponent={
          <Notice
            headline="No scores yet"
            detail="Score the squad on the Review tab, and their progress shows here."
          />
        }
      />
    </Page>
  );
}
