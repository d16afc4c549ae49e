import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { launchOptions } from './scripts/browser.cjs';

const PORT = Number(process.env.PORT ?? 4173);

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  workers: Math.max(3, availableParallelism() - 1),
  timeout: 120_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 360, height: 640 },
    isMobile: true,
    hasTouch: true,
    locale: 'en-IE',
    reducedMotion: 'reduce',
    actionTimeout: 15_000,
    launchOptions: launchOptions(),
  },
  webServer: { command: `node scripts/serve.mjs ${PORT}`, port: PORT },
  projects: [
    { name: 'journeys', testMatch: '*.spec.ts' },
    {
      name: 'pictures',
      testMatch: 'pictures.ts',
      use: { viewport: { width: 390, height: 800 }, deviceScaleFactor: 2 },
    },
  ],
});
