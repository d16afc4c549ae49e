import { hasLeft, panelOf } from '../../src/rules';
import { POSITIONS, SCALE, STATUSES, type Player } from '../../src/types';
import { daysFromNow, nameAt, pick } from '../builders';
import type { Choices } from './action';

export const squadChoices: Choices = ({ appStore, open }, random) => {
  const { team, players } = open();
  const player = pick(players, random);
  const positions = [pick(POSITIONS, random)];
  const standing = { status: pick(STATUSES, random), rating: pick(SCALE, random) };
  const some = (from: Player[], share: number) =>
    from.filter(() => random() < share).map(({ id }) => id);
  const leaving = some(panelOf(players), 0.08);
  const leavers = some(players.filter(hasLeft), 0.5);
  const day = daysFromNow(pick([-30, -7, 0, 7], random));
  return [
    () => appStore.addPlayers([{ nameEn: nameAt(players.length), positions }]),
    () => player && appStore.editPlayer(player.id, standing),
    () => player && appStore.editPlayer(player.id, { positions }),
    () => player && appStore.deletePlayer(player.id),
    () => appStore.markLeft(leaving),
    () => appStore.bringBack(leavers),
    () => appStore.deletePlayer(...leavers),
    () => appStore.startSeason(day, leaving),
    () => appStore.takeBackSeason(),
    () => appStore.editTeam(team.id, { hidesRatings: !team.hidesRatings || undefined }),
  ];
};
