import type { ReactElement } from 'react';
import { Tool, Toolbar, type IconName } from '../../../components/common';
import { STATUS_TAGS } from '../../../components/game';
import { useCanRedo, useCanUndo } from '../../../hooks';
import { canMove, hasLeft, hasPlayed, isAway, placeOf } from '../../../rules';
import { FILL_NAMES, type FillMode } from '../../../store';
import { STATUSES, type Match, type Player, type Status } from '../../../types';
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

interface TeamFacts {
  mode: FillMode;
  /** Undefined until the throw-in. */
  subsMade: number | undefined;
  hasThreeUp: boolean;
}

const teamFacts = (pitch: OpenPitch): TeamFacts => ({
  mode: pitch.document.team.fillMode ?? 'auto',
  subsMade: pitch.match.play?.substitutions.length,
  hasThreeUp: playsThreeUp(pitch),
});

function teamTools(matchId: string, facts: TeamFacts, canRedo: boolean): ToolFacts[] {
  const { mode, subsMade, hasThreeUp } = facts;
  const main: ToolFacts =
    subsMade === undefined
      ? { label: FILL_NAMES[mode], icon: FILL_ICONS[mode], onPress: () => fill(matchId, mode) }
      : {
          label: `Subs made: ${subsMade}`,
          icon: 'swap-vertical',
          onPress: () => openSheet('substitutions'),
        };
  const threeUp: ToolFacts = {
    label: 'Three up',
    icon: 'arrow-up-bold-circle-outline',
    onPress: () => openSheet('threeUp'),
  };
  return [
    { label: 'Redo', icon: 'redo', disabled: !canRedo, onPress: () => retrace('redo') },
    { ...main, main: true },
    ...(hasThreeUp ? [threeUp] : []),
    { label: 'More', icon: 'dots-horizontal', onPress: () => openSheet('options') },
  ];
}

function playerTools(match: Match, player: Player): ToolFacts[] {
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
  const team = usePitchParts(matchId, teamFacts);
  const selected = usePitchParts(matchId, ({ match, player }, { playerId }) => {
    const one = player(playerId);
    return one && { match, player: one };
  });
  const canUndo = useCanUndo();
  const canRedo = useCanRedo();
  const tools = selected
    ? playerTools(selected.match, selected.player)
    : teamTools(matchId, team, canRedo);
  return (
    <Toolbar>
      <Tool label="Undo" icon="undo" disabled={!canUndo} onPress={() => retrace('undo')} />
      {tools.map((tool, place) => (
        <Tool key={place} {...tool} />
      ))}
    </Toolbar>
  );
}
