import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSteady } from '../../hooks';
import {
  END_OF_BENCH,
  isAvailable,
  isNamed,
  placeOf,
  slotName,
  slotOf,
  type Place,
} from '../../rules';
import { appStore } from '../../store';
import type { Match, Player, Slot, Status } from '../../types';
import { withId } from '../../utils';

type Selection = { playerId: string } | { slot: Slot } | null;

export interface PitchTaps {
  /** The selected player, or else the selected empty slot. */
  player: Player | undefined;
  slot: Slot | null;
  /** What the last gesture did. */
  note: string | null;
  tapPlayer(playerId: string): void;
  tapSlot(slot: Slot): void;
  toBench(): void;
  leaveOut(): void;
  mark(status: Status): void;
  autoFill(): void;
  undo(): void;
  redo(): void;
  /** Ends any selection, and says what was done. */
  finish(note: string | null): void;
}

/** A player who is neither named nor available can be selected, but not moved. */
export const canMove = (match: Match, player: Player): boolean =>
  isAvailable(player) || isNamed(match, player.id);

/** Turns taps on the pitch into store actions: the first selects, and the second moves. */
export function usePitchTaps(match: Match, players: Player[]): PitchTaps {
  const [selection, select] = useState<Selection>(null);
  const [note, setNote] = useState<{ words: string } | null>(null);
  const player =
    selection && 'playerId' in selection ? withId(players, selection.playerId) : undefined;
  const slot =
    selection && 'slot' in selection && !match.slots[selection.slot] ? selection.slot : null;

  useEffect(() => {
    if (note) AccessibilityInfo.announceForAccessibility(note.words);
  }, [note]);

  const finish = useSteady((words: string | null) => {
    select(null);
    setNote(words === null ? null : { words });
  });

  function move(mover: Player, to: Place, done: string): void {
    const label = `${mover.nameEn} ${done}`;
    finish(appStore.movePlayers(match.id, [[mover.id, to]], label) ? label : null);
  }

  const intoSlot = (mover: Player, to: Slot): void =>
    move(mover, { kind: 'slot', slot: to }, `to ${slotName(to).toLowerCase()}`);

  function tapAgain({ id, nameEn }: Player): void {
    const standing = slotOf(match, id);
    const label = `${nameEn} accepted`;
    finish(standing && appStore.acceptGuesses(match.id, [standing], label) ? label : null);
  }

  const tapPlayer = useSteady((playerId: string) => {
    const tapped = withId(players, playerId);
    if (!tapped) return;
    const swaps =
      player && canMove(match, player) && (isNamed(match, player.id) || isNamed(match, playerId));
    if (tapped === player) tapAgain(tapped);
    else if (!canMove(match, tapped)) select({ playerId });
    else if (slot) intoSlot(tapped, slot);
    else if (!swaps) select({ playerId });
    // "Not selected" has no places of its own, so the named player's place is the one to take.
    else if (isNamed(match, playerId))
      move(player, placeOf(match, playerId), `swapped with ${tapped.nameEn}`);
    else move(tapped, placeOf(match, player.id), `swapped with ${player.nameEn}`);
  });

  const tapSlot = useSteady((tapped: Slot) => {
    const occupant = match.slots[tapped];
    if (occupant) tapPlayer(occupant);
    else if (player && canMove(match, player)) intoSlot(player, tapped);
    else select(tapped === slot ? null : { slot: tapped });
  });

  const mark = useSteady((status: Status) => {
    if (!player) return;
    const vacated = status === 'available' ? undefined : slotOf(match, player.id);
    const label = `${player.nameEn} marked ${status}`;
    if (!appStore.editPlayers(new Map([[player.id, { status }]]), label, match.id)) return;
    finish(label);
    // The gap is selected at once, so the replacement is one more tap.
    if (vacated) select({ slot: vacated });
  });

  const autoFill = useSteady(() => {
    finish(appStore.fill(match.id, 'auto') ? 'Auto-filled' : 'Nothing more to fill');
  });

  const retrace = (verb: string, label: string | null): void =>
    finish(label && `${verb}: ${label}`);

  return {
    player,
    slot,
    note: note?.words ?? null,
    tapPlayer,
    tapSlot,
    toBench: useSteady(() => player && move(player, END_OF_BENCH, 'to the bench')),
    leaveOut: useSteady(() => player && move(player, { kind: 'unselected' }, 'left out')),
    mark,
    autoFill,
    undo: useSteady(() => retrace('Undone', appStore.undo())),
    redo: useSteady(() => retrace('Redone', appStore.redo())),
    finish,
  };
}
