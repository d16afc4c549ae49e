import {
  canPlay,
  isAway,
  hasLeft,
  sizeOf,
  slotName,
  someNames,
  startersOf,
  turnsBefore,
  type HoleFill,
  type Move,
} from '../../../rules';
import type { Match, Play, Player, Slot } from '../../../types';
import { counted, listed, spellDay } from '../../../utils';
import type { OpenPitch } from './openPitch';

/** The most moves that the prompt spells out. */
const FEW_MOVES = 3;

export const placeWords = (slot: Slot): string =>
  slot === 'GK' ? 'goal' : slotName(slot).toLowerCase();

/** Why a player cannot play in this match, if she cannot. */
export function absenceOf(match: Match, player: Player): string | null {
  if (hasLeft(player)) return 'off the panel';
  if (player.status !== 'available') return player.status;
  return isAway(match, player.id) ? 'away' : null;
}

/** "17 on for 14". A player with no number goes by name. */
export function substitutionWords(
  pitch: OpenPitch,
  [on, off]: Play['substitutions'][number],
): string {
  const call = (id: string): string => `${pitch.numberOf(id) ?? pitch.plate(pitch.player(id)!)}`;
  return off === null ? `${call(on)} on` : `${call(on)} on for ${call(off)}`;
}

/** "R. Kilduff to full back, C. Devaney in at centre back". */
export function holeFillWords(pitch: OpenPitch, gap: Slot, fill: HoleFill): string {
  const where = fill.at === 'GK' ? 'in goal' : `in at ${placeWords(fill.at)}`;
  const comingIn = `${pitch.plate(fill.comingIn)} ${where}`;
  return fill.across ? `${pitch.plate(fill.across)} to ${placeWords(gap)}, ${comingIn}` : comingIn;
}

export function movesWords(pitch: OpenPitch, moves: readonly Move[]): string {
  const plate = ({ playerId }: Move): string => pitch.plate(pitch.player(playerId)!);
  return moves.length > FEW_MOVES
    ? `Moved ${listed(moves.map(plate))}.`
    : `${moves.map((move) => `${plate(move)} ${move.to ? `to ${placeWords(move.to)}` : 'off'}`).join(', ')}.`;
}

/** Names the other matches that have lost a player. */
export const alsoDroppedWords = (others: readonly Match[]): string | null =>
  others.length === 0
    ? null
    : `Also off the ${others.length === 1 ? 'team' : 'teams'} v ${listed(
        others.map(({ opponent, date }) => `${opponent} (${spellDay(date)})`),
      )}.`;

/** What Fair turns has just done. */
export function fairTurnsWords({ match, document }: OpenPitch): string {
  const { lastGame } = turnsBefore(match, document);
  if (!lastGame) return 'First game of the season, so nobody is owed a start';
  const started = startersOf(lastGame);
  const rotated = startersOf(match).filter((id) => !started.includes(id)).length;
  if (rotated === 0) return 'The same players start as in the last game';
  return `${rotated} who sat out the last game ${rotated === 1 ? 'starts' : 'start'}`;
}

/** Why auto-fill cannot close every gap, if it cannot. */
export function shortfallWords({ match, players, bench, unselected }: OpenPitch): string | null {
  const [size, starters] = [sizeOf(match), startersOf(match).length];
  const gaps = size - starters;
  const leftOut = unselected.filter(({ id }) => match.leftOut.includes(id));
  const spare = unselected.length + bench.filter((sub) => canPlay(match, sub)).length;
  if (match.play || spare - leftOut.length >= gaps) return null;
  const available = starters + spare;
  const short = size - available;
  if (leftOut.length === 0 && (short === gaps || starters === 0))
    return `Only ${available} available, ${short} short of ${size}.`;
  const why = [
    short > 0 && `only ${available} available`,
    leftOut.length > 0 &&
      `${someNames(leftOut, players)} ${leftOut.length === 1 ? 'was' : 'were'} left out`,
  ];
  return `${counted(gaps, 'gap')}: ${why.filter(Boolean).join(', and ')}.`;
}
