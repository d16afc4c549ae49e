import { useMemo, useState, type ReactElement } from 'react';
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
import { isChanged, rosterOf, type Reviewed } from '../../rules';
import { appStore, openTeamOf } from '../../store';
import { palette, space, useLargeText } from '../../theme';
import type { Review, ScreenProps } from '../../types';
import { withId } from '../../utils';
import { OneAtATime } from './components/OneAtATime';
import { ScoreGrid } from './components/ScoreGrid';
import { ScoringTools } from './components/ScoringTools';
import { useReview } from './useScore';

const FORMS = [
  ['grid', 'Grid'],
  ['player', 'Player'],
  ['skill', 'Skill'],
] as const;

const reviewNow = (reviewId: string): Review | undefined =>
  withId(openTeamOf(appStore.store.getState())?.reviews ?? [], reviewId);

interface ChangedChipProps {
  reviewId: string;
  isOn: boolean;
  onToggle(): void;
}

function ChangedChip({ reviewId, isOn, onToggle }: ChangedChipProps): ReactElement {
  const count = useReview(
    reviewId,
    (review) => Object.keys(review.scores).filter((id) => isChanged(review, id)).length,
  );
  return (
    <Chip
      role="checkbox"
      label={`Changed ${count}`}
      icon="filter-variant"
      chosen={isOn}
      onPress={onToggle}
    />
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
  const [only, setOnly] = useState<Reviewed[] | null>(null);

  // Scoring never changes who is in a review. Only the squad does.
  const everyone = useMemo(() => {
    const review = reviewNow(reviewId);
    return review ? rosterOf(review, players) : [];
  }, [reviewId, players]);
  if (title === undefined || !skills) return null;

  const roster = only ?? everyone;
  const count = form === 'player' ? roster.length : skills.length;
  const at = Math.max(0, Math.min(step, count - 1));
  const scoring = { reviewId, roster, skills, isFinal };

  function toggleChanged(): void {
    const review = reviewNow(reviewId);
    setOnly(only || !review ? null : everyone.filter(({ id }) => isChanged(review, id)));
    if (form === 'player') setStep(0);
  }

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
      <ChangedChip reviewId={reviewId} isOn={only !== null} onToggle={toggleChanged} />
      {isFinal && <Tag tone="good" words="Final: scores cannot be changed" />}
    </WrapRow>
  );

  const nobody = only ? (
    <EmptyState
      icon="filter-variant"
      title="Nobody has been changed"
      line="Every score is still 3."
    >
      <ActionButton kind="outlined" label="Show everyone" onPress={toggleChanged} />
    </EmptyState>
  ) : (
    <EmptyState
      icon="account-group"
      title="Nobody to score"
      line="Players in the squad appear in every draft review."
    >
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
          <ScoreGrid key={String(only === null)} {...scoring} />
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
