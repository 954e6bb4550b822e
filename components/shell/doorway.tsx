import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '@/constants/theme';
import { Column } from '../common/layout';
import { Text } from '../common/text';
import { BrandMark } from './brand';

type Props = { title: string; text: string; children: ReactNode };

/** The frame of every screen that stands before the practice. */
export function Doorway({ title, text, children }: Props) {
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      role="main"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.page, { paddingBottom: space.xl + bottom }]}
    >
      <Column gap="s" style={styles.greeting}>
        <BrandMark size={80} />
        <Text size="title" role="heading" aria-level={1} center>
          {title}
        </Text>
        <Text ink="muted" center>
          {text}
        </Text>
      </Column>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: space.m,
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    padding: 20,
  },
  greeting: { alignItems: 'center', marginBottom: space.m },
});
