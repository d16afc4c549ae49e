import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  ActionButton,
  AfterOpening,
  WrapRow,
  layout,
  Notice,
  Page,
  Surface,
  AppText,
} from '../../components/common';
import { spellExtreme, WORKBOOK_TYPE, writeReviewWorkbook } from '../../formats';
import { usePlayers, useRecord, useAsyncTask, useTeam } from '../../hooks';
import { averageWriter, reportOf, summariseSkills } from '../../rules';
import { dialogs, files } from '../../services';
import { appStore } from '../../store';
import type { ScreenProps } from '../../types';
import { fileName } from '../../utils';

const FINAL_QUESTION = {
  title: 'Mark this review final?',
  message: 'Its scores, players and text can never be changed again.',
  yes: 'Mark final',
};

export function ReviewReportScreen({ route }: ScreenProps<'ReviewReport'>): ReactElement | null {
  const review = useRecord('reviews', route.params.reviewId);
  const teamName = useTeam(({ team }) => team.name);
  const players = usePlayers();
  const task = useAsyncTask();
  if (!review) return null;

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
    if (await dialogs.confirm(FINAL_QUESTION)) appStore.markFinal(review.id);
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
        <Notice tone="good" icon="lock-outline" headline="This review is final." />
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
        <AfterOpening>
          {summaries.map(({ skill, average, top, bottom }) => (
            <View key={skill} accessible style={layout.tight}>
              <WrapRow style={styles.average}>
                <AppText kind="label">{skill}</AppText>
                <AppText kind="label">{write(average)}</AppText>
              </WrapRow>
              {top && <AppText kind="detail">{`Top: ${spellExtreme(top)}`}</AppText>}
              {bottom && <AppText kind="detail">{`Bottom: ${spellExtreme(bottom)}`}</AppText>}
            </View>
          ))}
        </AfterOpening>
      </Surface>
    </Page>
  );
}

const styles = StyleSheet.create({ average: { justifyContent: 'space-between' } });
