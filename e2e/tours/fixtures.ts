import { awkwardTeam } from './awkwardTeam';
import type { Tour } from './tour';

export const fixturesTour: Tour = async ({ manager, visit, look }) => {
  await manager.startIn(awkwardTeam(), 'Match Day');
  await look('matches');
  await visit('match-setup', 'New match');
  await visit('pitch-image', 'Back', /^v Kilmorna/, 'Auto-fill', 'Share');
  await manager.tap('Back', 'Print');
  await manager.choose('Both');
  await look('team-sheet');
};
