import { memo, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  Chip,
  WrapRow,
  DayField,
  layout,
  AppList,
  SearchField,
  TickRow,
  AppText,
} from '../../../components/common';
import { STATUS_TAGS } from '../../../components/game';
import { usePlayers } from '../../../hooks';
import {
  byName,
  isAvailable,
  isSplit,
  keepsGoal,
  searchSquad,
  SIDE_NAMES,
  sideOf,
} from '../../../rules';
import { appStore } from '../../../store';
import type { Player } from '../../../types';
import { dotted } from '../../../utils';
import { useOpenSession } from '../OpenSession';

interface PlayerTickProps {
  player: Player;
  isHere: boolean;
  /** The side they are on, once split. */
  side: string | false;
}

const PlayerTick = memo(function PlayerTick({
  player,
  isHere,
  side,
}: PlayerTickProps): ReactElement {
  const { id, nameEn, status } = player;
  return (
    <TickRow
      title={nameEn}
      detail={dotted(
        side,
        keepsGoal(player) && 'Keeper',
        !isAvailable(player) && STATUS_TAGS[status].words,
      )}
      ticked={isHere}
      onPress={() => appStore.toggleAttendance(id, `${nameEn} ${isHere ? 'left' : 'arrived'}`)}
    />
  );
});

/** Each row reads the session for itself, so a tick does not redraw the list. */
function AttendanceRow({ player }: { player: Player }): ReactElement {
  const { session } = useOpenSession();
  const isHere = session.present.includes(player.id);
  const side = isHere && isSplit(session) && SIDE_NAMES[sideOf(session, player.id)];
  return <PlayerTick player={player} isHere={isHere} side={side} />;
}

const DrawnDay = memo(DayField);

function SessionDay(): ReactElement {
  const { date } = useOpenSession().session;
  return <DrawnDay beside label="Date" day={date} onPick={appStore.setSessionDate} />;
}

export const Attendance = memo(function Attendance(): ReactElement {
  const players = usePlayers();
  const [query, setQuery] = useState('');
  const shown = useMemo(() => searchSquad(players, query).sort(byName), [players, query]);

  return (
    <AppList
      dense
      data={shown}
      renderItem={({ item }) => <AttendanceRow player={item} />}
      ListEmptyComponent={<AppText centred>Nobody matches that name.</AppText>}
      ListHeaderComponent={
        <View style={layout.stack}>
          <SessionDay />
          <WrapRow>
            <SearchField query={query} onChange={setQuery} />
            <Chip
              label="Tick all"
              onPress={() =>
                appStore.setAttendance(
                  players.map(({ id }) => id),
                  'Everyone ticked',
                )
              }
            />
            <Chip
              label="Tick none"
              onPress={() => appStore.setAttendance([], 'Everyone unticked')}
            />
          </WrapRow>
        </View>
      }
    />
  );
});
