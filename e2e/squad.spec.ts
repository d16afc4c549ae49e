import { autoFill, emptyLineup } from '../src/rules';
import { aDocument, aMatch, exactSquad } from '../tests/builders';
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
  await expect(manager.text('No second keeper')).toBeVisible();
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
