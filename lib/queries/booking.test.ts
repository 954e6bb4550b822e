import { beforeEach, describe, expect, it } from 'vitest';
import { DAY } from '@/domain/time/days';
import {
  ANNA,
  at,
  BORIS,
  buyPackage,
  cancel,
  editSeries,
  endSeries,
  MOSCOW,
  newPrice,
  pay,
  planFor,
  takeTimeOff,
  timeOf,
} from '@/test/domain/actions';
import { newStoredPractice } from '@/test/domain/stored-practice';
import { readClashes, readLastPlan, readPreview } from './booking';

let practice;
beforeEach(async () => {
  practice = await newStoredPractice();
});

describe('overlap', () => {
  const clashes = (starts, ownIds = []) =>
    practice.read(readClashes, { starts, durationMin: 50, ownIds }, MOSCOW);
  const clashTimes = async (...args) => (await clashes(...args)).meetings.map(timeOf);

  it.each([
    ['09:10', 0],
    ['09:11', 1],
    ['10:30', 1],
    ['10:49', 1],
    ['10:50', 0],
  ])('of 50 minutes from %s with 10:00–10:50 counts %i', async (time, count) => {
    await practice.book('03-02 10:00');
    expect(await clashTimes([at(`03-02 ${time}`)])).toHaveLength(count);
  });

  it('counts an unsaved occurrence that runs past midnight', async () => {
    await practice.weekly('03-01 23:30');
    expect(await clashTimes([at('03-16 00:10')])).toEqual(['03-15 23:30']);
  });

  it('leaves out cancelled meetings and the meeting itself', async () => {
    await practice.weekly('03-01 10:00', 2);
    const [first, second] = await practice.meetings();
    await practice.do(cancel(second));
    expect(await clashTimes([first.start, second.start], [first.id])).toEqual([]);
  });

  it("lists the clashing dates of a series' coming year", async () => {
    await practice.weekly('03-08 10:30', null, {}, { interval: 20 });
    const starts = Array.from({ length: 52 }, (_, week) => at('03-01 10:00') + week * 7 * DAY);
    expect(await clashTimes(starts)).toEqual(['03-08 10:30', '07-26 10:30', '12-13 10:30']);
  });

  it('warns of time off only when a date falls in it', async () => {
    await practice.do(takeTimeOff('2027-03-03', '2027-03-05'));
    expect((await clashes([at('03-05 23:00')])).timeOff).toHaveLength(1);
    expect((await clashes([at('03-02 10:00'), at('03-09 10:00')])).timeOff).toEqual([]);
  });
});

describe('the plan offered for a new meeting', () => {
  const offered = (time, clientIds = [ANNA], type = 'client') =>
    practice.read(readLastPlan, { type, clientIds, start: at(time) }, practice.now);
  const priceOn = async (day) => (await offered(`${day} 12:00`)).amount / 100;

  it('is that of the last such meeting with the same people', async () => {
    const [own, couple, supervision] = [
      { durationMin: 60, videoLink: 'https://example.org/room' },
      { clientIds: [ANNA, BORIS], amount: 5000_00 },
      { type: 'supervision', clientIds: [], direction: 'expense' },
    ];
    await practice.book('02-01 10:00', { amount: 2000_00 });
    for (const plan of [own, couple, supervision]) await practice.book('02-08 10:00', plan);
    expect(await offered('03-02 10:00')).toEqual(planFor(own));
    expect(await offered('03-02 10:00', [BORIS, ANNA])).toEqual(planFor(couple));
    expect(await offered('03-02 10:00', [], 'supervision')).toEqual(planFor(supervision));
    expect(await offered('03-02 10:00', [BORIS])).toBeNull();
  });

  it('has an announced price from its date on', async () => {
    await practice.book('02-22 10:00');
    await practice.do(newPrice(3500_00, at('04-01 00:00')));
    expect([await priceOn('03-31'), await priceOn('04-01')]).toEqual([3000, 3500]);
  });

  it.each([
    ['directly', pay],
    ['from a package', () => buyPackage()],
  ])('has it after a meeting prepaid %s at the old price', async (_, prepay) => {
    await practice.book('03-08 10:00');
    await practice.do(prepay((await practice.meetings())[0]), newPrice(3500_00, practice.now));
    expect(await priceOn('03-10')).toBe(3500);
  });

  it('follows a series edit made after the announcement', async () => {
    await practice.weekly('03-01 10:00');
    await practice.do(newPrice(3500_00, practice.now));
    practice.now = at('03-07 10:00');
    const [, second] = await practice.meetings();
    await practice.do(editSeries(second, 'following', { patch: { amount: 4000_00 } }));
    expect(await priceOn('03-10')).toBe(4000);
  });
});

it('previews an action without doing it, and gives null for one that would be refused', async () => {
  await practice.weekly('03-01 10:00', 10);
  const fourth = (await practice.meetings())[3];
  const preview = (action) => practice.read(readPreview, action, practice.now);
  expect((await preview(endSeries(fourth, 'following'))).changes).toHaveLength(7);
  expect(await preview(takeTimeOff('2027-03-02', '2027-03-01'))).toBeNull();
  expect(await practice.meetings()).toHaveLength(10);
});
