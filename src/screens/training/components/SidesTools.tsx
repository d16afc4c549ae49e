import type { ReactElement } from 'react';
import { ActionButton, AppText, Tool, Toolbar, useAnnounce } from '../../../components/common';
import { UndoTool } from '../../../components/game';
import { useNotify } from '../../../contexts';
import { usePlayers, useShowsRatings } from '../../../hooks';
import { bestEvener, plateNames, sideName, verdict, type Crossing } from '../../../rules';
import { appStore, type SessionTarget } from '../../../store';
import { useLargeText } from '../../../theme';
import type { Player } from '../../../types';
import { listed } from '../../../utils';
import { useFromSession, useIsPast } from '../useSession';
import { SideCountTool } from './SideCountTool';

function remedyInWords(moves: Crossing[], sideCount: number, players: Player[]): string {
  const names = listed(moves.map(({ playerId }) => plateNames(players).get(playerId)!));
  if (moves.length > 1) return `swap ${names}`;
  return sideCount > 2 ? `move ${names} to ${sideName(moves[0]!.to)}` : `move ${names}`;
}

function Verdict({ target }: { target: SessionTarget }): ReactElement {
  const split = useFromSession(target, ({ sides, standInKeepers }) => ({ sides, standInKeepers }));
  const players = usePlayers();
  const showsRatings = useShowsRatings();
  const isLarge = useLargeText();
  const { words, totals } = verdict(split, players);
  const line = showsRatings ? `${words}: ${totals.join('\u00A0v\u00A0')}` : words;
  const moves = bestEvener(split, players);
  useAnnounce(line);

  return (
    <>
      <AppText kind={isLarge ? 'label' : 'strong'} role="status" centred>
        {line}
      </AppText>
      {moves.length > 0 && (
        <ActionButton
          compact
          kind="outlined"
          icon={isLarge ? undefined : 'scale-balance'}
          label={isLarge ? 'Even up' : `Even up: ${remedyInWords(moves, totals.length, players)}`}
          onPress={() => appStore.moveAcross(target, moves, 'Even up')}
        />
      )}
    </>
  );
}

export function SidesTools({ target }: { target: SessionTarget }): ReactElement {
  const notify = useNotify();
  const isPast = useIsPast(target);
  const hasEnough = useFromSession(target, ({ present, sides }) => present.length >= sides.length);

  function resplit(): void {
    if (!appStore.split(target)) notify({ headline: 'No other draw is as fair as this one' });
  }

  return (
    <>
      {!isPast && <Verdict target={target} />}
      <Toolbar>
        <UndoTool />
        <Tool
          label="Who's here"
          icon="account-check-outline"
          onPress={() => appStore.setAmending(target, true)}
        />
        <SideCountTool target={target} />
        <Tool
          main
          label="Re-split"
          icon="shuffle-variant"
          disabled={!hasEnough}
          onPress={resplit}
        />
      </Toolbar>
    </>
  );
}
