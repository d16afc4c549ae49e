import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { ListRenderItemInfo } from 'react-native';
import { ActionButton, AddButton, AppList, AppText, EmptyState } from '../../components/common';
import { HubPage } from '../../components/game';
import { useTeam, useToday } from '../../hooks';
import { inOrderOfPlay } from '../../rules';
import type { Match } from '../../types';
import { groupedBy } from '../../utils';
import { MatchCard } from './components/MatchCard';

/** A match, or the heading over some. */
type Row = Match | string;

/** Coming days, soonest first, then earlier ones, latest first. A day's games are in order of play. */
function listing(matches: readonly Match[], today: string): Row[] {
  const days = [...groupedBy(inOrderOfPlay(matches), ({ date }) => date)];
  const sections = {
    Today: days.filter(([day]) => day === today),
    'Coming up': days.filter(([day]) => day > today),
    Earlier: days.filter(([day]) => day < today).reverse(),
  };
  return Object.entries(sections).flatMap(([heading, some]) =>
    some.length > 0 ? [heading, ...some.flatMap(([, games]) => games)] : [],
  );
}

const keyOf = (row: Row): string => (typeof row === 'string' ? row : row.id);

const renderRow = ({ item }: ListRenderItemInfo<Row>): ReactElement =>
  typeof item === 'string' ? (
    <AppText kind="label" role="heading">
      {item}
    </AppText>
  ) : (
    <MatchCard match={item} />
  );

export function MatchListScreen(): ReactElement {
  const navigation = useNavigation();
  const matches = useTeam((document) => document.matches);
  const today = useToday();
  const rows = listing(matches, today);
  const add = (): void => navigation.navigate('MatchSetup', {});

  return rows.length === 0 ? (
    <HubPage title="Match Day">
      <EmptyState
        icon="tshirt-crew"
        title="No matches yet"
        line="Add the opponent and date, then pick your team."
      >
        <ActionButton label="New match" icon="plus" onPress={add} />
      </EmptyState>
    </HubPage>
  ) : (
    <HubPage title="Match Day" scrolls={false}>
      <AppList data={rows} keyExtractor={keyOf} renderItem={renderRow} />
      <AddButton label="New match" onPress={add} />
    </HubPage>
  );
}
