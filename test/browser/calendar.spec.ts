import { expect, test } from './fixtures';

const agendaDays = (app) => app.page.getByRole('heading', { level: 2 });

async function openAgenda(app) {
  await app.open('Calendar');
  await app.pick('Agenda');
}

test.describe('a weekly series of ten', () => {
  test.beforeEach(async ({ app }) => {
    await app.page.setViewportSize({ width: 390, height: 1700 });
    await app.addClient('Anna Orlova');
    await app.startBooking({ clients: ['Anna Orlova'], time: '10:00', price: '3000', weeks: 10 });
    await app.see('Every week on Wednesdays at 10:00, 10 meetings');
    await app.save();
  });

  test('check 4: cancelling the fourth with “this and following” leaves the first three', async ({
    app,
  }) => {
    await openAgenda(app);
    await expect(agendaDays(app)).toHaveCount(10);
    await app.meeting('10:00 Anna Orlova').nth(3).click();
    await app.press('Cancel meeting');
    await app.press('This and following 7 meetings');
    await expect(agendaDays(app)).toHaveText([
      'Wednesday, 10 March',
      'Wednesday, 17 March',
      'Wednesday, 24 March',
    ]);
  });

  test('rescheduling all of it offline leaves the held meeting where it was', async ({ app }) => {
    await app.goOffline();
    await app.tick('Held');
    await openAgenda(app);
    await app.meeting('10:00 Anna Orlova').nth(2).click();
    await app.press('Reschedule or edit');
    await app.chooseDay('Date', '25 March 2027');
    await app.chooseTime('15:30');
    await app.press('Save');
    await app.press('All 9 meetings');
    await app.see('Every week on Thursdays at 15:30, 10 meetings');
    await app.press('Back');
    await expect(app.meeting('15:30 Anna Orlova')).toHaveCount(9);
    await expect(app.meeting('10:00 Anna Orlova')).toHaveText(/Held/);
  });

  test('one cancelled meeting stays in sight and can be restored; paid money is asked about', async ({
    app,
  }) => {
    await app.tick('Paid');
    await app.press(/^10:00/);
    await app.press('Cancel meeting');
    await app.press(/^Only this/);
    await app.see('already paid');
    await app.pick('Returned');
    await app.press('Confirm');
    await app.press('Back');
    await expect(app.meeting('10:00 Anna Orlova')).toHaveText(/Cancelled/);
    await app.press(/^10:00/);
    await app.press('Restore');
    await expect(app.role('checkbox', 'Paid')).not.toBeChecked();
  });

  test('pausing the client offers to end it', async ({ app }) => {
    await app.tick('Held');
    await app.openClient('Anna Orlova');
    await app.press('Edit client');
    await app.pick('Paused');
    await app.press('Save');
    await app.see('9 meetings', app.sheet);
    await app.press('End the meetings');
    await app.see(/Owes 3\s000/);
    await app.press('Back');
    await app.see('1 session · nothing booked');
  });
});

test('a tap on a free hour books it, and clashing meetings stand side by side', async ({ app }) => {
  await app.tab('Calendar');
  await app.pick('Week');
  await app.press('Book 12 March at 14:00');
  await app.pick('Triad');
  await app.save();
  await app.book({ type: 'Supervision', day: '12 March 2027', time: '14:30' });

  await app.open('Calendar');
  await app.press('Friday, 12 March');
  await app.see('14:30–15:30');
  const [first, second] = await Promise.all(
    ['14:00–15:30 Triad', '14:30–15:30 Supervision'].map((name) =>
      app.role('button', name).boundingBox(),
    ),
  );
  expect(Math.round(first.x + first.width)).toBeLessThanOrEqual(Math.round(second.x));

  await app.pick('Month');
  await app.press('Today');
  await app.see('No meetings');
  await app.press('12 March 2027, 2 meetings');
  await expect(app.meeting('14:00 Triad')).toBeVisible();
});

test('the agenda of a series with no end scrolls on', async ({ app }) => {
  await app.startBooking({ type: 'Triad' });
  await app.role('switch', 'Repeat').click();
  await app.save();
  await openAgenda(app);
  await app.meeting('10:00 Triad').first().hover();
  await expect(async () => {
    await app.page.mouse.wheel(0, 3000);
    await expect(app.text(/ 20(29|3\d)$/).first()).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [100], timeout: 60_000 });
});
