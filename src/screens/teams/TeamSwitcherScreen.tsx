import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { ActionButton, EmptyState, Notice, Page, AppText } from '../../components/common';
import { LastBackupLine, RestoreAction } from '../../components/game';
import { useAppStore } from '../../hooks';
import { appStore, hasRoomForTeam } from '../../store';
import type { ScreenProps } from '../../types';
import { ReadProblems } from './components/ReadProblems';
import { TeamCard } from './components/TeamCard';

export function TeamSwitcherScreen({ navigation }: ScreenProps<'TeamSwitcher'>): ReactElement {
  const teamIds = useAppStore(useShallow(({ teams }) => teams.map(({ team }) => team.id)));
  const hasRoom = useAppStore(hasRoomForTeam);
  const isComplete = useAppStore((state) => state.isComplete);

  const open = (teamId: string): void => {
    if (!navigation.isFocused()) return;
    appStore.openTeam(teamId);
    navigation.navigate('TeamHub');
  };

  const trySample = (): void => {
    if (navigation.isFocused() && appStore.createSampleTeam()) navigation.navigate('TeamHub');
  };

  const create = (
    <ActionButton
      kind={teamIds.length === 0 ? 'filled' : 'outlined'}
      label="Create team"
      icon="plus"
      disabled={!hasRoom}
      onPress={() => navigation.navigate('TeamSetup', {})}
    />
  );

  return (
    <Page title="Gaelic Team Selector" back={null}>
      <ReadProblems />
      {teamIds.length === 0 && hasRoom ? (
        <EmptyState
          icon="tshirt-crew"
          title="Create your first team"
          line="Set up a squad once, then pick a team in minutes."
        >
          {create}
          <ActionButton
            kind="outlined"
            label="Try a sample squad"
            icon="account-group-outline"
            onPress={trySample}
          />
          <RestoreAction />
        </EmptyState>
      ) : (
        <>
          {teamIds.map((teamId) => (
            <TeamCard key={teamId} teamId={teamId} onOpen={open} />
          ))}
          <LastBackupLine onHome />
          {create}
          {!hasRoom && isComplete && (
            <AppText kind="detail" centred>
              Two teams per phone
            </AppText>
          )}
          <RestoreAction />
        </>
      )}
      <Notice
        icon="lock-outline"
        headline="No account and no network. Your squad stays on this phone."
      />
    </Page>
  );
}
