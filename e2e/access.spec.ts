import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { expect, journey } from './support/journey';
import { layoutFaults } from './support/layoutFaults';
import { fixturesTour } from './tours/fixtures';
import { importTour } from './tours/import';
import { pitchTour } from './tours/pitch';
import { reviewTour } from './tours/review';
import { squadTour } from './tours/squad';
import { teamsTour } from './tours/teams';
import { trainingTour } from './tours/training';

const TOURS = {
  teams: teamsTour,
  squad: squadTour,
  import: importTour,
  fixtures: fixturesTour,
  pitch: pitchTour,
  training: trainingTour,
  review: reviewTour,
};

/** Roles and contrast do not change with the size, so axe runs on one of them. */
const PHONES = [
  { width: 320, height: 640, percent: 100 },
  { width: 360, height: 640, percent: 200 },
  { width: 390, height: 800, percent: 100, runsAxe: true },
];

async function accessFaults(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0]?.html.slice(0, 160)}`);
}

for (const { width, height, percent, runsAxe } of PHONES) {
  for (const [area, tour] of Object.entries(TOURS)) {
    journey(
      `every ${area} screen is whole and reachable at ${width}×${height} with ${percent}% text`,
      async ({ manager, page }) => {
        journey.setTimeout(300_000);
        await page.setViewportSize({ width, height });
        await manager.useTextSize(percent);
        const faults: string[] = [];

        async function look(name: string): Promise<void> {
          // SHOTS names a folder to keep a picture of each screen in.
          const folder = process.env.SHOTS;
          if (folder) await page.screenshot({ path: `${folder}/${width}/${area}/${name}.png` });
          const found = [
            ...(runsAxe ? await accessFaults(page) : []),
            ...(await page.evaluate(layoutFaults)),
          ];
          faults.push(...found.map((fault) => `${name}: ${fault}`));
        }

        await tour({
          manager,
          look,
          async visit(name, ...taps) {
            await manager.tap(...taps);
            await look(name);
          },
        });

        expect(faults).toEqual([]);
        const heading = await page.getByRole('heading').last().boundingBox();
        expect(heading?.height).toBeGreaterThanOrEqual((14 * percent) / 100);
      },
    );
  }
}
