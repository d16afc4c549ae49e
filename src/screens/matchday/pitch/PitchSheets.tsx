import type { ReactElement } from 'react';
import * as v from 'valibot';
import { AppText, TickRow } from '../../../components/common';
import { sizeOf } from '../../../rules';
import type { PitchSheet } from '../../../store';
import { jerseySchema, MOST_NAMED } from '../../../types';
import { wholeNumber } from '../../../types/fields';
import { MatchOptionsSheet } from './MatchOptionsSheet';
import { NumberSheet } from './NumberSheet';
import { usePitchParts, type OpenPitch } from './openPitch';
import { setJersey, toggleCaptain } from './playerGestures';
import { SubstitutionsSheet } from './SubstitutionsSheet';
import { setPanelSize } from './teamGestures';
import { ThreeUpSheet } from './ThreeUpSheet';

interface SheetProps {
  pitch: OpenPitch;
  playerId: string | null;
}

function JerseySheet({ pitch, playerId }: SheetProps): ReactElement | null {
  const { match } = pitch;
  const player = pitch.player(playerId);
  return player ? (
    <NumberSheet
      title={pitch.name(player)}
      label="Number for this match"
      value={pitch.numberOf(player.id)}
      schema={jerseySchema}
      onSave={(number) => setJersey(match.id, number)}
    >
      <TickRow
        title="Captain"
        detail="Carried to the next match"
        ticked={match.captain === player.id}
        onPress={() => toggleCaptain(match.id)}
      />
    </NumberSheet>
  ) : null;
}

function PanelSizeSheet({ pitch: { match } }: SheetProps): ReactElement {
  return (
    <NumberSheet
      title="How many to name"
      label="Starters and subs together"
      value={match.panelSize}
      schema={v.optional(wholeNumber(sizeOf(match), MOST_NAMED))}
      onSave={(panelSize) => setPanelSize(match.id, panelSize)}
    >
      <AppText kind="detail">
        Filling stops at this many, in this match and the next. Leave it blank for up to{' '}
        {MOST_NAMED}.
      </AppText>
    </NumberSheet>
  );
}

const SHEETS: Record<PitchSheet, (props: SheetProps) => ReactElement | null> = {
  options: MatchOptionsSheet,
  threeUp: ThreeUpSheet,
  substitutions: SubstitutionsSheet,
  panelSize: PanelSizeSheet,
  jersey: JerseySheet,
};

/** Whichever sheet is open over the pitch. */
export function PitchSheets({ matchId }: { matchId: string }): ReactElement | null {
  const open = usePitchParts(
    matchId,
    (pitch, { sheet, playerId }) => sheet && { pitch, sheet, playerId },
  );
  if (!open) return null;
  const Sheet = SHEETS[open.sheet];
  return <Sheet pitch={open.pitch} playerId={open.playerId} />;
}
