import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Touchable } from '../../../components/common';
import { Jersey, spokenNumber, type JerseyKind } from '../../../components/game';
import {
  canMove,
  fitsPlace,
  isNamed,
  keepsGoal,
  POSITION_FACTS,
  preferredPositions,
  turnsBefore,
} from '../../../rules';
import type { PitchState } from '../../../store';
import { palette, radii, space, TONES, type Tone } from '../../../theme';
import { counted, dotted, spoken, upperFirst } from '../../../utils';
import { usePitch, usePitchParts, type OpenPitch } from './openPitch';
import { absenceOf } from './pitchWords';
import { tapPlayer, toBench } from './playerGestures';

const JERSEY_HEIGHT = 28;
/** How far the text may grow before a tile no longer holds a surname. */
const NAME_SCALE = 1.6;

interface SidelineFacts {
  label: string;
  plate: string;
  detail: string;
  tone: Tone;
  /** Only those who are named wear a jersey. */
  kind: JerseyKind | null;
  number: number | null;
  isSelected: boolean;
}

function sidelineFacts(id: string, pitch: OpenPitch, shown: PitchState): SidelineFacts | null {
  const { match, field, document } = pitch;
  const player = pitch.player(id);
  if (!player) return null;
  const absence = canMove(match, player) ? null : absenceOf(match, player);
  const isSub = !absence && isNamed(match, id);
  const number = isSub ? pitch.numberOf(id) : null;
  const isCaptain = isSub && match.captain === id;
  const [position] = preferredPositions(player);
  const suits = shown.slot !== null && !absence && fitsPlace(player, shown.slot, field);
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
      suits && 'plays there',
    ),
    plate: pitch.plate(player),
    detail: absence
      ? upperFirst(absence)
      : dotted(position, starts, isCaptain && 'Capt', suits && 'fits'),
    tone: absence ? (absence === 'injured' ? 'bad' : 'caution') : suits ? 'good' : 'plain',
    kind: isSub ? (keepsGoal(player) ? 'keeper' : 'outfield') : null,
    number,
    isSelected: shown.playerId === id,
  };
}

interface SidelineTileProps {
  matchId: string;
  playerId: string;
}

/** A player who is not on the pitch, with her first-choice position or why she cannot play. */
export function SidelineTile({ matchId, playerId }: SidelineTileProps): ReactElement | null {
  const facts = usePitchParts(matchId, (pitch, shown) => sidelineFacts(playerId, pitch, shown));
  if (!facts) return null;
  const { label, plate, detail, tone, kind, number, isSelected } = facts;
  return (
    <Touchable
      label={label}
      chosen={isSelected}
      onPress={() => tapPlayer(matchId, playerId)}
      style={[styles.tile, tone === 'good' && styles.suits, isSelected && styles.selected]}
    >
      {kind && <Jersey number={number} kind={kind} height={JERSEY_HEIGHT} />}
      <View style={kind ? styles.beside : styles.alone}>
        <AppText kind="plate" numberOfLines={1} maxScale={NAME_SCALE}>
          {plate}
        </AppText>
        {detail !== '' && (
          <AppText kind="tag" numberOfLines={1} maxScale={NAME_SCALE} colour={TONES[tone].ink}>
            {detail}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

/** The end of the bench, as a place to tap. */
export function SpareSeat({ matchId }: { matchId: string }): ReactElement {
  const isWanted = usePitch(matchId, ({ match, player }, { playerId }) => {
    const selected = player(playerId);
    return selected !== undefined && canMove(match, selected);
  });
  return (
    <Touchable
      label="Empty place on the bench"
      disabled={!isWanted}
      onPress={() => toBench(matchId)}
      style={[styles.tile, styles.spare]}
    >
      <AppText kind="plate" centred maxScale={NAME_SCALE} style={styles.alone}>
        Add a sub
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    borderRadius: radii.tag,
    borderWidth: 2,
    borderStyle: 'solid',
    borderColor: palette.card,
    backgroundColor: palette.card,
  },
  suits: { borderColor: palette.good },
  selected: { backgroundColor: palette.spotlight, borderColor: palette.ink },
  spare: { borderStyle: 'dashed', borderColor: palette.outline, backgroundColor: 'transparent' },
  beside: { flex: 1, paddingLeft: space.hair },
  alone: { flex: 1, paddingHorizontal: space.s },
});
