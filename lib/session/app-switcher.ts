import { randomUUID } from 'expo-crypto';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

/**
 * Android can hide an app from the switcher only by forbidding screenshots too. It can give a
 * running app a new window, which the module would leave unprotected under a key it has seen.
 */
export const hideFromAppSwitcher = () =>
  Platform.OS === 'ios'
    ? enableAppSwitcherProtectionAsync(1)
    : preventScreenCaptureAsync(randomUUID());
