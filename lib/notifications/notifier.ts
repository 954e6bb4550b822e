import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from '../i18n';

/** Carries no name, contact or message: it shows on a locked screen. */
export type Notice = { title: string; body: string; path: string };

export type Notifier = {
  askPermission(): Promise<boolean>;
  show(notice: Notice): Promise<void>;
  /** Replaces whatever was scheduled before. */
  schedule(notices: (Notice & { at: number })[]): Promise<void>;
  onOpen(open: (path: string) => void): () => void;
  clear(): Promise<void>;
};

const channelId = 'practice';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

// Android 13 shows no permission prompt until the app has a channel.
const createChannel = () =>
  Platform.OS === 'android' &&
  Notifications.setNotificationChannelAsync(channelId, {
    name: i18n.t('notifications.channel'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });

async function post(notices: (Notice & { at?: number })[]) {
  if (!notices.length || !(await Notifications.getPermissionsAsync()).granted) return;
  await createChannel();
  for (const { title, body, path, at } of notices) {
    await Notifications.scheduleNotificationAsync({
      content: { title, body, sound: 'default', data: { path } },
      // iOS refuses a time that has just passed.
      trigger:
        at && at > Date.now()
          ? { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId }
          : { channelId },
    });
  }
}

let queue = Promise.resolve();

/** One at a time: two that overlapped would both cancel first, and then both add their own. */
function replaceScheduled(notices: (Notice & { at: number })[]) {
  const done = queue.then(async () => {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await post(notices);
  });
  queue = done.catch(() => {});
  return done;
}

export const notifier: Notifier = {
  async askPermission() {
    await createChannel();
    return (await Notifications.requestPermissionsAsync()).granted;
  },

  show: (notice) => post([notice]),

  schedule: replaceScheduled,

  onOpen(open) {
    const follow = (response: Notifications.NotificationResponse | null) => {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      open(String(response.notification.request.content.data?.path));
    };
    follow(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(follow);
    return () => subscription.remove();
  },

  async clear() {
    await replaceScheduled([]);
    await Notifications.dismissAllNotificationsAsync();
  },
};
