import type { Lineup, Match } from '../types';

/** A match with a new lineup, or the same match if the rule changed nothing. */
export const withLineup = (match: Match, lineup: Lineup, now: Date): Match =>
  (['slots', 'guessed', 'subs', 'threeUp', 'leftOut'] as const).every(
    (part) =>
      match[part] === lineup[part] || JSON.stringify(match[part]) === JSON.stringify(lineup[part]),
  )
    ? match
    : {
        ...match,
        slots: lineup.slots,
        guessed: lineup.guessed,
        subs: lineup.subs,
        threeUp: lineup.threeUp,
        leftOut: lineup.leftOut,
        updatedAt: now.toISOString(),
      };
