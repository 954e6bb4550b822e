import fc from 'fast-check';
import { expect, it } from 'vitest';
import * as act from '@/test/domain/actions';
import { newPractice } from '@/test/domain/practice';
import { groupBy } from '../collections';
import { WHOLE } from '../records';
import { DAY } from '../time/days';
import { incomeOfYear } from './tax';
import { debtsIn } from './totals';

const PEOPLE = [act.ANNA, act.BORIS, act.VERA];
const sum = (items) => items.reduce((total, { amount }) => total + amount, 0);

/** Who is to pay what for a meeting, read straight off its fields. */
function linesOf(meeting, till) {
  const { id, status, shares, payments, absences } = meeting;
  return Object.entries(shares ?? { [WHOLE]: meeting.amount }).map(([payer, price]) => {
    const key = `${id}/${payer}`;
    const fee =
      status === 'cancelled'
        ? meeting.fee && (meeting.fee * price) / meeting.amount
        : absences[payer];
    const place = payments[payer]?.packageId ? payments[payer] : undefined;
    const money = till.get(key) ?? place;
    const earned = status === 'held' || fee !== undefined;
    return {
      ...{ key, meeting, payer, price, fee, place, earned },
      clientId: shares ? payer : (meeting.payerId ?? meeting.clientIds[0]),
      amount: money?.amount ?? fee ?? price,
      state: money ? 'paid' : earned ? 'unpaid' : 'expected',
    };
  });
}

const anyStep = fc.record({
  kind: fc.constantFrom(
    ...`hold hold unhold pay pay payAll refund cancel cancel restore absent absent present package
      package dropPackage price seriesPrice timeOff cut move remove handOver`.split(/\s+/),
  ),
  pick: fc.nat(7),
  person: fc.nat(2),
  feePart: fc.constantFrom(0, 0.5, 1),
  refund: fc.boolean(),
  size: fc.integer({ min: 1, max: 5 }),
  kopecks: fc.integer({ min: 1000_00, max: 20_000_00 }),
  paidOn: fc.constantFrom('2026-12-31', '2027-01-01'),
});

/** Does a step, and writes in `till` the cash that changes hands, as she would in a notebook. */
async function live(practice, till, step, serial) {
  const { kind, person, feePart, refund, size, kopecks, paidOn } = step;
  const meeting = practice.nth(step.pick + 1);
  if (!meeting) return;
  const lines = linesOf(meeting, till);
  const line = lines[person % lines.length];
  const [isOpen, { clientId }, meetingType] = [meeting.status === 'scheduled', line, meeting.type];
  const owes = ({ state, amount }) => state !== 'paid' && amount > 0;
  const take = (each) =>
    till.set(each.key, { clientId: each.clientId, amount: each.amount, paidOn });
  const giveBack = ({ key }) => till.delete(key);
  const keepFee = ({ key, price }) => {
    const paid = till.get(key);
    if (paid && feePart) paid.amount = Math.min(paid.amount, price * feePart);
  };
  const bought = act.buyPackage({
    clientId,
    meetingType,
    amount: kopecks,
    size,
    paidOn,
    coversFrom: serial,
  });
  const [dropped] = practice.rows.all('package');

  const [action, record] =
    {
      hold: isOpen && [act.hold(meeting)],
      unhold: [act.hold(meeting, false)],
      pay: owes(line) && [act.pay(meeting, { payer: line.payer, paidOn }), () => take(line)],
      payAll: lines.some(owes) && [
        act.pay(meeting, { paidOn }),
        () => lines.filter(owes).forEach(take),
      ],
      refund: [act.pay(meeting, { payer: line.payer, paidOn: null }), () => giveBack(line)],
      cancel: isOpen && [
        act.cancel(meeting, { fee: meeting.amount * feePart, refund, noShow: size === 1 }),
        () => lines.forEach(refund ? giveBack : keepFee),
      ],
      restore: [act.restore(meeting)],
      absent: meeting.shares &&
        meeting.status !== 'cancelled' && [
          act.absent(meeting, clientId, line.price * feePart),
          () => keepFee(line),
        ],
      present: [act.absent(meeting, clientId, null)],
      package: [bought, () => take({ key: bought.id, clientId, amount: kopecks })],
      dropPackage: dropped && [
        { type: 'package.delete', id: dropped.id },
        () => till.delete(dropped.id),
      ],
      price: [act.newPrice(size * 700_00, meeting.start, { clientIds: [clientId], meetingType })],
      seriesPrice: !meeting.shares && [
        act.editSeries(meeting, 'all', { patch: { amount: size * 900_00 } }),
      ],
      timeOff: isOpen && [
        act.takeTimeOff('2027-03-01', '2027-03-31', [meeting], refund),
        () => refund && lines.forEach(giveBack),
      ],
      cut: [act.endSeries(meeting, 'following')],
      move: isOpen && [act.update(meeting, { start: meeting.start + size * 3 * DAY })],
      remove: [act.remove(meeting)],
      handOver: !meeting.shares &&
        !till.has(line.key) && [act.update(meeting, { clientIds: [PEOPLE[person]] })],
    }[kind] || [];
  if (!action) return;
  await practice
    .do(action)
    .then(record, (error) => expect(error.message).toBe('payment_in_the_way'));
}

