import type { ReactElement } from 'react';
import { ActionButton, WrapRow, Notice } from '../../../components/common';
import { useAppStore } from '../../../hooks';
import { appStore, lacksCrest } from '../../../store';
import { askToDeleteTeam } from '../deleteTeam';

/** What could not be read at launch. None of it has been changed. */
export function ReadProblems(): ReactElement {
  const unreadable = useAppStore((state) => state.unreadable);
  const isComplete = useAppStore((state) => state.isComplete);
  const isCrestMissing = useAppStore(lacksCrest);
  const tryAgain = (
    <ActionButton compact kind="outlined" label="Try again" onPress={appStore.load} />
  );
  return (
    <>
      {!isComplete && (
        <Notice
          tone="bad"
          headline="Couldn't read this phone's storage"
          detail="Nothing has been changed. Try again, or restore a backup."
        >
          <WrapRow>{tryAgain}</WrapRow>
        </Notice>
      )}
      {unreadable.map(({ id, cause }) => (
        <Notice
          key={id}
          tone="bad"
          headline="Couldn't read a team"
          detail={`${cause} It has been left as it is. Try again, or restore a backup.`}
        >
          <WrapRow>
            {tryAgain}
            <ActionButton
              compact
              kind="danger"
              label="Delete it"
              onPress={() => askToDeleteTeam(id, 'the unreadable team')}
            />
          </WrapRow>
        </Notice>
      ))}
      {isCrestMissing && (
        <Notice
          tone="caution"
          headline="Couldn't read a crest"
          detail="Try again, or edit the team to choose it again."
        >
          <WrapRow>{tryAgain}</WrapRow>
        </Notice>
      )}
    </>
  );
}
