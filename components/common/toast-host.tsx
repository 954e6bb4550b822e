import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, space } from '@/constants/theme';
import { closeToast, useFeedback } from '@/lib/feedback';
import { Button } from './button';
import { Row } from './layout';
import { Text } from './text';

/** Clears the tab bar and a form's Save button. */
const LIFT = 84;

export function ToastHost() {
  const toast = useFeedback((feedback) => feedback.toast);
  const { bottom } = useSafeAreaInsets();
  if (!toast) return null;
  const { text, tone, action } = toast;

  function act() {
    closeToast({ lapsed: false });
    return action?.run();
  }

  return (
    <View style={[styles.place, { bottom: bottom + LIFT }]}>
      <Row role="alert" aria-live="polite" style={[styles.toast, tone && styles.danger]}>
        <Text size="small" ink="onNavy" style={styles.text}>
          {text}
        </Text>
        {action && <Button small tone="sand" label={action.label} onPress={act} />}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    left: space.l,
    right: space.l,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: '100%',
    padding: space.xs,
    borderRadius: radii.card,
    backgroundColor: colors.text,
    pointerEvents: 'box-none',
  },
  danger: { backgroundColor: colors.danger },
  text: {
    maxWidth: 440,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    pointerEvents: 'none',
  },
});
