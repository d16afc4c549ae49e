import { aDocument, aPlayer, daysFromNow } from '../../tests/builders';
import { aSession } from '../../tests/sessionBuilders';
import { awkwardTeam } from './awkwardTeam';
import type { Tour } from './tour';

export const squadTour: Tour = async ({ manager, visit, look }) => {
  const document = awkwardTeam();
  const { players, team } = document;
  team.seasonStarts = [daysFromNow(-60)];
  document.sessions = [
    aSession([], { date: daysFromNow(-2), present: players.slice(3).map(({ id }) => id) }),
  ];
  players.push(
    ...[20, 21, 22].map((at) => aPlayer(at, { nameEn: 'Tara Igoe', positions: ['FF'] })),
    aPlayer(23, { leftOn: daysFromNow(-70) }),
  );
  await manager.startIn(document);
  await look('squad');
  await visit('sort', /^Sort/);
  await visit('standing', 'Close', /^Status and rating of Aoife Brannock/);
  await visit('leavers', 'Left the panel');
  await manager.choose('Left 1');
  await look('left');
  await visit('player', 'Back', /^Aoife Brannock/);
  await visit('player-edit', 'Edit player');
  await visit('delete', 'Delete player');
  await manager.answer('Cancel');
  await visit('season', 'Back', 'Back', 'Season');
  await visit('season-empty', 'Earlier season');
  await visit('cover', 'Back', 'Cover');
  await visit('cover-sheet', /^Full forward, /);
  await visit('quick-setup', 'Close', 'Set positions', 'Next');
  await visit('player-new', 'Back', 'Back', 'Add player');
  await visit('ratings-hidden', 'Back', 'Hide ratings');
  await manager.tab('More');
  await visit('new-season', 'New season');

  await manager.startIn(aDocument({ players: [aPlayer(0)] }));
  await visit('cover-empty', 'Cover');
};
