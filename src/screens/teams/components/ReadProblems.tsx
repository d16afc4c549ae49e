import type { ReactElement } from 'react';
import { ActionButton, Cluster, Notice } from '../../../components/common';
import { club, lacksCrest, useClub } from '../../../store';
import { askToDeleteTeam } from '../deleteTeam';

/** What could not be read at launch. None of it has been changed. */
export function ReadProblems(): ReactElement {
  const unreadable = useClub((state) => state.unreadable);
  const isComplete = useClub((state) => state.isComplete);
  const isCrestMissing = useClub(lacksCrest);
  const tryAgain = <ActionButton compact kind="outlined" label="Try again" onPress={club.load} />;
  return (
    <>
      {!isComplete && (
        <Notice
          tone="bad"
          headline="Couldn't read this phone's storage"
          detail="Nothing has been changed. Try again, or restore a backup."
        >
          <Cluster>{tryAgain}</Cluster>
        </Notice>
      )}
      {unreadable.map(({ id, cause }) => (
        <Notice
          key={id}
          tone="bad"
          headline="Couldn't read a team"
          detail={`${cause} It has been left as it is. Try again, or restore a backup.`}
        >
          <Cluster>
            {tryAgain}
            <ActionButton
              compact
              kind="danger"
              label="Delete it"
              onPress={() => askToDeleteTeam(id, 'the unreadable team')}
            />
          </Cluster>
        </Notice>
      ))}
      {isCrestMissing && (
        <Notice
          tone="caution"
          headline="Couldn't read a crest"
          detail="Try again, or edit the team to choose it again."
        >
          <Cluster>{tryAgain}</Cluster>
        </Notice>
      )}
    </>
  );
}
