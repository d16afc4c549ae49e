import type { ReactElement } from 'react';
import { useNotify } from '../../contexts';
import { useSteady } from '../../hooks';
import { appStore } from '../../store';
import { Tool } from '../common';

/** Undoes one step, and says in a toast what that was. */
export function UndoTool({ canUndo }: { canUndo: boolean }): ReactElement {
  const notify = useNotify();
  const undo = useSteady(() => {
    const label = appStore.undo();
    if (label !== null) notify({ headline: `Undone: ${label}` });
  });
  return <Tool label="Undo" icon="undo" disabled={!canUndo} onPress={undo} />;
}
