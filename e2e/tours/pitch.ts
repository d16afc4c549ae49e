import { aDocument, aMatch } from '../../tests/builders';
import { awkwardTeam } from './awkwardTeam';
import type { Tour } from './tour';

export const pitchTour: Tour = async ({ manager, visit, look }) => {
  await manager.startOnPitch(awkwardTeam());
  await look('pitch-empty');
  await visit('pitch', 'Auto-fill');
  await visit('pitch-selected', /^Right corner back/);
  await visit('pitch-candidates', 'Injured');
  await visit('captain-and-number', 'Undo', /^Full back/, 'More');
  await manager.tick(/^Captain/);
  await visit('three-up', 'Save', 'Three up');
  await visit('pitch-options', 'Close', 'More');
  await visit('how-many-to-name', 'How many to name');
  await manager.tap('Close', 'More');
  await manager.choose('11');
  await visit('unused-places', /^Right wing back/);
  await visit('fair-turns', /^Right wing back/, 'More', /^Fair turns/);
  await visit('thrown-in', 'More', /^Throw in, /, /^Left corner forward/, /^Sub, number 12/);
  await visit('subs-made', 'Subs made: 1');
  await manager.startOnPitch(aDocument({ matches: [aMatch()] }));
  await look('pitch-no-squad');
};
