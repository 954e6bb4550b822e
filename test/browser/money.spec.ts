import { expect, test } from './fixtures';

const totals = (app) => app.role('region', 'The month’s totals');

test('check 12: paid, unpaid and net follow the sessions and the rent', async ({ app }) => {
  await app.addClient('Anna Orlova');
  await app.book({ clients: ['Anna Orlova'], time: '10:00', price: '3000' });
  await app.book({ clients: ['Anna Orlova'], time: '12:00' });
  await app.tick('Held', app.meeting('10:00 Anna Orlova'));
  await app.tick('Paid', app.meeting('10:00 Anna Orlova'));
  await app.tick('Held', app.meeting('12:00 Anna Orlova'));
  await app.tab('Money');
  await app.press('New expense');
  await app.fill('Amount, ₽', '1000');
  await app.pick('Room rent');
  await app.save();

  await expect(app.role('button', 'Paid 3 000 ₽ (1)')).toBeVisible();
  await expect(totals(app)).toContainText('Net2 000 ₽');
  await app.press('Unpaid 3 000 ₽ (1)');
  await app.role('checkbox', 'Paid').click();
  await app.see('No such meetings');
  await app.press('Back');
  await expect(totals(app)).toContainText('Net5 000 ₽');
});

test('a debt of an earlier month stays in sight', async ({ app, devices }) => {
  await app.addClient('Anna Orlova');
  await app.book({ clients: ['Anna Orlova'], price: '3000' });
  await app.tick('Held');
  await devices.travelTo('2027-04-02T09:00:00+03:00');
  await app.tab('Money');
  await expect(totals(app)).toContainText('Owed from earlier months: 3 000 ₽');
  await expect(app.role('button', /^Anna Orlova 1 meeting, since 10 Mar/)).toBeVisible();
});

test('her own categories are added, renamed and archived, and expenses edited and deleted', async ({
  app,
}) => {
  await app.tab('Money');
  await app.press('Expense categories');
  await app.press('Add a category');
  await app.fill('Title', 'Books');
  await app.save();
  await app.press('Back');
  await app.press('New expense');
  await app.fill('Amount, ₽', 'a lot');
  await app.pick('Books');
  await app.press('Save');
  await app.see('Enter an amount like');
  await app.fill('Amount, ₽', '1 250,50');
  await app.save();

  await app.press('Expense categories');
  await app.press('Rename');
  await app.fill('Title', 'Reading');
  await app.save();
  await app.press('Archive');
  await app.press('Back');
  await app.press('Reading 10 Mar 1 250.50 ₽');
  await app.fill('Amount, ₽', '900');
  await app.save();
  await expect(app.role('button', 'March 2027, Income 0 ₽, Expense 900 ₽')).toBeVisible();

  await app.press(/^Reading/);
  await app.press('Delete the expense');
  await app.press('Delete');
  await app.see('No expenses this month');
  await app.press('New expense');
  await expect(app.page.getByRole('radio')).toHaveText(['Room rent', 'Supervision']);
});
