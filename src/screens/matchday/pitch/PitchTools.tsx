import type { ReactElement } from 'react';
import { Tool, Toolbar, type IconName } from '../../../components/common';
import { STATUS_TAGS } from '../../../components/game';
import { useCanRedo, useCanUndo } from '../../../hooks';
import { canMove, hasLeft, hasPlayed, isAway, placeOf } from '../../../rules';
import { FILL_NAMES, type FillMode } from '../../../store';
import { STATUSES, type Player, type Status } from '../../../types';
import { without } from '../../../utils';
import { playsThreeUp, usePitchParts, type OpenPitch } from './openPitch';
import { leaveOut, markAway, markStatus, toBench } from './playerGestures';
import { fill, openSheet, retrace } from './teamGestures';

export const FILL_ICONS: Record<FillMode, IconName> = { auto: 'auto-fix', fair: 'scale-balance' };

const STATUS_ICONS: Record<Status, IconName> = {
  available: 'account-check-outline',
  injured: 'medical-bag',
  out: 'close-circle-outline',
};

interface ToolFacts {
  label: string;
  icon: IconName;
  main?: boolean;
  disabled?: boolean;
  onPress(): void;
}

function teamTools(pitch: OpenPitch, canRedo: boolean): ToolFacts[] {
  const { id, play } = pitch.match;
  const mode = pitch.document.team.fillMode ?? 'auto';
  const threeUp: ToolFacts = {
    label: 'Three up',
    icon: 'arrow-up-bold-circle-outline',
    onPress: () => openSheet('threeUp'),
  };
  return [
    { label: 'Redo', icon: 'redo', disabled: !canRedo, onPress: () => retrace('redo') },
    play
      ? {
          label: `Subs made: ${play.substitutions.length}`,
          icon: 'swap-vertical',
          main: true,
          onPress: () => openSheet('substitutions'),
        }
      : {
          label: FILL_NAMES[mode],
          icon: FILL_ICONS[mode],
          main: true,
          onPress: () => fill(id, mode),
        },
    ...(playsThreeUp(pitch) ? [threeUp] : []),
    { label: 'More', icon: 'dots-horizontal', onPress: () => openSheet('options') },
  ];
}

function playerTools({ match }: OpenPitch, player: Player): ToolFacts[] {
  const place = placeOf(match, player.id).kind;
  const [played, away] = [hasPlayed(match, player.id), isAway(match, player.id)];
  return [
    {
      label: 'Bench',
      icon: 'seat-outline',
      disabled: place === 'bench' || !canMove(match, player),
      onPress: () => toBench(match.id),
    },
    {
      label: 'Leave out',
      icon: 'account-minus-outline',
      disabled: place === 'unselected' || played,
      onPress: () => leaveOut(match.id),
    },
    {
      label: away ? 'Not away' : 'Away',
      icon: away ? 'calendar-check-outline' : 'calendar-remove-outline',
      disabled: played,
      onPress: () => markAway(match.id, !away),
    },
    ...without(STATUSES, player.status).map((status) => ({
      label: STATUS_TAGS[status].words,
      icon: STATUS_ICONS[status],
      disabled: hasLeft(player),
      onPress: () => markStatus(match.id, status),
    })),
  ];
}

/** One bar: the team's tools, or while a player is selected, what can be done with that player. */
export function PitchTools({ matchId }: { matchId: string }): ReactElement {
  const { pitch, player } = usePitchParts(matchId, (pitch, { playerId }) => ({
    pitch,
    player: pitch.player(playerId),
  }));
  const [canUndo, canRedo] = [useCanUndo(), useCanRedo()];
  const tools = player ? playerTools(pitch, player) : teamTools(pitch, canRedo);
  return (
    <Toolbar>
      <Tool label="Undo" icon="undo" disabled={!canUndo} onPress={() => retrace('undo')} />
      {tools.map((tool, place) => (
        <Tool key={place} {...tool} />
      ))}
    </Toolbar>
  );
}
