import { useFocusEffect } from '@react-navigation/native';
import { appStore } from '../store';
import { useTeam } from './useTeam';

const forgetOnLeaving = (): (() => void) => appStore.forgetHistory;

/** Whether there is anything to undo or redo. The history ends when the screen is left. */
export function useHistory(): { canUndo: boolean; canRedo: boolean } {
  useFocusEffect(forgetOnLeaving);
  return {
    canUndo: useTeam((_, { past }) => past.length > 0),
    canRedo: useTeam((_, { future }) => future.length > 0),
  };
}
