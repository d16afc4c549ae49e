import { useState, type ReactElement } from 'react';
import { BottomSheet, ChoiceRow, Tool } from '../../../components/common';
import { useTeam } from '../../../hooks';
import { isSplit } from '../../../rules';
import { appStore, sessionAt, sideCountOf, type SessionTarget } from '../../../store';
import { SIDE_COUNTS } from '../../../types';
import { useFromSession } from '../useSession';

/** How many sides a session has, or will have once it is split. */
export const useSideCount = (target: SessionTarget): number =>
  useTeam((document) => sessionAt(document, target).sides.length || sideCountOf(document.team));

function sizesInWords(present: number, count: number): string {
  if (present < count) return `Needs ${count} players`;
  const least = Math.floor(present / count);
  return `${least}${present % count === 0 ? '' : ` or ${least + 1}`} a side`;
}

function SideCountSheet({
  target,
  onClose,
}: {
  target: SessionTarget;
  onClose(): void;
}): ReactElement {
  const chosen = useSideCount(target);
  const present = useFromSession(target, (session) => session.present.length);
  const hasSides = useFromSession(target, isSplit);
  return (
    <BottomSheet title="How many teams?" onClose={onClose}>
      {SIDE_COUNTS.map((count) => (
        <ChoiceRow
          key={count}
          title={`${count} teams`}
          detail={sizesInWords(present, count)}
          chosen={count === chosen}
          disabled={hasSides && present < count}
          onPress={() => {
            appStore.setSideCount(target, count);
            onClose();
          }}
        />
      ))}
    </BottomSheet>
  );
}

export function SideCountTool({ target }: { target: SessionTarget }): ReactElement {
  const count = useSideCount(target);
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Tool label={`${count} teams`} icon="tshirt-v-outline" onPress={() => setOpen(true)} />
      {isOpen && <SideCountSheet target={target} onClose={() => setOpen(false)} />}
    </>
  );
}
