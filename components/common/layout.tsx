import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radii, space } from '@/constants/theme';
import { useWide } from '@/hooks/use-wide';

type Props = ViewProps & { gap?: keyof typeof gaps; fill?: boolean };

export function Column({ gap = 'm', fill, style, ...props }: Props) {
  return <View {...props} style={[gaps[gap], fill && styles.fill, style]} />;
}

export function Row({
  gap = 's',
  fill,
  wrap,
  top,
  style,
  ...props
}: Props & { wrap?: boolean; top?: boolean }) {
  return (
    <View
      {...props}
      style={[
        styles.row,
        gaps[gap],
        fill && styles.fill,
        wrap && styles.wrap,
        top && styles.top,
        style,
      ]}
    />
  );
}

export function Card({ style, ...props }: Props) {
  return <Column {...props} style={[cardStyle, style]} />;
}

/** Side by side on a wide screen, one under the other on a phone. */
export function TwoColumns({ main, side }: { main: ReactNode; side: ReactNode }) {
  const wide = useWide();
  return (
    <View style={wide ? [styles.row, styles.top, gaps.l] : gaps.m}>
      <Column style={wide && styles.main}>{main}</Column>
      <Column style={wide && styles.side}>{side}</Column>
    </View>
  );
}

const gaps = StyleSheet.create({
  none: { gap: 0 },
  xs: { gap: space.xs },
  s: { gap: space.s },
  m: { gap: space.m },
  l: { gap: space.l },
});
const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  top: { alignItems: 'flex-start' },
  card: { backgroundColor: colors.card, borderRadius: radii.card, padding: space.l },
  main: { flex: 6 },
  side: { flex: 5 },
});
export const cardStyle = styles.card;
