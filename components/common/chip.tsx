import { StyleSheet, View } from 'react-native';
import { layout, radii, space } from '@/constants/theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { grounds, inkOn, type Tone } from './tones';
import { Touchable, type TouchableProps } from './touchable';

type Props = { label: string; tone?: Tone; icon?: IconName };

export function Chip({ label, tone = 'quiet', icon, roomy }: Props & { roomy?: boolean }) {
  return (
    <View style={[styles.chip, grounds[tone], roomy && styles.roomy]}>
      <Text size={roomy ? 'label' : 'caption'} ink={inkOn[tone]}>
        {label}
      </Text>
      {icon && <Icon name={icon} size={14} ink={inkOn[tone]} />}
    </View>
  );
}

export function ChipButton({ label, tone, icon, ...props }: Props & TouchableProps) {
  return (
    <Touchable {...props} style={styles.target}>
      <Chip label={label} tone={tone} icon={icon} roomy />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.s,
    paddingVertical: 3,
    borderRadius: radii.control,
  },
  roomy: { paddingHorizontal: space.m, paddingVertical: 7, borderRadius: radii.card },
  target: {
    minHeight: layout.touch,
    minWidth: layout.touch,
    maxWidth: '100%',
    justifyContent: 'center',
  },
});
