import type { Lineup, Slot } from '../../types';
import { toggled } from '../../utils';
import { fieldOf, isOutfieldIn, slotIn, unlessEmpty } from './lineup';

/** The starting team's ticks, of which there may be fewer than three. */
export const startingTicks = (lineup: Lineup): string[] => lineup.threeUpDraft ?? lineup.threeUp;

/** Who is ticked to stay up now. */
export const threeUpTicks = (lineup: Lineup): string[] =>
  lineup.play ? (lineup.play.up ?? []) : startingTicks(lineup);

/** `threeUp` holds three or none, so one or two ticks are kept apart from it. */
export const withThreeUpTicks = (lineup: Lineup, ticked: string[]): Lineup => ({
  ...lineup,
  threeUp: ticked.length === 3 ? ticked : [],
  threeUpDraft: ticked.length === 3 ? undefined : unlessEmpty(ticked),
});

const withTicks = (lineup: Lineup, ticked: string[], gaps: Slot[]): Lineup => ({
  ...(lineup.play
    ? { ...lineup, play: { ...lineup.play, up: unlessEmpty(ticked) } }
    : withThreeUpTicks(lineup, ticked)),
  threeUpGaps: unlessEmpty(gaps),
});

/**
 * The three-up of `before`, on the team of `after`. Whoever takes the place of one of the three
 * takes her arrow, at once or when the gap is filled.
 */
export function withThreeUpKept(before: Lineup, after: Lineup): Lineup {
  const [was, field] = [fieldOf(before), fieldOf(after)];
  const ticks = threeUpTicks(before);
  const ticked = ticks.filter((id) => isOutfieldIn(field, id));
  const vacated = ticks.flatMap((id) => (ticked.includes(id) ? [] : (slotIn(was, id) ?? [])));
  const open = new Set([...(before.threeUpGaps ?? []), ...vacated]);
  const gaps: Slot[] = [];
  for (const slot of open) {
    const heir = field[slot];
    if (heir === undefined || slot === 'GK') continue;
    if (heir === null) gaps.push(slot);
    else if (!ticked.includes(heir)) ticked.push(heir);
    // She has an arrow already, so the spare one goes to the place that she left.
    else open.add(slotIn(was, heir) ?? slot);
  }
  return withTicks(after, ticked, gaps);
}

/** The lineup after a tap on a player in the three-up list, or why the tap is refused. */
export function tickThreeUp(lineup: Lineup, id: string): { lineup: Lineup } | { refused: string } {
  if (!isOutfieldIn(fieldOf(lineup), id)) return { refused: 'Only outfield starters can stay up' };
  const ticked = toggled(threeUpTicks(lineup), id);
  return ticked.length > 3
    ? { refused: 'Only three can stay up. Untick one first.' }
    : { lineup: withTicks(lineup, ticked, []) };
}
