import type { ReactElement } from 'react';
import { ActionButton, Notice, WrapRow } from '../../../components/common';
import { lossWords } from '../../../components/game/lossWords';
import { useAppStore } from '../../../hooks';
import { dialogs } from '../../../services';
import { appStore, findTeam, type DamagedTeam } from '../../../store';

/** Says what could not be read of a team that did open, until its original is let go. */
export function DamageNotice({ id, losses }: DamagedTeam): ReactElement {
  const name = useAppStore((state) => findTeam(state, id)?.team.name);

  async function askToDiscard(): Promise<void> {
    const isAgreed = await dialogs.confirm({
      title: `Discard the original of ${name}?`,
      message: 'The team stays as you see it now. What could not be read will be gone for good.',
      yes: 'Discard',
    });
    if (isAgreed) appStore.discardOriginal(id);
  }

  return (
    <Notice
      tone="caution"
      headline={`Couldn't read part of ${name}`}
      detail={`Missing: ${lossWords(losses)}. The rest is ready to use, and the original is kept on this phone.`}
    >
      <WrapRow>
        <ActionButton compact kind="outlined" label="Discard the original" onPress={askToDiscard} />
      </WrapRow>
    </Notice>
  );
}
