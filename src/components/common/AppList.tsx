import { useState, type ReactElement } from 'react';
import {
  FlatList,
  InteractionManager,
  Platform,
  StyleSheet,
  View,
  type FlatListProps,
  type ListRenderItem,
  type ListRenderItemInfo,
} from 'react-native';
import { metrics, space } from '../../theme';

// In a browser a list otherwise waits for an idle moment to draw more rows, and can stop short.
if (Platform.OS === 'web') InteractionManager.setDeadline(1);

interface AppListProps<Item> extends FlatListProps<Item> {
  renderItem: ListRenderItem<Item>;
  /** Rows that touch, in place of cards set apart. */
  dense?: boolean;
}

/** Part of a row. With `gap`, a window whose edge falls between two rows draws the whole list. */
const Gap = (): ReactElement => <View style={styles.gap} />;

/** A list asks for all its rows again whenever its window moves. This draws only those that changed. */
function Row<Item>({
  item,
  index,
  separators,
  renderItem,
}: ListRenderItemInfo<Item> & Pick<AppListProps<Item>, 'renderItem'>): ReactElement | null {
  return <>{renderItem({ item, index, separators })}</>;
}

/** A long list. At rest it draws half a screen past those in view. A flick needs more in hand. */
export function AppList<Item>({ dense, renderItem, ...props }: AppListProps<Item>): ReactElement {
  const [wasDragged, setDragged] = useState(false);
  return (
    <FlatList
      windowSize={wasDragged ? 7 : 2}
      onScrollBeginDrag={() => setDragged(true)}
      initialNumToRender={dense ? 14 : 8}
      updateCellsBatchingPeriod={16}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ItemSeparatorComponent={dense ? undefined : Gap}
      ListHeaderComponentStyle={!dense && styles.aboveCards}
      contentContainerStyle={dense ? styles.rows : styles.cards}
      renderItem={(row) => <Row {...row} renderItem={renderItem} />}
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