function expectPlacesToAddUp(lines, packages) {
  const dealt = groupBy(
    lines.filter(({ place }) => place),
    ({ place }) => place.packageId,
  );
  expect(packages.map(({ id }) => id)).toEqual(expect.arrayContaining([...dealt.keys()]));
  for (const { id, clientId, meetingType, amount, size, spent } of packages) {
    const own = dealt.get(id) ?? [];
    const free = size - own.length;
    expect(new Set(own.map(({ place }) => place.place)).size).toBe(own.length);
    expect(own.filter((line) => line.clientId !== clientId)).toEqual([]);
    expect(spent).toBe(own.filter(({ earned }) => earned).length);
    expect(amount - sum(own)).toBeGreaterThanOrEqual(free * Math.floor(amount / size));
    expect(amount - sum(own)).toBeLessThanOrEqual(free * Math.ceil(amount / size));
    const waits = (line) =>
      line.clientId === clientId && line.meeting.type === meetingType && line.state === 'expected';
    expect(free > 0 && lines.some(waits), 'a free place beside an unpaid meeting').toBe(false);
  }
}

function expectBooksToMatch(practice, till) {
  const [meetings, packages] = [practice.meetings(), practice.rows.all('package')];
  const lines = meetings
    .flatMap((meeting) => linesOf(meeting, till))
    .filter(({ amount }) => amount);
  const cash = [...till.values()];

  for (const year of [2026, 2027]) {
    const received = cash.filter(({ paidOn }) => paidOn.startsWith(year));
    expect(sum(incomeOfYear(year, meetings, packages)), `income of ${year}`).toBe(sum(received));
  }
  for (const id of PEOPLE) {
    const own = (items) => sum(items.filter(({ clientId }) => clientId === id));
    expect(practice.balance(id), 'balance').toBe(
      own(cash) - own(lines.filter(({ earned }) => earned)),
    );
    expect(own(debtsIn(meetings)), 'debt').toBe(
      own(lines.filter(({ state }) => state === 'unpaid')),
    );
  }
  const totals = practice.totals();
  for (const state of ['paid', 'unpaid', 'expected']) {
    const own = lines.filter((line) => line.state === state);
    const count = new Set(own.map(({ meeting }) => meeting.id)).size;
    expect(totals[state], state).toEqual({ amount: sum(own), count });
  }
  expectPlacesToAddUp(lines, packages);
}

it('agrees with a cash notebook on balances, totals, places and tax after any history', () =>
  fc.assert(
    fc.asyncProperty(fc.array(anyStep, { maxLength: 40, size: 'max' }), async (steps) => {
      const [practice, till] = [await newPractice(), new Map()];
      const couple = { clientIds: [act.BORIS, act.VERA], payerId: act.VERA, amount: 5000_00 };
      await practice.weekly('02-22 18:00', 4, act.GROUP);
      await practice.weekly('02-23 10:00', 5);
      await practice.weekly('03-03 12:00', 2, couple);
      for (const [serial, step] of steps.entries()) {
        await live(practice, till, step, serial);
        expectBooksToMatch(practice, till);
      }
    }),
    { seed: 7, numRuns: 150 },
  ));
