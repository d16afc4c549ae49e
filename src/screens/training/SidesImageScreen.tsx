import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common';
import { SharePreview } from '../../components/game';
import { usePlayers, useRecord } from '../../hooks';
import { byName, lineAtTraining, nameOf, sideName } from '../../rules';
import { BIBS, palette, radii, space } from '../../theme';
import type { Player, ScreenProps } from '../../types';
import { spellDay, withIds } from '../../utils';

/** Names only, keeper first and then alphabetical, so nothing in it depends on a rating. */
export function SidesImageScreen({ route }: ScreenProps<'SidesImage'>): ReactElement | null {
  const session = useRecord('sessions', route.params.sessionId);
  const players = usePlayers();
  if (!session) return null;
  const isInGoal = (player: Player): boolean =>
    lineAtTraining(player, session.standInKeepers) === 'keepers';
  const isNarrow = session.sides.length === 3;

  return (
    <SharePreview
      headline="Training teams"
      detail={spellDay(session.date)}
      nameParts={['training', session.date]}
    >
      <View style={styles.sides}>
        {session.sides.map((ids, side) => (
          <View key={side} style={isNarrow ? styles.third : styles.half}>
            <AppText
              kind="title"
              centred
              colour={BIBS[side]!.ink}
              maxScale={1}
              style={[styles.bib, { backgroundColor: BIBS[side]!.fill }]}
            >
              {sideName(side)}
            </AppText>
            {withIds(players, ids)
              .sort((one, other) => +isInGoal(other) - +isInGoal(one) || byName(one, other))
              .map((player) => (
                <AppText
                  key={player.id}
                  kind="plate"
                  maxScale={1}
                  style={[styles.name, !isNarrow && styles.roomy]}
                >
                  {`${nameOf(player, players)}${isInGoal(player) ? ' (GK)' : ''}`}
                </AppText>
              ))}
          </View>
        ))}
      </View>
    </SharePreview>
  );
}

const styles = StyleSheet.create({
  sides: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: space.l,
    padding: space.m,
  },
  half: { width: '48%' },
  third: { width: '32%' },
  bib: { overflow: 'hidden', padding: 6, borderRadius: radii.tag },
  name: { padding: space.xs, borderBottomWidth: 1, borderColor: palette.line },
  roomy: { fontSize: 16 },
});
