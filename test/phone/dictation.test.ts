import { screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';
import { MINUTE } from '@/domain/time/days';
import { open, openNewEntry, press, see, setAppState, words } from './support/app';
import { filesHolding, filesIn, temporaryFiles } from './support/disk';
import { phone, setOnline } from './support/phone';
import { eventually, stored } from './support/session';

const SPEECH = 'Клиентка стала лучше спать.';

async function dictate() {
  phone.speech = SPEECH;
  await openNewEntry();
  await press(words.dictation.action);
  await press(words.dictation.start);
}

it.each([
  ['she presses Stop', () => press(words.dictation.stop)],
  ['the app goes to the background', () => setAppState('background')],
  ['she goes back', () => press(words.common.back)],
  ['another screen covers the editor', () => open('/search')],
  ['the screens are dropped', () => screen.unmount()],
])('stops and keeps what was said when %s', async (_case, end) => {
  await dictate();
  await see(words.dictation.listening);
  expect(phone.microphoneOn).toBe(true);
  await end();
  await eventually(async () => expect(await stored('entry')).toMatchObject([{ body: SPEECH }]));
  expect([phone.microphoneOn, temporaryFiles()]).toEqual([false, []]);
});

it('stops at ten minutes and keeps what was said', async () => {
  await dictate();
  await see(words.dictation.listening);
  phone.clockOffset += 8 * MINUTE;
  await see(/^0[89]:\d\d \/ 10:00$/);
  phone.clockOffset += 2 * MINUTE;
  await eventually(async () => expect(await stored('entry')).toMatchObject([{ body: SPEECH }]));
  expect(phone.microphoneOn).toBe(false);
});

it('keeps a recording sealed until there is a network, and deletes it once it is text', async () => {
  await dictate();
  await see(words.dictation.listening);
  setOnline(false);
  await press(words.dictation.stop);
  await see(words.dictation.waiting, { exact: false });
  expect(filesIn('/app/documents/files')).toHaveLength(1);
  expect(filesHolding(SPEECH)).toEqual([]);

  setOnline(true);
  await eventually(() => expect(filesIn('/app/documents/files')).toEqual([]));
  expect(await stored('entry')).toMatchObject([{ body: SPEECH }]);
});

it('explains a denied microphone and leads to the settings', async () => {
  phone.allows.microphone = false;
  await dictate();
  await see(words.dictation.deniedPhone);
  await press(words.dictation.openSettings);
  await eventually(() => expect(Linking.openSettings).toHaveBeenCalled());
  expect(phone.microphoneOn).toBe(false);
});
