import { readFileSync } from 'node:fs';
import { awkwardTeam } from './awkwardTeam';
import type { Tour } from './tour';

export const importTour: Tour = async ({ manager, visit, look }) => {
  await manager.startIn(awkwardTeam());
  await visit('import', 'Import');
  await manager.pickFile(
    'Choose a file',
    'panel.csv',
    readFileSync('tests/panels/title-and-semicolons.csv'),
  );
  await manager.text('Columns').waitFor();
  await look('import-preview');
  await visit('import-mapping', /^JERSEY/);
  await visit('import-result', 'Close', 'Import 4 players');
};
