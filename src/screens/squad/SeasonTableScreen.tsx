import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton, AppList, EmptyState, Page } from '../../components/common';
import { usePlayers } from '../../hooks';
import { inTableOrder, nameOf, seasonRows, type TableOrder } from '../../rules';
import { space } from '../../theme';
import type { ScreenProps } from '../../types';
import { SeasonHeading } from './components/SeasonHeading';
import { TableHead, TableRow, useColumnWidth } from './components/SeasonTable';
import { useSeason } from './useSeason';

export function SeasonTableScreen({ navigation }: ScreenProps<'SeasonTable'>): ReactElement {
  const players = usePlayers();
  const shown = useSeason();
  const columnWidth = useColumnWidth();
  const [order, setOrder] = useState<TableOrder>({ column: 'started', descending: false });
  const { season, counts, isCurrent, showEarlier } = shown;
  const rows = seasonRows(players, season, counts);
  const open = (playerId: string): void => navigation.navigate('PlayerPage', { playerId });
  const isEmpty = counts.matches + counts.trainingsHeld === 0;

  const head = (
    <>
      <View style={styles.season}>
        <SeasonHeading shown={shown} />
      </View>
      {!isEmpty && <TableHead order={order} columnWidth={columnWidth} onSort={setOrder} />}
    </>
  );

  return (
    <Page title="Season" scrolls={false}>
      {/* Columns keep their headings in view. Stacked rows name each count, and need the room. */}
      {columnWidth !== null && head}
      <AppList
        dense
        data={isEmpty ? [] : inTableOrder(rows, order)}
        // By place, so that a new order refills the rows in view without mounting new ones.
        keyExtractor={(_, at) => String(at)}
        contentContainerStyle={styles.rows}
        ListHeaderComponent={columnWidth === null ? head : null}
        renderItem={({ item }) => (
          <TableRow
            row={item}
            name={nameOf(item.player, players)}
            trainingsHeld={counts.trainingsHeld}
            isCurrent={isCurrent}
            columnWidth={columnWidth}
            onOpen={open}
          />
        )}
        ListEmptyComponent={
          <View style={styles.season}>
            <EmptyState
              icon="table"
              title="Nothing to count yet"
              line="Who played and who trained shows here, from the day of each match and training."
            >
              <ActionButton
                kind="outlined"
                label={showEarlier ? 'See the season before' : 'Back to the squad'}
                onPress={showEarlier ?? navigation.goBack}
              />
            </EmptyState>
          </View>
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  season: { paddingHorizontal: space.m, paddingTop: space.s },
  rows: { paddingBottom: space.l },
});
