import { autoFill, emptyLineup } from '../src/rules';
import { aDocument, aMatch, aTeam, CREST, exactSquad, seeded } from '../tests/builders';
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

journey(
  'check 12: a backup restores everything, and another file is refused',
  async ({ manager, page }) => {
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
  },
);
