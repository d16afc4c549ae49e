import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  ActionButton,
  WrapRow,
  layout,
  Notice,
  Page,
  Surface,
  AppText,
} from '../../components/common';
import { WORKBOOK_TYPE, writeReviewWorkbook } from '../../formats';
import { usePlayers, useRecord, useAsyncTask, useTeam } from '../../hooks';
import {
  averageWriter,
  hasScores,
  idsInReview,
  reportOf,
  starOffersFrom,
  summariseSkills,
  withComparison,
} from '../../rules';
import { dialogs, files } from '../../services';
import { appStore } from '../../store';
import type { Player, Review, ScreenProps } from '../../types';
import { counted, fileName } from '../../utils';
import { StarsSheet } from './components/StarsSheet';

function confirmFinal(review: Review, players: Player[]): Promise<boolean> {
  const { length } = idsInReview(review, players).filter((id) => !hasScores(review, id));
  const unscored = `${counted(length, 'player has', 'players have')} not been scored, and their 3s will count. `;
  return dialogs.confirm({
    title: 'Mark this review final?',
    message: `${length > 0 ? unscored : ''}Its scores, players and text can never be changed again.`,
    yes: 'Mark final',
  });
}

export function ReviewReportScreen({ route }: ScreenProps<'ReviewReport'>): ReactElement | null {
  const stored = useRecord('reviews', route.params.reviewId);
  const reviews = useTeam((document) => document.reviews);
  const teamName = useTeam(({ team }) => team.name);
  const players = usePlayers();
  const task = useAsyncTask();
  const [offersStars, setOffersStars] = useState(false);
  if (!stored) return null;

  const review = withComparison(stored, reviews);
  const offers = review.status === 'final' ? starOffersFrom(review.id, reviews, players) : [];
  const summaries = summariseSkills(review, players);
  const write = averageWriter(summaries.map(({ average }) => average));

  const exportExcel = (): void =>
    task.run("Couldn't export the review", () =>
      files.share({
        name: fileName([teamName, review.title], 'xlsx'),
        type: WORKBOOK_TYPE,
        content: writeReviewWorkbook(review, players),
      }),
    );

  const markFinal = async (): Promise<void> => {
    if (await confirmFinal(review, players)) setOffersStars(appStore.markFinal(review.id));
  };

  return (
    <Page
      title="Report"
      pinned={
        <>
          {task.fault && <Notice tone="bad" {...task.fault} />}
          <AppText kind="detail" centred>
            The Excel file holds each player&apos;s scores.
          </AppText>
          <ActionButton
            label="Export Excel"
            icon="microsoft-excel"
            busy={task.running !== null}
            onPress={exportExcel}
          />
        </>
      }
    >
      {review.status === 'final' && (
        <Notice tone="good" icon="lock-outline" headline="This review is final.">
          {offers.length > 0 && (
            <ActionButton
              compact
              kind="outlined"
              label="Update stars"
              icon="star-outline"
              onPress={() => setOffersStars(true)}
            />
          )}
        </Notice>
      )}
      <Surface heading={review.title}>
        <AppText>{reportOf(review, players)}</AppText>
        {review.status === 'draft' && (
          <ActionButton
            compact
            kind="outlined"
            label="Mark final"
            icon="lock-outline"
            onPress={markFinal}
          />
        )}
      </Surface>
      <Surface heading="Squad averages">
        {summaries.map(({ skill, average, top, bottom }) => (
          <View key={skill} accessible style={layout.tight}>
            <WrapRow style={styles.average}>
              <AppText kind="label">{skill}</AppText>
              <AppText kind="label">{write(average)}</AppText>
            </WrapRow>
            {top !== '' && <AppText kind="detail">{`Top: ${top}`}</AppText>}
            {bottom !== '' && <AppText kind="detail">{`Bottom: ${bottom}`}</AppText>}
          </View>
        ))}
      </Surface>
      {offersStars && offers.length > 0 && (
        <StarsSheet offers={offers} onClose={() => setOffersStars(false)} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ average: { justifyContent: 'space-between' } });
