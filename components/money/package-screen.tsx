import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import type * as z from 'zod';
import { packageForm } from '@/domain/forms/money';
import { isFromPackage } from '@/domain/money/charges';
import { type Client } from '@/domain/records';
import { startOfDay } from '@/domain/time/zones';
import { useLive } from '@/hooks/use-live';
import { useToday } from '@/hooks/use-now';
import { usePractice } from '@/hooks/use-practice';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useWords } from '@/hooks/use-words';
import { act } from '@/lib/editing';
import { readClient } from '@/lib/queries/clients';
import { FormScreen } from '../common/form-screen';
import { Row } from '../common/layout';
import { LoadedScreen } from '../common/loaded';
import { FormDay } from '../fields/date-fields';
import { FormMeetingType } from '../fields/form-meeting-type';
import { FormText } from '../fields/text-field';
import { ChangePreview } from './change-preview';

function PackageForm({ client }: { client: Client }) {
  const { t, format, name } = useWords();
  const { device, settings } = usePractice();
  const [id] = useState(device.newId);
  const form = useSchemaForm(packageForm, {
    meetingType: 'client',
    amount: '',
    size: '4',
    paidOn: useToday(),
  });
  const { control } = form;
  const typed = packageForm.safeParse(useWatch({ control })).data;
  const actionFor = (values: z.output<typeof packageForm>) =>
    ({
      type: 'package.create',
      id,
      fields: {
        ...values,
        clientId: client.id,
        coversFrom: startOfDay(values.paidOn, settings.timeZone),
      },
    }) as const;

  return (
    <FormScreen
      title={t('package.new')}
      subtitle={name.person(client)}
      form={form}
      onSave={(values) => act(actionFor(values))}
    >
      <Row top>
        <FormText
          fill
          control={control}
          name="amount"
          inputMode="decimal"
          autoFocus
          label={t('money.amount')}
        />
        <FormText
          fill
          control={control}
          name="size"
          inputMode="numeric"
          label={t('package.size')}
        />
      </Row>
      <FormDay control={control} name="paidOn" label={t('money.paidOn')} hint={t('package.hint')} />
      <FormMeetingType control={control} name="meetingType" />
      <ChangePreview
        action={typed ? actionFor(typed) : null}
        whenNone={t('package.nothingBooked')}
        describe={({ meeting }) => {
          const place = Object.values(meeting.payments)
            .filter(isFromPackage)
            .find(({ packageId }) => packageId === id);
          return place ? `${t('package.from')}: ${format.money(place.amount)}` : null;
        }}
      />
    </FormScreen>
  );
}

export function PackageScreen({ client }: { client?: string }) {
  return (
    <LoadedScreen live={useLive(readClient, client)}>
      {(found) => <PackageForm client={found} />}
    </LoadedScreen>
  );
}
