import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PitchDrawing } from '../../../components/game';
import { plateNames, positionOf, prefers, slotName, type NamedTeam } from '../../../rules';
import { reach, useLargeText } from '../../../theme';
import { SLOTS, type Code, type Match, type Player, type Slot } from '../../../types';
import { spoken } from '../../../utils';
import type { PitchTaps } from '../usePitchTaps';
import { PlayerTile } from './PlayerTile';

/** The band, the ends of the pitch, the first row of the bench and the tools. */
const OTHER_HEIGHT = 292;

export interface SelectionProps {
  match: Match;
  players: Player[];
  named: NamedTeam;
  taps: PitchTaps;
  animates: boolean;
}

export const spokenNumber = (number: number | null): string | null =>
  number === null ? null : `number ${number}`;

/** The starting team, on a pitch as tall as the screen has room for. */
export function Fifteen({
  match,
  players,
  named,
  taps,
  animates,
  code,
}: SelectionProps & { code: Code }): ReactElement {
  const screen = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const plateHeight = useLargeText() ? 26 : 21;
  const room = Math.floor((screen.height - top - bottom - OTHER_HEIGHT) / 6);
  const rowHeight = Math.max(36 + plateHeight, Math.min(room, 84));
  const plates = plateNames(players);

  function draw(slot: Slot): ReactElement {
    const { player, number } = named.starters[SLOTS.indexOf(slot)]!;
    const isGuess = player !== null && match.guessed.includes(slot);
    const staysUp = player !== null && match.threeUp.includes(player.id);
    const isSelected = player ? player === taps.player : slot === taps.slot;
    const isLit = !isSelected && taps.player !== undefined && prefers(taps.player, slot);
    return (
      <PlayerTile
        label={spoken(
          slotName(slot),
          spokenNumber(number),
          player?.nameEn ?? 'empty',
          isGuess && 'guessed',
          staysUp && 'stays up',
          isLit && 'preferred',
        )}
        target={slot}
        onTap={taps.tapSlot}
        plate={player ? plates.get(player.id)! : positionOf(slot)}
        number={number}
        kind={player ? (slot === 'GK' ? 'keeper' : 'outfield') : 'vacant'}
        jerseyHeight={Math.min(rowHeight - plateHeight, 50)}
        badge={isGuess ? 'guess' : undefined}
        staysUp={staysUp}
        isSelected={isSelected}
        isLit={isLit}
        animates={animates}
      />
    );
  }

  return (
    <PitchDrawing
      width={Math.min(screen.width, reach.widestPage)}
      rowHeight={rowHeight}
      code={code}
      draw={draw}
    />
  );
}
