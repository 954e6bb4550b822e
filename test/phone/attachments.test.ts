import { readFileSync } from 'node:fs';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Pinchable } from '@/components/attachments/pinchable';
import { photoOf } from './native/expo-image-manipulator';
import { nativeView, openNewEntry, press, see, words } from './support/app';
import { disk, filesHolding, filesIn, readFile, temporaryFiles } from './support/disk';
import { phone } from './support/phone';
import { eventually } from './support/session';

const pdf = {
  name: 'Дневник.pdf',
  bytes: new Uint8Array(readFileSync('server/demo/files/diary-ru.pdf')),
};
const photo = { name: 'Рисунок.jpg', bytes: photoOf({ width: 800, height: 600 }) };

async function attach(source, file) {
  await openNewEntry();
  phone.choice = [file];
  await press(words.attach.action);
  await press(words.fileSource[source]);
  await see(words.upload.done, { exact: false });
}

it('seals a PDF, uploads it, downloads it whole, and shows it from a file that then goes', async () => {
  await attach('files', pdf);
  expect(filesHolding('%PDF')).toEqual([]);
  expect(filesIn('/app/documents/files').map((path) => disk.delete(path))).toEqual([true]);

  await press(new RegExp(pdf.name));
  const { props } = await nativeView('PdfView');
  expect(props.source).toEqual({ uri: expect.stringMatching(/^file:.*\.pdf$/) });
  expect([props.trustAllCerts, props.onPressLink]).toEqual([false, undefined]);
  expect(readFile(props.source.uri)).toEqual(pdf.bytes);

  await press(words.common.back);
  await eventually(() => expect(temporaryFiles()).toEqual([]));
});

it.each([
  ['locked', 'Password required or incorrect password.'],
  ['damaged', 'Load pdf failed. path=/app/cache/1.pdf'],
])('says that a PDF is %s', async (problem, message) => {
  await attach('files', pdf);
  await press(new RegExp(pdf.name));
  const { props } = await nativeView('PdfView');
  act(() => props.onError(new Error(message)));
  await see(words.pdfProblem[problem]);
  expect(temporaryFiles()).toEqual([]);
});

it('shows a photo with no cache, and zooms it on a pinch', async () => {
  await attach('library', photo);
  await press(new RegExp(photo.name));
  await see('100%');
  const area = screen.UNSAFE_getByType(Pinchable);
  fireEvent(area, 'layout', { nativeEvent: { layout: { width: 300, height: 500 } } });
  fireEvent(area, 'pinch', 2);
  const { props } = await nativeView('ExpoImage');
  expect(props).toMatchObject({ cachePolicy: 'none', style: { width: 600, height: 1000 } });
  expect(readFile(props.source)).toEqual(photo.bytes);

  await press(words.common.back);
  await eventually(() => expect(temporaryFiles()).toEqual([]));
});
