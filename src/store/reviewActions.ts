import { format } from 'date-fns/format';
import { defaultSkills, markFinal, scoreOf, withScore, withSkills, type SkillEdit } from '../rules';
import type { Player, Review } from '../types';
import type { Editor } from './editor';

/** A final review refuses every change but deletion. */
export interface ReviewActions {
  createReview(): string | null;
  editReview(reviewId: string, title: string, skills: SkillEdit[]): boolean;
  setScore(reviewId: string, playerId: string, skill: string, score: number, label: string): void;
  markFinal(reviewId: string): void;
  deleteReview(reviewId: string): void;
}

function unusedTitle(reviews: readonly Review[], now: Date): string {
  const month = `${format(now, 'MMMM yyyy')} review`;
  for (let copy = 1; ; copy++) {
    const title = copy === 1 ? month : `${month} ${copy}`;
    if (!reviews.some((review) => review.title === title)) return title;
  }
}

export function reviewActions(editor: Editor): ReviewActions {
  const editDraft = (
    reviewId: string,
    change: (review: Review, players: Player[]) => Review,
    label?: string,
  ): boolean =>
    editor.editRecord(
      'reviews',
      reviewId,
      (review, { players }) => (review.status === 'draft' ? change(review, players) : review),
      { label },
    );

  return {
    createReview: () =>
      editor.addRecord('reviews', ({ team, reviews }) => ({
        title: unusedTitle(reviews, editor.now()),
        createdAt: editor.now().toISOString(),
        status: 'draft' as const,
        skills: defaultSkills(team.code),
        scores: {},
        reportText: null,
      })),

    editReview: (reviewId, title, skills) =>
      editDraft(reviewId, (review) => ({ ...withSkills(review, skills), title })),

    setScore: (reviewId, playerId, skill, score, label) =>
      void editDraft(
        reviewId,
        (review) =>
          scoreOf(review, playerId, skill) === score
            ? review
            : withScore(review, playerId, skill, score),
        label,
      ),

    markFinal: (reviewId) => void editDraft(reviewId, markFinal),

    deleteReview: (reviewId) => void editor.removeRecord('reviews', reviewId),
  };
}
