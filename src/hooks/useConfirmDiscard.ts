import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { RefObject } from 'react';
import { dialogs } from '../services';

const QUESTION = {
  title: 'Discard your changes?',
  message: 'They have not been saved.',
  yes: 'Discard',
  no: 'Keep editing',
};

/** Asks before unsaved typing is thrown away, by any way back, unless `mayLeave` has been set. */
export function useConfirmDiscard(hasEdits: boolean, mayLeave?: RefObject<boolean>): void {
  const navigation = useNavigation();
  usePreventRemove(hasEdits, async ({ data }) => {
    if (mayLeave?.current || (await dialogs.confirm(QUESTION))) navigation.dispatch(data.action);
  });
}
