import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppIcon, AppText, layout, Touchable, WrapRow } from '../../../components/common';
import { useClubColours } from '../../../contexts';
import { hasLeft, type SeasonRow, type TableOrder } from '../../../rules';
import { metrics, palette, space, useFontScale } from '../../../theme';
import { dotted, spoken } from '../../../utils';
import { COUNT_NAMES } from '../useSeason';

/** Five columns of counts and a name need this width, at the usual text size. */
const NARROWEST_TABLE = 336;

/** The width of a column of counts, or null where a row must stack them under its name. */
export function useColumnWidth(): number | null {
  const scale = Math.max(1, useFontScale());
  const width = Math.min(useWindowDimensions().width, metrics.widestPage);
  return width >= NARROWEST_TABLE * scale ? metrics.target * scale : null;
}

interface TableHeadProps {
  order: TableOrder;
  columnWidth: number | null;
  onSort(order: TableOrder): void;
}

/** A tap on a heading sorts by it, fewest first, and another turns the order round. */
export function TableHead({ order, columnWidth, onSort }: TableHeadProps): ReactElement {
  const { accent } = useClubColours();
  const columns: [TableOrder['column'], string][] = [['name', 'Name'], ...COUNT_NAMES];
  return (
    <View style={[styles.line, styles.head, columnWidth === null && styles.wrapped]}>
      {columns.map(([column, words]) => {
        const isSorted = column === order.column;
        const ways = column === 'name' ? ['A to Z', 'Z to A'] : ['fewest first', 'most first'];
        const size = column === 'name' ? styles.nameHead : { width: columnWidth };
        return (
          <Touchable
            key={column}
            repeats
            label={spoken(`Sort by ${words.toLowerCase()}`, isSorted && ways[+order.descending])}
            chosen={isSorted}
            onPress={() => onSort({ column, descending: isSorted && !order.descending })}
            style={[styles.heading, columnWidth === null ? styles.apart : size]}
          >
            <AppText kind="plate" colour={isSorted ? accent : palette.quiet} style={styles.small}>
              {words}
            </AppText>
            <AppIcon
              name={isSorted ? (order.descending ? 'arrow-down' : 'arrow-up') : 'menu-swap'}
              size={14}
              colour={isSorted ? accent : palette.outline}
            />
          </Touchable>
        );
      })}
    </View>
  );
}

function Count({ count, width }: { count: number; width: number }): ReactElement {
  return (
    <AppText kind={count > 0 ? 'strong' : 'detail'} centred style={{ width }}>
      {count}
    </AppText>
  );
}

interface TableRowProps {
  row: SeasonRow;
  name: string;
  trainingsHeld: number;
  /** Only this season's table says who is injured or has left. */
  isCurrent: boolean;
  columnWidth: number | null;
  onOpen(playerId: string): void;
}

export function TableRow({
  row,
  name,
  trainingsHeld,
  isCurrent,
  columnWidth,
  onOpen,
}: TableRowProps): ReactElement {
  const { player, hasFewGames } = row;
  const figures = COUNT_NAMES.map(
    ([key, words]) => `${words} ${row[key]}${key === 'trained' ? ` of ${trainingsHeld}` : ''}`,
  );
  const remark = dotted(
    hasFewGames && 'Few games',
    isCurrent && (hasLeft(player) ? 'Left' : player.status === 'injured' && 'Injured'),
  );
  return (
    <Touchable
      label={spoken(name, remark, ...figures)}
      onPress={() => onOpen(player.id)}
      style={[
        columnWidth === null ? styles.stacked : styles.line,
        styles.row,
        hasFewGames && styles.few,
      ]}
    >
      <View style={columnWidth !== null && layout.fill}>
        <AppText kind="label">{name}</AppText>
        {remark !== '' && (
          <AppText kind="tag" colour={hasFewGames ? palette.caution : palette.quiet}>
            {remark}
          </AppText>
        )}
      </View>
      {columnWidth === null ? (
        <WrapRow style={styles.figures}>
          {figures.map((figure) => (
            <AppText key={figure} kind="detail">
              {figure}
            </AppText>
          ))}
        </WrapRow>
      ) : (
        COUNT_NAMES.map(([key]) => <Count key={key} count={row[key]} width={columnWidth} />)
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  stacked: { paddingRight: space.m },
  head: { paddingLeft: space.m, borderBottomWidth: 1, borderColor: palette.outline },
  wrapped: { flexWrap: 'wrap', justifyContent: 'space-evenly', paddingLeft: 0 },
  heading: { alignItems: 'center' },
  apart: { paddingHorizontal: space.xs },
  nameHead: { flex: 1, alignItems: 'flex-start' },
  small: { fontSize: 12 },
  row: {
    paddingVertical: space.xs,
    paddingLeft: space.m,
    borderBottomWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  few: { backgroundColor: palette.cautionWash },
  figures: { rowGap: 0, columnGap: space.m },
});
