import { useRef, useState, type ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { mayEdit } from '@/lib/editing';
import { showProblem, useFeedback } from '@/lib/feedback';

export type TouchableProps = Omit<PressableProps, 'onPress' | 'style' | 'children'> & {
  onPress(): unknown;
  /** It changes the practice, so in the demo or without access it explains itself instead. */
  edits?: boolean;
  /** Quick taps in a row are all meant, as on a stepper or a checkbox. */
  repeats?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode | ((busy: boolean) => ReactNode);
};

export const DOUBLE_TAP = 400;
const BUSY_AFTER = 150;

let lastTap = { control: {}, at: 0 };

function isSecondTap(control: object, event: { detail?: number } = {}) {
  const previous = lastTap;
  lastTap = { control, at: performance.now() };
  // A browser counts clicks on one spot, even when the first has put another screen there.
  return (
    (event.detail ?? 0) > 1 ||
    (previous.control === control && lastTap.at - previous.at < DOUBLE_TAP)
  );
}

/** Every control is one of these: it acts once on a double tap, and shows any failure. */
export function Touchable({
  onPress,
  edits,
  repeats,
  style,
  children,
  role = 'button',
  ...props
}: TouchableProps) {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  async function press(event?: { nativeEvent?: object }) {
    const repeated = isSecondTap(running, event?.nativeEvent) || running.current;
    if ((repeated && !repeats) || (edits && !mayEdit())) return;
    running.current = true;
    const timer = setTimeout(() => setBusy(!useFeedback.getState().question), BUSY_AFTER);
    await (async () => onPress())().catch(showProblem);
    clearTimeout(timer);
    running.current = false;
    setBusy(false);
  }

  // react-native-web answers Space only on buttons.
  const spaceKey = Platform.OS === 'web' &&
    role !== 'button' && {
      onKeyDown(event: KeyboardEvent) {
        if (event.key !== ' ') return;
        event.preventDefault();
        void press();
      },
    };

  return (
    <Pressable
      {...props}
      {...spaceKey}
      role={role}
      onPress={press}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
    >
      {typeof children === 'function' ? children(busy) : children}
    </Pressable>
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.7 }, disabled: { opacity: 0.5 } });
