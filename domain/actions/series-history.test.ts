import fc from 'fast-check';
import { expect, it } from 'vitest';
import * as act from '@/test/domain/actions';
import { newPractice } from '@/test/domain/practice';
import { placesIn } from '../calendar/occurrences';
import { byId } from '../collections';
import { chargesOf, hasDirectPayment } from '../money/charges';
import { DAY, HOUR } from '../time/days';
import { dayAt } from '../time/zones';

const HORIZON = act.at('10-01 00:00');
const dayOf = ({ start }) => dayAt(start, act.MOSCOW);

const anyStep = fc.record({
  kind: fc.constantFrom(
    ...'hold hold hold pay note cancel moveOne move move move price interval end several cut'.split(
      ' ',
    ),
  ),
  pick: fc.nat(9),
  scope: fc.constantFrom('following', 'all'),
  days: fc.oneof(fc.constantFrom(-14, -7, 0, 7, 14), fc.integer({ min: -16, max: 16 })),
  hours: fc.constantFrom(0, 0, -1, 1),
  number: fc.integer({ min: 1, max: 14 }),
  by: fc.constantFrom('count', 'date', 'never'),
  daysLater: fc.nat(9),
});

function actionFor({ kind, scope, days, hours, number, by }, meeting, now) {
  const to = meeting.start + days * DAY + hours * HOUR;
  const until = dayOf({ start: meeting.start + number * 7 * DAY });
  const end = { by, ...{ count: { count: number }, date: { until } }[by] };
  const [patch, interval] = [{ amount: number * 500_00 }, (number % 3) + 1];
  if (kind === 'pay') return act.pay(meeting);
  if (kind === 'note') return act.writeEntry(`About ${meeting.id}`, meeting);
  if (meeting.status !== 'scheduled') return null;
  return {
    hold: meeting.start < now && act.hold(meeting),
    cancel: act.cancel(meeting),
    moveOne: act.update(meeting, { start: to }),
    move: act.editSeries(meeting, scope, { to }),
    price: act.editSeries(meeting, scope, { patch }),
    interval: act.editSeries(meeting, scope, { interval }),
    end: act.editSeries(meeting, scope, { end }),
    several: act.editSeries(meeting, scope, { to, patch, interval, end }),
    cut: act.endSeries(meeting, scope),
  }[kind];
}

function expectSafeEdit({ practice, action, opened, before }) {
  const after = practice.meetings(HORIZON);
  const [was, now] = [byId(before), byId(after)];
  expect(now.size, 'one meeting a slot').toBe(after.length);

  const held = before.filter(({ status }) => status === 'held');
  expect(
    held.map(({ id }) => now.get(id)),
    'held meetings',
  ).toEqual(held);
  const paid = before.filter(hasDirectPayment);
  const money = (meeting) => [meeting.payments, chargesOf(meeting)[0].amount];
  expect(
    paid.map(({ id }) => money(now.get(id))),
    'payments',
  ).toEqual(paid.map(money));
  const orphans = practice.rows.all('entry').filter(({ meetingId }) => !now.has(meetingId));
  expect(orphans, 'entries without their meeting').toEqual([]);

  // Where the meeting that she has open goes is her own choice.
  const others = after.filter(({ id, status }) => status === 'scheduled' && id !== opened.id);
  const isPast = (meeting) => meeting && meeting.start < practice.now;
  const invented = others.filter((meeting) => isPast(meeting) && !isPast(was.get(meeting.id)));
  expect(invented.map(act.timeOf), 'invented past meetings').toEqual([]);
  const doubles = (meeting) => meeting && held.map(dayOf).includes(dayOf(meeting));
  const doubled = others.filter((meeting) => doubles(meeting) && !doubles(was.get(meeting.id)));
  expect(doubled.map(act.timeOf), 'doubles of held meetings').toEqual([]);

  if (action.move && now.get(opened.id)?.status === 'scheduled') {
    expect(now.get(opened.id).start, 'the opened meeting').toBe(action.move.to);
  }
  for (const series of practice.rows.all('series')) {
    const days = [...placesIn(series, { start: 0, end: HORIZON })].map(dayOf);
    expect(days, 'days of the rule').toEqual([...new Set(days)].sort());
  }
}

it('keeps held meetings, payments, entries and the past through any run of scoped edits', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom(undefined, 4, 10),
      fc.array(anyStep, { maxLength: 14, size: 'max' }),
      async (count, steps) => {
        const practice = await newPractice();
        await practice.weekly('02-15 12:00', count);
        for (const step of steps) {
          practice.now += step.daysLater * DAY;
          const before = practice.meetings(HORIZON);
          const opened = before[step.pick % before.length];
          const action = opened && actionFor(step, opened, practice.now);
          if (!action) continue;
          await practice
            .do(action)
            .catch((error) => expect(error.message).toBe('ends_before_start'));
          if (action.type.startsWith('series.'))
            expectSafeEdit({ practice, action, opened, before });
        }
      },
    ),
    { seed: 3, numRuns: 400 },
  ));
