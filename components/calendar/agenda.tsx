import { StyleSheet } from 'react-native';
import { space } from '@/constants/theme';
import { groupBy } from '@/domain/collections';
import type { Meeting, TimeOff } from '@/domain/records';
import type { Day } from '@/domain/time/days';
import { dayAt } from '@/domain/time/zones';
import { useLive } from '@/hooks/use-live';
import { usePaging } from '@/hooks/use-paging';
import { useTimeZone } from '@/hooks/use-practice';
import { useWords } from '@/hooks/use-words';
import { capitalized } from '@/lib/i18n/formats';
import { readAgenda, type Schedule } from '@/lib/queries/calendar';
import { List } from '../common/list';
import { Loaded } from '../common/loaded';
import { Heading } from '../common/text';
import { MeetingRow } from '../meetings/meeting-row';
import { NothingBooked } from './day-meetings';
import { TimeOffNotice } from './time-off-notice';

type Line = { id: string } & (
  | { kind: 'day'; day: Day }
  | { kind: 'away'; timeOff: TimeOff }
  | { kind: 'meeting'; meeting: Meeting }
);

function linesOf({ days, meetings, timeOff }: Schedule, timeZone: string): Line[] {
  const dated = [
    ...timeOff.map((away) => ({
      day: away.from < days.from ? days.from : away.from,
      line: { id: away.id, kind: 'away', timeOff: away } as const,
    })),
    ...meetings.map((meeting) => ({
      day: dayAt(meeting.start, timeZone),
      line: { id: meeting.id, kind: 'meeting', meeting } as const,
    })),
  ];
  return [...groupBy(dated, ({ day }) => day)]
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .flatMap(([day, own]) => [
      { id: day, kind: 'day', day } as const,
      ...own.map(({ line }) => line),
    ]);
}

export function Agenda({ from }: { from: Day }) {
  const { format } = useWords();
  const timeZone = useTimeZone();
  const { count, moreAfter } = usePaging();
  return (
    <Loaded live={useLive(readAgenda, from, count, timeZone)}>
      {(schedule) => (
        <List
          data={linesOf(schedule, timeZone)}
          keyExtractor={({ id }) => id}
          getItemType={({ kind }) => kind}
          onEndReached={moreAfter(schedule.meetings)}
          ListEmptyComponent={<NothingBooked day={from} />}
          renderItem={({ item }) => {
            if (item.kind === 'meeting')
              return <MeetingRow meeting={item.meeting} people={schedule.people} />;
            if (item.kind === 'away') return <TimeOffNotice timeOff={item.timeOff} />;
            return (
              <Heading size="strong" style={styles.day}>
                {capitalized(format.day(item.day, 'full'))}
              </Heading>
            );
          }}
        />
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({ day: { paddingTop: space.xs } });
