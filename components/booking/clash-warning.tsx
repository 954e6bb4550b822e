import { placesIn } from '@/domain/calendar/occurrences';
import { newSeries } from '@/domain/calendar/series';
import type { Booking } from '@/domain/records';
import { DAY } from '@/domain/time/days';
import { useLive } from '@/hooks/use-live';
import { useTimeZone } from '@/hooks/use-practice';
import { useWords } from '@/hooks/use-words';
import { ask } from '@/lib/feedback';
import { readClashes } from '@/lib/queries/booking';
import { Button } from '../common/button';
import { Notice } from '../common/notice';

type Props = { booking: Booking; ownId?: string };

function startsOf({ start, plan, repeat }: Booking) {
  if (!repeat) return [start];
  return [
    ...placesIn(newSeries('', start, plan, repeat, start), { start, end: start + 365 * DAY }),
  ].map((place) => place.start);
}

/** Warns, and never blocks. */
export function ClashWarning({ booking, ownId }: Props) {
  const { t, format, name } = useWords();
  // For a series being edited, the scope question lists the clashes of each choice.
  const starts = ownId ? [booking.start] : startsOf(booking);
  const clashes = useLive(
    readClashes,
    { starts, durationMin: booking.plan.durationMin, ownIds: ownId ? [ownId] : [] },
    useTimeZone(),
  ).data;
  if (!clashes) return null;
  const lines = clashes.meetings.map(
    (meeting) =>
      `${format.date(meeting.start)}, ${format.hours(meeting)} · ${name.meeting(meeting, clashes.people)}`,
  );
  const title =
    lines.length > 1 ? t('booking.overlaps', { count: lines.length }) : t('booking.overlap');

  return (
    <>
      {lines[0] && (
        <Notice icon="warning-outline" title={title} text={lines[0]}>
          {lines.length > 1 && (
            <Button
              small
              tone="card"
              label={t('booking.allClashes')}
              onPress={() => ask({ title, lines, choices: [], cancelLabel: t('common.done') })}
            />
          )}
        </Notice>
      )}
      {clashes.timeOff.length > 0 && (
        <Notice
          icon="airplane-outline"
          text={t('booking.inTimeOff', { days: clashes.timeOff.map(format.days).join(', ') })}
        />
      )}
    </>
  );
}
