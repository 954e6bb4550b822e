import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

/** Android can hide an app from the switcher only by forbidding screenshots too. */
export const hideFromAppSwitcher = () =>
  Platform.OS === 'ios' ? enableAppSwitcherProtectionAsync(1) : preventScreenCaptureAsync();
