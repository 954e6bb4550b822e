// Works from the stored rows with plain arithmetic, and shares no code with the product's totals.
import { deepStrictEqual, ok } from 'node:assert';
import { readDebts, readMonthTotals } from '@/lib/queries/money';
import { live } from '../rows';
import { TIME_ZONE } from '../server';

const MONTH = '2027-03';
const SLOTS_THAT_CAN_REACH_IT = 30;
const midnight = (day) => Date.parse(`${day}T00:00:00+03:00`);
const isInMonth = ({ start }) => start >= midnight('2027-03-01') && start < midnight('2027-04-01');
const sum = (lines) => lines.reduce((total, { amount }) => total + amount, 0);

function allMeetings(rows) {
  const meetings = live(rows, 'meeting');
  const stored = meetings.map(({ occurrence }) => `${occurrence?.seriesId}/${occurrence?.slot}`);
  for (const { id, firstMonday, rules } of live(rows, 'series')) {
    for (const { firstSlot, lastSlot, interval, dayOffset, minutes, plan } of rules) {
      for (let slot = firstSlot; slot <= (lastSlot ?? SLOTS_THAT_CAN_REACH_IT); slot += interval) {
        if (stored.includes(`${id}/${slot}`)) continue;
        const start = midnight(firstMonday) + ((slot * 7 + dayOffset) * 1440 + minutes) * 60_000;
        meetings.push({ ...plan, start, status: 'scheduled', payments: {}, absences: {} });
      }
    }
  }
  return meetings;
}

/** A fee is shared as the price is, with odd kopecks going to the first who pay. */
function feesOf({ fee, amount }, prices) {
  const fees = prices.map((price) =>
    Math.floor(amount ? (fee * price) / amount : fee / prices.length),
  );
  let odd = fees.reduce((left, part) => left - part, fee);
  return fees.map((part, index) => part + Number((prices[index] > 0 || !amount) && odd-- > 0));
}

function linesOf(meeting) {
  const payers = meeting.shares ? meeting.clientIds : ['whole'];
  const prices = payers.map((payer) => meeting.shares?.[payer] ?? meeting.amount);
  return payers.map((payer, index) => {
    const payment = meeting.payments[payer];
    const paidForAbsence = payment?.paidOn && payer in meeting.absences;
    const fee =
      meeting.status === 'cancelled' && !paidForAbsence
        ? feesOf(meeting, prices)[index]
        : meeting.absences[payer];
    if (payment)
      return { meeting, state: 'paid', amount: payment.amount ?? (fee || prices[index]) };
    const isOwed = fee !== undefined || meeting.status === 'held';
    return { meeting, state: isOwed ? 'unpaid' : 'expected', amount: fee ?? prices[index] };
  });
}

function assertPackagesAddUp(rows) {
  const payments = live(rows, 'meeting').flatMap((meeting) => Object.values(meeting.payments));
  const places = payments.filter(({ packageId }) => packageId);
  for (const { packageId, place } of places) {
    const bought = rows.get(packageId)?.data;
    const dealt = places.filter((other) => other.packageId === packageId);
    ok(bought, `A meeting is paid from ${packageId}, which is gone`);
    ok(dealt.filter((other) => other.place === place).length === 1, 'A place is used twice');
    ok(place < bought.size && sum(dealt) <= bought.amount, 'A package pays more than it cost');
  }
}

export async function moneyMatchesIndependentCalculation({ rows, phones }) {
  assertPackagesAddUp(rows);
  const meetings = allMeetings(rows);
  const lines = (direction, state, among = meetings.filter(isInMonth)) =>
    among
      .filter((meeting) => meeting.direction === direction)
      .flatMap(linesOf)
      .filter((line) => line.state === state && line.amount > 0);
  const [paid, unpaid, expected] = ['paid', 'unpaid', 'expected']
    .map((state) => lines('income', state))
    .map((found) => ({
      amount: sum(found),
      count: new Set(found.map(({ meeting }) => meeting)).size,
    }));
  const expenses = live(rows, 'expense').filter(({ date }) => date.startsWith(MONTH));
  const spent = sum(expenses) + sum(lines('expense', 'paid'));
  const debt = sum(lines('income', 'unpaid', meetings));

  for (const { db } of phones) {
    const totals = await db.read((reader) => readMonthTotals(reader, MONTH, TIME_ZONE));
    deepStrictEqual(
      { ...totals, debt: sum(await db.read(readDebts)) },
      { paid, unpaid, expected, spent, net: paid.amount - spent, debt },
    );
  }
}
