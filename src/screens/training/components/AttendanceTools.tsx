import type { ReactElement } from 'react';
import { ActionButton, Words } from '../../../components/common';
import { isSplit, keepsGoal } from '../../../rules';
import { club } from '../../../store';
import { counted, dotted, withIds } from '../../../utils';
import { useOpenSession } from '../OpenSession';

/** The count of who is here, and the way on to the sides. */
export function AttendanceTools({ onDone }: { onDone(): void }): ReactElement {
  const { session, players } = useOpenSession();
  const { present } = session;
  const keepers = withIds(players, present).filter(keepsGoal).length;

  function split(): void {
    club.split();
    onDone();
  }

  return (
    <>
      <Words kind="label" role="status" centred>
        {dotted(`${present.length} present`, counted(keepers, 'keeper'))}
      </Words>
      {isSplit(session) ? (
        <ActionButton label="Back to the teams" onPress={onDone} />
      ) : (
        <ActionButton
          label={present.length < 2 ? 'Tick at least 2 players to split' : 'Split into 2 teams'}
          disabled={present.length < 2}
          onPress={split}
        />
      )}
    </>
  );
}
