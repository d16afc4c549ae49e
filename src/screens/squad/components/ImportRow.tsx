import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, IconAction, layout, TickRow } from '../../../components/common';
import type { PreviewRow, Update } from '../../../formats';
import { POSITION_FACTS, preferredPositions } from '../../../rules';
import { palette, space } from '../../../theme';
import type { Player, Position } from '../../../types';
import { counted, dotted } from '../../../utils';

const spelled = (positions: readonly Position[]): string =>
  positions.map((one) => POSITION_FACTS[one].en).join(', ');

const change = (field: string, from: string | number | null, to: string | number): string =>
  from ? `${field}: ${from} becomes ${to}` : `${field}: ${to}`;

const spellChanges = (player: Player, { nameGa, number, positions }: Update): string =>
  [
    nameGa && change('Irish name', player.nameGa, nameGa),
    number && change('Number', player.number, number),
    positions && change('Position', spelled(preferredPositions(player)), spelled(positions)),
  ]
    .filter(Boolean)
    .join('\n');

interface ImportRowProps {
  row: PreviewRow;
  ticked: boolean;
  /** Who else would wear the row's number. */
  worn: string | undefined;
  showsRating: boolean;
  onTick(row: PreviewRow, ticked: boolean): void;
  onCorrect(row: PreviewRow): void;
}

export function ImportRow({
  row,
  ticked,
  worn,
  showsRating,
  onTick,
  onCorrect,
}: ImportRowProps): ReactElement {
  const { player, update, reason, flags } = row;
  const { nameGa, number, positions, rating } = player;
  const title = row.shownAs ?? (player.nameEn || `Row ${row.row}`);
  const detail = update
    ? spellChanges(update.of, update.changes)
    : dotted(
        nameGa,
        number !== null && `Number ${number}`,
        spelled(positions),
        showsRating && rating !== undefined && counted(rating, 'star'),
      );
  const asNamesake =
    ticked && row.isKnown && !update && 'Will be added as a second player of this name';
  const notes = [asNamesake || reason, worn, ...flags].filter(Boolean).join('\n');
  return (
    <View style={styles.row}>
      <View style={layout.row}>
        <View style={layout.fill}>
          <TickRow
            title={title}
            detail={detail}
            ticked={ticked}
            onPress={() => (row.canTick ? onTick(row, !ticked) : onCorrect(row))}
          />
        </View>
        <IconAction
          label={`Correct ${title}`}
          icon="pencil-outline"
          onPress={() => onCorrect(row)}
        />
      </View>
      {notes !== '' && (
        <AppText
          kind="detail"
          colour={row.isTitle ? palette.quiet : palette.caution}
          style={styles.notes}
        >
          {notes}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { borderTopWidth: 1, borderColor: palette.line },
  // In line with the name, past the tick box.
  notes: { marginLeft: 26 + space.m, marginBottom: space.s },
});
