import { randomUUID } from 'node:crypto';
import { expect, test } from './fixtures';

async function publishPage(app, slug = `maria-${randomUUID().slice(0, 8)}`) {
  await app.settings('Public page');
  await app.role('switch', 'The page is on').click();
  await app.fill('Your name', 'Maria <b>Sokolova</b>');
  await app.fill('Page address', slug);
  await app.press('Save');
  return slug;
}

async function addInquiry(app, name, contact) {
  await app.open('Inquiries');
  await app.press('Add an inquiry');
  await app.fill('Name', name);
  await app.fill('Phone, e-mail or messenger', contact);
  await app.save();
  await app.press(new RegExp(`^${name}`));
}

test('check 5: an inquiry from the public page appears at once, and becomes a client with a first meeting', async ({
  app,
  browser,
}) => {
  await app.page.evaluate(() => {
    globalThis.notices = [];
    globalThis.Notification = class {
      static permission = 'granted';
      static requestPermission = async () => 'granted';
      close() {}
      constructor(title, { body }) {
        globalThis.notices.push(Object.assign(this, { title, body }));
      }
    };
  });
  await publishPage(app);
  await app.press('Copy the link');
  await app.see('Copied');
  const link = await app.page.evaluate(() => navigator.clipboard.readText());
  await app.home();

  const visitor = await browser.newPage({ javaScriptEnabled: false });
  await visitor.goto(link);
  await expect(visitor.getByRole('heading', { level: 1 })).toHaveText('Maria <b>Sokolova</b>');
  await visitor.getByLabel('Your name').fill('Polina Belova');
  await visitor.getByLabel('Phone, e-mail').fill('8 (912) 345-67-89');
  await visitor.getByLabel('would like to work on').fill('<script>alert(1)</script> I sleep badly');
  await visitor.getByLabel('I agree').check();
  await visitor.getByRole('button').click();
  await expect(visitor.getByRole('status')).toContainText('has been sent');
  await visitor.close();

  await expect(app.role('button', 'New inquiries 1')).toBeVisible();
  await expect
    .poll(() => app.page.evaluate(() => JSON.stringify(globalThis.notices)))
    .toBe('[{"title":"New inquiry","body":"Open Kreslo to read it."}]');
  await app.page.evaluate(() => globalThis.notices[0].onclick());
  await app.see('<script>alert(1)</script> I sleep badly');

  await app.press('Create client + first meeting');
  await app.see('Saving also creates');
  await app.open('Clients');
  await app.see('No clients yet');
  await app.tab('Inquiries');
  await app.press(/^Polina Belova/);
  await app.press('Create client + first meeting');
  await app.save();
  await app.see('Client created');
  await app.seeNo('Create client + first meeting');
  await app.press('Open the client’s card');
  await expect(app.role('button', '8 (912) 345-67-89 Call')).toBeVisible();
  await app.home();
  await expect(app.meeting('10:00 Polina Belova')).toBeVisible();
});

test('a second conversion from an offline device fails in the Outbox, and can be discarded', async ({
  app,
  devices,
}) => {
  await addInquiry(app, 'Polina Belova', '@polina_b');
  const desk = await devices.signedIn(app.email);
  await desk.tab('Inquiries');
  await desk.press(/^Polina Belova/);
  await desk.goOffline();
  for (const device of [app, desk]) {
    await device.press('Create client + first meeting');
    await device.save();
  }
  await desk.addClient('Boris Lee');
  await app.allSent();

  await desk.goOnline();
  await desk.home();
  await desk.press('Not sent (1)');
  await desk.see('already been created from this inquiry');
  await desk.press('Discard');
  await desk.press('Discard', desk.sheet);
  await desk.see('Everything is sent');
  await app.open('Clients');
  await expect(app.role('button', /sessions/)).toHaveText([/Boris Lee/, /Polina Belova/]);
});

test('a known phone offers the existing client, and spam is deleted', async ({ app }) => {
  await app.addClient('Anna Orlova', { Phone: '+7 912 000-11-22' });
  await addInquiry(app, 'Anya', '89120001122');
  await app.see('already has this contact: Anna Orlova');
  await app.press('Mark contacted');
  await app.press('Book this client');
  await app.save();
  await addInquiry(app, 'Cheap loans', 'spam@example.org');
  await app.press('Delete the inquiry');
  await app.see('No inquiries here');
  await app.open('Clients');
  await expect(app.role('button', /sessions/)).toHaveText([/Anna Orlova.*next 10 Mar, 10:00/]);
});

test('a page address that is taken says so, and another can be chosen', async ({
  app,
  devices,
}) => {
  const slug = await publishPage(app);
  await app.see('Copy the link');
  const colleague = await devices.signedIn();
  await publishPage(colleague, slug);
  await colleague.see('This page address is taken');
  await colleague.fill('Page address', `${slug}-2`);
  await colleague.press('Save');
  await colleague.see(`/p/${slug}-2`);
  await colleague.allSent();
});
