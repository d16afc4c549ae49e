import type { Page } from '@playwright/test';
import type { Player } from '../src/types';
import { aDocument, aTeam, daysFromNow, exactSquad } from '../tests/builders';
import { aSession } from '../tests/sessionBuilders';
import { expect, journey } from './support/journey';
import type { Manager } from './support/manager';

journey.use({ viewport: { width: 390, height: 800 } });

const ON_A_SIDE = /\. Move to /;

/** The labels on each side, once all the players are drawn. */
async function sides(manager: Manager, players: number) {
  await expect(manager.button(ON_A_SIDE)).toHaveCount(players);
  const labels = await manager.labels(manager.button(ON_A_SIDE));
  return [...'ABCD']
    .map((side) => labels.filter((label) => label.includes(`, Team ${side}, `)))
    .filter(({ length }) => length > 0);
}

const sizes = (split: string[][]) => split.map(({ length }) => length).sort();

const squadOf = (size: number, changes: Record<string, Partial<Player>> = {}) =>
  aDocument({ players: exactSquad(size).map((one) => ({ ...one, ...changes[one.id] })) });

async function wake(page: Page, time: string) {
  await page.clock.setFixedTime(time);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}

journey('21 players split 11 and 10, with a keeper each', async ({ manager }) => {
  await manager.startIn(aDocument({ players: exactSquad(21) }), 'Training');
  await expect(manager.text('21 present · 2 keepers')).toBeVisible();
  await manager.tap('Split into 2 teams');
  const first = await sides(manager, 21);
  expect(sizes(first)).toEqual([10, 11]);
  for (const side of first)
    expect(side.filter((label) => label.includes('in goal'))).toHaveLength(1);
  const [a, b] = (await manager.page.getByRole('status').innerText()).match(/\d+/g)!.map(Number);
  expect(Math.abs(a! - b!)).toBeLessThanOrEqual(1);

  await manager.tap('Re-split');
  expect(await sides(manager, 21)).not.toEqual(first);
  await manager.tap('Share', 'Back', 'Undo');
  expect(await sides(manager, 21)).toEqual(first);
});

journey('26 split into four, with a latecomer, a move and a restart', async ({ manager }) => {
  await manager.startIn(squadOf(27), 'Training');
  await manager.tick('Ciara Fallon');
  await manager.tap('2 teams');
  await manager.choose(/^4 teams, 6 or 7 a side/);
  await manager.tap('Split into 4 teams');
  const before = await sides(manager, 26);
  expect(sizes(before)).toEqual([6, 6, 7, 7]);

  await manager.tap("Who's here");
  await manager.tick('Ciara Fallon');
  await manager.tap('Back to the teams');
  const after = await sides(manager, 27);
  expect(sizes(after)).toEqual([6, 7, 7, 7]);
  expect(after.map((side) => side.filter((one) => !one.startsWith('Ciara Fallon')))).toEqual(
    before,
  );

  await manager.tap(after[0]!.at(-1)!, /^To Team D, Green/);
  const moved = await sides(manager, 27);
  expect(moved[3]).toHaveLength(after[3]!.length + 1);
  await manager.reopen('Training');
  expect(await sides(manager, 27)).toEqual(moved);

  await manager.tap('4 teams');
  await manager.choose(/^3 teams/);
  expect(sizes(await sides(manager, 27))).toEqual([9, 9, 9]);
  await manager.tap('Earlier sessions', 'New session');
  await expect(manager.button('Split into 3 teams')).toBeVisible();
});

journey(
  '16 names of the list, and both sides of 20, are on screen at once',
  async ({ manager }) => {
    await manager.startIn(squadOf(20, { p15: { isKeeper: false, positions: [] } }), 'Training');
    await expect(manager.page.getByRole('checkbox').nth(15)).toBeInViewport({ ratio: 1 });
    await manager.tap('Split into 2 teams');
    for (const label of (await sides(manager, 20)).map((side) => side.at(-1)!))
      await expect(manager.button(label)).toBeInViewport({ ratio: 1 });
  },
);

