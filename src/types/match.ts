import * as v from 'valibot';
import {
  daySchema,
  idListSchema,
  idSchema,
  isKeyed,
  MAX_NAME,
  momentSchema,
  optionalText,
  requiredText,
  wholeNumber,
} from './fields';
import { SLOTS } from './position';
import { numberingSchema } from './team';

export const SMALLEST_SIDE = 7;
export const FULL_SIDE = SLOTS.length;
/** Starters and subs together. */
export const MOST_NAMED = 30;
export const HIGHEST_JERSEY = 99;

export const fixtureSchema = v.object({
  opponent: requiredText(MAX_NAME, 'Enter the opponent'),
  date: daySchema,
  competition: optionalText(MAX_NAME),
  venue: v.picklist(['home', 'away', 'neutral'], 'must be home, away or neutral'),
  /** The throw-in, as `HH:mm`. */
  time: v.optional(v.pipe(v.string('Choose a time'), v.isoTime('Choose a time'))),
  ground: v.optional(optionalText(MAX_NAME)),
  /** For the team message: "Meet at the club at 10". */
  note: v.optional(optionalText(120)),
});

const slotListSchema = v.array(v.picklist(SLOTS, 'is not a place on the pitch'));

/** Only the places in use have a key, so their count is the size of the side. Null is a gap. */
const slotsSchema = v.pipe(
  v.object(v.entriesFromList(SLOTS, v.exactOptional(v.nullable(idSchema)))),
  v.check(
    (slots) => 'GK' in slots && Object.keys(slots).length >= SMALLEST_SIDE,
    `must hold a goal and ${SMALLEST_SIDE} to ${FULL_SIDE} places`,
  ),
);

export const jerseySchema = wholeNumber(1, HIGHEST_JERSEY);

const jerseysSchema = v.custom<Record<string, number>>(
  (input) => isKeyed(input, (number) => v.is(jerseySchema, number)),
  `must be numbers from 1 to ${HIGHEST_JERSEY}`,
);

/** What has happened since the throw-in. The lineup's own `slots` stay the starting team. */
const playSchema = v.object({
  field: slotsSchema,
  /** Who came on, and for whom. Null is a gap filled. */
  substitutions: v.array(v.tuple([idSchema, v.nullable(idSchema)])),
  /** Who stays up now. The lineup's own three-up stays that of the starting team. */
  up: v.optional(v.pipe(idListSchema, v.maxLength(3, 'holds three at most'))),
});

/** An optional field is left out while it is unused, so that an upgraded team grows no larger. */
export const lineupSchema = v.object({
  slots: slotsSchema,
  guessed: slotListSchema,
  subs: idListSchema,
  threeUp: v.pipe(
    idListSchema,
    v.check((ids) => ids.length === 0 || ids.length === 3, 'must name three players or none'),
  ),
  /** Left out by hand, so auto-fill passes over them. */
  leftOut: v.optional(idListSchema, () => []),
  /** One or two three-up ticks. */
  threeUpDraft: v.optional(v.pipe(idListSchema, v.maxLength(2, 'holds two at most'))),
  /** Places that one of the three has left. Whoever fills one takes the arrow. */
  threeUpGaps: v.optional(slotListSchema),
  /** Places whose players the app chose, which Best fit may change. */
  autoPlaced: v.optional(slotListSchema),
  /** Subs whom the manager put on the bench, and whom Best fit leaves there. */
  benchedByHand: v.optional(idListSchema),
  /** Who can't make this match. */
  away: v.optional(idListSchema),
  captain: v.optional(idSchema),
  /** How many to name, starters included. */
  panelSize: v.optional(wholeNumber(SMALLEST_SIDE, MOST_NAMED)),
  /** By player id: the numbers that stay put, whether set by hand or fixed for everyone. */
  jerseys: v.optional(jerseysSchema),
  /** True once the sheet is out. Then, as after the throw-in, a newcomer takes a free number. */
  jerseysFixed: v.optional(v.boolean('must be true or false')),
  /** The numbering that this match kept when the team changed its own. */
  numbering: v.optional(numberingSchema),
  play: v.optional(playSchema),
});

export const matchSchema = v.object({
  id: idSchema,
  teamId: idSchema,
  ...fixtureSchema.entries,
  ...lineupSchema.entries,
  /** The team of an earlier match that was given a day to come, in case that was a slip. */
  beforeMove: v.optional(v.object({ date: daySchema, movedOn: daySchema, lineup: lineupSchema })),
  updatedAt: momentSchema,
});

export type Match = v.InferOutput<typeof matchSchema>;
export type Fixture = v.InferOutput<typeof fixtureSchema>;
export type Lineup = v.InferOutput<typeof lineupSchema>;
export type Slots = Lineup['slots'];
export type Play = v.InferOutput<typeof playSchema>;
