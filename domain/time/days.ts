import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { getISODay } from 'date-fns/getISODay';

/** A calendar date with no zone: `2027-01-08`. Days sort and compare as text. */
export type Day = string;
/** `2027-01` */
export type Month = string;
/** Both ends are included. */
export type DayRange = { from: Day; to: Day };

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

// Noon exists on every date in every zone; midnight does not.
export const dateOf = (day: Day) =>
  new Date(Number(day.slice(0, 4)), Number(day.slice(5, 7)) - 1, Number(day.slice(8, 10)), 12);
export const dayOfDate = (date: Date): Day => formatISO(date, { representation: 'date' });

export const plusDays = (day: Day, count: number) => dayOfDate(addDays(dateOf(day), count));
export const daysBetween = (from: Day, to: Day) =>
  differenceInCalendarDays(dateOf(to), dateOf(from));
export const daysOf = ({ from, to }: DayRange) =>
  Array.from({ length: daysBetween(from, to) + 1 }, (_, index) => plusDays(from, index));
export const includesDay = ({ from, to }: DayRange, day: Day) => from <= day && day <= to;

/** Monday is 0. */
export const weekdayOf = (day: Day) => getISODay(dateOf(day)) - 1;
export const mondayOf = (day: Day) => plusDays(day, -weekdayOf(day));
export const weekOf = (day: Day): DayRange => ({
  from: mondayOf(day),
  to: plusDays(mondayOf(day), 6),
});

export const monthOf = (day: Day): Month => day.slice(0, 7);
export const plusMonths = (month: Month, count: number) =>
  monthOf(dayOfDate(addMonths(dateOf(`${month}-01`), count)));
export const monthRange = (month: Month): DayRange => ({
  from: `${month}-01`,
  to: plusDays(`${plusMonths(month, 1)}-01`, -1),
});

/** The whole weeks that a month's grid shows. */
export function monthGrid(month: Month): DayRange {
  const { from, to } = monthRange(month);
  return { from: mondayOf(from), to: weekOf(to).to };
}

export const yearOf = (day: Day) => Number(day.slice(0, 4));
export const yearRange = (year: number): DayRange => ({
  from: `${year}-01-01`,
  to: `${year}-12-31`,
});
