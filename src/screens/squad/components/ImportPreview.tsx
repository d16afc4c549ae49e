import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  ActionButton,
  AppList,
  AppText,
  Chip,
  layout,
  Notice,
  Page,
  Surface,
  TickRow,
  WrapRow,
} from '../../../components/common';
import {
  corrected,
  isTicked,
  judgeRows,
  planImport,
  readCandidates,
  squadCandidates,
  wornNumbers,
  type Candidate,
  type ColumnMapping,
  type Correction,
  type ImportPlan,
  type Panel,
  type PreviewRow,
  type Ticks,
} from '../../../formats';
import { confirmDiscard, useBackStep, usePlayers, useShowsRatings } from '../../../hooks';

import { appStore } from '../../../store';
import { space } from '../../../theme';
import type { TeamDocument } from '../../../types';
import { counted } from '../../../utils';
import { ColumnMapper } from './ColumnMapper';
import { ImportCorrection } from './ImportCorrection';
import { ImportRow } from './ImportRow';
import type { ImportOutcome } from './ImportSummary';

export type ImportOrigin = { panel: Panel; team?: never } | { team: TeamDocument; panel?: never };

/** A corrected row keeps the place that it had in the list. By row id. */
type Corrections = ReadonlyMap<number, Correction & { place: number }>;

/** Rows that need a look come first, and those that need none last. */
function placeOf({ isTitle, isKnown, reason, update }: PreviewRow): number {
  if (isTitle) return 3;
  if (isKnown && !update) return 2;
  return reason === null ? 1 : 0;
}

const candidatesOf = ({ panel, team }: ImportOrigin, mapping?: ColumnMapping): Candidate[] =>
  panel ? readCandidates(panel, mapping ?? panel.guess) : squadCandidates(team.players);

const withCorrections = (candidates: Candidate[], corrections: Corrections): Candidate[] =>
  candidates.map((one, id) => (corrections.has(id) ? corrected(one, corrections.get(id)!) : one));

function inPlaces(rows: PreviewRow[], corrections: Corrections): PreviewRow[] {
  const place = (row: PreviewRow): number => corrections.get(row.id)?.place ?? placeOf(row);
  return [...rows].sort((one, other) => place(one) - place(other));
}

/** Apart from the ticks, so that the compiler keeps the rows from one tick to the next. */
function useRows(
  candidates: Candidate[],
  corrections: Corrections,
  updates: boolean,
): PreviewRow[] {
  const squad = usePlayers();

  return judgeRows(withCorrections(candidates, corrections), squad, updates);
}

function actionLabel({ added, updated }: ImportPlan): string {
  if (updated.size === 0) return `Import ${counted(added.length, 'player')}`;
  return added.length === 0
    ? `Update ${counted(updated.size, 'player')}`
    : `Import ${added.length} and update ${updated.size}`;
}

const reticked = (ticks: Ticks, rows: PreviewRow[], ticked: boolean): Ticks =>
  new Map([...ticks, ...rows.map(({ id }) => [id, ticked] as const)]);

const forgotten = (ticks: Ticks, rows: PreviewRow[]): Ticks =>
  new Map([...ticks].filter(([id]) => !rows.some((row) => row.id === id)));

interface ImportPreviewProps {
  origin: ImportOrigin;
  onBack(): void;
  onImported(outcome: ImportOutcome): void;
}

