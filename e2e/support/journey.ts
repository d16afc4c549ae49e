import { test as base, expect } from '@playwright/test';
import { Manager } from './manager';

export { expect };

/** Every journey fails on a console error, and on any request beyond the app's own files. */
export const journey = base.extend<{ manager: Manager }>({
  manager: async ({ page, context, baseURL }, run) => {
    const faults: string[] = [];
    const isOwn = (url: URL) => url.origin === baseURL || ['data:', 'blob:'].includes(url.protocol);
    await context.route(
      (url) => !isOwn(url),
      (route) => {
        faults.push(`Request to ${route.request().url()}`);
        return route.abort();
      },
    );
    page.on('websocket', (socket) => faults.push(`Socket to ${socket.url()}`));
    page.on('pageerror', (error) => faults.push(String(error)));
    page.on('console', (message) => message.type() === 'error' && faults.push(message.text()));
    await run(new Manager(page));
    expect(faults).toEqual([]);
  },
});
