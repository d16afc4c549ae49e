import type { ReactElement } from 'react';
import { writeBackup } from '../../formats';
import { useAppStore, useAsyncTask } from '../../hooks';
import { files } from '../../services';
import { appStore, findTeam, lacksCrest, type AppStoreState } from '../../store';
import { MAX_TEAMS } from '../../types';
import { dayOf, fileName, Refusal, upperFirst } from '../../utils';
import { ActionButton, Notice } from '../common';
import { lossWords } from './lossWords';

const FAILURE = "Couldn't make the backup";

async function shareBackup(): Promise<void> {
  const now = new Date();
  const { teams } = appStore.store.getState();
  // A delete that storage botched can leave a third, and Restore would refuse the file.
  if (teams.length > MAX_TEAMS)
    throw new Refusal(FAILURE, 'A backup holds two teams. Delete one that you do not need first.');
  await files.share({
    name: fileName(['squad-backup', dayOf(now)], 'json'),
    type: 'application/json',
    content: writeBackup(teams, now),
  });
  appStore.noteBackup(teams);
}

const whatIsMissing = (state: AppStoreState): string =>
  [
    (state.unreadable.length > 0 || !state.isComplete) && 'a whole team',
    lacksCrest(state) && 'a crest',
    ...state.damaged.map(
      ({ id, losses }) => `from ${findTeam(state, id)?.team.name}, ${lossWords(losses)}`,
    ),
  ]
    .flatMap((part) => (part ? `${upperFirst(part)}.` : []))
    .join('\n');

/** Makes a backup file and opens the share sheet, after saying what the file will lack. */
export function BackUpAction({ kind }: { kind?: 'filled' | 'outlined' }): ReactElement {
  const missing = useAppStore(whatIsMissing);
  const task = useAsyncTask();
  return (
    <>
      {missing !== '' && (
        <Notice
          tone="caution"
          headline="What could not be read will be missing from the backup"
          detail={missing}
        />
      )}
      {task.fault && <Notice tone="bad" {...task.fault} />}
      <ActionButton
        kind={kind}
        label="Back up"
        icon="tray-arrow-up"
        busy={task.running !== null}
        onPress={() => task.run(FAILURE, shareBackup)}
      />
    </>
  );
}
