import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test as base, chromium, expect } from '@playwright/test';
import { newEmail, startTestServer } from '../support/server';
import { MORNING, shiftClock } from './clock';
import { DEV_WEB_DIR } from './export-app';
import { Kreslo } from './kreslo';

export { expect };

const phone = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: 'Europe/Moscow',
  permissions: ['clipboard-read', 'clipboard-write'],
};

export const test = base.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, provide) => {
      const server = await startTestServer(
        { INQUIRIES_PER_IP_HOUR: '1000' },
        { webDir: DEV_WEB_DIR },
      );
      server.context.settings.PUBLIC_URL = server.url;
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  /** Opens browser profiles, each a device of its own, on one clock with the server. */
  devices: async ({ browser, server, launchOptions }, provide) => {
    const apps = [];
    const folders = [];
    server.clock.offset = Date.parse(MORNING) - Date.now();
    server.processor.mode = 'answer';

    async function openIn(context) {
      await shiftClock(context, server.clock.offset);
      const app = new Kreslo(await context.newPage(), server);
      apps.push(app);
      await app.visit('/');
      return app;
    }

    await provide({
      openIn,
      open: async (options = {}) => openIn(await browser.newContext({ ...phone, ...options })),
      async signedIn(email = newEmail(), options = {}) {
        const app = await this.open(options);
        await app.signIn(email);
        return app;
      },
      /** A browser process of its own, with its profile on disk. */
      async launch(profile?) {
        const folder =
          profile ?? folders[folders.push(await mkdtemp(join(tmpdir(), 'kreslo-profile-'))) - 1];
        return Object.assign(
          await openIn(
            await chromium.launchPersistentContext(folder, { ...launchOptions, ...phone }),
          ),
          { profile: folder },
        );
      },
      async travelTo(moment) {
        server.clock.offset = Date.parse(moment) - Date.now();
        for (const { page } of apps)
          if (!page.isClosed()) await shiftClock(page.context(), server.clock.offset);
      },
    });

    for (const { page } of apps) await page.context().close();
    for (const folder of folders) await rm(folder, { recursive: true, force: true, maxRetries: 5 });
    expect(apps.flatMap(({ consoleErrors }) => consoleErrors)).toEqual([]);
  },

  app: async ({ devices }, provide) => provide(await devices.signedIn()),
});

/** Ends every process of the app's browser at once, as a power cut would. */
export async function kill({ page }) {
  const context = page.context();
  const { processInfo } = await (
    await context.browser().newBrowserCDPSession()
  ).send('SystemInfo.getProcessInfo');
  const closed = context.waitForEvent('close');
  for (const { id } of processInfo.reverse()) {
    try {
      process.kill(id, 'SIGKILL');
    } catch {
      // It went with another.
    }
  }
  await closed;
}
