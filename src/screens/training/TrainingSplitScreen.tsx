import { useNavigation, useNavigationState } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { ActionButton, EmptyState, type IconActionProps } from '../../components/common';
import { HubPage } from '../../components/game';
import { useAppStore, useBackStep, useTeam } from '../../hooks';
import { isSplit } from '../../rules';
import { appStore, storedSession } from '../../store';
import { useLargeText } from '../../theme';
import { spellDay } from '../../utils';
import { Attendance } from './components/Attendance';
import { AttendanceTools } from './components/AttendanceTools';
import { OtherSessionBar } from './components/OtherSessionBar';
import { SidesTools } from './components/SidesTools';
import { SidesView } from './components/SidesView';
import { useFromSession, useShownTarget } from './useSession';

export function TrainingSplitScreen(): ReactElement {
  const navigation = useNavigation();
  const isLarge = useLargeText();
  const target = useShownTarget();
  const hasPlayers = useTeam(({ players }) => players.length > 0);
  const date = useFromSession(target, (session) => session.date);
  const splitId = useTeam((document) => {
    const session = storedSession(document, target);
    return session && isSplit(session) ? session.id : null;
  });
  const isAmending = useAppStore((state) => state.isAmending) && splitId !== null;
  const showsSides = splitId !== null && !isAmending;
  useBackStep(isAmending ? () => appStore.setAmending(target, false) : null);

  // A preview or the list of sessions over the tab is not leaving it.
  const isCurrentTab = useNavigationState(
    ({ routes, index }) => routes[index]?.name === 'Training',
  );
  useEffect(() => {
    if (!isCurrentTab) appStore.leaveTraining();
  }, [isCurrentTab]);

  const history: IconActionProps = {
    label: 'Earlier sessions',
    icon: 'history',
    onPress: () => navigation.navigate('SessionList'),
  };

  if (!hasPlayers) {
    return (
      <HubPage title="Training" actions={[history]}>
        <EmptyState
          icon="whistle"
          title="Nobody to split yet"
          line="Add your squad, then make fair sides in one tap."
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

  const share: IconActionProps[] = showsSides
    ? [
        {
          label: 'Share',
          icon: 'share-variant',
          onPress: () => navigation.navigate('SidesImage', { sessionId: splitId }),
        },
      ]
    : [];

  return (
    <HubPage
      title="Training"
      subtitle={showsSides && !isLarge && date === target.day ? spellDay(date) : undefined}
      actions={[...share, history]}
      scrolls={false}
      pinned={showsSides ? <SidesTools target={target} /> : <AttendanceTools target={target} />}
    >
      <OtherSessionBar target={target} />
      {showsSides ? (
        <SidesView target={target} />
      ) : (
        <Attendance key={target.day} target={target} isCurrentTab={isCurrentTab} />
      )}
    </HubPage>
  );
}
