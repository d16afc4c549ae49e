import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useNotify } from '../../contexts';
import { readBackupFile, type Backup } from '../../formats';
import { useAsyncTask } from '../../hooks';
import { dialogs, files } from '../../services';
import { appStore } from '../../store';
import { counted, listed, spellDay } from '../../utils';
import { ActionButton, Notice } from '../common';

function describe({ exportedAt, teams }: Backup): string {
  const contents = teams.map(
    ({ team, players, matches, sessions, reviews }) =>
      `${team.name}: ${listed([
        counted(players.length, 'player'),
        counted(matches.length, 'match', 'matches'),
        counted(sessions.length, 'session'),
        counted(reviews.length, 'review'),
      ])}.`,
  );
  return [
    `This backup from ${spellDay(exportedAt)} holds ${counted(teams.length, 'team')}.`,
    ...contents,
    'Everything now in this app will be replaced.',
  ].join('\n\n');
}

/** Picks a backup, shows what it holds, and replaces all data if the user agrees. */
export function RestoreAction(): ReactElement {
  const navigation = useNavigation();
  const notify = useNotify();
  const task = useAsyncTask();

  const restore = (): void =>
    task.run("Couldn't restore", async () => {
      const backup = await files.pick(readBackupFile);
      if (!backup) return;
      if (
        !(await dialogs.confirm({
          title: 'Replace all data?',
          message: describe(backup),
          yes: 'Replace all',
        }))
      )
        return;
      await appStore.restore(backup.teams, backup.exportedAt);
      navigation.navigate('TeamSwitcher', undefined, { pop: true });
      notify({ headline: `Restored ${counted(backup.teams.length, 'team')}` });
    });

  return (
    <>
      {task.fault && <Notice tone="bad" {...task.fault} />}
      <ActionButton
        kind="outlined"
        label="Restore a backup"
        icon="backup-restore"
        busy={task.running !== null}
        onPress={restore}
      />
    </>
  );
}
