import { expect, journey } from './support/journey';

journey('the README pictures', async ({ manager, page }) => {
  const take = (name: string) => page.screenshot({ path: `docs/pictures/${name}.png` });
  await manager.start();
  await manager.tap('Try a sample squad');
  await take('squad');
  await manager.tab('Match Day');
  await manager.tap(/^v Kilmorna/, 'Auto-fill');
  await take('pitch');
  await manager.tap('Back');
  await manager.tab('Training');
  await manager.tap('Split into 2 teams');
  await expect(manager.button('Re-split')).toBeVisible();
  await take('training');
  await manager.tab('Review');
  await manager.tap(
    'New review',
    /^Raise Catching for Cathal/,
    /^Raise Kicking for Cillian/,
    /^Lower Kicking for Colm/,
  );
  await take('scores');
});
