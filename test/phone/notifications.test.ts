import { HOUR } from '@/domain/time/days';
import en from '@/lib/i18n/locales/en.json';
import { syncInBackground } from '@/lib/notifications/background-task';
import { notifier } from '@/lib/notifications/notifier';
import { boot } from '@/lib/session/lifecycle';
import { signOut } from '@/lib/session/sign-in';
import { useSession } from '@/lib/session/state';
import { BackgroundTaskResult, registeredTask } from './native/expo-background-task';
import { setNotificationHandler } from './native/expo-notifications';
import { emit, phone, server, setOnline } from './support/phone';
import { quit, services, signedIn, stored } from './support/session';

const reminder = (path, at = Date.now() + HOUR) => ({ title: 'Soon', body: '', path, at });
const pathsOf = (notifications) => notifications.map(({ content }) => content.data.path);
const tapOn = (path) => ({ notification: { request: { content: { data: { path } } } } });

beforeAll(() => syncInBackground(services));

describe('the background task', () => {
  it('tells a closed app of an inquiry once, with nothing of what was written', async () => {
    const { slug } = await signedIn({ livedIn: true });
    await quit();
    await hardware.fetch(`${server.url}/api/public/${slug}/inquiries`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({
        name: 'Зоя',
        contact: '+79120001122',
        message: 'Не сплю',
        consent: true,
      }),
    });

    expect(await registeredTask.run()).toBe(BackgroundTaskResult.Success);
    await registeredTask.run();
    const { id } = (await stored('inquiry')).find(({ name }) => name === 'Зоя');
    expect(phone.shownNotifications.map(({ content }) => content)).toEqual([
      {
        title: en.notifications.inquiry,
        body: en.notifications.inquiryText,
        sound: 'default',
        data: { path: `/inquiry/${id}` },
      },
    ]);
  });

  it('asks to run as often as phones allow, and reports a failure', async () => {
    await signedIn();
    setOnline(false);
    expect(registeredTask.minimumInterval).toBe(15);
    expect(await registeredTask.run()).toBe(BackgroundTaskResult.Failed);
  });

  it('leaves the sign-in screen alone while she fetches her code', async () => {
    await boot(services);
    const changed = jest.fn();
    const stopWatching = useSession.subscribe(changed);
    await registeredTask.run();
    stopWatching();
    expect(changed).not.toHaveBeenCalled();
  });
});

it('asks for permission, and shows nothing without it', async () => {
  expect(await notifier.askPermission()).toBe(true);
  phone.allows.notifications = false;
  expect(await notifier.askPermission()).toBe(false);
  await notifier.show(reminder('/a'));
  expect(phone.shownNotifications).toEqual([]);
});

it('shows a banner over the open app', async () => {
  const [{ handleNotification }] = setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
});

it('keeps only the later of two schedules that overlap', async () => {
  await Promise.all([notifier.schedule([reminder('/a')]), notifier.schedule([reminder('/b')])]);
  expect(pathsOf(phone.scheduledNotifications)).toEqual(['/b']);
});

it('shows a reminder whose time has just come, and still schedules the rest', async () => {
  await notifier.schedule([reminder('/a', Date.now()), reminder('/b')]);
  expect([phone.shownNotifications, phone.scheduledNotifications].map(pathsOf)).toEqual([
    ['/a'],
    ['/b'],
  ]);
});

it('follows the tap that started the app once, and later taps as they come', () => {
  const opened = [];
  phone.tappedNotification = tapOn('/inquiry/1');
  notifier.onOpen((path) => opened.push(path))();
  const stop = notifier.onOpen((path) => opened.push(path));
  emit('notification tapped', tapOn('/inquiry/2'));
  stop();
  expect(opened).toEqual(['/inquiry/1', '/inquiry/2']);
});

it('leaves none after sign-out', async () => {
  await signedIn();
  await notifier.show(reminder('/a'));
  await notifier.schedule([reminder('/b')]);
  setOnline(false);
  await signOut(services);
  expect([phone.shownNotifications, phone.scheduledNotifications]).toEqual([[], []]);
});
