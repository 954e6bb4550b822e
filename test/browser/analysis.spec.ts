import { expect, test } from './fixtures';

const NOTE =
  'Говорили с Анной о переезде в Саратов. Ане трудно просить о помощи. Телефон Ивановой 8 912 000-11-22 молчит.';

test.beforeEach(async ({ app }) => {
  await app.addClient('Анна Иванова', { Phone: '+7 (912) 000-11-22' });
  await app.press('New entry');
  await app.write(NOTE);
});

async function choose(app, kind = 'Analysis of an entry') {
  await app.press('Analyze');
  await app.press(new RegExp(`^${kind}`), app.sheet);
}

async function analyse(app) {
  await choose(app);
  await app.press('Send for 1 credit');
}

const lastSent = ({ processor }) =>
  JSON.parse(processor.calls.at(-1).payload.messages.at(-1).content).notes;

test('check 8: an analysis costs one credit, and every line quotes the entry', async ({ app }) => {
  await analyse(app);
  await app.see('not a diagnosis');
  await app.see('Credits: 9');
  const quotes = (await app.text(/^“.*”$/).allTextContents()).map((quote) => quote.slice(1, -1));
  expect(quotes).toHaveLength(await app.page.getByRole('checkbox').count());
  expect(quotes).toEqual(NOTE.slice(0, -1).split('. '));

  const discarded = app.page.getByRole('checkbox').nth(1);
  await discarded.click();
  await expect(discarded).not.toBeChecked();
  await app.press(/^Insert kept/);
  await expect(app.editor).toHaveValue(
    /молчит.\n\nObservations:\n— .*\n\nQuestions to myself:\n— .*$/,
  );
});

test('check 9: the outgoing payload has tokens in place of the name, and is what she was shown', async ({
  app,
  server,
}) => {
  await choose(app);
  await app.text(/^переезде$/).click();
  const shown = await app.text(/^Говорили с .*\[W1\]/).textContent();
  await app.press('Send for 1 credit');
  await app.see('Observations');
  expect(lastSent(server)).toBe(shown);
  expect(shown).toContain('[C1]');
  expect(JSON.stringify(server.processor.calls.at(-1).payload)).not.toMatch(
    /Анн|Ане|Иванов|912|переезд/,
  );

  await app.press('Back');
  await choose(app);
  await expect(app.role('button', 'Stop hiding переезде')).toBeVisible();
});

test('check 10: a failed analysis is refunded', async ({ app, server }) => {
  server.processor.mode = 'fail';
  await analyse(app);
  await app.see('The analysis failed');
  await app.settings('Access and credits');
  await app.see('Credits: 10');
});

test('preparation and review read several entries, and their drafts reach another device', async ({
  app,
  devices,
  server,
}) => {
  await app.press('Back');
  await app.press('New entry');
  await app.write('Стало легче спать.');
  await choose(app, 'Preparation');
  await app.see('From: 10 Mar, 10 Mar');
  await app.press('Send for 1 credit');
  await app.see('Observations');
  expect(lastSent(server)).toMatch(/^Говорили[^]*легче спать.$/);

  await app.press('Back');
  await choose(app, 'Review');
  await app.tick(/Стало легче/);
  await app.press('Continue (1)');
  await app.press('Send for 1 credit');
  await app.see('Observations');
  await app.see('Credits: 8');
  expect(lastSent(server)).toBe('Стало легче спать.');

  const desk = await devices.signedIn(app.email);
  await desk.openClient('Анна Иванова');
  await desk.press(/^Preparation for a meeting/);
  await desk.see('“Говорили с Анной о переезде в Саратов”');
});

test('a job outlives the app being closed, and is charged once', async ({ app }) => {
  const context = app.page.context();
  const answered = new Promise((resolve) =>
    context.route('**/api/analysis', (route) => route.fetch().then(resolve), { times: 1 }),
  );
  await analyse(app);
  await answered;
  await app.page.reload();
  await app.see('“Ане трудно просить о помощи”');
  await app.see('Credits: 9');
});

test('nothing is sent offline, or for a client marked “never send”', async ({ app }) => {
  await app.goOffline();
  await expect(app.role('button', 'Analyze Needs a connection')).toBeDisabled();
  await app.goOnline();
  await app.press('Back');
  await app.press('Edit client');
  await app.role('switch', 'Never send for analysis').click();
  await app.save();
  await expect(app.role('button', 'Analyze Marked “never send”')).toBeDisabled();
});
