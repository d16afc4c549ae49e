import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  ActionButton,
  Chip,
  ChoiceChips,
  WrapRow,
  EmptyState,
  Page,
  Tag,
} from '../../components/common';
import { usePlayers, useUndoScope } from '../../hooks';
import { isJudged, panelOutside } from '../../rules';
import { appStore, openTeamOf } from '../../store';
import { palette, space, useLargeText } from '../../theme';
import type { Review, ScreenProps } from '../../types';
import { withId } from '../../utils';
import { LaterJoiners } from './components/LaterJoiners';
import { OneAtATime } from './components/OneAtATime';
import { ScoreGrid } from './components/ScoreGrid';
import { ScoringTools } from './components/ScoringTools';
import { useReview, useRoster } from './useScore';

const FORMS = [
  ['grid', 'Grid'],
  ['player', 'Player'],
  ['skill', 'Skill'],
] as const;

const reviewNow = (reviewId: string): Review | undefined =>
  withId(openTeamOf(appStore.store.getState())?.reviews ?? [], reviewId);

const scoredIn = (review: Review): string[] =>
  Object.keys(review.scores).filter((id) => isJudged(review, id));

interface ScoredChipProps {
  reviewId: string;
  /** How many are in the draft. In a final review everyone counts as scored, so null. */
  outOf: number | null;
  isOn: boolean;
  onToggle(): void;
}

function ScoredChip({ reviewId, outOf, isOn, onToggle }: ScoredChipProps): ReactElement {
  const count = useReview(reviewId, (review) => scoredIn(review).length);
  const label = outOf === null ? `Changed ${count}` : `Scored ${count} of ${outOf}`;
  return (
    <Chip role="checkbox" label={label} icon="filter-variant" chosen={isOn} onPress={onToggle} />
  );
}

/** It reads no score itself, so a step redraws only the cell that was tapped. */
export function ReviewScoringScreen({
  navigation,
  route,
}: ScreenProps<'ReviewScoring'>): ReactElement | null {
  const { reviewId } = route.params;
  useUndoScope(`review ${reviewId}`);
  const isLarge = useLargeText();
  const players = usePlayers();
  const title = useReview(reviewId, (review) => review.title);
  const skills = useReview(reviewId, (review) => review.skills);
  const isFinal = useReview(reviewId, (review) => review.status) === 'final';
  const [form, setForm] = useState<(typeof FORMS)[number][0]>(isLarge ? 'player' : 'grid');
  const [step, setStep] = useState(0);
  /** Fixed when the filter goes on, so that a row does not vanish as it passes through 3. */
  const [only, setOnly] = useState<string[] | null>(null);
  const everyone = useRoster(reviewId);
  if (title === undefined || !skills) return null;

  const roster = only ? everyone.filter(({ id }) => only.includes(id)) : everyone;
  const count = form === 'player' ? roster.length : skills.length;
  const at = Math.max(0, Math.min(step, count - 1));
  const scoring = { reviewId, roster, skills, isFinal };

  function toggleScored(): void {
    const review = reviewNow(reviewId);
    setOnly(only || !review ? null : scoredIn(review));
    if (form === 'player') setStep(0);
  }

  const joiners = isFinal
    ? []
    : panelOutside(
        everyone.map(({ id }) => id),
        players,
      );
  const laterJoiners = joiners.length > 0 && <LaterJoiners reviewId={reviewId} joiners={joiners} />;

  const switches = (
    <WrapRow style={styles.switches}>
      <ChoiceChips
        bare
        label="Score by"
        choices={FORMS}
        value={form}
        onChoose={(chosen) => {
          setForm(chosen);
          setStep(0);
        }}
      />
      <ScoredChip
        reviewId={reviewId}
        outOf={isFinal ? null : everyone.length}
        isOn={only !== null}
        onToggle={toggleScored}
      />
      {laterJoiners}
      {isFinal && <Tag tone="good" words="Final: scores cannot be changed" />}
    </WrapRow>
  );

  const nobody = only ? (
    <EmptyState icon="filter-variant" title="Nobody has been scored" line="Every score is still 3.">
      <ActionButton kind="outlined" label="Show everyone" onPress={toggleScored} />
    </EmptyState>
  ) : (
    <EmptyState
      icon="account-group"
      title="Nobody to score"
      line="A review holds the squad of the day that it was started."
    >
      {laterJoiners}
      <ActionButton
        label="Add player"
        icon="plus"
        onPress={() => navigation.navigate('PlayerEdit', {})}
      />
    </EmptyState>
  );

  return (
    <Page
      title={isLarge ? 'Scores' : title}
      scrolls={roster.length === 0}
      actions={
        isFinal
          ? []
          : [
              {
                label: 'Edit title and skills',
                icon: 'pencil-outline',
                onPress: () => navigation.navigate('ReviewSetup', { reviewId }),
              },
            ]
      }
      pinned={
        roster.length > 0 && (
          <ScoringTools
            reviewId={reviewId}
            steps={form === 'grid' ? null : { at, count, onGoTo: setStep }}
          />
        )
      }
    >
      {roster.length === 0 ? (
        nobody
      ) : form === 'grid' ? (
        <>
          {switches}
          <ScoreGrid key={[roster.length, ...skills].join('\n')} {...scoring} />
        </>
      ) : (
        <OneAtATime {...scoring} by={form} at={at} onGoTo={setStep} switches={switches} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  switches: {
    justifyContent: 'space-between',
    rowGap: 0,
    columnGap: 0,
    paddingHorizontal: space.s,
    paddingVertical: space.hair,
    backgroundColor: palette.page,
  },
});
