import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Words } from '../../components/common';
import { CARD_WIDTH, PitchDrawing, SharePreview } from '../../components/game';
import { usePlayers, useRecord, useTeam } from '../../hooks';
import { nameTeam, plateNames, positionOf } from '../../rules';
import { space } from '../../theme';
import { SLOTS, type ScreenProps, type Slot } from '../../types';
import { Figure } from './components/Figure';
import { fixtureDetail, fixtureTitle } from './fixtureWords';

/** Names and numbers only: no guesses, selection, ratings or injuries. */
export function PitchImageScreen({ route }: ScreenProps<'PitchImage'>): ReactElement | null {
  const match = useRecord('matches', route.params.matchId);
  const { code, numbering } = useTeam(({ team }) => team);
  const players = usePlayers();
  if (!match) return null;
  const { starters, subs } = nameTeam(match, players, numbering);
  const plates = plateNames(players);

  const draw = (slot: Slot): ReactElement => {
    const { player, number } = starters[SLOTS.indexOf(slot)]!;
    return (
      <Figure
        isFixed
        plate={
          player
            ? player.nameEn.length <= 32
              ? player.nameEn
              : plates.get(player.id)!
            : positionOf(slot)
        }
        number={number}
        kind={player ? (slot === 'GK' ? 'keeper' : 'outfield') : 'vacant'}
        jerseyHeight={42}
        staysUp={player !== null && match.threeUp.includes(player.id)}
      />
    );
  };

  return (
    <SharePreview
      headline={fixtureTitle(match)}
      detail={fixtureDetail(match)}
      nameParts={['v', match.opponent, match.date]}
    >
      <PitchDrawing width={CARD_WIDTH} rowHeight={72} code={code} draw={draw} />
      <View style={styles.foot}>
        {subs.length > 0 && (
          <Words kind="strong" mostScale={1} style={styles.whole}>
            Subs
          </Words>
        )}
        {subs.map(({ player, number }) => (
          <View key={player.id} style={styles.sub}>
            <Words kind="label" mostScale={1} style={styles.number}>
              {number}
            </Words>
            <Words kind="plate" mostScale={1}>
              {player.nameEn}
            </Words>
          </View>
        ))}
        {match.threeUp.length > 0 && (
          <Words kind="detail" mostScale={1} style={styles.whole}>
            Arrows mark the three who stay up.
          </Words>
        )}
      </View>
    </SharePreview>
  );
}

const styles = StyleSheet.create({
  foot: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.xs, padding: space.m },
  whole: { width: '100%' },
  sub: { width: '50%', flexDirection: 'row', paddingRight: space.xs },
  number: { width: 24, flexShrink: 0 },
});
