import { MOST_NAMED, type Lineup, type Player, type Slot, type Slots } from '../../types';
import { placesIn, sizeOf, startersOf, unlessEmpty } from '../pitch';
import { fitsPlace, keepsGoal, lineOfSlot, POSITION_FACTS } from '../positions';
import { byNumber, byRating, isAvailable } from '../squad';

/** Who a fill puts in each of the places that it decides. */
export type Picks = Map<Slot, Player>;

const playsThatLine = ({ positions }: Player, slot: Slot): boolean =>
  positions.some((position) => POSITION_FACTS[position].line === lineOfSlot(slot));

/** Nobody wants the sub keeper at midfield. */
export const playsOutfield = (player: Player): boolean =>
  !keepsGoal(player) || player.positions.some((position) => position !== 'GK');

/** From the best reason to pick a player for a place to the worst. */
export const REASONS: ((player: Player, slot: Slot, slots: Slots) => boolean)[] = [
  fitsPlace,
  playsThatLine,
  playsOutfield,
  (): boolean => true,
];

export const gapsIn = ({ slots }: Lineup): Slot[] => placesIn(slots).filter((slot) => !slots[slot]);

/** Who may be brought into the side, highest rated first. */
export function pickable(lineup: Lineup, players: readonly Player[]): Player[] {
  const passedOver = new Set([...startersOf(lineup), ...lineup.leftOut, ...(lineup.away ?? [])]);
  return players
    .filter((player) => isAvailable(player) && !passedOver.has(player.id))
    .sort(byRating);
}

/** The lineup with these places emptied. Their players are on no list until they are picked again. */
export const vacated = (lineup: Lineup, places: readonly Slot[]): Lineup => ({
  ...lineup,
  slots: { ...lineup.slots, ...Object.fromEntries(places.map((slot) => [slot, null])) },
  guessed: lineup.guessed.filter((slot) => !places.includes(slot)),
});

/** New subs are listed keeper first and then by number, so that their order gives no rating away. */
function benchFrom(lineup: Lineup, starting: Set<string>, spare: readonly Player[]): string[] {
  const subs = lineup.subs.filter((id) => !starting.has(id));
  const room = (lineup.panelSize ?? MOST_NAMED) - sizeOf(lineup) - subs.length;
  const joining = spare
    .filter(({ id }) => !starting.has(id) && !subs.includes(id))
    .slice(0, Math.max(0, room))
    .sort(
      (one, other) => Number(keepsGoal(other)) - Number(keepsGoal(one)) || byNumber(one, other),
    );
  return [...subs, ...joining.map(({ id }) => id)];
}

/** Puts the picks in their empty places, and the first of `spare` on the bench while it has room. */
export function withPicks(lineup: Lineup, picks: Picks, spare: readonly Player[]): Lineup {
  const slots = { ...lineup.slots };
  picks.forEach((player, slot) => (slots[slot] = player.id));
  const places = placesIn(slots);
  const starting = new Set(startersOf({ ...lineup, slots }));
  return {
    ...lineup,
    slots,
    guessed: places.filter((slot) => {
      const player = picks.get(slot);
      return player ? !fitsPlace(player, slot, lineup.slots) : lineup.guessed.includes(slot);
    }),
    autoPlaced: unlessEmpty(
      places.filter(
        (slot) => picks.has(slot) || (slots[slot] && lineup.autoPlaced?.includes(slot)),
      ),
    ),
    subs: benchFrom(lineup, starting, spare),
  };
}
