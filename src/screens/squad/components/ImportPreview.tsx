import { useMemo, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  ActionButton,
  Chip,
  WrapRow,
  layout,
  Notice,
  Page,
  AppList,
  TickRow,
  AppText,
} from '../../../components/common';
import { previewPanel, type Panel, type SkippedRow, type ValidRow } from '../../../formats';
import { usePlayers } from '../../../hooks';
import { POSITION_FACTS } from '../../../rules';
import { appStore } from '../../../store';
import { counted, dotted, toggled } from '../../../utils';
import { ColumnMapper } from './ColumnMapper';

export interface ImportOutcome {
  added: number;
  skipped: SkippedRow[];
}

interface ImportPreviewProps {
  panel: Panel;
  onBack(): void;
  onImported(outcome: ImportOutcome): void;
}

export const spellSkipped = ({ row, reason }: SkippedRow): string => `Row ${row}: ${reason}`;

const reading = ({ nameGa, number, positions }: ValidRow['player']): string =>
  dotted(
    nameGa,
    number !== null && `Number ${number}`,
    positions.map((one) => POSITION_FACTS[one].en).join(', '),
  );

export function ImportPreview({ panel, onBack, onImported }: ImportPreviewProps): ReactElement {
  const squad = usePlayers();
  const [mapping, setMapping] = useState(panel.guess);
  const [unticked, setUnticked] = useState<number[]>([]);
  const isDone = useRef(false);
  const { valid, skipped } = useMemo(
    () => previewPanel(panel, squad, mapping),
    [panel, squad, mapping],
  );
  const ticked = valid.filter(({ row }) => !unticked.includes(row));

  function importTicked(): void {
    if (isDone.current || !appStore.addPlayers(ticked.map(({ player }) => player))) return;
    isDone.current = true;
    const passedOver = valid.flatMap(({ row, player }) =>
      unticked.includes(row) ? [{ row, reason: `${player.nameEn} was unticked` }] : [],
    );
    onImported({ added: ticked.length, skipped: [...skipped, ...passedOver] });
  }

  const head = (
    <View style={layout.stack}>
      <ColumnMapper columns={panel.columns} mapping={mapping} onChange={setMapping} />
      {panel.titles.length > 0 && (
        <Notice headline="Read as a title, not as players" detail={panel.titles.join('\n')} />
      )}
      {panel.doubtfulTitle !== null && (
        <Notice
          tone="caution"
          headline={`Is "${panel.doubtfulTitle}" a player?`}
          detail="It stands apart from the list. Untick it if it is a title."
        />
      )}
      {mapping.name === null && mapping.surname === null ? (
        <Notice
          tone="caution"
          headline="Choose the column that holds the names"
          detail="If none does, move the squad to the workbook's first sheet. Only that one is read."
        />
      ) : (
        skipped.length > 0 && (
          <Notice
            tone="caution"
            headline={`${counted(skipped.length, 'row')} will be skipped`}
            detail={skipped.map(spellSkipped).join('\n')}
          />
        )
      )}
      <WrapRow>
        <AppText
          kind="strong"
          role="heading"
        >{`${ticked.length} of ${valid.length} ticked`}</AppText>
        <Chip label="Tick all" onPress={() => setUnticked([])} />
        <Chip label="Tick none" onPress={() => setUnticked(valid.map(({ row }) => row))} />
      </WrapRow>
    </View>
  );

  return (
    <Page
      title="Check the list"
      scrolls={false}
      back={{ label: 'Back', icon: 'arrow-left', onPress: onBack }}
      pinned={
        <ActionButton
          label={`Import ${counted(ticked.length, 'player')}`}
          disabled={ticked.length === 0}
          onPress={importTicked}
        />
      }
    >
      <AppList
        data={valid}
        dense
        keyExtractor={({ row }) => String(row)}
        ListHeaderComponent={head}
        renderItem={({ item: { row, player, flags } }) => (
          <>
            <TickRow
              title={player.nameEn}
              detail={reading(player)}
              ticked={!unticked.includes(row)}
              onPress={() => setUnticked(toggled(unticked, row))}
            />
            {flags.length > 0 && (
              <Notice tone="caution" headline={`Left empty: ${flags.join('; ')}`} />
            )}
          </>
        )}
      />
    </Page>
  );
}
