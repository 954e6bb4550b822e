import { StyleSheet, View } from 'react-native';
import { colors, radii } from '@/constants/theme';
import { ListRow, type ListRowProps } from './list-row';

type Props = Omit<ListRowProps, 'onPress'> & { value: boolean; onChange(value: boolean): unknown };

/** The whole row is the control, which the platform's own small switch would not allow. */
export function SwitchRow({ value, onChange, ...props }: Props) {
  const track = (
    <View style={[styles.track, value && styles.on]}>
      <View style={styles.thumb} />
    </View>
  );
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      end={track}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 46, padding: 3, borderRadius: radii.round, backgroundColor: colors.outline },
  on: { backgroundColor: colors.navy, alignItems: 'flex-end' },
  thumb: { width: 22, height: 22, borderRadius: radii.round, backgroundColor: colors.paper },
});
