import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Chip, WrapRow } from '../../../components/common';
import { useNotify } from '../../../contexts';
import { useTeam } from '../../../hooks';
import { isAvailable, isSplit, sessionBefore } from '../../../rules';
import { dialogs } from '../../../services';
import { appStore, sessionAt, type SessionTarget } from '../../../store';
import type { Player } from '../../../types';
import { idsOf, spellDay } from '../../../utils';
import { useFromSession } from '../useSession';

interface TickChipsProps {
  target: SessionTarget;
  /** Those whom the search finds. */
  shown: Player[];
  isSearching: boolean;
}

/** Many ticks at once, each with an Undo. */
export function TickChips({ target, shown, isSearching }: TickChipsProps): ReactElement {
  const notify = useNotify();
  const ids = idsOf(shown);
  const wouldClearTeams = useFromSession(
    target,
    (session) => isSplit(session) && session.present.every((id) => ids.includes(id)),
  );
  const last = useTeam((document) => {
    const session = sessionAt(document, target);
    return isSplit(session) ? undefined : sessionBefore(document.sessions, session.date);
  });

  const report = (hasChanged: boolean, headline: string): void =>
    notify(hasChanged ? { headline, offersUndo: true } : { headline: 'No ticks to change' });

  function tickAll(): void {
    const label = isSearching ? 'Those found are ticked' : 'Everyone available ticked';
    report(appStore.setTicks(target, idsOf(shown.filter(isAvailable)), true, label), label);
  }

  async function tickNone(): Promise<void> {
    const question = {
      title: 'Untick everyone?',
      message: 'This clears the teams too.',
      yes: 'Untick everyone',
    };
    if (wouldClearTeams && !(await dialogs.confirm(question))) return;
    const label = isSearching ? 'Those found are unticked' : 'Everyone unticked';
    report(appStore.setTicks(target, ids, false, label), label);
  }

  return (
    <WrapRow style={styles.chips}>
      <Chip label="Tick all" onPress={tickAll} />
      <Chip label="Tick none" onPress={tickNone} />
      {last && !isSearching && (
        <Chip
          label="Same as last time"
          onPress={() =>
            report(appStore.copyTicks(target, last.id), `Ticked as on ${spellDay(last.date)}`)
          }
        />
      )}
    </WrapRow>
  );
}

const styles = StyleSheet.create({ chips: { rowGap: 0, columnGap: 6 } });
