import { readFile } from 'node:fs/promises';
import { strFromU8, unzipSync } from 'fflate';
import { runStaffRequest } from '@/server/staff/run';
import { expect, test } from './fixtures';

test.beforeEach(async ({ app }) => {
  await app.addClient('Anna Orlova', { Alias: 'Pianist' });
  await app.book({ clients: ['Anna Orlova'], time: '08:00', price: '3000' });
  await app.tick('Held');
  await app.tick('Paid');
  await app.press('Note');
  await app.write('A private thought.');
  await app.allSent();
});

async function erase(app, name) {
  await app.openClient(name);
  await app.press('Edit client');
  await app.press('Erase this client');
  await app.press('Erase for good');
  await app.see('No clients yet');
}

const NOTHING = { files: [], values: [] };

test('an erased client leaves nameless totals, and a stale device can’t bring them back', async ({
  app,
  devices,
}) => {
  const stale = await devices.signedIn(app.email);
  await stale.press('Note');
  await expect(stale.editor).toHaveValue('A private thought.');
  await stale.goOffline();
  await stale.write('A private thought, and another.');

  await erase(app, 'Anna Orlova');
  await app.allSent();
  await stale.goOnline();

  for (const device of [stale, app]) {
    await device.allSent();
    await expect(device.meeting('08:00 Erased client')).toBeVisible();
    await expect(device.role('button', /^March 2027 Paid 3\s000/)).toBeVisible();
    await device.press('Search');
    await device.fill('A word, a name or a phone', 'private');
    await device.see('Nothing found');
  }
});

test('erasing a client offline also removes their files and waiting dictation', async ({ app }) => {
  await app.page.context().grantPermissions(['microphone']);
  await app.goOffline();
  await app.press('Note');
  await app.attach('server/demo/files/diary-ru.pdf');
  await app.dictate();
  await app.see('becomes text once there is a connection');
  const keptFiles = async () =>
    (await app.stored()).files.filter((path) => path.startsWith('files/'));
  expect(await keptFiles()).toHaveLength(2);

  await erase(app, 'Anna Orlova');
  await expect.poll(keptFiles).toEqual([]);
});

test('a device signed out from afar keeps its unsent notes; a lost one erases itself', async ({
  app,
  devices,
}) => {
  const desk = await devices.signedIn(app.email);
  await app.goOffline();
  await app.press('Note');
  await app.write('Not sent yet.');
  await desk.settings('Devices');
  await desk.press('Sign it out');
  await desk.press('Confirm');
  await desk.see('Signed out');

  await app.goOnline();
  await app.see('Please sign in again');
  await app.signIn(app.email);
  await desk.home();
  await desk.press('Note');
  await expect(desk.editor).toHaveValue('Not sent yet.');

  await desk.settings('Devices');
  await desk.press('This device is lost');
  await desk.press('Confirm');
  await app.see('Try demo');
  expect(await app.stored()).toEqual(NOTHING);
});

test('the export needs a code, and works after access has ended', async ({ app, devices }) => {
  await devices.travelTo('2027-04-01T09:00:00+03:00');
  await app.settings('Export');
  await app.press('Get a code');
  await app.enterCode(app.email);
  const downloading = app.page.waitForEvent('download');
  await app.press('Save the archive');
  const files = unzipSync(await readFile(await (await downloading).path()));
  await app.see('The archive is saved');
  expect(strFromU8(files['journal/001 Anna Orlova.txt'])).toContain('A private thought.');
  expect(strFromU8(files['money.csv'])).toContain(
    '10.03.2027;Income;Anna Orlova;3000,00;Paid;10.03.2027',
  );
});

test('deleting the account erases it everywhere', async ({ app, devices }) => {
  const desk = await devices.signedIn(app.email);
  await app.settings('Delete the account');
  await app.press('Get a code');
  await app.enterCode(app.email);
  await app.press('Erase for good');
  for (const device of [app, desk]) {
    await device.see('Try demo');
    expect(await device.stored()).toEqual(NOTHING);
  }
  await app.signIn(app.email, 'No meetings today');
});

test('a passcode stands between a reload and the store, and locks it after a minute away', async ({
  app,
  devices,
}) => {
  await app.press('Set up');
  await app.fill('Passcode', 'quiet armchair');
  await app.fill('The passcode again', 'quiet armchair');
  await app.press('Turn the lock on');
  await app.see('Lock now');

  const unlock = async (passcode) => {
    await app.fill('Passcode', passcode);
    await app.page.keyboard.press('Enter');
  };
  await app.visit('/');
  await unlock('loud sofa');
  await app.see('Wrong passcode');
  expect(await app.page.content()).not.toContain('Orlova');
  await unlock('quiet armchair');
  await app.see('Anna Orlova');

  const setVisibility = (value) =>
    app.page.evaluate((state) => {
      Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, value);
  await setVisibility('hidden');
  await devices.travelTo('2027-03-10T09:30:00+03:00');
  await setVisibility('visible');
  await app.see('Kreslo is locked');
  await app.seeNo('Anna Orlova');
});

test('a store without its key is explained, and pulled again after signing in', async ({ app }) => {
  await app.loseKey();
  await app.see('The key to your data is missing');
  await app.press('Sign in afresh');
  await app.press('Erase and sign in');
  await app.signIn(app.email, 'Anna Orlova');
});

test('one switch shows aliases in place of names', async ({ app }) => {
  await app.settings();
  await app.role('switch', /^Hide names/).click();
  for (const open of [
    () => app.home(),
    () => app.tab('Calendar'),
    () => app.openClient('Pianist'),
  ]) {
    await open();
    await app.see('Pianist');
    await app.seeNo(/Anna|Orlova|private/);
  }
});

test('she sees what staff did with her account', async ({ app, server }) => {
  const run = (command, operands, secret = '') =>
    runStaffRequest(server.context, {
      command,
      operands,
      staff: 'olga',
      secret,
      reason: 'Her request by e-mail',
    });
  const secret = (await run('add-staff', ['olga'])).split('STAFF_SECRET=')[1];
  await run('grant-credits', [app.email, '5'], secret);
  await app.settings();
  await app.see('Credits: 15');
  await app.press('Staff access');
  for (const line of ['Added credits', 'Her request by e-mail', 'olga']) await app.see(line);
});
