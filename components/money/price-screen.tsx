import { useWatch } from 'react-hook-form';
import type * as z from 'zod';
import { present } from '@/domain/collections';
import { priceForm } from '@/domain/forms/money';
import { chargesOf } from '@/domain/money/charges';
import { totalOf } from '@/domain/money/totals';
import { monthOf, plusMonths } from '@/domain/time/days';
import { startOfDay } from '@/domain/time/zones';
import { useToday } from '@/hooks/use-now';
import { useTimeZone } from '@/hooks/use-practice';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useWords } from '@/hooks/use-words';
import { act } from '@/lib/editing';
import { ClientsField } from '../clients/clients-field';
import { FormScreen } from '../common/form-screen';
import { Row } from '../common/layout';
import { FormDay } from '../fields/date-fields';
import { FormMeetingType } from '../fields/form-meeting-type';
import { FormText } from '../fields/text-field';
import { ChangePreview } from './change-preview';

export function PriceScreen({ client }: { client?: string }) {
  const { t, format } = useWords();
  const today = useToday();
  const timeZone = useTimeZone();
  const schema = priceForm(today);
  const form = useSchemaForm(schema, {
    clientIds: present([client]),
    meetingType: 'client',
    amount: '',
    from: `${plusMonths(monthOf(today), 1)}-01`,
  });
  const { control } = form;
  const typed = schema.safeParse(useWatch({ control })).data;
  const actionFor = (values: z.output<typeof schema>) =>
    ({ ...values, type: 'price.change', from: startOfDay(values.from, timeZone) }) as const;

  return (
    <FormScreen
      title={t('price.title')}
      subtitle={t('price.hint')}
      form={form}
      onSave={(values) => act(actionFor(values), { text: t('price.done') })}
    >
      <ClientsField control={control} name="clientIds" offersAllActive label={t('price.clients')} />
      <Row top>
        <FormText
          fill
          control={control}
          name="amount"
          inputMode="decimal"
          label={t('booking.amount')}
        />
        <FormDay fill control={control} name="from" label={t('price.from')} />
      </Row>
      <FormMeetingType control={control} name="meetingType" />
      <ChangePreview
        action={typed ? actionFor(typed) : null}
        whenNone={t('price.none')}
        describe={({ before, meeting }) => {
          const [was, now] = [before ?? meeting, meeting].map((each) =>
            format.money(totalOf(chargesOf(each))),
          );
          return was === now ? null : `${was} → ${now}`;
        }}
      />
    </FormScreen>
  );
}
