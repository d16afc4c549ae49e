import { useState, type ReactElement } from 'react';
import { ActionButton, AppText, BottomSheet, TickRow } from '../../../components/common';
import { toggled } from '../../../utils';

interface TickSheetProps {
  title: string;
  line: string;
  rows: { id: string; title: string; detail?: string; startsTicked: boolean }[];
  /** The words on the button, given how many are ticked. */
  action(count: number): string;
  onApply(ids: string[]): void;
  onClose(): void;
}

/** A tick list that changes nothing until its button is tapped. */
export function TickSheet({
  title,
  line,
  rows,
  action,
  onApply,
  onClose,
}: TickSheetProps): ReactElement {
  const [ticked, setTicked] = useState(() =>
    rows.filter(({ startsTicked }) => startsTicked).map(({ id }) => id),
  );

  const tickedFirst = [...rows].sort(
    (one, other) => Number(other.startsTicked) - Number(one.startsTicked),
  );

  function apply(): void {
    onApply(ticked);
    onClose();
  }

  return (
    <BottomSheet
      title={title}
      onClose={onClose}
      pinned={
        <ActionButton
          label={action(ticked.length)}
          disabled={ticked.length === 0}
          onPress={apply}
        />
      }
    >
      <AppText kind="detail">{line}</AppText>
      {tickedFirst.map((row) => (
        <TickRow
          key={row.id}
          title={row.title}
          detail={row.detail}
          ticked={ticked.includes(row.id)}
          onPress={() => setTicked((ids) => toggled(ids, row.id))}
        />
      ))}
    </BottomSheet>
  );
}
