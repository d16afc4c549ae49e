import type { Locator } from '@playwright/test';
import { autoFill, emptyLineup } from '../src/rules';
import { aDocument, aMatch, exactSquad } from '../tests/builders';
import { expect, journey } from './support/journey';
import type { Manager } from './support/manager';

const players = exactSquad(18);
const picked = aDocument({ players, matches: [aMatch(autoFill(emptyLineup(), players))] });

const openStatus = (manager: Manager, name: string) =>
  manager.tap(new RegExp(`^Status.* of ${name}`));

async function injure(manager: Manager, name: string) {
  await openStatus(manager, name);
  await manager.choose('Injured');
}

const toast = (manager: Manager) =>
  manager.page.getByRole('alert').filter({ hasText: 'taken off' });

async function overlap(one: Locator, other: Locator) {
  const [a, b] = [(await one.boundingBox())!, (await other.boundingBox())!];
  return Math.min(a.y + a.height, b.y + b.height) - Math.max(a.y, b.y) > 0;
}

journey(
  "a toast lies clear of the tabs and of the next player's sheet",
  async ({ manager, page }) => {
    await manager.startIn(picked);
    await injure(manager, 'Niamh');
    expect(await overlap(toast(manager), page.getByRole('tablist'))).toBe(false);
    await openStatus(manager, 'Aoife');
    for (const control of [manager.button('Close'), manager.find('radio', 'Injured')])
      expect(await overlap(toast(manager), control)).toBe(false);
  },
);

journey("a toast's Undo goes once it could no longer do all of its job", async ({ manager }) => {
  await manager.startIn(picked);
  await injure(manager, 'Niamh');
  await expect(toast(manager)).toBeVisible();
  await manager.tab('Match Day');
  await expect(toast(manager)).toHaveCount(0, { timeout: 2000 });
});

journey(
  '"Couldn\'t save" stays through a toast and its Undo, until the save lands',
  async ({ manager, page }) => {
    await manager.startIn(picked);
    await page.evaluate(() => {
      Storage.prototype.workingSetItem = Storage.prototype.setItem;
      Storage.prototype.setItem = () => {
        throw new Error('The disk refused.');
      };
    });
    await injure(manager, 'Orla');
    await expect(manager.text("Couldn't save")).toBeVisible();
    await injure(manager, 'Niamh');
    await manager.tap('Undo');
    await manager.tab('More');
    await expect(manager.text("Couldn't save")).toBeVisible();

    await page.evaluate(() => (Storage.prototype.setItem = Storage.prototype.workingSetItem));
    await expect(manager.text("Couldn't save")).toHaveCount(0, { timeout: 15_000 });
    await manager.reopen();
    await expect(manager.button(/^Status.* of Orla Devane.*injured/i)).toBeVisible();
  },
);

journey('a sheet slides up, unless motion is reduced', async ({ manager, page }) => {
  await manager.startIn(picked);
  const slidesUp = async () => {
    await openStatus(manager, 'Aoife');
    const name = await page
      .getByRole('dialog')
      .getByRole('heading')
      .evaluate((heading) => getComputedStyle(heading.parentElement!.parentElement!).animationName);
    await manager.tap('Close');
    return name !== 'none';
  };
  expect(await slidesUp()).toBe(false);
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  expect(await slidesUp()).toBe(true);
});

journey(
  "a header's title is in the middle, whatever stands beside it",
  async ({ manager, page }) => {
    await manager.startIn(picked);
    for (const tab of ['Squad', 'Training', 'More']) {
      await manager.tab(tab);
      const { x, width } = (await manager.find('heading', 'U14 Girls').boundingBox())!;
      expect(x + width / 2).toBeCloseTo(page.viewportSize()!.width / 2, 0);
    }
  },
);
