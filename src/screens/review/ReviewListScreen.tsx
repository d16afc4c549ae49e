import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import {
  ActionButton,
  AddButton,
  EmptyState,
  IconAction,
  Notice,
  AppList,
  RecordCard,
} from '../../components/common';
import { HubPage } from '../../components/game';
import { useTeam } from '../../hooks';
import { newestFirst } from '../../rules';
import { confirmDelete } from '../../services';
import { appStore } from '../../store';
import type { Review } from '../../types';
import { spellDay } from '../../utils';

async function askToDelete({ id, title }: Review): Promise<void> {
  if (await confirmDelete(title, 'Its scores go with it.')) appStore.deleteReview(id);
}

export function ReviewListScreen(): ReactElement {
  const navigation = useNavigation();
  const stored = useTeam((document) => document.reviews);
  const reviews = useMemo(() => newestFirst(stored), [stored]);

  function add(): void {
    const reviewId = navigation.isFocused() && appStore.createReview();
    if (reviewId) navigation.navigate('ReviewScoring', { reviewId });
  }

  return (
    <HubPage title="Review" scrolls={false}>
      <AppList
        data={reviews}
        ListHeaderComponent={
          <Notice
            icon="lock-outline"
            headline="Scores stay on this phone unless you export or back up."
          />
        }
        renderItem={({ item }) => (
          <RecordCard
            title={item.title}
            detail={spellDay(item.createdAt)}
            tag={
              item.status === 'final'
                ? { words: 'Final', tone: 'good' }
                : { words: 'Draft', tone: 'caution' }
            }
            onPress={() => navigation.navigate('ReviewScoring', { reviewId: item.id })}
          >
            <IconAction
              label={`Delete ${item.title}`}
              icon="trash-can-outline"
              onPress={() => askToDelete(item)}
            />
          </RecordCard>
        )}
        ListEmptyComponent={
          <EmptyState
            icon="chart-box"
            title="No reviews yet"
            line="Everyone starts at 3, so you only change who stands out."
          >
            <ActionButton label="New review" icon="plus" onPress={add} />
          </EmptyState>
        }
      />
      {reviews.length > 0 && <AddButton label="New review" onPress={add} />}
    </HubPage>
  );
}
