import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { RefObject } from 'react';
import { dialogs } from '../services';

export const confirmDiscard = (message = 'They have not been saved.'): Promise<boolean> =>
  dialogs.confirm({ title: 'Discard your changes?', message, yes: 'Discard', no: 'Keep editing' });

/** Asks before unsaved typing is thrown away, by any way back, unless `mayLeave` has been set. */
export function useConfirmDiscard(hasEdits: boolean, mayLeave?: RefObject<boolean>): void {
  const navigation = useNavigation();
  usePreventRemove(hasEdits, async ({ data }) => {
    if (mayLeave?.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });
}
