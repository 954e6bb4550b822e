import { expect, test } from './fixtures';

test.beforeEach(async ({ app }) => {
  for (const name of ['Anna', 'Boris']) await app.addClient(name);
  await app.book({
    clients: ['Anna'],
    time: '10:00',
    price: '3000',
    weeks: 3,
    'Video link': 'meet.example.org/anna',
  });
});

async function edit(app) {
  await app.home();
  await app.press(/^10:00/);
  await app.press('Reschedule or edit');
}

test('after deleting an entry she can write it anew at once, and a reload brings nothing back', async ({
  app,
}) => {
  await app.press('Journal');
  await app.write('A false start.');
  await app.press('Delete the entry');
  await app.press('Journal');
  await expect(app.editor).toHaveValue('');
  await app.write('Too private to keep.');
  await app.press('Delete the entry');
  await app.see('Entry deleted');
  await app.visit('/journal');
  await app.see('No entries yet');
});

test('an entry deleted elsewhere stays open for the one who is typing in it', async ({
  app,
  devices,
}) => {
  await app.press('Journal');
  await app.write('First words.');
  const desk = await devices.signedIn(app.email);
  await desk.press('Journal');
  await desk.press('Delete the entry');
  await app.see('was deleted on another device');
  await app.write('First words, and more.');
  await desk.press('All entries');
  await desk.see('First words, and more.');
});

test('an hour handed to another client takes along neither the note nor the link', async ({
  app,
}) => {
  await app.press('Journal');
  await app.write('About Anna.');
  await edit(app);
  await app.chooseClients(['Boris']);
  await expect(app.role('textbox', 'Video link')).toHaveValue('');
  await app.press('Save');
  await app.press(/^Only this/);
  await app.press('Journal');
  await expect(app.editor).toHaveValue('');
  await expect(app.page.getByRole('heading', { level: 1 })).toHaveText('Boris');
});

test('a payment is neither handed to another client nor rewritten unasked', async ({ app }) => {
  await app.tick('Paid');
  await edit(app);
  await app.chooseClients(['Boris']);
  await app.press('Save');
  await app.press(/^Only this/);
  await app.see('Unmark the payment first');

  await app.chooseClients(['Anna']);
  await app.fill('Price, ₽', '5000');
  await app.press('Save');
  await app.press(/^Only this/);
  await app.see(/3\s000\s₽ is marked as paid/);
});

test('adding a member to a group keeps its price and shares', async ({ app }) => {
  await app.addClient('Vera');
  await app.startBooking({
    type: 'Group',
    clients: ['Anna', 'Boris'],
    time: '18:00',
    price: '4000',
    Title: 'Wednesdays',
  });
  await app.press('Split equally');
  await app.save();
  await app.press(/^18:00/);
  await app.press('Book the next one');
  await app.chooseClients(['Vera']);
  await app.fill('Vera, ₽', '1500');
  await app.press('Make the price 5 500 ₽');
  await expect(app.role('textbox', 'Title')).toHaveValue('Wednesdays');
  await app.save();
});

test('a client who leaves at the last moment can still be charged for today', async ({ app }) => {
  await app.press(/^10:00/);
  await app.press('Cancel meeting');
  await app.press('This and following 3 meetings');
  await app.pick('Whole');
  await app.press('Confirm');
  await app.see('Meetings cancelled');
  await expect(app.role('button', /^March 2027/)).toContainText(/Unpaid3\s000\s₽\s\(1\)Expected0/);
});

test('a preparation goes into today’s entry, not into what it read', async ({ app }) => {
  await app.openClient('Anna');
  await app.press(/^Pinned summary/);
  await app.write('Sleeps badly.');
  await app.home();
  await app.press('Journal');
  await app.press('Analyze');
  await app.press(/^Preparation/);
  await app.press('Send for 1 credit');
  await app.press(/^Insert kept/);
  await expect(app.editor).toHaveValue(/^Observations:/);
  await app.press('Client’s card');
  await expect(app.role('button', /^Pinned summary/)).toHaveText(/Sleeps badly.$/);
});

test('the browser’s Back asks about typed text, and takes a question away with its screen', async ({
  app,
}) => {
  await app.tab('Clients');
  await app.press('New client');
  await app.fill('Name', 'Vera');
  await app.page.goBack();
  await app.press('Keep editing');
  await expect(app.page).toHaveURL(/client\/edit$/);
  await app.save();

  await app.settings('Sign out');
  await app.sheet.waitFor();
  await app.page.goBack();
  await expect(app.sheet).toHaveCount(0);
});
