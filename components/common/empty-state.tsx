import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/theme';
import { Icon, type IconName } from './icon';
import { Card } from './layout';
import { Hint, Text } from './text';

type Props = { icon: IconName; title: string; text?: string; children?: ReactNode };

export function EmptyState({ icon, title, text, children }: Props) {
  return (
    <Card gap="s" style={styles.card}>
      <Icon name={icon} size={32} />
      <Text size="strong" center>
        {title}
      </Text>
      {text ? <Hint center>{text}</Hint> : null}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { alignItems: 'center', paddingVertical: space.xl } });
