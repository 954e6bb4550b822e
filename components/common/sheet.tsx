import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, space } from '@/constants/theme';
import { useWide } from '@/hooks/use-wide';
import { useSession } from '@/lib/session/state';
import { IconButton } from './icon-button';
import { Column, Row } from './layout';
import { Overlay } from './overlay';
import { Heading } from './text';
import { DOUBLE_TAP } from './touchable';

type Props = {
  title: string;
  onClose(): void;
  /** Takes most of the screen, for content that scrolls by itself. */
  tall?: boolean;
  footer?: ReactNode;
  children: ReactNode;
};

export function Sheet({ title, onClose, tall, footer, children }: Props) {
  const { t } = useTranslation();
  const wide = useWide();
  const { top, bottom } = useSafeAreaInsets();
  const locked = useSession((session) => session.locked);
  const [openedAt] = useState(() => performance.now());
  // The second tap of a double tap lands on the backdrop of the sheet that the first one opened.
  const dismiss = () => performance.now() - openedAt > DOUBLE_TAP && onClose();

  if (locked) return null;
  return (
    <Overlay label={title} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, wide && styles.centered, { paddingTop: top + space.xl }]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={dismiss}
        />
        <View
          style={[
            styles.sheet,
            wide && styles.floating,
            tall && styles.tall,
            { paddingBottom: bottom + space.l },
          ]}
        >
          <Row style={styles.header}>
            <Heading fill>{title}</Heading>
            <IconButton icon="close-outline" label={t('common.close')} onPress={onClose} />
          </Row>
          {tall ? (
            <Column fill style={styles.content}>
              {children}
            </Column>
          ) : (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          )}
          {footer ? (
            <Column gap="s" style={styles.footer}>
              {footer}
            </Column>
          ) : null}
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    justifyContent: 'flex-end',
    alignItems: 'center',
    backgroundColor: colors.scrim,
  },
  centered: { justifyContent: 'center' },
  sheet: {
    width: '100%',
    maxWidth: 480,
    flexShrink: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.page,
  },
  floating: { borderRadius: radii.card, marginBottom: space.xl },
  tall: { height: 640 },
  header: { paddingLeft: space.l, paddingRight: space.xs, paddingVertical: space.s },
  content: { gap: space.m, paddingHorizontal: space.l, paddingVertical: 2 },
  footer: { paddingHorizontal: space.l, paddingTop: space.m },
});
