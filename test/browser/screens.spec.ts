import AxeBuilder from '@axe-core/playwright';
import { seedPractice } from '@/dev/seed';
import { newEmail } from '../support/server';
import { clippedText } from './clipped-text';
import { expect, test } from './fixtures';
import { locales, tour, wordsOf } from './tour';

async function seriousFaults(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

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
    const check = async (screen) =>
      expect
        .soft([...(await seriousFaults(app.page)), ...(await clippedText(app.page))], screen)
        .toEqual([]);
    await app.see('Get a code');
    await check('sign-in');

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
