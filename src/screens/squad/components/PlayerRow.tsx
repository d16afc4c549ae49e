import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, Tag, Touchable, AppText } from '../../../components/common';
import { JERSEY_SCALE, spokenNumber, STATUS_TAGS } from '../../../components/game';
import { useClubColours } from '../../../contexts';
import { POSITION_FACTS, preferredPositions } from '../../../rules';
import { radii, space, useLargeText } from '../../../theme';
import type { Player } from '../../../types';
import { counted, spoken } from '../../../utils';
import { Stars } from './Stars';

interface PlayerRowProps {
  player: Player;
  /** As it is shown, with a namesake's mark. */
  name: string;
  showsRating: boolean;
  onOpen(playerId: string): void;
  onStanding(playerId: string): void;
}

export function PlayerRow({
  player,
  name,
  showsRating,
  onOpen,
  onStanding,
}: PlayerRowProps): ReactElement {
  const { primary, onPrimary, secondary } = useClubColours();
  const isLarge = useLargeText();
  const { id, nameGa, number, status, rating } = player;
  const positions = preferredPositions(player);
  const label = spoken(
    name,
    nameGa,
    spokenNumber(number),
    ...positions.map((one) => POSITION_FACTS[one].en),
  );
  return (
    <View style={[layout.card, !isLarge && styles.sideBySide]}>
      <Touchable
        label={label}
        onPress={() => onOpen(id)}
        style={[layout.row, styles.opener, !isLarge && layout.fill]}
      >
        <View style={[styles.disc, { backgroundColor: primary, borderColor: secondary }]}>
          <AppText kind="strong" colour={onPrimary} maxScale={JERSEY_SCALE}>
            {number ?? [...name][0]}
          </AppText>
        </View>
        <View style={layout.fill}>
          <AppText kind="strong">{name}</AppText>
          {Boolean(nameGa) && <AppText kind="detail">{nameGa}</AppText>}
          <AppText kind="tag">{positions.join(' · ') || 'No position'}</AppText>
        </View>
      </Touchable>
      <Touchable
        label={
          showsRating
            ? `Status and rating of ${name}: ${status}, ${counted(rating, 'star')}`
            : `Status of ${name}: ${status}`
        }
        onPress={() => onStanding(id)}
        style={[styles.standing, isLarge && styles.standingBelow]}
      >
        <View>
          <Tag {...STATUS_TAGS[status]} />
        </View>
        {showsRating && <Stars rating={rating} />}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row' },
  opener: { padding: space.m, paddingRight: 0 },
  disc: {
    width: 42,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 2,
  },
  standing: { alignItems: 'center', gap: space.xs, paddingHorizontal: space.m },
  standingBelow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingBottom: space.m,
  },
});
