import { aDocument } from '../tests/builders';
import { expect, journey } from './support/journey';

/** Stretches an answer over the whole screen, so that it takes the place of any control. */
const spread = (answer: 'first' | 'last') => ({
  content: `dialog button:${answer}-child { position: fixed; inset: 0; width: 100vw; height: 100vh }`,
});

journey('the second half of a double tap does not answer a question', async ({ manager, page }) => {
  await manager.start(aDocument());
  await page.addStyleTag(spread('last'));
  await manager.doubleTap(manager.button('Delete U14 Girls'));
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await manager.answer('Delete');
  await expect(manager.text('Create your first team')).toBeVisible();
});

journey('a double tap on an answer does not reach the page behind', async ({ manager, page }) => {
  await manager.start(aDocument());
  await page.addStyleTag(spread('first'));
  const card = page.locator('[aria-label^="U14 Girls, "]');
  await manager.tap('Delete U14 Girls');
  await manager.doubleTap(card);
  await expect(page.getByRole('alertdialog')).toBeHidden();
  await expect(manager.button('Create team')).toBeVisible();
});

journey('a damaged picture is refused in plain words', async ({ manager }) => {
  await manager.start();
  await manager.tap('Create team');
  await manager.pickFile('Choose crest', 'crest.png', Buffer.from('cut short'), 'image/png');
  await expect(manager.text(/^It may be damaged, or not a picture\./)).toBeVisible();
});
