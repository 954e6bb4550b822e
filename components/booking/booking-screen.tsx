import { useState } from 'react';
import { clientFromInquiry } from '@/domain/actions/inquiries';
import { present } from '@/domain/collections';
import { editsOf, rhythmOf } from '@/domain/forms/scoped-edits';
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
      suggests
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
      suggests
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
    return way !== undefined && act(way.action);
  }

  return (
    <MeetingForm
      title={t('booking.edit')}
      own={{ id: meeting.id, inSeries: rhythm !== null }}
      values={formValues(meeting, wallTime(meeting.start, timeZone), rhythm, format)}
      onSave={save}
    />
  );
}

function FromInquiry({ id, ...params }: NewMeeting & { id: string }) {
  const { t, format } = useWords();
  const when = useProposedTime(params);
  const existingClientId = params.client ?? null;
  return (
    <LoadedScreen live={useLive(readInquiry, id)}>
      {({ inquiry }) => {
        const newcomer = existingClientId
          ? undefined
          : clientFromInquiry(inquiry, inquiry.receivedAt);
        return (
          <MeetingForm
            suggests
            title={t('booking.first')}
            subtitle={newcomer && t('booking.firstHint')}
            newcomer={newcomer}
            values={formValues(
              blankPlan('client', present([existingClientId, newcomer?.id])),
              when,
              null,
              format,
            )}
            onSave={(booking) => act({ type: 'inquiry.convert', id, existingClientId, booking })}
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
