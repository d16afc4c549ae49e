import type { ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, type FlatListProps } from 'react-native';
import { metrics, space } from '../../theme';

interface AppListProps<Item> extends FlatListProps<Item> {
  /** Rows that touch, in place of cards set apart. */
  dense?: boolean;
}

/** The band, the tabs or tools, and a list's own heading. */
const BARS = 200;
const LOWEST_CARD = 88;

/** A list that draws one screenful first and the rest in small batches, so taps are not held up. */
export function AppList<Item>({ dense, ...props }: AppListProps<Item>): ReactElement {
  const room = useWindowDimensions().height - BARS;
  return (
    <FlatList
      initialNumToRender={Math.max(1, Math.ceil(room / (dense ? metrics.control : LOWEST_CARD)))}
      maxToRenderPerBatch={4}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={dense ? styles.rows : styles.cards}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // The room at the end lets the last card scroll clear of the add button.
  cards: { padding: space.l, paddingBottom: metrics.control + 2 * space.l, gap: space.m },
  rows: { padding: space.l },
});
