import { isSplit } from '../../src/rules';
import { shownSession } from '../../src/store/trainingActions';
import { toggled } from '../../src/utils';
import { pick } from '../builders';
import type { Choices } from './action';

export const trainingChoices: Choices = ({ appStore, open, state }, random) => {
  const player = pick(open().players, random);
  const session = pick(open().sessions, random);
  const shown = shownSession(state(), open(), state().today);
  const split = shown && isSplit(shown) ? shown : undefined;
  return [
    () => appStore.split(),
    () => player && appStore.setAttendance(toggled(shown?.present ?? [], player.id), 'tick'),
    () => player && appStore.toggleAttendance(player.id, 'tick'),
    () => split && appStore.moveAcross([pick(split.present, random)], 'move'),
    () => split && appStore.nameStandIn(pick(split.present, random), 'stand-in'),
    () => appStore.openSession(session && random() < 0.5 ? session.id : 'new'),
    () => session && random() < 0.3 && appStore.deleteSession(session.id),
  ];
};
