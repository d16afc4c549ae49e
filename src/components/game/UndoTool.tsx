import type { ReactElement } from 'react';
import { useNotify } from '../../contexts';
import { useCanUndo } from '../../hooks';
import { appStore } from '../../store';
import { Tool } from '../common';

/** Undoes one step, and says in a toast what that was. */
export function UndoTool(): ReactElement {
  const notify = useNotify();
  const canUndo = useCanUndo();

  function undo(): void {
    const label = appStore.undo();
    if (label !== null) notify({ headline: `Undone: ${label}` });
  }

  return <Tool label="Undo" icon="undo" disabled={!canUndo} onPress={undo} />;
}
