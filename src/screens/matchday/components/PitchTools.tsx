import { memo, type ReactElement } from 'react';
import { AfterOpening, Tool, Toolbar, type IconName } from '../../../components/common';
import { STATUS_TAGS } from '../../../components/game';
import { useCanRedo, useCanUndo } from '../../../hooks';
import { placeOf } from '../../../rules';
import { BENCH_SIZE, STATUSES, type Status } from '../../../types';
import { without } from '../../../utils';
import { useOpenPitch } from '../OpenPitch';
import { canMove } from '../usePitchTaps';

const STATUS_ICONS: Record<Status, IconName> = {
  available: 'account-check-outline',
  injured: 'medical-bag',
  out: 'close-circle-outline',
};

interface PitchToolsProps {
  onThreeUp(): void;
  onMore(): void;
}

interface StatusToolProps {
  status: Status;
  onMark(status: Status): void;
}

const StatusTool = memo(function StatusTool({ status, onMark }: StatusToolProps): ReactElement {
  const { words } = STATUS_TAGS[status];
  return <Tool label={words} icon={STATUS_ICONS[status]} onPress={() => onMark(status)} />;
});

/**
 * The team's tools, or while a player is selected, what can be done with that player. Both bars
 * stay drawn and one is hidden, since nearly every tap changes from one to the other.
 */
export function PitchTools({ onThreeUp, onMore }: PitchToolsProps): ReactElement {
  const { match, taps } = useOpenPitch();
  const canUndo = useCanUndo();
  const canRedo = useCanRedo();
  const { player } = taps;
  const place = player && placeOf(match, player.id).kind;
  const isStuck = player !== undefined && !canMove(match, player);
  const undo = <Tool label="Undo" icon="undo" disabled={!canUndo} onPress={taps.undo} />;
  return (
    <>
      <Toolbar isHidden={player !== undefined}>
        {undo}
        <Tool label="Redo" icon="redo" disabled={!canRedo} onPress={taps.redo} />
        <Tool main label="Auto-fill" icon="auto-fix" onPress={taps.autoFill} />
        <Tool label="Three up" icon="arrow-up-bold-circle-outline" onPress={onThreeUp} />
        <Tool label="More" icon="dots-horizontal" onPress={onMore} />
      </Toolbar>
      <AfterOpening>
        <Toolbar isHidden={player === undefined}>
          {undo}
          <Tool
            label="Bench"
            icon="seat-outline"
            disabled={place === 'bench' || match.subs.length >= BENCH_SIZE || isStuck}
            onPress={taps.toBench}
          />
          <Tool
            label="Leave out"
            icon="account-minus-outline"
            disabled={place === 'unselected'}
            onPress={taps.leaveOut}
          />
          {without(STATUSES, player?.status ?? 'available').map((status) => (
            <StatusTool key={status} status={status} onMark={taps.mark} />
          ))}
        </Toolbar>
      </AfterOpening>
    </>
  );
}
