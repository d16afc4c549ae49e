import type { ReactElement } from 'react';
import { writeBackup } from '../../formats';
import { useAppStore, useAsyncTask } from '../../hooks';
import { files } from '../../services';
import { appStore, lacksCrest } from '../../store';
import { dayOf, fileName } from '../../utils';
import { ActionButton, Notice } from '../common';

async function shareBackup(): Promise<void> {
  const now = new Date();
  const content = writeBackup(appStore.store.getState().teams, now);
  await files.share({
    name: fileName(['squad-backup', dayOf(now)], 'json'),
    type: 'application/json',
    content,
  });
}

/** Makes a backup file and opens the share sheet, after saying what the file will lack. */
export function BackUpAction({ kind }: { kind?: 'filled' | 'outlined' }): ReactElement {
  const lacksTeam = useAppStore(
    ({ unreadable, isComplete }) => unreadable.length > 0 || !isComplete,
  );
  const isCrestMissing = useAppStore(lacksCrest);
  const task = useAsyncTask();
  return (
    <>
      {(lacksTeam || isCrestMissing) && (
        <Notice
          tone="caution"
          headline={`A ${lacksTeam ? 'team' : 'crest'} that could not be read will be missing from the backup.`}
        />
      )}
      {task.fault && <Notice tone="bad" {...task.fault} />}
      <ActionButton
        kind={kind}
        label="Back up"
        icon="tray-arrow-up"
        busy={task.running !== null}
        onPress={() => task.run("Couldn't make the backup", shareBackup)}
      />
    </>
  );
}
