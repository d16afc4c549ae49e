import { useNavigation } from '@react-navigation/native';
import { memo, useMemo, type ReactElement } from 'react';
import {
  ActionButton,
  AddButton,
  EmptyState,
  IconAction,
  AppList,
  RecordCard,
  AppText,
} from '../../components/common';
import { HubPage } from '../../components/game';
import { useTeam, useToday } from '../../hooks';
import { startersOf } from '../../rules';
import { SLOTS, type Match } from '../../types';
import { earliestFirst } from '../../utils';
import { fixtureDetail, fixtureTitle } from './fixtureWords';

/** Coming matches, soonest first, then earlier ones, latest first, each under its heading. */
function listing(matches: Match[], today: string): (Match | string)[] {
  const byDay = earliestFirst(matches);
  const under = (heading: string, some: Match[]): (Match | string)[] =>
    some.length > 0 ? [heading, ...some] : [];
  return [
    ...under(
      'Coming up',
      byDay.filter(({ date }) => date >= today),
    ),
    ...under('Earlier', byDay.filter(({ date }) => date < today).reverse()),
  ];
}

const MatchCard = memo(function MatchCard({ match }: { match: Match }): ReactElement {
  const navigation = useNavigation();
  const named = startersOf(match).length;
  const isFull = named === SLOTS.length;
  return (
    <RecordCard
      title={fixtureTitle(match)}
      detail={fixtureDetail(match)}
      tag={{
        words: isFull ? 'Team named' : `${named} of 15 named`,
        tone: isFull ? 'good' : 'plain',
      }}
      onPress={() => navigation.navigate('Pitch', { matchId: match.id })}
    >
      <IconAction
        label={`Edit match against ${match.opponent}`}
        icon="pencil-outline"
        onPress={() => navigation.navigate('MatchSetup', { matchId: match.id })}
      />
    </RecordCard>
  );
});

export function MatchListScreen(): ReactElement {
  const navigation = useNavigation();
  const matches = useTeam((document) => document.matches);
  const today = useToday();
  const rows = useMemo(() => listing(matches, today), [matches, today]);
  const add = (): void => navigation.navigate('MatchSetup', {});

  return matches.length === 0 ? (
    <HubPage title="Match Day">
      <EmptyState
        icon="tshirt-crew"
        title="No matches yet"
        line="Add the opponent and date, then pick your fifteen."
      >
        <ActionButton label="New match" icon="plus" onPress={add} />
      </EmptyState>
    </HubPage>
  ) : (
    <HubPage title="Match Day" scrolls={false}>
      <AppList
        data={rows}
        keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <AppText kind="label" role="heading">
              {item}
            </AppText>
          ) : (
            <MatchCard match={item} />
          )
        }
      />
      <AddButton label="New match" onPress={add} />
    </HubPage>
  );
}
