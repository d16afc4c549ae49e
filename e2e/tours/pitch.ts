import { awkwardTeam } from './awkwardTeam';
import type { Tour } from './tour';

export const pitchTour: Tour = async ({ manager, visit, look }) => {
  await manager.startOnPitch(awkwardTeam());
  await look('pitch-empty');
  await visit('pitch', 'Auto-fill');
  await visit('pitch-selected', /^Right corner back/);
  await visit('pitch-candidates', 'Injured');
  await visit('three-up', 'Undo', 'Three up');
  await visit('pitch-options', 'Close', 'More');
};
