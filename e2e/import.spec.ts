import { readFileSync } from 'node:fs';
import { aDocument, aMatch, aPlayer, aTeam, nameAt } from '../tests/builders';
import { expect, journey } from './support/journey';

const panel = (name: string) => readFileSync(`tests/panels/${name}`);
const PASTE = 'Paste a list of names';

journey('twenty rows give "18 added, 2 skipped", even on a double tap', async ({ manager }) => {
  await manager.startIn(aDocument());
  await manager.tap('Import');
  await manager.pickFile('Choose a file', 'panel.csv', panel('twenty-rows.csv'));
  await manager.doubleTap(manager.button('Import 18 players'));
  await expect(manager.text('18 added, 2 skipped')).toBeVisible();
  await expect(manager.text(/Row 21: Niamh Corrigan is a duplicate of row 3/)).toBeVisible();
  await manager.tap('See the squad');
  await expect(manager.find('radio', 'All 18')).toBeVisible();
});

journey('from an .xlsx file to an auto-filled pitch', async ({ manager }) => {
  await manager.startIn(aDocument({ matches: [aMatch()] }));
  await manager.tap('Import');
  await manager.pickFile('Choose a file', 'panel.xlsx', panel('irish-headings.xlsx'));
  await manager.tap('Import 3 players', 'See the squad');
  await manager.tab('Match Day');
  await manager.tap(/^v Kilmorna/, 'Auto-fill');
  await expect(manager.button('Left corner forward, number 15, Darragh Ormsby')).toBeVisible();
});

journey(
  'columns are remapped and rows unticked, and nothing else is stored',
  async ({ manager, page }) => {
    await manager.startIn(aDocument());
    await manager.tap('Import');
    await manager.pickFile('Choose a file', 'photo.pdf', Buffer.from('%PDF-1.4'));
    await expect(manager.text("Couldn't read this file")).toBeVisible();
    await manager.pickFile('Choose a file', 'club.csv', panel('membership-export.csv'));
    await manager.tap('3 columns not imported', /^Not imported, "identifier"/);
    await manager.choose('Squad number');
    await manager.tick(/^Mary Lacey/);
    await manager.tap('Import 2 players');
    await manager.reopen();
    await expect(manager.button(/, number \d+/)).toHaveText([/11Kate Dunphy/, /13Zofia/]);
    expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(
      /Lacey|\/2013|FEMALE/,
    );
  },
);

journey('a pasted team message is imported, and positions are offered', async ({ manager }) => {
  await manager.startIn(aDocument());
  await manager.tap('Import');
  await manager.field(PASTE).fill(panel('team-message.txt').toString());
  await manager.tap('Preview the list');
  await expect(manager.find('checkbox', 'Aoife Brannock, Number 1 · Goalkeeper')).toBeChecked();
  await expect(manager.find('checkbox', 'Subs:')).not.toBeChecked();
  await manager.tap('Import 5 players');
  await expect(manager.text('5 added, 0 skipped')).toBeVisible();
  await manager.tap('Set their positions');
  await expect(manager.text(/Niamh Corrigan/).first()).toBeVisible();
});

journey(
  'a doubtful row is corrected, and going back loses nothing unasked',
  async ({ manager }) => {
    await manager.startIn(aDocument({ players: [aPlayer(0, { nameEn: 'Amy Li', number: 7 })] }));
    await manager.tap('Import');
    const list = '7. R—is’n Hanley\n8. Amy Li';
    await manager.field(PASTE).fill(list);
    await manager.tap('Preview the list', 'Back');
    await expect(manager.field(PASTE)).toHaveValue(list);
    await manager.tap('Back');
    await manager.answer('Keep editing');
    await manager.tap('Preview the list');
    await expect(manager.text(/save the file as CSV UTF-8/)).toBeVisible();
    await expect(manager.button('Import 0 players')).toBeDisabled();

    await manager.tap(/^Correct R/);
    await manager.field('Name').fill('Róisín Hanley');
    await manager.tap('Use this name');
    await expect(manager.text('Number 7 is already worn by Amy Li')).toBeVisible();
    await manager.tick(/^Amy Li/);
    await manager.tap('Back');
    await manager.answer('Keep editing');
    await manager.tap('Import 2 players', 'See the squad');
    await expect(manager.button(/, number \d+/)).toHaveText([
      /Amy Li #7/,
      /Róisín Hanley/,
      /Amy Li #8/,
    ]);
  },
);

journey('an update shows each change, and a blank erases nothing', async ({ manager }) => {
  const kate = aPlayer(0, { nameEn: 'Kate Dunphy', nameGa: 'Cáit Ní Dhonnchaidh', number: 4 });
  await manager.startIn(aDocument({ players: [kate] }));
  await manager.tap('Import');
  await manager.field(PASTE).fill('Name,Irish name,No,Position\nKate Dunphy,,9,MF\nAmy Li,,4,FB');
  await manager.tap('Preview the list');
  await expect(manager.button('Import 1 player')).toBeVisible();
  await manager.tick(/^Update players already in the squad/);
  await expect(manager.find('checkbox', /Number: 4 becomes 9\sPosition: Midfield/)).toBeChecked();
  await manager.tap('Import 1 and update 1');
  await expect(manager.text('1 added, 1 updated, 0 skipped')).toBeVisible();
  await manager.reopen();
  await expect(manager.button(/Kate Dunphy.*, number 9/)).toContainText('Cáit Ní Dhonnchaidh');
});

journey(
  'players are copied from the other team, without showing hidden ratings',
  async ({ manager, page }) => {
    const team = aTeam({ id: 'minors00', name: 'Minors', hidesRatings: true });
    const players = [0, 1].map((at) =>
      aPlayer(at, { id: `m${at}`, teamId: team.id, rating: 5, positions: ['FB'] }),
    );
    await manager.start(aDocument(), aDocument({ team, players }));
    await manager.openTeam();
    await manager.tap('Import', /^From my other team/);
    await manager.tick(`${nameAt(1)}, Full back`);
    await manager.tap('Import 1 player');
    await expect(manager.text('1 added, 0 skipped')).toBeVisible();
    await manager.tap('See the squad');
    await expect(page.getByLabel(/5 stars/).filter({ visible: true })).toHaveCount(1);
  },
);
