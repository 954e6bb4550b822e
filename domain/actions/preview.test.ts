import { beforeEach, expect, it } from 'vitest';
import {
  at,
  BORIS,
  buyPackage,
  editSeries,
  endSeries,
  GROUP,
  hold,
  newPrice,
  pay,
  takeTimeOff,
  timeOf,
  update,
} from '@/test/domain/actions';
import { newPractice } from '@/test/domain/practice';

let practice, nth;
beforeEach(async () => {
  practice = await newPractice();
  nth = practice.nth;
});

async function counts(action) {
  const { changes, endless } = await practice.preview(action);
  const tally = endless ? { endless } : {};
  for (const { before, after } of changes) {
    const kind = before && after ? 'changed' : before ? 'removed' : 'added';
    tally[kind] = (tally[kind] ?? 0) + 1;
  }
  return tally;
}

it('counts what each scope touches, held meetings aside, and changes nothing', async () => {
  await practice.weekly('02-15 10:00', 10);
  await practice.do(hold(nth(1)), hold(nth(2)));
  const [before, to] = [practice.meetings(), at('03-09 10:00')];
  expect(await counts(editSeries(nth(4), 'following', { to }))).toEqual({ changed: 7 });
  expect(await counts(editSeries(nth(4), 'all', { to }))).toEqual({ changed: 8 });
  expect(await counts(update(nth(4), { start: to }))).toEqual({ changed: 1 });
  expect(await counts(endSeries(nth(4), 'following'))).toEqual({ removed: 7 });
  expect(await counts(endSeries(nth(4), 'all'))).toEqual({ removed: 8 });
  expect(await counts(editSeries(nth(4), 'all', { end: { by: 'count', count: 12 } }))).toEqual({
    added: 2,
  });
  expect(practice.meetings()).toEqual(before);
});

it('lists a year of a series with no end, with none lost at the edge', async () => {
  await practice.weekly('03-01 10:00');
  const move = editSeries(nth(4), 'following', { to: at('03-26 10:00') });
  expect(await counts(move)).toEqual({ changed: 52, endless: true });
  expect(await counts(endSeries(nth(30), 'following'))).toEqual({ removed: 52, endless: true });
  expect(await counts(editSeries(nth(4), 'all', {}))).toEqual({});
});

it('sees an end that is set more than a year ahead', async () => {
  await practice.weekly('03-01 10:00');
  const end = { by: 'date', until: '2029-12-31' };
  const { changes } = await practice.preview(editSeries(nth(1), 'all', { end }));
  expect(timeOf(changes[0].before)).toBe('2030-01-07 10:00');
});

it('shows unsaved occurrences as changed, not added, by time off and by a package', async () => {
  await practice.weekly('03-01 10:00');
  expect(await counts(takeTimeOff('2027-03-01', '2027-03-08', [nth(1), nth(2)]))).toEqual({
    changed: 2,
  });
  expect(await counts(buyPackage())).toEqual({ changed: 4 });
});

it('leaves past and prepaid meetings out of a new price', async () => {
  await practice.weekly('02-22 10:00', 8);
  await practice.do(buyPackage(), pay(nth(6)));
  const { changes } = await practice.preview(newPrice(3500_00, at('02-01 00:00')));
  expect(changes.map(({ meeting }) => timeOf(meeting))).toEqual(['04-05 10:00', '04-12 10:00']);
});

it('does not count a group whose package places are only dealt again', async () => {
  await practice.weekly('03-02 18:00', 4, GROUP);
  await practice.do(
    buyPackage({ meetingType: 'group' }),
    buyPackage({ meetingType: 'group', clientId: BORIS }),
  );
  const group = JSON.stringify(practice.meetings());
  await practice.book('03-01 10:00');
  await practice.book('03-01 11:00', { clientIds: [BORIS] });
  expect(JSON.stringify(practice.meetings().slice(2))).toBe(group);
  for (const own of [nth(1), nth(2)]) {
    expect(await counts(update(own, { durationMin: 60 }))).toEqual({ changed: 1 });
  }
});
