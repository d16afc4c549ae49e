import { daysFromNow } from '../../tests/builders';
import { awkwardTeam } from './awkwardTeam';
import type { Tour } from './tour';

export const fixturesTour: Tour = async ({ manager, visit, look }) => {
  await manager.startIn(awkwardTeam(), 'Match Day');
  await visit('match-setup', 'New match');
  await manager.tap('Back', 'Edit match against Kilmorna Rovers', /^More details/);
  await manager.choose('13');
  await manager.field('Throw-in time').fill('19:30');
  await manager.field('Ground').fill('Páirc Naomh Feichín, Ballynarra');
  await manager.field('Note for the team').fill('Meet at the club at 6. Bring both jerseys.');
  await look('match-details');
  await manager.tap('Save match', /^Who can't make it/);
  await manager.tick(/^Ciara Fallon/);
  await look('who-is-away');
  await visit('matches', 'Done');

  await visit('pitch-image', /^v Kilmorna/, 'Auto-fill', 'Share');
  await manager.tap('Back', 'Print', 'Save PDF');
  await manager.button('Renumber').waitFor();
  await manager.choose('Both');
  await look('team-sheet');
  await visit('irish-names', 'Add Irish names');
  await visit('another-game', 'Back', 'Back', 'More', /^Another game/);

  const document = awkwardTeam();
  document.players[2]!.status = 'out';
  await manager.startIn(document, 'Match Day');
  await manager.tap('Edit match against Naomh Feichín');
  await manager.field('Date').fill(daysFromNow(20));
  await look('date-moved');
};
