import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { targetOf } from '@/domain/actions';
import { toggled } from '@/domain/collections';
import { timeOffForm } from '@/domain/forms/money';
import { hasDirectPayment } from '@/domain/money/charges';
import type { TimeOff } from '@/domain/records';
import { day as dayField } from '@/domain/records/fields';
import { useBulkQuestions } from '@/hooks/use-bulk-questions';
import { useLive } from '@/hooks/use-live';
import { useToday } from '@/hooks/use-now';
import { usePractice } from '@/hooks/use-practice';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useWords } from '@/hooks/use-words';
import { act } from '@/lib/editing';
import { readSchedule } from '@/lib/queries/calendar';
import { CheckRow } from '../common/check-row';
import { Folded } from '../common/folded';
import { FormScreen } from '../common/form-screen';
import { Card, Row } from '../common/layout';
import { Loaded } from '../common/loaded';
import { Heading, Hint } from '../common/text';
import { FormDay } from '../fields/date-fields';
import { FormText } from '../fields/text-field';

export function TimeOffScreen({ day }: { day?: string }) {
  const { t, format, name } = useWords();
  const { device, settings } = usePractice();
  const { askRefund } = useBulkQuestions();
  const today = useToday();
  const first = dayField.safeParse(day).data ?? today;
  const form = useSchemaForm(timeOffForm, { from: first, to: first, note: '' });
  const [from, to] = useWatch({ control: form.control, name: ['from', 'to'] });
  const valid = timeOffForm.safeParse({ from, to, note: '' }).success;
  const schedule = useLive(readSchedule, { from, to: valid ? to : from }, settings.timeZone);
  const [keptIds, setKeptIds] = useState<string[]>([]);
  const booked =
    (valid && schedule.data?.meetings.filter(({ status }) => status === 'scheduled')) || [];
  const cancelling = booked.filter(({ id }) => !keptIds.includes(id));

  async function save(fields: Omit<TimeOff, 'id'>) {
    const refund = await askRefund(cancelling);
    if (refund === undefined) return false;
    const cancel = cancelling.map((meeting) => ({
      target: targetOf(meeting),
      refund: refund && hasDirectPayment(meeting),
    }));
    return act({ type: 'timeOff.create', timeOff: { ...fields, id: device.newId() }, cancel });
  }

  return (
    <FormScreen
      title={t('timeOff.title')}
      subtitle={t('timeOff.hint')}
      form={form}
      onSave={save}
      saveLabel={cancelling.length ? t('timeOff.save', { count: cancelling.length }) : undefined}
    >
      <Row top>
        <FormDay
          fill
          control={form.control}
          name="from"
          label={t('common.firstDay')}
          onPick={(picked) => picked > to && form.setValue('to', picked)}
        />
        <FormDay fill control={form.control} name="to" label={t('common.lastDay')} />
      </Row>
      <FormText control={form.control} name="note" label={t('common.note')} />
      <Loaded live={schedule}>
        {({ people }) =>
          valid && (
            <Card gap="s">
              <Heading>{t('timeOff.meetings')}</Heading>
              {!booked.length && <Hint>{t('timeOff.none')}</Hint>}
              <Folded items={booked} first={30}>
                {(meeting) => (
                  <CheckRow
                    key={meeting.id}
                    label={name.meeting(meeting, people)}
                    detail={format.moment(meeting.start)}
                    checked={!keptIds.includes(meeting.id)}
                    onPress={() => setKeptIds(toggled(keptIds, meeting.id))}
                  />
                )}
              </Folded>
            </Card>
          )
        }
      </Loaded>
    </FormScreen>
  );
}
