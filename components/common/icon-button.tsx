import { StyleSheet } from 'react-native';
import { layout, radii } from '@/constants/theme';
import { Icon, type IconName } from './icon';
import { grounds, inkOn, type Tone } from './tones';
import { Touchable, type TouchableProps } from './touchable';

type Props = TouchableProps & { icon: IconName; label: string; tone?: Tone };

export function IconButton({ icon, label, tone = 'plain', style, ...props }: Props) {
  return (
    <Touchable {...props} aria-label={label} style={[styles.button, grounds[tone], style]}>
      <Icon name={icon} ink={inkOn[tone]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: layout.touch,
    height: layout.touch,
    borderRadius: radii.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
