import { judgeRows, planImport, previewImport } from '../../src/formats';
import { POSITIONS } from '../../src/types';
import { nameAt, pick } from '../builders';
import type { Choices } from './action';

export const importChoices: Choices = ({ appStore, open }, random) => {
  const { players } = open();
  const names = [nameAt(players.length), pick(players, random)?.nameEn ?? ''];
  const number = 1 + Math.floor(random() * 30);
  const text = `Name,No,Position\n${names.map((name) => `${name},${number},${pick(POSITIONS, random)}`).join('\n')}`;
  const updates = random() < 0.5;
  return [
    () => {
      const { rows } = previewImport(new TextEncoder().encode(text), []);
      const { added, updated } = planImport(judgeRows(rows, players, updates));
      return appStore.importPlayers(added, updated);
    },
  ];
};
