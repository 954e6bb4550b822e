import { readFileSync } from 'node:fs';
import { FIXED_TRANSCRIPT } from '@/dev/fixtures';
import { newEmail, signIn } from '../support/server';
import { expect, test } from './fixtures';

const drawing = readFileSync('server/demo/files/drawing.jpg');
const diary = {
  name: 'Дневник сна.pdf',
  mimeType: 'application/pdf',
  buffer: readFileSync('server/demo/files/diary-ru.pdf'),
};

/** The 1200×900 drawing as a camera would tag it: turned a quarter, and with a place. */
function taggedPhoto() {
  const orientation = Buffer.from('4d4d002a00000008000101120003000000010006000000000000', 'hex');
  const exif = Buffer.concat([Buffer.from('Exif\0\0'), orientation, Buffer.from('GPS 55.7558N')]);
  const buffer = Buffer.concat([
    drawing.subarray(0, 2),
    Buffer.from([0xff, 0xe1, 0, exif.length + 2]),
    exif,
    drawing.subarray(2),
  ]);
  return { name: 'Рисунок.jpeg', mimeType: 'image/jpeg', buffer };
}

async function newEntry(app) {
  await app.press('All entries');
  await app.press('New entry');
}

test('a photo and a Russian PDF attached offline open on a second device, and the PDF is found by a word in it', async ({
  app,
  devices,
  server,
}) => {
  await app.goOffline();
  await newEntry(app);
  await app.attach([taggedPhoto(), diary]);
  await expect(app.text('not sent yet')).toHaveCount(2);
  await app.goOnline();
  await expect(app.text('Uploaded')).toHaveCount(2);

  const desk = await devices.signedIn(app.email);
  await desk.press('Search');
  await desk.fill('A word, a name or a phone', 'акварель');
  await desk.see('акварелью');
  await desk.press(/^Дневник сна.pdf/);
  const inked = (canvas) =>
    canvas
      .getContext('2d')
      .getImageData(0, 0, canvas.width, canvas.height)
      .data.some((value, index, all) => value < 60 && all[index | 3] === 255);
  await expect.poll(() => desk.role('img', 'Page 1 of 1').evaluate(inked)).toBe(true);

  await desk.home();
  await desk.press('All entries');
  await desk.press(/^My own note/);
  await desk.press(/^Рисунок.jpg/);
  await expect
    .poll(() =>
      desk.page
        .getByAltText('Рисунок.jpg')
        .evaluate((image) => [image.naturalWidth, image.naturalHeight]),
    )
    .toEqual([900, 1200]);
  await desk.press('Zoom in');
  await desk.see('150%');

  const stored = await (
    await signIn(server, app.email)
  ).api.download(desk.page.url().split('/').pop());
  expect(Buffer.from(stored).includes('55.7558')).toBe(false);
});

test('files that can’t be attached are refused with the reason, and a damaged PDF says so', async ({
  app,
}) => {
  await newEntry(app);
  const pdf = (name, buffer) => ({ name, mimeType: 'application/pdf', buffer });
  await app.attach([
    pdf('empty.pdf', Buffer.alloc(0)),
    pdf('program.pdf', Buffer.from('MZ not a document')),
    pdf('huge.pdf', Buffer.concat([diary.buffer, Buffer.alloc(20 * 1024 * 1024)])),
    pdf('torn.pdf', Buffer.from('%PDF-1.7 and nothing more')),
  ]);
  await app.see(
    /empty.pdf: The file is empty.\s+program.pdf: Only images and PDFs.*\s+huge.pdf: The file is larger than 20 MB/,
  );
  await app.press(/^torn.pdf/);
  await app.see('This PDF is damaged');
});

