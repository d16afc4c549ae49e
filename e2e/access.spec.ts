import { AxeBuilder } from '@axe-core/playwright';
import { expect, journey } from './support/journey';
import { layoutFaults } from './support/layoutFaults';
import { tour } from './support/tour';

for (const viewport of [
  { width: 360, height: 640 },
  { width: 430, height: 932 },
]) {
  for (const percent of [100, 200]) {
    journey(
      `every screen at ${viewport.width}×${viewport.height} with ${percent}% text`,
      async ({ manager, page }, info) => {
        journey.setTimeout(300_000);
        await page.setViewportSize(viewport);
        await page.emulateMedia({ reducedMotion: 'reduce' });
        await manager.useTextSize(percent);
        const faults: string[] = [];

        await tour(manager, async (name) => {
          await page.screenshot({ path: info.outputPath(`${name}.png`) });
          const { violations } = await new AxeBuilder({ page })
            .options({ resultTypes: ['violations'] })
            .setLegacyMode()
            .analyze();
          const serious = violations
            .filter(({ impact }) => impact === 'serious' || impact === 'critical')
            .map(({ id, nodes }) => `${id}: ${nodes[0]?.html.slice(0, 160)}`);
          faults.push(
            ...[...serious, ...(await page.evaluate(layoutFaults))].map(
              (fault) => `${name}: ${fault}`,
            ),
          );
        });

        expect(faults).toEqual([]);
        const heading = await manager.find('heading', 'Backup').boundingBox();
        expect(heading?.height).toBeGreaterThanOrEqual((16 * percent) / 100);
      },
    );
  }
}
