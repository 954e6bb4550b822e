import { expect, it } from 'vitest';
import { HOUR } from './days';
import { instantOf, isTimeZone, spanOfDays, wallTime } from './zones';

const BERLIN = 'Europe/Berlin';

it.each([
  ['Europe/Moscow', '2027-03-01', 0],
  ['Asia/Kathmandu', '2027-03-01', 2 * 60 + 45],
  ['America/New_York', '2027-02-28', 16 * 60],
])("shows Moscow's midnight on a wall in %s", (timeZone, day, minutes) => {
  const instant = Date.parse('2027-02-28T21:00Z');
  expect(wallTime(instant, timeZone)).toEqual({ day, minutes });
  expect(instantOf({ day, minutes }, timeZone)).toBe(instant);
});

it.each([
  ['skipped', '2027-03-28', '01:30', 23],
  ['repeated', '2027-10-31', '00:30', 25],
])('places 02:30 on the day that it is %s', (_, day, utc, hours) => {
  expect(instantOf({ day, minutes: 150 }, BERLIN)).toBe(Date.parse(`${day}T${utc}Z`));
  const { start, end } = spanOfDays({ from: day, to: day }, BERLIN);
  expect(end - start).toBe(hours * HOUR);
});

it('knows a time zone from other text', () => {
  expect([BERLIN, 'Москва', ''].map(isTimeZone)).toEqual([true, false, false]);
});
