import { awkwardTeam } from './awkwardTeam';
import type { Tour } from './tour';

export const trainingTour: Tour = async ({ manager, visit, look }) => {
  await manager.startIn(awkwardTeam(), 'Training');
  await look('attendance');
  await visit('sides', 'Split into 2 teams');
  await visit('stand-in', /^No keeper/);
  await visit('sides-uneven', 'Close', /^Aoife Brannock/);
  await visit('sides-image', 'Share');
  await visit('sessions', 'Back', 'Earlier sessions');
};
