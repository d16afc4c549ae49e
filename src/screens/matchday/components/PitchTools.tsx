import type { ReactElement } from 'react';
import { Tool, Toolbar, type GlyphName } from '../../../components/common';
import { STATUS_TAGS } from '../../../components/game';
import { useHistory } from '../../../hooks';
import { placeOf } from '../../../rules';
import { BENCH_SIZE, STATUSES, type Match, type Status } from '../../../types';
import { without } from '../../../utils';
import { canMove, type PitchTaps } from '../usePitchTaps';

const STATUS_ICONS: Record<Status, GlyphName> = {
  available: 'account-check-outline',
  injured: 'medical-bag',
  out: 'close-circle-outline',
};

interface PitchToolsProps {
  match: Match;
  taps: PitchTaps;
  onThreeUp(): void;
  onMore(): void;
}

/** The team's tools, or while a player is selected, what can be done with that player. */
export function PitchTools({ match, taps, onThreeUp, onMore }: PitchToolsProps): ReactElement {
  const { canUndo, canRedo } = useHistory();
  const { player } = taps;
  const place = player && placeOf(match, player.id).kind;
  return (
    <Toolbar>
      <Tool label="Undo" icon="undo" disabled={!canUndo} onPress={taps.undo} />
      {player ? (
        <>
          <Tool
            label="Bench"
            icon="seat-outline"
            disabled={
              place === 'bench' || match.subs.length >= BENCH_SIZE || !canMove(match, player)
            }
            onPress={taps.toBench}
          />
          <Tool
            label="Leave out"
            icon="account-minus-outline"
            disabled={place === 'unselected'}
            onPress={taps.leaveOut}
          />
          {without(STATUSES, player.status).map((status) => (
            <Tool
              key={status}
              label={STATUS_TAGS[status].words}
              icon={STATUS_ICONS[status]}
              onPress={() => taps.mark(status)}
            />
          ))}
        </>
      ) : (
        <>
          <Tool label="Redo" icon="redo" disabled={!canRedo} onPress={taps.redo} />
          <Tool main label="Auto-fill" icon="auto-fix" onPress={taps.autoFill} />
          <Tool label="Three up" icon="arrow-up-bold-circle-outline" onPress={onThreeUp} />
          <Tool label="More" icon="dots-horizontal" onPress={onMore} />
        </>
      )}
    </Toolbar>
  );
}
