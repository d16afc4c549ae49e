import { aSession } from '../../tests/sessionBuilders';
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

  const team = awkwardTeam();
  const badSession = aSession([], { id: 'bad', date: '2026-02-30' });
  await manager.start({ ...team, sessions: [...team.sessions, badSession] });
  await manager.button('Discard the original').waitFor();
  await look('home-damaged');
  await manager.openTeam('U14 Girls', 'More');
  await look('more-damaged');
  await visit('discard', 'All teams', 'Discard the original');
  await manager.answer('Discard');
  await visit('confirm', 'Delete U14 Girls');
  await manager.answer('Cancel');
  await look('home');
  await manager.openTeam();
  await manager.tab('More');
  await look('more');
};
