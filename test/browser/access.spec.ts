import { expect, test } from './fixtures';

async function buy(app, product, answer = 'accept') {
  app.page.once('dialog', (dialog) => dialog[answer]());
  await app.press('Buy', app.role('group', product));
}

test('after access ends the practice is read-only, and a purchase opens it again', async ({
  app,
  devices,
}) => {
  await app.addClient('Anna Orlova');
  await devices.travelTo('2027-03-20T09:00:00+03:00');
  await app.home();
  await app.see('Access ends on 24 March.');
  await app.goOffline();
  await app.openClient('Anna Orlova');
  await app.press('New entry');
  await app.write('Written offline, in time.');

  await devices.travelTo('2027-03-25T09:00:00+03:00');
  await expect(app.editor).not.toBeEditable();
  await app.goOnline();
  await app.allSent();
  await app.press('New meeting');
  await app.see('Extend access to make changes', app.sheet);
  await app.press('Not now');

  const desk = await devices.open();
  await desk.signIn(app.email, 'Access ended on 24 March');
  await buy(desk, '1 month of access', 'dismiss');
  await desk.see('The purchase was not made');
  await buy(desk, '6 months of access');
  await desk.see('Access until 25 September');
  await desk.openClient('Anna Orlova');
  await desk.see('Written offline, in time.');
  await app.seeNo('read-only');
});

test('a receipt that could not be delivered is kept and sent again', async ({ app }) => {
  const context = app.page.context();
  await app.settings('Access and credits');
  await context.route('**/api/purchases', (route) => route.abort());
  await buy(app, '30 credits');
  await app.see('Your receipt is saved');
  await app.page.reload();
  await app.see('Credits: 10');
  await context.unrouteAll();
  await app.see('Credits: 40');
});