test('a password-protected PDF says so, and a long one shows its last page', async ({ app }) => {
  const locked = `%PDF-1.4\n1 0 obj<</Type/Catalog/Pages 2 0 R>>endobj\n2 0 obj<</Type/Pages/Kids[]/Count 0>>endobj\n3 0 obj<</Filter/Standard/V 1/R 2/P -4/O<${'ab'.repeat(32)}>/U<${'cd'.repeat(32)}>>>endobj\ntrailer<</Root 1 0 R/Encrypt 3 0 R/ID[<01><01>]>>`;
  const printer = await app.page.context().newPage();
  await printer.setContent('<p style="break-after:page">Страница</p>'.repeat(40));
  const long = await printer.pdf();
  await printer.close();

  await newEntry(app);
  await app.attach([
    { ...diary, name: 'locked.pdf', buffer: Buffer.from(locked) },
    { ...diary, name: 'long.pdf', buffer: long },
  ]);
  await app.press(/^locked.pdf/);
  await app.see('protected by a password');
  await app.press('Back');
  await app.press(/^long.pdf/);
  await expect(app.role('img', 'Page 1 of 40')).toBeVisible();
  await app.page.mouse.move(200, 400);
  await app.page.mouse.wheel(0, 100_000);
  await expect(app.role('img', 'Page 40 of 40')).toBeVisible();
});

test('a dropped file and a pasted one are attached', async ({ app }) => {
  await newEntry(app);
  await app.editor.evaluate(
    (area, bytes) => {
      const holding = (name) => {
        const transfer = new DataTransfer();
        transfer.items.add(new File([new Uint8Array(bytes)], name));
        return transfer;
      };
      area.dispatchEvent(
        new DragEvent('drop', { bubbles: true, dataTransfer: holding('dropped.pdf') }),
      );
      area.dispatchEvent(
        new ClipboardEvent('paste', { bubbles: true, clipboardData: holding('pasted.pdf') }),
      );
    },
    [...diary.buffer],
  );
  await expect(app.text('Uploaded')).toHaveCount(2);
});

test('dictated words land at the cursor', async ({ devices }) => {
  const app = await devices.signedIn(newEmail(), { permissions: ['microphone'] });
  await newEntry(app);
  await app.write('Before. After.');
  for (let step = 0; step < ' After.'.length; step++) await app.editor.press('ArrowLeft');
  await app.dictate();
  await expect(app.editor).toHaveValue(`Before. ${FIXED_TRANSCRIPT.en} After.`);
});

test('dictation stops at ten minutes, waits offline through a restart, and is deleted once it is text', async ({
  devices,
}) => {
  const app = await devices.signedIn(newEmail(), { permissions: ['microphone'] });
  await app.goOffline();
  await newEntry(app);
  await app.press('Dictate');
  await app.press('Start dictating');
  await app.see(/00:0[1-9] \/ 10:00/);
  await devices.travelTo('2027-03-10T09:15:00+03:00');
  await app.see('becomes text once there is a connection');

  await app.visit('/journal');
  await app.see('No entries yet');
  await app.goOnline();
  await app.see(FIXED_TRANSCRIPT.en);
  await expect
    .poll(async () => (await app.stored()).files.filter((path) => path.startsWith('files/')))
    .toEqual([]);
});

test('a denied microphone is explained, and typing still works', async ({ app }) => {
  await newEntry(app);
  await app.press('Dictate');
  await app.press('Start dictating');
  await app.see('No access to the microphone');
  await app.press('OK');
  await app.write('Typed instead.');
});

test('search finds other forms of Russian words offline, and takes punctuation as text', async ({
  app,
}) => {
  await app.goOffline();
  await app.addClient('Фёдор Смирнов');
  await app.press('New entry');
  await app.write('Чувствует ТРЕВОГУ из-за ребёнка.');
  await app.home();
  await app.press('Search');
  for (const [typed, group, found] of [
    ['тревога', 'Entries', 'ТРЕВОГУ'],
    ['федор', 'Clients', 'Фёдор'],
    ['ребёнок', 'Entries', 'ребёнка'],
    ['"из-за*', 'Entries', 'из-за'],
  ]) {
    await app.fill('A word, a name or a phone', typed);
    await app.see(new RegExp(`^${found}$`));
    await expect(app.page.getByRole('heading', { level: 2 })).toHaveText([group]);
  }
  await app.press(/^Фёдор Смирнов/);
  await expect(app.editor).toHaveValue('Чувствует ТРЕВОГУ из-за ребёнка.');
});
