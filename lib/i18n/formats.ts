import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { ru } from 'date-fns/locale/ru';
import { endOf } from '@/domain/calendar/meetings';
import type { Language, Meeting } from '@/domain/records';
import { dateOf, monthOf, yearOf, type Day, type DayRange, type Month } from '@/domain/time/days';
import { dayAt, wallTime } from '@/domain/time/zones';

const locales = { ru, en: enGB };
const NO_BREAK = '\u00a0';

const twoDigits = (value: number) => String(value).padStart(2, '0');
export const capitalized = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);
export const clockTime = (minutes: number) =>
  `${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`;

const dayPatterns = {
  short: 'd MMM',
  long: 'd MMMM',
  weekday: 'EEEEEE, d MMM',
  full: 'EEEE, d MMMM',
};
type DayStyle = keyof typeof dayPatterns;

export type Formats = ReturnType<typeof formatsFor>;

export function formatsFor(language: Language, timeZone: string) {
  const point = language === 'ru' ? ',' : '.';
  // Russian shortens a weekday to two letters, English to three.
  const pattern = (date: Day, shape: string) =>
    format(dateOf(date), language === 'en' ? shape.replace('EEEEEE', 'EEE') : shape, {
      locale: locales[language],
    });
  const day = (date: Day, style: DayStyle = 'short') =>
    pattern(date, dayPatterns[style] + (yearOf(date) === new Date().getFullYear() ? '' : ' yyyy'));
  const time = (instant: number, zone = timeZone) => clockTime(wallTime(instant, zone).minutes);
  const date = (instant: number, style?: DayStyle, zone = timeZone) =>
    day(dayAt(instant, zone), style);
  const plainAmount = (kopecks: number) =>
    Math.floor(kopecks / 100) + (kopecks % 100 ? point + twoDigits(kopecks % 100) : '');

  return {
    pattern,
    day,
    date,
    time,
    plainAmount,
    moment: (instant: number) => `${date(instant)}, ${time(instant)}`,
    hours: (meeting: Pick<Meeting, 'start' | 'durationMin'>) =>
      `${time(meeting.start)}–${time(endOf(meeting))}`,
    month: (month: Month) => capitalized(pattern(`${month}-01`, 'LLLL yyyy')),
    days({ from, to }: DayRange) {
      if (from === to) return day(from);
      return monthOf(from) === monthOf(to)
        ? `${pattern(from, 'd')}–${day(to)}`
        : `${day(from)} – ${day(to)}`;
    },
    money: (kopecks: number) =>
      `${kopecks < 0 ? '−' : ''}${plainAmount(Math.abs(kopecks)).replace(/\B(?=(\d{3})+(?!\d))/g, NO_BREAK)}${NO_BREAK}₽`,
    number: (value: number) => String(Math.round(value * 10) / 10).replace('.', point),
  };
}
