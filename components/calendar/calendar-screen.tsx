import { router } from 'expo-router';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { monthOf, plusDays, plusMonths, weekOf, type Day, type DayRange } from '@/domain/time/days';
import { useLive } from '@/hooks/use-live';
import { useToday } from '@/hooks/use-now';
import { useTimeZone } from '@/hooks/use-practice';
import { useWide } from '@/hooks/use-wide';
import { useWords } from '@/hooks/use-words';
import { newMeeting } from '@/lib/navigation';
import { readSchedule } from '@/lib/queries/calendar';
import { Button } from '../common/button';
import { IconButton } from '../common/icon-button';
import { Column, Row, TwoColumns } from '../common/layout';
import { Loaded } from '../common/loaded';
import { Screen } from '../common/screen';
import { Segments } from '../common/segments';
import { Stepper } from '../common/stepper';
import { HeaderActions } from '../shell/header-actions';
import { Agenda } from './agenda';
import { DayMeetings } from './day-meetings';
import { MonthMarks } from './month-marks';
import { TimeGrid } from './time-grid';
import { TimeOffNotice } from './time-off-notice';

const views = ['day', 'week', 'month', 'agenda'] as const;

function Hours({ days, onOpenDay }: { days: DayRange; onOpenDay(day: Day): void }) {
  return (
    <Loaded live={useLive(readSchedule, days, useTimeZone())}>
      {(schedule) => (
        <>
          {schedule.timeOff.map((away) => (
            <TimeOffNotice key={away.id} timeOff={away} />
          ))}
          <TimeGrid schedule={schedule} onOpenDay={onOpenDay} />
        </>
      )}
    </Loaded>
  );
}

export function CalendarScreen() {
  const { t, format } = useWords();
  const wide = useWide();
  const today = useToday();
  const [view, setView] = useState<(typeof views)[number]>(wide ? 'week' : 'day');
  const [picked, setDay] = useState<Day | null>(null);
  const day = picked ?? today;

  const period =
    view === 'month'
      ? format.month(monthOf(day))
      : view === 'week'
        ? format.days(weekOf(day))
        : format.day(day, 'weekday');
  const step = (by: number) =>
    setDay(
      view === 'month'
        ? `${plusMonths(monthOf(day), by)}-01`
        : plusDays(day, view === 'day' ? by : by * 7),
    );

  function openDay(chosen: Day) {
    setDay(chosen);
    setView('day');
  }

  return (
    <Screen
      root
      fixed
      title={t('tabs.calendar')}
      actions={<HeaderActions addLabel={t('booking.new')} onAdd={() => newMeeting({ day })} />}
    >
      <TwoColumns
        main={
          <Segments
            label={t('calendar.view')}
            options={views}
            labelOf={(option) => t(`calendarView.${option}`)}
            value={view}
            onChange={setView}
          />
        }
        side={
          <Row gap="xs" style={styles.period}>
            <Stepper fill label={period} onStep={step} />
            <Button
              small
              repeats
              tone="sand"
              label={t('tabs.index')}
              onPress={() => setDay(null)}
            />
            <IconButton
              edits
              tone="card"
              icon="airplane-outline"
              label={t('timeOff.title')}
              onPress={() => router.push({ pathname: '/time-off', params: { day } })}
            />
          </Row>
        }
      />
      {view === 'month' ? (
        <ScrollView contentContainerStyle={styles.month}>
          <TwoColumns
            main={<MonthMarks chosen={day} onChoose={setDay} />}
            side={<DayMeetings day={day} />}
          />
        </ScrollView>
      ) : (
        <View style={styles.panes}>
          <Column fill gap="s">
            {view === 'agenda' ? (
              <Agenda key={day} from={day} />
            ) : (
              <Hours
                days={view === 'week' ? weekOf(day) : { from: day, to: day }}
                onOpenDay={openDay}
              />
            )}
          </Column>
          {wide && view !== 'week' && (
            <View style={styles.side}>
              <MonthMarks chosen={day} onChoose={setDay} />
            </View>
          )}
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  period: { marginLeft: -space.m },
  month: { paddingBottom: space.xl },
  panes: { flex: 1, flexDirection: 'row', gap: space.l },
  side: { width: 330 },
});
