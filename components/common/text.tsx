import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { colors, typeScale } from '@/constants/theme';

type Props = TextProps & {
  size?: keyof typeof typeScale;
  ink?: Ink;
  center?: boolean;
  fill?: boolean;
  struck?: boolean;
};
export type Ink = keyof typeof inks;

export function Text({
  size = 'body',
  ink = 'text',
  center,
  fill,
  struck,
  style,
  ...props
}: Props) {
  return (
    <NativeText
      maxFontSizeMultiplier={1.6}
      {...props}
      style={[
        styles.text,
        sizes[size],
        inks[ink],
        center && styles.center,
        fill && styles.fill,
        struck && styles.struck,
        style,
      ]}
    />
  );
}

/** A muted line of explanation. */
export const Hint = (props: Props) => <Text size="small" ink="muted" {...props} />;

export const Heading = (props: Props) => (
  <Text size="heading" role="heading" aria-level={2} {...props} />
);

const sizes = StyleSheet.create(typeScale);
const inks = StyleSheet.create({
  text: { color: colors.text },
  muted: { color: colors.muted },
  navy: { color: colors.navy },
  onNavy: { color: colors.onNavy },
  success: { color: colors.success },
  danger: { color: colors.danger },
});
const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0 },
  center: { textAlign: 'center' },
  fill: { flex: 1 },
  struck: { textDecorationLine: 'line-through', color: colors.muted },
});
