import { useState, type ReactElement } from 'react';
import { MenuRow, Surface, TextField, TimeField } from '../../../components/common';
import type { Form } from '../../../hooks';
import type { MatchDetails } from '../../../store';
import type { MatchDraft } from '../matchDraft';
import { SizeChips } from './SizeChips';

interface MatchExtrasProps {
  form: Form<MatchDraft, MatchDetails>;
  startsOpen: boolean;
  /** The size is part of the record once the ball is in. */
  isThrownIn: boolean;
}

/** All that a match can do without. It is one row until it is wanted. */
export function MatchExtras({ form, startsOpen, isThrownIn }: MatchExtrasProps): ReactElement {
  const [isOpen, setOpen] = useState(startsOpen);
  const { size, time } = form.draft;
  return (
    <Surface>
      {isOpen ? (
        <>
          {!isThrownIn && (
            <SizeChips value={size} onChoose={(chosen) => form.set({ size: chosen })} />
          )}
          <TimeField
            label="Throw-in time"
            time={time}
            onPick={(picked) => form.set({ time: picked })}
          />
          <TextField label="Ground" {...form.field('ground')} />
          <TextField
            label="Note for the team"
            placeholder="Meet at the club at 10"
            autoCapitalize="sentences"
            autoCorrect
            multiline
            {...form.field('note')}
          />
        </>
      ) : (
        <MenuRow
          icon="chevron-down"
          title="More details"
          detail={`${size} a side, time, ground, note`}
          onPress={() => setOpen(true)}
        />
      )}
    </Surface>
  );
}
