import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActionButton, AppText, Notice } from '../../../components/common';
import { useNotify } from '../../../contexts';
import { usePlayers } from '../../../hooks';
import {
  areJerseysFixed,
  everyoneNamed,
  nameOf,
  numberProblems,
  type NamedTeam,
} from '../../../rules';
import { appStore } from '../../../store';
import type { Match } from '../../../types';
import { counted, listed } from '../../../utils';
import { gapWords } from '../fixtureWords';

/** What the manager should know before printing. None of it stops the sheet. */
export function SheetWarnings({ named }: { named: NamedTeam }): ReactElement | null {
  const warnings = [gapWords(named) ?? [], numberProblems(named, usePlayers())].flat();
  return warnings.length === 0 ? null : (
    <Notice tone="caution" headline="Before you print" detail={warnings.join('\n')} />
  );
}

export function MissingIrishNames({ named }: { named: NamedTeam }): ReactElement | null {
  const navigation = useNavigation();
  const squad = usePlayers();
  const missing = everyoneNamed(named).flatMap(({ player }) => (player.nameGa ? [] : [player]));
  return missing.length === 0 ? null : (
    <Notice
      tone="caution"
      headline={`No Irish name for ${counted(missing.length, 'player')}`}
      detail={`The English is used for ${listed(missing.map((player) => nameOf(player, squad)))}.`}
    >
      <ActionButton
        compact
        kind="outlined"
        label="Add Irish names"
        onPress={() =>
          navigation.navigate('IrishNames', { playerIds: missing.map(({ id }) => id) })
        }
      />
    </Notice>
  );
}

export function JerseysNotice({ match }: { match: Match }): ReactElement {
  const notify = useNotify();

  function renumber(): void {
    notify(
      appStore.renumber(match.id)
        ? {
            headline: 'Jerseys renumbered',
            detail: 'Any sheet already printed may now differ.',
            offersUndo: true,
          }
        : { headline: 'The jerseys are in order already' },
    );
  }

  return areJerseysFixed(match) ? (
    <Notice
      icon="lock-outline"
      headline="Jerseys are fixed"
      detail="Each player keeps their number, and a newcomer takes a free one."
    >
      <ActionButton compact kind="outlined" label="Renumber" onPress={renumber} />
    </Notice>
  ) : (
    <AppText kind="detail">Once this is printed or saved, each player keeps their number.</AppText>
  );
}
