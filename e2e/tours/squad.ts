import { awkwardTeam } from './awkwardTeam';
import type { Tour } from './tour';

export const squadTour: Tour = async ({ manager, visit, look }) => {
  await manager.startIn(awkwardTeam());
  await look('squad');
  await visit('sort', /^Sort/);
  await visit('standing', 'Close', /^Status and rating of Aoife/);
  await visit('player', 'Close', /^Aoife Brannock/);
  await visit('player-edit', 'Edit player');
  await visit('cover', 'Back', 'Back', 'Cover');
  await visit('player-new', 'Back', 'Add player');
};
