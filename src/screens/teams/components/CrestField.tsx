import { useState, type ReactElement } from 'react';
import { ActionButton, WrapRow, Notice } from '../../../components/common';
import { Crest } from '../../../components/game';
import { useAsyncTask } from '../../../hooks';
import { openSettings, pickCrest } from '../../../services';
import type { ClubColours } from '../../../types';

interface CrestFieldProps {
  colours: ClubColours;
  crestUri: string | null;
  onChange(crestUri: string | null): void;
}

export function CrestField({ colours, crestUri, onChange }: CrestFieldProps): ReactElement {
  const task = useAsyncTask();
  const [wasRefused, setRefused] = useState(false);

  const choose = (): void =>
    task.run("Couldn't use that picture", async () => {
      const choice = await pickCrest();
      setRefused(choice === 'refused');
      if (typeof choice === 'object') onChange(choice.uri);
    });

  return (
    <>
      <WrapRow>
        <Crest team={{ ...colours, crestUri }} size={56} />
        <ActionButton
          compact
          kind="outlined"
          label={crestUri ? 'Change crest' : 'Choose crest'}
          busy={task.running !== null}
          onPress={choose}
        />
        {crestUri !== null && (
          <ActionButton compact kind="danger" label="Remove crest" onPress={() => onChange(null)} />
        )}
      </WrapRow>
      {task.fault && <Notice tone="bad" {...task.fault} />}
      {wasRefused && (
        <Notice
          tone="caution"
          headline="The phone would not open your photos"
          detail="Allow photos in Settings to add a crest. Everything else works without one."
        >
          <ActionButton
            compact
            kind="outlined"
            label="Open Settings"
            onPress={() => task.run("Couldn't open Settings", openSettings)}
          />
        </Notice>
      )}
    </>
  );
}
