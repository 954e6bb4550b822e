import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { space } from '@/constants/theme';
import { Icon, type IconName } from '../common/icon';
import { Text } from '../common/text';
import { Touchable } from '../common/touchable';
import { fieldStyles, Labelled, type LabelProps } from './labelled';

type Props = LabelProps & { shown: string; icon?: IconName; picker(close: () => void): ReactNode };

/** Shows a value, and on a tap its picker. */
export function PickerField({ shown, icon = 'chevron-down-outline', picker, ...labelled }: Props) {
  const [open, setOpen] = useState(false);

  function pick() {
    Keyboard.dismiss();
    setOpen(true);
  }

  return (
    <Labelled {...labelled}>
      <Touchable
        repeats
        aria-label={`${labelled.label}: ${shown}`}
        onPress={pick}
        style={[fieldStyles.box, styles.row, Boolean(labelled.problem) && fieldStyles.wrong]}
      >
        <Text fill>{shown}</Text>
        <Icon name={icon} size={18} />
      </Touchable>
      {open && picker(() => setOpen(false))}
    </Labelled>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