export function ImportPreview({ origin, onBack, onImported }: ImportPreviewProps): ReactElement {
  const { panel, team } = origin;
  const squad = usePlayers();
  const showsRatings = useShowsRatings() && !team?.team.hidesRatings;
  const [mapping, setMapping] = useState(panel?.guess);
  const [updates, setUpdates] = useState(false);
  const [corrections, setCorrections] = useState<Corrections>(new Map());
  const [correcting, setCorrecting] = useState<PreviewRow | null>(null);
  // A few players are picked from a whole team, so its rows start unticked.
  const [opening] = useState<Ticks>(() => new Map(team?.players.map((_, id) => [id, false])));
  const [ticks, setTicks] = useState(opening);
  const isDone = useRef(false);

  const rows = useRows(candidatesOf(origin, mapping), corrections, updates);
  const plan = planImport(rows, ticks);
  const worn = wornNumbers(rows, squad, ticks);
  const tickedCount = plan.added.length + plan.updated.size;
  const doubtCount = rows.filter((row) => placeOf(row) === 0 && !isTicked(row, ticks)).length;

  const hasEdits = corrections.size > 0 || ticks !== opening || mapping !== panel?.guess;
  useBackStep(async () => {
    if (!hasEdits || (await confirmDiscard('Nobody has been imported yet.'))) onBack();
  });

  const tick = (row: PreviewRow, ticked: boolean): void =>
    setTicks((before) => reticked(before, [row], ticked));

  function correct(row: PreviewRow, correction: Correction | null): void {
    setCorrecting(null);
    if (!correction) return;
    const place = corrections.get(row.id)?.place ?? placeOf(row);
    setCorrections(new Map(corrections).set(row.id, { ...correction, place }));
    // A new name is judged afresh, since it may be someone's in the squad. A kept one is meant.
    const isKept = correction.nameEn === row.player.nameEn && !row.isKnown;
    setTicks(isKept ? reticked(ticks, [row], true) : forgotten(ticks, [row]));
  }

  function toggleUpdates(): void {
    setUpdates(!updates);
    // A tick that meant "update her" must not come to mean "add her again".
    const known = rows.filter((row) => row.isKnown && ticks.has(row.id));
    if (known.length > 0) setTicks(forgotten(ticks, known));
  }

  function importTicked(): void {
    const addedIds = isDone.current ? null : appStore.importPlayers(plan.added, plan.updated);
    if (!addedIds) return;
    isDone.current = true;
    onImported({ ...plan, addedIds, skipped: team ? [] : plan.skipped });
  }

  const head = (
    <View style={[layout.stack, styles.head]}>
      {panel && mapping && panel.columns.length > 0 && (
        <ColumnMapper columns={panel.columns} mapping={mapping} onChange={setMapping} />
      )}
      {panel && rows.some(({ isKnown }) => isKnown) && (
        <Surface>
          <TickRow
            title="Update players already in the squad"
            detail="Takes new Irish names, numbers and positions. A blank erases nothing."
            ticked={updates}
            onPress={toggleUpdates}
          />
        </Surface>
      )}
      {mapping?.name === null && mapping.surname === null ? (
        <Notice tone="caution" headline="Choose the column that holds the names" />
      ) : (
        doubtCount > 0 && (
          <Notice
            tone="caution"
            headline={`${counted(doubtCount, 'row needs', 'rows need')} a look`}
            detail="Only ticked names are imported. Tick a name that is right, or correct it."
          />
        )
      )}
      <WrapRow>
        <AppText kind="strong" role="heading">
          {`${tickedCount} of ${tickedCount + plan.skipped.length} ticked`}
        </AppText>
        <Chip
          label="Tick all"
          onPress={() =>
            setTicks(
              reticked(
                ticks,
                rows.filter(({ reason }) => reason === null),
                true,
              ),
            )
          }
        />
        <Chip label="Tick none" onPress={() => setTicks(reticked(ticks, rows, false))} />
      </WrapRow>
    </View>
  );

  return (
    <Page
      title={team ? `From ${team.team.name}` : 'Check the list'}
      scrolls={false}
      pinned={
        <ActionButton
          label={actionLabel(plan)}
          disabled={tickedCount === 0}
          onPress={importTicked}
        />
      }
    >
      <AppList
        data={inPlaces(rows, corrections)}
        dense
        keyExtractor={({ id }) => String(id)}
        ListHeaderComponent={head}
        renderItem={({ item }) => (
          <ImportRow
            row={item}
            ticked={isTicked(item, ticks)}
            worn={worn.get(item.id)}
            showsRating={showsRatings}
            onTick={tick}
            onCorrect={setCorrecting}
          />
        )}
      />
      {correcting && (
        <ImportCorrection
          row={correcting}
          onDone={(correction) => correct(correcting, correction)}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ head: { paddingBottom: space.s } });
