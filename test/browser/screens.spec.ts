import AxeBuilder from '@axe-core/playwright';
import { seedPractice } from '@/dev/seed';
import { dispatch } from '@/lib/sync/outbox';
import { createClient } from '../server/support/practice';
import { newDevice, sync } from '../support/device';
import { newEmail, signIn } from '../support/server';
import { clippedText } from './clipped-text';
import { expect, test } from './fixtures';
import { tourStates } from './states-tour';
import { locales, tour, wordsOf } from './tour';

async function seriousFaults(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

const checkOf = (app) => async (screen) =>
  expect
    .soft([...(await seriousFaults(app.page)), ...(await clippedText(app.page))], screen)
    .toEqual([]);

for (const language of ['ru', 'en']) {
  test(`every screen of the demo fits 320 points in ${language}, with no write and no sync call`, async ({
    devices,
  }) => {
    const words = wordsOf(language);
    const app = await devices.open({
      locale: locales[language],
      viewport: { width: 320, height: 640 },
    });
    const calls = new Set();
    app.page.on(
      'request',
      (request) =>
        request.url().includes('/api/') &&
        calls.add(`${request.method()} ${new URL(request.url()).pathname.split('/')[2]}`),
    );
    await app.press(words.signIn.demo);
    await tour(app, language, async (screen) =>
      expect.soft(await clippedText(app.page), screen).toEqual([]),
    );

    await app.tab(words.tabs.index);
    await app.role('checkbox', words.meeting.held).first().click();
    await app.see(words.demo.text);
    expect(await app.stored()).toEqual({ files: [], values: [] });
    await app.press(words.demo.signUp, app.sheet);
    await app.see(words.code.get);
    expect([...calls].sort()).toEqual(['GET about', 'GET demo']);
  });
}

for (const viewport of [
  { width: 320, height: 640 },
  { width: 1280, height: 800 },
]) {
  test(`every screen and form passes axe-core and fits at ${viewport.width} points`, async ({
    devices,
    server,
  }) => {
    test.setTimeout(600_000);
    const app = await devices.open({ viewport });
    const check = checkOf(app);
    const email = newEmail();
    const { slug } = await seedPractice(server.context, email, 'Europe/Moscow');
    await app.signIn(email);
    await app.settings();
    await app.pick('Русский');
    await app.press('Назад');
    await tour(app, 'ru', check, { editable: true });
    await app.visit(`/p/${slug}`);
    await check('public page');
  });

  test(`empty, failed and locked states pass axe-core and fit at ${viewport.width} points`, async ({
    devices,
  }) => {
    const app = await devices.open({ viewport, locale: locales.ru });
    await tourStates(app, 'ru', checkOf(app));
  });
}

test('a sixty-letter name fits a small phone', async ({ devices }) => {
  const name = 'Апполинария-Констанция Владиславовна Преображенская-Воскресенская'.slice(0, 60);
  const app = await devices.signedIn(newEmail(), { viewport: { width: 320, height: 640 } });
  for (const step of [
    () => app.addClient(name),
    () => app.book({ clients: [name] }),
    () => app.press(/^10:00/),
    () => app.open('Clients'),
  ]) {
    await step();
    await app.see(name);
    expect(await clippedText(app.page)).toEqual([]);
  }
});

test('a list under another screen mounts no more rows, takes no focus and keeps its place', async ({
  devices,
  server,
}) => {
  const session = await signIn(server);
  const device = await newDevice(session);
  for (let number = 100; number < 220; number++)
    await dispatch(device, createClient(`Client ${number}`));
  await sync(device);
  const app = await devices.signedIn(session.email);
  const mounted = () => app.page.getByText(/^Client \d+$/).count();
  await app.tab('Clients');
  await app.text('Client 101').hover();
  await app.page.mouse.wheel(0, 100_000);
  await app.press(/^Client 219/);
  await app.see('Pinned summary');

  for (let presses = 0; presses < 30; presses++) {
    await app.page.keyboard.press('Tab');
    expect(await app.page.locator('[aria-hidden=true] :focus').count()).toBe(0);
  }
  expect(await mounted()).toBeLessThan(40);
  await app.press('Back');
  await expect(app.role('button', /^Client 219/)).toBeInViewport();
});

test('a wide window has a rail, and a list beside its detail', async ({ devices }) => {
  const app = await devices.signedIn(newEmail(), { viewport: { width: 1280, height: 800 } });
  await app.addClient('Anna Orlova');
  await app.openClient('Anna Orlova');
  const lefts = await Promise.all(
    [
      app.page.getByRole('tab', { name: 'Clients' }),
      app.role('button', /^Anna Orlova/),
      app.role('button', /^Pinned summary/),
    ].map(async (part) => (await part.boundingBox()).x),
  );
  expect(lefts[1] - lefts[0]).toBeGreaterThan(150);
  expect(lefts[2] - lefts[1]).toBeGreaterThan(300);
});
