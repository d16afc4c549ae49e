import type { Player, Review } from '../../types';
import { withIds } from '../../utils';
import { reportParagraphs } from './report';
import { idsInReview, rosterOf } from './roster';
import { hasScores, ownValue, scoreOf } from './scores';

export const PARAGRAPH_BREAK = '\n\n';

/**
 * The report with its names as they show now. The figures of a final review stay as they were
 * written. Null if its text is not laid out as this app writes it.
 */
function withNamesAfresh(review: Review, players: readonly Player[]): string | null {
  const { ofSquad, ofPlayers } = reportParagraphs(review, players);
  const written = review.reportText?.split(PARAGRAPH_BREAK) ?? [];
  return written[0] === ofSquad[0] && written.length === ofSquad.length + ofPlayers.length
    ? [...written.slice(0, ofSquad.length), ...ofPlayers].join(PARAGRAPH_BREAK)
    : null;
}

function writeReport(review: Review, players: readonly Player[]): string {
  const { ofSquad, ofPlayers } = reportParagraphs(review, players);
  return [...ofSquad, ...ofPlayers].join(PARAGRAPH_BREAK);
}

/** A draft's report follows its scores. A final one is as written, but for telling namesakes apart. */
export function reportOf(review: Review, players: readonly Player[]): string {
  if (review.status === 'draft' || review.reportText === null) return writeReport(review, players);
  const hasNamesakes = rosterOf(review, players).some(
    ({ id, name, isRemoved }) => !isRemoved && name !== ownValue(review.finalNames, id),
  );
  return (hasNamesakes && withNamesAfresh(review, players)) || review.reportText;
}

/** Writes down every score, name and word, so that the review no longer follows the squad. */
export function markFinal(review: Review, players: readonly Player[]): Review {
  const ids = idsInReview(review, players);
  const row = (id: string): Record<string, number> =>
    Object.fromEntries(review.skills.map((skill) => [skill, scoreOf(review, id, skill)]));
  return {
    ...review,
    status: 'final',
    scores: Object.fromEntries(ids.map((id) => [id, row(id)])),
    reportText: writeReport(review, players),
    finalNames: Object.fromEntries(withIds(players, ids).map(({ id, nameEn }) => [id, nameEn])),
  };
}

/** Keeps a deleted player's scores and wipes their name. `remaining` is the squad without them. */
export function withoutName(
  review: Review,
  playerId: string,
  remaining: readonly Player[],
): Review {
  if (review.status === 'draft')
    return review.reportText === null ? review : { ...review, reportText: null };
  if (!hasScores(review, playerId)) return review;
  const names = Object.entries(review.finalNames ?? {}).filter(([id]) => id !== playerId);
  return {
    ...review,
    finalNames: Object.fromEntries(names),
    reportText: withNamesAfresh(review, remaining) ?? writeReport(review, remaining),
  };
}
