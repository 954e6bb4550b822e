import { StyleSheet, View } from 'react-native';
import { layout, radii, space } from '@/constants/theme';
import { Text } from './text';
import { grounds, inkOn } from './tones';
import { Touchable } from './touchable';

type Props<T> = {
  label: string;
  options: readonly T[];
  labelOf(option: T): string;
  value: T | null;
  onChange(value: NoInfer<T>): unknown;
  /** For more options than fit in one row of a phone. */
  wraps?: boolean;
};

export function Segments<T extends string | number>({
  label,
  options,
  labelOf,
  value,
  onChange,
  wraps,
}: Props<T>) {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.row, wraps && styles.wrapping]}>
      {options.map((option) => {
        const tone = option === value ? 'navy' : 'card';
        return (
          <Touchable
            key={option}
            role="radio"
            aria-checked={option === value}
            repeats
            onPress={() => onChange(option)}
            style={[styles.segment, wraps ? styles.natural : styles.equal, grounds[tone]]}
          >
            <Text size="label" ink={inkOn[tone]} center>
              {labelOf(option)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  wrapping: { flexWrap: 'wrap' },
  segment: { minHeight: layout.touch, justifyContent: 'center', borderRadius: radii.control },
  equal: { flex: 1, paddingHorizontal: 2 },
  natural: { flexGrow: 1, paddingHorizontal: space.l },
});
