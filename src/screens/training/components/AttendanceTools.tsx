import type { ReactElement } from 'react';
import { ActionButton, AppText } from '../../../components/common';
import { isSplit, keepsGoal } from '../../../rules';
import { appStore } from '../../../store';
import { counted, dotted, withIds } from '../../../utils';
import { useOpenSession } from '../OpenSession';

/** The count of who is here, and the way on to the sides. */
export function AttendanceTools({ onDone }: { onDone(): void }): ReactElement {
  const { session, players } = useOpenSession();
  const { present } = session;
  const keepers = withIds(players, present).filter(keepsGoal).length;

  function split(): void {
    appStore.split();
    onDone();
  }

  return (
    <>
      <AppText kind="label" role="status" centred>
        {dotted(`${present.length} present`, counted(keepers, 'keeper'))}
      </AppText>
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
