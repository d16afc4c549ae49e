import { writeBackup } from '../src/formats/backup';
import { autoFill, emptyLineup } from '../src/rules';
import { aDocument, aMatch, aTeam, CREST, exactSquad, seeded } from '../tests/builders';
import { frozen } from '../tests/frozenSamples';
import { oddTeam } from '../tests/oddTeam';
import { ONE_SEASON, seasons } from '../tests/seasons';
import { expect, journey } from './support/journey';

const players = exactSquad(18).map((player) =>
  player.id === 'p0' ? { ...player, nameGa: 'Aoife Bhreathnach' } : player,
);
const picked = aDocument({
  team: aTeam({ crestUri: CREST }),
  players,
  matches: [aMatch(autoFill(emptyLineup(), players))],
});

journey('a backup restores everything, and another file is refused', async ({ manager, page }) => {
  const teams = [picked, seasons('Minors', ONE_SEASON, seeded(12))];
  const backUp = async () => {
    await manager.openTeam('U14 Girls', 'More');
    const { bytes } = await manager.share('Back up');
    return { bytes, data: { ...JSON.parse(bytes.toString()), exportedAt: '' } };
  };
  await manager.start(...teams);
  const before = await backUp();
  expect(before.data.teams[0].crestUri).toBe(CREST);
  expect(before.data.reviews).toEqual(teams[1]!.reviews);

  await manager.pickFile('Restore a backup', 'other.json', Buffer.from('{"hello":1}'));
  await expect(manager.text('Not a backup file')).toBeVisible();
  await manager.tap('All teams');
  for (const { team } of teams) {
    await manager.tap(`Delete ${team.name}`);
    await manager.answer('Delete');
  }
  await expect(manager.text('Create your first team')).toBeVisible();
  await manager.pickFile('Restore a backup', 'backup.json', before.bytes);
  await expect(
    manager.text(/Minors: 35 players, 30 matches, 100 sessions and 3 reviews/),
  ).toBeVisible();
  await manager.answer('Replace all');
  await expect(manager.text('Restored 2 teams')).toBeVisible();
  await page.reload();
  expect((await backUp()).data).toEqual(before.data);

  await manager.pickFile('Restore a backup', 'backup.json', before.bytes);
  await manager.answer('Replace all');
  await expect(manager.text('Two teams per phone')).toBeVisible();
});

journey(
  'Home and More say when the last backup file was made, 30 days after it',
  async ({ manager, page }) => {
    await page.clock.setFixedTime(new Date('2026-03-01T12:00:00Z'));
    await manager.start(picked);
    await expect(manager.text(/^No backup file on record/)).toBeVisible();
    await manager.openTeam('U14 Girls', 'More');
    await manager.share('Back up');
    await expect(manager.text(/backup file (on record|made)/)).toHaveCount(0);
    await manager.choose('Irish');

    await page.clock.setFixedTime(new Date('2026-03-31T12:00:00Z'));
    await page.reload();
    const line = manager.text(/^Last backup file made Sun 1 Mar 2026/);
    await expect(line).toBeVisible();
    await manager.openTeam('U14 Girls', 'More');
    await expect(line).toBeVisible();
  },
);

journey('a version 1 backup with a review made on 31 June opens in Review', async ({ manager }) => {
  await manager.start();
  const file = Buffer.from(frozen('v1-odd-times-backup.json'));
  await manager.pickFile('Restore a backup', 'backup.json', file);
  await manager.answer('Replace all');
  await manager.openTeam('Sample Juniors', 'Review');
  await expect(manager.text(/Wed 1 Jul 2026/)).toBeVisible();
});

journey('the oddest values that a backup may hold crash no screen', async ({ manager }) => {
  await manager.start();
  const file = Buffer.from(writeBackup([oddTeam()], new Date()));
  await manager.pickFile('Restore a backup', 'backup.json', file);
  await manager.answer('Replace all');
  await manager.openTeam();
  for (const [tab, rows] of [
    ['Squad', /^\$& /],
    ['Match Day', /^v Kilmorna, /],
    ['Review', /^Mid-season, /],
  ] as const) {
    await manager.tab(tab);
    await manager.button(rows).first().waitFor();
    for (const row of await manager.button(rows).all()) {
      await manager.press(row);
      await manager.tap('Back');
    }
  }
  await manager.tab('Training');
  await manager.tap('Earlier sessions');
  await expect(manager.text(/31 Dec 9999/)).toBeVisible();
});
