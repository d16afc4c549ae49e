import { aDocument, aPlayer, aTeam, CREST, daysFromNow, exactSquad } from '../tests/builders';
import { aSession } from '../tests/sessionBuilders';
import { expect, journey } from './support/journey';

journey('a new camogie team appears with 0 players', async ({ manager }) => {
  await manager.start();
  await expect(manager.text('Create your first team')).toBeVisible();
  await manager.tap('Create team');
  await manager.field('Team name').fill('U14 Girls');
  await manager.choose('Camogie');
  await manager.tap('Save team', 'All teams');
  await expect(manager.button('U14 Girls, Camogie · 0 players')).toBeVisible();
});

journey('with two teams, Create is disabled until one is deleted', async ({ manager }) => {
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

journey(
  'a team with a bad record opens, and says so until the original is discarded',
  async ({ manager, page }) => {
    const sessions = [aSession([['p0'], ['p1']], { date: '2026-02-30' })];
    await manager.start(aDocument({ players: exactSquad(2), sessions }));
    const notice = manager.text(/^Missing: the session on 2026-02-30/);
    const isKept = () => page.evaluate(() => Object.values(localStorage).join().includes('02-30'));
    await expect(notice).toBeVisible();
    await manager.tap('U14 Girls, Football · 2 players');
    await manager.tab('More');
    await expect(manager.text('From U14 Girls, the session on 2026-02-30.')).toBeVisible();
    await manager.choose('Irish');
    await page.reload();
    await expect(notice).toBeVisible();
    expect(await isKept()).toBe(true);

    await manager.tap('Discard the original');
    await manager.answer('Discard');
    await expect(notice).toHaveCount(0);
    await expect.poll(isKept).toBe(false);
  },
);

journey(
  'a second team cannot take the first one’s name, nor an officer a taken role',
  async ({ manager }) => {
    await manager.start(aDocument());
    await manager.tap('Create team');
    await manager.field('Team name').fill('u14  girls');
    await manager.tap('Add officer', 'Add officer', 'Remove officer 1', 'Add officer');
    await expect(manager.field('Officer 1 role')).toHaveValue('Selector');
    await expect(manager.field('Officer 2 role')).toHaveValue('Manager');
    await manager.tap('Save team');
    await expect(manager.text('Your other team has that name')).toBeVisible();
  },
);

journey(
  'two teams that already share a name are told apart, and leavers are not counted',
  async ({ manager }) => {
    const players = [aPlayer(0), aPlayer(1, { leftOn: daysFromNow(-1) })];
    await manager.start(
      aDocument({ team: aTeam({ id: 'team0002', code: 'camogie' }) }),
      aDocument({ players }),
    );
    await manager.tap('Delete U14 Girls (2)');
    await expect(manager.text('Delete U14 Girls (2)?')).toBeVisible();
    await expect(manager.text(/^Football · 1 player\. Its players/)).toBeVisible();
    await manager.answer('Delete');
    await expect(manager.button('U14 Girls, Camogie · 0 players')).toBeVisible();
  },
);

journey('a double tap on Save team opens the squad and nothing more', async ({ manager }) => {
  await manager.start();
  await manager.tap('Create team');
  await manager.field('Team name').fill('Minors');
  await manager.doubleTap(manager.button('Save team'));
  await expect(manager.find('tab', 'Squad')).toHaveAttribute('aria-selected', 'true');
  await manager.tap('All teams');
  await expect(manager.button(/^Minors, /)).toHaveCount(1);
});
