import { readFileSync } from 'node:fs';
import { aDocument, aMatch } from '../tests/builders';
import { expect, journey } from './support/journey';

const panel = (name: string) => readFileSync(`tests/panels/${name}`);

journey('check 3: twenty rows give "18 added, 2 skipped"', async ({ manager }) => {
  await manager.startIn(aDocument());
  await manager.tap('Import');
  await manager.pickFile('Choose a file', 'panel.csv', panel('twenty-rows.csv'));
  await manager.tap('Import 18 players');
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
  await expect(manager.text('Only 3 available, 12 short of 15.')).toBeVisible();
});

journey(
  'columns are remapped and rows unticked, and nothing else is stored',
  async ({ manager, page }) => {
    await manager.startIn(aDocument());
    await manager.tap('Import');
    await manager.pickFile('Choose a file', 'photo.pdf', Buffer.from('%PDF-1.4'));
    await expect(manager.text("Couldn't read this file")).toBeVisible();
    await manager.pickFile('Choose a file', 'club.csv', panel('membership-export.csv'));
    await manager.tap(/^identifier: Not imported/);
    await manager.choose('Squad number');
    await manager.tick(/^Mary Lacey/);
    await manager.tap('Import 2 players');
    await manager.reopen();
    await expect(manager.button(/, number \d+$/)).toHaveText([/11Kate Dunphy/, /13Zofia/]);
    expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(
      /Lacey|\/2013|FEMALE/,
    );
  },
);

journey('a pasted list is imported', async ({ manager }) => {
  await manager.startIn(aDocument());
  await manager.tap('Import');
  await manager.field('Or paste a list of names').fill('Tara Furey\n\nÚna Cregg\n');
  await manager.tap('Preview the list', 'Import 2 players');
  await expect(manager.text('2 added, 0 skipped')).toBeVisible();
});
