import { expect, test } from './fixtures';

test('check 2: an overlap is shown before saving, and the meeting still saves', async ({ app }) => {
  await app.addClient('Anna Orlova');
  await app.book({ clients: ['Anna Orlova'], time: '10:00' });
  await app.startBooking({ type: 'Supervision', time: '10:50' });
  await app.seeNo('Overlaps');
  await app.chooseTime('10:30');
  await app.see('Overlaps with another meeting');
  await app.see('10 Mar, 10:00–10:50 · Anna Orlova');
  await app.save();
  await expect(app.meeting('10:00 Anna Orlova')).toBeVisible();
  await expect(app.meeting('10:30 Supervision')).toBeVisible();
});

test('check 3: held and paid offline are two items, which sync on reconnecting', async ({
  app,
  devices,
}) => {
  await app.addClient('Anna Orlova');
  await app.book({ clients: ['Anna Orlova'], time: '10:00', price: '3 000 ₽', weeks: 3 });
  await app.allSent();

  await app.goOffline();
  await app.page.reload();
  await app.tick('Held');
  await app.tick('Paid');
  await app.press('Not sent (2)');
  await app.see('Meeting held: Anna Orlova, 10 Mar');
  await app.see('Payment marked: Anna Orlova, 10 Mar');
  await app.goOnline();
  await app.see('Everything is sent');

  const second = await devices.signedIn(app.email);
  await expect(second.role('checkbox', 'Held')).toBeChecked();
  await expect(second.role('checkbox', 'Paid')).toBeChecked();
});

test('a mark can be undone, and a double tap acts once', async ({ app }) => {
  await app.book({ type: 'Supervision', price: '2000' });
  await app.role('checkbox', 'Held').dblclick();
  await expect(app.role('checkbox', 'Held')).toBeChecked();
  await app.press('Undo');
  await expect(app.role('checkbox', 'Held')).not.toBeChecked();
});

test('check 6: a client is found by a phone in any format, and by alias', async ({ app }) => {
  await app.addClient('Anna Orlova', { Phone: '+7 (912) 000-11-22', Alias: 'Pianist' });
  await app.addClient('Boris Lee', { Phone: '+7 (900) 555-66-77' });
  await app.open('Clients');
  for (const [typed, found] of [
    ['89120001122', 'Anna'],
    ['bor', 'Boris'],
    ['1122', 'Anna'],
    ['900 555', 'Boris'],
    ['pian', 'Anna'],
  ]) {
    await app.fill('Name, alias or phone', typed);
    await expect(app.role('button', /sessions/)).toHaveText([new RegExp(found)]);
  }
});

test('bad values get a message at their field, and nothing typed is lost', async ({ app }) => {
  await app.tab('Clients');
  await app.press('New client');
  await app.fill('Alias', 'Pianist');
  await app.press('Save');
  await app.see('Fill this in');
  await app.press('Back');
  await app.press('Keep editing');
  await expect(app.role('textbox', 'Alias')).toHaveValue('Pianist');
  await app.fill('Name', 'Anna Orlova');
  await app.fill('Tags', 'anxiety');
  await app.save();
  await app.see('anxiety');

  await app.startBooking({
    price: '-500',
    weeks: '0',
    'Length, minutes': '0',
    'Video link': 'javascript:alert(1)',
  });
  await app.press('Save');
  for (const message of [
    'Choose a client',
    'From 1 to 1440 minutes',
    'can’t be negative',
    'begins with https://',
    'From 1 to 520 meetings',
  ])
    await app.see(message);
  await expect(app.role('textbox', 'Price, ₽')).toHaveValue('-500');
});

test('a new meeting takes the client’s last price, length and link, and Join opens the link', async ({
  app,
  server,
}) => {
  const link = `${server.url}/api/health`;
  await app.addClient('Anna Orlova');
  await app.book({
    clients: ['Anna Orlova'],
    price: '3500,50',
    'Length, minutes': '55',
    'Video link': link,
  });
  const opening = app.page.context().waitForEvent('page');
  await app.press('Join');
  await expect(await opening).toHaveURL(link);

  await app.startBooking({ clients: ['Anna Orlova'] });
  await expect(app.role('textbox', 'Price, ₽')).toHaveValue('3500.50');
  await expect(app.role('textbox', 'Length, minutes')).toHaveValue('55');
  await expect(app.role('textbox', 'Video link')).toHaveValue(link);
});

test('a device in another zone is offered the switch, and the day follows it', async ({
  app,
  devices,
}) => {
  await app.book({ type: 'Triad', time: '10:00' });
  await app.allSent();
  const travelling = await devices.signedIn(app.email, { timezoneId: 'Asia/Vladivostok' });
  await expect(travelling.meeting('10:00 Triad')).toBeVisible();
  await travelling.press('Switch');
  await expect(travelling.meeting('17:00 Triad')).toBeVisible();
});
