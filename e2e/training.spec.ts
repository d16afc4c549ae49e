import type { Player } from '../src/types';
import { aDocument, exactSquad } from '../tests/builders';
import { expect, journey } from './support/journey';
import type { Manager } from './support/manager';

journey.use({ viewport: { width: 430, height: 932 } });

/** The names on each side, once all the players are drawn. */
async function sides(manager: Manager, players: number) {
  await expect(manager.button(/\. Move to Team/)).toHaveCount(players);
  return Promise.all(
    ['A', 'B'].map((side) => manager.labels(manager.button(new RegExp(`, Team ${side}, `)))),
  );
}

const withInjured = (size: number, id: string) =>
  aDocument({
    players: exactSquad(size).map((one): Player =>
      one.id === id ? { ...one, status: 'injured' } : one,
    ),
  });

journey('check 9: 21 players split 11 and 10, with a keeper each', async ({ manager }) => {
  await manager.startIn(aDocument({ players: exactSquad(21) }), 'Training');
  await expect(manager.text('21 present · 2 keepers')).toBeVisible();
  await manager.tap('Split into 2 teams');
  const first = await sides(manager, 21);
  expect(first.map(({ length }) => length).sort()).toEqual([10, 11]);
  for (const side of first)
    expect(side.filter((label) => label.includes('in goal'))).toHaveLength(1);
  const [a, b] = (await manager.page.getByRole('status').innerText()).match(/\d+/g)!.map(Number);
  expect(Math.abs(a! - b!)).toBeLessThanOrEqual(1);

  await manager.tap('Re-split');
  expect(await sides(manager, 21)).not.toEqual(first);
  await manager.tap('Undo');
  expect(await sides(manager, 21)).toEqual(first);
});

journey('with one keeper, the other side names a stand-in', async ({ manager }) => {
  await manager.startIn(aDocument({ players: exactSquad(8) }), 'Training');
  await manager.tap('Split into 2 teams');
  await expect(manager.text('No keeper')).toHaveCount(1);
  await manager.tap(/^No keeper/);
  await manager.page.getByRole('dialog').getByRole('button').last().click();
  await expect(manager.button(/stand-in keeper/)).toBeVisible();
  await expect(manager.text('No keeper')).toHaveCount(0);
  await manager.tap('New session');
  await expect(manager.text('8 present · 1 keeper')).toBeVisible();
});

journey(
  'a latecomer joins the short side and a leaver comes off, with nobody else moved',
  async ({ manager }) => {
    await manager.startIn(withInjured(10, 'p3'), 'Training');
    await manager.tap('Split into 2 teams');
    const before = await sides(manager, 9);
    await manager.tap("Who's here");
    await manager.tick('Ciara Fallon, Injured');
    await manager.tap('Back to the teams');
    const after = await sides(manager, 10);
    expect(after.map(({ length }) => length)).toEqual([5, 5]);
    expect(after.map((side) => side.filter((label) => !label.startsWith('Ciara')))).toEqual(before);
    await manager.tap("Who's here");
    await manager.tick(/^Ciara Fallon/);
    await manager.tap('Back to the teams');
    expect(await sides(manager, 9)).toEqual(before);
  },
);

journey(
  'a session survives a restart at each stage, and can be evened up, shared and deleted',
  async ({ manager }) => {
    await manager.startIn(aDocument({ players: exactSquad(13) }), 'Training');
    await manager.tick('Ciara Fallon');
    await manager.reopen('Training');
    await expect(manager.text('12 present · 1 keeper')).toBeVisible();
    await manager.tap('Split into 2 teams', /^Orla Devane/);
    const moved = await sides(manager, 12);
    await manager.reopen('Training');
    expect(await sides(manager, 12)).toEqual(moved);

    await expect(manager.text(/^Uneven numbers/)).toBeVisible();
    await manager.tap(/^Even up: move/);
    await expect(manager.text(/^(Even|Close): /)).toBeVisible();
    await manager.tap('Share');
    const image = await manager.share('Share image');
    expect([image.name.slice(0, 19), image.bytes.readUInt32BE(16)]).toEqual([
      'U14-Girls-training-',
      1080,
    ]);

    await manager.tap('Back', 'Earlier sessions', /^Delete the session/);
    await manager.answer('Delete');
    await expect(manager.text('No sessions yet')).toBeVisible();
  },
);

journey('too few to split, and no other draw, each explain themselves', async ({ manager }) => {
  await manager.startIn(aDocument({ players: exactSquad(2) }), 'Training');
  await manager.tap('Tick none');
  await expect(manager.button('Tick at least 2 players to split')).toBeDisabled();
  await manager.tap('Tick all', 'Split into 2 teams', 'Re-split');
  await expect(manager.text('No other draw is as fair as this one')).toBeVisible();
});

journey('an app left open for a week starts a new session', async ({ manager, page }) => {
  await page.clock.setFixedTime('2031-06-03T19:00:00');
  await manager.startIn(aDocument({ players: exactSquad(8) }), 'Training');
  await manager.tap('Split into 2 teams');
  await expect(manager.text('Tue 3 Jun 2031')).toBeVisible();

  await page.clock.setFixedTime('2031-06-10T19:00:00');
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(manager.field('Date')).toHaveValue('2031-06-10');
  await manager.tick(/^Ciara Fallon/);
  await manager.tap('Earlier sessions');
  expect(await manager.labels(manager.button(/^Tue /))).toEqual([
    'Tue 10 Jun 2031, 7 present · Not split',
    'Tue 3 Jun 2031, 8 present · 4 v 4',
  ]);
});
