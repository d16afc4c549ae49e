import type { Position } from '../../types';
import { fold } from '../../utils';
import { opensWithFirstName } from './nameWords';
import { readPositions } from './positionWords';
import { unicodeAll } from './unicode';

/** A heading within a list, and what it says of the lines under it. */
export type Label =
  | { kind: 'players'; positions: Position[] }
  /** Mentors and the like, who are listed until the next heading or gap. */
  | { kind: 'others' }
  /** One line, such as the opponent or the manager on a team sheet. */
  | { kind: 'fact' };

const whole = (words: string): RegExp => new RegExp(`^(${words.replace(/\s*\n\s*/g, '')})$`);

const PLAYERS = whole(`(the |our |full |extended |match ?day )?(sub(stitute)?s?|bench|reserves?|
  replacements|starters|starting( (team|line ?up|xv|\\d+))?|line ?(up|out)|panel|squad|players?( names?)?|
  (full )?names?|outfield( players)?|others?|extras?|girls|boys|available|unavailable|not available|
  injured|absent|missing|away|in|out|yes|no|maybe|(not )?(going|attending|playing)|ionadaithe|fir ionaid|
  imreoiri|painea?l|ainm(neacha)?|(team|group|pod|foireann) ([a-f]|\\d|one|two|three|red|blue|green|yellow|white)|
  [a-d] team|(no )?bibs|reds|blues|greens|(joint |vice )?captains?|captaen)`);

const MENTOR = 'officer|official|mentor|manager|coach|selector|trainer|parent|umpire';

const OTHERS = whole(
  `(team |club )?((${MENTOR})e?s|management|backroom( team)?|bainistiocht|roghnoiri|oifigigh)`,
);

const FACTS =
  whole(`team|club|foireann|opponents?|opposition|freasura|competition|comortas|date|data|venue|
  ground|ionad|time|am|throw in|meet(ing)?( time)?|bus|where|when|notes?|.* signature|siniu an .*|signed|
  (team |club |head |assistant )?(${MENTOR}|physio|first aid|referee|ref|secretary|chair(person|man)?|
  bainisteoir|roghnoir|runai|cathaoirleach|reiteoir)`);

/** "*Subs:*", "BACKS (6)" and "Ionadaithe (Substitutes)" are all headings. */
export function labelOf(line: string): Label | null {
  if (line.length > 60) return null;
  const words = fold(line)
    .replace(/\([^()]*\)[^a-z\d]*$/, '')
    .replace(/[^a-z\d'/&]+/g, ' ')
    .trim();
  if (!/[a-z]/.test(words)) return null;
  if (PLAYERS.test(words)) return { kind: 'players', positions: [] };
  if (OTHERS.test(words)) return { kind: 'others' };
  if (FACTS.test(words)) return { kind: 'fact' };
  const { positions, unread } = readPositions(words.replace(/^(the|sub) /, ''));
  return unread.length === 0 && !/\d/.test(words) ? { kind: 'players', positions } : null;
}

export const isMentor = (words: string): boolean =>
  /^((team|head|assistant) )?(manager|coach|mentor|selector|trainer|physio|ref(eree)?|bainisteoir)s?$/i.test(
    words,
  );

const anyOf = (words: string): RegExp =>
  new RegExp(`(^|[^a-z\\d'])(${words.replace(/\s*\n\s*/g, '')})($|[^a-z\\d'])`);

const TITLE =
  anyOf(`panel|squad|team|teamsheet|list|players|line ?(up|out)|gaa|clg|lgfa|club|football|
  hurling|camogie|(u|under|faoi)[ -]?\\d+'?s?|(19|20)\\d\\d|championship|league|blitz|training|foireann`);

/** Words of clubs, fixtures and messages. A few are also somebody's name, so they only raise a doubt. */
const NOT_A_NAME = anyOf(`gaels|rovers|harps|rangers|shamrocks|emmets|sarsfields|naomh|cumann|gfc|
  st\\.? [a-z]+'?s|minors?|seniors|^senior|juniors|junior [a-d]|intermediate|ladies|girls|boys|lads|folks|parents|
  school|college|park|pitch|grounds|county|cup|shield|final|semi|round|division|feile|match|game|fixture|
  (mon|tues|wednes|thurs|fri|satur|sun)day|today|tonight|tomorrow|weekend|morning|evening|(v|vs|versus)\\.? .*|
  \\d+ ?[ap]m|hi|hello|hey|thanks?|cheers|regards|please|pls|sorry|bring|meet|see|well done|luck|everyone|
  the|for|at|is|are|be|we|our|this|of|on|with|all|any|if|not|no|can't|up|abu$|throw|gumshields?|
  helmets?|sent|from|etc|message|omitted|forwarded|manager|coach|mentor|selector|physio|trialist|a\\.? ?n\\.? other`);

export const MAY_BE_TITLE = 'This may be a title or a message, not a player';

/** A line that is surely a title where it stands above the names. */
export const isTitle = (line: string): boolean =>
  (TITLE.test(fold(line)) || /:$/.test(line)) && !opensWithFirstName(line);

/** A line that reads as a title, a club or a sentence. */
export function mayBeTitle(line: string): boolean {
  const words = fold(line);
  const smallWords = line.match(unicodeAll` \p{Ll}{4,}(?= |$)`) ?? [];
  return (
    TITLE.test(words) ||
    NOT_A_NAME.test(words) ||
    (line !== line.toLowerCase() && smallWords.length >= 2 && !opensWithFirstName(line))
  );
}
