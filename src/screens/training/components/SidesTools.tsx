import { useMemo, type ReactElement } from 'react';
import { ActionButton, Tool, Toolbar, AppText } from '../../../components/common';
import { UndoTool } from '../../../components/game';
import { useNotify } from '../../../contexts';
import { useSteady } from '../../../hooks';
import { bestEvener, plateNames, verdict } from '../../../rules';
import { appStore } from '../../../store';
import { useLargeText } from '../../../theme';
import { listed } from '../../../utils';
import { useOpenSession } from '../OpenSession';

interface SidesToolsProps {
  onAttendance(): void;
  onShare(): void;
}

export function SidesTools({ onAttendance, onShare }: SidesToolsProps): ReactElement {
  const { session, players } = useOpenSession();
  const isLarge = useLargeText();
  const notify = useNotify();
  const crossing = useMemo(
    () => bestEvener(session, players).map(({ id }) => id),
    [session, players],
  );
  const remedy = `${crossing.length === 1 ? 'move' : 'swap'} ${listed(crossing.map((id) => plateNames(players).get(id)!))}`;

  const resplit = useSteady(
    () => appStore.split() || notify({ headline: 'No other draw is as fair as this one' }),
  );

  return (
    <>
      <AppText kind={isLarge ? 'label' : 'strong'} role="status" centred>
        {verdict(session, players).replace(' v ', '\u00A0v\u00A0')}
      </AppText>
      {crossing.length > 0 && (
        <ActionButton
          compact
          kind="outlined"
          icon={isLarge ? undefined : 'scale-balance'}
          label={`Even up: ${remedy}`}
          onPress={() => appStore.moveAcross(crossing, 'Even up')}
        />
      )}
      <Toolbar>
        <UndoTool />
        <Tool label="Who's here" icon="account-check-outline" onPress={onAttendance} />
        <Tool
          main
          label="Re-split"
          icon="shuffle-variant"
          disabled={session.present.length < 2}
          onPress={resplit}
        />
        <Tool label="Share" icon="share-variant" onPress={onShare} />
      </Toolbar>
    </>
  );
}
