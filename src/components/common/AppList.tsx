import type { ReactElement } from 'react';
import {
  FlatList,
  InteractionManager,
  Platform,
  StyleSheet,
  View,
  type FlatListProps,
} from 'react-native';
import { metrics, space } from '../../theme';

// In a browser a list otherwise waits for an idle moment to draw more rows, and can stop short.
if (Platform.OS === 'web') InteractionManager.setDeadline(1);

interface AppListProps<Item> extends FlatListProps<Item> {
  /** Rows that touch, in place of cards set apart. */
  dense?: boolean;
}

/** Part of a row. With `gap`, a window whose edge falls between two rows draws the whole list. */
const Gap = (): ReactElement => <View style={styles.gap} />;

/** A long list. It keeps the rows in view drawn, and a screenful to either side. */
export function AppList<Item>({ dense, ...props }: AppListProps<Item>): ReactElement {
  return (
    <FlatList
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ItemSeparatorComponent={dense ? undefined : Gap}
      ListHeaderComponentStyle={!dense && styles.aboveCards}
      contentContainerStyle={dense ? styles.rows : styles.cards}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // The room at the end lets the last card scroll clear of the add button.
  cards: { padding: space.l, paddingBottom: metrics.control + 2 * space.l },
  gap: { height: space.m },
  aboveCards: { marginBottom: space.m },
  rows: { padding: space.l },
});
