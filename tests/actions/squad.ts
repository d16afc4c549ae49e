import { POSITIONS, SCALE, STATUSES } from '../../src/types';
import { nameAt, pick } from '../builders';
import type { Choices } from './action';

export const squadChoices: Choices = ({ appStore, open }, random) => {
  const { players } = open();
  const player = pick(players, random);
  const positions = [pick(POSITIONS, random)];
  const standing = { status: pick(STATUSES, random), rating: pick(SCALE, random) };
  return [
    () => appStore.addPlayers([{ nameEn: nameAt(players.length), positions }]),
    () => player && appStore.editPlayer(player.id, standing),
    () => player && appStore.editPlayer(player.id, { positions }),
    () => player && appStore.deletePlayer(player.id),
  ];
};
