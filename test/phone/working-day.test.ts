import DateTimePicker from '@react-native-community/datetimepicker';
import { act, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter, Modal, Platform } from 'react-native';
import { boot } from '@/lib/session/lifecycle';
import {
  fill,
  labelled,
  openSignedIn,
  press,
  see,
  seeNo,
  setAppState,
  showApp,
  withRole,
  words,
} from './support/app';
import { filesIn } from './support/disk';
import { phone, setOnline } from './support/phone';
import {
  allPulled,
  codeFor,
  eventually,
  newAccount,
  onServer,
  services,
  stored,
} from './support/session';

const NOTE = 'Говорили о тревоге перед экзаменом.';

const pickers = {
  async ios(date) {
    const { value, onChange } = await eventually(
      () => screen.UNSAFE_getByType(DateTimePicker).props,
    );
    if (date) act(() => void onChange({ type: 'set' }, date));
    await press(words.common.done);
    return value;
  },
  async android(date) {
    await eventually(() => expect(phone.androidDialog).not.toBeNull());
    const { options, answer } = phone.androidDialog;
    phone.androidDialog = null;
    await act(async () =>
      answer({ action: date ? 'dateSetAction' : 'dismissedAction', timestamp: Number(date) }),
    );
    return new Date(options.value);
  },
};

/** Answers the system's picker, and returns what it opened on. No date is a cancellation. */
async function pick(label, date?) {
  await press(new RegExp(`^${label}:`));
  return pickers[Platform.OS](date);
}

const goBack = () =>
  Platform.OS === 'ios'
    ? press(words.common.back)
    : void act(() => DeviceEventEmitter.emit('hardwareBackPress'));

it('signs in, books, works offline, syncs, searches and signs out', async () => {
  const { email } = await newAccount();
  await boot(services);
  showApp();
  await fill(words.signIn.email, email);
  await press(words.code.get);
  await labelled(words.code.label);
  await fill(words.code.label, await codeFor(email));
  await press(words.signIn.submit);
  await see(words.home.empty);
  await allPulled();

  setOnline(false);
  await press(words.booking.new);
  await press(new RegExp(`^${words.booking.client}:`));
  await fill(words.clients.search, 'Анна');
  await press(/Анна/);
  await withRole('button', `${words.booking.client}: Анна`);
  await pick(words.booking.start, new Date(2025, 0, 15, 9, 0));
  await fill(words.booking.amount, '3000');
  await press(words.common.save);

  for (const mark of [words.meeting.held, words.payment.paid]) {
    await press(mark, 'checkbox');
    await withRole('checkbox', mark, { checked: true });
  }
  await press(/^(Journal|Note)/);
  await fill(words.journal.text, NOTE);
  await see(/· Saved$/);
  await goBack();
  await see(/^Not sent \(5\)/);

  setOnline(true);
  await seeNo(/^Not sent/);
  expect(await onServer('entry')).toMatchObject([{ body: NOTE }]);
  expect(await onServer('meeting')).toMatchObject([
    { status: 'held', amount: 3000_00, start: Date.parse('2027-03-10T09:00+03:00') },
  ]);

  await press(words.search.title);
  await fill(words.search.label, 'тревога');
  await see('тревоге');
  await goBack();

  await press(words.settings.title);
  await press(words.signOut.action);
  await press(words.signOut.confirm);
  await see(words.signIn.tagline);
  expect(filesIn()).toEqual([]);
});

it('takes a day and a time from the system’s pickers, and nothing from a cancelled one', async () => {
  await openSignedIn('/meeting/edit?day=2027-03-10&minutes=600');
  await press(words.meetingType.training, 'radio');
  expect((await pick(words.common.date, new Date(2027, 2, 17, 23, 59))).getDate()).toBe(10);
  expect((await pick(words.booking.start, new Date(2025, 0, 15, 18, 30))).getHours()).toBe(10);
  await pick(words.common.date);
  await fill(/₽$/, '500');
  await press(words.common.save);
  await eventually(async () =>
    expect(await stored('meeting')).toMatchObject([
      { start: Date.parse('2027-03-17T18:30+03:00') },
    ]),
  );
});

it('asks before Back discards what was typed', async () => {
  await openSignedIn('/client/edit');
  await fill(words.common.name, 'Анна');
  await goBack();
  await press(words.form.stay);
  expect(await labelled(words.common.name)).toHaveDisplayValue('Анна');
  await goBack();
  await press(words.form.leave);
  await see(words.home.empty);
});

it('shows a sheet as a dialog on Android, and on iOS as a layer that leaves with the app', async () => {
  await openSignedIn('/settings');
  await press(words.signOut.action);
  await see(words.signOut.text);
  const isDialog = Platform.OS === 'android';
  expect(screen.UNSAFE_queryAllByType(Modal).length > 0).toBe(isDialog);
  setAppState('inactive');
  expect(screen.queryAllByText(words.signOut.text).length > 0).toBe(isDialog);
  setAppState('active');
  await see(words.signOut.text);
});
