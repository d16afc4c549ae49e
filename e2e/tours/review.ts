import { awkwardTeam } from './awkwardTeam';
import type { Tour } from './tour';

export const reviewTour: Tour = async ({ manager, visit, look }) => {
  await manager.startIn(awkwardTeam(), 'Review');
  await look('reviews');
  await manager.tap(/^Mid-season, /);
  for (const form of ['Grid', 'Skill', 'Player']) {
    await manager.choose(form);
    await look(`scoring-${form}`);
  }
  await visit('scoring-choose', /Choose a player$/);
  await visit('review-setup', 'Close', 'Edit title and skills');
  await visit('report', 'Back', 'Report');
  await visit('scoring-final', 'Back', 'Back', /^Spring, /);
};
