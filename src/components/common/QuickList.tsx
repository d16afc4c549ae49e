import type { ReactElement } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';
import { reach, space } from '../../theme';

interface QuickListProps<Item> extends FlatListProps<Item> {
  /** Rows that touch, in place of cards set apart. */
  dense?: boolean;
}

/** A list that draws one screenful first and the rest in small batches, so taps are not held up. */
export function QuickList<Item>({ dense, ...props }: QuickListProps<Item>): ReactElement {
  return (
    <FlatList
      initialNumToRender={8}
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
  cards: { padding: space.l, paddingBottom: reach.control + 2 * space.l, gap: space.m },
  rows: { padding: space.l },
});
