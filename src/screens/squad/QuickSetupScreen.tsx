import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { ActionButton, AppText, Page, useAnnounce, WrapRow } from '../../components/common';
import { useEditPlayer, usePlayers, useShowsRatings } from '../../hooks';
import { byNumber, nameOf, panelOf, preferredPositions, withoutPosition } from '../../rules';
import { palette, space, useLargeText } from '../../theme';
import type { Player, ScreenProps } from '../../types';
import { withId } from '../../utils';
import { PositionPicker } from './components/PositionPicker';
import { StarPicker } from './components/Stars';

function idsToSetUp(players: readonly Player[]): string[] {
  const unset = withoutPosition(players);
  return (unset.length > 0 ? unset : [...panelOf(players)]).sort(byNumber).map(({ id }) => id);
}

/** Positions and stars for one player after another. Each tap is saved as it is made. */
export function QuickSetupScreen({
  navigation,
  route,
}: ScreenProps<'QuickSetup'>): ReactElement | null {
  const players = usePlayers();
  const showsRatings = useShowsRatings();
  const editPlayer = useEditPlayer();
  const isLarge = useLargeText();
  // Fixed on opening, since giving a player a position would take her out of the list.
  const [ids] = useState(() => route.params.playerIds ?? idsToSetUp(players));
  const [at, setAt] = useState(0);
  const player = withId(players, ids[at]);
  const name = player && nameOf(player, players);
  const progress = `Player ${at + 1} of ${ids.length}`;
  useAnnounce(name && `${name}, ${progress}`);
  if (!player) return null;
  const isLast = at === ids.length - 1;

  return (
    <Page
      title={progress}
      scrolls={false}
      pinned={
        <WrapRow>
          <ActionButton
            grows
            kind="outlined"
            label="Previous"
            disabled={at === 0}
            onPress={() => setAt(at - 1)}
          />
          <ActionButton
            grows
            label={isLast ? 'Done' : 'Next'}
            onPress={() => (isLast ? navigation.goBack() : setAt(at + 1))}
          />
        </WrapRow>
      }
    >
      <AppText kind={isLarge ? 'strong' : 'title'} role="heading" style={styles.who}>
        {name}
      </AppText>
      <ScrollView key={player.id} style={styles.sheet} contentContainerStyle={styles.fields}>
        {showsRatings && (
          <StarPicker
            rating={player.rating}
            onChange={(rating) => editPlayer(player, { rating })}
          />
        )}
        <PositionPicker
          positions={preferredPositions(player)}
          onChange={(positions) => editPlayer(player, { positions })}
        />
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  who: {
    flexShrink: 0,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    borderBottomWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  sheet: { backgroundColor: palette.card },
  fields: { paddingHorizontal: space.l, paddingVertical: space.s, gap: space.xs },
});
