import { StyleSheet, View } from 'react-native';
import { colors, radii } from '@/constants/theme';
import { Column, Row } from './layout';
import { Text } from './text';

type BarProps = { label: string; value: string; share: number; alarming?: boolean };

export function Bar({ label, value, share, alarming }: BarProps) {
  return (
    <Column gap="xs">
      <Row top>
        <Text size="small" fill>
          {label}
        </Text>
        <Text size="label" ink={alarming ? 'danger' : 'navy'}>
          {value}
        </Text>
      </Row>
      <View style={styles.track}>
        <View
          style={[
            styles.fill,
            alarming && styles.alarming,
            { width: `${Math.min(1, share) * 100}%` },
          ]}
        />
      </View>
    </Column>
  );
}

export function RankedBars({ rows }: { rows: { label: string; value: string; size: number }[] }) {
  const ranked = [...rows].sort((a, b) => b.size - a.size);
  return ranked.map(({ label, value, size }, index) => (
    <Bar key={index} label={label} value={value} share={size / (ranked[0]!.size || 1)} />
  ));
}

const styles = StyleSheet.create({
  track: {
    height: 8,
    borderRadius: radii.round,
    backgroundColor: colors.hairline,
    overflow: 'hidden',
  },
  fill: { height: 8, borderRadius: radii.round, backgroundColor: colors.navy },
  alarming: { backgroundColor: colors.danger },
});
