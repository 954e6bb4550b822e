import { Platform } from 'react-native';
import { phone } from '../support/phone';

const seenKeys = new Set();

export async function preventScreenCaptureAsync(key = 'default') {
  if (!seenKeys.has(key) && Platform.OS === 'android') phone.windowProtected = true;
  seenKeys.add(key);
}

export async function enableAppSwitcherProtectionAsync() {
  if (Platform.OS !== 'ios') throw new Error('Not available on this platform');
  phone.windowProtected = true;
}
