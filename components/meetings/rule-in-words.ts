import { present } from '@/domain/collections';
import type { SeriesEnd } from '@/domain/records';
import { weekdayOf } from '@/domain/time/days';
import type { WallTime } from '@/domain/time/zones';
import type { Words } from '@/hooks/use-words';
import { clockTime } from '@/lib/i18n/formats';

export function ruleInWords(
  { t, format }: Words,
  { day, minutes }: WallTime,
  { interval, end }: { interval: number; end: SeriesEnd },
) {
  const every = interval === 1 ? t('rule.weekly') : t('rule.every', { count: interval });
  return present([
    t('rule.when', {
      every,
      weekday: t(`onWeekday.${weekdayOf(day) as 0}`),
      time: clockTime(minutes),
    }),
    end.by === 'date' && t('rule.until', { day: format.day(end.until, 'long') }),
    end.by === 'count' && t('common.meetings', { count: end.count }),
  ]).join(', ');
}
