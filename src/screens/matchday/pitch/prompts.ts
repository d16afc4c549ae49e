import {
  bestFillFor,
  bestFitOffer,
  canMove,
  everyoneNamed,
  isNamed,
  jerseysWorn,
  lastTeamNamed,
  numberProblems,
  placesIn,
  playersIn,
  renumber as renumbered,
  sizeOf,
  slotIn,
  slotName,
  threeUpTicks,
  usualPlace,
} from '../../../rules';
import type { PitchState } from '../../../store';
import type { Player, Slot } from '../../../types';
import { counted, memoizeWeak } from '../../../utils';
import type { OpenPitch } from './openPitch';
import { absenceOf, holeFillWords, shortfallWords } from './pitchWords';
import { fillHole } from './playerGestures';
import {
  acceptAllGuesses,
  copyTeam,
  openSheet,
  renumber,
  takeBestFit,
  throwIn,
} from './teamGestures';

interface Offer {
  label: string;
  onPress(): void;
}

interface Prompt {
  lead: string;
  detail: string;
  caution?: string;
  offers?: Offer[];
}

type Maybe<Value> = Value | null | undefined | false;

const sentences = (...parts: Maybe<string>[]): string => parts.filter(Boolean).join(' ');

function aboutPlayer({ match, field, name }: OpenPitch, player: Player): Prompt {
  const slot = slotIn(field, player.id);
  const usual = usualPlace(player, slot);
  if (slot && match.guessed.includes(slot))
    return { lead: `${name(player)} is a guess`, detail: `${usual}. Tap again to accept.` };
  if (!canMove(match, player))
    return { lead: `${name(player)} is ${absenceOf(match, player)}`, detail: `${usual}.` };
  const next = match.play ? (slot ? 'Tap who comes on.' : 'Tap who comes off.') : 'Tap a place.';
  return { lead: name(player), detail: `${usual}. ${next}` };
}

/** The best answer to a gap from among these players, in words and as an offer. */
function holeFill(pitch: OpenPitch, gap: Slot, pool: Player[]): Maybe<Offer & { words: string }> {
  const { match, field } = pitch;
  const best = bestFillFor(gap, { ...match, slots: field }, pool);
  return (
    best && {
      words: `Best: ${holeFillWords(pitch, gap, best)}.`,
      label: 'Do that',
      onPress: () => fillHole(match.id, gap, best),
    }
  );
}

function aboutGap(pitch: OpenPitch, gap: Slot, { note, detail }: PitchState): Prompt {
  const { match, players } = pitch;
  // After the throw-in the answer comes from the bench, and not from those who were never named.
  const pool = match.play ? players.filter(({ id }) => isNamed(match, id)) : players;
  const best = holeFill(pitch, gap, pool);
  return {
    lead: note ?? `${slotName(gap)} is empty`,
    detail: sentences(detail, best ? best.words : 'Tap who should play there.'),
    offers: best ? [best] : [],
  };
}

/** A team that is one short is offered its answer unasked, though never the one just benched. */
function onlyHole(pitch: OpenPitch): ReturnType<typeof holeFill> {
  const { match, players } = pitch;
  const [gap, another] = placesIn(match.slots).filter((slot) => !match.slots[slot]);
  if (!gap || another || match.play) return null;
  return holeFill(
    pitch,
    gap,
    players.filter(({ id }) => !match.benchedByHand?.includes(id)),
  );
}

function bestFit({ match, players }: OpenPitch): Maybe<Offer> {
  const offer = bestFitOffer(match, players);
  if (!offer) return null;
  const { fewerGuesses } = offer;
  const gain =
    fewerGuesses > 0 ? counted(fewerGuesses, 'fewer guess', 'fewer guesses') : 'higher rated';
  return { label: `Best fit: ${gain}`, onPress: () => takeBestFit(match.id) };
}

/** True if Renumber would change a number. */
function isOutOfOrder({ match, players, document, numberOf }: OpenPitch): boolean {
  const usual = jerseysWorn(renumbered(match), players, document.team.numbering);
  return Object.entries(usual).some(([id, number]) => numberOf(id) !== number);
}

/** What stands to be said and offered while nothing is selected. */
const standing = memoizeWeak((pitch: OpenPitch): Required<Prompt> => {
  const { match, field, named, players, document } = pitch;
  const playing = playersIn(field).length;
  const ticks = threeUpTicks(match).length;
  const lacksThree = ticks === 1 || ticks === 2;
  const isPrinted = match.jerseysFixed && !match.play;
  const last = playing === 0 && !match.play && lastTeamNamed(document.matches, match);
  const hole = onlyHole(pitch);
  const over = everyoneNamed(named).length - (match.panelSize ?? Infinity);

  const offers = [
    last && { label: 'Use last team', onPress: () => copyTeam(match.id, last) },
    hole || bestFit(pitch),
    lacksThree && !hole && { label: 'Choose', onPress: () => openSheet('threeUp') },
    isPrinted && isOutOfOrder(pitch) && { label: 'Renumber', onPress: () => renumber(match.id) },
  ].flatMap((offer: Maybe<Offer>) => offer || []);
  // A side that is mostly guesses comes from a squad with no positions.
  if (offers.length === 0 && match.guessed.length > sizeOf(match) / 2)
    offers.push({ label: 'Accept all guesses', onPress: () => acceptAllGuesses(match.id) });

  const hint = playing === 0 ? 'Fill the team, or tap a position.' : 'Tap a player, then a place.';
  return {
    lead: match.play ? 'Tap a sub, then who comes off.' : hint,
    detail: sentences(
      hole && hole.words,
      lacksThree && `Three up needs ${ticks === 2 ? 'a third player' : 'two more'}.`,
      isPrinted && 'Jerseys stay as printed.',
    ),
    caution: sentences(
      shortfallWords(pitch),
      over > 0 && `${over} more named than the ${match.panelSize} wanted.`,
      ...numberProblems(named, players),
    ),
    offers,
  };
});

/** What is selected or was just done, and the next step worth offering. */
export function promptFor(pitch: OpenPitch, shown: PitchState, today: string): Prompt {
  const { match, field } = pitch;
  const player = pitch.player(shown.playerId);
  if (player) {
    const about = aboutPlayer(pitch, player);
    return { ...about, detail: shown.detail ?? about.detail };
  }
  if (shown.slot) return aboutGap(pitch, shown.slot, shown);

  const { lead, detail, caution, offers } = standing(pitch);
  const isReady = match.date === today && !match.play && playersIn(field).length === sizeOf(match);
  return {
    lead: shown.note ?? lead,
    detail: sentences(shown.detail, detail),
    caution,
    offers:
      isReady && offers.length === 0
        ? [{ label: 'Throw in', onPress: () => throwIn(match.id) }]
        : offers,
  };
}
