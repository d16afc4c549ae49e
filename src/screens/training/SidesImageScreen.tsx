import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common';
import { SharePreview } from '../../components/game';
import { usePlayers, useRecord } from '../../hooks';
import { byName, linesOfSide, SIDE_NAMES } from '../../rules';
import { radii, palette, space } from '../../theme';
import { SIDE_KEYS, type ScreenProps } from '../../types';
import { spellDay } from '../../utils';

/** Names only, keeper first and then alphabetical, so nothing in it depends on a rating. */
export function SidesImageScreen({ route }: ScreenProps<'SidesImage'>): ReactElement | null {
  const session = useRecord('sessions', route.params.sessionId);
  const players = usePlayers();
  if (!session) return null;
  return (
    <SharePreview
      headline="Training teams"
      detail={spellDay(session.date)}
      nameParts={['training', session.date]}
    >
      <View style={styles.sides}>
        {SIDE_KEYS.map((side) => {
          const [keepers = [], ...outfield] = linesOfSide(session, side, players).map(
            (group) => group.players,
          );
          return (
            <View key={side} style={styles.side}>
              <AppText
                kind="title"
                centred
                colour={palette.onDark}
                maxScale={1}
                style={[styles.bib, { backgroundColor: palette[side] }]}
              >
                {SIDE_NAMES[side]}
              </AppText>
              {[...keepers, ...outfield.flat().sort(byName)].map((player) => (
                <AppText key={player.id} kind="plate" maxScale={1} style={styles.name}>
                  {keepers.includes(player) ? `${player.nameEn} (GK)` : player.nameEn}
                </AppText>
              ))}
            </View>
          );
        })}
      </View>
    </SharePreview>
  );
}

const styles = StyleSheet.create({
  sides: { flexDirection: 'row', gap: space.m, padding: space.m },
  side: { flex: 1 },
  bib: { overflow: 'hidden', padding: 6, borderRadius: radii.tag },
  name: { fontSize: 16, padding: space.xs, borderBottomWidth: 1, borderColor: palette.line },
});
