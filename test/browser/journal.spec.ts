import { expect, test } from './fixtures';

test.beforeEach(async ({ app }) => {
  await app.addClient('Anna Orlova');
  await app.book({ clients: ['Anna Orlova'], time: '10:00', weeks: 3 });
});

const entriesOn = (app) => app.role('button', /^(Meeting|Note) \d+ Mar/);

test('an entry started on one device is continued on another as the same entry', async ({
  app,
  devices,
}) => {
  await app.press('Journal');
  await app.write('Started on the phone.');
  const desk = await devices.signedIn(app.email);
  await desk.press('Journal');
  await expect(desk.editor).toHaveValue('Started on the phone.');
  await desk.write('Started on the phone. Finished at the desk.');
  await expect(app.editor).toHaveValue('Started on the phone. Finished at the desk.');
  await app.openClient('Anna Orlova');
  await expect(entriesOn(app)).toHaveCount(1);
});

test('two offline edits leave a conflicted copy, lose no text, and can be resolved', async ({
  app,
  devices,
}) => {
  await app.press('Journal');
  await app.write('Common beginning.');
  const desk = await devices.signedIn(app.email);
  await desk.press('Journal');
  await expect(desk.editor).toHaveValue('Common beginning.');
  for (const [device, ending] of [
    [app, 'From the phone.'],
    [desk, 'From the desk.'],
  ]) {
    await device.goOffline();
    await device.write(`Common beginning. ${ending}`);
  }
  for (const device of [app, desk]) {
    await device.goOnline();
    await device.allSent();
  }

  await app.press('Compare');
  await app.see('From the desk.', app.role('group', 'The entry'));
  await app.see('From the phone.', app.role('group', 'Conflicted copy'));
  await app.press('Keep this one', app.role('group', 'Conflicted copy'));
  await app.press('Delete');
  await desk.openClient('Anna Orlova');
  await expect(entriesOn(desk)).toHaveText([/Common beginning. From the phone./]);
});

test('words typed just before Back or closing the tab are kept', async ({ app, devices }) => {
  await app.press('Journal');
  await app.editor.fill('Before going back.');
  await app.press('Back');
  await app.press('Note');
  await expect(app.editor).toHaveValue('Before going back.');

  await app.editor.fill('Before closing the tab.');
  await app.page.close({ runBeforeUnload: true });
  await expect.poll(() => app.page.isClosed()).toBe(true);
  const reopened = await devices.openIn(app.page.context());
  await reopened.see('New inquiries');
  await reopened.openClient('Anna Orlova');
  await expect(entriesOn(reopened)).toHaveText([/Before closing the tab./]);
});

test('an entry left empty is not kept, and a deletion can be undone', async ({ app }) => {
  await app.openClient('Anna Orlova');
  await app.press('New entry');
  await app.write('Never mind');
  await app.write('');
  await app.press('Back');
  await app.see('No entries yet');

  await app.press('New entry');
  await app.write('Worth keeping');
  await app.press('Delete the entry');
  await app.see('No entries yet');
  await app.press('Undo');
  await entriesOn(app).click();
  await app.press('Delete the entry');
  await app.see('Entry deleted');
  await app.seeNo('Entry deleted');
  await app.allSent();
  await app.page.reload();
  await app.press('All entries');
  await app.see('No entries yet');
});

test('entries have tags, a meeting link, a pinned summary and the previous entry a tap away', async ({
  app,
}) => {
  await app.openClient('Anna Orlova');
  await app.press('New entry');
  await app.write('Sleeps badly.');
  await app.fill('Tags', 'sleep,');
  await app.press('Pin to the client’s card');
  await app.press('Make it the summary');
  await app.press('Back');
  await expect(app.role('button', /^Pinned summary/)).toContainText('Sleeps badly.');

  await app.press('New entry');
  await app.write('About work.');
  await expect(app.role('button', 'Add the tag sleep')).toBeVisible();
  await app.press('Link to a meeting');
  await app.press(/^17 Mar, 10:00/);
  await app.see('Meeting: 17 Mar, 10:00');
  await app.press(/^Previous entry/);
  await expect(app.editor).toHaveValue('Sleeps badly.');

  await app.openClient('Anna Orlova');
  await expect(entriesOn(app)).toHaveCount(2);
  await app.tick('sleep');
  await expect(entriesOn(app)).toHaveText([/Sleeps badly./]);
});

test('an entry says when it is full, and keeps what it had', async ({ app }) => {
  await app.press('Journal');
  await app.write('What fits.');
  await app.editor.fill('слово '.repeat(34_000));
  await app.see('holds up to 200,000 characters');
  await expect(app.editor).toHaveValue('What fits.');
});

test('a failed local write is shown, and the text is saved once it can be', async ({ app }) => {
  await app.press('Journal');
  await expect(app.editor).toBeVisible();
  await app.setDiskFull(true);
  await app.editor.fill('Typed on a full disk.');
  await app.see('could not be saved on this device');
  await app.setDiskFull(false);
  await app.press('Try again');
  await app.see(/· Saved$/);
  await app.page.reload();
  await expect(app.editor).toHaveValue('Typed on a full disk.');
});
