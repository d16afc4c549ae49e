import { readFileSync } from 'node:fs';
import { autoFill, emptyLineup, markFinal } from '../../src/rules';
import {
  aDocument,
  aMatch,
  aReview,
  aTeam,
  CREST,
  daysFromNow,
  exactSquad,
} from '../../tests/builders';
import type { Manager } from './manager';

function awkwardTeam() {
  const players = exactSquad(20);
  Object.assign(players[1]!, {
    nameEn: 'Caoilfhionn Nic Giolla Phádraig-Breathnach',
    nameGa: 'Caoilfhionn Nic Giolla Phádraig Bhreathnach',
    notes: 'Takes the frees.',
  });
  Object.assign(players[5]!, { positions: ['RWB'] });
  Object.assign(players[15]!, { status: 'injured' });
  const scores = { p0: { Catching: 5, Kicking: 5, Fitness: 4 }, p1: { Catching: 1, Kicking: 1 } };
  return aDocument({
    team: aTeam({ crestUri: CREST, officers: [{ role: 'Manager', name: 'Nuala Tarpey' }] }),
    players,
    matches: [
      aMatch({ opponent: 'Kilmorna Rovers' }),
      aMatch({
        id: 'match002',
        opponent: 'Naomh Feichín',
        date: daysFromNow(-7),
        ...autoFill(emptyLineup(), players),
      }),
    ],
    reviews: [
      markFinal(
        aReview({ id: 'review00', title: 'Spring', createdAt: '2026-03-01T10:00:00.000Z' }),
        players,
      ),
      aReview({ scores, skills: ['Catching', 'Kicking', 'Fitness', 'Hand-passing'] }),
    ],
  });
}

/** Visits every screen and sheet, and calls `look` at each. */
export async function tour(manager: Manager, look: (name: string) => Promise<void>): Promise<void> {
  const visit = async (name: string, ...taps: (string | RegExp)[]) => {
    await manager.tap(...taps);
    await look(name);
  };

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
  await look('squad');
  await visit('sort', /^Sort/);
  await visit('standing', 'Close', /^Status and rating of Aoife/);
  await visit('player', 'Close', /^Aoife Brannock/);
  await visit('player-edit', 'Edit player');
  await visit('cover', 'Back', 'Back', 'Cover');
  await visit('player-new', 'Back', 'Add player');
  await visit('import', 'Back', 'Import');
  await manager.pickFile(
    'Choose a file',
    'panel.csv',
    readFileSync('tests/panels/title-and-semicolons.csv'),
  );
  await manager.text('Columns').waitFor();
  await look('import-preview');
  await visit('import-mapping', /^JERSEY/);
  await visit('import-result', 'Close', 'Import 4 players');
  await manager.tap('See the squad');

  await manager.tab('Match Day');
  await look('matches');
  await visit('match-setup', 'New match');
  await visit('pitch-empty', 'Back', /^v Kilmorna/);
  await visit('pitch', 'Auto-fill');
  await visit('pitch-selected', /^Right corner back/);
  await visit('pitch-candidates', 'Injured');
  await visit('three-up', 'Undo', 'Three up');
  await visit('pitch-options', 'Close', 'More');
  await visit('pitch-image', 'Close', 'Share');
  await manager.tap('Back', 'Print');
  await manager.choose('Both');
  await look('team-sheet');
  await manager.tap('Back', 'Back');

  await manager.tab('Training');
  await look('attendance');
  await visit('sides', 'Split into 2 teams');
  await visit('stand-in', /^No keeper/);
  await visit('sides-uneven', 'Close', /^Aoife Brannock/);
  await visit('sides-image', 'Share');
  await visit('sessions', 'Back', 'Earlier sessions');
  await manager.tap('Back');

  await manager.tab('Review');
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
  await manager.tap('Back');

  await manager.tab('More');
  await look('more');
}
