import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActionButton, ChoiceChips, Notice, Surface, AppText } from '../../components/common';
import { HubPage, LANGUAGE_CHOICES, RestoreAction } from '../../components/game';
import { writeBackup } from '../../formats';
import { useAsyncTask, useTeam } from '../../hooks';
import { files } from '../../services';
import { appStore, lacksCrest } from '../../store';
import { dayOf, fileName } from '../../utils';

async function shareBackup(): Promise<void> {
  const now = new Date();
  const content = writeBackup(appStore.store.getState().teams, now);
  await files.share({
    name: fileName(['squad-backup', dayOf(now)], 'json'),
    type: 'application/json',
    content,
  });
}

export function MoreScreen(): ReactElement {
  const navigation = useNavigation();
  const team = useTeam((document) => document.team);
  const lacksTeam = useTeam(
    (_, { unreadable, isComplete }) => unreadable.length > 0 || !isComplete,
  );
  const isCrestMissing = useTeam((_, state) => lacksCrest(state));
  const task = useAsyncTask();
  return (
    <HubPage title="More">
      <Surface heading="Backup">
        <AppText>
          A backup is the only way to move to a new phone. The file holds all your teams, with every
          rating, score and note, so keep it private.
        </AppText>
        {(lacksTeam || isCrestMissing) && (
          <Notice
            tone="caution"
            headline={`A ${lacksTeam ? 'team' : 'crest'} that could not be read will be missing from the backup.`}
          />
        )}
        {task.fault && <Notice tone="bad" {...task.fault} />}
        <ActionButton
          label="Back up"
          icon="tray-arrow-up"
          busy={task.running !== null}
          onPress={() => task.run("Couldn't make the backup", shareBackup)}
        />
        <RestoreAction />
      </Surface>
      <Surface heading="This team">
        <ChoiceChips
          label="Default name language on team sheets"
          choices={LANGUAGE_CHOICES}
          value={team.defaultNameLang}
          onChoose={(defaultNameLang) => appStore.editTeam(team.id, { defaultNameLang })}
        />
        <ActionButton
          kind="outlined"
          label="Edit team"
          icon="pencil-outline"
          onPress={() => navigation.navigate('TeamSetup', { teamId: team.id })}
        />
      </Surface>
    </HubPage>
  );
}
