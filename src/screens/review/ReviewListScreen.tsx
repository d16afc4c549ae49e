import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import {
  ActionButton,
  AddButton,
  EmptyState,
  IconAction,
  Notice,
  AppList,
  BottomSheet,
  MenuRow,
  RecordCard,
} from '../../components/common';
import { HubPage } from '../../components/game';
import { usePlayers, useTeam } from '../../hooks';
import { hasScores, idsInReview, newestFirst } from '../../rules';
import { confirmDelete } from '../../services';
import { appStore } from '../../store';
import type { Player, Review } from '../../types';
import { dotted, spellDay } from '../../utils';

async function askToDelete({ id, title }: Review): Promise<void> {
  if (await confirmDelete(title, 'Its scores go with it.')) appStore.deleteReview(id);
}

function detailOf(review: Review, players: Player[]): string {
  const ids = review.status === 'draft' && idsInReview(review, players);
  const scored =
    ids && `${ids.filter((id) => hasScores(review, id)).length} of ${ids.length} scored`;
  return dotted(spellDay(review.createdAt), scored);
}

export function ReviewListScreen(): ReactElement {
  const navigation = useNavigation();
  const reviews = useTeam((document) => newestFirst(document.reviews));
  const players = usePlayers();
  const [isOffering, setOffering] = useState(false);
  const drafts = reviews.filter(({ status }) => status === 'draft');

  function open(reviewId: string): void {
    setOffering(false);
    navigation.navigate('ReviewScoring', { reviewId });
  }

  function start(): void {
    const reviewId = navigation.isFocused() && appStore.createReview();
    if (reviewId) open(reviewId);
    else setOffering(false);
  }

  const add = (): void => (drafts.length > 0 ? setOffering(navigation.isFocused()) : start());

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
            detail={detailOf(item, players)}
            tag={
              item.status === 'final'
                ? { words: 'Final', tone: 'good' }
                : { words: 'Draft', tone: 'caution' }
            }
            onPress={() => open(item.id)}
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
      {isOffering && (
        <BottomSheet
          title="Finish a draft first?"
          onClose={() => setOffering(false)}
          pinned={
            <ActionButton kind="outlined" label="Start a new review" icon="plus" onPress={start} />
          }
        >
          {drafts.map((draft) => (
            <MenuRow
              key={draft.id}
              icon="pencil-outline"
              title={`Finish ${draft.title}`}
              detail={detailOf(draft, players)}
              onPress={() => open(draft.id)}
            />
          ))}
        </BottomSheet>
      )}
    </HubPage>
  );
}
