import { awkwardTeam } from './awkwardTeam';
import type { Tour } from './tour';

export const teamsTour: Tour = async ({ manager, visit, look }) => {
  await manager.start();
  await manager.button('Create team').waitFor();
  await look('home-empty');
  await visit('team-setup', 'Create team', 'Add officer', 'Save team');
  await manager.field('Team name').fill('Minors');
  await visit('squad-empty', 'Save team');
  for (const tab of ['Match Day', 'Training', 'Review']) {
    await manager.tab(tab);
    await look(`${tab}-empty`);
  }
  await visit('scoring-empty', 'New review');

  await manager.start(awkwardTeam());
  await visit('confirm', 'Delete U14 Girls');
  await manager.answer('Cancel');
  await look('home');
  await manager.openTeam();
  await manager.tab('More');
  await look('more');
};
