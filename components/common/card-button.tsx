import { StyleSheet } from 'react-native';
import { colors, radii, space } from '@/constants/theme';
import { Touchable, type TouchableProps } from './touchable';

export function CardButton({ selected, style, ...props }: TouchableProps & { selected?: boolean }) {
  return <Touchable {...props} style={[styles.card, selected && styles.selected, style]} />;
}

const styles = StyleSheet.create({
  card: {
    gap: 6,
    padding: space.l - 2,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.navy },
});
