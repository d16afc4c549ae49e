import type { ReactElement } from 'react';
import { Tool, Toolbar, type IconName } from '../../../components/common';
import { STATUS_TAGS } from '../../../components/game';
import { useCanRedo, useCanUndo } from '../../../hooks';
import { canMove, hasLeft, hasPlayed, isAway, placeOf } from '../../../rules';
import { FILL_NAMES, type FillMode, type PitchState } from '../../../store';
import { STATUSES, type Status } from '../../../types';
import { without } from '../../../utils';
import { playsThreeUp, usePitch, usePitchParts, type OpenPitch } from './openPitch';
import { leaveOut, markAway, markStatus, toBench } from './playerGestures';
import { fill, openSheet, retrace } from './teamGestures';

export const FILL_ICONS: Record<FillMode, IconName> = { auto: 'auto-fix', fair: 'scale-balance' };

const STATUS_ICONS: Record<Status, IconName> = {
  available: 'account-check-outline',
  injured: 'medical-bag',
  out: 'close-circle-outline',
};

interface ToolsProps {
  matchId: string;
}

function PitchUndo(): ReactElement {
  return <Tool label="Undo" icon="undo" disabled={!useCanUndo()} onPress={() => retrace('undo')} />;
}

function TeamTools({ matchId }: ToolsProps): ReactElement {
  const mode = usePitch(matchId, ({ document }) => document.team.fillMode ?? 'auto');
  const subsMade = usePitch(matchId, ({ match }) => match.play?.substitutions.length);
  const hasThreeUp = usePitch(matchId, playsThreeUp);
  return (
    <>
      <PitchUndo />
      <Tool label="Redo" icon="redo" disabled={!useCanRedo()} onPress={() => retrace('redo')} />
      {subsMade === undefined ? (
        <Tool
          main
          label={FILL_NAMES[mode]}
          icon={FILL_ICONS[mode]}
          onPress={() => fill(matchId, mode)}
        />
      ) : (
        <Tool
          main
          label={`Subs made: ${subsMade}`}
          icon="swap-vertical"
          onPress={() => openSheet('substitutions')}
        />
      )}
      {hasThreeUp && (
        <Tool
          label="Three up"
          icon="arrow-up-bold-circle-outline"
          onPress={() => openSheet('threeUp')}
        />
      )}
      <Tool label="More" icon="dots-horizontal" onPress={() => openSheet('options')} />
    </>
  );
}

interface PlayerFacts {
  canBench: boolean;
  canLeaveOut: boolean;
  away: boolean;
  played: boolean;
  left: boolean;
  status: Status;
}

const A_STARTER: PlayerFacts = {
  canBench: true,
  canLeaveOut: true,
  away: false,
  played: false,
  left: false,
  status: 'available',
};

function playerFacts(pitch: OpenPitch, { playerId }: PitchState): PlayerFacts {
  const { match } = pitch;
  const player = pitch.player(playerId);
  if (!player) return A_STARTER;
  const place = placeOf(match, player.id).kind;
  const played = hasPlayed(match, player.id);
  return {
    canBench: place !== 'bench' && canMove(match, player),
    canLeaveOut: place !== 'unselected' && !played,
    away: isAway(match, player.id),
    played,
    left: hasLeft(player),
    status: player.status,
  };
}

function PlayerTools({ matchId }: ToolsProps): ReactElement {
  const { canBench, canLeaveOut, away, played, left, status } = usePitchParts(matchId, playerFacts);
  return (
    <>
      <PitchUndo />
      <Tool
        label="Bench"
        icon="seat-outline"
        disabled={!canBench}
        onPress={() => toBench(matchId)}
      />
      <Tool
        label="Leave out"
        icon="account-minus-outline"
        disabled={!canLeaveOut}
        onPress={() => leaveOut(matchId)}
      />
      <Tool
        label={away ? 'Not away' : 'Away'}
        icon={away ? 'calendar-check-outline' : 'calendar-remove-outline'}
        disabled={played}
        onPress={() => markAway(matchId, !away)}
      />
      {without(STATUSES, status).map((other) => (
        <Tool
          key={other}
          label={STATUS_TAGS[other].words}
          icon={STATUS_ICONS[other]}
          disabled={left}
          onPress={() => markStatus(matchId, other)}
        />
      ))}
    </>
  );
}

/**
 * The team's tools, or while a player is selected, what can be done with that player. Every move
 * switches between the two and back, so both stay mounted.
 */
export function PitchTools({ matchId }: ToolsProps): ReactElement {
  const hasPlayer = usePitch(matchId, ({ player }, { playerId }) => player(playerId) !== undefined);
  return (
    <>
      <Toolbar hidden={hasPlayer}>
        <TeamTools matchId={matchId} />
      </Toolbar>
      <Toolbar hidden={!hasPlayer}>
        <PlayerTools matchId={matchId} />
      </Toolbar>
    </>
  );
}
