import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActionButton, ChoiceChips, Surface, AppText } from '../../components/common';
import {
  BackUpAction,
  HubPage,
  LANGUAGE_CHOICES,
  LastBackupLine,
  RestoreAction,
} from '../../components/game';
import { useTeam } from '../../hooks';
import { appStore } from '../../store';

export function MoreScreen(): ReactElement {
  const navigation = useNavigation();
  const team = useTeam((document) => document.team);
  return (
    <HubPage title="More">
      <Surface heading="Backup">
        <AppText>
          A backup is the only way to move to a new phone. The file holds all your teams, with every
          rating, score and note, so keep it private.
        </AppText>
        <LastBackupLine />
        <BackUpAction />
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
        <ActionButton
          kind="outlined"
          label="New season"
          icon="calendar-refresh-outline"
          onPress={() => navigation.navigate('NewSeason')}
        />
      </Surface>
    </HubPage>
  );
}
