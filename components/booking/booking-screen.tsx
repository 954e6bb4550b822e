import { useState } from 'react';
import { Refusal } from '@/domain/actions';
import { clientFromInquiry } from '@/domain/actions/inquiries';
import { present } from '@/domain/collections';
import { receivedAfter, editsOf, rhythmOf } from '@/domain/forms/scoped-edits';
import { isFromPackage } from '@/domain/money/charges';
import type { Booking } from '@/domain/records';
import { day as dayField } from '@/domain/records/fields';
import { HOUR, plusDays } from '@/domain/time/days';
import { wallTime } from '@/domain/time/zones';
import { useBulkQuestions } from '@/hooks/use-bulk-questions';
import { useLive } from '@/hooks/use-live';
import { useNow } from '@/hooks/use-now';
import { usePractice, useTimeZone } from '@/hooks/use-practice';
import { useWords } from '@/hooks/use-words';
import { act } from '@/lib/editing';
import { ask } from '@/lib/feedback';
import type { NewMeeting } from '@/lib/navigation';
import { readMeeting, type MeetingDetail } from '@/lib/queries/calendar';
import { readInquiry } from '@/lib/queries/inquiries';
import { LoadedScreen } from '../common/loaded';
import { blankPlan, formValues } from './form-values';
import { MeetingForm } from './meeting-form';

const MORNING = 10 * 60;

/** The slot that she tapped, or else the next whole hour. */
function useProposedTime(params: NewMeeting) {
  const soon = wallTime(useNow() + HOUR, useTimeZone());
  const day = dayField.safeParse(params.day).data ?? soon.day;
  const tapped = Number(params.minutes);
  if (Number.isInteger(tapped) && tapped >= 0 && tapped < 24 * 60) return { day, minutes: tapped };
  return { day, minutes: day === soon.day ? soon.minutes - (soon.minutes % 60) : MORNING };
}

function useCreate() {
  const { device } = usePractice();
  const { t } = useWords();
  return {
    title: t('booking.new'),
    onSave: (booking: Booking) =>
      act({ type: 'meeting.create', id: device.newId(), booking }, { text: t('booking.saved') }),
  };
}

function Fresh(params: NewMeeting) {
  const { format } = useWords();
  return (
    <MeetingForm
      {...useCreate()}
      values={formValues(
        blankPlan('client', present([params.client])),
        useProposedTime(params),
        null,
        format,
      )}
    />
  );
}

function AWeekLater({ meeting }: MeetingDetail) {
  const { format } = useWords();
  const { day, minutes } = wallTime(meeting.start, useTimeZone());
  return (
    <MeetingForm
      {...useCreate()}
      values={formValues(meeting, { day: plusDays(day, 7), minutes }, null, format)}
    />
  );
}

function Edit(detail: MeetingDetail) {
  const { t, format } = useWords();
  const timeZone = useTimeZone();
  const { chooseScope } = useBulkQuestions();
  // Changes are measured against what she opened, so a field that another device edits meanwhile is left alone.
  const [{ meeting, series }] = useState(detail);
  const rhythm = rhythmOf(meeting, series);

  async function save(booking: Booking) {
    const way = await chooseScope(t('booking.scope'), meeting, editsOf(meeting, series, booking));
    if (!way) return false;
    const before = receivedAfter(meeting, meeting);
    const after = way.scope === 'this' ? receivedAfter(meeting, booking.plan) : before;
    if (after.from !== before.from) throw new Refusal('payment_in_the_way');
    const [was, now] = [before.amount, after.amount].map(format.money);
    const agreed =
      was === now ||
      (await ask({
        title: t('booking.paidTitle', { was }),
        text: t('booking.paidText', { was }),
        choices: [{ label: t('booking.paidConfirm', { now }), value: true }],
      }));
    return Boolean(agreed) && act(way.action);
  }

  return (
    <MeetingForm
      title={t('booking.edit')}
      subtitle={Object.values(meeting.payments).some(isFromPackage) && t('booking.fromPackage')}
      own={{ id: meeting.id, inSeries: rhythm !== null }}
      values={formValues(meeting, wallTime(meeting.start, timeZone), rhythm, format)}
      onSave={save}
    />
  );
}

function FromInquiry({ id, ...params }: NewMeeting & { id: string }) {
  const { t, format } = useWords();
  const when = useProposedTime(params);
  return (
    <LoadedScreen live={useLive(readInquiry, id)}>
      {({ inquiry, client }) => {
        const existing = client?.id === params.client ? client : null;
        const inquirer = existing ?? clientFromInquiry(inquiry, inquiry.receivedAt);
        return (
          <MeetingForm
            title={t('booking.first')}
            subtitle={existing ? undefined : t('booking.firstHint')}
            inquirer={inquirer}
            values={formValues(blankPlan('client', [inquirer.id]), when, null, format)}
            onSave={(booking) =>
              act({ type: 'inquiry.convert', id, existingClientId: existing?.id ?? null, booking })
            }
          />
        );
      }}
    </LoadedScreen>
  );
}

function FromMeeting({ address, Form }: { address: string; Form: typeof Edit }) {
  return (
    <LoadedScreen live={useLive(readMeeting, address)}>
      {(detail) => <Form {...detail} />}
    </LoadedScreen>
  );
}

export function BookingScreen({
  meeting,
  like,
  inquiry,
  ...params
}: NewMeeting & { meeting?: string }) {
  if (meeting) return <FromMeeting address={meeting} Form={Edit} />;
  if (like) return <FromMeeting address={like} Form={AWeekLater} />;
  return inquiry ? <FromInquiry {...params} id={inquiry} /> : <Fresh {...params} />;
}
