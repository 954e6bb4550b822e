import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { changedFields } from '@/domain/collections';
import { pageFields, type Page } from '@/domain/records';
import { language } from '@/domain/records/fields';
import { useAbout } from '@/hooks/use-about';
import { useLive, useLiveDevice } from '@/hooks/use-live';
import { usePractice } from '@/hooks/use-practice';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useWords } from '@/hooks/use-words';
import type { Reader } from '@/lib/db/database';
import { act } from '@/lib/editing';
import { askToNotify } from '@/lib/notifications/permission';
import { readPage } from '@/lib/queries/inquiries';
import { discardItem } from '@/lib/sync/outbox';
import { readOutbox } from '@/lib/sync/replay';
import { copyText, openLink } from '@/lib/system';
import { Button } from '../common/button';
import { FormScreen } from '../common/form-screen';
import { Card, Row } from '../common/layout';
import { LoadedScreen } from '../common/loaded';
import { Notice } from '../common/notice';
import { Text } from '../common/text';
import { FormChoice, FormSwitch } from '../fields/form-choice';
import { FormText, plainText } from '../fields/text-field';

const pageForm = pageFields.refine(({ enabled, displayName }) => !enabled || displayName, {
  path: ['displayName'],
  error: 'required',
});

const readUnsentEdits = async (reader: Reader) =>
  (await readOutbox(reader)).filter(
    ({ action, state }) => action.type === 'page.update' && state !== 'sent',
  );

function PageLink({ slug }: { slug: string }) {
  const { t } = useWords();
  const about = useAbout().data;
  if (!about) return null;
  const link = `${about.publicUrl}/p/${slug}`;
  return (
    <>
      <Text size="label" ink="navy" selectable>
        {link}
      </Text>
      <Row wrap>
        <Button
          small
          grow
          tone="sand"
          icon="copy-outline"
          label={t('page.copy')}
          onPress={() => copyText(link)}
        />
        <Button
          small
          grow
          edits
          tone="quiet"
          icon="open-outline"
          label={t('page.open')}
          onPress={() => openLink(link)}
        />
      </Row>
    </>
  );
}

function PageForm({ page: { id: _, ...page } }: { page: Page }) {
  const { t } = useWords();
  const { device, preferences } = usePractice();
  const form = useSchemaForm(pageForm, page);
  const { control } = form;
  const unsent = useLiveDevice(readUnsentEdits).data ?? [];
  const refused = unsent.find(({ state }) => state === 'failed');

  async function save(values: typeof page) {
    // A refused edit would hold this one back, and the form still has all that it carried.
    if (refused) await discardItem(device, refused.id);
    const before = refused
      ? await device.db.read(readPage)
      : (form.formState.defaultValues as typeof page);
    if (
      !(await act(
        { type: 'page.update', patch: changedFields(before!, values) },
        { text: t('saveStatus.saved') },
      ))
    )
      return false;
    form.reset(values);
    if (values.enabled && !preferences.notificationsOffered) void askToNotify();
    // The screen stays open, to show the link and whether the server took the address.
    return false;
  }

  const status = refused?.error ? (
    <Notice tone="danger" text={t(`problem.${refused.error}`)} />
  ) : (
    unsent.length > 0 && <Notice text={t('page.unsent')} />
  );
  return (
    <FormScreen
      title={t('page.title')}
      subtitle={t('page.hint')}
      form={form}
      onSave={save}
      status={status && <View style={styles.status}>{status}</View>}
    >
      <Card>
        <FormSwitch control={control} name="enabled" label={t('page.enabled')} />
        {page.enabled && !unsent.length && <PageLink slug={page.slug} />}
      </Card>
      <FormText
        control={control}
        name="displayName"
        autoCapitalize="words"
        label={t('page.name')}
      />
      <FormText control={control} name="about" multiline label={t('page.about')} />
      <FormText
        {...plainText}
        control={control}
        name="slug"
        label={t('page.slug')}
        hint={t('page.slugHint')}
      />
      <FormChoice
        control={control}
        name="language"
        label={t('page.language')}
        options={language.options}
        labelOf={(option) => t(`languageName.${option}`)}
      />
      <FormSwitch
        control={control}
        name="emailOnInquiry"
        label={t('page.email')}
        hint={t('page.emailHint')}
      />
    </FormScreen>
  );
}

export function PublicPageScreen() {
  return <LoadedScreen live={useLive(readPage)}>{(page) => <PageForm page={page} />}</LoadedScreen>;
}

const styles = StyleSheet.create({ status: { marginTop: space.m } });
