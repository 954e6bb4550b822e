import fc from 'fast-check';
import { beforeEach, describe, expect, it } from 'vitest';
import { isWebLink } from '@/domain/records/fields';
import { DAY } from '@/domain/time/days';
import { at, cancel, MOSCOW, remove, takeTimeOff, timeOf, update } from '@/test/domain/actions';
import { newStoredPractice } from '@/test/domain/stored-practice';
import { readAgenda, readMeeting, readSchedule } from './calendar';
import { readToday } from './home';
import { meetingKey } from './meetings';

let practice;
beforeEach(async () => {
  practice = await newStoredPractice();
});

const schedule = (day, timeZone = MOSCOW) =>
  practice.read(readSchedule, { from: day, to: day }, timeZone);
const timesOn = async (day, timeZone) => (await schedule(day, timeZone)).meetings.map(timeOf);

describe('a day', () => {
  it("follows the practice's time zone", async () => {
    await practice.weekly('03-01 20:00');
    expect(await timesOn('2027-03-08')).toEqual(['03-08 20:00']);
    expect(await timesOn('2027-03-08', 'Asia/Vladivostok')).toEqual([]);
    expect(await timesOn('2027-03-09', 'Asia/Vladivostok')).toEqual(['03-08 20:00']);
  });

  it('has a meeting that runs into it, and not one that ends at midnight', async () => {
    await practice.book('03-01 23:10');
    await practice.weekly('03-01 23:30', 1);
    expect(await timesOn('2027-03-02')).toEqual(['03-01 23:30']);
  });

  it('has a moved occurrence only where it went', async () => {
    await practice.weekly('03-01 10:00', 2);
    await practice.do(update((await practice.meetings())[1], { start: at('06-01 12:00') }));
    expect([await timesOn('2027-03-08'), await timesOn('2027-06-01')]).toEqual([
      [],
      ['06-01 12:00'],
    ]);
  });

  it('shows time off up to its last date', async () => {
    await practice.do(takeTimeOff('2027-03-02', '2027-03-04'));
    const days = await Promise.all([1, 2, 4, 5].map((date) => schedule(`2027-03-0${date}`)));
    expect(days.map(({ timeOff }) => timeOff.length)).toEqual([0, 1, 1, 0]);
  });
});

describe('the next meeting', () => {
  const nextAt = async (time) => (await practice.read(readToday, at(time), MOSCOW)).next;

  it('stays on top until it ends, and may be on a later day', async () => {
    await practice.weekly('03-01 23:30', 3);
    await practice.do(cancel((await practice.meetings())[1]));
    expect(timeOf(await nextAt('03-02 00:19'))).toBe('03-01 23:30');
    expect(timeOf(await nextAt('03-02 00:20'))).toBe('03-15 23:30');
    expect(await nextAt('03-16 00:20')).toBeNull();
  });

  it('can have only a web link to join', async () => {
    expect(['https://example.org/room', 'tel:112', 'javascript:alert(1)'].map(isWebLink)).toEqual([
      true,
      false,
      false,
    ]);
    await expect(practice.book('03-01 10:00', { videoLink: 'tel:112' })).rejects.toThrow('invalid');
  });
});

it('opens an occurrence by one key, stored or not, until it is removed', async () => {
  await practice.weekly('03-01 10:00', 2);
  const [first] = await practice.meetings();
  const open = (key = meetingKey(first)) => practice.read(readMeeting, key);
  expect((await open()).meeting).toEqual(first);
  await practice.do(cancel(first));
  expect((await open()).meeting.status).toBe('cancelled');
  await practice.do(remove(first));
  const { seriesId } = first.occurrence;
  for (const key of [undefined, `${seriesId}~2`, `${seriesId}~x`, 'nonsense'])
    expect(await open(key)).toBeNull();
});

it('lists in the agenda the first meetings of the calendar, whatever was moved or removed', () => {
  const anySeries = fc.record({
    date: fc.integer({ min: 15, max: 28 }),
    interval: fc.constantFrom(1, 1, 2, 9),
    count: fc.constantFrom(undefined, 1, 3, 5),
  });
  const anyEdit = fc.tuple(fc.nat(15), fc.nat(2), fc.integer({ min: -30, max: 30 }));
  const anyCalendar = [
    fc.array(anySeries, { maxLength: 4 }),
    fc.array(anyEdit),
    fc.integer({ min: 1, max: 20 }),
  ];
  return fc.assert(
    fc.asyncProperty(...anyCalendar, async (series, edits, length) => {
      const own = await newStoredPractice();
      await own.weekly('03-01 08:00');
      for (const { date, interval, count } of series)
        await own.weekly(`02-${date} 10:00`, count, {}, { interval });
      const booked = await own.meetings();
      for (const [index, kind, days] of edits) {
        const meeting = booked[index];
        await own.do(
          [
            cancel(meeting),
            remove(meeting),
            update(meeting, { start: meeting.start + days * DAY }),
          ][kind],
        );
      }
      const expected = (await own.meetings()).filter(({ start }) => start >= at('03-01 00:00'));
      const agenda = await own.read(readAgenda, '2027-03-01', length, MOSCOW);
      expect(agenda.meetings).toEqual(expected.slice(0, length));
    }),
    { seed: 5, numRuns: 25 },
  );
});
