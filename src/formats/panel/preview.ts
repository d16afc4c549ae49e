import { hasLeft, nameOf, preferredPositions } from '../../rules';
import { MAX_NAME, type Player } from '../../types';
import { groupedBy, memoizeWeak, nameKey } from '../../utils';
import type { Candidate, ImportedPlayer } from './candidate';
import { differBySlip, twinKey } from './twins';

export type Update = Partial<Pick<Player, 'nameGa' | 'number' | 'positions'>>;

export interface PreviewRow extends Candidate {
  /** Its place among the candidates. Names on one line share a row number. */
  id: number;
  /** Why it starts unticked, or null if it starts ticked. */
  reason: string | null;
  /** False until it has a name that can be stored. */
  canTick: boolean;
  /** True if the squad has a player of that very name. */
  isKnown: boolean;
  /** What ticking it changes, where it updates a player and adds nobody. */
  update?: { of: Player; changes: Update };
}

export interface SkippedRow {
  row: number;
  name: string;
  reason: string;
}

export interface ImportPlan {
  added: ImportedPlayer[];
  /** By player id. */
  updated: Map<string, Update>;
  skipped: SkippedRow[];
}

const keysOf = memoizeWeak(({ nameEn, nameGa }: ImportedPlayer) => ({
  exact: nameKey(nameEn),
  twin: twinKey(nameEn),
  irishTwin: nameGa && twinKey(nameGa),
}));

/** What is new in a row. A blank erases nothing, and "Backs" does not replace "Full back". */
function changesTo(player: Player, { player: read, hasLineOnly }: Candidate): Update {
  const positions = preferredPositions(player);
  const saysNothingNew = hasLineOnly
    ? positions.some((position) => read.positions.includes(position))
    : positions.join() === read.positions.join();
  return {
    ...(read.nameGa !== null && read.nameGa !== player.nameGa && { nameGa: read.nameGa }),
    ...(read.number !== null && read.number !== player.number && { number: read.number }),
    ...(read.positions.length > 0 && !saysNothingNew && { positions: read.positions }),
  };
}

type Verdict = Pick<PreviewRow, 'reason' | 'update'>;

function againstNamesakes(candidate: Candidate, namesakes: Player[], updates: boolean): Verdict {
  const { nameEn, number } = candidate.player;
  const matches = namesakes.filter(
    (one) => namesakes.length === 1 || (number !== null && one.number === number),
  );
  const known = `${nameEn} is already in the squad`;
  const left = namesakes.every(hasLeft) ? ', among those who have left' : '';
  if (!updates) return { reason: known + left };
  if (matches.length !== 1)
    return {
      reason: `The squad has ${namesakes.length} players named ${nameEn}. Edit the right one by hand`,
    };
  const changes = changesTo(matches[0]!, candidate);
  return Object.keys(changes).length === 0
    ? { reason: `${known}${left}, with nothing new` }
    : {
        reason: candidate.doubt ?? (left ? known + left : null),
        update: { of: matches[0]!, changes },
      };
}

/** Decides which rows start ticked, and gives every other row its reason. */
export function judgeRows(
  candidates: readonly Candidate[],
  squad: readonly Player[],
  updates = false,
): PreviewRow[] {
  const byName = groupedBy(squad, (player) => keysOf(player).exact);
  const known = squad.map((player) => ({ player, ...keysOf(player) }));
  const earlier = new Map<string, Candidate>();
  const updated = new Map<Player, number>();

  function verdict(candidate: Candidate): Verdict {
    const { player, doubt, row } = candidate;
    const { exact, twin } = keysOf(player);
    const namesakes = byName.get(exact);
    if (namesakes) {
      const found = againstNamesakes(candidate, namesakes, updates);
      if (!found.update) return found;
      const first = updated.get(found.update.of);
      if (first !== undefined) return { reason: `${player.nameEn} is a duplicate of row ${first}` };
      updated.set(found.update.of, row);
      return found;
    }
    if (doubt) return { reason: doubt };
    // Namesakes in a squad are known to be two players.
    const before = candidate.shownAs === undefined ? earlier.get(twin) : undefined;
    if (before && keysOf(before.player).exact === exact)
      return { reason: `${player.nameEn} is a duplicate of row ${before.row}` };
    if (before)
      return {
        reason: `${player.nameEn} is very like ${before.player.nameEn}, on row ${before.row}`,
      };
    const like = known.find(
      (one) => one.twin === twin || one.irishTwin === twin || differBySlip(one.twin, twin),
    );
    if (like) {
      const where = hasLeft(like.player) ? 'who has left' : 'who is in the squad';
      return { reason: `${player.nameEn} may be ${nameOf(like.player, squad)}, ${where}` };
    }
    earlier.set(twin, candidate);
    return { reason: null };
  }

  return candidates.map((candidate, id) => {
    const { nameEn } = candidate.player;
    const fault = !nameEn
      ? 'No name'
      : nameEn.length > MAX_NAME && (candidate.doubt ?? `The name is over ${MAX_NAME} characters`);
    return {
      ...candidate,
      id,
      canTick: !fault,
      isKnown: byName.has(keysOf(candidate.player).exact),
      ...(fault ? { reason: fault } : verdict(candidate)),
    };
  });
}

/** The manager's own ticks, by row id. Other rows are as they started. */
export type Ticks = ReadonlyMap<number, boolean>;

export const isTicked = (row: PreviewRow, ticks?: Ticks): boolean =>
  row.canTick && (ticks?.get(row.id) ?? row.reason === null);

/** What a tap on Import would do. */
export function planImport(rows: readonly PreviewRow[], ticks?: Ticks): ImportPlan {
  const plan: ImportPlan = { added: [], updated: new Map(), skipped: [] };
  for (const one of rows) {
    const { row, player, update, reason } = one;
    if (!isTicked(one, ticks)) {
      if (!one.isTitle)
        plan.skipped.push({
          row,
          name: player.nameEn,
          reason: withName(player.nameEn, reason ?? 'Unticked'),
        });
    } else if (update) plan.updated.set(update.of.id, update.changes);
    else plan.added.push(player);
  }
  return plan;
}

const withName = (name: string, reason: string): string =>
  reason.includes(name) ? reason : `${name}. ${reason}`;

/** For each ticked row whose number someone else would also wear, who that is. By row id. */
export function wornNumbers(
  rows: readonly PreviewRow[],
  squad: readonly Player[],
  ticks?: Ticks,
): Map<number, string> {
  const ticked = rows.filter((row) => isTicked(row, ticks));
  const renumbered = new Set(
    ticked.flatMap(({ update }) => (update?.changes.number ? update.of : [])),
  );
  const wearers = new Map(
    squad
      .filter((player) => !hasLeft(player) && !renumbered.has(player))
      .map((player) => [player.number, nameOf(player, squad)]),
  );
  const worn = new Map<number, string>();
  for (const { id, player, update } of ticked) {
    const number = update ? update.changes.number : player.number;
    if (!number) continue;
    const wearer = wearers.get(number);
    if (wearer) worn.set(id, `Number ${number} is already worn by ${wearer}`);
    else wearers.set(number, player.nameEn);
  }
  return worn;
}
