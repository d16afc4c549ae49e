import type { ReactElement } from 'react';
import { useSay } from '../../contexts';
import { useSteady } from '../../hooks';
import { club } from '../../store';
import { Tool } from '../common';

/** Undoes one step, and says in a toast what that was. */
export function UndoTool({ canUndo }: { canUndo: boolean }): ReactElement {
  const say = useSay();
  const undo = useSteady(() => {
    const label = club.undo();
    if (label !== null) say({ headline: `Undone: ${label}` });
  });
  return <Tool label="Undo" icon="undo" disabled={!canUndo} onPress={undo} />;
}
