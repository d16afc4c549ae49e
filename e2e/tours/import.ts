import { aDocument, aPlayer, aTeam } from '../../tests/builders';
import { awkwardTeam } from './awkwardTeam';
import type { Tour } from './tour';

export const importTour: Tour = async ({ manager, visit, look }) => {
  const squad = awkwardTeam();
  const team = aTeam({ id: 'minors00', name: 'Minors' });
  const players = [30, 31, 1].map((at) =>
    aPlayer(at, { id: `m${at}`, teamId: team.id, positions: ['FB'] }),
  );
  await manager.start(squad, aDocument({ team, players }));
  await manager.openTeam();
  await visit('import', 'Import');
  await visit('import-other-team', /^From my other team/);
  await manager.tap('Back');

  const file = `Junior B panel\nName,Jersey,Position,Age,Phone\nTom Feerick,7,,20,087\nOis¡n Gaule,n/a,,21,086
Mark Heverin,120,utility,22,085\n${squad.players[1]!.nameEn},40,half forward,19,083`;
  await manager.pickFile('Choose a file', 'panel.csv', Buffer.from(file));
  await manager.text('Columns').waitFor();
  await look('import-preview');
  await visit('import-mapping', /^Squad number/);
  await manager.tap('Close');
  await manager.tick(/^Update players/);
  await manager.button(/^Correct Tom/).scrollIntoViewIfNeeded();
  await look('import-rows');
  await visit('import-correction', /^Correct Ois/);
  await visit('import-result', 'Close', 'Import 2 and update 1');
};
