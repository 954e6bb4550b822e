import { Platform } from 'react-native';
import { listen, phone } from '../support/phone';

export const AndroidImportance = { DEFAULT: 5 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };
export const setNotificationHandler = jest.fn();

const channels = new Set();

export async function setNotificationChannelAsync(id) {
  if (Platform.OS === 'android') channels.add(id);
  else console.debug('Notification channels feature is only supported on Android.');
}

export const getPermissionsAsync = async () => ({ granted: phone.allows.notifications });

/** Android shows no prompt to an app that has no channel. */
export const requestPermissionsAsync = async () =>
  Platform.OS === 'android' && !channels.size ? { granted: false } : getPermissionsAsync();

export async function scheduleNotificationAsync({ content, trigger: { date, channelId } }) {
  if (Platform.OS === 'android' && !channels.has(channelId)) throw new Error('No such channel');
  if (Platform.OS === 'ios' && date <= Date.now()) throw new Error('The time must be ahead');
  if (date > Date.now()) phone.scheduledNotifications.push({ content, date });
  else phone.shownNotifications.push({ content });
}

export const cancelAllScheduledNotificationsAsync = async () =>
  void (phone.scheduledNotifications = []);
export const dismissAllNotificationsAsync = async () => void (phone.shownNotifications = []);
export const getLastNotificationResponse = () => phone.tappedNotification;
export const clearLastNotificationResponse = () => void (phone.tappedNotification = null);
export const addNotificationResponseReceivedListener = (listener) =>
  listen('notification tapped', listener);
