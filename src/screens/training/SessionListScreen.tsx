import type { ReactElement } from 'react';
import {
  ActionButton,
  AddButton,
  EmptyState,
  IconAction,
  Page,
  AppList,
  RecordCard,
} from '../../components/common';
import { useTeam, useToday } from '../../hooks';
import { isSplit } from '../../rules';
import { confirmDelete } from '../../services';
import { appStore } from '../../store';
import type { ScreenProps, TrainingSession } from '../../types';
import { dotted, earliestFirst, spellDay } from '../../utils';

async function askToDelete({ id, date }: TrainingSession): Promise<void> {
  if (await confirmDelete(`the session on ${spellDay(date)}`)) appStore.deleteSession(id);
}

export function SessionListScreen({ navigation }: ScreenProps<'SessionList'>): ReactElement {
  const sessions = useTeam((document) => document.sessions);
  const latestFirst = earliestFirst(sessions).reverse();
  const today = useToday();

  function startAnother(): void {
    appStore.openBlankSession();
    navigation.popTo('TeamHub');
  }

  function open({ id, date }: TrainingSession): void {
    if (date < today) return navigation.navigate('PastSession', { sessionId: id });
    appStore.openSession(id);
    navigation.popTo('TeamHub');
  }

  return (
    <Page title="Sessions" scrolls={false}>
      <AppList
        data={latestFirst}
        renderItem={({ item }) => (
          <RecordCard
            title={spellDay(item.date)}
            detail={dotted(
              `${item.present.length} present`,
              isSplit(item)
                ? item.sides.map(({ length }) => length).join('\u00A0v\u00A0')
                : 'Not split',
            )}
            onPress={() => open(item)}
          >
            <IconAction
              label={`Delete the session on ${spellDay(item.date)}`}
              icon="trash-can-outline"
              onPress={() => askToDelete(item)}
            />
          </RecordCard>
        )}
        ListEmptyComponent={
          <EmptyState
            icon="history"
            title="No sessions yet"
            line="Each session that you tick or split is kept here."
          >
            <ActionButton label="Tick who is here" onPress={() => navigation.popTo('TeamHub')} />
          </EmptyState>
        }
      />
      {sessions.length > 0 && <AddButton label="New session" onPress={startAnother} />}
    </Page>
  );
}
