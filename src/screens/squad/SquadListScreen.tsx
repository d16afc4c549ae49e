import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ActionButton, AppList, EmptyState, MenuRow, Tool, Toolbar } from '../../components/common';
import { HubPage } from '../../components/game';
import { useNotify } from '../../contexts';
import { usePanel, usePlayers, useShowsRatings, useTeam } from '../../hooks';
import { nameOf, searchSquad, SQUAD_ORDERS } from '../../rules';
import { appStore } from '../../store';
import { counted } from '../../utils';
import { PlayerRow } from './components/PlayerRow';
import { SquadFinder, type SquadView } from './components/SquadFinder';
import { StandingSheet } from './components/StandingSheet';

const EVERYONE = { query: '', status: null };

export function SquadListScreen(): ReactElement {
  const navigation = useNavigation();
  const notify = useNotify();
  const teamId = useTeam(({ team }) => team.id);
  const players = usePlayers();
  const panel = usePanel();
  const showsRatings = useShowsRatings();
  const [view, setView] = useState<SquadView>({ ...EVERYONE, order: 'number' });
  const [standingOf, setStandingOf] = useState<string | null>(null);
  const changeView = (change: Partial<SquadView>): void =>
    setView((before) => ({ ...before, ...change }));

  // A search or filter left over from before would hide whoever has just joined.
  const [panelSize, setPanelSize] = useState(panel.length);
  if (panelSize !== panel.length) {
    setPanelSize(panel.length);
    if (panel.length > panelSize) changeView(EVERYONE);
  }

  // An order by rating would give hidden ratings away.
  const order = view.order === 'rating' && !showsRatings ? 'number' : view.order;
  const shown = searchSquad(panel, view.query)
    .filter(({ status }) => !view.status || status === view.status)
    .sort(SQUAD_ORDERS[order]);

  const open = (playerId: string): void => navigation.navigate('PlayerPage', { playerId });
  const add = (): void => navigation.navigate('PlayerEdit', {});
  const importPanel = (): void => navigation.navigate('Import');

  function switchRatings(): void {
    if (!appStore.editTeam(teamId, { hidesRatings: showsRatings || undefined })) return;
    notify(
      showsRatings
        ? { headline: 'Ratings hidden', detail: 'They still show in Review and Edit player.' }
        : { headline: 'Ratings shown' },
    );
  }

  const leavers = players.length - panel.length;
  const leaversRow = (
    <MenuRow
      icon="account-arrow-right-outline"
      title="Left the panel"
      detail={leavers > 0 ? counted(leavers, 'player') : 'Tick who has left'}
      onPress={() => navigation.navigate('Leavers', {})}
    />
  );

  if (panel.length === 0) {
    return (
      <HubPage title="Squad">
        <EmptyState
          icon="account-group"
          title={leavers > 0 ? 'Nobody on the panel' : 'No players yet'}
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
        {leavers > 0 && leaversRow}
      </HubPage>
    );
  }

  return (
    <HubPage
      title="Squad"
      scrolls={false}
      actions={[
        showsRatings
          ? { label: 'Hide ratings', icon: 'eye-outline', onPress: switchRatings }
          : { label: 'Show ratings', icon: 'eye-off-outline', onPress: switchRatings },
        { label: 'Import', icon: 'tray-arrow-down', onPress: importPanel },
      ]}
      pinned={
        <Toolbar>
          <Tool label="Season" icon="table" onPress={() => navigation.navigate('SeasonTable')} />
          <Tool
            label="Cover"
            icon="shield-account-outline"
            onPress={() => navigation.navigate('Cover')}
          />
          <Tool main label="Add player" icon="plus" onPress={add} />
        </Toolbar>
      }
    >
      <AppList
        data={shown}
        initialNumToRender={7}
        renderItem={({ item }) => (
          <PlayerRow
            player={item}
            name={nameOf(item, players)}
            showsRating={showsRatings}
            onOpen={open}
            onStanding={setStandingOf}
          />
        )}
        ListHeaderComponent={<SquadFinder {...view} order={order} onChange={changeView} />}
        ListEmptyComponent={
          <EmptyState
            icon="account-search-outline"
            title="Nobody matches"
            line="Try another name or status."
          >
            <ActionButton
              kind="outlined"
              label="Show everyone"
              onPress={() => changeView(EVERYONE)}
            />
          </EmptyState>
        }
        ListFooterComponent={leaversRow}
      />
      {standingOf !== null && (
        <StandingSheet playerId={standingOf} onClose={() => setStandingOf(null)} />
      )}
    </HubPage>
  );
}
