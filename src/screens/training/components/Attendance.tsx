import { memo, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  Chip,
  Cluster,
  DayField,
  layout,
  QuickList,
  SearchField,
  TickRow,
  Words,
} from '../../../components/common';
import { STATUS_TAGS } from '../../../components/game';
import { useSteady } from '../../../hooks';
import { byName, isAvailable, keepsGoal, searchSquad } from '../../../rules';
import { club } from '../../../store';
import type { Player } from '../../../types';
import { dotted, toggled } from '../../../utils';

interface AttendanceRowProps {
  player: Player;
  isHere: boolean;
  /** The side they are on, once split. */
  side: string | undefined;
  onTick(player: Player): void;
}

const AttendanceRow = memo(function AttendanceRow({
  player,
  isHere,
  side,
  onTick,
}: AttendanceRowProps): ReactElement {
  const detail = dotted(
    side,
    keepsGoal(player) && 'Keeper',
    !isAvailable(player) && STATUS_TAGS[player.status].words,
  );
  return (
    <TickRow title={player.nameEn} detail={detail} ticked={isHere} onPress={() => onTick(player)} />
  );
});

interface AttendanceProps {
  date: string;
  present: string[];
  players: Player[];
  sideNameOf(playerId: string): string | undefined;
}

export function Attendance({ date, present, players, sideNameOf }: AttendanceProps): ReactElement {
  const [query, setQuery] = useState('');
  const shown = useMemo(() => searchSquad(players, query).sort(byName), [players, query]);
  const here = new Set(present);
  const tick = useSteady(({ id, nameEn }: Player) =>
    club.setAttendance(toggled(present, id), `${nameEn} ${here.has(id) ? 'left' : 'arrived'}`),
  );

  return (
    <QuickList
      dense
      data={shown}
      renderItem={({ item }) => (
        <AttendanceRow
          player={item}
          isHere={here.has(item.id)}
          side={sideNameOf(item.id)}
          onTick={tick}
        />
      )}
      ListEmptyComponent={<Words centred>Nobody matches that name.</Words>}
      ListHeaderComponent={
        <View style={layout.stack}>
          <DayField beside label="Date" day={date} onPick={club.setSessionDate} />
          <Cluster>
            <SearchField query={query} onChange={setQuery} />
            <Chip
              label="Tick all"
              onPress={() =>
                club.setAttendance(
                  players.map(({ id }) => id),
                  'Everyone ticked',
                )
              }
            />
            <Chip label="Tick none" onPress={() => club.setAttendance([], 'Everyone unticked')} />
          </Cluster>
        </View>
      }
    />
  );
}
