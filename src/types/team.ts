import * as v from 'valibot';
import {
  daySchema,
  idSchema,
  MAX_NAME,
  momentSchema,
  optionalText,
  requiredText,
  wholeNumber,
} from './fields';

export const MAX_TEAMS = 2;
export const MAX_OFFICERS = 4;
export const CODES = ['football', 'hurling', 'camogie'] as const;
const NAME_LANGUAGES = ['en', 'ga', 'both'] as const;
export const PNG_URI_PREFIX = 'data:image/png;base64,';

const colourSchema = v.pipe(
  v.string('is not a colour'),
  v.regex(/^#([\da-f]{3}){1,2}$/i, 'Use a hex colour, such as #0B5D3B'),
);

/** A PNG as a data URI. Bare base64 is taken as the same thing. */
export const crestSchema = v.pipe(
  v.string('is not a PNG image'),
  v.maxLength(1_000_000, 'is too large a picture'),
  v.transform((text) => text.replace(PNG_URI_PREFIX, '')),
  v.check(
    (text) => text.startsWith('iVBORw0KGg') && !/[^A-Za-z\d+/=]/.test(text),
    'is not a PNG image',
  ),
  v.transform((text) => PNG_URI_PREFIX + text),
);

export const numberingSchema = v.picklist(['position', 'squad'], 'must be position or squad');

export const officerSchema = v.object({ role: optionalText(30), name: optionalText(MAX_NAME) });

export const teamSchema = v.object({
  id: idSchema,
  name: requiredText(40, 'Enter a team name'),
  code: v.picklist(CODES, 'must be football, hurling or camogie'),
  clubName: optionalText(MAX_NAME),
  crestUri: v.nullable(crestSchema),
  primaryColour: colourSchema,
  secondaryColour: colourSchema,
  officers: v.pipe(v.array(officerSchema), v.maxLength(MAX_OFFICERS, 'holds four at most')),
  defaultNameLang: v.picklist(NAME_LANGUAGES, 'must be en, ga or both'),
  numbering: v.optional(numberingSchema, 'position'),
  /** The way that the team last filled a pitch. Auto-fill unless set. */
  fillMode: v.optional(v.picklist(['auto', 'fair'], 'must be auto or fair')),
  /** How many sides it last trained in. Two unless set. */
  sideCount: v.optional(wholeNumber(2, 4)),
  hidesRatings: v.optional(v.boolean('must be true or false')),
  /** The first day of each season after the first, earliest first. */
  seasonStarts: v.optional(v.array(daySchema, 'must be a list')),
  createdAt: momentSchema,
});

export const teamDetailsSchema = v.omit(teamSchema, ['id', 'createdAt']);

export type Team = v.InferOutput<typeof teamSchema>;
export type TeamDetails = v.InferOutput<typeof teamDetailsSchema>;
export type Officer = v.InferOutput<typeof officerSchema>;
export type Code = Team['code'];
export type NameLanguage = Team['defaultNameLang'];
export type Numbering = Team['numbering'];
export type ClubColours = Pick<Team, 'primaryColour' | 'secondaryColour'>;
