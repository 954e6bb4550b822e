import { router } from 'expo-router';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { changedFields } from '@/domain/collections';
import { clientForm } from '@/domain/forms/client';
import { blankClient, clientStatuses, type Client, type ClientFields } from '@/domain/records';
import { useBulkQuestions } from '@/hooks/use-bulk-questions';
import { useLive } from '@/hooks/use-live';
import { usePractice } from '@/hooks/use-practice';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useWords } from '@/hooks/use-words';
import { act } from '@/lib/editing';
import { ask, confirmDanger, showToast } from '@/lib/feedback';
import { readClient } from '@/lib/queries/clients';
import { Button } from '../common/button';
import { FormScreen } from '../common/form-screen';
import { LoadedScreen } from '../common/loaded';
import { FormChoice, FormSwitch } from '../fields/form-choice';
import { PickerField } from '../fields/picker-field';
import { TagsField } from '../fields/tags-field';
import { FormText, plainText } from '../fields/text-field';
import { zoneName, ZonePicker } from '../fields/zone-picker';

function EraseButton({ client, onAgreed }: { client: Client; onAgreed(): void }) {
  const { t, name } = useWords();
  async function erase() {
    const agreed = await confirmDanger({
      title: t('erase.title', { name: name.person(client) }),
      text: t('erase.text'),
      label: t('erase.confirm'),
    });
    if (!agreed) return;
    onAgreed();
    showToast({ text: t('erase.working') });
    if (await act({ type: 'client.erase', id: client.id }, { text: t('erase.done') }))
      router.dismissTo('/clients');
  }
  return <Button tone="danger" icon="trash-outline" label={t('erase.action')} onPress={erase} />;
}

function useSaveChanges() {
  const { t } = useWords();
  const { preview, listed, counted, askRefund } = useBulkQuestions();
  return async function saveChanges(client: Client, fields: ClientFields) {
    const action = {
      type: 'client.update',
      id: client.id,
      patch: changedFields(client, fields),
    } as const;
    const leaves = action.patch.status && action.patch.status !== 'active';
    const ending = leaves && (await preview({ ...action, endMeetings: { refund: true } }));
    if (!ending || !ending.changes.length) return act(action);

    const meetings = ending.changes.map(({ before, meeting }) => before ?? meeting);
    const ends = await ask({
      title: t('clients.endTitle'),
      text: `${counted(meetings.length, ending.endless)}. ${t('clients.endText')}`,
      lines: await listed(meetings),
      choices: [
        { label: t('clients.end'), value: true },
        { label: t('clients.keepMeetings'), value: false },
      ],
    });
    if (!ends) return ends === false && act(action);
    const refund = await askRefund(meetings);
    return refund !== undefined && act({ ...action, endMeetings: { refund } });
  };
}

function ClientEditor({ stored }: { stored: Client | null }) {
  const { t, language } = useWords();
  const { device } = usePractice();
  const saveChanges = useSaveChanges();
  const [client] = useState(stored);
  const [newId] = useState(device.newId);
  const { name, alias, phones, email, messenger, status, tags, timeZone, neverSend } =
    client ?? blankClient;
  const form = useSchemaForm(clientForm, {
    name,
    alias: alias ?? '',
    phones: phones.join(', '),
    email: email ?? '',
    messenger: messenger ?? '',
    status,
    tags,
    timeZone,
    neverSend,
  });
  const { control, setValue } = form;
  const zone = useWatch({ control, name: 'timeZone' });
  const [shownTags, setShownTags] = useState(tags);
  const setZone = (value: string | null) => setValue('timeZone', value, { shouldDirty: true });
  const setTags = (value: string[]) => setValue('tags', value, { shouldDirty: true });

  return (
    <FormScreen
      title={client ? t('clients.edit') : t('clients.new')}
      form={form}
      onSave={(fields) =>
        client ? saveChanges(client, fields) : act({ type: 'client.create', id: newId, fields })
      }
      onSaved={client ? undefined : () => router.replace(`/client/${newId}`)}
    >
      <FormText
        control={control}
        name="name"
        autoCapitalize="words"
        autoFocus={!client}
        label={t('common.name')}
      />
      <FormText
        control={control}
        name="alias"
        label={t('clients.alias')}
        hint={t('clients.aliasHint')}
      />
      <FormText
        control={control}
        name="phones"
        inputMode="tel"
        label={t('clients.phones')}
        hint={t('clients.phonesHint')}
      />
      <FormText
        {...plainText}
        control={control}
        name="email"
        inputMode="email"
        label={t('signIn.email')}
      />
      <FormText
        {...plainText}
        control={control}
        name="messenger"
        placeholder="@username"
        label={t('clients.messenger')}
      />
      <TagsField
        kind="client"
        value={shownTags}
        onDraft={setTags}
        onChange={(value) => {
          setShownTags(value);
          setTags(value);
        }}
      />
      <FormChoice
        control={control}
        name="status"
        label={t('clients.status')}
        options={clientStatuses}
        labelOf={(option) => t(`clientStatus.${option}`)}
      />
      <PickerField
        label={t('zone.label')}
        shown={zone ? zoneName(zone, language) : t('zone.same')}
        picker={(close) => (
          <ZonePicker
            value={zone}
            onChange={setZone}
            onClear={() => setZone(null)}
            onClose={close}
          />
        )}
      />
      <FormSwitch control={control} name="neverSend" label={t('clients.neverSend')} />
      {client && <EraseButton client={client} onAgreed={() => form.reset()} />}
    </FormScreen>
  );
}

export function ClientEditorScreen({ id }: { id?: string }) {
  const client = useLive(readClient, id);
  return id ? (
    <LoadedScreen live={client}>{(stored) => <ClientEditor stored={stored} />}</LoadedScreen>
  ) : (
    <ClientEditor stored={null} />
  );
}
