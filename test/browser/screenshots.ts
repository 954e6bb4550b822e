// Draws the README's pictures. With --all FOLDER, draws every screen and state at three widths in both languages.
import { parseArgs } from 'node:util';
import { chromium } from '@playwright/test';
import { seedPractice } from '@/dev/seed';
import { chromiumOptions } from '@/scripts/chromium';
import { startTestServer } from '../support/server';
import { MORNING, shiftClock } from './clock';
import exportApp, { DEV_WEB_DIR } from './export-app';
import { Kreslo } from './kreslo';
import { tourStates } from './states-tour';
import { locales, tour, wordsOf } from './tour';

const heights = { 320: 640, 390: 844, 1280: 800 };
const forReadme = ['390-ru-home', '390-ru-entry', '390-ru-money', '1280-ru-calendar-week'];

async function openApp(browser, server, options) {
  const context = await browser.newContext({ ...options, timezoneId: 'Europe/Moscow' });
  await shiftClock(context, server.clock.offset);
  const app = new Kreslo(await context.newPage(), server);
  await app.visit('/');
  return app;
}

async function drawScreenshots() {
  const { all, only = '' } = parseArgs({
    options: { all: { type: 'string' }, only: { type: 'string' } },
  }).values;
  await exportApp();
  const server = await startTestServer({}, { webDir: DEV_WEB_DIR });
  const browser = await chromium.launch(chromiumOptions());
  try {
    for (const [width, height] of Object.entries(heights)) {
      for (const language of ['ru', 'en']) {
        const set = `${width}-${language}`;
        if (all ? !set.includes(only) : !forReadme.some((name) => name.startsWith(set))) continue;
        server.clock.offset = Date.parse(MORNING) - Date.now();
        const viewport = { width: Number(width), height };
        let app = await openApp(browser, server, { viewport, locale: locales.en });
        const { email } = await seedPractice(
          server.context,
          `maria.${language}@example.org`,
          'Europe/Moscow',
          language,
        );
        await app.signIn(email);
        await app.settings();
        await app.pick(wordsOf(language).languageName[language]);
        await app.press(wordsOf(language).common.back);
        const look = async (name) => {
          if (!all && !forReadme.includes(`${set}-${name}`)) return;
          await app.page.waitForTimeout(400);
          await app.page.screenshot({ path: `${all ?? 'docs/screenshots'}/${set}-${name}.png` });
        };
        await tour(app, language, look, { editable: true });
        await app.page.context().close();
        if (!all) continue;
        app = await openApp(browser, server, { viewport, locale: locales[language] });
        await tourStates(app, language, look);
        await app.page.context().close();
      }
    }
  } finally {
    await browser.close();
    await server.stop();
  }
}

void drawScreenshots();
