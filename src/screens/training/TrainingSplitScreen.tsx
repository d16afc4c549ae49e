import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ActionButton, EmptyState, Words, type IconActionProps } from '../../components/common';
import { HubPage } from '../../components/game';
import { useHistory, usePlayers, useSteady, useTeam } from '../../hooks';
import { isSplit, keepsGoal, SIDE_NAMES, sideOf } from '../../rules';
import { blankSession, club, NEW_SESSION, shownSession } from '../../store';
import { counted, dayOf, dotted, withIds } from '../../utils';
import { Attendance } from './components/Attendance';
import { SidesTools } from './components/SidesTools';
import { SidesView } from './components/SidesView';

export function TrainingSplitScreen(): ReactElement {
  const navigation = useNavigation();
  const players = usePlayers();
  const today = dayOf(new Date());
  const stored = useTeam((document, state) => shownSession(state, document, today));
  const { canUndo } = useHistory();
  /** The split session whose attendance is being changed. */
  const [amending, setAmending] = useState<string | null>(null);
  const amend = useSteady(() => setAmending(stored?.id ?? null));

  const actions: IconActionProps[] = [
    {
      label: 'Earlier sessions',
      icon: 'history',
      onPress: () => navigation.navigate('SessionList'),
    },
    {
      label: 'New session',
      icon: 'plus',
      disabled: !stored,
      onPress: () => club.openSession(NEW_SESSION),
    },
  ];

  if (players.length === 0) {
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

  const split = stored && isSplit(stored) ? stored : null;
  if (split && amending !== split.id) {
    return (
      <HubPage
        title="Training"
        actions={actions}
        scrolls={false}
        pinned={
          <SidesTools session={split} players={players} canUndo={canUndo} onAttendance={amend} />
        }
      >
        <SidesView session={split} players={players} />
      </HubPage>
    );
  }

  const { date, present } = stored ?? blankSession(players, today);
  const keepers = withIds(players, present).filter(keepsGoal).length;
  const isTooFew = present.length < 2;
  const showSides = (): void => {
    if (!split) club.split();
    setAmending(null);
  };

  return (
    <HubPage
      title="Training"
      actions={actions}
      scrolls={false}
      pinned={
        <>
          <Words kind="label" role="status" centred>
            {dotted(`${present.length} present`, counted(keepers, 'keeper'))}
          </Words>
          <ActionButton
            label={
              split
                ? 'Back to the teams'
                : isTooFew
                  ? 'Tick at least 2 players to split'
                  : 'Split into 2 teams'
            }
            disabled={!split && isTooFew}
            onPress={showSides}
          />
        </>
      }
    >
      <Attendance
        date={date}
        present={present}
        players={players}
        sideNameOf={(id) =>
          split && present.includes(id) ? SIDE_NAMES[sideOf(split, id)] : undefined
        }
      />
    </HubPage>
  );
}
