import { router } from 'expo-router';
import { useState } from 'react';
import { usePractice } from '@/hooks/use-practice';
import { useWords } from '@/hooks/use-words';
import { act, setPreferences } from '@/lib/editing';
import { ask } from '@/lib/feedback';
import { askToNotify } from '@/lib/notifications/permission';
import { Card } from '../common/layout';
import { ListRow } from '../common/list-row';
import { Heading } from '../common/text';
import { zoneName, ZonePicker } from '../fields/zone-picker';

const NOTICE_HOURS = [0, 6, 12, 24, 48, 72];
const REMINDER_MINUTES = [0, 5, 10, 30, 60];

const chooseNumber = (
  title: string,
  text: string,
  options: number[],
  current: number,
  labelOf: (value: number) => string,
) =>
  ask({
    title,
    text,
    choices: options.map((value) => ({
      value,
      label: labelOf(value),
      tone: value === current ? ('navy' as const) : ('sand' as const),
    })),
  });

export function PracticeSettings() {
  const { t, language } = useWords();
  const {
    settings,
    preferences: { reminderMinutes = 0 },
  } = usePractice();
  const [picksZone, setPicksZone] = useState(false);
  const off = t('common.off');
  const noticeTitle = t('settings.notice');
  const noticeLabel = (hours: number) => (hours ? t('common.hours', { hours }) : off);
  const reminderTitle = t('settings.reminder');
  const reminderLabel = (minutes: number) =>
    minutes ? t('settings.minutesBefore', { minutes }) : off;

  async function chooseNotice() {
    const text = t('settings.noticeText');
    const noticeHours = await chooseNumber(
      noticeTitle,
      text,
      NOTICE_HOURS,
      settings.noticeHours,
      noticeLabel,
    );
    if (noticeHours !== undefined) await act({ type: 'settings.update', patch: { noticeHours } });
  }

  async function chooseReminder() {
    const text = t('settings.reminderText');
    const minutes = await chooseNumber(
      reminderTitle,
      text,
      REMINDER_MINUTES,
      reminderMinutes,
      reminderLabel,
    );
    if (minutes === 0 || (minutes && (await askToNotify())))
      await setPreferences({ reminderMinutes: minutes });
  }

  return (
    <Card gap="s">
      <Heading>{t('settings.practice')}</Heading>
      <ListRow
        edits
        icon="globe-outline"
        label={t('zone.label')}
        detail={zoneName(settings.timeZone, language)}
        onPress={() => setPicksZone(true)}
      />
      <ListRow
        icon="link-outline"
        label={t('page.title')}
        onPress={() => router.push('/settings/public-page')}
      />
      <ListRow
        edits
        icon="timer-outline"
        label={noticeTitle}
        detail={noticeLabel(settings.noticeHours)}
        onPress={chooseNotice}
      />
      <ListRow
        edits
        icon="notifications-outline"
        label={reminderTitle}
        detail={reminderLabel(reminderMinutes)}
        onPress={chooseReminder}
      />
      <ListRow
        icon="receipt-outline"
        label={t('tax.title')}
        detail={settings.taxEnabled ? t('common.on') : off}
        onPress={() => router.push('/settings/tax')}
      />
      {picksZone && (
        <ZonePicker
          value={settings.timeZone}
          onChange={(timeZone) => act({ type: 'settings.update', patch: { timeZone } })}
          onClose={() => setPicksZone(false)}
        />
      )}
    </Card>
  );
}
