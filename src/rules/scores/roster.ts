import type { Player, Review } from '../../types';
import { byId, dayOf, idsOf, memoizeByKey } from '../../utils';
import { nameOf } from '../squad/names';
import { byName, panelOf } from '../squad/squad';
import { isJudged, ownValue } from './scores';

export const REMOVED = '(removed)';

export interface Reviewed {
  id: string;
  name: string;
  /** A deleted player, whose scores are kept and cannot be changed. */
  isRemoved: boolean;
}

const wasOnPanel = ({ joinedOn = '', leftOn }: Player, day: string): boolean =>
  joinedOn <= day && (leftOn === undefined || leftOn > day);

/** The ids of the panel on the day that a review was started. Every score step asks. */
const panelAt = memoizeByKey((players: readonly Player[], createdAt: string) => {
  const day = dayOf(new Date(createdAt));
  return new Set(idsOf(players.filter((one) => wasOnPanel(one, day))));
});

/**
 * A draft holds the panel of the day that it was started, and anyone scored or added since. A final
 * review holds only those that it has scores for.
 */
export function idsInReview(review: Review, players: readonly Player[]): string[] {
  const rows = Object.keys(review.scores);
  if (review.status === 'final') return rows;
  const panel = panelAt(players, review.createdAt);
  const isHeld = (id: string): boolean => byId(players).has(id) || isJudged(review, id);
  return [...panel, ...rows.filter((id) => !panel.has(id) && isHeld(id))];
}

/** Those of today's panel who are not among `ids`, by name. */
export function panelOutside(ids: readonly string[], players: readonly Player[]): Player[] {
  const inside = new Set(ids);
  return panelOf(players)
    .filter(({ id }) => !inside.has(id))
    .sort(byName);
}

/** The players with these ids by name, namesakes told apart, and then the deleted ones. */
export function namedRoster(
  ids: readonly string[],
  players: readonly Player[],
  finalNames: Review['finalNames'],
): Reviewed[] {
  const squad = players.map((player) => {
    const nameEn = ownValue(finalNames, player.id) ?? player.nameEn;
    return nameEn === player.nameEn ? player : { ...player, nameEn };
  });
  const inside = new Set(ids);
  return [
    ...squad
      .filter(({ id }) => inside.has(id))
      .sort(byName)
      .map((player) => ({ id: player.id, name: nameOf(player, squad), isRemoved: false })),
    ...ids
      .filter((id) => !byId(players).has(id))
      .map((id) => ({ id, name: REMOVED, isRemoved: true })),
  ];
}

export const rosterOf = (review: Review, players: readonly Player[]): Reviewed[] =>
  namedRoster(idsInReview(review, players), players, review.finalNames);
