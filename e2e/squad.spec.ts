import { autoFill, emptyLineup } from '../src/rules';
import { aDocument, aMatch, aPlayer, aReview, exactSquad } from '../tests/builders';
import { expect, journey } from './support/journey';

const players = exactSquad(18);
const named = aDocument({ players, matches: [aMatch(autoFill(emptyLineup(), players))] });

journey(
  'status and rating change from the list, with Undo for a coming team',
  async ({ manager }) => {
    await manager.startIn(named);
    await manager.tap(/^Status and rating of Niamh Corrigan/);
    await manager.choose('1 star');
    await manager.tap('Status and rating of Niamh Corrigan: available, 1 star');
    await manager.choose('Injured');
    await expect(
      manager.text('Niamh Corrigan was taken off the team to play Kilmorna'),
    ).toBeVisible();
    await expect(manager.find('radio', 'Injured 1')).toBeVisible();
    await manager.tap('Undo');
    await expect(manager.find('radio', 'Injured 0')).toBeVisible();
    await manager.tab('Match Day');
    await expect(manager.text('Team named')).toBeVisible();
  },
);

journey('the squad is searched, filtered, sorted and checked for cover', async ({ manager }) => {
  await manager.startIn(
    aDocument({
      players: players.map((one) => (one.id === 'p15' ? { ...one, status: 'out' } : one)),
    }),
  );
  const rows = manager.button(/, number \d+, /);
  await manager.field('Search by name').fill('ROISIN');
  await expect(rows).toHaveText([/Róisín Hanley/]);
  await manager.tap('Clear search');
  await manager.choose('Out 1');
  await expect(rows).toHaveText([/Áine Tierney/]);
  await manager.choose('All 18');
  await manager.tap('Sort');
  await manager.choose('Rating');
  await expect(rows.first()).toHaveText(/Caoimhe Prendergast/);
  await manager.tap('Cover');
  await expect(manager.text('GK · No second keeper')).toBeVisible();
  await expect(
    manager.button('Full back, 2 available, Eimear Whelehan, Orla Devane'),
  ).toBeVisible();
  await manager.tap(
    'Goalkeeper, No second keeper, Aoife Brannock',
    'Áine Tierney, Out · First choice',
  );
  await expect(manager.find('radio', 'Out')).toBeChecked();
});

journey('a repeated name and number are pointed out and allowed', async ({ manager }) => {
  await manager.startIn(aDocument({ players: players.slice(0, 1) }));
  await manager.tap('Add player');
  await manager.field('English name').fill('aoife brannock');
  await manager.field('Squad number').fill('100');
  await manager.tap('Save');
  await expect(manager.text('Use a whole number from 1 to 99')).toBeVisible();
  await manager.field('Squad number').fill('1');
  await expect(
    manager.text('Aoife Brannock is already in the squad. Save if this is another player.'),
  ).toBeVisible();
  await expect(manager.text('Aoife Brannock also has number 1.')).toBeVisible();
  await manager.tick('Midfield');
  await manager.tick('Half-back line');
  await expect(manager.find('checkbox', 'Midfield, first choice')).toBeChecked();
  await manager.tap('Save');
  await expect(manager.text('MF · RWB · CB · LWB')).toBeVisible();
});

journey(
  'players who are added show at once, and a blank form after them finishes',
  async ({ manager }) => {
    await manager.startIn(aDocument({ players: players.slice(0, 2) }));
    await manager.field('Search by name').fill('niamh');
    await manager.choose('Injured 0');
    await manager.tap('Add player');
    await manager.field('English name').fill('Tara Igoe');
    await manager.doubleTap(manager.button('Save and add another'));
    await expect(manager.text('Tara Igoe added. 3 in the squad.')).toBeVisible();
    await expect(manager.text("Enter the player's name")).toBeHidden();
    await manager.tap('Save');
    await expect(manager.button(/^Tara Igoe/)).toBeVisible();
    await expect(manager.find('radio', 'All 3')).toBeChecked();
  },
);