journey('a stand-in is named, kept by a re-split, and changed in place', async ({ manager }) => {
  await manager.startIn(squadOf(8), 'Training');
  await manager.tap('Split into 2 teams');
  await expect(manager.text('No keeper')).toHaveCount(1);
  await manager.tap(/^No keeper/);
  await manager.press(manager.page.getByRole('radio').last());
  const standIn = async () =>
    (await manager.labels(manager.button(/stand-in keeper/))).map((label) => label.split(',')[0]);
  const named = await standIn();
  await manager.tap('Re-split');
  expect(await standIn()).toEqual(named);
  await expect(manager.text('No keeper')).toHaveCount(0);

  const names = async () =>
    (await sides(manager, 8)).map((side) => side.map((label) => label.split(',')[0]).sort());
  const before = await names();
  await manager.tap(/^Change stand-in/);
  await manager.press(manager.page.getByRole('radio', { checked: false }).first());
  expect(await standIn()).not.toEqual(named);
  expect(await names()).toEqual(before);
});

journey('a session is evened up, shared and deleted', async ({ manager }) => {
  await manager.startIn(squadOf(12), 'Training');
  await manager.tap('Split into 2 teams', /^Orla Devane/);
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
});

journey('too few to split, an empty side and no other draw each say so', async ({ manager }) => {
  await manager.startIn(squadOf(2), 'Training');
  await manager.tap('Tick none');
  await expect(manager.button('Tick at least 2 players to split')).toBeDisabled();
  await manager.tap('Tick all', 'Split into 2 teams', 'Re-split');
  await expect(manager.text('No other draw is as fair as this one')).toBeVisible();
  await manager.tap(/^Niamh Corrigan/);
  await expect(manager.text('Nobody')).toBeVisible();
  await expect(manager.button(/^No keeper/)).toHaveCount(0);
});

journey(
  'Tick all and Tick none follow the search, and ask before clearing teams',
  async ({ manager }) => {
    await manager.startIn(squadOf(10, { p3: { status: 'injured' } }), 'Training');
    await manager.find('searchbox', 'Search by name').fill('orla');
    await manager.tap('Tick none');
    await expect(manager.text('8 present · 1 keeper')).toBeVisible();
    await manager.tap('Clear search', 'Tick all');
    await expect(manager.find('checkbox', 'Ciara Fallon, Injured')).not.toBeChecked();

    await manager.tap('Split into 2 teams');
    const before = await sides(manager, 9);
    await manager.tap("Who's here", 'Tick none');
    await manager.answer('Untick everyone');
    await expect(manager.text('0 present · 0 keepers')).toBeVisible();
    await manager.tap('Undo', 'Back to the teams');
    expect(await sides(manager, 9)).toEqual(before);
  },
);

journey(
  'a past session is a record until it is edited, and its ticks can be copied',
  async ({ manager }) => {
    const lastWeek = aSession(
      [
        ['p0', 'p1'],
        ['p2', 'p3'],
      ],
      { date: daysFromNow(-7) },
    );
    await manager.startIn({ ...squadOf(8), sessions: [lastWeek] }, 'Training');
    const openIt = () => manager.tap('Earlier sessions', /4 present · 2\sv\s2$/);
    await openIt();
    await expect(manager.text('Niamh Corrigan').last()).toBeVisible();
    await expect(manager.button(ON_A_SIDE)).toHaveCount(0);
    await expect(manager.text(/total|^(Even|Close)/)).toHaveCount(0);

    await manager.tap('Edit', /^Niamh Corrigan/);
    expect(sizes(await sides(manager, 4))).toEqual([1, 3]);
    await expect(manager.text(/total|^Uneven/)).toHaveCount(0);
    await manager.tap('Undo', 'Back to tonight', 'Same as last time');
    await expect(manager.text('4 present · 1 keeper')).toBeVisible();

    await manager.tap('Tick all');
    await openIt();
    await manager.tap('Edit');
    await manager.tab('Squad');
    await manager.tab('Training');
    await expect(manager.text('8 present · 1 keeper')).toBeVisible();
    await openIt();
    await manager.tap('Same ticks tonight');
    await expect(manager.text('4 present · 1 keeper')).toBeVisible();
  },
);

