import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common';
import {
  CARD_WIDTH,
  PitchDrawing,
  pitchLayout,
  SharePreview,
  JerseyWithName,
  starterKind,
} from '../../components/game';
import { usePlayers, useRecord, useTeam } from '../../hooks';
import { nameTeam, plateNames, positionOf } from '../../rules';
import { space } from '../../theme';
import type { Player, ScreenProps } from '../../types';
import { fixtureDetail, fixtureTitle } from './fixtureWords';

const PITCH = pitchLayout(CARD_WIDTH, 72, 66);

/** Names and numbers only: no guesses, selection, ratings or injuries. */
export function PitchImageScreen({ route }: ScreenProps<'PitchImage'>): ReactElement | null {
  const match = useRecord('matches', route.params.matchId);
  const { code, numbering } = useTeam(({ team }) => team);
  const players = usePlayers();
  if (!match) return null;
  const { starters, subs } = nameTeam(match, players, numbering);
  const half = Math.ceil(subs.length / 2);
  const plateOf = ({ id, nameEn }: Player): string =>
    nameEn.length <= 32 ? nameEn : plateNames(players).get(id)!;

  return (
    <SharePreview
      headline={fixtureTitle(match)}
      detail={fixtureDetail(match)}
      nameParts={['v', match.opponent, match.date]}
    >
      <PitchDrawing pitch={PITCH} code={code}>
        {starters.map(({ slot, player, number }) => (
          <View key={slot} style={[PITCH.places[slot], styles.place]}>
            <JerseyWithName
              isFixed
              plate={player ? plateOf(player) : positionOf(slot)}
              number={number}
              kind={starterKind(slot, player)}
              jerseyHeight={42}
              staysUp={player !== null && match.threeUp.includes(player.id)}
            />
          </View>
        ))}
      </PitchDrawing>
      <View style={styles.foot}>
        {subs.length > 0 && (
          <AppText kind="strong" maxScale={1} style={styles.whole}>
            Subs
          </AppText>
        )}
        {[subs.slice(0, half), subs.slice(half)].map((column, at) => (
          <View key={at} style={styles.column}>
            {column.map(({ player, number }) => (
              <View key={player.id} style={styles.sub}>
                <AppText kind="label" maxScale={1} style={styles.number}>
                  {number}
                </AppText>
                <AppText kind="plate" maxScale={1}>
                  {player.nameEn}
                </AppText>
              </View>
            ))}
          </View>
        ))}
        {match.threeUp.length > 0 && (
          <AppText kind="detail" maxScale={1} style={styles.whole}>
            Arrows mark the three who stay up.
          </AppText>
        )}
      </View>
    </SharePreview>
  );
}

const styles = StyleSheet.create({
  place: { paddingHorizontal: 1 },
  foot: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.xs, padding: space.m },
  whole: { width: '100%' },
  column: { width: '50%', gap: space.xs, paddingRight: space.xs },
  sub: { flexDirection: 'row' },
  number: { width: 24, flexShrink: 0 },
});
