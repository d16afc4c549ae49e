const { existsSync } = require('node:fs');
const { delimiter, join } = require('node:path');
const { chromium } = require('@playwright/test');

/** The headless shell comes first, since it opens a page with much less work. */
const NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  'chrome.exe',
];

/** CHROMIUM_PATH, else a Chromium or Chrome on PATH, else Playwright's own if it is installed. */
function findBrowser() {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const onPath = NAMES.flatMap((name) => folders.map((folder) => join(folder, name)));
  return process.env.CHROMIUM_PATH ?? [...onPath, chromium.executablePath()].find(existsSync);
}

const launchOptions = () => ({
  executablePath: findBrowser(),
  args: [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
    '--disable-quic',
    '--no-first-run',
  ],
});

module.exports = { findBrowser, launchOptions };
