import type { Notifier } from './notifier';

const LONGEST_TIMER = 2 ** 31 - 1;

let open = (_path: string) => {};
let timers: ReturnType<typeof setTimeout>[] = [];

export const notifier: Notifier = {
  askPermission: async () => (await globalThis.Notification?.requestPermission()) === 'granted',

  async show({ title, body, path }) {
    if (globalThis.Notification?.permission !== 'granted') return;
    const notification = new Notification(title, { body, tag: path });
    notification.onclick = () => {
      window.focus();
      notification.close();
      open(path);
    };
  },

  async schedule(notices) {
    timers.forEach(clearTimeout);
    timers = notices
      .filter(({ at }) => at - Date.now() < LONGEST_TIMER)
      .map((notice) => setTimeout(() => notifier.show(notice), notice.at - Date.now()));
  },

  onOpen(listener) {
    open = listener;
    return () => void (open = () => {});
  },

  clear: () => notifier.schedule([]),
};