journey(
  'namesakes and a late injury are marked, and hidden ratings stay hidden',
  async ({ manager }) => {
    const { players } = squadOf(7, {
      p1: { nameEn: 'Orla Devane' },
      p3: { status: 'injured' },
      p6: { leftOn: daysFromNow(-1) },
    });
    const sessions = [aSession([], { present: players.slice(0, 6).map(({ id }) => id) })];
    await manager.startIn(
      aDocument({ team: aTeam({ hidesRatings: true }), players, sessions }),
      'Training',
    );
    await expect(manager.text('6 present · 1 keeper · 1 injured or out')).toBeVisible();
    await expect(manager.page.getByRole('checkbox')).toHaveCount(6);
    await expect(manager.find('checkbox', 'Orla Devane #2')).toBeVisible();
    await manager.tap('Split into 2 teams');
    await expect(manager.button(/^Ciara Fallon, .*injured/)).toContainText('Injured');
    await expect(manager.button(/^Orla Devane #3, /)).toBeVisible();
    await expect(manager.page.getByRole('status')).toHaveText(/^(Even|Close)$/);
    expect(await manager.page.locator('body').ariaSnapshot()).not.toMatch(/total/);
    await manager.tap('Share');
    await expect(manager.page.getByTestId('share-card')).toContainText('Orla Devane #2');
  },
);

journey('a double tap acts once, and quick ticks all count', async ({ manager }) => {
  await manager.startIn(squadOf(14), 'Training');
  const boxes = manager.page.getByRole('checkbox');
  await manager.tapQuickly(boxes.nth(2), boxes.nth(4), boxes.nth(6), boxes.nth(7));
  await expect(manager.text('10 present · 1 keeper')).toBeVisible();
  await manager.tap('Split into 2 teams');
  const before = await sides(manager, 10);
  await manager.tap("Who's here");
  await manager.doubleTap(manager.button('Back to the teams'));
  expect(await sides(manager, 10)).toEqual(before);
  await manager.doubleTap(manager.button(before[0]![1]!));
  expect((await sides(manager, 10)).map(({ length }) => length)).toEqual([4, 6]);
});

journey("Back, or leaving the tab, closes Who's here", async ({ manager }) => {
  await manager.startIn(squadOf(6), 'Training');
  await manager.tap('Split into 2 teams', "Who's here", 'All teams');
  await sides(manager, 6);
  await manager.tap("Who's here");
  await manager.tab('Squad');
  await manager.tab('Training');
  await sides(manager, 6);
});

journey(
  'after midnight a tap changes the session on screen, and next week starts afresh',
  async ({ manager, page }) => {
    await page.clock.setFixedTime('2031-06-03T23:50:00');
    await manager.startIn(squadOf(8), 'Training');
    await manager.tap('Split into 2 teams');
    await manager.reopen('Training');
    await manager.tap('Re-split');
    await wake(page, '2031-06-04T00:01:00');
    await expect(manager.text('Editing Tue 3 Jun 2031')).toBeVisible();
    await expect(manager.button('Undo')).toBeEnabled();
    await manager.tap(/^Orla Devane/);
    expect(sizes(await sides(manager, 8))).toEqual([3, 5]);

    await manager.tap("Who's here");
    await manager.find('searchbox', 'Search by name').fill('orla');
    await wake(page, '2031-06-10T19:00:00');
    await expect(manager.field('Date')).toHaveValue('2031-06-10');
    await manager.tick(/^Ciara Fallon/);
    await manager.tap('Earlier sessions');
    expect(await manager.labels(manager.button(/^(Tue|Wed) /))).toEqual([
      'Tue 10 Jun 2031, 7 present · Not split',
      expect.stringMatching(/^Tue 3 Jun 2031, 8 present · [35]\sv\s[35]$/),
    ]);
  },
);

journey(
  'at 200% text a name shows at once, whole, under a heading that stays',
  async ({ manager, page }) => {
    await page.setViewportSize({ width: 360, height: 640 });
    await manager.useTextSize(200);
    await manager.startIn(squadOf(16), 'Training');
    await expect(page.getByRole('checkbox').first()).toBeInViewport({ ratio: 1 });
    await manager.tap('Split into 2 teams');
    await expect(manager.button(ON_A_SIDE).first()).toBeInViewport({ ratio: 1 });
    const [first, last] = [manager.button(ON_A_SIDE).first(), manager.button(ON_A_SIDE).last()];
    expect((await first.boundingBox())!.width).toBeGreaterThan(300);
    await last.scrollIntoViewIfNeeded();
    await expect(manager.find('heading', /^Team B, blue bibs/)).toBeInViewport({ ratio: 1 });
  },
);
