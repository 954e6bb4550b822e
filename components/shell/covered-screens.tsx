import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';

const onWeb = Platform.OS === 'web';

/**
 * Out of sight and of the keyboard's reach, but with its layout kept. Under `display: none` a
 * list finds that its rows have no height and mounts them all, and Back lays the screen out anew.
 */
export const covered = (
  onWeb ? { visibility: 'hidden', contentVisibility: 'hidden' } : {}
) as ViewStyle;

function WhileFocused({ children }: { children: ReactNode }) {
  return <View style={[styles.screen, !useIsFocused() && styles.covered]}>{children}</View>;
}

export const screenLayout = ({ children }: { children: ReactNode }) => (
  <WhileFocused>{children}</WhileFocused>
);

/** In a browser, a stack leaves the screens under a transparent one for `screenLayout` to hide. */
export const stackProps = {
  screenLayout,
  screenOptions: { headerShown: false, presentation: onWeb ? 'transparentModal' : 'card' },
} as const;

const styles = StyleSheet.create({ screen: { flex: 1 }, covered });
