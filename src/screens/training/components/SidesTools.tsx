import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { ActionButton, Tool, Toolbar, Words } from '../../../components/common';
import { useSay } from '../../../contexts';
import { useSteady } from '../../../hooks';
import { bestEvener, plateNames, verdict } from '../../../rules';
import { club } from '../../../store';
import type { Player, TrainingSession } from '../../../types';
import { listed } from '../../../utils';

interface SidesToolsProps {
  session: TrainingSession;
  players: Player[];
  canUndo: boolean;
  onAttendance(): void;
}

export function SidesTools({
  session,
  players,
  canUndo,
  onAttendance,
}: SidesToolsProps): ReactElement {
  const navigation = useNavigation();
  const say = useSay();
  const crossing = useMemo(
    () => bestEvener(session, players).map(({ id }) => id),
    [session, players],
  );
  const remedy = `${crossing.length === 1 ? 'move' : 'swap'} ${listed(crossing.map((id) => plateNames(players).get(id)!))}`;

  const undo = useSteady(() => say({ headline: `Undone: ${club.undo()}` }));
  const resplit = useSteady(
    () => club.split() || say({ headline: 'No other draw is as fair as this one' }),
  );
  const share = useSteady(() => navigation.navigate('SidesImage', { sessionId: session.id }));

  return (
    <>
      <Words kind="strong" role="status" centred>
        {verdict(session, players)}
      </Words>
      {crossing.length > 0 && (
        <ActionButton
          compact
          kind="outlined"
          icon="scale-balance"
          label={`Even up: ${remedy}`}
          onPress={() => club.moveAcross(crossing, 'Even up')}
        />
      )}
      <Toolbar>
        <Tool label="Undo" icon="undo" disabled={!canUndo} onPress={undo} />
        <Tool label="Who's here" icon="account-check-outline" onPress={onAttendance} />
        <Tool
          main
          label="Re-split"
          icon="shuffle-variant"
          disabled={session.present.length < 2}
          onPress={resplit}
        />
        <Tool label="Share" icon="share-variant" onPress={share} />
      </Toolbar>
    </>
  );
}
