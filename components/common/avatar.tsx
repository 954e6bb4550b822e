import { StyleSheet, View } from 'react-native';
import { colors, layout, radii } from '@/constants/theme';
import { initialsOf } from '@/domain/people/names';
import { Text } from './text';

export function Avatar({ name }: { name: string }) {
  return (
    <View style={styles.badge} aria-hidden>
      <Text size="strong" ink="navy">
        {initialsOf(name).join('')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: layout.touch,
    height: layout.touch,
    borderRadius: radii.round,
    backgroundColor: colors.sand,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
