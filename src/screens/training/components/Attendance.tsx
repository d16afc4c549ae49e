import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AppList,
  AppText,
  DayField,
  layout,
  SearchField,
  WrapRow,
} from '../../../components/common';
import { usePlayers } from '../../../hooks';
import { byName, nameOf, searchSquad } from '../../../rules';
import { appStore, type SessionTarget } from '../../../store';
import { space } from '../../../theme';
import { useColumns } from '../useColumns';
import { useFromSession, useIsPast } from '../useSession';
import { AttendanceRow } from './AttendanceRow';
import { TickChips } from './TickChips';

interface AttendanceProps {
  target: SessionTarget;
  /** The search is dropped when the tab is left. */
  isCurrentTab: boolean;
}

export function Attendance({ target, isCurrentTab }: AttendanceProps): ReactElement {
  const players = usePlayers();
  const date = useFromSession(target, (session) => session.date);
  const isPast = useIsPast(target);
  const panel = useFromSession(target, ({ present }, squad) =>
    squad.filter(({ id, leftOn }) => !leftOn || (isPast && leftOn >= date) || present.includes(id)),
  );
  const columns = Math.min(2, useColumns());
  const [query, setQuery] = useState('');
  if (!isCurrentTab && query !== '') setQuery('');
  const shown = [...searchSquad(panel, query)].sort(byName);

  const day = (
    <DayField
      beside={columns > 1}
      label="Date"
      day={date}
      onPick={(picked) => appStore.setSessionDate(target, picked)}
    />
  );
  const chips = <TickChips target={target} shown={shown} isSearching={query.trim() !== ''} />;

  // With large text the names come first, and the rest follows them.
  return (
    <AppList
      key={columns}
      dense
      contentContainerStyle={styles.list}
      numColumns={columns}
      data={shown}
      renderItem={({ item }) => (
        <View style={{ width: `${100 / columns}%` }}>
          <AttendanceRow
            target={target}
            player={item}
            name={nameOf(item, players)}
            showsStatus={!isPast}
          />
        </View>
      )}
      ListEmptyComponent={<AppText centred>Nobody matches that name.</AppText>}
      ListHeaderComponent={
        <View style={styles.head}>
          {columns > 1 && day}
          <WrapRow>
            <SearchField query={query} onChange={setQuery} />
          </WrapRow>
          {columns > 1 && chips}
        </View>
      }
      ListFooterComponent={
        columns > 1 ? null : (
          <View style={layout.stack}>
            {chips}
            {day}
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.m, paddingVertical: space.s },
  head: { gap: 6 },
});
