import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Touchable } from '../../../components/common';
import { spokenNumber } from '../../../components/game';
import { useClubColours } from '../../../contexts';
import {
  canMove,
  fitsPlace,
  isNamed,
  POSITION_FACTS,
  preferredPositions,
  turnsBefore,
} from '../../../rules';
import type { PitchState } from '../../../store';
import { palette, radii, space } from '../../../theme';
import { counted, dotted, spoken, upperFirst } from '../../../utils';
import { memoizeByKey } from '../../../utils/memoizeByKey';
import { usePitch, usePitchParts, type OpenPitch } from './openPitch';
import { absenceOf } from './pitchWords';
import { tapPlayer, tapSpareSeat } from './playerGestures';

const DISC = 28;
/** How far the text may grow before a tile no longer holds a surname. */
const NAME_SCALE = 1.6;

interface SidelineFacts {
  label: string;
  plate: string;
  detail: string;
  isAbsent: boolean;
  /** Only a sub has one. */
  number: number | null;
}

const sidelineFacts = memoizeByKey((pitch: OpenPitch, id: string): SidelineFacts | null => {
  const { match, document } = pitch;
  const player = pitch.player(id);
  if (!player) return null;
  const absence = canMove(match, player) ? null : absenceOf(match, player);
  const isSub = !absence && isNamed(match, id);
  const number = isSub ? pitch.numberOf(id) : null;
  const isCaptain = isSub && match.captain === id;
  const [position] = preferredPositions(player);
  const starts =
    document.team.fillMode === 'fair' &&
    !absence &&
    counted(turnsBefore(match, document).starts.get(id) ?? 0, 'start');
  return {
    label: spoken(
      isSub ? 'Sub' : absence ? 'Not available' : 'Not selected',
      spokenNumber(number),
      pitch.name(player),
      isCaptain && 'captain',
      absence,
      isSub && position && POSITION_FACTS[position].role,
      starts,
    ),
    plate: pitch.plate(player),
    detail: absence ? upperFirst(absence) : dotted(position, starts, isCaptain && 'Capt'),
    isAbsent: absence !== null,
    number,
  };
});

function lookOf(id: string, pitch: OpenPitch, shown: PitchState): 'plain' | 'fits' | 'selected' {
  if (!shown.slot) return shown.playerId === id ? 'selected' : 'plain';
  const player = pitch.player(id);
  const fits = player && canMove(pitch.match, player) && fitsPlace(player, shown.slot, pitch.field);
  return fits ? 'fits' : 'plain';
}

function NumberDisc({ number }: { number: number }): ReactElement {
  const { fill, onFill } = useClubColours();
  return (
    <AppText
      kind="label"
      colour={onFill}
      maxScale={1}
      style={[styles.disc, { backgroundColor: fill }]}
    >
      {number}
    </AppText>
  );
}

interface SidelineTileProps {
  matchId: string;
  playerId: string;
}

/** A player who is not on the pitch, with her first-choice position or why she cannot play. */
export function SidelineTile({ matchId, playerId }: SidelineTileProps): ReactElement | null {
  const facts = usePitchParts(matchId, (pitch) => sidelineFacts(pitch, playerId));
  const look = usePitch(matchId, (pitch, shown) => lookOf(playerId, pitch, shown));
  if (!facts) return null;
  const { label, plate, isAbsent, number } = facts;
  const fits = look === 'fits';
  const detail = dotted(facts.detail, fits && 'fits');
  const indent = number === null ? styles.alone : styles.beside;
  return (
    <Touchable
      label={spoken(label, fits && 'plays there')}
      chosen={look === 'selected'}
      onPress={() => tapPlayer(matchId, playerId)}
      style={[styles.tile, fits && styles.fits, look === 'selected' && styles.selected]}
    >
      {number !== null && <NumberDisc number={number} />}
      <AppText kind="plate" numberOfLines={1} maxScale={NAME_SCALE} style={indent}>
        {plate}
      </AppText>
      {detail !== '' && (
        <AppText
          kind="tag"
          numberOfLines={1}
          maxScale={NAME_SCALE}
          style={[indent, isAbsent ? styles.absent : styles.quiet]}
        >
          {detail}
        </AppText>
      )}
    </Touchable>
  );
}

/** The end of the bench, as a place to tap. */
export function SpareSeat({ matchId }: { matchId: string }): ReactElement {
  return (
    <Touchable
      label="Empty place on the bench"
      onPress={() => tapSpareSeat(matchId)}
      style={[styles.tile, styles.spare]}
    >
      <AppText kind="plate" centred maxScale={NAME_SCALE} style={styles.quiet}>
        Empty place
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    borderRadius: radii.tag,
    borderWidth: 2,
    borderStyle: 'solid',
    borderColor: palette.card,
    backgroundColor: palette.card,
  },
  fits: { borderColor: palette.good },
  selected: { backgroundColor: palette.spotlight, borderColor: palette.ink },
  spare: { borderStyle: 'dashed', borderColor: palette.line, backgroundColor: 'transparent' },
  disc: {
    position: 'absolute',
    left: space.hair,
    width: DISC,
    lineHeight: DISC,
    textAlign: 'center',
    overflow: 'hidden',
    borderRadius: DISC / 2,
  },
  beside: { marginLeft: DISC + space.s },
  alone: { marginLeft: space.s },
  quiet: { color: palette.quiet },
  absent: { color: palette.bad },
});
