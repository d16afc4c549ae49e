import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import {
  ActionButton,
  AppText,
  EmptyState,
  Page,
  Surface,
  useAnnounce,
} from '../../../components/common';
import type { ImportPlan } from '../../../formats';
import { useShowsRatings } from '../../../hooks';
import type { ScreenProps } from '../../../types';
import { spoken } from '../../../utils';

export interface ImportOutcome extends ImportPlan {
  addedIds: string[];
}

export function ImportSummary({ added, addedIds, updated, skipped }: ImportOutcome): ReactElement {
  const navigation = useNavigation<ScreenProps<'Import'>['navigation']>();
  const showsRatings = useShowsRatings();
  const title = spoken(
    `${added.length} added`,
    updated.size > 0 && `${updated.size} updated`,
    `${skipped.length} skipped`,
  );
  useAnnounce(title);
  const withStars = showsRatings && added.every(({ rating }) => rating === undefined);
  const unplaced = addedIds.filter((_, at) => added[at]!.positions.length === 0);

  return (
    <Page
      title="Import"
      pinned={
        <>
          {unplaced.length > added.length / 2 && (
            <ActionButton
              kind="outlined"
              label="Set their positions"
              onPress={() => navigation.replace('QuickSetup', { playerIds: unplaced })}
            />
          )}
          <ActionButton label="See the squad" onPress={() => navigation.popTo('TeamHub')} />
        </>
      }
    >
      <EmptyState
        icon="check-circle"
        title={title}
        line={
          added.length === 0
            ? 'The squad is up to date.'
            : `New players are available${withStars ? ', with three stars' : ''}.`
        }
      >
        {skipped.length > 0 && (
          <Surface heading="Skipped">
            <AppText kind="detail">
              {skipped.map(({ row, reason }) => `Row ${row}: ${reason}`).join('\n')}
            </AppText>
          </Surface>
        )}
      </EmptyState>
    </Page>
  );
}
