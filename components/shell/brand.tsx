import { StyleSheet, View } from 'react-native';
import Armchair from '@/assets/icons/armchair.svg';
import { colors } from '@/constants/theme';

export function BrandMark({ size }: { size: number }) {
  return (
    <View
      aria-hidden
      style={[styles.mark, { width: size, height: size, borderRadius: size * 0.28 }]}
    >
      <Armchair width={size * 0.7} height={size * 0.7} color={colors.navy} />
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.sand },
});
