import { aDocument, aTeam, CREST, exactSquad } from '../tests/builders';
import { expect, journey } from './support/journey';

journey('check 1: a new camogie team appears with 0 players', async ({ manager }) => {
  await manager.start();
  await expect(manager.text('Create your first team')).toBeVisible();
  await manager.tap('Create team');
  await manager.field('Team name').fill('U14 Girls');
  await manager.choose('Camogie');
  await manager.tap('Save team', 'All teams');
  await expect(manager.button('U14 Girls, Camogie · 0 players')).toBeVisible();
});

journey('check 2: with two teams, Create is disabled until one is deleted', async ({ manager }) => {
  await manager.start(aDocument(), aDocument({ team: aTeam({ id: 'team0002', name: 'Minors' }) }));
  await expect(manager.button('Create team')).toBeDisabled();
  await expect(manager.text('Two teams per phone')).toBeVisible();
  await manager.tap('Delete Minors');
  await manager.answer('Delete');
  await expect(manager.button('Create team')).toBeEnabled();
});

journey('a form names what is wrong and asks before dropping edits', async ({ manager }) => {
  await manager.start();
  await manager.tap('Create team');
  await manager.field('Primary colour as hex').fill('greenish');
  await manager.tap('Save team');
  await expect(manager.text('Enter a team name')).toBeVisible();
  await expect(manager.text(/^Use a hex colour/)).toBeVisible();
  await manager.tap('Back');
  await manager.answer('Keep editing');
  await expect(manager.field('Primary colour as hex')).toHaveValue('greenish');
  await manager.tap('Back');
  await manager.answer('Discard');
  await expect(manager.text('Create your first team')).toBeVisible();
});

journey('a crest is kept across a restart, and can be removed', async ({ manager, page }) => {
  await manager.start(aDocument());
  await manager.tap('Edit U14 Girls');
  await manager.pickFile(
    'Choose crest',
    'crest.png',
    Buffer.from(CREST.split(',')[1]!, 'base64'),
    'image/png',
  );
  await expect(manager.button('Change crest')).toBeVisible();
  await manager.tap('Save team');
  await expect(manager.find('tab', 'Squad')).toBeVisible();
  await page.reload();
  await expect(manager.find('img', 'Club crest')).toBeVisible();
  await manager.tap('Edit U14 Girls', 'Remove crest', 'Save team', 'All teams');
  await expect(manager.find('img', 'Club crest')).toHaveCount(0);
});

journey('a team that cannot be read is reported and left alone', async ({ manager, page }) => {
  await manager.start(aDocument({ players: exactSquad(2) }));
  await page.evaluate(() => localStorage.setItem('team/1/team0001', '{"version":1,"te'));
  await page.reload();
  await expect(manager.text("Couldn't read a team")).toBeVisible();
  await manager.tap('Try a sample squad');
  await manager.tab('More');
  await expect(manager.text(/will be missing from the backup/)).toBeVisible();
  await page.reload();
  await expect(manager.button('Create team')).toBeDisabled();
  expect(await page.evaluate(() => localStorage.getItem('team/1/team0001'))).toBe(
    '{"version":1,"te',
  );
});
