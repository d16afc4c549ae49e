import type { ReactElement } from 'react';
import { useAppStore } from '../../hooks';
import { isBackupDue } from '../../store';
import { spellDay } from '../../utils';
import { AppText } from '../common';

/** Says only that a file was made, since the share sheet does not tell whether it was sent. */
export function LastBackupLine({ onHome }: { onHome?: boolean }): ReactElement | null {
  const isDue = useAppStore(isBackupDue);
  const madeOn = useAppStore(({ lastBackup }) => lastBackup?.madeOn);
  if (!isDue) return null;
  return (
    <AppText kind="detail" centred={onHome}>
      {madeOn ? `Last backup file made ${spellDay(madeOn)}.` : 'No backup file on record.'}
      {onHome && ' Back up is under More.'}
    </AppText>
  );
}
