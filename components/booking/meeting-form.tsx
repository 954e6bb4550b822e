import { useWatch } from 'react-hook-form';
import { meetingForm, type MeetingForm as Values } from '@/domain/forms/meeting';
import { type Booking, type Client } from '@/domain/records';
import { usePeople } from '@/hooks/use-people';
import { useTimeZone } from '@/hooks/use-practice';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useWords } from '@/hooks/use-words';
import { ClientsField } from '../clients/clients-field';
import { FormScreen } from '../common/form-screen';
import { Row } from '../common/layout';
import { FormDay, FormTime } from '../fields/date-fields';
import { FormMeetingType } from '../fields/form-meeting-type';
import { FormText, plainText } from '../fields/text-field';
import { ClientTime } from '../meetings/client-time';
import { BillingFields } from './billing-fields';
import { ClashWarning } from './clash-warning';
import { RepeatFields } from './repeat-fields';
import { useLastPlan } from './use-last-plan';

type Props = {
  title: string;
  subtitle?: string | false;
  values: Values;
  /** The meeting being edited. */
  own?: { id: string; inSeries: boolean };
  /** The inquirer whose first meeting this is. */
  inquirer?: Client;
  onSave(booking: Booking): Promise<boolean>;
};

export function MeetingForm({ values, own, inquirer, ...screen }: Props) {
  const { t } = useWords();
  const schema = meetingForm(useTimeZone());
  const form = useSchemaForm(schema, values);
  const { control } = form;
  const typed = useWatch({ control }) as Values;
  useLastPlan(form, Boolean(own));

  const people = usePeople(typed.clientIds, inquirer);
  // When the meeting is, read apart from the fields that may still be unfinished.
  const timing = schema.safeParse({
    ...typed,
    type: 'triad',
    clientIds: [],
    title: '',
    amount: '',
    videoLink: '',
  }).data;

  return (
    <FormScreen
      {...screen}
      form={form}
      footer={timing && <ClashWarning booking={timing} ownId={own?.id} />}
    >
      <FormMeetingType control={control} name="type" />
      {typed.type !== 'client' && (
        <FormText
          control={control}
          name="title"
          label={t('booking.name')}
          placeholder={t(`meetingType.${typed.type}`)}
        />
      )}
      <ClientsField
        control={control}
        name="clientIds"
        label={typed.type === 'client' ? t('booking.client') : t('booking.participants')}
        usuallyOne={typed.type === 'client'}
        required={inquirer}
      />
      <Row top>
        <FormDay fill control={control} name="day" label={t('common.date')} />
        <FormTime fill control={control} name="minutes" label={t('booking.start')} />
      </Row>
      {timing && <ClientTime start={timing.start} clientIds={typed.clientIds} people={people} />}
      <FormText
        control={control}
        name="duration"
        inputMode="numeric"
        label={t('booking.duration')}
      />
      <BillingFields form={form} people={people} />
      <FormText
        {...plainText}
        control={control}
        name="videoLink"
        inputMode="url"
        placeholder="https://"
        label={t('booking.link')}
      />
      {(!own || own.inSeries) && (
        <RepeatFields form={form} repeat={timing?.repeat ?? null} inSeries={Boolean(own)} />
      )}
    </FormScreen>
  );
}
