import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { useStore } from 'zustand';
import { colors, radii, space } from '@/constants/theme';
import { limits } from '@/domain/limits';
import { useBeforeLeaving } from '@/hooks/use-before-leaving';
import { useReadOnly } from '@/hooks/use-now';
import { confirmDanger, showToast } from '@/lib/feedback';
import type { EntryText } from '@/lib/journal/entry-text';
import { copyText } from '@/lib/system';
import { Button } from '../common/button';
import { Notice } from '../common/notice';

const RETRY_INTERVAL = 30_000;

export function SaveStatus({ editor }: { editor: EntryText }) {
  const { t } = useTranslation();
  const status = useStore(editor.state, (state) => state.status);
  return useReadOnly() ? t('common.readOnly') : t(`saveStatus.${status}`);
}

export function SaveFailure({ editor }: { editor: EntryText }) {
  const { t } = useTranslation();
  const failed = useStore(editor.state, ({ status }) => status === 'failed');
  useEffect(() => {
    const timer = failed ? setInterval(() => editor.flush(), RETRY_INTERVAL) : undefined;
    return () => clearInterval(timer);
  }, [editor, failed]);
  useBeforeLeaving(
    failed,
    async () =>
      (await editor.flush()) ||
      confirmDanger({
        title: t('form.leaveTitle'),
        label: t('form.leave'),
        cancelLabel: t('form.stay'),
      }),
  );
  return (
    failed && (
      <Notice tone="danger" text={t('journal.saveFailed')}>
        <Button small label={t('common.tryAgain')} onPress={() => editor.flush()} />
        <Button small tone="card" label={t('common.copy')} onPress={() => copyText(editor.text)} />
      </Notice>
    )
  );
}

export function WritingArea({ editor, autoFocus }: { editor: EntryText; autoFocus: boolean }) {
  const { t } = useTranslation();
  const text = useStore(editor.state, (state) => state.text);
  const readOnly = useReadOnly();

  // Refused whole: cutting a long paste short would lose its end without a word.
  function type(typed: string) {
    if (typed.length <= limits.entryText) editor.type(typed);
    else showToast({ tone: 'danger', text: t('journal.full') });
  }

  return (
    <TextInput
      multiline
      aria-label={t('journal.text')}
      placeholder={t('journal.placeholder')}
      placeholderTextColor={colors.muted}
      autoComplete="off"
      autoFocus={autoFocus}
      readOnly={readOnly}
      value={text}
      onChangeText={type}
      onSelectionChange={({ nativeEvent }) => editor.select(nativeEvent.selection)}
      style={styles.area}
    />
  );
}

const styles = StyleSheet.create({
  area: {
    flexGrow: 1,
    flexShrink: 0,
    flexBasis: 220,
    padding: space.l,
    paddingTop: space.l,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    color: colors.text,
    fontSize: 17,
    lineHeight: 25,
    textAlignVertical: 'top',
  },
});
