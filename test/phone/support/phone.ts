export const server = JSON.parse(process.env.PHONE_TEST_SERVER);

const newPhone = () => ({
  clockOffset: server.clockOffset,
  online: true,
  hasSqlCipher: true,
  keychain: new Map(),
  keychainLocked: false,
  hasScreenLock: true,
  recognisesOwner: true,
  allows: { camera: true, microphone: true, notifications: true },
  /** What she will choose in the next picker; null to back out of it. */
  choice: null,
  androidDialog: null,
  speech: '',
  microphoneOn: false,
  bitmaps: 0,
  undeletable: [],
  shownNotifications: [],
  scheduledNotifications: [],
  tappedNotification: null,
  windowProtected: false,
});

/** The state of the device, which the stand-ins share and tests set and read. */
export const phone = newPhone();

export function resetPhone() {
  Object.assign(phone, newPhone());
  hardware.disk.clear();
}

const subscriptions = new Set();

export function listen(event, listener) {
  const subscription = { event, listener, remove: () => subscriptions.delete(subscription) };
  subscriptions.add(subscription);
  return subscription;
}

export function emit(event, value) {
  for (const each of [...subscriptions]) if (each.event === event) each.listener(value);
}

export function setOnline(online) {
  phone.online = online;
  emit('network', { isConnected: online });
}