journey('the add button covers no badge at the foot of the list', async ({ manager }) => {
  await manager.startIn(named);
  const add = (await manager.button('Add player').boundingBox())!;
  const badge = manager.button(/^Status and rating of Clodagh/);
  await badge.evaluate((one) => one.scrollIntoView({ block: 'end' }));
  const { y, height } = (await badge.boundingBox())!;
  expect(y + height).toBeLessThanOrEqual(add.y);
});

journey(
  "an edit form saves only what was changed in it, after a toast's Undo",
  async ({ manager }) => {
    await manager.startIn(named);
    await manager.tap(/^Niamh Corrigan/);
    await manager.choose('Injured');
    await manager.tap('Edit player', 'Undo');
    await expect(manager.find('radio', 'Available')).toBeChecked();
    await manager.field('Notes').fill('Takes the frees.');
    await manager.tap('Save');
    await expect(manager.text('Takes the frees.')).toBeVisible();
    await expect(manager.find('radio', 'Available')).toBeChecked();
    await manager.tap('Back');
    await manager.tab('Match Day');
    await expect(manager.text('Team named')).toBeVisible();

    // Choosing the undone status again is a change like any other.
    await manager.tab('Squad');
    await manager.tap(/^Niamh Corrigan/);
    await manager.choose('Injured');
    await manager.tap('Edit player', 'Undo');
    await manager.choose('Injured');
    await manager.tap('Save', 'Back');
    await expect(manager.find('radio', 'Injured 1')).toBeVisible();
  },
);

journey('hidden ratings show on no squad screen but the edit form', async ({ manager, page }) => {
  const reviews = [aReview({ scores: { p0: { Catching: 5, Kicking: 5, Fitness: 5 } } })];
  await manager.startIn({ ...named, reviews });
  const ratings = page.getByRole('radiogroup', { name: 'Rating' }).or(manager.button(/\bstars?\b/));
  await manager.tap('Sort');
  await manager.choose('Rating');
  await manager.doubleTap(manager.button('Hide ratings'));
  await expect(manager.button(/, number \d+, /).first()).toHaveText(/Aoife Brannock/);

  await manager.reopen();
  await manager.tap('Sort');
  await expect(manager.find('radio', /^(Position|Rating)$/)).toHaveText([/Position/]);
  await manager.tap('Close', 'Status of Aoife Brannock: available');
  await expect(ratings).toHaveCount(0);
  await manager.tap('Close', 'Cover', 'Set positions');
  await expect(manager.text('Player 1 of 18')).toBeVisible();
  await expect(ratings).toHaveCount(0);
  await manager.tap('Back', 'Back', /^Aoife Brannock/);
  await expect(manager.text('This season')).toBeVisible();
  await expect(ratings.or(manager.text(/Catching|Mid-season/))).toHaveCount(0);
  await manager.tap('Edit player');
  await expect(manager.find('radio', '3 stars')).toBeChecked();
  await manager.tap('Back', 'Back', 'Show ratings');
  await expect(manager.button(/Aoife Brannock: available, 3 stars$/)).toBeVisible();
});

journey('a panel of names gets its positions and stars in three taps each', async ({ manager }) => {
  const names = ['Seán Murphy', 'Seán Murphy', 'Tadhg Lavelle'];
  await manager.startIn(aDocument({ players: names.map((nameEn, at) => aPlayer(at, { nameEn })) }));
  await manager.tap('Cover');
  await expect(manager.text('Nobody has a position yet')).toBeVisible();
  await manager.tap('Set positions');
  await expect(manager.find('heading', 'Seán Murphy (1)')).toBeVisible();
  await manager.tick('Goalkeeper');
  await manager.choose('4 stars');
  await manager.tap('Next');
  await manager.tick('Midfield');
  await manager.choose('2 stars');
  await manager.doubleTap(manager.button('Next'));
  await expect(manager.text('Player 3 of 3')).toBeVisible();
  await manager.tap('Done');
  await expect(manager.button('Midfield, One short, Seán Murphy (2)')).toBeVisible();
  await expect(manager.button('Set positions for 1 player')).toBeVisible();
  await manager.reopen();
  await expect(manager.button('Seán Murphy (1), Goalkeeper')).toBeVisible();
  await expect(manager.button(/Seán Murphy \(2\): available, 2 stars$/)).toBeVisible();
});
