import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { layout, space } from '@/constants/theme';
import { Icon, type IconName } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

export type ListRowProps = TouchableProps & {
  label: string;
  detail?: string;
  icon?: IconName;
  end?: ReactNode;
  fill?: boolean;
};

export function ListRow({
  label,
  detail,
  icon,
  end = <Icon name="chevron-forward-outline" size={18} ink="muted" />,
  fill,
  style,
  ...props
}: ListRowProps) {
  return (
    <Touchable {...props} style={[styles.row, fill && styles.fill, style]}>
      {icon && <Icon name={icon} size={22} />}
      <Column gap="none" fill>
        <Text>{label}</Text>
        {detail ? (
          <Text size="detail" ink="muted">
            {detail}
          </Text>
        ) : null}
      </Column>
      {end}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.m, minHeight: layout.touch },
  fill: { flex: 1 },
});
