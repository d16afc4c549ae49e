import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTeam, useUndoScope } from '../../hooks';
import { useLargeText } from '../../theme';
import { Page, type PageProps } from '../common';

/** A tab of the Team Hub. It is headed by the team's name, or with large text by its own. */
export function HubPage({ title, ...page }: Omit<PageProps, 'back' | 'inHub'>): ReactElement {
  const navigation = useNavigation();
  useUndoScope(title);
  const name = useTeam(({ team }) => team.name);
  const toTeams = (): void => navigation.navigate('TeamSwitcher', undefined, { pop: true });
  return (
    <Page
      {...page}
      inHub
      title={useLargeText() ? title : name}
      back={{ label: 'All teams', icon: 'arrow-left', onPress: toTeams }}
    />
  );
}
