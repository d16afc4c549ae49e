import type { ReactElement } from 'react';
import { ActionButton, WrapRow, Notice } from '../../../components/common';
import { useAppStore, useAsyncTask } from '../../../hooks';
import { appStore, lacksCrest } from '../../../store';
import { askToDeleteTeam } from '../deleteTeam';
import { DamageNotice } from './DamageNotice';

/** What could not be read at launch. None of it has been changed. */
export function ReadProblems(): ReactElement {
  const unreadable = useAppStore((state) => state.unreadable);
  const damaged = useAppStore((state) => state.damaged);
  const isComplete = useAppStore((state) => state.isComplete);
  const isCrestMissing = useAppStore(lacksCrest);
  const task = useAsyncTask();
  const tryAgain = (
    <ActionButton
      compact
      kind="outlined"
      label="Try again"
      busy={task.running !== null}
      onPress={() => task.run("Couldn't read", appStore.load)}
    />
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
      {damaged.map((team) => (
        <DamageNotice key={team.id} {...team} />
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
