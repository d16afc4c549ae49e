import type { Player } from '../../types';
import { layOut, type Panel } from './layout';
import { MOST_ROWS, tooManyRows, unreadable } from './limits';
import type { ColumnMapping } from './columnMapping';
import { judgeRows, planImport, type ImportPlan, type PreviewRow } from './preview';
import { readCandidates } from './readRow';
import { findStrays } from './strays';
import { readTable } from './table';

/** A cover or a page of notes has a few lines, and none that is surely a first name with a surname. */
function hasPlayers(panel: Panel): boolean {
  return readCandidates({ ...panel, body: panel.body.slice(0, 40) }, panel.guess).some(
    ({ player, doubt }) =>
      !doubt &&
      (panel.headings ? player.nameEn : player.nameEn.includes(' ') || panel.body.length > 3),
  );
}

/** It throws "Couldn't read this file", with the cause. */
export function readPanel(bytes: Uint8Array): Panel {
  const { first, later } = readTable(bytes);
  const panel = layOut(first);
  if (panel.body.length > MOST_ROWS) throw tooManyRows();
  const other = !hasPlayers(panel) && later().find((sheet) => hasPlayers(layOut(sheet)));
  if (other) {
    throw unreadable(
      `Its first sheet, "${first.name}", has no players. They are on "${other.name}". Move that sheet to the front, or copy its names and paste them here.`,
    );
  }
  panel.strays = findStrays(first.rows, panel, readCandidates(panel, panel.guess));
  if (panel.body.length + panel.strays.length > 0) return panel;
  throw unreadable(
    panel.headings || panel.titles.length > 0 ? 'It has headings, but no players.' : 'It is empty.',
  );
}

/** What one tap on Import would do with a file. */
export function previewImport(
  bytes: Uint8Array,
  squad: readonly Player[],
  mapping?: ColumnMapping,
): ImportPlan & { rows: PreviewRow[] } {
  const panel = readPanel(bytes);
  const rows = judgeRows(readCandidates(panel, mapping ?? panel.guess), squad);
  return { ...planImport(rows), rows };
}
