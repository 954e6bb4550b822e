import { useLayoutEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { useOnAppState } from '@/hooks/use-on-app-state';
import type { OverlayProps } from './overlay';

/**
 * Not a Modal: iOS refuses one that opens as another closes, and a system picker opened at that
 * moment is dismissed in the Modal's place.
 */
export function Overlay({ onClose, children }: OverlayProps) {
  // The blur that hides the app from the switcher lies under this layer.
  const [away, setAway] = useState(false);
  useOnAppState((state) => setAway(state !== 'active'));
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <FullWindowOverlay>
      <View
        collapsable={false}
        aria-hidden={away}
        onAccessibilityEscape={onClose}
        style={[styles.layer, away && styles.away]}
      >
        {children}
      </View>
    </FullWindowOverlay>
  );
}

const styles = StyleSheet.create({ layer: { flex: 1 }, away: { opacity: 0 } });
