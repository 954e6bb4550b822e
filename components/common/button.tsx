import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, layout, radii, space } from '@/constants/theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { grounds, inkOn, type Tone } from './tones';
import { Touchable, type TouchableProps } from './touchable';

type Props = TouchableProps & {
  label: string;
  detail?: string;
  tone?: Tone;
  icon?: IconName;
  small?: boolean;
  grow?: boolean;
};

export function Button({
  label,
  detail,
  tone = 'navy',
  icon,
  small,
  grow,
  style,
  ...props
}: Props) {
  const ink = inkOn[tone];
  return (
    <Touchable
      {...props}
      style={[
        styles.button,
        grounds[tone],
        tone === 'quiet' && styles.outlined,
        small && styles.small,
        grow && styles.grow,
        style,
      ]}
    >
      {(busy) => (
        <>
          {busy ? (
            <ActivityIndicator size={18} color={colors[ink]} aria-hidden />
          ) : (
            icon && <Icon name={icon} size={small ? 18 : 20} ink={ink} />
          )}
          <View style={styles.words}>
            <Text size={small ? 'label' : 'strong'} ink={ink} center>
              {label}
            </Text>
            {detail ? (
              <Text size="detail" ink={ink} center>
                {detail}
              </Text>
            ) : null}
          </View>
        </>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 52,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderRadius: radii.card,
  },
  outlined: { borderWidth: 1, borderColor: colors.hairline },
  small: {
    minHeight: layout.touch,
    minWidth: layout.touch,
    paddingHorizontal: 14,
    paddingVertical: space.xs,
    borderRadius: radii.control,
  },
  grow: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 10 },
  words: { flexShrink: 1 },
});
