import type { Lineup, Match, Player } from '../../types';
import { byId } from '../../utils';
import { inOrderOfPlay } from '../matchOrder';
import { hasLeft } from '../squad';
import { emptyLineup, emptySlotsFor, startersOf } from './lineup';
import { withdrawPlayer, withdrawUnavailable } from './moves';
import { withPanelSize, withSize } from './resize';
import { placesIn, sizeOf } from './shapes';

/** An empty pitch with what is remembered from match to match: size, shape, captain and panel size. */
export function carrySettings(earlier: Lineup, players: readonly Player[]): Lineup {
  const captain = byId(players).get(earlier.captain ?? '');
  return {
    ...emptyLineup(),
    slots: emptySlotsFor(placesIn(earlier.slots)),
    captain: captain && !hasLeft(captain) ? captain.id : undefined,
    panelSize: earlier.panelSize,
  };
}

/** An earlier starting team for a new match, with gaps where players are no longer available. */
export function carryOver(earlier: Lineup, players: readonly Player[]): Lineup {
  const { slots, guessed, autoPlaced, subs, threeUp, threeUpDraft } = earlier;
  const team = { slots, guessed, autoPlaced, subs, threeUp, threeUpDraft };
  return withdrawUnavailable({ ...carrySettings(earlier, players), ...team }, players);
}

/** What a match keeps whatever team is named for it. */
const ownFacts = ({ away, jerseys, jerseysFixed, numbering }: Lineup): Partial<Lineup> => ({
  away,
  jerseys,
  jerseysFixed,
  numbering,
});

export const clearPitch = (lineup: Lineup, players: readonly Player[]): Lineup =>
  lineup.play ? lineup : { ...carrySettings(lineup, players), ...ownFacts(lineup) };

/** An earlier starting team for a match that exists, at its size and without those who are away. */
export function withTeamOf(lineup: Lineup, earlier: Lineup, players: readonly Player[]): Lineup {
  if (lineup.play) return lineup;
  const carried = carryOver(earlier, players);
  const present = (lineup.away ?? []).reduce(withdrawPlayer, carried);
  const sized = withSize({ ...present, panelSize: undefined }, sizeOf(lineup), players);
  return {
    ...withPanelSize(sized, lineup.panelSize ?? carried.panelSize, players),
    ...ownFacts(lineup),
    captain: lineup.captain ?? carried.captain,
  };
}

/** The latest match with a team named: up to a day, or else before a match. */
export function lastTeamNamed(matches: readonly Match[], upTo: string | Match): Match | undefined {
  const played = inOrderOfPlay(matches);
  const end =
    typeof upTo === 'string'
      ? played.findLastIndex(({ date }) => date <= upTo) + 1
      : played.findLastIndex(({ id }) => id === upTo.id);
  return played.findLast((match, at) => at < end && startersOf(match).length > 0);
}
