import { screen } from 'expo-router/testing-library';
import { MINUTE } from '@/domain/time/days';
import { setLock } from '@/lib/session/lock';
import {
  fill,
  labelled,
  open,
  openSignedIn,
  press,
  see,
  seeNo,
  setAppState,
  showApp,
  words,
} from './support/app';
import { filesIn } from './support/disk';
import { phone } from './support/phone';
import { relaunch, session, signedIn } from './support/session';

async function withLock(path) {
  await openSignedIn('/settings/lock');
  await press(words.lock.turnOn);
  await see(words.lock.turnOff);
  phone.recognisesOwner = false;
  open(path);
}

function leaveFor(time) {
  setAppState('background');
  phone.clockOffset += time;
  setAppState('active');
}

/** As when Android drops the activity and keeps the process. */
function replaceWindow() {
  screen.unmount();
  phone.windowProtected = false;
  showApp();
}

it('locks after a minute away, and keeps a half-filled form behind the lock', async () => {
  await withLock('/client/edit');
  await fill(words.common.name, 'Анна');
  leaveFor(1000);
  expect(session().locked).toBe(false);

  leaveFor(MINUTE);
  await see(words.problem.not_unlocked);
  await seeNo(words.common.name);
  phone.recognisesOwner = true;
  await press(words.lock.unlock);
  expect(await labelled(words.common.name)).toHaveDisplayValue('Анна');
});

it('is locked and hidden from the switcher in a new window of the running app', async () => {
  await withLock('/search');
  expect(phone.windowProtected).toBe(true);
  replaceWindow();
  await see(words.lock.locked);
  expect(phone.windowProtected).toBe(true);
});

it('starts locked, and lets her in if the phone’s own lock has been removed', async () => {
  await signedIn();
  await setLock(true, words.lock.prompt);
  phone.recognisesOwner = false;
  await relaunch();
  showApp();
  await see(words.problem.not_unlocked);
  phone.hasScreenLock = false;
  await press(words.lock.unlock);
  await see(words.home.empty);
});

it('can’t be turned off by a stranger, or on for a phone with no lock', async () => {
  await withLock('/settings/lock');
  await press(words.lock.turnOff);
  await see(words.problem.not_unlocked);
  expect(session().hasLock).toBe(true);

  phone.hasScreenLock = false;
  await press(words.lock.turnOff);
  await press(words.lock.turnOn);
  await see(words.problem.no_device_lock);
});

it('offers to erase a store whose key is missing, but not one whose key is only locked', async () => {
  await signedIn();
  phone.keychainLocked = true;
  await relaunch();
  showApp();
  await see(words.boot.keyUnavailable.title);
  await seeNo(words.boot.startOver);

  Object.assign(phone, { keychainLocked: false, keychain: new Map() });
  await press(words.common.tryAgain);
  await press(words.boot.startOver);
  await press(words.boot.erase);
  await see(words.signIn.tagline);
  expect(filesIn()).toEqual([]);
});
