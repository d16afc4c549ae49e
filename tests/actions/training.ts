import { bestEvener, isSplit, panelOf } from '../../src/rules';
import { sessionAt, shownTarget } from '../../src/store/trainingActions';
import { SIDE_COUNTS } from '../../src/types';
import { daysFromNow, pick } from '../builders';
import type { Choices } from './action';

export const trainingChoices: Choices = ({ appStore, open, state }, random) => {
  const { players, sessions } = open();
  const panel = panelOf(players).map(({ id }) => id);
  const playerId = pick(panel, random);
  const other = pick(sessions, random);
  const target = shownTarget(state());
  const shown = sessionAt(open(), target);
  const side = Math.floor(random() * shown.sides.length);
  const member = pick(shown.sides[side] ?? [], random);
  const to = (side + 1) % shown.sides.length;
  return [
    () => appStore.split(target),
    () => appStore.split(target),
    () => appStore.setSideCount(target, pick(SIDE_COUNTS, random)),
    () =>
      playerId && appStore.setTicks(target, [playerId], !shown.present.includes(playerId), 'tick'),
    () => appStore.setTicks(target, panel, random() < 0.8, 'all'),
    () => other && appStore.copyTicks(target, other.id),
    () => isSplit(shown) && appStore.setAmending(target, !state().isAmending),
    () => member && appStore.moveAcross(target, [{ playerId: member, to }], 'move'),
    () => isSplit(shown) && appStore.moveAcross(target, bestEvener(shown, players), 'Even up'),
    () => member && appStore.nameStandIn(target, side, random() < 0.8 ? member : null, 'stand-in'),
    () => appStore.setSessionDate(target, daysFromNow(pick([-7, 0, 7], random))),
    () => appStore.openSession(other && random() < 0.5 ? other.id : null),
    pick([appStore.openBlankSession, appStore.leaveTraining], random),
    () => other && random() < 0.3 && appStore.deleteSession(other.id),
  ];
};
