import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { dumpDatabase } from '../server/support/stored';
import { newEmail } from '../support/server';
import { expect, kill, test } from './fixtures';

async function openNewEntry(devices) {
  const app = await devices.launch();
  await app.signIn(newEmail());
  await app.press('All entries');
  await app.press('New entry');
  return app;
}

async function reopenEntry(devices, { profile }) {
  const app = await devices.launch(profile);
  await app.press('All entries');
  await app.role('button', /^My own note/).click();
  return app;
}

test('check 7: text typed two seconds before the browser is killed is there on reopening', async ({
  devices,
}) => {
  const app = await openNewEntry(devices);
  await app.goOffline();
  await app.editor.pressSequentially('Не потерять эту мысль');
  await app.page.waitForTimeout(2000);
  await kill(app);
  await expect((await reopenEntry(devices, app)).editor).toHaveValue('Не потерять эту мысль');
});

test('killed twenty times while it writes, the browser loses and doubles nothing that it called saved', async ({
  devices,
}) => {
  test.setTimeout(900_000);
  let app = await openNewEntry(devices);
  for (let round = 1; round <= 20; round++) {
    const saved = `Saved in round ${round}`;
    const inFlight = `${saved}${` and ${round} more`.repeat(3000)}`;
    await app.write(saved);
    await app.editor.fill(inFlight);

    // The worker stops dead at its nth write to a file, so each kill lands inside a transaction.
    const store = app.page.workers().find((worker) => worker.url().includes('store-worker'));
    const halted = app.page.waitForEvent('console', (message) => message.text() === 'halted');
    await store.evaluate((writesLeft) => {
      const { prototype } = FileSystemSyncAccessHandle;
      const { write } = prototype;
      prototype.write = function (...parts) {
        if (writesLeft--) return write.apply(this, parts);
        console.log('halted');
        for (;;);
      };
    }, round % 10);
    await halted;
    await kill(app);

    app = await reopenEntry(devices, app);
    expect([saved, inFlight]).toContain(await app.editor.inputValue());
  }
  await app.allSent();
  await app.press('All entries');
  await expect(app.role('button', /^My own note/)).toHaveCount(1);
});

test('a note’s words are in neither the browser’s profile nor a dump of the database', async ({
  devices,
  server,
}) => {
  const app = await openNewEntry(devices);
  await app.write('сокровенное innermost');
  await app.attach({
    name: 'scan.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('%PDF-1.4 innermost'),
  });
  await app.see('Uploaded');
  await app.page.reload();
  await expect(app.editor).toHaveValue('сокровенное innermost');
  await app.allSent();
  await app.page.context().close();

  const files = (await readdir(app.profile, { recursive: true, withFileTypes: true }))
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name));
  expect(files.some((path) => path.includes('File System'))).toBe(true);
  const contents = [
    ['dump', Buffer.from(await dumpDatabase(server.storage))],
    ...(await Promise.all(files.map(async (path) => [path, await readFile(path)]))),
  ];
  const spellings = ['сокровенное', 'innermost'].flatMap((word) => [
    Buffer.from(word),
    Buffer.from(word, 'utf16le'),
    Buffer.from(word).toString('hex'),
  ]);
  expect(
    contents
      .filter(([, bytes]) => spellings.some((spelling) => bytes.includes(spelling)))
      .map(([where]) => where),
  ).toEqual([]);
});
