import type { ReactElement } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';
import { metrics, space } from '../../theme';

interface AppListProps<Item> extends FlatListProps<Item> {
  /** Rows that touch, in place of cards set apart. */
  dense?: boolean;
}

/** A long list. It keeps the rows in view drawn, and a screenful to either side. */
export function AppList<Item>({ dense, ...props }: AppListProps<Item>): ReactElement {
  return (
    <FlatList
      windowSize={3}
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
