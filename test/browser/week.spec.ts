import { expect, test } from './fixtures';

test('a week of practice ends on the figures worked out by hand', async ({ app, devices }) => {
  test.setTimeout(400_000);
  const on = (day, time) => devices.travelTo(`2027-03-${day}T${time}:00+03:00`);
  const hour = { 'Length, minutes': '60' };

  await test.step('Wednesday 10th: the tax, four clients, their meetings and a package', async () => {
    await app.settings('Self-employed tax');
    await app.role('switch', /^Track receipts/).click();
    await app.save();
    for (const name of ['Anna', 'Boris', 'Gleb', 'Vera']) await app.addClient(name);
    await app.press('Edit client');
    await app.press(/^Time zone:/);
    await app.press(/^Novosibirsk/);
    await app.save();

    await app.book({ clients: ['Anna'], time: '10:00', price: '3000', weeks: 5, ...hour });
    await app.book({
      clients: ['Boris'],
      day: '11 March 2027',
      time: '12:00',
      price: '4000',
      weeks: 3,
      ...hour,
    });
    await app.startBooking({
      clients: ['Vera'],
      day: '15 March 2027',
      time: '09:00',
      price: '3500',
      ...hour,
      'Video link': 'meet.example.org/vera',
    });
    await app.see('Client’s time: 13:00 (Novosibirsk)');
    await app.save();
    await app.startBooking({
      type: 'Group',
      clients: ['Boris', 'Gleb', 'Vera'],
      day: '12 March 2027',
      time: '18:00',
      price: '4500',
    });
    await app.press('Save');
    await app.see('The shares don’t add up');
    await app.press('Split equally');
    await app.save();

    await app.openClient('Anna');
    await app.press('New package');
    await app.fill('Amount, ₽', '11 000');
    await expect(app.text(/Package: 2\s750/)).toHaveCount(4);
    await app.save();
    await app.home();
    await app.tick('Held');
  });

  await test.step('Thursday, with no signal until Monday: Boris cancels late for half the price', async () => {
    await app.goOffline();
    await on(11, '09:00');
    await app.press(/^12:00/);
    await app.press('Cancel meeting');
    await app.press(/^Only this/);
    await app.see('inside your notice period of 24 h');
    await expect(app.role('radio', 'No fee')).toBeChecked();
    await app.pick('Part');
    await app.press('Confirm');
    await app.see('Unpaid');
    await app.home();
  });

  await test.step('Friday: at the group Vera pays, Boris does not, and Gleb is away', async () => {
    await on(12, '20:00');
    await app.press('Payments');
    await app.tick('Held');
    await app.tick('Paid', app.role('group', 'Vera'));
    await app.role('checkbox', 'Attends', app.role('group', 'Gleb')).click();
    await app.press('Confirm');
    await app.see('1 of 2 paid');
  });

  await test.step('Saturday: a new price from the 17th, and time off on the 24th and 25th', async () => {
    await on(13, '11:00');
    await app.open('Money');
    await app.press('New price');
    await app.chooseClients(['Anna', 'Boris']);
    await app.fill('Price, ₽', '5000');
    await app.press(/^From:/);
    await app.press('Earlier', app.sheet);
    await app.press('17 March 2027');
    // Boris on the 18th and 25th, and Anna on 7 April, her only one that is not prepaid.
    await expect(app.text(/→ 5\s000/)).toHaveCount(3);
    await app.save();

    await app.open('Calendar');
    await app.press('Time off');
    await app.chooseDay('First day', '24 March 2027');
    await app.chooseDay('Last day', '25 March 2027');
    await app.save('Save and cancel 2 meetings');
    await app.startBooking({ type: 'Triad', day: '24 March 2027' });
    await app.see('Falls in time off: 24–25 Mar');
    await app.press('Back');
    await app.press('Discard changes');
  });

  await test.step('Monday: Vera gets a reminder in her own time, and her meeting is left unmarked', async () => {
    await on(15, '08:00');
    await app.goOnline();
    await app.press(/^09:00/);
    await app.press('Copy a reminder');
    await app.see('Copied');
    expect(await app.page.evaluate(() => navigator.clipboard.readText())).toBe(
      'Hello! A reminder of our meeting: Monday, 15 March, 13:00 (Novosibirsk).\nhttps://meet.example.org/vera',
    );
    await app.home();
  });

  await test.step('Wednesday 17th: Anna again, then the loose ends', async () => {
    await on(17, '11:30');
    await app.tick('Held', app.meeting('10:00 Anna'));
    await app.press(/^Loose ends/);
    await app.press('Held', app.role('group', 'Past meetings not marked: Vera'));
    await expect(app.role('group', 'Held without a note: Vera')).toBeVisible();
    await app.press('Settle', app.role('group', 'Debts: Vera'));
    await app.press('Mark 3 500 ₽ as paid');
    await app.press('Dismiss', app.role('group', 'Nothing booked: Gleb'));
    await expect(app.role('group', /^Nothing booked/)).toHaveText([/Vera/]);
    await app.allSent();
  });

  const desk = await devices.signedIn(app.email);

  // Paid: Anna on the 10th, 17th and 31st, 3 × 2 750 = 8 250 (the place of the 24th moved to
  // 7 April); Vera 1 500 at the group and 3 500 alone. 13 250 in five meetings.
  // Unpaid: Boris's fee of 2 000 and his 1 500 at the group. Expected: Boris on the 18th, 5 000.
  await desk.tab('Money');
  for (const total of ['Paid 13 250 ₽ (5)', 'Unpaid 3 500 ₽ (2)', 'Expected 5 000 ₽ (1)'])
    await expect(desk.role('button', total)).toBeVisible();

  // Received: the package 11 000, and Vera's 1 500 + 3 500 = 16 000. 4% of it is 640.
  await desk.press('Self-employed tax');
  for (const figure of [/^16\s000\s₽$/, /^640\s₽$/, /^2\s384\s000\s₽ left/, 'No receipt yet (3)'])
    await desk.see(figure);
  await desk.role('checkbox', 'Receipt issued').first().click();
  await desk.see('No receipt yet (2)');

  // Held: Anna twice and Vera once, 180 minutes; the group, 90. The charged cancellation is no session.
  await desk.press('Back');
  await desk.press('Hours of practice');
  await desk.see('Total: 4.5 h');
  await desk.pick('45-minute hours');
  await desk.see('Total: 6 h');

  // Anna paid 11 000 and used 2 × 2 750.
  for (const [name, ...lines] of [
    ['Anna', /Has prepaid 5\s500/, '2 of 4 left'],
    ['Boris', /Owes 3\s500/, '1 session'],
    ['Vera', 'Nothing owed'],
    ['Gleb', 'Nothing owed', '0 sessions'],
  ]) {
    await desk.openClient(name);
    for (const line of lines) await desk.see(line);
  }
});
