import { strFromU8, unzipSync } from 'fflate';
import { chooseDestination } from '@/lib/export/destination';
import { saveExport } from '@/lib/export/save-export';
import { i18n } from '@/lib/i18n';
import { ru as story } from '@/server/demo/story-ru';
import { filesIn, readFile, temporaryFiles, writeFile } from './support/disk';
import { phone } from './support/phone';
import { device, signedIn } from './support/session';

it('writes the practice straight into the folder that she picks', async () => {
  await signedIn({ livedIn: true });
  phone.choice = '/chosen';
  const wording = { t: i18n.t, language: 'en', timeZone: 'Europe/Moscow' };
  expect(await saveExport(device(), wording, () => {})).toBe(true);

  const archive = unzipSync(readFile('/chosen/kreslo-2027-03-10.zip'));
  const texts = Object.values(archive).map((bytes) => strFromU8(bytes));
  expect(texts.filter((text) => text.includes(story.clients.anna.notes[0]))).toHaveLength(1);
  expect(texts.filter((text) => text.startsWith('BEGIN:VCALENDAR'))).toHaveLength(1);
  expect(temporaryFiles()).toEqual([]);
});

it('puts a second export of the day beside the first', async () => {
  phone.choice = '/chosen';
  writeFile('/chosen/kreslo.zip', [1]);
  (await chooseDestination('kreslo.zip')).write(Uint8Array.of(2));
  expect(filesIn('/chosen').map((path) => [path, ...readFile(path)])).toEqual([
    ['/chosen/kreslo-2.zip', 2],
    ['/chosen/kreslo.zip', 1],
  ]);
});

it('tells backing out of the picker from its failure', async () => {
  expect(await chooseDestination('kreslo.zip')).toBeNull();
  phone.choice = new Error('No activity found to handle the intent');
  await expect(chooseDestination('kreslo.zip')).rejects.toBe(phone.choice);
});
