import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';

export type PinchableProps = { onPinch(factor: number): void; children: ReactNode };

export function Pinchable({ onPinch, children }: PinchableProps) {
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => onPinch(scaleChange));
  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={pinch}>
        <View style={styles.area}>{children}</View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ area: { flex: 1 } });
