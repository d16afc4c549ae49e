import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { ActionButton, EmptyState, type IconActionProps } from '../../components/common';
import { HubPage } from '../../components/game';
import { useTeam, useToday } from '../../hooks';
import { isSplit } from '../../rules';
import { appStore, NEW_SESSION, shownSession } from '../../store';
import { Attendance } from './components/Attendance';
import { AttendanceTools } from './components/AttendanceTools';
import { SidesTools } from './components/SidesTools';
import { SidesView } from './components/SidesView';
import { OpenSessionProvider } from './OpenSession';

export function TrainingSplitScreen(): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  // On a new day the last session is put away, so that tonight's ticks do not rewrite it.
  useEffect(() => appStore.openSession(null), [today]);
  const hasPlayers = useTeam(({ players }) => players.length > 0);
  const isStored = useTeam((document, state) => shownSession(state, document, today) !== undefined);
  const splitId = useTeam((document, state) => {
    const session = shownSession(state, document, today);
    return session && isSplit(session) ? session.id : null;
  });
  /** The split session whose attendance is being changed. */
  const [amending, setAmending] = useState<string | null>(null);

  const actions: IconActionProps[] = [
    {
      label: 'Earlier sessions',
      icon: 'history',
      onPress: () => navigation.navigate('SessionList'),
    },
    {
      label: 'New session',
      icon: 'plus',
      disabled: !isStored,
      onPress: () => appStore.openSession(NEW_SESSION),
    },
  ];

  if (!hasPlayers) {
    return (
      <HubPage title="Training" actions={actions}>
        <EmptyState
          icon="whistle"
          title="Nobody to split yet"
          line="Add your squad, then make two fair sides in one tap."
        >
          <ActionButton
            label="Add player"
            icon="plus"
            onPress={() => navigation.navigate('PlayerEdit', {})}
          />
        </EmptyState>
      </HubPage>
    );
  }

  const showsSides = splitId !== null && amending !== splitId;
  return (
    <OpenSessionProvider today={today}>
      <HubPage
        title="Training"
        actions={actions}
        scrolls={false}
        pinned={
          showsSides ? (
            <SidesTools
              onAttendance={() => setAmending(splitId)}
              onShare={() => navigation.navigate('SidesImage', { sessionId: splitId })}
            />
          ) : (
            <AttendanceTools onDone={() => setAmending(null)} />
          )
        }
      >
        {showsSides ? <SidesView /> : <Attendance />}
      </HubPage>
    </OpenSessionProvider>
  );
}
