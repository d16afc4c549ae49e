import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  ActionButton,
  AddButton,
  BottomSheet,
  Chip,
  ChoiceChips,
  ChoiceRow,
  WrapRow,
  EmptyState,
  layout,
  AppList,
  SearchField,
} from '../../components/common';
import { HubPage, STATUS_TAGS } from '../../components/game';
import { usePlayers, useEditPlayer } from '../../hooks';
import { searchSquad, SQUAD_ORDERS, type SquadOrder } from '../../rules';
import { STATUSES, type Player, type Status } from '../../types';
import { upperFirst, withId } from '../../utils';
import { PlayerRow } from './components/PlayerRow';
import { StandingFields } from './components/Stars';

const ORDERS = Object.keys(SQUAD_ORDERS) as SquadOrder[];

export function SquadListScreen(): ReactElement {
  const navigation = useNavigation();
  const players = usePlayers();
  const editPlayer = useEditPlayer();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<Status | null>(null);
  const [order, setOrder] = useState<SquadOrder>('number');
  const [isSorting, setSorting] = useState(false);
  const [standingOf, setStandingOf] = useState<string | null>(null);

  const shown = useMemo(
    () =>
      searchSquad(players, query)
        .filter(({ status }) => !filter || status === filter)
        .sort(SQUAD_ORDERS[order]),
    [players, query, filter, order],
  );
  const open = useCallback(
    (playerId: string) => navigation.navigate('PlayerPage', { playerId }),
    [navigation],
  );
  const drawRow = useCallback(
    ({ item }: { item: Player }) => (
      <PlayerRow player={item} onOpen={open} onStanding={setStandingOf} />
    ),
    [open],
  );
  const add = (): void => navigation.navigate('PlayerEdit', {});
  const importPanel = (): void => navigation.navigate('Import');

  if (players.length === 0) {
    return (
      <HubPage title="Squad">
        <EmptyState
          icon="account-group"
          title="No players yet"
          line="Add them one at a time, or bring in the club's list."
        >
          <ActionButton label="Add player" icon="plus" onPress={add} />
          <ActionButton
            kind="outlined"
            label="Import"
            icon="tray-arrow-down"
            onPress={importPanel}
          />
        </EmptyState>
      </HubPage>
    );
  }

  const withCount = (status: Status): [Status, string] => [
    status,
    `${STATUS_TAGS[status].words} ${players.filter((player) => player.status === status).length}`,
  ];
  const showEveryone = (): void => {
    setQuery('');
    setFilter(null);
  };
  const player = withId(players, standingOf);

  return (
    <HubPage
      title="Squad"
      scrolls={false}
      actions={[{ label: 'Import', icon: 'tray-arrow-down', onPress: importPanel }]}
    >
      <AppList
        data={shown}
        renderItem={drawRow}
        ListHeaderComponent={
          <View style={layout.tight}>
            <WrapRow>
              <SearchField query={query} onChange={setQuery} />
              <Chip label="Sort" icon="sort" onPress={() => setSorting(true)} />
              <Chip
                label="Cover"
                icon="shield-account-outline"
                onPress={() => navigation.navigate('Cover')}
              />
            </WrapRow>
            <ChoiceChips
              bare
              label="Show"
              choices={[[null, `All ${players.length}`], ...STATUSES.map(withCount)]}
              value={filter}
              onChoose={setFilter}
            />
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon="account-search-outline"
            title="Nobody matches"
            line="Try another name or status."
          >
            <ActionButton kind="outlined" label="Show everyone" onPress={showEveryone} />
          </EmptyState>
        }
      />
      <AddButton label="Add player" onPress={add} />
      {isSorting && (
        <BottomSheet title="Sort by" onClose={() => setSorting(false)}>
          {ORDERS.map((one) => (
            <ChoiceRow
              key={one}
              title={upperFirst(one)}
              chosen={one === order}
              onPress={() => {
                setOrder(one);
                setSorting(false);
              }}
            />
          ))}
        </BottomSheet>
      )}
      {player && (
        <BottomSheet title={player.nameEn} onClose={() => setStandingOf(null)}>
          <StandingFields
            status={player.status}
            rating={player.rating}
            onChange={(change) => {
              editPlayer(player, change);
              setStandingOf(null);
            }}
          />
        </BottomSheet>
      )}
    </HubPage>
  );
}
