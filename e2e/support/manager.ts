import { readFile } from 'node:fs/promises';
import type { Locator, Page } from '@playwright/test';
import { DOUBLE_TAP_MS, DOUBLE_TAP_REACH } from '../../src/utils/doubleTap';
import type { TeamDocument } from '../../src/types';
import { storedEntries } from '../../tests/storedEntries';

type Name = string | RegExp;

/** The app as a manager meets it: things are found by role and label. */
export class Manager {
  private lastPress = { x: -Infinity, y: -Infinity, time: 0 };

  constructor(readonly page: Page) {}

  find(role: Parameters<Page['getByRole']>[0], name: Name): Locator {
    return this.page.getByRole(role, { name, exact: true });
  }

  button(name: Name): Locator {
    return this.find('button', name);
  }

  field(label: string): Locator {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true });
  }

  text(words: Name): Locator {
    return this.page.getByText(words, { exact: true }).filter({ visible: true });
  }

  private async centreOf(control: Locator): Promise<{ x: number; y: number }> {
    await control.scrollIntoViewIfNeeded();
    const { x, y, width, height } = (await control.boundingBox())!;
    return { x: x + width / 2, y: y + height / 2 };
  }

  /** A tap that is meant. Where the last one fell, it waits until the two are no double tap. */
  async press(control: Locator): Promise<void> {
    const { x, y } = await this.centreOf(control);
    const last = this.lastPress;
    if (Math.hypot(x - last.x, y - last.y) <= DOUBLE_TAP_REACH)
      await this.page.waitForTimeout(Math.max(0, last.time + DOUBLE_TAP_MS - Date.now()));
    await control.click();
    this.lastPress = { x, y, time: Date.now() };
  }

  /**
   * Touches, 150 ms apart, the places where these controls are now. Each touch carries its own
   * time, so a busy machine does not stretch the gaps.
   */
  async tapQuickly(...controls: Locator[]): Promise<void> {
    const points = [];
    for (const control of controls) points.push(await this.centreOf(control));
    await this.page.waitForTimeout(DOUBLE_TAP_MS);
    const browser = await this.page.context().newCDPSession(this.page);
    const start = Date.now();
    for (const [at, point] of points.entries()) {
      const timestamp = (start + at * 150) / 1000;
      await browser.send('Input.dispatchTouchEvent', {
        type: 'touchStart',
        touchPoints: [point],
        timestamp,
      });
      await browser.send('Input.dispatchTouchEvent', {
        type: 'touchEnd',
        touchPoints: [],
        timestamp: timestamp + 0.04,
      });
      await this.page.waitForTimeout(150);
    }
    await browser.detach();
    this.lastPress = { ...points.at(-1)!, time: Date.now() };
  }

  doubleTap(control: Locator): Promise<void> {
    return this.tapQuickly(control, control);
  }

  async tap(...names: Name[]): Promise<void> {
    for (const name of names) await this.press(this.button(name));
  }

  async choose(name: Name): Promise<void> {
    await this.press(this.find('radio', name));
  }

  async tick(name: Name): Promise<void> {
    await this.press(this.find('checkbox', name));
  }

  async tab(name: string): Promise<void> {
    await this.press(this.find('tab', name));
  }

  async answer(name: string): Promise<void> {
    await this.press(this.page.getByRole('alertdialog').getByRole('button', { name, exact: true }));
  }

  /** Starts on a phone that already holds these teams. */
  async start(...teams: TeamDocument[]): Promise<void> {
    if (teams.length > 0) {
      await this.page.goto('/metadata.json');
      await this.page.evaluate((entries) => {
        localStorage.clear();
        entries.forEach(([key, value]) => localStorage.setItem(key, value));
      }, storedEntries(teams));
    }
    await this.page.goto('/');
  }

  async openTeam(name = 'U14 Girls', tab?: string): Promise<void> {
    await this.tap(new RegExp(`^${name}, `));
    if (tab) await this.tab(tab);
  }

  async startIn(document: TeamDocument, tab?: string): Promise<void> {
    await this.start(document);
    await this.openTeam(document.team.name, tab);
  }

  async startOnPitch(document: TeamDocument): Promise<void> {
    await this.startIn(document, 'Match Day');
    await this.tap(new RegExp(`^v ${document.matches[0]!.opponent}, `));
  }

  /** Closes the app and opens the team again. */
  async reopen(tab?: string): Promise<void> {
    await this.page.reload();
    await this.openTeam(undefined, tab);
  }

  /** The labels of the places in use, keeper first. */
  fifteen(): Promise<string[]> {
    return this.labels(this.button(/^(Goalkeeper|Midfield|.* (back|forward)), /));
  }

  async labels(found: Locator): Promise<string[]> {
    await found.first().waitFor();
    return found.evaluateAll((all) => all.map((one) => one.getAttribute('aria-label') ?? ''));
  }

  async pickFile(
    button: string,
    name: string,
    buffer: Buffer,
    mimeType = 'application/octet-stream',
  ): Promise<void> {
    const chooser = this.page.waitForEvent('filechooser');
    await this.tap(button);
    await (await chooser).setFiles({ name, mimeType, buffer });
  }

  /** Taps a button that shares a file, which the web build downloads. */
  async share(button: string): Promise<{ name: string; bytes: Buffer }> {
    const started = this.page.waitForEvent('download');
    await this.tap(button);
    const download = await started;
    return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
  }

  /** Enlarges text as a phone's setting would. Call it before starting. */
  async useTextSize(percent: number): Promise<void> {
    await this.page.addInitScript((size) => {
      const sheet = new CSSStyleSheet();
      sheet.replaceSync(`html{-webkit-text-size-adjust:${size}%!important}`);
      document.adoptedStyleSheets = [sheet];
    }, percent);
  }
}
