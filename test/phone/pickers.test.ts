import { fileSources, pickFiles, prepareFile } from '@/lib/files/picking';
import { detailsOf, photoOf } from './native/expo-image-manipulator';
import { filesIn, temporaryFiles } from './support/disk';
import { phone } from './support/phone';

const bytesOf = (text) => new TextEncoder().encode(text);

async function take(source, file) {
  phone.choice = [file];
  return prepareFile((await pickFiles(source))[0]);
}

it.each(fileSources)('re-encodes a photo from the %s and leaves no copy of it', async (source) => {
  const bytes = photoOf({ width: 3000, height: 4000, location: 'Москва' });
  const prepared = await take(source, { name: 'Рисунок.HEIC', bytes });
  expect(prepared.name).toBe('Рисунок.jpg');
  expect(detailsOf(prepared.bytes)).toEqual({ width: 1920, height: 2560 });
  expect([temporaryFiles(), phone.bitmaps]).toEqual([[], 0]);
});

it('takes a PDF as it is, and leaves her own file alone', async () => {
  const bytes = bytesOf('%PDF-1.7');
  expect([...(await take('files', { name: 'Договор.pdf', bytes })).bytes]).toEqual([...bytes]);
  expect(filesIn()).toEqual(['/downloads/Договор.pdf']);
});

it.each([
  ['file_type', { bytes: bytesOf('Only a text') }],
  ['file_empty', { bytes: bytesOf('') }],
  ['file_too_large', { bytes: bytesOf('%PDF-1.7'), size: 2 ** 30 }],
  ['image_unreadable', { bytes: photoOf({ width: 1, height: 1 }).subarray(0, 9) }],
])('refuses with %s and leaves no copy', async (code, file) => {
  await expect(take('files', { name: 'scan.pdf', ...file })).rejects.toMatchObject({ code });
  expect(temporaryFiles()).toEqual([]);
});

it.each(fileSources)('gives nothing when she backs out of the %s', async (source) => {
  expect(await pickFiles(source)).toEqual([]);
});

it('says that the camera is denied', async () => {
  phone.allows.camera = false;
  await expect(pickFiles('camera')).rejects.toMatchObject({ code: 'camera_denied' });
});
