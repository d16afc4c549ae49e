import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { appStore } from '../store';
import { useAppStore } from './useAppStore';

/**
 * Gives the history to this screen until another takes it. A tab, a pitch and a review's scores
 * each take it. A preview or form opened over one does not, so Undo survives a look at it.
 */
export function useUndoScope(scope: string): void {
  useFocusEffect(useCallback(() => appStore.enterUndoScope(scope), [scope]));
}

export const useCanUndo = (): boolean => useAppStore(({ past }) => past.length > 0);

export const useCanRedo = (): boolean => useAppStore(({ future }) => future.length > 0);
