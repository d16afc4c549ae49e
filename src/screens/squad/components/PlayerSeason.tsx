import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Surface, WrapRow } from '../../../components/common';
import { isInSeason } from '../../../rules';
import type { Player } from '../../../types';
import { spellDay } from '../../../utils';
import { COUNT_NAMES, useSeason } from '../useSeason';
import { SeasonHeading } from './SeasonHeading';

/** One player's counts. */
export function PlayerSeason({ player }: { player: Player }): ReactElement {
  const shown = useSeason();
  const { byPlayer, trainingsHeld, matches } = shown.counts;
  const counts = byPlayer.get(player.id)!;
  const { joinedOn } = player;
  return (
    <Surface>
      <SeasonHeading shown={shown} />
      <WrapRow style={styles.figures}>
        {COUNT_NAMES.map(([key, words]) => {
          const figure = key === 'trained' ? `${counts[key]} of ${trainingsHeld}` : counts[key];
          return (
            <View key={key} accessible role="group" aria-label={`${words} ${figure}`}>
              <AppText kind="title" centred>
                {figure}
              </AppText>
              <AppText kind="tag" centred>
                {words}
              </AppText>
            </View>
          );
        })}
      </WrapRow>
      {joinedOn && matches + trainingsHeld > 0 && isInSeason(shown.season, joinedOn) && (
        <AppText kind="detail">{`Added on ${spellDay(joinedOn)}`}</AppText>
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({ figures: { justifyContent: 'space-between' } });
