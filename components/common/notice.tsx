import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radii, space } from '@/constants/theme';
import { Icon, type IconName } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { grounds, inkOn } from './tones';

type Props = {
  text: string;
  title?: string;
  tone?: 'sand' | 'danger' | 'quiet' | 'success';
  icon?: IconName;
  children?: ReactNode;
};

export function Notice({ text, title, tone = 'sand', icon, children }: Props) {
  const ink = inkOn[tone];
  return (
    <Column
      gap="s"
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[styles.notice, grounds[tone]]}
    >
      <Row top>
        <Icon
          name={icon ?? (tone === 'danger' ? 'alert-circle-outline' : 'information-circle-outline')}
          size={19}
          ink={ink}
        />
        <Column gap="none" fill>
          {title ? (
            <Text size="label" ink={ink}>
              {title}
            </Text>
          ) : null}
          <Text size="small" ink={ink}>
            {text}
          </Text>
        </Column>
      </Row>
      {children ? <Row wrap>{children}</Row> : null}
    </Column>
  );
}

const styles = StyleSheet.create({ notice: { padding: space.m, borderRadius: radii.card } });
