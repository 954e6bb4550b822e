import { router, type Href } from 'expo-router';
import { useEffect } from 'react';
import { MINUTE } from '@/domain/time/days';
import type { Reader } from '@/lib/db/database';
import { announceNewInquiry } from '@/lib/notifications/inquiries';
import { notifier } from '@/lib/notifications/notifier';
import { meetingKey, meetingsFrom } from '@/lib/queries/meetings';
import { useLive } from './use-live';
import { useNow } from './use-now';
import { usePractice } from './use-practice';
import { useWords } from './use-words';

/** iOS keeps at most 64 scheduled notifications for an app. */
const REMINDERS_AHEAD = 50;

const readReminded = async (reader: Reader, from: number | null) =>
  from === null
    ? []
    : (await meetingsFrom(reader, from, REMINDERS_AHEAD)).filter(
        ({ status }) => status === 'scheduled',
      );

export function useNotifications() {
  const { device, demo, preferences } = usePractice();
  const { t, format } = useWords();
  const now = useNow();

  useEffect(() => notifier.onOpen((path) => router.push(path as Href)), []);

  useEffect(() => {
    if (demo) return;
    // The badge and the e-mail still tell of an inquiry whose notification the system refused.
    const announce = () => announceNewInquiry(device).catch(() => {});
    void announce();
    return device.db.onChange(({ records }) => records && announce());
  }, [device, demo]);

  const lead = demo ? 0 : (preferences.reminderMinutes ?? 0) * MINUTE;
  const meetings = useLive(readReminded, lead ? now + lead : null).data;
  const reminders =
    meetings &&
    JSON.stringify(
      meetings.map((meeting) => ({
        at: meeting.start - lead,
        title: t('notifications.reminder'),
        body: t('notifications.reminderText', { time: format.time(meeting.start) }),
        path: `/meeting/${meetingKey(meeting)}`,
      })),
    );
  useEffect(() => {
    if (reminders)
      void notifier.schedule(
        JSON.parse(reminders).filter(({ at }: { at: number }) => at > Date.now()),
      );
  }, [reminders]);
}
