import { newEmail } from '../support/server';
import { expect, test } from './fixtures';

test('check 1: a fresh account shows the empty day and zero totals', async ({ app }) => {
  await app.see('No meetings today');
  await expect(app.role('button', /^March 2027/)).toHaveText(
    /Paid0\s₽\s\(0\)Unpaid0\s₽\s\(0\)Expected0\s₽\s\(0\)Net0\s₽/,
  );
  await expect(app.role('button', /^New inquiries/)).toContainText('0');
  await app.tab('Clients');
  await app.see('No clients yet — add one');
});

test('a bad address, a wrong code and an expired code each get their own message', async ({
  devices,
  server,
}) => {
  const app = await devices.open();
  const email = newEmail();
  await app.fill('E-mail', 'anna at example');
  await app.page.keyboard.press('Enter');
  await app.see('Enter an address like');

  await app.fill('E-mail', ` ${email.toUpperCase()} `);
  await app.press('Get a code');
  await app.see(`Sent to ${email}`);
  const submit = async (code) => {
    await app.fill('Code from the e-mail', code);
    await app.page.keyboard.press('Enter');
  };
  await submit(server.inbox.codeFor(email) === '000000' ? '000001' : '000000');
  await app.see('Wrong code');
  await devices.travelTo('2027-03-10T09:15:00+03:00');
  await submit(server.inbox.codeFor(email));
  await app.see('The code has expired');

  await app.press('Send a new code');
  await app.see('A new code in');
  await submit(server.inbox.codeFor(email).replace(/^.../, '$& '));
  await app.see('No meetings today');
});

test('an unreachable server offers to try again and creates nothing', async ({ devices }) => {
  const app = await devices.open();
  await app.fill('E-mail', newEmail());
  await app.goOffline();
  await app.press('Get a code');
  await app.see('can’t be reached');
  expect(await app.stored()).toEqual({ files: [], values: [] });
  await app.goOnline();
  await expect(app.role('button', 'Try again')).toBeVisible();
  await app.role('textbox', 'E-mail').press('Enter');
  await app.see('Code from the e-mail');
});

test('the language follows the device, and a choice outlives a reload', async ({ devices }) => {
  const app = await devices.open({ locale: 'ru-RU' });
  await app.see('Получить код');
  await app.press('English');
  await app.page.reload();
  await app.see('Get a code');
});

test('a second tab says that the first has the store, and can take over', async ({
  app,
  devices,
}) => {
  await app.addClient('Anna Orlova');
  const second = await devices.openIn(app.page.context());
  await second.see('open in another tab');
  await second.press('Work here');
  await app.see('open in another tab');
  await second.see('New inquiries');
  await second.openClient('Anna Orlova');
});

test('check 11: signing out warns of unsent work, then leaves no database and no files', async ({
  devices,
}) => {
  const app = await devices.signedIn(newEmail(), { permissions: ['microphone'] });
  await app.addClient('Anna Orlova');
  await app.goOffline();
  await app.press('New entry');
  await app.write('Unsent words');
  await app.attach('server/demo/files/diary-ru.pdf');
  await app.see('not sent yet');
  await app.dictate();
  await app.see('becomes text once there is a connection');
  const { files } = await app.stored();
  expect(files.filter((path) => path.startsWith('files/'))).toHaveLength(2);
  expect(files.some((path) => path.startsWith('store/'))).toBe(true);

  await app.settings('Sign out');
  for (const line of [
    'Entry saved: Anna Orlova, 10 Mar',
    'File attached: diary-ru.pdf',
    'Dictation',
  ])
    await app.see(line, app.sheet);
  await app.press('Sign out and erase');
  await app.see('Get a code');
  expect(await app.stored()).toEqual({ files: [], values: [] });
});
