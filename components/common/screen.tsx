import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, layout, space } from '@/constants/theme';
import { useWide } from '@/hooks/use-wide';
import { goBack } from '@/lib/navigation';
import { IconButton } from './icon-button';
import { Column, Row } from './layout';
import { Hint, Text } from './text';

export type ScreenProps = {
  title: string;
  subtitle?: ReactNode;
  actions?: ReactNode;
  /** A row of its own under the title. */
  status?: ReactNode;
  /** A tab or a pane, with nothing to go back to. */
  root?: boolean;
  /** Takes the width of a monitor rather than that of a form. */
  spread?: boolean;
  /** The content scrolls by itself. */
  fixed?: boolean;
  footer?: ReactNode;
  children?: ReactNode;
};

export function Screen({
  title,
  subtitle,
  actions,
  status,
  root,
  spread = root,
  fixed,
  footer,
  children,
}: ScreenProps) {
  const { t } = useTranslation();
  const wide = useWide();
  const { bottom } = useSafeAreaInsets();
  const frame = [styles.frame, spread && styles.spread];

  return (
    <View
      style={[styles.screen, wide && styles.roomy, (!root || wide) && { paddingBottom: bottom }]}
    >
      <View style={[frame, styles.header]}>
        <Row gap="none" style={styles.titleRow}>
          {!root && (
            <IconButton
              icon="chevron-back-outline"
              label={t('common.back')}
              onPress={goBack}
              style={styles.back}
            />
          )}
          <Column gap="none" fill>
            {title ? (
              <Text
                size={title.length > LONG_TITLE ? 'heading' : root ? 'title' : 'figure'}
                role="heading"
                aria-level={1}
              >
                {title}
              </Text>
            ) : null}
            {subtitle ? <Hint>{subtitle}</Hint> : null}
          </Column>
          {actions}
        </Row>
        {status}
      </View>
      {fixed ? (
        <Column fill style={frame}>
          {children}
        </Column>
      ) : (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[frame, styles.content]}
        >
          {children}
        </ScrollView>
      )}
      {footer ? (
        <Column gap="s" style={[frame, styles.footer]}>
          {footer}
        </Column>
      ) : null}
    </View>
  );
}

const LONG_TITLE = 28;

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  roomy: { paddingTop: space.m, paddingHorizontal: space.xs },
  frame: {
    width: '100%',
    maxWidth: layout.column,
    alignSelf: 'center',
    paddingHorizontal: space.l,
  },
  spread: { maxWidth: layout.spread },
  header: { paddingVertical: space.m },
  titleRow: { minHeight: layout.touch },
  back: { marginLeft: -space.m },
  content: { flexGrow: 1, gap: space.m, paddingTop: 2, paddingBottom: space.xl },
  footer: { paddingVertical: space.m, borderTopWidth: 1, borderTopColor: colors.hairline },
});
