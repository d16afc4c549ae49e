import { format } from 'date-fns/format';
import {
  defaultSkills,
  idsInReview,
  markFinal,
  newestFirst,
  panelOutside,
  scoreOf,
  withComparison,
  withConfirmationToggled,
  withRows,
  withScore,
  withSkills,
  type SkillEdit,
} from '../rules';
import type { Review, TeamDocument } from '../types';
import { byId, counted, without } from '../utils';
import type { Editor } from './editor';

/** A final review refuses every change but deletion. */
export interface ReviewActions {
  /** It starts with the skills of the review before it. */
  createReview(): string | null;
  editReview(reviewId: string, title: string, skills: SkillEdit[]): boolean;
  setScore(reviewId: string, playerId: string, skill: string, score: number, label: string): void;
  /** Says that a player's 3s are meant, or takes that back. */
  toggleConfirmed(reviewId: string, playerId: string, label: string): void;
  /** Puts players who joined after a draft was started into it. */
  addToReview(reviewId: string, playerIds: string[]): void;
  markFinal(reviewId: string): boolean;
  deleteReview(reviewId: string): void;
}

function unusedTitle(reviews: readonly Review[], now: Date): string {
  const month = `${format(now, 'MMMM yyyy')} review`;
  for (let copy = 1; ; copy++) {
    const title = copy === 1 ? month : `${month} ${copy}`;
    if (!reviews.some((review) => review.title === title)) return title;
  }
}

/** A deleted player's scores are kept as they were. */
const canBeScored = (review: Review, playerId: string, { players }: TeamDocument): boolean =>
  byId(players).has(playerId) && idsInReview(review, players).includes(playerId);

export function reviewActions(editor: Editor): ReviewActions {
  const editDraft = (
    reviewId: string,
    change: (review: Review, document: TeamDocument) => Review,
    label?: string,
  ): boolean =>
    editor.editRecord(
      'reviews',
      reviewId,
      (review, document) => (review.status === 'draft' ? change(review, document) : review),
      { label },
    );

  return {
    createReview: () =>
      editor.addRecord('reviews', ({ team, reviews }) => {
        const [last] = newestFirst(reviews);
        return {
          title: unusedTitle(reviews, editor.now()),
          createdAt: editor.now().toISOString(),
          status: 'draft' as const,
          skills: last?.skills ?? defaultSkills(team.code),
          ...(last?.skillKeys && { skillKeys: last.skillKeys }),
          scores: {},
          reportText: null,
        };
      }),

    editReview: (reviewId, title, skills) =>
      editDraft(
        reviewId,
        (review, { reviews }) => ({
          ...withSkills(review, skills, without(newestFirst(reviews), review)),
          title,
        }),
        'Title and skills edited',
      ),

    setScore: (reviewId, playerId, skill, score, label) =>
      void editDraft(
        reviewId,
        (review, document) =>
          scoreOf(review, playerId, skill) !== score && canBeScored(review, playerId, document)
            ? withScore(review, playerId, skill, score)
            : review,
        label,
      ),

    toggleConfirmed: (reviewId, playerId, label) =>
      void editDraft(
        reviewId,
        (review, document) =>
          canBeScored(review, playerId, document)
            ? withConfirmationToggled(review, playerId)
            : review,
        label,
      ),

    addToReview: (reviewId, playerIds) =>
      void editDraft(
        reviewId,
        (review, { players }) => {
          const added = panelOutside(idsInReview(review, players), players)
            .map(({ id }) => id)
            .filter((id) => playerIds.includes(id));
          return added.length > 0 ? withRows(review, added) : review;
        },
        `${counted(playerIds.length, 'player')} added to the review`,
      ),

    markFinal: (reviewId) =>
      editDraft(reviewId, (review, { players, reviews }) =>
        markFinal(withComparison(review, reviews), players),
      ),

    deleteReview: (reviewId) => void editor.removeRecord('reviews', reviewId),
  };
}
